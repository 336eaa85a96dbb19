import type { ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { recordPurchase } from 'wislet-client/api';
import { PurchaseSchema } from 'wislet-client/schemas';
import type { PurchaseLine } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { splitIntoBatches } from '../../domain/batches';
import { formatCount } from '../../domain/formats';
import { getFieldName, LineInputRow } from './changes/LineInputRow';
import { SupplierReferenceInput, UnitCostInput } from './PurchaseInputs';

const BATCH_SIZE = PurchaseSchema.properties.lines.maxItems;

interface PurchaseValues {
  unitCosts: Record<string, number | null>;
  supplierReference: string;
}

interface PurchaseButtonProps extends Pick<ButtonProps, 'variant'> {
  storeName: string;
  lines: PurchaseLine[];
}

/** Marks one store's lines as purchased, in one order or in several. */
export function PurchaseButton({ storeName, lines, variant }: PurchaseButtonProps): ReactElement {
  async function savePurchase({ unitCosts, supplierReference }: PurchaseValues): Promise<string> {
    const orderLines = lines.flatMap(({ variantId, orders }) =>
      orders.map(({ lineId, quantity }) => ({
        lineId,
        expectedQuantity: quantity,
        unitCostUsd: unitCosts[getFieldName(variantId)],
      })),
    );
    for (const batch of splitIntoBatches(orderLines, BATCH_SIZE)) {
      await recordPurchase({ body: { lines: batch, supplierReference } });
    }
    return 'Purchase recorded.';
  }

  return (
    <DialogButton<PurchaseValues>
      label="Record purchase"
      variant={variant}
      size="small"
      title={`Purchase from ${storeName}`}
      message="An order moves on once all of its items are purchased. Shoppers never see the cost."
      initialValues={{
        unitCosts: Object.fromEntries(
          lines.map((line) => [getFieldName(line.variantId), line.estimatedUnitCostUsd]),
        ),
        supplierReference: '',
      }}
      onSubmit={savePurchase}
    >
      <SupplierReferenceInput />
      {lines.map((line, index) => (
        <LineInputRow key={index} line={line} detail={formatCount(line.quantity, 'unit')}>
          <UnitCostInput source={`unitCosts.${getFieldName(line.variantId)}`} />
        </LineInputRow>
      ))}
    </DialogButton>
  );
}
