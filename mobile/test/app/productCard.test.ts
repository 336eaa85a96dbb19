import { screen } from '@testing-library/react-native';
import { createProduct } from '../support/api';
import { renderApp } from '../support/renderApp';

it.each([
  [1, /Linen shirt.*\$10\.00\W*$/],
  [0, /Linen shirt.*\$10.*Out of stock/],
])('with a stock of %i, names the card %s for a screen reader', async (stock, name) => {
  const { store } = await createProduct({ variants: [{ stock }] });

  await renderApp({ path: `stores/${store.id}` });

  expect(await screen.findByLabelText(name)).toBeOnTheScreen();
});
