import type { ReactElement } from 'react';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorReturn } from 'wislet-client/types';
import { useDashboardQuery } from '../../api/queries';
import { ItemLabel } from '../../components/ItemLabel';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { getPreferredText, truncateText } from '../../domain/formats';
import { describeRemedy, RETURN_REASON_NAMES, RETURN_STATUSES } from '../../domain/returns';

const STATUS_TABS = { refund_owed: { label: 'Refund owed' }, ...RETURN_STATUSES };

const COLUMNS: Column<OperatorReturn>[] = [
  {
    label: 'Return',
    render: ({ id, number, createdAt }) => (
      <ItemLabel title={number} to={`/returns/${id}`} details={[formatDateTime(createdAt)]} />
    ),
  },
  {
    label: 'Shopper',
    render: ({ addressSnapshot, orderNumber }) => (
      <ItemLabel
        title={addressSnapshot.recipientName || 'Deleted account'}
        details={[orderNumber, addressSnapshot.city]}
      />
    ),
  },
  {
    label: 'Reason',
    render: ({ reason, lines }) => (
      <ItemLabel
        title={RETURN_REASON_NAMES[reason]}
        details={[truncateText(lines.map(({ title }) => getPreferredText(title)).join(', '))]}
      />
    ),
  },
  { label: 'Status', render: ({ status }) => <StatusChip {...RETURN_STATUSES[status]} /> },
  { label: 'Outcome', align: 'right', render: describeRemedy },
];

export function ReturnListPage(): ReactElement {
  const { data: dashboard } = useDashboardQuery();
  const counts = {
    requested: dashboard?.requestedReturnCount,
    approved: dashboard?.approvedReturnCount,
    received: dashboard?.receivedReturnCount,
  };

  return (
    <Page title="Returns">
      <ResourceList
        tabs={<FilterTabs source="status" choices={STATUS_TABS} counts={counts} />}
        filterDefaultValues={{ status: 'requested' }}
        emptyMessage="No return is waiting for a decision."
      >
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
