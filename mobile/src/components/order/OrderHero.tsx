import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { HeroCard } from '../ui/HeroCard';
import { ORDER_STATUS_ICONS } from './orderStatusIcons';

/** Shows an open order's arrivalWindow and cashDue. */
export function OrderHero({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const { status, arrivalWindow, cashDue } = order;
  const title =
    arrivalWindow === null || status === 'out_for_delivery'
      ? t(`orderHeadline.${status}`)
      : formatArrivalWindow(arrivalWindow);

  return (
    <HeroCard
      icon={ORDER_STATUS_ICONS[status]}
      title={title}
      subtitle={t('orders.haveCashReady', { cash: formatCash(cashDue) })}
    />
  );
}
