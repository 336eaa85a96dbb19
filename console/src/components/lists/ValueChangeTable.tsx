import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import type { ChangedField, ValueChange } from 'wislet-client/types';
import { FIELD_NAMES } from '../../domain/supplierFields';
import { CategoryName } from '../CategoryName';
import { ItemLabel } from '../ItemLabel';
import { PlainTable } from './PlainTable';
import type { Column } from './RecordTable';

interface ValueChangeTableProps {
  changes: ValueChange[];
  oldLabel?: string;
  newLabel?: string;
  /** Leave it off inside a dialog or form, which a link would abandon. */
  hasLinks?: boolean;
}

export function FieldValue({ field, value }: { field: ChangedField; value: string }): ReactElement {
  if (field === 'categoryId') {
    return <CategoryName categoryId={value} />;
  }
  return (
    <Box component="bdi" sx={{ overflowWrap: 'anywhere' }}>
      {value || '–'}
    </Box>
  );
}

/** Shows each old value beside its new one. */
export function ValueChangeTable({
  changes,
  oldLabel = 'Old',
  newLabel = 'New',
  hasLinks,
}: ValueChangeTableProps): ReactElement {
  const columns: Column<ValueChange>[] = [
    {
      label: 'Product',
      render: ({ productId, productTitle, variantName, field }) => (
        <ItemLabel
          title={productTitle}
          to={hasLinks ? `/products/${productId}` : undefined}
          details={[variantName, FIELD_NAMES[field]]}
        />
      ),
    },
    { label: oldLabel, render: ({ field, oldValue }) => <FieldValue field={field} value={oldValue} /> },
    { label: newLabel, render: ({ field, newValue }) => <FieldValue field={field} value={newValue} /> },
  ];

  return (
    <Box tabIndex={0} sx={{ maxHeight: 420, overflowY: 'auto' }}>
      <PlainTable items={changes} columns={columns} firstColumnWidth="34%" />
    </Box>
  );
}
