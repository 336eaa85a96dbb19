import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons } from '../support/actions';
import { advanceOrder, createProduct, operator, orderProducts, registerShopper } from '../support/api';
import { pressAndLoseResponse } from '../support/lostResponse';
import {
  countRequests,
  interceptRequests,
  loseNextResponse,
  rejectWithNetworkError,
} from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

/** The store has a $10 product in size M, with stock 5. */
async function createSeller() {
  const [seller, product] = await Promise.all([
    registerShopper(),
    createProduct({ variants: [{ options: { size: 'M' }, stock: 5 }] }),
  ]);
  await operator.post(`/operator/stores/${product.store.id}/members`, { email: seller.email });
  async function listNewProducts() {
    const { items } = await seller.get('/seller/products');
    return Promise.all(items.slice(0, -1).map(({ id }) => seller.get(`/seller/products/${id}`)));
  }
  return {
    seller,
    product,
    listNewProducts,
    readProduct: () => seller.get(`/seller/products/${product.id}`),
  };
}

async function fillNewProduct() {
  const fixture = await createSeller();
  const { device } = await renderApp({ shopper: fixture.seller, path: 'seller/products' });
  await pressButtons('Add a product', 'Add photo', 'Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pickOption('Category', 'tops');
  await fillFields({ 'Title in Arabic': 'قميص', Price: '١٢٫٥' });
  return { ...fixture, device };
}

async function openConfirmedOrder() {
  const { seller, product } = await createSeller();
  const { order } = await orderProducts([product]);
  await advanceOrder(order, 'confirmed');
  await renderApp({ shopper: seller, path: 'seller/orders' });
  return order;
}

it('offers My store in Profile in place of Sell With Us', async () => {
  await renderApp({ shopper: (await createSeller()).seller, path: 'profile' });

  await screen.findByRole('button', { name: 'My store' });

  expect(screen.queryByText('Sell With Us')).not.toBeOnTheScreen();
});

describe('a new product', () => {
  it('is sent with a variant for each size and colour', async () => {
    const { listNewProducts } = await fillNewProduct();
    await pressButtons('Choose sizes', 'S', 'M', 'Done', 'Choose colours', 'Red', 'Done');
    await fillFields({ 'Stock · M · Red': '4' });

    await pressButtons('Send for review');

    await screen.findByText('In review');
    expect((await listNewProducts())[0].variants).toMatchObject([
      { options: { size: 'S', colour: 'Red' }, priceUsd: 12.5, stock: 1 },
      { options: { size: 'M', colour: 'Red' }, priceUsd: 12.5, stock: 4 },
    ]);
  });

  it('survives a failed upload and a restart', async () => {
    const { device, listNewProducts } = await fillNewProduct();
    const restoreConnection = interceptRequests('POST /media', rejectWithNetworkError);
    await pressButtons('Send for review');
    await screen.findByText(/We can't reach Wislet/);
    restoreConnection();

    await restartApp(device, 'seller/products');
    await pressButtons('Add a product', 'Send for review');

    await screen.findByText('In review');
    expect(await listNewProducts()).toMatchObject([{ title: { ar: 'قميص' }, images: [expect.any(String)] }]);
  });

  it('is listed once, with its last edit, after a lost response and a restart', async () => {
    const { device, listNewProducts } = await fillNewProduct();
    await pressAndLoseResponse('Send for review', 'POST /seller/products');
    await waitUntilStored('قميص');
    await restartApp(device, 'seller/products');
    await pressButtons('Add a product');
    await fillFields({ Price: '14' });

    await pressButtons('Send for review');

    await screen.findByText(/^Sent for review/);
    expect(await listNewProducts()).toMatchObject([{ variants: [{ priceUsd: 14 }] }]);
  });
});

describe('price and stock', () => {
  async function openEditorAndSellOne() {
    const fixture = await createSeller();
    await renderApp({ shopper: fixture.seller, path: 'seller/products' });
    await pressButtons('Price and stock');
    await screen.findByLabelText('Stock · M');
    await orderProducts([fixture.product]);
    return fixture;
  }

  it('keeps a sale that was made while the price was being changed', async () => {
    const { readProduct } = await openEditorAndSellOne();
    await fillFields({ Price: '12' });

    await pressButtons('Save');

    await screen.findByText('$12.00 · 4 in stock');
    expect((await readProduct()).submission).toBeUndefined();
  });

  it('shows the new stock instead of overwriting a sale', async () => {
    const { readProduct } = await openEditorAndSellOne();
    await fillFields({ 'Stock · M': '9' });

    await pressButtons('Save');

    await screen.findByText('It has changed to 4');
    expect((await readProduct()).variants[0].stock).toBe(4);
  });
});

it('marks an order as ready for pickup', async () => {
  await openConfirmedOrder();

  await pressButtons("It's ready");

  expect(await screen.findByText('Ready for pickup')).toBeOnTheScreen();
});

it('cancels an item that the seller does not have', async () => {
  const order = await openConfirmedOrder();

  await pressButtons("I don't have it", "Cancel what's missing");

  await screen.findByText('Nothing to prepare');
  expect((await operator.get(`/operator/orders/${order.id}`)).status).toBe('cancelled');
});

it('cancels a missing unit once, although the response is lost', async () => {
  const { seller, product } = await createSeller();
  const { order } = await orderProducts([product, product]);
  await advanceOrder(order, 'confirmed');
  await renderApp({ shopper: seller, path: 'seller/orders' });
  await pressButtons("I don't have it");
  await fillFields({ 'How many are missing?': '1' });
  const route = `POST /seller/order-lines/${order.lines[0].id}/unavailable`;
  loseNextResponse(route);

  await pressButtons("Cancel what's missing");

  await waitFor(() => expect(countRequests(route)).toBe(2));
  await screen.findByText('M · Qty 1');
  expect((await operator.get(`/operator/orders/${order.id}`)).lines).toMatchObject([{ qty: 1 }]);
});

it('shows a delivered line with its commission', async () => {
  const { seller, product } = await createSeller();
  await advanceOrder((await orderProducts([product])).order, 'delivered');

  await renderApp({ shopper: seller, path: 'seller/earnings' });

  expect(await screen.findByText('−$1.50')).toBeOnTheScreen();
  expect(screen.getAllByText('$8.50')).toHaveLength(2);
});

it("saves the store's pickup address", async () => {
  const { seller } = await createSeller();
  await renderApp({ shopper: seller, path: 'seller' });
  await pressButtons('Store details');
  await fillFields({ 'Pickup address': 'Old Souk', 'Contact phone': '03 123 456' });

  await pressButtons('Save');

  await screen.findByText('Saved');
  expect(await seller.get('/seller/store')).toMatchObject({ pickupAddress: 'Old Souk', maxLeadTimeDays: 14 });
});

describe('closing Price and stock', () => {
  async function openSheet() {
    await renderApp({ shopper: (await createSeller()).seller, path: 'seller/products' });
    await pressButtons('Price and stock');
    await screen.findByLabelText('Price');
  }

  it('asks nothing without an edit', async () => {
    await openSheet();

    await pressButtons('Close');

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('keeps an edit that the seller does not discard', async () => {
    await openSheet();
    await fillFields({ Price: '14' });

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('14');
  });

  it('drops an edit that the seller discards', async () => {
    await openSheet();
    await fillFields({ Price: '14' });

    await pressButtons('Close', 'Discard');

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });
});
