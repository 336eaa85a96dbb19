import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';
import { eraseAccountJob } from '../account-deletion/account-deletion.jobs.js';
import { accountDeletionRoutes } from '../account-deletion/account-deletion.routes.js';
import { bodyProfileRoutes } from '../body-profiles/body-profiles.routes.js';
import { sendBroadcastJob } from '../broadcasts/broadcasts.jobs.js';
import { broadcastRoutes } from '../broadcasts/broadcasts.routes.js';
import { commentRoutes } from '../comments/comments.routes.js';
import { feedRoutes } from '../feed/feed.routes.js';
import { indexProductImageJob } from '../image-search/image-search.jobs.js';
import { imageSearchRoutes } from '../image-search/image-search.routes.js';
import { postRoutes } from '../posts/posts.routes.js';
import { reportRoutes } from '../reports/reports.routes.js';
import { sellerRoutes } from '../sellers/sellers.routes.js';
import { shareRoutes } from '../share/share.routes.js';
import { shopperRoutes } from '../shoppers/shoppers.routes.js';
import { storeFollowRoutes } from '../store-follows/store-follows.routes.js';
import { operatorTicketRoutes } from '../tickets/operator-tickets.routes.js';
import { ticketRoutes } from '../tickets/tickets.routes.js';
import { operatorShopperRoutes } from '../users/operator-shoppers.routes.js';
import { wishlistRoutes } from '../wishlist/wishlist.routes.js';

export const communityRoutes: Route[] = [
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
];

export const communityJobs: JobDefinition[] = [eraseAccountJob, indexProductImageJob, sendBroadcastJob];
