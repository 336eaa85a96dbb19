import type { ReactElement } from 'react';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import { formatDate } from 'wislet-client/time';
import type { SellerApplication } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { ItemLabel } from '../../components/ItemLabel';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { GOVERNORATE_NAMES } from '../../domain/governorates';
import { APPLICATION_STATUSES } from '../../domain/statuses';

const STATUS_TABS = { undecided: { label: 'To review' }, ...APPLICATION_STATUSES };

const COLUMNS: Column<SellerApplication>[] = [
  {
    label: 'Business',
    render: ({ id, businessName, logoUrl, phone }) => (
      <ItemLabel
        imageUrl={logoUrl}
        title={businessName}
        to={`/seller-applications/${id}`}
        details={[formatInternationalPhone(phone)]}
      />
    ),
  },
  { label: 'Sells', render: ({ category }) => <CategoryName categoryId={category} /> },
  { label: 'Governorate', render: ({ governorate }) => GOVERNORATE_NAMES[governorate] },
  { label: 'Applied', render: ({ createdAt }) => formatDate(createdAt) },
  { label: 'Status', render: ({ status }) => <StatusChip {...APPLICATION_STATUSES[status]} /> },
];

export function ApplicationListPage(): ReactElement {
  return (
    <Page title="Seller applications">
      <ResourceList
        tabs={<FilterTabs source="status" choices={STATUS_TABS} />}
        emptyMessage="Applications from Sell With Us in the app appear here."
      >
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
