import type { Route } from '#http/route.js';
import { accountDeletionRoutes } from './account-deletion/account-deletion.routes.js';
import { addressRoutes } from './addresses/addresses.routes.js';
import { assistantRoutes } from './assistant/assistant.routes.js';
import { auditRoutes } from './audit/audit.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { bodyProfileRoutes } from './body-profiles/body-profiles.routes.js';
import { broadcastRoutes } from './broadcasts/broadcasts.routes.js';
import { cartRoutes } from './cart/cart.routes.js';
import { catalogImportRoutes } from './catalog-import/catalog-import.routes.js';
import { categoryRoutes } from './categories/categories.routes.js';
import { operatorCategoryRoutes } from './categories/operator-categories.routes.js';
import { commentRoutes } from './comments/comments.routes.js';
import { dashboardRoutes } from './dashboard/dashboard.routes.js';
import { deliveryRoutes } from './delivery/delivery.routes.js';
import { feedRoutes } from './feed/feed.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { imageSearchRoutes } from './image-search/image-search.routes.js';
import { invoiceRoutes } from './invoices/invoices.routes.js';
import { mediaRoutes } from './media/media.routes.js';
import { notificationRoutes } from './notifications/notifications.routes.js';
import { operatorOrderRoutes } from './orders/operator-orders.routes.js';
import { orderRoutes } from './orders/orders.routes.js';
import { postRoutes } from './posts/posts.routes.js';
import { operatorProductRoutes } from './products/operator-products.routes.js';
import { productRoutes } from './products/products.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { searchRoutes } from './search/search.routes.js';
import { sellerRoutes } from './sellers/sellers.routes.js';
import { settingsRoutes } from './settings/settings.routes.js';
import { shareRoutes } from './share/share.routes.js';
import { shopperRoutes } from './shoppers/shoppers.routes.js';
import { storeFollowRoutes } from './store-follows/store-follows.routes.js';
import { operatorStoreRoutes } from './stores/operator-stores.routes.js';
import { storeRoutes } from './stores/stores.routes.js';
import { operatorTicketRoutes } from './tickets/operator-tickets.routes.js';
import { ticketRoutes } from './tickets/tickets.routes.js';
import { operatorShopperRoutes } from './users/operator-shoppers.routes.js';
import { userRoutes } from './users/users.routes.js';
import { wishlistRoutes } from './wishlist/wishlist.routes.js';

// Express tries routes in order, so the most requested come first.
export const apiRoutes: Route[] = [
  ...productRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...searchRoutes,
  ...assistantRoutes,
  ...feedRoutes,
  ...imageSearchRoutes,
  ...wishlistRoutes,
  ...storeFollowRoutes,
  ...postRoutes,
  ...commentRoutes,
  ...shopperRoutes,
  ...bodyProfileRoutes,
  ...shareRoutes,
  ...ticketRoutes,
  ...sellerRoutes,
  ...reportRoutes,
  ...accountDeletionRoutes,
  ...operatorTicketRoutes,
  ...operatorShopperRoutes,
  ...broadcastRoutes,
  ...categoryRoutes,
  ...storeRoutes,
  ...deliveryRoutes,
  ...addressRoutes,
  ...authRoutes,
  ...userRoutes,
  ...settingsRoutes,
  ...healthRoutes,
  ...operatorOrderRoutes,
  ...invoiceRoutes,
  ...dashboardRoutes,
  ...operatorProductRoutes,
  ...operatorStoreRoutes,
  ...operatorCategoryRoutes,
  ...catalogImportRoutes,
  ...auditRoutes,
];
