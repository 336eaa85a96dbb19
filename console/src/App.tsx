import type { ReactElement } from 'react';
import { Admin, memoryStore, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { createQueryClient } from './api/createQueryClient';
import { dataProvider } from './api/dataProvider';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { ConsoleNotification } from './layout/ConsoleNotification';
import { NotFoundPage } from './layout/NotFoundPage';
import { SignInPage } from './layout/signIn/SignInPage';
import { AuditLogPage } from './pages/audit/AuditLogPage';
import { BroadcastListPage } from './pages/broadcasts/BroadcastListPage';
import { NewBroadcastPage } from './pages/broadcasts/NewBroadcastPage';
import { CategoryListPage } from './pages/categories/CategoryListPage';
import { CouponListPage } from './pages/coupons/CouponListPage';
import { CourierListPage } from './pages/couriers/CourierListPage';
import { CourierPage } from './pages/couriers/CourierPage';
import { DashboardPage } from './pages/dashboard/DashboardPage';
import { ImportListPage } from './pages/imports/ImportListPage';
import { ImportPage } from './pages/imports/ImportPage';
import { NewImportPage } from './pages/imports/NewImportPage';
import { FailedJobListPage } from './pages/jobs/FailedJobListPage';
import { ModerationPage } from './pages/moderation/ModerationPage';
import { OrderListPage } from './pages/orders/OrderListPage';
import { OrderPage } from './pages/orders/OrderPage';
import { PickupListPage } from './pages/orders/PickupListPage';
import { PurchaseListPage } from './pages/orders/PurchaseListPage';
import { BalanceListPage } from './pages/payouts/BalanceListPage';
import { BalancePage } from './pages/payouts/BalancePage';
import { PoliciesPage } from './pages/policies/PoliciesPage';
import { NewProductPage } from './pages/products/NewProductPage';
import { ProductListPage } from './pages/products/ProductListPage';
import { ProductPage } from './pages/products/ProductPage';
import { SalesReportPage } from './pages/reports/SalesReportPage';
import { RequestListPage } from './pages/requests/RequestListPage';
import { RequestPage } from './pages/requests/RequestPage';
import { ReturnListPage } from './pages/returns/ReturnListPage';
import { ReturnPage } from './pages/returns/ReturnPage';
import { ApplicationListPage } from './pages/sellers/ApplicationListPage';
import { ApplicationPage } from './pages/sellers/ApplicationPage';
import { DeliveryRatesPage } from './pages/settings/DeliveryRatesPage';
import { SettingsPage } from './pages/settings/SettingsPage';
import { DeletionListPage } from './pages/shoppers/DeletionListPage';
import { ShopperListPage } from './pages/shoppers/ShopperListPage';
import { ShopperPage } from './pages/shoppers/ShopperPage';
import { StoreListPage } from './pages/stores/StoreListPage';
import { StorePage } from './pages/stores/StorePage';
import { SubmissionListPage } from './pages/submissions/SubmissionListPage';
import { TicketListPage } from './pages/tickets/TicketListPage';
import { TicketPage } from './pages/tickets/TicketPage';
import { theme } from './theme';

const store = memoryStore();
const queryClient = createQueryClient();

export function App(): ReactElement {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      store={store}
      theme={theme}
      darkTheme={null}
      layout={ConsoleLayout}
      loginPage={SignInPage}
      notification={ConsoleNotification}
      dashboard={DashboardPage}
      catchAll={NotFoundPage}
      requireAuth
      disableTelemetry
    >
      <Resource name="orders" list={OrderListPage} edit={OrderPage} />
      <Resource name="purchase-list" list={PurchaseListPage} />
      <Resource name="returns" list={ReturnListPage} edit={ReturnPage} />
      <Resource name="couriers" list={CourierListPage} edit={CourierPage} />
      <Resource name="sales-report" list={SalesReportPage} />
      <Resource name="products" list={ProductListPage} edit={ProductPage} create={NewProductPage} />
      <Resource name="catalog-imports" list={ImportListPage} edit={ImportPage} create={NewImportPage} />
      <Resource name="stores" list={StoreListPage} edit={StorePage} />
      <Resource name="categories" list={CategoryListPage} />
      <Resource name="shoppers" list={ShopperListPage} edit={ShopperPage} />
      <Resource name="tickets" list={TicketListPage} edit={TicketPage} />
      <Resource name="seller-applications" list={ApplicationListPage} edit={ApplicationPage} />
      <Resource name="product-submissions" list={SubmissionListPage} />
      <Resource name="pickup-list" list={PickupListPage} />
      <Resource name="payouts" list={BalanceListPage} edit={BalancePage} />
      <Resource name="moderation" list={ModerationPage} />
      <Resource name="product-requests" list={RequestListPage} edit={RequestPage} />
      <Resource name="coupons" list={CouponListPage} />
      <Resource name="broadcasts" list={BroadcastListPage} create={NewBroadcastPage} />
      <Resource name="pending-deletions" list={DeletionListPage} />
      <Resource name="delivery-rates" list={DeliveryRatesPage} />
      <Resource name="policies" list={PoliciesPage} />
      <Resource name="settings" list={SettingsPage} />
      <Resource name="failed-jobs" list={FailedJobListPage} />
      <Resource name="audit-entries" list={AuditLogPage} />
    </Admin>
  );
}
