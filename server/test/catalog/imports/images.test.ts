import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '#clock.js';
import { createTestImage, uploadTestImage } from '../../support/images.js';
import { buildShopifyCsv, createImportFixture } from './import-helpers.js';

const IMAGE_CSV = buildShopifyCsv({ 'Image Src': 'https://images.test/a.jpg' });

async function createDownloadFixture() {
  const downloadImage = vi.fn().mockResolvedValue(await createTestImage().toBuffer());
  const fixture = await createImportFixture({
    imageDownloader: { downloadImage },
    config: { imageDownloadConcurrency: 1 },
  });
  fixture.server.runWorkerTasksInline();
  return { ...fixture, downloadImage };
}

describe('an imported image URL', () => {
  it('is copied into the media store', async () => {
    const { server, importCsv, listProducts } = await createDownloadFixture();

    await importCsv(IMAGE_CSV);

    const [product] = await listProducts();
    await server.guest.get(product.images[0]).expect('Content-Type', 'image/webp');
  });

  it('is not downloaded again by a second import', async () => {
    const { importCsv, downloadImage } = await createDownloadFixture();
    await importCsv(IMAGE_CSV);

    await importCsv(IMAGE_CSV);

    expect(downloadImage).toHaveBeenCalledOnce();
  });

  it('is retried after a failure', async () => {
    const { server, importCsv, listProducts, downloadImage } = await createDownloadFixture();
    downloadImage.mockRejectedValueOnce(new Error('timeout'));
    await importCsv(IMAGE_CSV);

    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();

    expect((await listProducts())[0].images).toHaveLength(1);
  });

  it('puts its product in the failed list when it holds no image', async () => {
    const { operator, importCsv, downloadImage } = await createDownloadFixture();
    downloadImage.mockResolvedValueOnce(Buffer.from('<html>'));

    await importCsv(IMAGE_CSV);

    expect((await operator.get('/operator/products?issue=failed_image')).body.items).toHaveLength(1);
  });

  it("is downloaded again at an operator's request", async () => {
    const { server, operator, importCsv, listProducts, downloadImage } = await createDownloadFixture();
    downloadImage.mockResolvedValueOnce(Buffer.from('<html>'));
    await importCsv(IMAGE_CSV);
    const [{ id }] = await listProducts();

    await operator
      .post('/operator/products/image-downloads')
      .send({ productIds: [id] })
      .expect(200);
    await server.runDueJobs();

    expect((await listProducts())[0].images).toHaveLength(1);
  });

  it("follows an operator's upload", async () => {
    const { operator, importCsv, listProducts } = await createDownloadFixture();
    await importCsv(buildShopifyCsv({}));
    const [{ id }] = await listProducts();
    const uploadUrl = await uploadTestImage(operator, 'product');
    await operator
      .patch(`/operator/products/${id}`)
      .send({ images: [uploadUrl] })
      .expect(200);

    await importCsv(IMAGE_CSV);

    expect((await listProducts())[0].images).toEqual([uploadUrl, expect.any(String)]);
  });
});

it('ignores an image path in an uploaded file', async () => {
  const { operator, importCsv, listProducts } = await createDownloadFixture();

  const { report } = await importCsv(buildShopifyCsv({ 'Image Src': 'photos/shirt.jpg' }));

  const [{ id }] = await listProducts();
  expect(report.ignoredImageCount).toBe(1);
  expect((await operator.get(`/operator/products/${id}`)).body).toMatchObject({
    images: [],
    pendingImages: [],
  });
});
