import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow, ListRow } from '../../components/ui/ListRow';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';

/** A delivered order's returns, and the way to start one. */
export function OrderReturns({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isolateText } = useFormatters();
  const { formatDate, formatDayAndTime } = useDateFormatters();
  const { returnableUntil, returns, canReturn } = order;
  if (returnableUntil === null || order.returnWindowDays === 0) {
    return null;
  }

  return (
    <Card gap="sm">
      {returns.map(({ id, number, status }) => (
        <LinkRow
          key={id}
          start={<IconCircle icon="package-variant" tone="neutral" />}
          title={t('returns.number', { number: isolateText(number) })}
          subtitle={t(`returnStatus.${status}`)}
          onPress={() => navigation.navigate('Return', { returnId: id })}
        />
      ))}
      {canReturn && (
        <LinkRow
          start={<IconCircle icon="keyboard-return" />}
          title={t('returns.start')}
          subtitle={t('returns.until', { date: formatDayAndTime(returnableUntil) })}
          onPress={() => navigation.navigate('NewReturn', { orderId: order.id })}
        />
      )}
      {!canReturn && order.lines.some(({ returnableQty }) => returnableQty > 0) && (
        <ListRow
          start={<IconCircle icon="keyboard-return" tone="neutral" />}
          title={t('returns.closed')}
          subtitle={t('returns.closedOn', { date: formatDate(returnableUntil) })}
        />
      )}
    </Card>
  );
}
