import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import type { OperatorProductSummary, ProductIssue } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { StoreInput } from '../../components/inputs/StoreInput';
import { ItemLabel } from '../../components/ItemLabel';
import { LinkButton } from '../../components/LinkButton';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { getPreferredText } from '../../domain/formats';
import { getSaleStatus } from '../../domain/statuses';
import { ProductSelectionBar } from './ProductSelectionBar';

const ISSUES: Record<ProductIssue, { label: string }> = {
  missing_translation: { label: 'Missing translation' },
  missing_image: { label: 'No image' },
  failed_image: { label: 'Failed download' },
  inactive: { label: 'Not for sale' },
};

const COLUMNS: Column<OperatorProductSummary>[] = [
  {
    label: 'Product',
    render: ({ id, title, imageUrl }) => (
      <ItemLabel
        imageUrl={imageUrl}
        title={getPreferredText(title)}
        to={`/products/${id}`}
        details={[title.en && title.ar]}
      />
    ),
  },
  { label: 'Store', render: ({ storeName }) => <bdi>{storeName}</bdi> },
  { label: 'Category', render: ({ categoryId }) => <CategoryName categoryId={categoryId} /> },
  { label: 'Status', render: ({ isListed }) => <StatusChip {...getSaleStatus(isListed)} /> },
  { label: 'Variants', align: 'right', render: ({ variantCount }) => formatNumber(variantCount) },
  { label: 'Stock', align: 'right', render: ({ stock }) => formatNumber(stock) },
  { label: 'Price', align: 'right', render: ({ priceUsd }) => <strong>{formatUsd(priceUsd)}</strong> },
];

export function ProductListPage(): ReactElement {
  return (
    <Page
      title="Products"
      actions={
        <>
          <LinkButton label="Import a file" to="/catalog-imports/create" variant="outlined" />
          <LinkButton label="New product" to="/products/create" />
        </>
      }
    >
      <ResourceList
        tabs={<FilterTabs source="issue" choices={ISSUES} />}
        filterInputs={
          <>
            <SearchFilter label="Title or SKU" />
            <StoreInput />
            <CategoryInput />
          </>
        }
        emptyMessage="No products yet. Import a store's file, or add a product by hand."
      >
        <RecordTable columns={COLUMNS} hasRecordPage selectionBar={<ProductSelectionBar />} />
      </ResourceList>
    </Page>
  );
}
