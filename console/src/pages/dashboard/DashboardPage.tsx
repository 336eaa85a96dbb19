import { Skeleton, Typography } from '@mui/material';
import { lazy, Suspense, type ReactElement } from 'react';
import type { OrderStatus } from 'wislet-client/types';
import { useDashboardQuery, useDeliveryRatesQuery, useSettingsQuery } from '../../api/queries';
import { CountTile, CountTileGrid } from '../../components/CountTile';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getListPath } from '../../domain/paths';
import { ORDER_STATUSES } from '../../domain/statuses';
import { MoneyTiles } from './MoneyTiles';

const SalesCharts = lazy(() => import('./SalesCharts'));

const TASK_LABELS: Partial<Record<OrderStatus, string>> = {
  placed: 'To confirm by phone',
  confirmed: 'To purchase or pick up',
  purchased_from_supplier: 'To ship',
  arrived_lebanon: 'To give the courier',
};

export function DashboardPage(): ReactElement {
  const dashboardQuery = useDashboardQuery();
  const { data: rates } = useDeliveryRatesQuery();
  const { data: settings } = useSettingsQuery();

  return (
    <Page title="Dashboard">
      {rates?.every(({ available }) => !available) && (
        <Notice action={<LinkButton label="Set delivery rates" to="/delivery-rates" />}>
          Nobody can order yet, because no governorate has delivery.
        </Notice>
      )}
      {settings?.lbpPerUsd === null && (
        <Notice action={<LinkButton label="Set the exchange rate" to="/settings" />}>
          Without an exchange rate, shoppers are asked for cents instead of Lebanese pounds.
        </Notice>
      )}
      {settings?.businessPhone === '' && settings.businessEmail === '' && (
        <Notice action={<LinkButton label="Add contact details" to="/settings" />}>
          The public Contact page has no phone or email.
        </Notice>
      )}
      <QueryBoundary query={dashboardQuery}>
        {(dashboard) => (
          <>
            <MoneyTiles dashboard={dashboard} />
            <Typography variant="h2">Open orders</Typography>
            <CountTileGrid>
              {dashboard.openOrders.map(({ status, orderCount }) => (
                <CountTile
                  key={status}
                  label={TASK_LABELS[status] ?? ORDER_STATUSES[status].label}
                  count={orderCount}
                  to={status === 'confirmed' ? '/purchase-list' : getListPath('orders', { status })}
                  isHighlighted={status === 'placed' && orderCount > 0}
                />
              ))}
            </CountTileGrid>
            <Typography variant="h2">Orders that need you</Typography>
            <CountTileGrid>
              <CountTile
                label="Late orders"
                count={dashboard.lateOrderCount}
                to={getListPath('orders', { attention: 'late' })}
              />
              <CountTile
                label="Attempts to rebook"
                count={dashboard.rebookOrderCount}
                to={getListPath('orders', { attention: 'rebook' })}
              />
              <CountTile
                label="Failed deliveries to restock"
                count={dashboard.restockOrderCount}
                to={getListPath('orders', { attention: 'restock' })}
              />
              <CountTile
                label="Items ready for pickup"
                count={dashboard.readyPickupCount}
                to="/pickup-list"
              />
              <CountTile
                label="Returns to review"
                count={dashboard.requestedReturnCount}
                to={getListPath('returns', { status: 'requested' })}
              />
              <CountTile
                label="Returns to collect"
                count={dashboard.approvedReturnCount}
                to={getListPath('returns', { status: 'approved' })}
              />
              <CountTile
                label="Returns to complete"
                count={dashboard.receivedReturnCount}
                to={getListPath('returns', { status: 'received' })}
              />
            </CountTileGrid>
            <Typography variant="h2">Also waiting</Typography>
            <CountTileGrid>
              <CountTile
                label="Support tickets to answer"
                count={dashboard.openTicketCount}
                to={getListPath('tickets', { status: 'open' })}
              />
              <CountTile
                label="Applications to review"
                count={dashboard.activeApplicationCount}
                to={getListPath('seller-applications', {})}
              />
              <CountTile
                label="Seller products to approve"
                count={dashboard.productSubmissionCount}
                to="/product-submissions"
              />
              <CountTile
                label="Product requests to answer"
                count={dashboard.openProductRequestCount}
                to="/product-requests"
              />
              <CountTile label="Content to moderate" count={dashboard.moderationCaseCount} to="/moderation" />
              <CountTile
                label="Accounts being deleted"
                count={dashboard.pendingDeletionCount}
                to="/pending-deletions"
              />
              <CountTile
                label="Products without a translation"
                count={dashboard.missingTranslationCount}
                to={getListPath('products', { issue: 'missing_translation' })}
              />
              <CountTile
                label="Products without an image"
                count={dashboard.missingImageCount}
                to={getListPath('products', { issue: 'missing_image' })}
              />
              <CountTile
                label="Products with a failed download"
                count={dashboard.failedImageCount}
                to={getListPath('products', { issue: 'failed_image' })}
              />
              <CountTile label="Failed jobs to retry" count={dashboard.failedJobCount} to="/failed-jobs" />
            </CountTileGrid>
            <Suspense fallback={<Skeleton variant="rounded" height={340} />}>
              <SalesCharts dailySales={dashboard.dailySales} />
            </Suspense>
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
