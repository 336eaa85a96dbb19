import { useState, type ReactElement } from 'react';
import { useListContext, useListFilterContext } from 'react-admin';
import { listOperatorProducts } from 'wislet-client/api';
import type { ListOperatorProductsData, OperatorProductSummary } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { ActivationButton, CategoryButton, SizeChartButton } from './bulk/FieldButtons';
import { ReplacementButton } from './bulk/ReplacementButton';
import { SaleButton } from './bulk/SaleButton';
import { RetryDownloadsButton } from './RetryDownloadsButton';

type ProductFilters = NonNullable<ListOperatorProductsData['query']>;

async function listMatchingIds(filters: ProductFilters): Promise<string[]> {
  const productIds: string[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = (await listOperatorProducts({ query: { ...filters, cursor, limit: 100 } }))
      .data;
    productIds.push(...items.map(({ id }) => id));
    cursor = nextCursor ?? undefined;
  } while (cursor !== undefined);
  return productIds;
}

export function ProductSelectionBar(): ReactElement {
  const { selectedIds, hasNextPage, hasPreviousPage } = useListContext<OperatorProductSummary>();
  const filterValues = useListFilterContext().filterValues as ProductFilters;
  const [wideSelection, setWideSelection] = useState<{ key: string; productIds: string[] }>();
  // The selection of every page lasts until a filter or a tick changes.
  const selectionKey = JSON.stringify([filterValues, selectedIds]);
  if (wideSelection !== undefined && wideSelection.key !== selectionKey) {
    setWideSelection(undefined);
  }

  async function selectAllPages(): Promise<undefined> {
    setWideSelection({ key: selectionKey, productIds: await listMatchingIds(filterValues) });
  }

  return (
    <SelectionBar<OperatorProductSummary> selectedCount={wideSelection?.productIds.length}>
      {(products, onSuccess) => {
        const props = { productIds: wideSelection?.productIds ?? products.map(({ id }) => id), onSuccess };
        return (
          <>
            {wideSelection === undefined && (hasNextPage || hasPreviousPage) && (
              <ActionButton label="Select all pages" variant="text" onClick={selectAllPages} />
            )}
            {filterValues.issue === 'failed_image' && <RetryDownloadsButton {...props} />}
            <CategoryButton {...props} />
            <SizeChartButton {...props} />
            <SaleButton {...props} />
            <ReplacementButton {...props} />
            <ActivationButton {...props} />
          </>
        );
      }}
    </SelectionBar>
  );
}
