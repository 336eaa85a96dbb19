import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { pressButtons } from '../support/actions';
import { createProduct, registerShopper } from '../support/api';
import { loseWriteResponses } from '../support/lostResponse';
import { loseNextResponse } from '../support/network';
import { renderApp } from '../support/renderApp';
import { sellOutVariant, setVariantPrice } from '../support/variants';

const SHIRT_VARIANTS = [
  { options: { size: 'S', colour: 'Red' } },
  { options: { size: 'XXL', colour: 'Blue' } },
];
const DEFAULT_WINDOW = Dimensions.get('window');

afterEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function openProduct(variants: object[] = [{}]) {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct({ variants })]);
  await renderApp({ shopper, path: `products/${product.id}` });
  await screen.findByText('In stock');
  return { shopper, product };
}

async function addWithLostResponse() {
  const { shopper } = await openProduct();
  loseWriteResponses('POST /cart/lines');
  await pressButtons('Add to cart');
  await screen.findByText(/We couldn't confirm that/);
  return shopper;
}

describe('Add to cart', () => {
  it('is resent after a lost response, and adds once', async () => {
    const { shopper } = await openProduct();
    loseNextResponse('POST /cart/lines');

    await pressButtons('Add to cart');

    await screen.findByText('Added to your cart');
    expect((await shopper.get('/cart')).lines).toMatchObject([{ quantity: 1 }]);
  });

  it('adds once when it is retried after a lost response', async () => {
    const shopper = await addWithLostResponse();

    await pressButtons('Add to cart');

    await screen.findByText('Added to your cart');
    expect((await shopper.get('/cart')).lines).toMatchObject([{ quantity: 1 }]);
  });

  it('adds again when the line of a lost response has been removed', async () => {
    const shopper = await addWithLostResponse();
    await shopper.delete(`/cart/lines/${(await shopper.get('/cart')).lines[0].id}`);

    await pressButtons('Add to cart');

    await screen.findByText('Added to your cart');
    expect((await shopper.get('/cart')).lines).toMatchObject([{ quantity: 1 }]);
  });

  it('announces and shows a price that changed while the page was open', async () => {
    const { product } = await openProduct([{ priceUsd: 34 }]);
    await setVariantPrice(product, 49);

    await pressButtons('Add to cart');

    expect(await screen.findByText('The price changed from $34.00 to $49.00.')).toBeOnTheScreen();
    await pressButtons('Close');
    expect(await screen.findAllByText('$49.00')).not.toHaveLength(0);
  });

  it('shows "Out of stock" after a refusal', async () => {
    const { product } = await openProduct();
    await sellOutVariant(product);

    await pressButtons('Add to cart');

    expect(await screen.findByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });

  it('chooses no size, and says why, when the colour does not come in the chosen one', async () => {
    await openProduct(SHIRT_VARIANTS);

    await pressButtons('S', 'Blue');

    expect(screen.getByText("S doesn't come in Blue. Choose another.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'XXL' })).not.toBeSelected();
  });

  it('scrolls a small screen to the options without moving the title under the header', async () => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 320, height: 500 } });
    await openProduct(SHIRT_VARIANTS);

    await pressButtons('Add to cart');

    // The gallery is 210 high and the header 60.
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 150 });
  });
});
