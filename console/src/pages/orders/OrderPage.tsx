import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { changeOrderStatus } from 'wislet-client/api';
import type { OperatorOrder } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { NextRecordButton } from '../../components/NextRecordButton';
import { Page } from '../../components/Page';
import { RecordBoundary } from '../../components/RecordBoundary';
import { formatArrivalWindow } from '../../domain/dates';
import { getOrderStatus } from '../../domain/statuses';
import { NotesSection } from '../notes/NotesSection';
import { OrderChangeButtons } from './changes/OrderChangeButtons';
import { OrderAddress } from './OrderAddress';
import { OrderDocuments } from './OrderDocuments';
import { OrderItemsSection } from './OrderItemsSection';
import { OrderNotices } from './OrderNotices';
import { OrderReturnsSection } from './OrderReturnsSection';
import { OrderTimeline } from './OrderTimeline';
import { StatusButtons, type StatusChange } from './StatusButtons';

function describeProgress({
  status,
  nextStatuses,
  arrivalWindow,
  courier,
  isCashHeld,
}: OperatorOrder): string | null {
  if (status === 'delivered') {
    return isCashHeld ? `Cash to settle with: ${courier?.name ?? 'No named courier'}` : 'Its cash is settled';
  }
  if (status === 'out_for_delivery' && courier !== undefined) {
    return `With: ${courier.name}`;
  }
  return nextStatuses.length > 0 && arrivalWindow
    ? `Promised for ${formatArrivalWindow(arrivalWindow)}`
    : null;
}

function OrderDetails({ order }: { order: OperatorOrder }): ReactElement {
  async function changeStatus(change: StatusChange): Promise<undefined> {
    await changeOrderStatus({
      path: { id: order.id },
      body: { ...change, expectedStatus: order.status, expectedRevision: order.revision },
    });
  }

  return (
    <Page
      hasBackLink
      title={`Order ${order.number}`}
      status={getOrderStatus(order.status, order.isLocal)}
      subtitle={describeProgress(order)}
      actions={
        <>
          {order.previousStatus === 'placed' && <NextRecordButton label="Next to confirm" status="placed" />}
          <StatusButtons
            uncollectedStoreNames={order.lines
              .filter((line) => line.sellerEarningsUsd !== null && line.purchase === null)
              .map((line) => line.storeName)}
            subject={order.number}
            nextStatuses={order.nextStatuses}
            isLocal={order.isLocal}
            onChange={changeStatus}
          />
        </>
      }
    >
      <OrderNotices order={order} />
      <OrderChangeButtons order={order} />
      <Columns weights={[3, 2]}>
        <Stack spacing={2}>
          <OrderItemsSection order={order} />
          {order.returns.length > 0 && <OrderReturnsSection returns={order.returns} />}
          <OrderDocuments order={order} />
          {order.userId !== null && <NotesSection subject="order" id={order.id} />}
        </Stack>
        <Stack spacing={2}>
          <OrderAddress order={order} />
          <OrderTimeline order={order} />
        </Stack>
      </Columns>
    </Page>
  );
}

export function OrderPage(): ReactElement {
  return <RecordBoundary<OperatorOrder>>{(order) => <OrderDetails order={order} />}</RecordBoundary>;
}
