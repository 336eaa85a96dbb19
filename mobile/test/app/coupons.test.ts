import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../support/actions';
import { createUniqueWord, operator } from '../support/api';
import { createCart } from '../support/createCart';

/** The cart costs $10, and its delivery $4. */
async function enterCoupon(fields: object = {}) {
  const code = createUniqueWord();
  const coupon = await operator.post('/operator/coupons', { code, kind: 'percent', value: 10, ...fields });
  const { shopper, openCart } = await createCart();
  await openCart();
  await pressButtons('Go to checkout');
  await fillFields({ 'Coupon code (optional)': code });
  await pressButtons('Apply coupon');
  return { coupon, listOrders: async () => (await shopper.get('/orders')).items };
}

it('orders at the discounted total', async () => {
  const { listOrders } = await enterCoupon();

  await pressButtons(/^Place order.*\$13\.00/);

  await screen.findByRole('button', { name: 'Track order' });
  expect(await listOrders()).toMatchObject([{ discountUsd: 1, totalUsd: 13 }]);
});

it('shows free delivery', async () => {
  await enterCoupon({ kind: 'free_delivery' });

  expect(await screen.findByLabelText('Total: $10.00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Delivery.*: Free$/)).toBeOnTheScreen();
});

it('says why a code does not apply', async () => {
  await enterCoupon({ minSubtotalUsd: 25 });

  expect(await screen.findByText('This coupon needs items worth $25.00 or more.')).toBeOnTheScreen();
});

it('places no order if the coupon ends after it was applied', async () => {
  const { coupon, listOrders } = await enterCoupon();
  await screen.findByLabelText('Total: $13.00');
  await operator.patch(`/operator/coupons/${coupon.id}`, { active: false });

  await pressButtons(/^Place order/);

  await screen.findByText('This coupon has ended.');
  expect(await listOrders()).toEqual([]);
});

it('says beside the total that a refused code is not applied', async () => {
  await enterCoupon({ minSubtotalUsd: 25 });

  expect(await screen.findByText("Your coupon isn't applied to this total.")).toBeOnTheScreen();
});

it("clears the order's coupon error when the code is removed", async () => {
  const { coupon } = await enterCoupon();
  await screen.findByLabelText('Total: $13.00');
  await operator.patch(`/operator/coupons/${coupon.id}`, { active: false });
  await pressButtons(/^Place order/);
  await screen.findByText('This coupon has ended.');
  await screen.findByText(/^Your coupon no longer applies/);

  await pressButtons('Remove coupon');

  await screen.findByLabelText('Total: $14.00');
  expect(screen.queryByText(/^Your coupon no longer applies/)).not.toBeOnTheScreen();
});
