import { addAddress, addToCart, createProduct, registerShopper } from './api';
import { renderApp } from './renderApp';

/** The cart holds a $10 product of 0.5 kg. A null governorate means no address. */
export async function createCart({ quantity = 1, governorate = 'beirut' as string | null } = {}) {
  const [shopper, product] = await Promise.all([
    registerShopper(),
    createProduct({ variants: [{ weightGrams: 500 }] }),
  ]);
  const cart = await addToCart(shopper, product, quantity);
  if (governorate !== null) {
    await addAddress(shopper, governorate);
  }
  return { shopper, product, cart, openCart: () => renderApp({ shopper, path: 'cart' }) };
}
