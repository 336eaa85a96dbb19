import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { reversePayout } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { EarningEntry, Payout, SellerAccount } from 'wislet-client/types';
import { CountTileGrid, FigureTile } from '../../components/CountTile';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import { LinkButton } from '../../components/LinkButton';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { RecordBoundary } from '../../components/RecordBoundary';
import { StatusChip } from '../../components/StatusChip';
import { REFUND_METHOD_NAMES } from '../../domain/returns';
import { OrderLineLabel } from '../orders/OrderLineLabel';
import { PayoutButton } from './PayoutButton';

function renderReversal({ id, amountUsd, isReversed }: Payout): ReactElement {
  return isReversed ? (
    <StatusChip label="Reversed" tone="info" />
  ) : (
    <DialogButton
      label="Reverse"
      variant="text"
      color="error"
      size="small"
      title={`Reverse the payout of ${formatUsd(amountUsd)}?`}
      message="Do this if it was recorded wrongly. The amount is payable again, the seller is told, and the books keep both entries."
      initialValues={{}}
      onSubmit={() => reversePayout({ path: { id } }).then(() => 'Payout reversed.')}
    />
  );
}

const PAYOUT_COLUMNS: Column<Payout>[] = [
  { label: 'Date', render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    label: 'Paid by',
    render: ({ method, reference }) => (
      <ItemLabel title={REFUND_METHOD_NAMES[method]} details={[reference]} />
    ),
  },
  { label: 'Amount', align: 'right', render: ({ amountUsd }) => formatUsd(amountUsd) },
  { label: '', align: 'right', render: renderReversal },
];

const ENTRY_COLUMNS: Column<EarningEntry>[] = [
  {
    label: 'Order',
    render: ({ orderId, orderNumber, quantity, createdAt }) => (
      <ItemLabel
        title={orderNumber}
        to={`/orders/${orderId}`}
        details={[`${quantity < 0 ? 'Returned' : 'Delivered'} ${formatDateTime(createdAt)}`]}
      />
    ),
  },
  { label: 'Item', render: (entry) => <OrderLineLabel line={entry} /> },
  { label: 'Quantity', align: 'right', render: ({ quantity }) => quantity },
  { label: 'Price', align: 'right', render: ({ priceUsd }) => formatUsd(priceUsd) },
  {
    label: 'Commission',
    align: 'right',
    render: ({ commissionUsd, commissionPercent }) => `${formatUsd(commissionUsd)} (${commissionPercent}%)`,
  },
  {
    label: 'Earnings',
    align: 'right',
    render: ({ earningsUsd }) => <strong>{formatUsd(earningsUsd)}</strong>,
  },
  { label: '', render: ({ pendingUntil }) => pendingUntil && <StatusChip label="Pending" tone="warning" /> },
];

function BalanceDetails(account: SellerAccount): ReactElement {
  const { id: storeId, storeName, earnings } = account;
  const actions = (
    <>
      <LinkButton variant="outlined" label="Open store" to={`/stores/${storeId}`} />
      {earnings.payableUsd > 0 && <PayoutButton {...account} />}
    </>
  );

  return (
    <Page title={storeName} actions={actions} hasBackLink>
      <CountTileGrid>
        <FigureTile
          label="Pending"
          figure={formatUsd(earnings.pendingUsd)}
          detail="Within the return window"
        />
        <FigureTile
          label="Payable"
          figure={formatUsd(earnings.payableUsd)}
          detail={earnings.payableUsd < 0 ? 'Returned after a payout; later earnings cover it' : undefined}
          isHighlighted={earnings.payableUsd > 0}
        />
        <FigureTile label="Paid" figure={formatUsd(earnings.paidUsd)} />
      </CountTileGrid>
      <Typography variant="h2">Payouts</Typography>
      <ResourceList resource="store-payouts" filter={{ storeId }} emptyMessage="No payout yet.">
        <RecordTable columns={PAYOUT_COLUMNS} />
      </ResourceList>
      <Typography variant="h2">Sales and returns</Typography>
      <ResourceList
        resource="earning-entries"
        filter={{ storeId }}
        emptyMessage="Nothing has been delivered yet."
      >
        <RecordTable columns={ENTRY_COLUMNS} />
      </ResourceList>
    </Page>
  );
}

export function BalancePage(): ReactElement {
  return <RecordBoundary<SellerAccount>>{(account) => <BalanceDetails {...account} />}</RecordBoundary>;
}
