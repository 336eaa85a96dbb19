import { randomInt } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, openTab, pressButtons, pressControl } from '../support/actions';
import {
  changeOrderStatus,
  createOrder,
  createProduct,
  createUniqueWord,
  readLatestCode,
  registerShopper,
  TEST_PASSWORD,
} from '../support/api';
import { createFakeDevice, resumeApp } from '../support/device';
import {
  countRequests,
  interceptRequests,
  rejectWithNetworkError,
  setAirplaneMode,
} from '../support/network';
import { listStoredValues, renderApp, restartApp, waitUntilStored } from '../support/renderApp';

async function signInWithEmail(email: string, password = TEST_PASSWORD) {
  await pressControl('Email', 'radio');
  await fillFields({ 'Email address': email, Password: password });
  await pressButtons('Sign in');
}

async function signOut() {
  await openTab('Profile');
  await pressButtons('Sign out', 'Yes, sign out');
  await screen.findByText('For you');
}

describe('Welcome', () => {
  it('acceptance check 1: asks for sign-in on Add to cart, then adds the line', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ path: `products/${product.id}`, isFirstLaunch: true });
    await pressButtons('Browse without signing in');

    await pressButtons('Add to cart');
    await signInWithEmail(shopper.email);
    await pressButtons('View cart');

    expect(await screen.findByLabelText('Quantity 1')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toMatchObject([{ productId: product.id }]);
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

    const routes = ['GET /feed', 'GET /cart', 'GET /orders', 'GET /followed-stores', 'GET /me'];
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

describe('sign-out', () => {
  it("shows the next shopper nothing of the previous one's, even offline", async () => {
    const [{ shopper, order }, nextShopper] = await Promise.all([createOrder(), registerShopper()]);
    await renderApp({ shopper, path: 'orders' });
    await waitUntilStored(order.number);
    await pressButtons('Back');

    await signOut();
    await openTab('Profile');
    await pressButtons('Sign in');
    await signInWithEmail(nextShopper.email);
    await waitUntilStored(nextShopper.email);
    setAirplaneMode(true);
    await pressButtons('Orders');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect((await listStoredValues()).join()).not.toContain(order.number);
  });

  it("raises no more of the previous shopper's notifications", async () => {
    const { shopper, order } = await createOrder();
    const { device } = await renderApp({ shopper });
    await signOut();
    const pollCount = countRequests('GET /notifications/updates');

    resumeApp();
    await changeOrderStatus(order, 'confirmed');

    expect(countRequests('GET /notifications/updates')).toBe(pollCount);
    expect(device.backgroundPolling.stopPolling).toHaveBeenCalled();
    expect(device.localNotifier.dismissNotifications).toHaveBeenCalled();
  });

  it('revokes the tokens on the server', async () => {
    const shopper = await registerShopper();
    await renderApp({ shopper });

    await signOut();

    await waitFor(() => expect(shopper.get('/me')).rejects.toThrow('unauthenticated'));
  });
});

it('signs out after the account is deleted', async () => {
  const shopper = await registerShopper();
  const { device } = await renderApp({ shopper, path: 'profile' });

  await pressButtons('Delete account', 'Delete my account', 'Yes, delete it');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await device.tokenStorage.readTokens()).toBeNull();
});
