import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from 'wislet-client/numbers';
import type { SellerProductSummary } from 'wislet-client/types';
import { Thumbnail } from '../../../components/product/Thumbnail';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card, Column, Row } from '../../../components/ui/layout';
import { Sheet } from '../../../components/ui/Sheet';
import { useSheet } from '../../../components/ui/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { PriceAndStockEditor } from './PriceAndStockEditor';

function ProductBadges({
  product: { submission, isListed, stock },
}: {
  product: SellerProductSummary;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="xs" isWrapping>
      {isListed && (
        <Badge
          tone={stock > 0 ? 'primary' : 'accent'}
          label={t(stock > 0 ? 'seller.products.listed' : 'seller.products.soldOut')}
        />
      )}
      {!isListed && !submission?.isNew && <Badge tone="neutral" label={t('seller.products.paused')} />}
      {submission?.rejectionNote === null && (
        <Badge
          tone="warning"
          label={t(submission.isNew ? 'seller.products.inReview' : 'seller.products.changesInReview')}
        />
      )}
      {typeof submission?.rejectionNote === 'string' && (
        <Badge tone="accent" label={t('seller.products.rejected')} />
      )}
    </Row>
  );
}

export function SellerProductCard({ product }: { product: SellerProductSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText, formatPrice, joinFacts } = useFormatters();
  const sheet = useSheet();
  const rejectionNote = product.submission?.rejectionNote;

  return (
    <Card>
      <Row align="flex-start">
        <Thumbnail url={product.imageUrl} size={72} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {localizeText(product.title)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinFacts([
              formatPrice(product.priceUsd),
              t('seller.products.stockCount', { stock: formatNumber(product.stock) }),
            ])}
          </AppText>
          <ProductBadges product={product} />
        </Column>
      </Row>
      {typeof rejectionNote === 'string' && <AppText color="accent">{rejectionNote}</AppText>}
      <Row gap="sm">
        <Button
          variant="secondary"
          label={t('seller.products.priceAndStock')}
          isCompact
          isFlexible
          onPress={sheet.openSheet}
        />
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('common.edit')}
          isCompact
          onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
        />
      </Row>
      <Sheet hasOwnScrollView controller={sheet} title={t('seller.products.priceAndStock')}>
        <PriceAndStockEditor productId={product.id} onSaved={() => sheet.closeSheet()} />
      </Sheet>
    </Card>
  );
}
