import type { ReactElement } from 'react';
import { formatDate, formatDateTime } from 'wislet-client/time';
import type { PendingDeletion } from 'wislet-client/types';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { OrderLinks } from '../orders/OrderLinks';

const COLUMNS: Column<PendingDeletion>[] = [
  { label: 'Requested', render: ({ deletionRequestedAt }) => formatDateTime(deletionRequestedAt) },
  {
    label: 'Waiting for',
    render: ({ openOrders }) =>
      openOrders.length === 0 ? 'Automatic erasure, within a day' : <OrderLinks orders={openOrders} />,
  },
  { label: 'Erased at the latest on', render: ({ deadlineAt }) => formatDate(deadlineAt) },
];

export function DeletionListPage(): ReactElement {
  return (
    <Page
      title="Account deletions"
      subtitle="An order on its way keeps its address until it ends. Finish it before the date shown."
    >
      <ResourceList emptyMessage="No deletion is pending. To delete an account for a shopper, open it under Shoppers.">
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
