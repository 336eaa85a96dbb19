import type { ReactElement } from 'react';
import { formatDateTime } from 'wislet-client/time';
import type { Broadcast } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { LinkButton } from '../../components/LinkButton';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { formatCount, truncateText } from '../../domain/formats';

// A background job delivers each message, so its row changes after it is sent.
const QUERY_OPTIONS = { refetchInterval: 2000 };

const TARGET_LABELS: Partial<Record<string, string>> = {
  coupons: 'coupon',
  deals: 'the deals list',
  sell: 'Sell With Us',
};

function describeTarget({ target, targetName }: Broadcast): string {
  const [resource = ''] = target.split('/');
  return target && ['Opens', TARGET_LABELS[resource], targetName].filter(Boolean).join(' ');
}

const COLUMNS: Column<Broadcast>[] = [
  {
    label: 'English',
    render: ({ title, body }) => <ItemLabel title={title.en} details={[truncateText(body.en)]} />,
  },
  {
    label: 'Arabic',
    align: 'right',
    render: ({ title, body }) => (
      <div dir="rtl">
        <ItemLabel title={title.ar} details={[truncateText(body.ar)]} />
      </div>
    ),
  },
  {
    label: 'Kind',
    render: (broadcast) => (
      <ItemLabel
        title={broadcast.kind === 'offer' ? 'Offer' : 'Update'}
        details={[
          broadcast.storeName === null ? 'To everyone' : `To followers of ${broadcast.storeName}`,
          describeTarget(broadcast),
        ]}
      />
    ),
  },
  {
    label: 'Sent',
    render: ({ recipientCount, createdAt, completedAt }) => (
      <ItemLabel
        title={completedAt === null ? 'Sending…' : formatCount(recipientCount, 'shopper')}
        details={[formatDateTime(createdAt)]}
      />
    ),
  },
];

export function BroadcastListPage(): ReactElement {
  return (
    <Page title="Offers and updates" actions={<LinkButton label="New message" to="/broadcasts/create" />}>
      <ResourceList
        emptyMessage="Nothing sent yet. A message reaches shoppers in the app's inbox."
        queryOptions={QUERY_OPTIONS}
      >
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
