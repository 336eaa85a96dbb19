import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { getCurrentUser } from 'wislet-client/api';
import { pressButtons } from '../support/actions';
import { createOrder, operator, registerShopper } from '../support/api';
import { interceptRequests, loseNextResponse } from '../support/network';
import { renderApp } from '../support/renderApp';

const DELETED_MESSAGE = 'Your account has been deleted.';

it('reports no failure for a write whose resend is answered', async () => {
  const { shopper, order } = await createOrder();
  await renderApp({ shopper, path: `orders/${order.id}` });
  loseNextResponse(`POST /orders/${order.id}/cancel`);

  await pressButtons('Cancel order', 'Yes, cancel it');

  await screen.findByText('Cancelled');
  expect(screen.queryByText(/We can't reach Wislet|We couldn't confirm that/)).not.toBeOnTheScreen();
});

describe('an account deletion', () => {
  async function openDeletionScreen() {
    const shopper = await registerShopper();
    const { device } = await renderApp({ shopper, path: 'profile' });
    await pressButtons('Delete account');
    const { refreshToken } = await device.tokenStorage.readTokens();
    return { revokeSession: () => operator.post('/auth/sign-out', { refreshToken }) };
  }

  it('is confirmed by the 401 that follows its lost response', async () => {
    await openDeletionScreen();
    const restoreConnection = interceptRequests('DELETE /me', async (sendRequest, request) => {
      restoreConnection();
      await sendRequest();
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    });

    await pressButtons('Delete my account', 'Yes, delete it');

    expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(/sign in again/i)).not.toBeOnTheScreen();
  });

  it('is not claimed when the session had already ended', async () => {
    const { revokeSession } = await openDeletionScreen();
    interceptRequests('DELETE /me', (sendRequest) => revokeSession().then(sendRequest));

    await pressButtons('Delete my account', 'Yes, delete it');

    await screen.findByText(/^Your session has ended/);
    expect(screen.queryByText(DELETED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('is not claimed when the server accepted the session after it', async () => {
    const { revokeSession } = await openDeletionScreen();
    interceptRequests('DELETE /me', (_sendRequest, request) =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)),
    );
    await pressButtons('Delete my account', 'Yes, delete it');
    await screen.findByText(/We couldn't confirm that/);
    await getCurrentUser();
    interceptRequests('DELETE /me', (sendRequest) => revokeSession().then(sendRequest));

    await pressButtons('Delete my account', 'Yes, delete it');

    await screen.findByText(/^Your session has ended/);
    expect(screen.queryByText(DELETED_MESSAGE)).not.toBeOnTheScreen();
  });
});
