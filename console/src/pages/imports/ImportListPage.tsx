import type { ReactElement } from 'react';
import { formatNumber } from 'wislet-client/numbers';
import { formatDateTime } from 'wislet-client/time';
import type { CatalogImportSummary, ImportChanges } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { LinkButton } from '../../components/LinkButton';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { IMPORT_STATUSES } from '../../domain/statuses';

function createChangeColumn(label: string, name: keyof ImportChanges): Column<CatalogImportSummary> {
  return {
    label,
    align: 'right',
    render: ({ status, changes }) => (status === 'previewed' ? '–' : formatNumber(changes[name])),
  };
}

const COLUMNS: Column<CatalogImportSummary>[] = [
  {
    label: 'File',
    render: ({ id, fileName, createdAt }) => (
      <ItemLabel title={fileName} to={`/catalog-imports/${id}`} details={[formatDateTime(createdAt)]} />
    ),
  },
  { label: 'Store', render: ({ options }) => <bdi>{options.storeName}</bdi> },
  { label: 'Status', render: ({ status }) => <StatusChip {...IMPORT_STATUSES[status]} /> },
  { label: 'Price multiplier', align: 'right', render: ({ options }) => `× ${options.priceMultiplier}` },
  createChangeColumn('New products', 'createdProductCount'),
  createChangeColumn('Updated', 'updatedProductCount'),
];

export function ImportListPage(): ReactElement {
  return (
    <Page title="Imports" actions={<LinkButton label="Import a file" to="/catalog-imports/create" />}>
      <ResourceList emptyMessage="No imports yet. Start with a supplier's product file.">
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
