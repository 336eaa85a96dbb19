import type { OrderStatus } from 'wislet-client/types';
import type { IconName } from '../ui/Icon';

export const ORDER_STATUS_ICONS: Record<OrderStatus, IconName> = {
  placed: 'phone-outline',
  confirmed: 'check-decagram-outline',
  purchased_from_supplier: 'package-variant-closed',
  in_transit: 'airplane',
  arrived_lebanon: 'map-marker-check-outline',
  out_for_delivery: 'moped',
  delivered: 'check',
  cancelled: 'close',
  delivery_failed: 'close',
};
