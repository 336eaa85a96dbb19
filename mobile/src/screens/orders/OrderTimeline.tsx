import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order, TimelineEntry } from 'wislet-client/types';
import { ORDER_STATUS_ICONS } from '../../components/order/orderStatusIcons';
import type { IconName } from '../../components/ui/Icon';
import { Timeline, type TimelineStep } from '../../components/ui/Timeline';
import { getOrderStage, isOrderOpen, listUpcomingStatuses } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';

const CHANGE_ICONS: Record<Exclude<TimelineEntry['kind'], 'status_changed'>, IconName> = {
  status_reverted: 'undo',
  delivery_attempted: 'door-closed',
  lines_cancelled: 'minus',
  lines_moved_out: 'call-split',
  lines_moved_in: 'call-split',
  arrival_revised: 'calendar-clock-outline',
};

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { localizeText, isolateText, joinFacts, listOptionValues, formatPrice } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const { timeline, isLocal } = order;
  // A date that no longer holds is left out, since it would read as a promise.
  const currentWindow = isOrderOpen(order) && !order.isLate ? order.arrivalWindow : null;

  function listDetails({
    lines = [],
    reason,
    note,
    previousTotalUsd,
    totalUsd = 0,
    arrivalWindow,
  }: TimelineEntry): TimelineStep['details'] {
    return [
      ...lines.map(({ title, options, quantity }) =>
        joinFacts([localizeText(title), ...listOptionValues(options), t('cart.shortQuantity', { quantity })]),
      ),
      reason && localizeText(reason),
      note && joinFacts([note]),
      previousTotalUsd === undefined
        ? null
        : t('orderChanges.newTotal', {
            total: formatPrice(totalUsd),
            previousTotal: formatPrice(previousTotalUsd),
          }),
      arrivalWindow && arrivalWindow.latestAt === currentWindow?.latestAt
        ? formatArrivalWindow(arrivalWindow)
        : null,
    ];
  }

  function createStep(entry: TimelineEntry): TimelineStep {
    const { kind, status, at, isReverted } = entry;
    const stage = getOrderStage(status, isLocal);
    const isCurrent = entry === timeline.at(-1);
    const number = isolateText(entry.linkedOrder?.number ?? '');
    const statusName = t(`orderStatus.${stage}`);
    const title =
      kind === 'status_changed' ? statusName : t(`orderChanges.${kind}`, { number, status: statusName });

    if (isReverted) {
      return { title, at, icon: 'close', tone: 'neutral', isUndone: true };
    }
    const step = { title, at, isCurrent, details: listDetails(entry) };
    if (kind !== 'status_changed') {
      return { ...step, icon: CHANGE_ICONS[kind], tone: 'warning' };
    }
    const isFailure = status === 'cancelled' || status === 'delivery_failed';
    return {
      ...step,
      icon: isCurrent ? ORDER_STATUS_ICONS[stage] : 'check',
      tone: isFailure ? 'solidAccent' : 'solidPrimary',
    };
  }

  const upcomingSteps = listUpcomingStatuses(order).map((status) => ({
    title: t(`orderStatus.${getOrderStage(status, isLocal)}`),
    at: null,
  }));
  return <Timeline steps={[...timeline.map(createStep), ...upcomingSteps]} />;
}
