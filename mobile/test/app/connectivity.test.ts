import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { resumeApp } from '../support/device';
import { interceptRequests, rejectWithNetworkError, setConnectivity } from '../support/network';
import { renderApp } from '../support/renderApp';

it.each([false, null])(
  'is online on a network for which the OS reports reachability %s',
  async (isInternetReachable) => {
    await renderApp({ path: 'profile' });

    setConnectivity({ isConnected: true, isInternetReachable });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  },
);

it('is offline until a probe reaches the API', async () => {
  const restoreApi = interceptRequests('HEAD /health', rejectWithNetworkError);
  await renderApp({ path: 'profile' });
  await screen.findByRole('alert');

  restoreApi();

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

it('reads the connection again on resume', async () => {
  await renderApp({ path: 'profile' });

  resumeApp();

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it("disables NetInfo's probe of a third-party host", async () => {
  await renderApp({ path: 'profile' });

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
