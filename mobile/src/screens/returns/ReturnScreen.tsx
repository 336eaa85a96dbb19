import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderReturn } from 'wislet-client/types';
import { CreditNotes } from '../../components/order/CreditNotes';
import { LinkedOrders } from '../../components/order/LinkedOrders';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/HeroCard';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { isReturnDropped } from '../../domain/returns';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useReturnQuery } from '../../queries/returns';
import { CancelReturnButton } from './CancelReturnButton';
import { ReturnItems } from './ReturnItems';
import { ReturnTimeline } from './ReturnTimeline';

const REFUND_TITLE_KEYS = {
  requested: 'returns.requestedTitle',
  approved: 'returns.refundTitle',
  received: 'returns.refundTitle',
  completed: 'returns.refundedTitle',
} as const;

function ReturnHero({
  orderReturn: { status, refundUsd },
}: {
  orderReturn: OrderReturn;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (isReturnDropped(status)) {
    return null;
  }
  const refundTitle = t(REFUND_TITLE_KEYS[status], {
    amount: formatPrice(refundUsd),
  });

  return (
    <HeroCard
      icon={refundUsd === 0 ? 'swap-horizontal' : 'cash-refund'}
      title={refundUsd === 0 ? t('returns.exchange') : refundTitle}
      subtitle={t(`returnNextStep.${status}`)}
    />
  );
}

export function ReturnScreen({ navigation, route }: ScreenProps<'Return'>): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const returnQuery = useReturnQuery(route.params.returnId);
  const title = returnQuery.data
    ? t('returns.number', { number: isolateText(returnQuery.data.number) })
    : t('returns.title');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryBoundary query={returnQuery}>
        {(orderReturn) => (
          <ScrollContent onRefresh={returnQuery.refetch}>
            <ReturnHero orderReturn={orderReturn} />
            <CreditNotes creditNotes={orderReturn.creditNotes} />
            <ReturnTimeline orderReturn={orderReturn} />
            <LinkedOrders
              title={t('returns.replacement')}
              orders={orderReturn.exchangeOrder ? [orderReturn.exchangeOrder] : []}
            />
            <ReturnItems orderReturn={orderReturn} />
            <Button
              variant="secondary"
              icon="lifebuoy"
              label={t('orders.getHelp')}
              onPress={() => navigation.navigate('NewTicket', { orderId: orderReturn.orderId })}
            />
            {orderReturn.canCancel && <CancelReturnButton orderReturn={orderReturn} />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
