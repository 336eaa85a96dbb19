import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButtons, signInWithEmail } from '../support/actions';
import { changeOrderStatus, createOrder, createProduct, registerShopper } from '../support/api';
import { resumeApp } from '../support/device';
import { countRequests, setAirplaneMode } from '../support/network';
import { listStoredValues, renderApp, waitUntilStored } from '../support/renderApp';

async function signOut() {
  await openTab('Profile');
  await pressButtons('Sign out', 'Yes, sign out');
  await screen.findByText('For you');
}

// Home shows "For you" only if a product exists.
beforeAll(() => createProduct());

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

    expect(await screen.findByText(/^(No orders yet|No connection)$/)).toBeOnTheScreen();
    expect((await listStoredValues()).join()).not.toContain(order.number);
  });

  it('leaves nothing of a shopper who signed in since the app started', async () => {
    const shopper = await registerShopper();
    await renderApp({ path: 'profile', isFirstLaunch: true });
    await signInWithEmail(shopper.email);
    await waitUntilStored('"cart"');

    await signOut();

    await waitFor(async () => expect((await listStoredValues()).join()).not.toContain(shopper.email));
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

  it("deletes the shopper's photos and invoices from the phone", async () => {
    const { device } = await renderApp({ shopper: await registerShopper() });

    await signOut();

    await waitFor(() => expect(device.deviceSystem.deleteUserFiles).toHaveBeenCalled());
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
