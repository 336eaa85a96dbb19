import { screen } from '@testing-library/react-native';
import { submitField } from '../support/actions';
import { addToCart, createProduct, createUniqueWord, registerShopper } from '../support/api';
import { renderApp } from '../support/renderApp';

const LABEL = 'فستان كتان أسود';

function createUntranslatedDress() {
  return createProduct({ title: { en: `${createUniqueWord()} Black Linen Dress` } });
}

it('shows the label with the title on a card', async () => {
  const { title } = await createUntranslatedDress();
  await renderApp({ locale: 'ar', path: 'search' });

  await submitField('ابحث عن منتج', title.en.split(' ')[0]);

  expect(await screen.findByText(LABEL)).toBeOnTheScreen();
  expect(screen.getByText(title.en)).toBeOnTheScreen();
});

it('shows the label with the title on Product detail', async () => {
  const { id, title } = await createUntranslatedDress();

  await renderApp({ locale: 'ar', path: `products/${id}` });

  expect(await screen.findByRole('heading', { name: LABEL })).toBeOnTheScreen();
  expect(screen.getByText(title.en)).toBeOnTheScreen();
});

it('shows the label with the title in the cart', async () => {
  const [shopper, product] = await Promise.all([registerShopper(), createUntranslatedDress()]);
  await shopper.patch('/me', { locale: 'ar' });
  await addToCart(shopper, product);

  await renderApp({ shopper, locale: 'ar', path: 'cart' });

  expect(await screen.findByText(LABEL)).toBeOnTheScreen();
  expect(screen.getByText(product.title.en)).toBeOnTheScreen();
});

it('shows no label in English', async () => {
  const { id, title } = await createUntranslatedDress();

  await renderApp({ path: `products/${id}` });

  await screen.findByRole('heading', { name: title.en });
  expect(screen.queryByText(LABEL)).not.toBeOnTheScreen();
});
