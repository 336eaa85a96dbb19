import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillFields, pickOption, pressButtons, submitField } from '../support/actions';
import { API_URL, createProduct, operator, registerShopper } from '../support/api';
import { interceptRequests, rejectWithNetworkError, setAirplaneMode } from '../support/network';
import { renderApp } from '../support/renderApp';

const QUESTION_FIELD = 'Ask about this product';

/** Sizes M (96/80) and L (102/88). */
async function createShirt({ mediumStock = 50 } = {}) {
  const product = await createProduct({
    attributes: [{ name: { en: 'Material' }, value: { en: '100% linen' } }],
    variants: [{ options: { size: 'M' }, stock: mediumStock }, { options: { size: 'L' } }],
  });
  const [medium, large] = product.variants;
  await operator.patch(`/operator/products/${product.id}`, {
    sizeChart: [
      { variantId: medium.id, chestCm: 96, waistCm: 80 },
      { variantId: large.id, chestCm: 102, waistCm: 88 },
    ],
  });
  return product;
}

async function openProduct(product, measurements?: object) {
  const shopper = await registerShopper();
  if (measurements !== undefined) {
    await shopper.put('/body-profile', { heightCm: 175, weightKg: 70, ...measurements });
  }
  const app = await renderApp({ shopper, path: `products/${product.id}` });
  await screen.findByRole('button', { name: 'Ask AI' });
  return { ...app, shopper };
}

describe('Product detail', () => {
  it('asks for a size before adding to the cart', async () => {
    const { shopper } = await openProduct(await createShirt());

    await pressButtons('Add to cart');

    expect(await screen.findByText('Choose your size first')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toEqual([]);
  });

  it('disables Add for a variant with no stock', async () => {
    await openProduct(await createShirt({ mediumStock: 0 }));

    await pressButtons('M');

    expect(screen.getByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });

  it('quotes delivery to Beirut when the shopper has no address', async () => {
    await openProduct(await createProduct());

    expect(await screen.findByText('To Beirut for $4.00')).toBeOnTheScreen();
  });

  it("shares a link to the product's page", async () => {
    const product = await createProduct();
    const { device } = await openProduct(product);

    await pressButtons('Share');

    expect(device.sharer.shareText).toHaveBeenCalledWith(
      `Linen shirt\n${API_URL}/share/products/${product.id}`,
    );
  });
});

describe('Find my size', () => {
  it('suggests M with high confidence for chest 96 and waist 82', async () => {
    await openProduct(await createShirt(), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size');

    expect(await screen.findByText('We suggest M')).toBeOnTheScreen();
    expect(screen.getByText('High confidence')).toBeOnTheScreen();
    expect(screen.getByText('This is an estimate, for guidance only.')).toBeOnTheScreen();
  });

  it('opens Body profile when there is none', async () => {
    await openProduct(await createShirt());

    await pressButtons('Find my size');

    expect(await screen.findByRole('heading', { name: 'Body profile' })).toBeOnTheScreen();
  });

  it('returns to the sheet after the profile is saved', async () => {
    await openProduct(await createShirt());
    await pressButtons('Find my size');

    await fillFields({ Height: '175', Weight: '70,5', Chest: '١٠٢', Waist: '88' });
    await pressButtons('Save');

    expect(await screen.findByText('We suggest L')).toBeOnTheScreen();
  });

  it('says that the chest is 4 cm tight although confidence is high', async () => {
    await openProduct(await createShirt(), { chestCm: 100, waistCm: 80 });

    await pressButtons('Find my size');

    expect(await screen.findByText('4 cm tight')).toBeOnTheScreen();
    expect(screen.getByText('High confidence')).toBeOnTheScreen();
  });

  it('selects the suggested size', async () => {
    await openProduct(await createShirt(), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size', 'Choose M');

    expect(await screen.findByRole('button', { name: 'M' })).toBeSelected();
  });

  it('still names a size that is sold out', async () => {
    await openProduct(await createShirt({ mediumStock: 0 }), { chestCm: 96, waistCm: 82 });

    await pressButtons('Find my size');

    expect(await screen.findByText('This size is sold out right now.')).toBeOnTheScreen();
    expect(screen.getByText('We suggest M')).toBeOnTheScreen();
  });

  it('names the missing measurement under "Not enough data"', async () => {
    await openProduct(await createShirt(), { chestCm: 96 });

    await pressButtons('Find my size');

    expect(await screen.findByText('Add these to your body profile: waist.')).toBeOnTheScreen();
  });

  it('is not offered for a product without a size chart', async () => {
    await openProduct(await createProduct());

    expect(screen.queryByRole('button', { name: 'Find my size' })).not.toBeOnTheScreen();
  });

  it('keeps 96 cm after ten switches to inches and back', async () => {
    await openProduct(await createShirt(), { chestCm: 96 });
    await pressButtons('Find my size', 'Edit my measurements');

    for (let index = 0; index < 10; index++) {
      await pickOption('Units', 'imperial');
      expect(screen.getByLabelText('Chest')).toHaveDisplayValue('37.8');
      await pickOption('Units', 'metric');
    }

    expect(screen.getByLabelText('Chest')).toHaveDisplayValue('96');
  });
});

describe('Ask AI', () => {
  it('answers with its source, and counts the question', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');
    await screen.findByText('30 questions left today');

    await submitField(QUESTION_FIELD, 'What is it made of?');

    expect(await screen.findByText('From Material')).toBeOnTheScreen();
    expect(screen.getByText('29 questions left today')).toBeOnTheScreen();
  });

  it('keeps the question when the assistant is unavailable', async () => {
    const product = await createProduct();
    interceptRequests(`POST /products/${product.id}/ask`, rejectWithNetworkError);
    await openProduct(product);
    await pressButtons('Ask AI');

    await submitField(QUESTION_FIELD, 'Is it warm?');

    expect(await screen.findByText('Assistant unavailable, try later')).toBeOnTheScreen();
    expect(screen.getByLabelText(QUESTION_FIELD)).toHaveDisplayValue('Is it warm?');
  });

  it('disables the input in airplane mode, with the offline banner', async () => {
    await openProduct(await createProduct());
    setAirplaneMode(true);

    await pressButtons('Ask AI');

    expect(await screen.findByLabelText(QUESTION_FIELD)).toBeDisabled();
    expect(screen.getByTestId('sheet')).toHaveTextContent(/AI answers are estimates.*Offline/);
  });

  it('keeps the input and the last message above the keyboard', async () => {
    await openProduct(await createProduct());
    jest.mocked(useKeyboardState).mockImplementation((selectState) => selectState({ height: 300 }));
    await pressButtons('Ask AI');

    fireEvent(await screen.findByText(/Ask me about this product/), 'layout');

    expect(screen.getByTestId('sheet')).toHaveStyle({ paddingBottom: 312 });
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });
});
