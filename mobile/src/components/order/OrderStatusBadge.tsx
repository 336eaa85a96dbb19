import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderStatus } from 'wislet-client/types';
import type { Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  placed: 'warning',
  delivered: 'solidPrimary',
  cancelled: 'neutral',
  delivery_failed: 'accent',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`orderStatus.${status}`)} tone={TONES[status]} />;
}
