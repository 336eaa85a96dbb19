import { listAllItems } from '../support/pages.js';
import { createSellerFixture } from '../support/sellers.js';

const NEW_PRODUCT = { categoryId: 'tops', title: { ar: 'قميص' }, variants: [{ priceUsd: 20, stock: 3 }] };

/** Product 1 is approved. A product that a test submits is product 2. */
export async function createSubmissionFixture() {
  const fixture = await createSellerFixture();
  const { server, seller, operator } = fixture;
  return {
    ...fixture,
    submitProduct: (fields = {}) => seller.post('/seller/products').send({ ...NEW_PRODUCT, ...fields }),
    editProduct: (update: object, id = '1') => seller.patch(`/seller/products/${id}`).send(update),
    approveProduct: (id = '1', body = {}) => operator.post(`/operator/products/${id}/approve`).send(body),
    rejectProduct: (id = '1') =>
      operator.post(`/operator/products/${id}/reject`).send({ note: 'Blurry' }).expect(200),
    readPublished: async () => (await server.guest.get('/products/1').expect(200)).body,
    listQueue: () => listAllItems(operator, '/operator/product-submissions'),
  };
}
