import { screen } from '@testing-library/react-native';
import { pressButtons } from './actions';
import { interceptRequests, rejectWithNetworkError } from './network';

/** The server commits the request that the button sends, and its response never arrives. */
export async function pressAndLoseResponse(buttonName: string, route: string) {
  const restoreConnection = interceptRequests(route, (sendRequest) =>
    sendRequest().then(rejectWithNetworkError),
  );
  await pressButtons(buttonName);
  await screen.findByText(/We can't reach Wislet/);
  restoreConnection();
}
