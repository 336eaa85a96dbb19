import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../support/actions';
import {
  addAddress,
  addToCart,
  createProduct,
  createUniquePhone,
  readLatestCode,
  registerShopper,
} from '../support/api';
import { countRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function orderProductAt(priceUsd: number) {
  const shopper = await registerShopper();
  await addAddress(shopper);
  await addToCart(shopper, await createProduct({ variants: [{ priceUsd }] }));
  await renderApp({ shopper, path: 'cart' });
  await pressButtons('Go to checkout', /^Place order/);
  return shopper;
}

async function requestCode() {
  const phone = createUniquePhone();
  await fillFields({ 'Mobile number': phone });
  await pressButtons('Send me a code');
  await screen.findByRole('button', { name: 'Confirm and place order' });
  return phone;
}

it('asks for a code inside checkout above $200, then places the order', async () => {
  const shopper = await orderProductAt(300);
  const phone = await requestCode();

  await fillFields({ '6-digit code': await readLatestCode(phone) });
  await pressButtons('Confirm and place order');

  expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  expect((await shopper.get('/me')).phone).toBe(phone);
});

it('sends a wrong code only once', async () => {
  await orderProductAt(300);
  const code = await readLatestCode(await requestCode());

  await fillFields({ '6-digit code': code === '000000' ? '111111' : '000000' });
  await pressButtons('Confirm and place order');

  await screen.findByText('That code is wrong or has expired.');
  expect(countRequests('POST /me/phone/verify')).toBe(1);
  expect(countRequests('POST /auth/refresh')).toBe(0);
});

it('names the limit on open orders, and leads to Support', async () => {
  await orderProductAt(2000);
  await screen.findByText(/can total \$1,500\.00 at most/);

  await pressButtons('Contact Support');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});
