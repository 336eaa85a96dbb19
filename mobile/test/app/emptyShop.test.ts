import { screen } from '@testing-library/react-native';
import { interceptRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

/** The tests share one server, so its products are removed from the responses. */
function hideProducts() {
  for (const route of ['GET /feed', 'GET /categories']) {
    interceptRequests(route, async (sendRequest) => ({
      ...(await sendRequest()),
      data: { items: [], nextCursor: null },
    }));
  }
}

it.each(['', 'search'])('offers a product request at "/%s" when nothing is for sale', async (path) => {
  hideProducts();

  await renderApp({ path });

  expect(await screen.findByRole('button', { name: 'Request a product' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(For you|Categories)$/)).not.toBeOnTheScreen();
});
