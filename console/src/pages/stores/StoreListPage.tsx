import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';
import type { Store } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { getCountryName } from '../../domain/countries';
import { getListPath } from '../../domain/paths';
import { StoreDialogButton } from './StoreDialogButton';

const COLUMNS: Column<Store>[] = [
  {
    label: 'Store',
    render: ({ name, logoUrl, country, isLocal }) => (
      <ItemLabel
        imageUrl={logoUrl}
        title={name}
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
  { label: 'Followers', render: ({ followerCount }) => formatNumber(followerCount) },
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
