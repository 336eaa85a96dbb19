import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Order } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { Card, Divider } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { LineItemRow } from './LineItemRow';
import { OrderTotals } from './OrderTotals';

export function OrderItems({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { localizeText } = useFormatters();

  return (
    <Card>
      {order.lines.map((line) => (
        <Touchable
          key={line.variantId}
          label={localizeText(line.title)}
          onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
        >
          <LineItemRow line={line} quantity={line.qty} />
        </Touchable>
      ))}
      <Divider />
      <OrderTotals
        subtotalUsd={order.subtotalUsd}
        delivery={{ status: 'available', deliveryUsd: order.deliveryUsd }}
        totalUsd={order.totalUsd}
      />
    </Card>
  );
}
