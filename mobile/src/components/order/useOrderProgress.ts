import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { getOrderStage } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { IconName } from '../ui/Icon';
import { ORDER_STATUS_ICONS } from './orderStatusIcons';

interface OrderProgress {
  icon: IconName;
  headline: string;
  /** When it arrives. Absent without a date that still holds. */
  arrival?: string;
  /** Why it has no date. */
  delay?: string;
  payment: string;
}

/** Returns a function that words where an open order is, when it arrives and what to hand over. */
export function useOrderProgress(): (order: Order) => OrderProgress {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow, formatDate } = useDateFormatters();

  return (order) => {
    const { status, arrivalWindow } = order;
    const stage = getOrderStage(status, order.isLocal);
    const progress = {
      icon: ORDER_STATUS_ICONS[stage],
      headline: t(`orderHeadline.${stage}`),
      payment:
        order.totalUsd === 0
          ? t('orders.nothingToPay')
          : t('orders.haveCashReady', { cash: formatCash(order.cashDue) }),
    };
    if (status === 'out_for_delivery') {
      return progress;
    }
    if (order.isLate && arrivalWindow !== null) {
      const delay = t('orders.lateMessage', { date: formatDate(arrivalWindow.latestAt) });
      return { ...progress, icon: 'clock-alert-outline', headline: t('orders.lateHeadline'), delay };
    }
    const arrival = arrivalWindow === null ? undefined : formatArrivalWindow(arrivalWindow);
    if (order.deliveryAttemptCount > 0) {
      const delay = arrival === undefined ? t('orders.awaitingNewDay') : undefined;
      return {
        ...progress,
        icon: 'calendar-clock-outline',
        headline: t('orders.retryHeadline'),
        arrival,
        delay,
      };
    }
    return { ...progress, arrival };
  };
}
