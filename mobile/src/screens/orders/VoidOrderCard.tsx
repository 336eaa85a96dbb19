import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { ORDER_STATUS_ICONS } from '../../components/order/orderStatusIcons';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { useFormatters } from '../../i18n/useFormatters';

/** Says why a cancelled or failed order ended, and that nothing is owed. */
export function VoidOrderCard({ order: { status, timeline } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  if (status !== 'cancelled' && status !== 'delivery_failed') {
    return null;
  }
  const reason = timeline.at(-1)?.reason;

  return (
    <Card>
      <ListRow
        start={<IconCircle icon={ORDER_STATUS_ICONS[status]} tone="accent" size={48} />}
        title={t(`orders.voidHeadlines.${status}`)}
        subtitle={reason ? `${localizeText(reason)}\n${t('orders.nothingToPay')}` : t('orders.nothingToPay')}
      />
    </Card>
  );
}
