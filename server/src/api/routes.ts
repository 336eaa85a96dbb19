import type { Route } from '#http/route.js';
import { authRoutes } from './accounts/auth/auth.routes.js';
import { secondFactorRoutes } from './accounts/auth/second-factor.routes.js';
import { bodyProfileRoutes } from './accounts/body-profiles/body-profiles.routes.js';
import { settingsRoutes } from './accounts/settings/settings.routes.js';
import { userRoutes } from './accounts/users/users.routes.js';
import { accountContactRoutes } from './admin/account-contacts/account-contacts.routes.js';
import { accountDeletionRoutes } from './admin/account-deletion/account-deletion.routes.js';
import { broadcastRoutes } from './admin/broadcasts/broadcasts.routes.js';
import { dashboardRoutes } from './admin/dashboard/dashboard.routes.js';
import { failedJobRoutes } from './admin/failed-jobs/failed-jobs.routes.js';
import { createHealthRoutes } from './admin/health/health.routes.js';
import { operatorNoteRoutes } from './admin/operator-notes/operator-notes.routes.js';
import { shopperAccountRoutes } from './admin/shopper-accounts/shopper-accounts.routes.js';
import { categoryRoutes } from './catalog/categories/categories.routes.js';
import { operatorCategoryRoutes } from './catalog/categories/operator-categories.routes.js';
import { catalogImportRoutes } from './catalog/imports/catalog-import.routes.js';
import { bulkEditRoutes } from './catalog/operator-products/bulk-edits.routes.js';
import { operatorProductRoutes } from './catalog/operator-products/operator-products.routes.js';
import { productRoutes } from './catalog/products/products.routes.js';
import { sizeGuideRoutes } from './catalog/size-guides/size-guides.routes.js';
import { storePricingRoutes } from './catalog/store-pricing/store-pricing.routes.js';
import { operatorStoreRoutes } from './catalog/stores/operator-stores.routes.js';
import { storeRoutes } from './catalog/stores/stores.routes.js';
import { translationDraftRoutes } from './catalog/translation-drafts/translation-drafts.routes.js';
import { commentRoutes } from './community/comments/comments.routes.js';
import { moderationRoutes } from './community/moderation/moderation.routes.js';
import { reportRoutes } from './community/moderation/reports.routes.js';
import { postRoutes } from './community/posts/posts.routes.js';
import { profileRoutes } from './community/profiles/profiles.routes.js';
import { operatorTicketRoutes } from './community/tickets/operator-tickets.routes.js';
import { productRequestRoutes } from './community/product-requests/product-requests.routes.js';
import { reviewRoutes } from './community/reviews/reviews.routes.js';
import { ticketRoutes } from './community/tickets/tickets.routes.js';
import { assistantRoutes } from './discovery/assistant/assistant.routes.js';
import { feedRoutes } from './discovery/feed/feed.routes.js';
import { imageSearchRoutes } from './discovery/image-search/image-search.routes.js';
import { searchRoutes } from './discovery/search/search.routes.js';
import { storeFollowRoutes } from './discovery/store-follows/store-follows.routes.js';
import { wishlistRoutes } from './discovery/wishlist/wishlist.routes.js';
import { courierAccountRoutes } from './finance/courier-accounts/courier-accounts.routes.js';
import { salesReportRoutes } from './finance/sales-reports/sales-reports.routes.js';
import { settlementRoutes } from './finance/settlements/settlements.routes.js';
import { jobDefinitions } from './jobs.js';
import { auditRoutes } from './platform/audit/audit.routes.js';
import { mediaRoutes } from './platform/media/media.routes.js';
import { notificationRoutes } from './platform/notifications/notifications.routes.js';
import { addressRoutes } from './sales/addresses/addresses.routes.js';
import { cartRoutes } from './sales/cart/cart.routes.js';
import { checkoutRoutes } from './sales/checkout/checkout.routes.js';
import { couponRoutes } from './sales/coupons/coupons.routes.js';
import { deliveryRoutes } from './sales/delivery/delivery.routes.js';
import { operatorOrderRoutes } from './sales/fulfilment/operator-orders.routes.js';
import { invoicePdfRoutes } from './sales/invoice-pdfs/invoice-pdfs.routes.js';
import { changePreviewRoutes } from './sales/order-changes/change-previews.routes.js';
import { orderChangeRoutes } from './sales/order-changes/order-changes.routes.js';
import { orderStatusRoutes } from './sales/order-status/order-status.routes.js';
import { orderRoutes } from './sales/orders/orders.routes.js';
import { phoneHistoryRoutes } from './sales/phone-history/phone-history.routes.js';
import { purchasingRoutes } from './sales/purchasing/purchasing.routes.js';
import { operatorReturnRoutes } from './sales/return-handling/operator-returns.routes.js';
import { returnRoutes } from './sales/return-handling/returns.routes.js';
import { sellerApplicationRoutes } from './sellers/applications/applications.routes.js';
import { earningsRoutes } from './sellers/earnings/earnings.routes.js';
import { payoutRoutes } from './sellers/earnings/payouts.routes.js';
import { sellerAccountRoutes } from './sellers/seller-accounts/seller-accounts.routes.js';
import { sellerLineRoutes } from './sellers/seller-lines/seller-lines.routes.js';
import { sellerProductRoutes } from './sellers/seller-products/seller-products.routes.js';
import { submissionRoutes } from './sellers/submissions/submissions.routes.js';
import { takedownRoutes } from './sellers/takedowns/takedowns.routes.js';
import { appLinkRoutes } from './site/app-links/app-links.routes.js';
import { sitePageRoutes } from './site/pages/pages.routes.js';
import { policyRoutes } from './trust/policies/policies.routes.js';
import { listedWordRoutes } from './trust/screening/listed-words.routes.js';

