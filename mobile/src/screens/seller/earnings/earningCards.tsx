import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addUsd } from 'wislet-client/money';
import type { EarningEntry, Payout, SellerEarnings } from 'wislet-client/types';
import { LineItemRow } from '../../../components/order/LineItemRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card, Column, Divider, Row } from '../../../components/ui/layout';
import { ListRow } from '../../../components/ui/ListRow';
import { TitleRow } from '../../../components/ui/TitleRow';
import { useDateFormatters } from '../../../i18n/useDateFormatters';
import { useFormatters } from '../../../i18n/useFormatters';

export function BalanceCard({ earnings }: { earnings: SellerEarnings }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return (
    <Card>
      <Column gap="none">
        <AppText variant="bodyStrong">{t('seller.earnings.payable')}</AppText>
        <AppText variant="display" color={earnings.payableUsd < 0 ? 'accent' : 'primary'}>
          {formatPrice(earnings.payableUsd)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(earnings.payableUsd < 0 ? 'seller.earnings.negativeHint' : 'seller.earnings.payableHint')}
        </AppText>
      </Column>
      <Divider />
      <ListRow
        title={t('seller.earnings.pending')}
        subtitle={t('seller.earnings.pendingHint')}
        end={<AppText variant="price">{formatPrice(earnings.pendingUsd)}</AppText>}
      />
      <ListRow
        title={t('seller.earnings.paid')}
        end={<AppText variant="price">{formatPrice(earnings.paidUsd)}</AppText>}
      />
    </Card>
  );
}

export function EarningEntryCard({ entry }: { entry: EarningEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, isolateText, joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { quantity, pendingUntil } = entry;
  const isReturn = quantity < 0;

  return (
    <Card gap="sm">
      <Column gap="none">
        <TitleRow title={isolateText(entry.orderNumber)}>
          {isReturn && <Badge tone="accent" label={t('seller.earnings.returned')} />}
          {!isReturn && pendingUntil !== null && (
            <Badge tone="warning" label={t('seller.earnings.pending')} />
          )}
        </TitleRow>
        <AppText variant="caption" color="textMuted">
          {joinFacts([
            formatDate(entry.createdAt),
            pendingUntil === null || isReturn
              ? ''
              : t('seller.earnings.payableFrom', { date: formatDate(pendingUntil) }),
          ])}
        </AppText>
      </Column>
      <LineItemRow
        line={{ ...entry, unitPriceUsd: entry.priceUsd / quantity }}
        quantity={Math.abs(quantity)}
      />
      <Row>
        <AppText color="textMuted" isFlexible>
          {t('seller.earnings.commission', { percent: isolateText(`${entry.commissionPercent}%`) })}
        </AppText>
        <AppText variant="priceSmall">{formatPrice(addUsd(entry.earningsUsd, -entry.priceUsd))}</AppText>
      </Row>
      <Divider />
      <ListRow
        title={t(isReturn ? 'seller.earnings.takenBack' : 'seller.earnings.share')}
        end={<AppText variant="price">{formatPrice(entry.earningsUsd)}</AppText>}
      />
    </Card>
  );
}

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { method, reference, isReversed } = payout;

  return (
    <Card>
      <ListRow
        title={formatDate(payout.createdAt)}
        subtitle={
          isReversed ? t('seller.earnings.reversed') : joinFacts([t(`refundMethod.${method}`), reference])
        }
        end={
          <AppText variant="price" isStruckThrough={isReversed}>
            {formatPrice(payout.amountUsd)}
          </AppText>
        }
      />
    </Card>
  );
}
