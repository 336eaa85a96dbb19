import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

const MEASUREMENTS = { heightCm: 178, weightKg: 74, chestCm: 96.52 };

it('replaces the whole profile on save', async () => {
  const shopper = createShopper(await createTestServer());
  await shopper
    .put('/body-profile')
    .send({ ...MEASUREMENTS, waistCm: 82 })
    .expect(200);

  const { body: profile } = await shopper.put('/body-profile').send(MEASUREMENTS).expect(200);

  expect(profile).toMatchObject({ ...MEASUREMENTS, userId: shopper.id, waistCm: null, unitPref: 'metric' });
  await shopper.get('/body-profile').expect(200, { profile });
});

it('returns null after the profile is deleted', async () => {
  const shopper = createShopper(await createTestServer());
  await shopper.put('/body-profile').send(MEASUREMENTS);

  await shopper.delete('/body-profile').expect(204);

  await shopper.get('/body-profile').expect(200, { profile: null });
});

it.each([{ heightCm: 1.78 }, { weightKg: 0 }, { footCm: 43 }])(
  'refuses the implausible %o',
  async (fields) => {
    const shopper = createShopper(await createTestServer());

    await shopper
      .put('/body-profile')
      .send({ ...MEASUREMENTS, ...fields })
      .expect(400);
  },
);
