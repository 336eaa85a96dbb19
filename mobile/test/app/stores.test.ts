import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { createProduct, operator, registerShopper } from '../support/api';
import { renderApp } from '../support/renderApp';

it('shows a followed store on Home', async () => {
  const [shopper, { store }] = await Promise.all([registerShopper(), createProduct()]);
  await renderApp({ shopper, path: `stores/${store.id}` });

  await pressButtons('Follow');
  await screen.findByText(/1 follower$/);
  await pressButtons('Back');

  await screen.findByText('Stores you follow');
  expect(screen.getByRole('button', { name: store.name })).toBeOnTheScreen();
});

it('says that a paused store is not selling, and promises no delivery', async () => {
  const { storeId } = await createProduct();
  await operator.put(`/operator/stores/${storeId}/pause`, { isPaused: true });
  await waitFor(async () => expect((await operator.get(`/products?storeId=${storeId}`)).items).toEqual([]));

  await renderApp({ path: `stores/${storeId}` });

  expect(await screen.findByText("This store isn't selling right now")).toBeOnTheScreen();
  expect(screen.queryByText(/^Arrives within/)).not.toBeOnTheScreen();
});
