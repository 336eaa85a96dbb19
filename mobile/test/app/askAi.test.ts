import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillFields, pressButtons, submitField } from '../support/actions';
import { createProduct, registerShopper } from '../support/api';
import { interceptRequests, rejectWithNetworkError, setAirplaneMode } from '../support/network';
import { createShirt, openProduct } from '../support/products';
import { renderApp } from '../support/renderApp';

const QUESTION_FIELD = 'Ask about this product';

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

  it('asks before Ask Support drops a half-typed question', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');
    await submitField(QUESTION_FIELD, 'Is it waterproof?');
    await screen.findByText('Ask Support');
    await fillFields({ [QUESTION_FIELD]: 'Does it' });

    await pressButtons('Ask Support', 'Keep editing');

    expect(screen.getByLabelText(QUESTION_FIELD)).toHaveDisplayValue('Does it');
  });

  it('does not offer Support after an answer', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');

    await submitField(QUESTION_FIELD, 'What is it made of?');

    await screen.findByText('From Material');
    expect(screen.queryByText('Ask Support')).toBeNull();
  });

  it('keeps the question and names the cause when the connection fails', async () => {
    const product = await createProduct();
    interceptRequests(`POST /products/${product.id}/ask`, rejectWithNetworkError);
    await openProduct(product);
    await pressButtons('Ask AI');

    await submitField(QUESTION_FIELD, 'Is it warm?');

    expect(await screen.findByText(/We can't reach Wislet/)).toBeOnTheScreen();
    expect(screen.getByLabelText(QUESTION_FIELD)).toHaveDisplayValue('Is it warm?');
  });

  it('says so when the assistant is unavailable', async () => {
    const product = await createProduct();
    const response = { status: 503, data: { status: 503, code: 'assistant_unavailable' } };
    interceptRequests(`POST /products/${product.id}/ask`, () =>
      Promise.reject(Object.assign(new AxiosError('Service Unavailable'), { response })),
    );
    await openProduct(product);
    await pressButtons('Ask AI');

    await submitField(QUESTION_FIELD, 'Is it warm?');

    expect(await screen.findByText('Assistant unavailable, try later')).toBeOnTheScreen();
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

it('returns a failed question to Ask AI, before the text typed since', async () => {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
  let failRequest: () => void;
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  interceptRequests(`POST /products/${product.id}/ask`, () => failure.then(rejectWithNetworkError));
  await renderApp({ shopper, path: `products/${product.id}` });
  await pressButtons('Ask AI');
  await submitField('Ask about this product', 'Is it warm?');

  await fillFields({ 'Ask about this product': 'And soft' });
  failRequest();

  expect(await screen.findByDisplayValue('Is it warm? And soft')).toBeOnTheScreen();
});
