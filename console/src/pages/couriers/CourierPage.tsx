import { Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { listHeldOrders } from 'wislet-client/api';
import { formatCashAmount } from 'wislet-client/money';
import { SettlementInputSchema } from 'wislet-client/schemas';
import type { CourierAccount, HeldOrder } from 'wislet-client/types';
import { LinkButton } from '../../components/LinkButton';
import { RecordTable } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RecordBoundary } from '../../components/RecordBoundary';
import { formatCount } from '../../domain/formats';
import { getListPath } from '../../domain/paths';
import { CourierSheetButton } from '../orders/CourierSheetButton';
import { CourierDialogButton } from './CourierDialogButton';
import { SETTLEMENT_COLUMNS } from './settlementColumns';
import { SettlementForm } from './SettlementForm';

/** Loads the oldest held orders, as many as one settlement can cover. */
async function loadHeldOrders(courierId: string): Promise<HeldOrder[]> {
  const orders: HeldOrder[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await listHeldOrders({ path: { id: courierId }, query: { cursor, limit: 100 } });
    orders.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor !== undefined && orders.length < SettlementInputSchema.properties.orderIds.maxItems);
  return orders;
}

function CourierDetails({ courier }: { courier: CourierAccount }): ReactElement {
  const { id: courierId, outOrderCount } = courier;
  const [recordedCount, setRecordedCount] = useState(0);
  const heldOrdersQuery = useQuery({
    queryKey: ['held-orders', courierId],
    queryFn: () => loadHeldOrders(courierId),
    gcTime: 0,
  });

  return (
    <Page
      hasBackLink
      title={courier.name}
      subtitle={`Holds ${formatCashAmount(courier.heldCash)} for ${formatCount(courier.heldOrderCount, 'order')}`}
      actions={
        <>
          {!courier.isUnnamed && <CourierDialogButton courier={courier} />}
          <LinkButton
            variant="outlined"
            label={`${outOrderCount} out for delivery`}
            to={getListPath('orders', { courierId, status: 'out_for_delivery' })}
          />
          <CourierSheetButton query={{ courierId }} />
        </>
      }
    >
      <QueryBoundary query={heldOrdersQuery}>
        {(heldOrders) => (
          <SettlementForm
            key={recordedCount}
            courier={courier}
            heldOrders={heldOrders}
            onRecorded={() => setRecordedCount(recordedCount + 1)}
          />
        )}
      </QueryBoundary>
      <Typography variant="h2">Settlements</Typography>
      <ResourceList resource="settlements" filter={{ courierId }} emptyMessage="No settlement yet.">
        <RecordTable columns={SETTLEMENT_COLUMNS} />
      </ResourceList>
    </Page>
  );
}

export function CourierPage(): ReactElement {
  return <RecordBoundary<CourierAccount>>{(courier) => <CourierDetails courier={courier} />}</RecordBoundary>;
}
