import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';
import type { OperatorStore } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { getCountryName } from '../../domain/countries';
import { getListPath } from '../../domain/paths';
import { getStoreStatus } from '../../domain/statuses';
import { StoreDialogButton } from './StoreDialogButton';

const COLUMNS: Column<OperatorStore>[] = [
  {
    label: 'Store',
    render: ({ id, name, logoUrl, country, isLocal }) => (
      <ItemLabel
        imageUrl={logoUrl}
        title={name}
        to={`/stores/${id}`}
        details={[getCountryName(country), isLocal ? 'Local business' : null]}
      />
    ),
  },
  {
    label: 'Lead time',
    render: ({ minLeadTimeDays, maxLeadTimeDays }) =>
      minLeadTimeDays === null || maxLeadTimeDays === null ? (
        <StatusChip label="Not set" tone="warning" />
      ) : (
        `${minLeadTimeDays}–${maxLeadTimeDays} days`
      ),
  },
  { label: 'Status', render: ({ isPaused }) => <StatusChip {...getStoreStatus(isPaused)} /> },
  { label: 'Followers', render: ({ followerCount }) => formatNumber(followerCount) },
  { label: 'Settings', render: ({ id }) => <Link to={`/stores/${id}`}>Prices and sizes</Link> },
  {
    label: 'Catalogue',
    render: ({ id }) => <Link to={getListPath('products', { storeId: id })}>View products</Link>,
  },
  { label: '', align: 'right', render: (store) => <StoreDialogButton store={store} /> },
];

export function StoreListPage(): ReactElement {
  return (
    <Page title="Stores" actions={<StoreDialogButton />}>
      <ResourceList
        filterInputs={<SearchFilter label="Store name" />}
        emptyMessage="No stores yet. Add one, or import a file to create one."
      >
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
