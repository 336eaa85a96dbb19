import type { ReactElement, ReactNode } from 'react';
import { DateInput, Link, SelectInput } from 'react-admin';
import { formatDateTime } from 'wislet-client/time';
import type { AuditEntry } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { AuditChanges } from './AuditChanges';
import { describeAuditDetails } from './auditDetails';

/** The resources that have a page per record. The console and the API use the same names. */
const NOUNS_BY_RESOURCE: Partial<Record<string, string>> = {
  orders: 'order',
  returns: 'return',
  couriers: 'courier',
  products: 'product',
  'catalog-imports': 'import',
  stores: 'store',
  'product-requests': 'request',
  shoppers: 'shopper',
  tickets: 'ticket',
  'seller-applications': 'application',
};

/** Each id is the API's path segment after /operator/. */
const RESOURCE_CHOICES = [
  { id: 'orders', name: 'Orders' },
  { id: 'purchases', name: 'Purchases' },
  { id: 'returns', name: 'Returns' },
  { id: 'couriers', name: 'Couriers' },
  { id: 'settlements', name: 'Settlements' },
  { id: 'products', name: 'Products' },
  { id: 'catalog-imports', name: 'Imports' },
  { id: 'stores', name: 'Stores and payouts' },
  { id: 'size-guides', name: 'Size guides' },
  { id: 'categories', name: 'Categories' },
  { id: 'shoppers', name: 'Shoppers' },
  { id: 'phone-blocks', name: 'Phone blocks' },
  { id: 'tickets', name: 'Tickets' },
  { id: 'seller-applications', name: 'Seller applications' },
  { id: 'product-requests', name: 'Product requests' },
  { id: 'moderation-cases', name: 'Moderation' },
  { id: 'coupons', name: 'Coupons' },
  { id: 'broadcasts', name: 'Offers and updates' },
  { id: 'delivery-rates', name: 'Delivery rates' },
  { id: 'policies', name: 'Public pages' },
  { id: 'settings', name: 'Settings' },
  { id: 'failed-jobs', name: 'Failed jobs' },
];

const FILTER_INPUTS = (
  <>
    <SearchFilter label="Record, action or operator" />
    <SelectInput
      source="resource"
      label="Area"
      choices={RESOURCE_CHOICES}
      emptyText="All"
      helperText={false}
    />
    <DateInput source="fromDate" label="From" helperText={false} />
    <DateInput source="toDate" label="To" helperText={false} />
  </>
);

function renderRecordLink({ path }: AuditEntry): ReactNode {
  const [, resource = '', id = ''] = /^\/operator\/([a-z-]+)\/(\d+)/.exec(path) ?? [];
  const noun = NOUNS_BY_RESOURCE[resource];
  return noun && <Link to={`/${resource}/${id}`}>View {noun}</Link>;
}

const COLUMNS: Column<AuditEntry>[] = [
  { label: 'When', render: ({ createdAt }) => formatDateTime(createdAt) },
  { label: 'By', render: ({ operatorEmail }) => operatorEmail ?? 'Deleted account' },
  {
    label: 'Action',
    render: (entry) => (
      <>
        <ItemLabel title={entry.summary} details={describeAuditDetails(entry)} />
        <AuditChanges changes={entry.changes} />
      </>
    ),
  },
  { label: '', align: 'right', render: renderRecordLink },
];

export function AuditLogPage(): ReactElement {
  return (
    <Page title="Audit log" subtitle="Every change that an operator or a seller made">
      <ResourceList filterInputs={FILTER_INPUTS} emptyMessage="No operator has changed anything yet.">
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
