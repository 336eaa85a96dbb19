import type { ReactElement } from 'react';
import { PurchaseSchema } from 'wislet-client/schemas';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';

const { lines, supplierReference } = PurchaseSchema.properties;

export function UnitCostInput({ source }: { source: string }): ReactElement {
  return (
    <DecimalInput
      source={source}
      label="Cost each"
      unit="USD"
      max={lines.items.properties.unitCostUsd.maximum}
      decimalCount={2}
      isMoney
    />
  );
}

export function SupplierReferenceInput(): ReactElement {
  return (
    <ContentInput
      source="supplierReference"
      label="Supplier's order number"
      maxLength={supplierReference.maxLength}
    />
  );
}
