import type { ReactElement } from 'react';
import { useListFilterContext } from 'react-admin';
import { applySizeChart, moveProductsToCategory } from 'wislet-client/api';
import type { OperatorProductSummary, ProductIssue, SizeLabelRow } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { DialogButton } from '../../components/DialogButton';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { formatCount } from '../../domain/formats';
import { RetryDownloadsButton } from './RetryDownloadsButton';
import { createSizeRow, SizeChartInput } from './SizeChartInput';
import { hasMeasurement } from './sizeRows';

const COMMON_SIZES = ['XS', 'S', 'M', 'L', 'XL'];

interface BulkButtonProps {
  productIds: string[];
  onSuccess: () => void;
}

function CategoryButton({ productIds, onSuccess }: BulkButtonProps): ReactElement {
  async function moveProducts({ categoryId }: { categoryId: string }): Promise<string> {
    const { changedCount } = (await moveProductsToCategory({ body: { productIds, categoryId } })).data;
    onSuccess();
    return `${formatCount(changedCount, 'product')} moved.`;
  }

  return (
    <DialogButton
      label="Set category"
      title={`Category of ${formatCount(productIds.length, 'product')}`}
      initialValues={{ categoryId: '' }}
      onSubmit={moveProducts}
    >
      <CategoryInput isRequired />
    </DialogButton>
  );
}

function SizeChartButton({ productIds, onSuccess }: BulkButtonProps): ReactElement {
  async function applyRows({ sizeRows }: { sizeRows: SizeLabelRow[] }): Promise<string> {
    const rows = sizeRows.filter(hasMeasurement);
    if (rows.length === 0 || rows.some(({ size }) => size.trim() === '')) {
      throw new RequestError('Enter a size and at least one measurement for it.');
    }
    const { changedCount } = (await applySizeChart({ body: { productIds, rows } })).data;
    onSuccess();
    return `The sizes matched ${changedCount} of ${formatCount(productIds.length, 'product')}.`;
  }

  return (
    <DialogButton
      label="Apply size chart"
      title={`Size chart for ${formatCount(productIds.length, 'product')}`}
      message="Body measurements in cm. M also matches Medium, and 2XL matches XXL. Sizes that you leave empty stay as they are."
      initialValues={{ sizeRows: COMMON_SIZES.map((size) => createSizeRow(size)) }}
      onSubmit={applyRows}
    >
      <SizeChartInput />
    </DialogButton>
  );
}

export function ProductSelectionBar(): ReactElement {
  const { issue } = useListFilterContext().filterValues as { issue?: ProductIssue };

  return (
    <SelectionBar<OperatorProductSummary>>
      {(products, clearSelection) => {
        const productIds = products.map(({ id }) => id);
        return (
          <>
            {issue === 'failed_image' && (
              <RetryDownloadsButton productIds={productIds} onSuccess={clearSelection} />
            )}
            <CategoryButton productIds={productIds} onSuccess={clearSelection} />
            <SizeChartButton productIds={productIds} onSuccess={clearSelection} />
          </>
        );
      }}
    </SelectionBar>
  );
}
