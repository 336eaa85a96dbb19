import { expect, it } from 'vitest';
import { createProductFixture } from './operator-fixture.js';

async function createIndexFixture() {
  const fixture = await createProductFixture();
  const { database } = fixture.server.context;
  return { ...fixture, readIndex: () => database.listRows('SELECT * FROM product_search_data') };
}

it('does not write the search index for a new price', async () => {
  const { variant, patchVariants, readIndex } = await createIndexFixture();
  const initialIndex = readIndex();

  await patchVariants({ id: variant.id, priceUsd: 77 }).expect(200);

  expect(readIndex()).toEqual(initialIndex);
});

it("finds a product by its variant's new option", async () => {
  const { server, product, variant, patchVariants } = await createIndexFixture();
  server.runWorkerTasksInline();

  await patchVariants({ id: variant.id, options: { colour: 'Turquoise' } }).expect(200);

  expect((await server.guest.get('/products?q=turquoise')).body.items).toMatchObject([{ id: product.id }]);
});
