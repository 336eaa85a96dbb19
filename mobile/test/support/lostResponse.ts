import { screen } from '@testing-library/react-native';
import { pressButtons } from './actions';
import { interceptRequests, rejectWithNetworkError } from './network';

/** The server commits the request that the button sends, and its response never arrives. */
export async function pressAndLoseResponse(buttonName: string, route: string) {
  const restoreConnection = interceptRequests(route, (sendRequest) =>
    sendRequest().then(rejectWithNetworkError),
  );
  await pressButtons(buttonName);
  await screen.findByText(/We can't reach Wislet|We couldn't confirm that/);
  restoreConnection();
}

/** The server receives the next write to route and its automatic resend, and both responses are lost. */
export function loseWriteResponses(route: string) {
  let remainingLossCount = 2;
  interceptRequests(route, (sendRequest) =>
    remainingLossCount-- > 0 ? sendRequest().then(rejectWithNetworkError) : sendRequest(),
  );
}
