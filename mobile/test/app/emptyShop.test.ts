import { screen, waitFor } from '@testing-library/react-native';
import { createProduct, operator } from '../support/api';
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

it('says that a paused store is not selling, and promises no delivery', async () => {
  const { storeId } = await createProduct();
  await operator.put(`/operator/stores/${storeId}/pause`, { isPaused: true });
  await waitFor(async () => expect((await operator.get(`/products?storeId=${storeId}`)).items).toEqual([]));

  await renderApp({ path: `stores/${storeId}` });

  expect(await screen.findByText("This store isn't selling right now")).toBeOnTheScreen();
  expect(screen.queryByText(/^Arrives within/)).not.toBeOnTheScreen();
});
