import type { ReactElement } from 'react';
import { formatNumber } from 'wislet-client/numbers';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import { formatDate } from 'wislet-client/time';
import type { OperatorShopper } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { formatShopperName } from '../../domain/formats';
import { getShopperStatus } from '../../domain/statuses';
import { PhoneLookupButton } from './PhoneLookupButton';

const STATES = { active: { label: 'Active' }, suspended: { label: 'Suspended' } };

const COLUMNS: Column<OperatorShopper>[] = [
  {
    label: 'Shopper',
    render: (shopper) => (
      <ItemLabel
        title={formatShopperName(shopper)}
        to={`/shoppers/${shopper.id}`}
        details={[shopper.email, shopper.phone && formatInternationalPhone(shopper.phone)]}
      />
    ),
  },
  { label: 'Joined', render: ({ createdAt }) => formatDate(createdAt) },
  { label: 'Status', render: (shopper) => <StatusChip {...getShopperStatus(shopper)} /> },
  { label: 'Orders', align: 'right', render: ({ orderCount }) => formatNumber(orderCount) },
  {
    label: 'Failed deliveries',
    align: 'right',
    render: ({ failedDeliveryCount }) => formatNumber(failedDeliveryCount),
  },
];

export function ShopperListPage(): ReactElement {
  return (
    <Page title="Shoppers" actions={<PhoneLookupButton />}>
      <ResourceList
        tabs={<FilterTabs source="state" choices={STATES} />}
        filterInputs={<SearchFilter label="Name, email or phone" />}
        emptyMessage="Shoppers appear here when they create an account in the app."
      >
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