// Express tries routes in order, so the most requested come first.
export const apiRoutes: Route[] = [
  ...searchRoutes,
  ...productRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...cartRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...orderStatusRoutes,
  ...assistantRoutes,
  ...feedRoutes,
  ...imageSearchRoutes,
  ...wishlistRoutes,
  ...storeFollowRoutes,
  ...postRoutes,
  ...commentRoutes,
  ...reviewRoutes,
  ...profileRoutes,
  ...bodyProfileRoutes,
  ...ticketRoutes,
  ...productRequestRoutes,
  ...couponRoutes,
  ...sellerApplicationRoutes,
  ...reportRoutes,
  ...accountDeletionRoutes,
  ...operatorTicketRoutes,
  ...shopperAccountRoutes,
  ...broadcastRoutes,
  ...categoryRoutes,
  ...storeRoutes,
  ...deliveryRoutes,
  ...addressRoutes,
  ...authRoutes,
  ...userRoutes,
  ...accountContactRoutes,
  ...settingsRoutes,
  ...createHealthRoutes(jobDefinitions),
  ...sitePageRoutes,
  ...appLinkRoutes,
  ...sellerAccountRoutes,
  ...sellerProductRoutes,
  ...sellerLineRoutes,
  ...earningsRoutes,
  ...operatorOrderRoutes,
  ...orderChangeRoutes,
  ...changePreviewRoutes,
  ...purchasingRoutes,
  ...phoneHistoryRoutes,
  ...operatorNoteRoutes,
  ...invoicePdfRoutes,
  ...returnRoutes,
  ...operatorReturnRoutes,
  ...courierAccountRoutes,
  ...settlementRoutes,
  ...salesReportRoutes,
  ...dashboardRoutes,
  ...operatorProductRoutes,
  ...bulkEditRoutes,
  ...translationDraftRoutes,
  ...storePricingRoutes,
  ...sizeGuideRoutes,
  ...operatorStoreRoutes,
  ...operatorCategoryRoutes,
  ...catalogImportRoutes,
  ...submissionRoutes,
  ...takedownRoutes,
  ...payoutRoutes,
  ...moderationRoutes,
  ...listedWordRoutes,
  ...policyRoutes,
  ...secondFactorRoutes,
  ...auditRoutes,
  ...failedJobRoutes,
];
