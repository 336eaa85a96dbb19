import type { ReactElement } from 'react';
import type { OrderLine } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { getPreferredText } from '../../domain/formats';

type LabelledLine = Pick<OrderLine, 'imageUrl' | 'title' | 'productId' | 'options' | 'sku'>;

export function OrderLineLabel({ line }: { line: LabelledLine }): ReactElement {
  return (
    <ItemLabel
      imageUrl={line.imageUrl}
      title={getPreferredText(line.title)}
      to={`/products/${line.productId}`}
      details={[...Object.values(line.options), line.sku && `SKU ${line.sku}`]}
    />
  );
}
