import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-admin';
import { formatDateTime } from 'wislet-client/time';
import type { AuditEntry } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { describeAuditDetails } from './auditDetails';

/** The resources that have a page per record. The console and the API use the same names. */
const NOUNS_BY_RESOURCE: Partial<Record<string, string>> = {
  orders: 'order',
  products: 'product',
  'catalog-imports': 'import',
  shoppers: 'shopper',
  tickets: 'ticket',
  'seller-applications': 'application',
};

function renderRecordLink({ path }: AuditEntry): ReactNode {
  const [, resource = '', id = ''] = /^\/operator\/([a-z-]+)\/(\d+)/.exec(path) ?? [];
  const noun = NOUNS_BY_RESOURCE[resource];
  return noun && <Link to={`/${resource}/${id}`}>View {noun}</Link>;
}

const COLUMNS: Column<AuditEntry>[] = [
  { label: 'When', render: ({ createdAt }) => formatDateTime(createdAt) },
  { label: 'Operator', render: ({ operatorEmail }) => operatorEmail ?? 'Deleted account' },
  {
    label: 'Action',
    render: (entry) => <ItemLabel title={entry.summary} details={describeAuditDetails(entry)} />,
  },
  { label: '', align: 'right', render: renderRecordLink },
];

export function AuditLogPage(): ReactElement {
  return (
    <Page title="Audit log" subtitle="Every change that an operator made">
      <ResourceList emptyMessage="No operator has changed anything yet.">
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
