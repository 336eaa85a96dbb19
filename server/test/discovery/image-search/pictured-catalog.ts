import { readDemoImage } from '../../../dev/demo-images.js';
import { createTestProduct } from '../../support/catalog.js';
import { uploadTestImage } from '../../support/images.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator } from '../../support/users.js';

export const handbag = await readDemoImage('drawing:handbag');
export const briefcase = await readDemoImage('drawing:briefcase');
export const dress = await readDemoImage('drawing:dress');

export async function createPicturedProduct(server: TestServer, content: Buffer, categoryId = 'bags') {
  const url = await uploadTestImage(createOperator(server), 'product', content);
  return createTestProduct(server, { images: [url], categoryId }).id;
}

/** A catalogue of three indexed products, of which the tests look for the handbag. */
export async function createCatalog() {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  await createPicturedProduct(server, briefcase);
  const handbagId = await createPicturedProduct(server, handbag);
  await createPicturedProduct(server, dress);
  await server.runDueJobs();
  return { server, handbagId };
}
