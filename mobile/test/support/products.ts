import { screen } from '@testing-library/react-native';
import { submitField } from './actions';
import { createProduct, createUniqueWord, operator, registerShopper } from './api';
import { renderApp } from './renderApp';

export const SEARCH_FIELD = 'Search products';

/** Sizes M (96/80) and L (102/88). */
export async function createShirt({ mediumStock = 50 } = {}) {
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

export async function openProduct(product, measurements?: object) {
  const shopper = await registerShopper();
  if (measurements !== undefined) {
    await shopper.put('/body-profile', { heightCm: 175, weightKg: 70, ...measurements });
  }
  const app = await renderApp({ shopper, path: `products/${product.id}` });
  await screen.findByRole('button', { name: 'Ask AI' });
  return { ...app, shopper };
}

/** Searches for a word that only a $10 lamp and a $90 chair contain. */
export async function searchTwoProducts(shopper?) {
  const word = createUniqueWord();
  const lamp = await createProduct({ title: { en: `${word} lamp` }, variants: [{ priceUsd: 10 }] });
  await createProduct({ title: { en: `${word} chair` }, variants: [{ priceUsd: 90 }] });
  await renderApp({ shopper, path: 'search' });
  await submitField(SEARCH_FIELD, word);
  await screen.findByText(`${word} lamp`);
  return { word, lamp };
}
