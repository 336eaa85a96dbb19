import type { OrderStage } from '../../domain/orders';
import type { IconName } from '../ui/Icon';

export const ORDER_STATUS_ICONS: Record<OrderStage, IconName> = {
  placed: 'phone-outline',
  confirmed: 'check-decagram-outline',
  purchased_from_supplier: 'package-variant-closed',
  in_transit: 'airplane',
  local_in_transit: 'truck-outline',
  arrived_lebanon: 'map-marker-check-outline',
  local_ready: 'map-marker-check-outline',
  out_for_delivery: 'moped',
  delivered: 'check',
  cancelled: 'close',
  delivery_failed: 'close',
};
