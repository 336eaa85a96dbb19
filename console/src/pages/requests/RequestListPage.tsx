import type { ReactElement } from 'react';
import { formatDateTime } from 'wislet-client/time';
import type { ProductRequest } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { formatShopperName, truncateText } from '../../domain/formats';
import { REQUEST_STATUSES } from '../../domain/statuses';

const COLUMNS: Column<ProductRequest>[] = [
  {
    label: 'Request',
    render: ({ id, link, note }) => (
      <ItemLabel
        title={link === null ? 'A photo' : new URL(link).hostname}
        to={`/product-requests/${id}`}
        details={[truncateText(note)]}
      />
    ),
  },
  { label: 'Shopper', render: ({ shopper }) => <bdi>{formatShopperName(shopper)}</bdi> },
  { label: 'Sent', render: ({ createdAt }) => formatDateTime(createdAt) },
  { label: 'Status', render: ({ status }) => <StatusChip {...REQUEST_STATUSES[status]} /> },
];

export function RequestListPage(): ReactElement {
  return (
    <Page title="Product requests">
      <ResourceList
        tabs={<FilterTabs source="status" choices={REQUEST_STATUSES} />}
        filterDefaultValues={{ status: 'open' }}
        emptyMessage="No request is waiting."
      >
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
