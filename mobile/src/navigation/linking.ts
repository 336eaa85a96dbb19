import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { LocalNotifier } from '../services/LocalNotifier';
import type { RootStackParamList } from './types';

const SCHEME_PREFIX = 'wislet://';

/** Links and notification taps share one table of paths. */
export function createLinking(
  apiUrl: string,
  localNotifier: LocalNotifier,
): LinkingOptions<RootStackParamList> {
  let isLaunchHandled = false;

  return {
    prefixes: [SCHEME_PREFIX, `${apiUrl}/share/`],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Home: '', Search: 'search', Wishlist: 'wishlist', Social: 'social', Profile: 'profile' },
        },
        ProductDetail: 'products/:productId',
        Reviews: 'products/:productId/reviews',
        Deals: 'deals',
        Category: 'categories/:categoryId',
        Coupon: 'coupons/:couponId',
        Requests: 'requests',
        Store: 'stores/:storeId',
        Cart: 'cart',
        Orders: 'orders',
        OrderDetail: 'orders/:orderId',
        Return: 'returns/:returnId',
        Notifications: 'notifications',
        Post: 'posts/:postId',
        Shopper: 'shoppers/:shopperId',
        SellWithUs: 'sell',
        MyStore: 'seller',
        SellerProducts: 'seller/products',
        SellerOrders: 'seller/orders',
        SellerEarnings: 'seller/earnings',
        Tickets: 'tickets',
        Ticket: 'tickets/:ticketId',
      },
    },
    // A query string would let any link set parameters that only the app may set, such as photoUri.
    getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
    async getInitialURL() {
      // Navigation mounts again after sign-out and after a crash, and must not reopen the launch link.
      if (isLaunchHandled) {
        return null;
      }
      isLaunchHandled = true;
      const target = localNotifier.takeLaunchTarget();
      return target === undefined ? Linking.getInitialURL() : SCHEME_PREFIX + target;
    },
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const removeTapHandler = localNotifier.onTap((target) => listener(SCHEME_PREFIX + target));
      return () => {
        linkSubscription.remove();
        removeTapHandler();
      };
    },
  };
}
