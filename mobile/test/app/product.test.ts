import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressButtons, submitField } from '../support/actions';
import { API_URL, createProduct } from '../support/api';
import { interceptRequests, rejectWithNetworkError, setAirplaneMode } from '../support/network';
import { createShirt, openProduct } from '../support/products';

const QUESTION_FIELD = 'Ask about this product';

describe('Product detail', () => {
  it('asks for a size before adding to the cart', async () => {
    const { shopper } = await openProduct(await createShirt());

    await pressButtons('Add to cart');

    expect(await screen.findByText('Choose your size first')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toEqual([]);
  });

  it('announces the missing size to a screen reader', async () => {
    await openProduct(await createShirt());

    await pressButtons('Add to cart');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose your size first');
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

describe('Ask AI', () => {
  it('answers with its source, and counts the question', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');
    await screen.findByText('30 questions left today');

    await submitField(QUESTION_FIELD, 'What is it made of?');

    expect(await screen.findByText('From Material')).toBeOnTheScreen();
    expect(screen.getByText('29 questions left today')).toBeOnTheScreen();
  });

  it('sends a question that it cannot answer to Support, with the product', async () => {
    const product = await createShirt();
    const { shopper } = await openProduct(product);
    await pressButtons('Ask AI');
    await submitField(QUESTION_FIELD, 'Is it waterproof?');

    await pressButtons('Ask Support');
    await screen.findByLabelText('Your message');
    await pressButtons('Send');

    expect(await screen.findByText('Product question')).toBeOnTheScreen();
    expect((await shopper.get('/tickets')).items).toMatchObject([
      { message: 'Is it waterproof?', product: { id: product.id } },
    ]);
  });

  it('does not offer Support after an answer', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');

    await submitField(QUESTION_FIELD, 'What is it made of?');

    await screen.findByText('From Material');
    expect(screen.queryByText('Ask Support')).toBeNull();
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
