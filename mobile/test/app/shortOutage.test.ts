import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { createOrder } from '../support/api';
import { createCart } from '../support/createCart';
import { loseWriteResponses } from '../support/lostResponse';
import {
  countRequests,
  holdRequests,
  interceptRequests,
  rejectWithNetworkError,
  setOutage,
} from '../support/network';
import { renderApp, waitForFirstPoll } from '../support/renderApp';

/** Fails one fetch of route: its request and its automatic retry. */
function failNextFetch(route: string) {
  let remainingFailureCount = 2;
  interceptRequests(route, (sendRequest) =>
    remainingFailureCount-- > 0 ? rejectWithNetworkError() : sendRequest(),
  );
}

describe('A short outage', () => {
  it('ends with a cancelled order shown as cancelled, without another tap', async () => {
    const { shopper, order } = await createOrder();
    await renderApp({ shopper, path: `orders/${order.id}` });
    await waitForFirstPoll();
    await pressButtons('Cancel order');
    // The cancellation's notification would also refetch the order.
    interceptRequests('GET /notifications', rejectWithNetworkError);
    loseWriteResponses(`POST /orders/${order.id}/cancel`);
    failNextFetch(`GET /orders/${order.id}`);

    await pressButtons('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('rolls several failed quantity changes back to the saved quantity', async () => {
    const { cart, openCart } = await createCart();
    const route = `PATCH /cart/lines/${cart.lines[0].id}`;
    const releaseRequests = holdRequests(route);
    await openCart();
    await pressButtons('Increase quantity');
    await screen.findByLabelText('Quantity 2');
    await pressButtons('Increase quantity');
    await screen.findByLabelText('Quantity 3');
    const initialFetchCount = countRequests('GET /cart');

    setOutage(true);
    releaseRequests();

    await waitFor(() => expect(countRequests('GET /cart')).toBeGreaterThan(initialFetchCount + 1));
    expect(screen.getByLabelText('Quantity 1')).toBeOnTheScreen();
  });
});
