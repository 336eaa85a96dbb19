import { expect, it } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { deactivateProduct, listAllIds } from '../support/listings.js';
import { placeTestOrder } from '../support/orders.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

async function createTicket() {
  const server = await createTestServer();
  const { shopper, order } = await placeTestOrder(server);
  const photos = [await uploadTestImage(shopper, 'support')];
  const { body: ticket } = await shopper
    .post('/tickets')
    .send({ orderId: order.id, message: 'It is torn', photos })
    .expect(200);
  return { server, shopper, order, photos, ticket, operator: createOperator(server) };
}

it('lists a ticket with its order number and photos', async () => {
  const { shopper, order, photos } = await createTicket();

  expect(await listAllItems(shopper, '/tickets')).toMatchObject([
    { status: 'open', orderNumber: order.number, photos, replies: [] },
  ]);
});

it("refuses another shopper's order or photo", async () => {
  const { server, order, photos } = await createTicket();
  const otherShopper = createShopper(server);

  await otherShopper.post('/tickets').send({ message: 'Help', orderId: order.id }).expect(404);
  await otherShopper.post('/tickets').send({ message: 'Help', photos }).expect(400);
});

it('shows an operator the product of a ticket', async () => {
  const server = await createTestServer();
  const { id, title } = createTestProduct(server);
  const { body: ticket } = await createShopper(server)
    .post('/tickets')
    .send({ message: 'Is it warm?', productId: id });

  const { body } = await createOperator(server).get(`/operator/tickets/${ticket.id}`);

  expect(body.product).toMatchObject({ id, title });
});

it('refuses a withdrawn product that the shopper never asked about', async () => {
  const server = await createTestServer();
  const product = createTestProduct(server);
  deactivateProduct(server, product.id);

  await createShopper(server).post('/tickets').send({ message: 'Help', productId: product.id }).expect(404);
});

it('accepts a product that was withdrawn after the shopper asked about it', async () => {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const product = createTestProduct(server);
  const shopper = createShopper(server);
  await shopper.post(`/products/${product.id}/ask`).send({ text: 'Is it warm?' });
  deactivateProduct(server, product.id);

  const { body } = await shopper.post('/tickets').send({ message: 'Is it warm?', productId: product.id });

  expect(body.product).toMatchObject({ id: product.id, active: false });
});

it('refuses a fourth photo', async () => {
  const { shopper, photos } = await createTicket();

  await shopper
    .post('/tickets')
    .send({ message: 'Help', photos: Array(4).fill(photos[0]) })
    .expect(400);
});

it("returns 404 for another shopper's ticket", async () => {
  const { server, ticket } = await createTicket();
  const otherShopper = createShopper(server);

  await otherShopper.get(`/tickets/${ticket.id}`).expect(404);
  await otherShopper.post(`/tickets/${ticket.id}/replies`).send({ text: 'Hello' }).expect(404);
});

it('queues tickets oldest first', async () => {
  const { shopper, operator, ticket } = await createTicket();

  const { body: newerTicket } = await shopper.post('/tickets').send({ message: 'Help' });

  expect(await listAllIds(operator, '/operator/tickets', { status: 'open', limit: 1 })).toEqual([
    ticket.id,
    newerTicket.id,
  ]);
});

it('shows an operator the order beside the ticket', async () => {
  const { operator, order, ticket } = await createTicket();

  expect((await operator.get(`/operator/tickets/${ticket.id}`)).body.order).toEqual(order);
});

it("marks the ticket answered and notifies the shopper on an operator's reply", async () => {
  const { shopper, operator, ticket } = await createTicket();

  const { body } = await operator.post(`/operator/tickets/${ticket.id}/replies`).send({ text: 'Sorry' });

  expect(body.status).toBe('answered');
  const [notification] = await listAllItems(shopper, '/notifications');
  expect(notification).toMatchObject({ kind: 'update', target: `tickets/${ticket.id}` });
});

it("reopens an answered ticket on the shopper's reply", async () => {
  const { shopper, operator, ticket } = await createTicket();
  await operator.post(`/operator/tickets/${ticket.id}/replies`).send({ text: 'Where?' });

  const { body } = await shopper.post(`/tickets/${ticket.id}/replies`).send({ text: 'The sleeve' });

  expect(body).toMatchObject({ status: 'open', replies: [{ from: 'operator' }, { from: 'shopper' }] });
});

it('refuses a reply to a closed ticket', async () => {
  const { shopper, operator, ticket } = await createTicket();
  await operator.post(`/operator/tickets/${ticket.id}/close`).expect(200);

  const { body } = await shopper.post(`/tickets/${ticket.id}/replies`).send({ text: 'Hello' });

  expect(body.code).toBe('ticket_closed');
});

it.each([
  ['replies', { text: 'Sorry' }],
  ['close', {}],
])("refuses an operator's POST to %s if the shopper has written since", async (action, fields) => {
  const { shopper, operator, ticket } = await createTicket();
  await shopper.post(`/tickets/${ticket.id}/replies`).send({ text: 'And stained' }).expect(200);

  const { body } = await operator
    .post(`/operator/tickets/${ticket.id}/${action}`)
    .send({ ...fields, expectedReplyCount: 0 })
    .expect(409);

  expect(body.code).toBe('ticket_changed');
  expect((await shopper.get(`/tickets/${ticket.id}`)).body).toMatchObject({ status: 'open', replyCount: 1 });
});

it('closes a ticket whose replies the operator has seen', async () => {
  const { shopper, operator, ticket } = await createTicket();
  await shopper.post(`/tickets/${ticket.id}/replies`).send({ text: 'Never mind' }).expect(200);

  const { body } = await operator
    .post(`/operator/tickets/${ticket.id}/close`)
    .send({ expectedReplyCount: 1 });

  expect(body.status).toBe('closed');
});

it('notifies the shopper once when a ticket is closed twice', async () => {
  const { shopper, operator, ticket } = await createTicket();

  await operator.post(`/operator/tickets/${ticket.id}/close`).expect(200);
  await operator.post(`/operator/tickets/${ticket.id}/close`).expect(200);

  const notifications = await listAllItems(shopper, '/notifications');
  expect(notifications.filter(({ kind }) => kind === 'update')).toMatchObject([
    { target: `tickets/${ticket.id}`, title: { en: 'Support closed your conversation' } },
  ]);
});

it('returns a reopened ticket to the queue, and notifies the shopper', async () => {
  const { shopper, operator, ticket } = await createTicket();
  await operator.post(`/operator/tickets/${ticket.id}/close`).expect(200);

  await operator.post(`/operator/tickets/${ticket.id}/reopen`).expect(200);

  expect(await listAllIds(operator, '/operator/tickets', { status: 'open' })).toEqual([ticket.id]);
  const [notification] = await listAllItems(shopper, '/notifications');
  expect(notification.title.en).toBe('Support reopened your conversation');
});

it('leaves an answered ticket answered when it is reopened', async () => {
  const { operator, ticket } = await createTicket();
  await operator.post(`/operator/tickets/${ticket.id}/replies`).send({ text: 'Sorry' }).expect(200);

  const { body } = await operator.post(`/operator/tickets/${ticket.id}/reopen`);

  expect(body.status).toBe('answered');
});
