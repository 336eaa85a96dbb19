import { screen, waitFor } from '@testing-library/react-native';
import { getInboxUpdate } from 'wislet-client/api';
import { configureApiClient } from '../../src/api/configureApiClient';
import { SessionStore } from '../../src/api/SessionStore';
import { UserStorage } from '../../src/storage/UserStorage';
import {
  fillFields,
  pressButtons,
  signInWithEmail,
  submitField,
  waitUntilTextIsGone,
} from '../support/actions';
import { API_URL, registerShopper, type TestShopper } from '../support/api';
import { createFakeDevice } from '../support/device';
import { createShirt, openProduct } from '../support/products';
import { listStoredValues, renderApp, restartApp, waitUntilStored } from '../support/renderApp';

const TITLE = 'Your session has ended';
const DRAFT = 'The parcel never came';

async function createRevokedDevice() {
  const shopper = await registerShopper();
  const device = createFakeDevice({ userId: shopper.id, accessToken: 'expired', refreshToken: 'revoked' });
  return { shopper, device };
}

function revokeSession(shopper: TestShopper) {
  return shopper.post('/auth/sign-out', { refreshToken: shopper.tokens.refreshToken });
}

/** The session turns out to be revoked when the ticket is sent. */
async function sendTicketAfterRevocation() {
  const shopper = await registerShopper();
  const { device } = await renderApp({ shopper, path: 'tickets' });
  await pressButtons('New ticket');
  await fillFields({ 'Your message': DRAFT });
  await waitUntilStored(shopper.email);
  await revokeSession(shopper);
  await pressButtons('Send');
  await screen.findByText(TITLE);
  return { shopper, device };
}

describe('a revoked session', () => {
  it('is explained', async () => {
    await renderApp({ device: (await createRevokedDevice()).device });

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('is explained at the next launch if a background poll found it', async () => {
    const { device } = await createRevokedDevice();
    const sessionStore = new SessionStore(device.tokenStorage);
    configureApiClient(API_URL, sessionStore);
    await sessionStore.restoreSession();
    await getInboxUpdate({ throwOnError: false });

    await renderApp({ device });

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  it('is not explained again once the shopper went on as a guest', async () => {
    const { device } = await renderApp({ device: (await createRevokedDevice()).device });
    await pressButtons('Browse without signing in', 'Continue as a guest');
    await waitUntilTextIsGone(TITLE);

    await restartApp(device, 'profile');

    expect(await screen.findByText('Ahla w sahla!')).toBeOnTheScreen();
  });

  it("suggests the shopper's own email", async () => {
    const { shopper } = await sendTicketAfterRevocation();

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(shopper.email);
  });

  it('opens on email after a restart, for a shopper who has no phone', async () => {
    const { shopper, device } = await createRevokedDevice();
    await renderApp({ device });
    await screen.findByText(TITLE);
    await signInWithEmail(shopper.email);
    await waitUntilTextIsGone(TITLE);
    await device.tokenStorage.writeTokens({
      userId: shopper.id,
      accessToken: 'expired',
      refreshToken: 'revoked',
    });
    await restartApp(device);
    await screen.findByText(TITLE);

    await restartApp(device);

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('hides the screens', async () => {
    await sendTicketAfterRevocation();

    expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen();
  });

  it('erases the offline cache at once', async () => {
    const { shopper } = await sendTicketAfterRevocation();

    await waitFor(async () => expect((await listStoredValues()).join()).not.toContain(shopper.email));
  });
});

describe('a draft in a revoked session', () => {
  it('can be sent after the same shopper signs in again', async () => {
    const { shopper } = await sendTicketAfterRevocation();
    await signInWithEmail(shopper.email);

    await pressButtons('Send');

    expect(await screen.findByText(DRAFT)).toBeOnTheScreen();
  });

  it('is kept when the shopper declines to go on as a guest', async () => {
    const { shopper } = await sendTicketAfterRevocation();
    await pressButtons('Close', 'Back to sign-in');

    await signInWithEmail(shopper.email);

    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  it('stays in an open sheet', async () => {
    const { shopper } = await openProduct(await createShirt());
    await pressButtons('Ask AI');
    await screen.findByText(/questions left/);
    await revokeSession(shopper);
    await submitField('Ask about this product', 'Is it soft?');
    await screen.findByText(TITLE);

    await signInWithEmail(shopper.email);

    expect(await screen.findByDisplayValue('Is it soft?')).toBeOnTheScreen();
  });

  it('is dropped, with its photos, when another shopper signs in', async () => {
    const { device } = await sendTicketAfterRevocation();

    await signInWithEmail((await registerShopper()).email);

    await screen.findByRole('button', { name: 'Notifications' });
    expect(screen.queryByDisplayValue(DRAFT, { includeHiddenElements: true })).not.toBeOnTheScreen();
    expect(device.deviceSystem.deleteUserFiles).toHaveBeenCalled();
  });

  it("survives a restart if it is stored, as a seller's product is", async () => {
    const { shopper, device } = await createRevokedDevice();
    const userStorage = new UserStorage(shopper.id);
    await userStorage.setItem('productDraft:new', DRAFT);
    await renderApp({ device });
    await screen.findByText(TITLE);
    await restartApp(device);

    await signInWithEmail(shopper.email);

    await waitUntilTextIsGone(TITLE);
    expect(await userStorage.getItem('productDraft:new')).toBe(DRAFT);
  });
});
