import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { OrderStatus } from 'wislet-client/types';
import { useDashboardQuery } from '../../api/queries';
import { CountTile, CountTileGrid } from '../../components/CountTile';
import { createLazyCharts } from '../../components/createLazyCharts';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getListPath } from '../../domain/paths';
import { ORDER_STATUSES } from '../../domain/statuses';
import { MoneyTiles } from './MoneyTiles';
import { SetupNotices } from './SetupNotices';
import { WaitingTasks } from './WaitingTasks';

const SalesCharts = createLazyCharts(() => import('./SalesCharts'));

const TASK_LABELS: Partial<Record<OrderStatus, string>> = {
  placed: 'To confirm by phone',
  confirmed: 'To buy or pick up',
  purchased_from_supplier: 'To ship',
  arrived_lebanon: 'To give the courier',
};

export function DashboardPage(): ReactElement {
  const dashboardQuery = useDashboardQuery();

  return (
    <Page title="Dashboard">
      <SetupNotices />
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
                  to={getListPath('orders', { status })}
                  isHighlighted={status === 'placed' && orderCount > 0}
                />
              ))}
            </CountTileGrid>
            <WaitingTasks dashboard={dashboard} />
            {dashboard.dailySales.some(({ orderCount }) => orderCount > 0) && (
              <SalesCharts dailySales={dashboard.dailySales} />
            )}
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
