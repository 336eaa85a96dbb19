import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from 'wislet-client/time';
import { openTab, pressButtons } from '../support/actions';
import { createProduct, operator, registerShopper } from '../support/api';
import { advanceClock } from '../support/clock';
import { countRequests, interceptRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function openCartOverProduct() {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
  await renderApp({ shopper, path: `products/${product.id}` });
  await screen.findByText('In stock');
  await pressButtons('Cart');
  await screen.findByText('Your cart is empty');
  return product;
}

/** Every page of the feed holds one product, titled by its page number. */
async function openEndlessFeed() {
  await createProduct();
  let firstResponse;
  interceptRequests('GET /feed', async (sendRequest) => {
    firstResponse ??= await sendRequest();
    const pageNumber = String(countRequests('GET /feed'));
    const item = JSON.parse(firstResponse.data).items[0];
    const items = [{ ...item, id: pageNumber, title: { en: `Page ${pageNumber}` } }];
    return { ...firstResponse, data: { items, nextCursor: pageNumber } };
  });
  await renderApp();
  await screen.findByText('Page 1');
}

async function leaveHomeFor(durationMs: number) {
  await openTab('Profile');
  advanceClock(durationMs);
  await openTab('Home');
}

describe('a screen that regains focus', () => {
  it('shows what changed while it was covered', async () => {
    const product = await openCartOverProduct();
    await operator.patch(`/operator/products/${product.id}`, { title: { en: 'Cotton shirt' } });
    advanceClock(MINUTE_MS);

    await pressButtons('Back');

    expect(await screen.findByRole('heading', { name: 'Cotton shirt' })).toBeOnTheScreen();
  });

  it('refetches a stale list of one page', async () => {
    await openEndlessFeed();

    await leaveHomeFor(HOUR_MS);

    expect(await screen.findByText('Page 2')).toBeOnTheScreen();
  });

  it('does not refetch a list of several pages', async () => {
    await openEndlessFeed();
    await pressButtons('Show more');
    await screen.findByText('Page 2');

    await leaveHomeFor(2 * HOUR_MS);

    await waitFor(() => expect(countRequests('GET /categories')).toBe(2));
    expect(countRequests('GET /feed')).toBe(2);
  });
});
