import * as api from 'wislet-client/api';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

function enterCoupon(code: string): Scenario {
  return async (app, fixtures) => {
    await app.openPath('/cart', await fixtures.prepareCheckout());
    await app.pressButtons('cart.checkout');
    await app.submitField('coupons.field', code);
    await app.scrollToEnd();
  };
}

/** Reviews, coupons and product requests. */
export const reviewScenarios: Record<string, Scenario> = {
  reviews: openScreen('shopper', '/products/:shirtId/reviews'),
  'reviews-on-product': chainSteps(openScreen('guest', '/products/:shirtId'), (app) =>
    app.scrollToText('reviews.fitVotes'),
  ),
  'reviews-sorted': async (app) => {
    await app.openPath('/categories/fashion');
    await app.pressButtons('search.sorts.relevance', 'search.sorts.rating');
  },
  'deals-on-home': chainSteps(
    (_app, { shopper, shirtId }) =>
      api.recordProductView({ auth: shopper.accessToken, path: { id: shirtId } }),
    openScreen('shopper', '/'),
    (app) => app.scrollToText('offers.allDeals'),
  ),
  deals: openScreen('guest', '/deals'),
  coupon: openScreen('shopper', '/coupons/1'),
  'coupon-applied': enterCoupon('ahla10'),
  'coupon-refused': enterCoupon('AHLA50'),
  'request-new': openScreen('newShopper', '/requests', 'requests.title'),
  requests: async (app, fixtures) => {
    const session = await fixtures.registerShopper();
    const body = {
      link: 'https://example.com/shirts/linen-blue',
      note: { en: 'Blue, size M', ar: 'أزرق، مقاس M' }[app.locale],
    };
    const { data: request } = await api.createProductRequest({ auth: session.accessToken, body });
    await api.createProductRequest({ auth: session.accessToken, body });
    await api.answerProductRequest({
      auth: fixtures.operatorToken,
      path: { id: request.id },
      body: { productId: fixtures.shirtId },
    });
    await app.openPath('/requests', session);
  },
};
