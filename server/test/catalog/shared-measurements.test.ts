import { expect, it } from 'vitest';
import { createProductFixture } from './operator-fixture.js';

const GREEN_MEDIUM = { options: { size: 'M', colour: 'Green' }, priceUsd: 10 };

/** The product has M/Red with chest 96, then S/Blue with chest 90. */
async function createChartFixture() {
  const fixture = await createProductFixture({
    variants: [
      { options: { size: 'M', colour: 'Red' }, measurements: { chestCm: 96 } },
      { options: { size: 'S', colour: 'Blue' }, measurements: { chestCm: 90 } },
    ],
  });
  const listChests = async () =>
    (await fixture.getPublicProduct()).sizeChart.map(({ chestCm }: { chestCm: number }) => chestCm);
  return { ...fixture, listChests };
}

it("keeps a size in the shopper's chart when its first colour is switched off", async () => {
  const { variant, patchVariants, listChests } = await createChartFixture();
  await patchVariants(GREEN_MEDIUM).expect(200);

  await patchVariants({ id: variant.id, active: false }).expect(200);

  expect(await listChests()).toEqual([90, 96]);
});

it("applies a variant's measurements to every colour of its size", async () => {
  const { variant, patchVariants, listChests } = await createChartFixture();
  await patchVariants(GREEN_MEDIUM).expect(200);

  await patchVariants({ id: variant.id, measurements: { chestCm: 98 } }).expect(200);

  expect(await listChests()).toEqual([98, 90, 98]);
});

it('gives a variant the measurements of the size that it joins', async () => {
  const { product, patchVariants, listChests } = await createChartFixture();

  await patchVariants({ id: product.variants[1].id, options: { size: 'M', colour: 'Blue' } }).expect(200);

  expect(await listChests()).toEqual([96, 96]);
});

it('keeps the measurements of a renamed size', async () => {
  const { variant, patchVariants, listChests } = await createChartFixture();

  await patchVariants({ id: variant.id, options: { size: 'Medium', colour: 'Red' } }).expect(200);

  expect(await listChests()).toEqual([96, 90]);
});
