import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Order } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { useProductNames } from '../product/ProductTitle';
import { Card, Divider } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { LineItemRow } from './LineItemRow';
import { OrderTotals } from './OrderTotals';

export function OrderItems({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const getProductNames = useProductNames();

  return (
    <Card>
      {order.lines.map((line) => (
        <Touchable
          key={line.id}
          label={getProductNames(line).fullName}
          onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
        >
          <LineItemRow line={line} quantity={line.qty} />
        </Touchable>
      ))}
      <Divider />
      <OrderTotals
        subtotalUsd={order.subtotalUsd}
        discountUsd={order.discountUsd}
        isExchange={order.exchangedReturnId !== null}
        deliveryText={formatPrice(order.deliveryUsd)}
        totalUsd={order.totalUsd}
      />
    </Card>
  );
}
