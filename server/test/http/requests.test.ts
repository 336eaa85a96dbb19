import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('answers an unknown route with problem+json', async () => {
  const server = await createTestServer();

  const { body } = await server.guest.get('/unknown').expect('Content-Type', /application\/problem\+json/);

  expect(body).toMatchObject({ status: 404, code: 'not_found' });
});

it('returns 400 for malformed JSON', async () => {
  const server = await createTestServer();

  await server.guest.post('/auth/password').type('json').send('{"email":').expect(400);
});

it('returns 413 for a JSON body over 32 KB', async () => {
  const server = await createTestServer();

  await server.guest
    .post('/auth/password')
    .send({ email: 'a'.repeat(33_000) })
    .expect(413);
});

it('limits each shopper behind one IP address separately', async () => {
  const server = await createTestServer({ config: { rateLimitPerMinute: 1 } });
  const [first, second] = [createShopper(server), createShopper(server)];
  await first.get('/products');

  await first.get('/products').expect(429);
  await second.get('/products').expect(200);
});

it('ignores X-Forwarded-For unless a proxy is trusted', async () => {
  const server = await createTestServer({ config: { rateLimitPerMinute: 1 } });
  await server.guest.get('/products').set('X-Forwarded-For', '192.0.2.1');

  await server.guest.get('/products').set('X-Forwarded-For', '192.0.2.2').expect(429);
});

it('logs no part of a rejected request', async () => {
  const server = await createTestServer();

  await server.guest.post('/auth/password?q=MARKER').type('json').send('{"email": MARKER');

  expect(server.logLines).toEqual([expect.not.stringContaining('MARKER')]);
});

it('forbids scripts, framing and content sniffing', async () => {
  const server = await createTestServer();

  await server.guest
    .get('/products')
    .expect('Content-Security-Policy', /default-src 'none'.*frame-ancestors 'none'/)
    .expect('X-Content-Type-Options', 'nosniff');
});
