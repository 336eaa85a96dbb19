import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

const PATHS = ['/', '/privacy', '/terms', '/returns-policy', '/contact', '/delete-account'];

it.each(PATHS)('serves %s in English by default', async (path) => {
  const { guest } = await createTestServer();

  await guest
    .get(path)
    .expect('Content-Type', /text\/html/)
    .expect(200, /<html lang="en" dir="ltr">/);
});

it.each(PATHS)("serves %s in the browser's Arabic", async (path) => {
  const { guest } = await createTestServer();

  await guest
    .get(path)
    .set('Accept-Language', 'ar-LB,fr;q=0.8,en;q=0.5')
    .expect(200, /<html lang="ar" dir="rtl">/);
});

it('prefers lang to the browser language', async () => {
  const { guest } = await createTestServer();

  await guest
    .get('/?lang=en')
    .set('Accept-Language', 'ar')
    .expect(200, /<html lang="en"/);
});

it("formats an operator's headings and lists, and escapes the rest", async () => {
  const server = await createTestServer();
  const text = { en: '# <b>Data\r\n- one & two\r\n- three\r\n\r\n<script>', ar: 'نص' };
  await createOperator(server).put('/operator/policies/privacy').send({ text }).expect(200);

  const page = (await server.guest.get('/privacy')).text.replace(/>\s+</g, '><');

  expect(page).toContain(
    '<h2>&lt;b&gt;Data</h2><ul><li>one &amp; two</li><li>three</li></ul><p>&lt;script&gt;</p>',
  );
});

it("states the settings' return window", async () => {
  const server = await createTestServer();

  await createOperator(server).patch('/operator/settings').send({ returnWindowDays: 21 }).expect(200);

  await server.guest.get('/returns-policy').expect(200, /21 days from delivery/);
});

it("links the settings' email on the contact page", async () => {
  const server = await createTestServer();

  await createOperator(server)
    .patch('/operator/settings')
    .send({ businessEmail: 'help@wislet.test' })
    .expect(200);

  await server.guest.get('/contact').expect(200, /href="mailto:help@wislet.test"/);
});

it.each(['/support', '/share/products/24.', '/terms?version=abc'])(
  'shows a browser a page for the wrong address %s',
  async (path) => {
    const { guest } = await createTestServer();

    await guest
      .get(path)
      .accept('text/html,*/*;q=0.8')
      .expect('Content-Type', /text\/html/)
      .expect(404);
  },
);

it('says in the privacy draft that a coupon use outlives the account', async () => {
  const { body } = await createOperator(await createTestServer()).get('/operator/policies/privacy');

  expect(body.text).toEqual({
    en: expect.stringContaining('even after you delete your account'),
    ar: expect.stringContaining('حتى بعد حذف حسابك'),
  });
});
