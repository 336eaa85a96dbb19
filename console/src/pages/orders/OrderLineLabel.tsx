import type { ReactElement } from 'react';
import type { OrderLine, PurchaseLine } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { getPreferredText } from '../../domain/formats';

export function OrderLineLabel({ line }: { line: OrderLine | PurchaseLine }): ReactElement {
  return (
    <ItemLabel
      imageUrl={line.imageUrl}
      title={getPreferredText(line.title)}
      to={`/products/${line.productId}`}
      details={[...Object.values(line.options), line.sku && `SKU ${line.sku}`]}
    />
  );
}
