import { expect, it } from 'vitest';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { deactivateProduct } from '../support/listings.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

it('has a bilingual preview with an absolute image URL and a link into the app', async () => {
  const server = await createTestServer();
  const imageUrl = await uploadTestImage(createOperator(server), 'product');
  const { id } = createTestProduct(server, { images: [imageUrl] });

  const { text } = await server.guest.get(`/share/products/${id}`).expect('Content-Type', /text\/html/);

  expect(text).toContain('<meta property="og:title" content="Linen shirt · قميص كتان"');
  expect(text).toContain(`<meta property="og:image" content="${server.url}${imageUrl}"`);
  expect(text).toContain(`href="wislet://products/${id}"`);
});

it('escapes titles and the store name', async () => {
  const server = await createTestServer();
  const name = '15" <Pro>';
  const { id } = createTestProduct(server, {
    title: { en: name, ar: name },
    storeId: createTestStore(server, { name }),
  });

  const { text } = await server.guest.get(`/share/products/${id}`);

  expect(text).toContain('15&quot; &lt;Pro&gt;');
  expect(text).not.toContain('<Pro>');
});

it('explains on a 404 page that a withdrawn product is unavailable', async () => {
  const server = await createTestServer();
  const { id } = createTestProduct(server);

  deactivateProduct(server, id);

  await server.guest.get(`/share/products/${id}`).expect(404, /<h1>.*no longer available/);
});

it("lists a store's products, with a link into the app", async () => {
  const server = await createTestServer();
  const { id, storeId } = createTestProduct(server);

  const { text } = await server.guest.get(`/share/stores/${storeId}`).expect(200);

  expect(text).toContain(`href="wislet://stores/${storeId}"`);
  expect(text).toContain(`href="/share/products/${id}?lang=en"`);
});

it('links the store listing that the settings name', async () => {
  const server = await createTestServer();
  const { id } = createTestProduct(server);

  await createOperator(server)
    .patch('/operator/settings')
    .send({ playStoreUrl: 'https://example.com/android' });

  await server.guest.get(`/share/products/${id}`).expect(200, /href="https:\/\/example.com\/android"/);
});
