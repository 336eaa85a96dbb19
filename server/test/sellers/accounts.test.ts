import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '#clock.js';
import { runMigrations } from '#database/migrations.js';
import { createReleasedDatabase } from '../database/released-database.js';
import { SELLER_APPLICATION } from '../reliability/populated-shop.js';
import { createSeller, createSellerFixture, createSellerOrderFixture } from '../support/sellers.js';
import { createShopper, signInAs, type TestUser } from '../support/users.js';

async function applyAndApprove(applicant: TestUser, operator: TestUser) {
  await applicant.post('/seller-applications').send(SELLER_APPLICATION).expect(200);
  return operator.post('/operator/seller-applications/1/approve').send({});
}

describe('membership', () => {
  it('starts with the approval of an application', async () => {
    const { server, operator } = await createSellerFixture();
    const applicant = createShopper(server);

    await applyAndApprove(applicant, operator);

    expect((await applicant.get('/seller/store')).body).toMatchObject({
      name: 'Cedar Soap',
      commissionPercent: 15,
    });
  });

  it('is of one store only', async () => {
    const { seller, operator } = await createSellerFixture();

    expect((await applyAndApprove(seller, operator)).body.code).toBe('already_member');
  });

  it('is given by phone', async () => {
    const { server, operator } = await createSellerFixture();
    const shopper = createShopper(server, { phone: '+96171111222' });

    await operator.post('/operator/stores/1/members').send({ phone: '71 111 222' }).expect(200);

    expect((await shopper.get('/me')).body.storeId).toBe('1');
  });

  it('ends at once when it is removed', async () => {
    const { seller, operator } = await createSellerFixture();

    await operator.delete(`/operator/stores/1/members/${seller.id}`).expect(200);

    await seller.get('/seller/products').expect(403);
  });

  it('is given by the upgrade to an applicant who was approved earlier', async () => {
    const database = await createReleasedDatabase();
    database.connection.exec("UPDATE seller_applications SET status = 'approved', store_id = 1");

    await runMigrations(database);

    expect(database.listRows('SELECT store_id FROM store_members')).toEqual([{ store_id: 1 }]);
  });
});

describe('a store', () => {
  it('is paused when its last member is suspended', async () => {
    const { server, seller, operator } = await createSellerFixture();

    await operator.post(`/operator/shoppers/${seller.id}/suspend`).expect(200);

    await server.guest.get('/products/1').expect(404);
  });

  it('stays open while it has another member', async () => {
    const { server, seller } = await createSellerFixture();
    createSeller(server, seller.storeId);

    await seller.delete('/me').expect(204);

    await server.guest.get('/products/1').expect(200);
  });

  it('keeps its books, and not its pickup address, when its last member is erased', async () => {
    const { server, seller, operator } = await createSellerOrderFixture('delivered');
    await seller.patch('/seller/store').send({ pickupAddress: 'Home, 2nd floor' }).expect(200);

    await seller.delete('/me').expect(204);
    server.clock.advanceTime(HOUR_MS);
    await server.runDueJobs();

    expect((await signInAs(server, operator.id).get('/operator/stores/1/seller')).body).toMatchObject({
      members: [],
      pickupAddress: '',
      earnings: { pendingUsd: 50.97 },
    });
  });

  it('shows shoppers its description, and not its pickup address', async () => {
    const { server, seller } = await createSellerFixture();

    await seller.patch('/seller/store').send({ description: 'Handmade', pickupAddress: 'Home' }).expect(200);

    expect((await server.guest.get('/stores/1').expect(200, /Handmade/)).text).not.toContain('Home');
  });

  it.each([{ description: 'Order on 03 123 456' }, { minLeadTimeDays: 20 }])('refuses %o', async (edit) => {
    await (await createSellerFixture()).seller.patch('/seller/store').send(edit).expect(400);
  });

  it('does not let its seller change its name or commission', async () => {
    const { seller } = await createSellerFixture();
    const { body: store } = await seller.get('/seller/store');

    await seller.patch('/seller/store').send({ name: 'Wislet', commissionPercent: 0 }).expect(200, store);
  });
});
