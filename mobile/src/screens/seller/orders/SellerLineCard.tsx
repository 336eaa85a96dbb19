import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerLine, SellerLineStatus } from 'wislet-client/types';
import { LineItemRow } from '../../../components/order/LineItemRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card, Column } from '../../../components/ui/layout';
import { TitleRow } from '../../../components/ui/TitleRow';
import { useDateFormatters } from '../../../i18n/useDateFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLineChangeMutation } from '../../../queries/sellerStore';
import type { Tone } from '../../../theme/tokens';
import { ShortageButton } from './ShortageButton';

const TONES_BY_STATUS: Record<SellerLineStatus, Tone> = {
  to_prepare: 'warning',
  ready: 'primary',
  picked_up: 'neutral',
  delivered: 'primary',
  not_delivered: 'accent',
};

export function SellerLineCard({ line }: { line: SellerLine }): ReactElement {
  const { t } = useTranslation();
  const { isolateText, joinFacts, formatPrice } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { mutate: changeLine, isPending } = useLineChangeMutation(line.id);
  const expectedQuantity = line.quantity;

  return (
    <Card>
      <Column gap="none">
        <TitleRow title={isolateText(line.orderNumber)}>
          <Badge label={t(`seller.orders.statuses.${line.status}`)} tone={TONES_BY_STATUS[line.status]} />
        </TitleRow>
        <AppText variant="caption" color="textMuted">
          {joinFacts([
            formatDate(line.orderedAt),
            line.status === 'not_delivered'
              ? ''
              : t('seller.orders.earnings', { amount: formatPrice(line.earningsUsd) }),
          ])}
        </AppText>
      </Column>
      <LineItemRow line={line} quantity={line.quantity} />
      {line.status === 'to_prepare' && (
        <Column gap="xs">
          <Button
            label={t('seller.orders.markReady')}
            isLoading={isPending}
            isCompact
            requiresConnection
            onPress={() => changeLine({ isReady: true, expectedQuantity })}
          />
          <ShortageButton
            line={line}
            disabled={isPending}
            onSubmit={(quantity) => changeLine({ quantity, expectedQuantity })}
          />
        </Column>
      )}
      {line.status === 'ready' && (
        <>
          <AppText variant="caption" color="textMuted">
            {t('seller.orders.readyHint', { number: isolateText(line.orderNumber) })}
          </AppText>
          <Button
            variant="text"
            label={t('seller.orders.markNotReady')}
            isLoading={isPending}
            isCompact
            requiresConnection
            onPress={() => changeLine({ isReady: false, expectedQuantity })}
          />
        </>
      )}
    </Card>
  );
}
