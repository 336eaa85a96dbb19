import { randomInt } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  openTab,
  pressButtons,
  pressControl,
  signInWithEmail,
  waitUntilTextIsGone,
} from '../support/actions';
import {
  createOrder,
  createProduct,
  createUniqueWord,
  readLatestCode,
  registerShopper,
  TEST_PASSWORD,
} from '../support/api';
import { createFakeDevice } from '../support/device';
import { countRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { listStoredValues, renderApp, restartApp, waitUntilStored } from '../support/renderApp';

describe('Welcome', () => {
  it('asks for sign-in on Add to cart, then adds the line', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ path: `products/${product.id}`, isFirstLaunch: true });
    await pressButtons('Browse without signing in');

    await pressButtons('Add to cart');
    await signInWithEmail(shopper.email);
    await pressButtons('View cart');

    expect(await screen.findByLabelText('Quantity 1')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toMatchObject([{ productId: product.id }]);
  });

  it('drops the pending action when Welcome is closed without a sign-in', async () => {
    const shopper = await registerShopper();
    await renderApp();
    await pressButtons('Cart', 'Close');
    await openTab('Profile');

    await pressButtons('Sign in');
    await signInWithEmail(shopper.email);

    expect(await screen.findByText(shopper.email)).toBeOnTheScreen();
    await waitUntilTextIsGone('Browse without signing in', { includeHiddenElements: true });
    expect(screen.queryByRole('heading', { name: 'Cart' })).not.toBeOnTheScreen();
  });

  it('asks a new phone account for its name', async () => {
    const nationalNumber = `70${randomInt(100_000, 999_999)}`;
    await renderApp({ path: 'profile', isFirstLaunch: true });

    await fillFields({ 'Mobile number': nationalNumber });
    await pressButtons('Send me a code');
    await screen.findByText('Enter your code');
    await fillFields({ '6-digit code': await readLatestCode(`+961${nationalNumber}`) });
    await pressButtons('Continue');
    await fillFields({ 'Your name': 'Phone Shopper' });
    await pressButtons('Save');

    expect(await screen.findByText('Phone Shopper')).toBeOnTheScreen();
  });

  it('refuses a landline for a code', async () => {
    await renderApp({ isFirstLaunch: true });

    await fillFields({ 'Mobile number': '01 234 567' });
    await pressButtons('Send me a code');

    expect(await screen.findByText('Enter a mobile number that can receive an SMS')).toBeOnTheScreen();
  });

  it('creates an email account', async () => {
    const email = `${createUniqueWord()}@wislet.test`;
    await renderApp({ path: 'profile', isFirstLaunch: true });
    await pressControl('Email', 'radio');
    await pressButtons('Create account');

    await fillFields({ 'Your name': 'Email Shopper', 'Email address': email, Password: TEST_PASSWORD });
    await pressButtons('Create account');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('keeps the email after a wrong password', async () => {
    const shopper = await registerShopper();
    await renderApp({ isFirstLaunch: true });

    await signInWithEmail(shopper.email, 'wrong-password');

    expect(await screen.findByText("That email or password isn't right.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(shopper.email);
  });

  it('signs in after a password reset', async () => {
    const shopper = await registerShopper();
    await renderApp({ path: 'profile', isFirstLaunch: true });
    await pressControl('Email', 'radio');
    await fillFields({ 'Email address': shopper.email });

    await pressButtons('Forgot password?');
    await screen.findByText('Choose a new password');
    await fillFields({
      '6-digit code': await readLatestCode(shopper.email),
      'New password': 'another-password',
    });
    await pressButtons('Save and sign in');

    expect(await screen.findByText(shopper.email)).toBeOnTheScreen();
  });

  it('shows a linked order after sign-in', async () => {
    const { shopper, order } = await createOrder();
    await renderApp({ path: `orders/${order.id}` });

    await pressButtons('Sign in');
    await signInWithEmail(shopper.email);

    expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  });
});

describe('an expired access token', () => {
  async function renderWithExpiredToken(tokenOverrides = {}) {
    const { shopper } = await createOrder();
    return renderApp({
      device: createFakeDevice({ ...shopper.tokens, accessToken: 'expired', ...tokenOverrides }),
    });
  }

  it('is refreshed once for concurrent requests, which are all retried', async () => {
    await renderWithExpiredToken();

    const routes = ['GET /feed', 'GET /cart', 'GET /wishlist', 'GET /followed-stores', 'GET /me'];
    await waitFor(() => expect(routes.map(countRequests)).toEqual([2, 2, 2, 2, 2]));
    expect(countRequests('POST /auth/refresh')).toBe(1);
  });

  it('keeps the shopper signed in when the refresh times out', async () => {
    interceptRequests('POST /auth/refresh', rejectWithNetworkError);
    await renderWithExpiredToken();
    await screen.findByText("That didn't load");

    await openTab('Profile');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('leads to sign-in when the server refuses the refresh', async () => {
    await renderWithExpiredToken({ refreshToken: 'revoked' });

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });
});

it('starts signed out and deletes nothing when secure storage throws', async () => {
  const { shopper, order } = await createOrder();
  const { device } = await renderApp({ shopper, path: 'orders' });
  await waitUntilStored(order.number);
  device.tokenStorage.readTokens.mockRejectedValueOnce(new Error('keychain is locked'));

  await restartApp(device, 'orders');

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(device.tokenStorage.deleteTokens).not.toHaveBeenCalled();
  expect((await listStoredValues()).join()).toContain(order.number);
});

it.each([
  ['posts/1', 'Only signed-in shoppers can see posts and profiles.'],
  ['shoppers/1', 'Only signed-in shoppers can see posts and profiles.'],
  ['coupons/1', 'You need an account to see and use this coupon.'],
  ['sell', 'You need an account to apply to sell on Wislet.'],
])('tells a guest why %s needs sign-in', async (path, expectedMessage) => {
  await renderApp({ path });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
