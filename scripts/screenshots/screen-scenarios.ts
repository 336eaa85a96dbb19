import * as api from 'wislet-client/api';
import { chainSteps, openScreen, printTraffic, type Scenario } from './scenario.js';

const scrollToEnd: Scenario = (app) => app.scrollToEnd();
const openWelcome = openScreen('guest', '/profile', 'signIn.signIn');
const searchShoes = chainSteps(openScreen('shopper', '/search'), (app) =>
  app.submitField('search.fieldLabel', 'sobbat'),
);

export const screenScenarios: Record<string, Scenario> = {
  welcome: openWelcome,
  'welcome-email': chainSteps(openWelcome, (app) => app.pressButtons('signIn.email', 'signIn.signIn')),
  'welcome-registration': chainSteps(openWelcome, (app) =>
    app.pressButtons('signIn.email', 'signIn.createAccount'),
  ),
  'welcome-code': chainSteps(openWelcome, async (app) => {
    await app.fillField('signIn.mobileNumber', '03 123 456');
    await app.pressButtons('signIn.sendCode');
  }),
  'welcome-password-reset': chainSteps(openWelcome, async (app) => {
    await app.pressButtons('signIn.email');
    await app.fillField('signIn.emailAddress', 'shopper@wislet.test');
    await app.pressButtons('signIn.forgotPassword');
  }),
  home: printTraffic('Home', openScreen('shopper', '/')),
  'home-guest': openScreen('guest', '/'),
  'home-category': chainSteps(openScreen('guest', '/'), (app) =>
    app.pressButtons({ en: 'Fashion', ar: 'أزياء' }[app.locale]),
  ),
  stores: openScreen('shopper', '/', 'common.seeAll'),
  store: openScreen('shopper', '/stores/7'),
  search: openScreen('guest', '/search'),
  'search-suggestions': chainSteps(openScreen('guest', '/search'), (app) =>
    app.fillField('search.fieldLabel', { en: 'ca', ar: 'كا' }),
  ),
  'search-results': searchShoes,
  'search-store': chainSteps(openScreen('guest', '/search'), (app) =>
    app.submitField('search.fieldLabel', 'Khayt Atelier'),
  ),
  'search-filtered': chainSteps(searchShoes, (app) => app.pressButtons('filters.isOnSale')),
  'search-price': chainSteps(searchShoes, (app) => app.pressButtons('search.price')),
  'search-category': chainSteps(searchShoes, (app) => app.pressButtons('search.category')),
  'search-no-matches': chainSteps(openScreen('guest', '/search'), (app) =>
    app.submitField('search.fieldLabel', 'xylophone'),
  ),
  'search-photo-source': openScreen('guest', '/search', 'search.byPhoto'),
  'search-photo-denied': chainSteps(
    openScreen('guest', '/search', 'search.byPhoto', 'photos.takePhoto'),
    (app) => app.waitForText('photos.openSettings'),
  ),
  product: openScreen('shopper', '/products/:shoesId', 'colours.black', '42'),
  'product-photos': openScreen('guest', '/products/:shoesId', 'product.viewPhoto'),
  'product-details': chainSteps(openScreen('shopper', '/products/:shoesId'), scrollToEnd),
  'product-choose-variant': openScreen('guest', '/products/:shirtId', 'product.addToCart'),
  'ask-ai': chainSteps(openScreen('newShopper', '/products/:shoesId', 'assistant.button'), async (app) => {
    await app.submitField('assistant.placeholder', { en: 'can i wash them', ar: 'فيني اغسلهن؟' });
    await app.submitField('assistant.placeholder', 'fi 42 bel aswad?');
    await app.submitField('assistant.placeholder', { en: 'Are they waterproof?', ar: 'هل هو ضد الماء؟' });
  }),
  'find-my-size': openScreen('shopper', '/products/:shirtId', 'size.title'),
  'find-my-size-chart': openScreen('shopper', '/products/:shoesId', 'size.title'),
  'body-profile': openScreen('shopper', '/profile', 'bodyProfile.title'),
  cart: openScreen('shopper', '/cart'),
  checkout: openScreen('shopper', '/cart', 'cart.checkout'),
  'checkout-address': openScreen('shopper', '/cart', 'cart.checkout', 'common.change'),
  'order-confirmation': async (app, fixtures) => {
    await app.openPath('/cart', await fixtures.prepareCheckout());
    await app.pressButtons('cart.checkout');
    await app.pressPlaceOrder();
    await app.waitForText('checkout.trackOrder');
  },
  orders: openScreen('shopper', '/orders'),
  order: openScreen('shopper', '/orders/:shippedOrderId'),
  'order-cancel': openScreen('shopper', '/orders/:placedOrderId', 'orders.cancel'),
  invoice: openScreen('shopper', '/orders/:shippedOrderId', 'invoice.title'),
  notifications: openScreen('shopper', '/notifications'),
  wishlist: openScreen('shopper', '/wishlist'),
  'wishlist-new-collection': openScreen('shopper', '/wishlist', 'wishlist.newCollection'),
  'wishlist-collection': openScreen('shopper', '/wishlist', 'wishlist.defaultCollection'),
  'wishlist-move': openScreen('shopper', '/wishlist', 'wishlist.defaultCollection', 'wishlist.move'),
  social: openScreen('shopper', '/social'),
  'social-following': openScreen('newShopper', '/social', 'social.feeds.following'),
  'social-choose-product': openScreen('shopper', '/social', 'social.newPost'),
  'social-new-post': openScreen('shopper', '/products/:shoesId', 'product.postAbout'),
  'social-post': openScreen('shopper', '/posts/1'),
  'social-report': openScreen('shopper', '/posts/1', 'social.options.post', 'social.report.post'),
  'social-shopper': async (app, { shopper }) => {
    const { data: post } = await api.getPost({ path: { id: '1' } });
    await app.openPath(`/shoppers/${post.authorId}`, shopper);
  },
  'social-blocked': openScreen('shopper', '/profile', 'social.blockedTitle'),
  profile: openScreen('shopper', '/profile'),
  'profile-account': chainSteps(openScreen('shopper', '/profile'), scrollToEnd),
  'profile-guest': openScreen('guest', '/profile'),
  addresses: openScreen('shopper', '/profile', 'address.title'),
  'address-form': openScreen('shopper', '/profile', 'address.title', 'common.edit'),
  sell: openScreen('shopper', '/sell'),
  'sell-status': chainSteps(openScreen('newShopper', '/sell'), async (app) => {
    await app.fillField('sell.businessName', { en: 'Olive Soap Workshop', ar: 'مشغل صابون الزيتون' });
    await app.pickOption('search.category', 'beauty');
    await app.pickOption('address.governorate', 'north');
    await app.fillField('sell.phone', '70 123 456');
    await app.fillField('sell.description', { en: 'Olive oil soap', ar: 'صابون بزيت الزيتون' });
    await app.pressButtons('sell.submit');
    await app.waitForText('sell.statusTitles.submitted');
  }),
  support: openScreen('shopper', '/tickets'),
  'support-ticket': openScreen('shopper', '/tickets/:ticketId'),
  'support-new-ticket': chainSteps(
    openScreen('shopper', '/orders/:shippedOrderId', 'orders.getHelp', 'photos.addPhoto'),
    (app, { photo }) => app.pickPhoto(photo),
  ),
  'delete-account': openScreen('shopper', '/profile', 'deletion.title'),
};
