import { Box } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { listSupplierDifferences, restoreSupplierValues } from 'wislet-client/api';
import type { SupplierDifference } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { ItemLabel } from '../../components/ItemLabel';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { FieldValue } from '../../components/lists/ValueChangeTable';
import { Section } from '../../components/Section';
import { FIELD_NAMES } from '../../domain/supplierFields';

const MAX_SHOWN_COUNT = 50;

/** Lists what operators have changed in an imported product. It is hidden if there is nothing. */
export function SupplierValuesSection({ productId }: { productId: string }): ReactNode {
  const path = { id: productId };
  const { data: differences = [] } = useQuery({
    queryKey: ['supplier-differences', productId],
    queryFn: async () => (await listSupplierDifferences({ path })).data.items,
  });

  async function restoreValues(fields: SupplierDifference[]): Promise<string> {
    await restoreSupplierValues({
      path,
      body: { fields: fields.map(({ field, variantId }) => ({ field, variantId })) },
    });
    return "Saved. It follows the supplier's files again.";
  }

  const columns: Column<SupplierDifference>[] = [
    {
      label: 'Field',
      render: ({ field, variantName }) => <ItemLabel title={FIELD_NAMES[field]} details={[variantName]} />,
    },
    { label: 'Ours', render: ({ field, currentValue }) => <FieldValue field={field} value={currentValue} /> },
    {
      label: "The supplier's",
      render: ({ field, supplierValue }) => <FieldValue field={field} value={supplierValue} />,
    },
    {
      label: '',
      align: 'right',
      render: (difference) => (
        <ActionButton
          label="Use the supplier's value"
          variant="text"
          size="small"
          onClick={() => restoreValues([difference])}
        />
      ),
    },
  ];
  const allButton = differences.length > 1 && (
    <ActionButton
      label={`Use all ${differences.length}`}
      size="small"
      onClick={() => restoreValues(differences)}
    />
  );

  return (
    differences.length > 0 && (
      <Section
        title="Different from the supplier's file"
        hint="Imports leave these as they are"
        action={allButton}
      >
        <Box sx={{ maxHeight: 280, overflowY: 'auto' }}>
          <PlainTable
            items={differences.slice(0, MAX_SHOWN_COUNT)}
            columns={columns}
            firstColumnWidth="18%"
          />
        </Box>
      </Section>
    )
  );
}
