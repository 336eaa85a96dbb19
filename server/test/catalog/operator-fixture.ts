import { createTestProduct, type TestProductFields } from '../support/catalog.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

export async function createProductFixture(fields?: TestProductFields) {
  const server = await createTestServer();
  const operator = createOperator(server);
  const product = createTestProduct(server, fields);
  return {
    server,
    operator,
    product,
    variant: product.variants[0],
    patchProduct: (update: object) => operator.patch(`/operator/products/${product.id}`).send(update),
    patchVariants: (...variants: object[]) =>
      operator.patch(`/operator/products/${product.id}/variants`).send({ variants }),
    getPublicProduct: async () => (await server.guest.get(`/products/${product.id}`)).body,
  };
}
