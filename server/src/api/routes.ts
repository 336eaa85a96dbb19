import type { Route } from '../http/route.js';
import { addressRoutes } from './addresses/addresses.routes.js';
import { auditRoutes } from './audit/audit.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { cartRoutes } from './cart/cart.routes.js';
import { categoryRoutes } from './categories/categories.routes.js';
import { deliveryRoutes } from './delivery/delivery.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { mediaRoutes } from './media/media.routes.js';
import { notificationRoutes } from './notifications/notifications.routes.js';
import { operatorOrderRoutes } from './orders/operator-orders.routes.js';
import { orderRoutes } from './orders/orders.routes.js';
import { productRoutes } from './products/products.routes.js';
import { communityRoutes } from './registry/community.js';
import { discoveryRoutes } from './registry/discovery.js';
import { operationsRoutes } from './registry/operations.js';
import { settingsRoutes } from './settings/settings.routes.js';
import { storeRoutes } from './stores/stores.routes.js';
import { userRoutes } from './users/users.routes.js';

// Express tries routes in order, so the most requested come first.
export const apiRoutes: Route[] = [
  ...productRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...cartRoutes,
  ...orderRoutes,
  ...discoveryRoutes,
  ...communityRoutes,
  ...categoryRoutes,
  ...storeRoutes,
  ...deliveryRoutes,
  ...addressRoutes,
  ...authRoutes,
  ...userRoutes,
  ...settingsRoutes,
  ...healthRoutes,
  ...operatorOrderRoutes,
  ...operationsRoutes,
  ...auditRoutes,
];
