import { Stack } from '@mui/material';
import { formatUsd } from 'wislet-client/money';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorOrder } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import type { Column } from '../../components/lists/RecordTable';
import { StatusChip } from '../../components/StatusChip';
import { GOVERNORATE_NAMES } from '../../domain/governorates';
import { ORDER_STATUSES } from '../../domain/statuses';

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
    render: (order) => (
      <Stack direction="row" spacing={0.5}>
        <StatusChip {...ORDER_STATUSES[order.status]} />
        {order.isDeletionRequested && <StatusChip label="Account deleted" tone="error" />}
      </Stack>
    ),
  },
  {
    label: 'Items',
    align: 'right',
    render: (order) => order.lines.reduce((count, { qty }) => count + qty, 0),
  },
  { label: 'Total', align: 'right', render: (order) => <strong>{formatUsd(order.totalUsd)}</strong> },
];
