import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderReturn } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { EnlargeablePhoto } from '../../components/photos/EnlargeablePhoto';
import { AppText } from '../../components/ui/AppText';
import { FactRow } from '../../components/ui/FactRow';
import { Card, Column, Divider, Row } from '../../components/ui/layout';
import { Paragraph } from '../../components/ui/Paragraph';
import { isReturnDropped } from '../../domain/returns';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/tokens';

export function ReturnItems({ orderReturn }: { orderReturn: OrderReturn }): ReactElement {
  const { t } = useTranslation();
  const { isolateText, joinFacts, listOptionValues, formatPrice, formatCash } = useFormatters();
  const { lines, note, photos, payments, deliveryRefundUsd } = orderReturn;

  return (
    <Card>
      {lines.map((line) => (
        <Column key={line.lineId} gap="xs">
          <LineItemRow
            line={{ ...line, unitPriceUsd: line.paidUsd / line.quantity }}
            quantity={line.quantity}
          />
          {line.exchange && (
            <AppText variant="captionStrong" color="primary">
              {joinFacts([t('returns.exchange'), ...listOptionValues(line.exchange.options)])}
            </AppText>
          )}
        </Column>
      ))}
      <Divider />
      <FactRow label={t('orders.order')} value={isolateText(orderReturn.orderNumber)} />
      <FactRow label={t('returns.reason')} value={t(`returnReason.${orderReturn.reason}`)} />
      {deliveryRefundUsd > 0 && !isReturnDropped(orderReturn.status) && (
        <FactRow label={t('returns.deliveryRefund')} value={formatPrice(deliveryRefundUsd)} />
      )}
      {payments.map(({ id, method, amount, reference }) => (
        <FactRow
          key={id}
          label={t('returns.refunded')}
          value={joinFacts([formatCash(amount), t(`refundMethod.${method}`), reference])}
        />
      ))}
      {note !== '' && <Paragraph text={note} />}
      {photos.length > 0 && (
        <Row gap="sm" isWrapping>
          {photos.map((url) => (
            <EnlargeablePhoto key={url} url={url} albumUrls={photos} size="small" style={styles.photo} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radii.image },
});
