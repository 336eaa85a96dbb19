import type { ReactElement } from 'react';
import { reverseSettlement } from 'wislet-client/api';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { Settlement } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import type { Column } from '../../components/lists/RecordTable';
import { StatusChip } from '../../components/StatusChip';
import { describeShortfall } from '../../domain/cash';
import { formatCount, truncateText } from '../../domain/formats';

function renderReversal({ id, number, reversedAt }: Settlement): ReactElement {
  return reversedAt === null ? (
    <DialogButton
      label="Reverse"
      variant="text"
      color="error"
      size="small"
      title={`Reverse ${number}?`}
      message="Do this if it was recorded wrongly. Its orders can then be settled again, and the books keep both entries."
      initialValues={{}}
      onSubmit={() => reverseSettlement({ path: { id } }).then(() => 'Settlement reversed.')}
    />
  ) : (
    <StatusChip label="Reversed" tone="info" />
  );
}

export const SETTLEMENT_COLUMNS: Column<Settlement>[] = [
  {
    label: 'Settlement',
    render: ({ number, createdAt, note }) => (
      <ItemLabel title={number} details={[formatDateTime(createdAt), note]} />
    ),
  },
  {
    label: 'Orders',
    render: ({ orders }) => (
      <ItemLabel
        title={formatCount(orders.length, 'order')}
        details={[truncateText(orders.map(({ number }) => number).join(', '))]}
      />
    ),
  },
  { label: 'Expected', align: 'right', render: ({ expected }) => formatCashAmount(expected) },
  { label: 'Fee', align: 'right', render: ({ feeUsd }) => formatUsd(feeUsd) },
  { label: 'Received', align: 'right', render: ({ received }) => formatCashAmount(received) },
  { label: 'Difference', align: 'right', render: ({ shortfall }) => describeShortfall(shortfall) || 'None' },
  { label: '', align: 'right', render: renderReversal },
];
