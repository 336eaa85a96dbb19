import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorOrder } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import type { Column } from '../../components/lists/RecordTable';
import { StatusChip } from '../../components/StatusChip';
import { formatCount } from '../../domain/formats';
import { GOVERNORATE_NAMES } from '../../domain/governorates';
import { getOrderStatus, LINE_DISPOSITIONS } from '../../domain/statuses';

function OrderChips({ order }: { order: OperatorOrder }): ReactElement {
  const { phoneHistory, deliveryAttemptCount } = order;
  const isOpen = order.nextStatuses.length > 0;

  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.5, maxWidth: 280 }}>
      <StatusChip {...getOrderStatus(order.status, order.isLocal)} />
      {order.isLate && <StatusChip label="Late" tone="error" />}
      {isOpen && order.isLocal && <StatusChip label="Local" tone="info" />}
      {isOpen && deliveryAttemptCount > 0 && (
        <StatusChip label={formatCount(deliveryAttemptCount, 'attempt')} tone="warning" />
      )}
      {isOpen && phoneHistory?.isBlocked && <StatusChip label="Blocked phone" tone="error" />}
      {isOpen && Boolean(phoneHistory?.refusedCount) && <StatusChip label="Refused before" tone="error" />}
      {order.status === 'placed' && order.isUnverified && <StatusChip label="Unverified" tone="info" />}
      {order.actions.includes('dispose_lines') && <StatusChip {...LINE_DISPOSITIONS.pending} />}
      {order.isDeletionRequested && <StatusChip label="Account deleted" tone="error" />}
    </Stack>
  );
}

export const ORDER_COLUMNS: Column<OperatorOrder>[] = [
  {
    label: 'Order',
    render: (order) => (
      <ItemLabel
        title={order.number}
        to={`/orders/${order.id}`}
        details={[formatDateTime(order.createdAt)]}
      />
    ),
  },
  {
    label: 'Recipient',
    render: ({ addressSnapshot: { recipientName, phone } }) => (
      <ItemLabel
        title={recipientName || 'Deleted account'}
        details={[phone && formatInternationalPhone(phone)]}
      />
    ),
  },
  {
    label: 'Area',
    render: ({ addressSnapshot: { governorate, city } }) => (
      <ItemLabel title={GOVERNORATE_NAMES[governorate]} details={[city]} />
    ),
  },
  {
    label: 'Status',
    render: (order) => <OrderChips order={order} />,
  },
  {
    label: 'Items',
    align: 'right',
    render: (order) => order.lines.reduce((count, { qty }) => count + qty, 0),
  },
  { label: 'Total', align: 'right', render: (order) => <strong>{formatUsd(order.totalUsd)}</strong> },
];
