import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order, OrderStatus } from 'wislet-client/types';
import { getOrderStage } from '../../domain/orders';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  placed: 'warning',
  delivered: 'solidPrimary',
  cancelled: 'neutral',
  delivery_failed: 'accent',
};

export function OrderStatusBadge({ order: { status, isLocal } }: { order: Order }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`orderStatus.${getOrderStage(status, isLocal)}`)} tone={TONES[status]} />;
}
