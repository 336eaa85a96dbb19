import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { fillFields, pressButtons, pressControl } from '../support/actions';
import { advanceOrder, createProduct, orderProducts } from '../support/api';
import { renderApp } from '../support/renderApp';

async function createDeliveredProduct() {
  const product = await createProduct({ categoryId: 'tops' });
  const { shopper, order } = await orderProducts([product]);
  await advanceOrder(order, 'delivered');
  return { shopper, order, product, path: `products/${product.id}` };
}

it('writes a review from a delivered order', async () => {
  const { shopper, order, path } = await createDeliveredProduct();
  await renderApp({ shopper, path: `orders/${order.id}` });
  await pressButtons('Write a review');
  await pressButtons('Runs small');
  await pressControl('4 out of 5', 'radio');
  await fillFields({ 'What should others know? (optional)': 'Good linen' });

  await pressButtons('Publish review');

  await screen.findByText('You gave it 4 out of 5');
  expect((await shopper.get(`/${path}/reviews`)).items).toMatchObject([
    { text: 'Good linen', fit: 'runs_small' },
  ]);
});

it('asks for stars before it sends a review', async () => {
  const { shopper, path } = await createDeliveredProduct();
  await renderApp({ shopper, path });

  await pressButtons('Write a review', 'Publish review');

  expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
});

it('scrolls to the missing stars', async () => {
  const { shopper, path } = await createDeliveredProduct();
  await renderApp({ shopper, path });
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_parent, onMeasured) => onMeasured(0, 112));

  await pressButtons('Write a review', 'Publish review');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100 }));
});

it("shows a guest a product's reviews and fit votes", async () => {
  const { shopper, path } = await createDeliveredProduct();
  await shopper.put(`/${path}/review`, { rating: 5, text: 'Lovely', fit: 'runs_large' });

  await renderApp({ path });

  expect(await screen.findByText('Lovely')).toBeOnTheScreen();
  expect(screen.getByLabelText('Runs large: 1')).toBeOnTheScreen();
});

it('shows no stars on a product without reviews', async () => {
  const { shopper, path } = await createDeliveredProduct();

  await renderApp({ shopper, path });

  await screen.findByRole('button', { name: 'Write a review' });
  expect(screen.queryByLabelText(/out of 5/)).not.toBeOnTheScreen();
});
