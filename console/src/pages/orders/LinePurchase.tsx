import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { editLinePurchase, undoLinePurchase } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import type { OperatorOrder, OperatorOrderLine } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { StatusChip } from '../../components/StatusChip';
import { LINE_DISPOSITIONS } from '../../domain/statuses';
import { SupplierReferenceInput, UnitCostInput } from './PurchaseInputs';

function describeCost({ purchase, sellerEarningsUsd }: OperatorOrderLine): string {
  const unitCostUsd = purchase?.unitCostUsd ?? null;
  if (sellerEarningsUsd !== null) {
    return `Picked up. The seller's share on delivery is ${formatUsd(sellerEarningsUsd)}`;
  }
  return unitCostUsd === null ? 'Purchased, cost unknown' : `Purchased at ${formatUsd(unitCostUsd)} each`;
}

/** What was paid for a line, and what became of it after a failed delivery. */
export function LinePurchase({
  order,
  line,
}: {
  order: OperatorOrder;
  line: OperatorOrderLine;
}): ReactElement | null {
  if (line.purchase === null) {
    return null;
  }
  const { unitCostUsd, supplierReference } = line.purchase;
  const path = { id: line.id };
  const isSellerLine = line.sellerEarningsUsd !== null;
  const listName = isSellerLine ? 'pickup list' : 'purchase list';

  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1, paddingLeft: 7 }}>
      {line.disposition && <StatusChip {...LINE_DISPOSITIONS[line.disposition]} />}
      <Typography variant="body2" color="textSecondary">
        {describeCost(line)}
        {supplierReference && ' · '}
        <bdi>{supplierReference}</bdi>
      </Typography>
      {!isSellerLine && (
        <DialogButton
          label="Edit cost"
          variant="text"
          size="small"
          title="Correct the purchase"
          submitLabel="Save"
          initialValues={{ unitCostUsd, supplierReference }}
          onSubmit={(values, base) =>
            editLinePurchase({ path, body: { ...values, base } }).then(() => 'Purchase corrected.')
          }
        >
          <UnitCostInput source="unitCostUsd" />
          <SupplierReferenceInput />
        </DialogButton>
      )}
      {order.actions.includes('purchase_lines') && (
        <DialogButton
          label={isSellerLine ? 'Not picked up' : 'Not purchased'}
          variant="text"
          size="small"
          title={`Put this item back on the ${listName}?`}
          message={isSellerLine ? undefined : "Its cost and the supplier's order number are removed."}
          submitLabel="Put it back"
          initialValues={{}}
          onSubmit={() => undoLinePurchase({ path }).then(() => `Back on the ${listName}.`)}
        />
      )}
    </Stack>
  );
}
