import * as api from 'wislet-client/api';
import type { SellerStore } from 'wislet-client/types';
import { TEST_SELLER } from '../../server/dev/test-logins.js';
import { chainSteps, type Scenario } from './scenario.js';

function openSellerScreen(path: string, ...buttonKeys: string[]): Scenario {
  return async (app) => {
    await app.openPath(path, (await api.signInWithPassword({ body: TEST_SELLER })).data);
    await app.pressButtons(...buttonKeys);
  };
}

const fillNewProduct = chainSteps(
  openSellerScreen('/seller/products', 'seller.products.add'),
  async (app, { photo }) => {
    await app.pressButtons('photos.addPhoto');
    await app.pickPhoto(photo);
    await app.fillField(`seller.form.title.${app.locale}`, { en: 'Linen overshirt', ar: 'قميص كتان واسع' });
    await app.pickOption('search.category', 'tops');
    await app.fillField('seller.form.price', '34');
    await app.pressButtons('seller.form.size.choose', 'S', 'M', 'common.done');
    await app.pressButtons('seller.form.colour.choose', 'colours.olive', 'colours.cream');
  },
);
const completeNewProduct = chainSteps(fillNewProduct, (app) => app.pressButtons('common.done'));

// The scenarios share one seller, so the store is paused only in this page's responses.
const pauseStore: Scenario = ({ page, apiUrl }) =>
  page.route(`${apiUrl}/seller/store`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as SellerStore), isPaused: true } });
  });

export const sellerScenarios: Record<string, Scenario> = {
  'seller-profile': openSellerScreen('/profile'),
  'seller-home': openSellerScreen('/seller'),
  'seller-paused': chainSteps(pauseStore, openSellerScreen('/seller')),
  'seller-products': openSellerScreen('/seller/products'),
  'seller-stock': openSellerScreen('/seller/products', 'seller.products.priceAndStock'),
  'seller-stock-discard': async (app, fixtures) => {
    await openSellerScreen('/seller/products', 'seller.products.priceAndStock')(app, fixtures);
    await app.page.getByTestId('sheet').getByRole('textbox').first().fill('14');
    // The backdrop, which shows above the sheet, gets its new handler a few renders after the edit.
    await app.page.waitForTimeout(500);
    await app.page.mouse.click(160, 3);
    await app.waitForText('discard.title');
  },
  'seller-product-edit': openSellerScreen('/seller/products', 'common.edit'),
  'seller-product-new': openSellerScreen('/seller/products', 'seller.products.add'),
  'seller-product-colours': fillNewProduct,
  'seller-product-variants': completeNewProduct,
  'seller-orders': openSellerScreen('/seller/orders'),
  'seller-shortage': openSellerScreen('/seller/orders', 'seller.orders.shortage'),
  'seller-earnings': openSellerScreen('/seller/earnings'),
  'seller-payouts': openSellerScreen('/seller/earnings', 'seller.earnings.payouts.title'),
  'seller-details': openSellerScreen('/seller', 'seller.details.title'),
};
