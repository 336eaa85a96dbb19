import { screen, waitFor, within } from '@testing-library/react-native';
import { fillFields, openTab, pressButtons, waitUntilTextIsGone } from '../support/actions';
import { createProduct, operator, registerShopper } from '../support/api';
import { countRequests, interceptRequests, loseNextResponse } from '../support/network';
import { searchTwoProducts } from '../support/products';
import { renderApp } from '../support/renderApp';

describe('Wishlist', () => {
  it('moves the items of a deleted collection to Saved', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ shopper, path: `products/${product.id}` });
    await pressButtons('Save to wishlist', 'Choose collection', 'New collection');
    await fillFields({ 'Collection name': 'Summer' });
    await pressButtons('Create');
    await screen.findByText('Now in Summer');
    await pressButtons('Back');
    await openTab('Wishlist');
    expect(await screen.findByRole('button', { name: 'Saved' })).toHaveTextContent(/0 items/);

    await pressButtons('Summer', 'Delete collection', 'Delete, but keep the items');
    await waitUntilTextIsGone('Summer');
    await pressButtons('Saved');

    expect(await screen.findByRole('button', { name: 'Linen shirt' })).toBeOnTheScreen();
  });

  it('reports no failure for a heart whose resend is answered', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ shopper, path: `stores/${product.storeId}` });
    const route = `PUT /wishlist/items/${product.id}`;
    loseNextResponse(route);

    await pressButtons('Save to wishlist');

    await waitFor(() => expect(countRequests(route)).toBe(2));
    expect(screen.queryByText(/We couldn't confirm that/)).not.toBeOnTheScreen();
  });

  it('marks a product that is no longer sold', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await shopper.put(`/wishlist/items/${product.id}`, {});
    await operator.patch(`/operator/products/${product.id}`, { active: false });
    await renderApp({ shopper, path: 'wishlist' });

    await pressButtons('Saved');

    const card = await screen.findByRole('button', { name: 'Linen shirt' });
    expect(within(card).getByText('Unavailable')).toBeOnTheScreen();
  });

  it('shows a product that was saved while the wishlist was loading', async () => {
    const restoreConnection = interceptRequests('GET /wishlist', () => new Promise(() => undefined));
    await searchTwoProducts(await registerShopper());
    await waitFor(() => expect(countRequests('GET /wishlist')).toBe(1));
    restoreConnection();

    await pressButtons('Save to wishlist');

    expect(await screen.findByLabelText('Remove from wishlist')).toBeOnTheScreen();
  });
});
