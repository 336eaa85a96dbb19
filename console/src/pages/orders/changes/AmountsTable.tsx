import type { ReactElement, ReactNode } from 'react';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import type { OrderAmounts } from 'wislet-client/types';
import { PlainTable } from '../../../components/lists/PlainTable';
import type { Column } from '../../../components/lists/RecordTable';

interface AmountRow {
  label: string;
  renderAmount: (amounts: OrderAmounts) => ReactNode;
}

const DISCOUNT_ROW: AmountRow = {
  label: 'Discount',
  renderAmount: ({ discountUsd }) => formatUsd(-discountUsd),
};

const ROWS: AmountRow[] = [
  { label: 'Subtotal', renderAmount: ({ subtotalUsd }) => formatUsd(subtotalUsd) },
  DISCOUNT_ROW,
  { label: 'Delivery', renderAmount: ({ deliveryUsd }) => formatUsd(deliveryUsd) },
  { label: 'Total', renderAmount: ({ totalUsd }) => <strong>{formatUsd(totalUsd)}</strong> },
  { label: 'Cash at the door', renderAmount: ({ cashDue }) => formatCashAmount(cashDue) },
];

/** Shows several sets of an order's amounts side by side. */
export function AmountsTable({
  amountsByLabel,
}: {
  amountsByLabel: Record<string, OrderAmounts>;
}): ReactElement {
  const hasDiscount = Object.values(amountsByLabel).some(({ discountUsd }) => discountUsd > 0);
  const amountColumns = Object.entries(amountsByLabel).map(([label, amounts]): Column<AmountRow> => ({
    label,
    align: 'right',
    render: (row) => row.renderAmount(amounts),
  }));

  return (
    <PlainTable
      items={ROWS.filter((row) => hasDiscount || row !== DISCOUNT_ROW)}
      columns={[{ label: '', render: (row) => row.label }, ...amountColumns]}
      firstColumnWidth="auto"
    />
  );
}
