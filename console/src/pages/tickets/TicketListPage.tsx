import type { ReactElement } from 'react';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorTicket } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { formatShopperName, getPreferredText, truncateText } from '../../domain/formats';
import { TICKET_STATUSES } from '../../domain/statuses';

const DEFAULT_FILTER = { status: 'open' };

const COLUMNS: Column<OperatorTicket>[] = [
  {
    label: 'Shopper and latest message',
    render: ({ id, shopper, message, replies }) => (
      <ItemLabel
        title={formatShopperName(shopper)}
        to={`/tickets/${id}`}
        details={[truncateText(replies.at(-1)?.text ?? message) || 'Sent a photo']}
      />
    ),
  },
  {
    label: 'About',
    render: ({ orderNumber, product }) =>
      orderNumber ?? (product ? <bdi>{truncateText(getPreferredText(product.title))}</bdi> : '–'),
  },
  { label: 'Opened', render: ({ createdAt }) => formatDateTime(createdAt) },
  { label: 'Status', render: ({ status }) => <StatusChip {...TICKET_STATUSES[status]} /> },
];

export function TicketListPage(): ReactElement {
  return (
    <Page title="Support" subtitle="Oldest first">
      <ResourceList
        tabs={<FilterTabs source="status" choices={TICKET_STATUSES} />}
        filterDefaultValues={DEFAULT_FILTER}
        emptyMessage="No ticket is waiting for an answer."
      >
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
