import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import type { SellerBalance } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';

const COLUMNS: Column<SellerBalance>[] = [
  { label: 'Seller', render: ({ id, storeName }) => <ItemLabel title={storeName} to={`/payouts/${id}`} /> },
  { label: 'Pending', align: 'right', render: ({ pendingUsd }) => formatUsd(pendingUsd) },
  { label: 'Payable', align: 'right', render: ({ payableUsd }) => <strong>{formatUsd(payableUsd)}</strong> },
  { label: 'Paid', align: 'right', render: ({ paidUsd }) => formatUsd(paidUsd) },
];

export function BalanceListPage(): ReactElement {
  return (
    <Page
      title="Payouts"
      subtitle="A seller's earnings are pending from delivery, and payable once the return window closes."
    >
      <ResourceList emptyMessage="A store appears here once it has a seller.">
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
