import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewCartLineSchema } from 'wislet-client/schemas';
import type { CartLine } from 'wislet-client/types';
import { ProductTitle, useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/layout';
import { QuantityStepper } from '../../components/ui/QuantityStepper';
import { Touchable } from '../../components/ui/Touchable';
import { useFeedback } from '../../context/FeedbackContext';
import { isLineForSale } from '../../domain/cart';
import { useFormatters } from '../../i18n/useFormatters';
import { useSetQuantityMutation } from '../../queries/cart';
import { spacing } from '../../theme/tokens';
import { CartLineIssue } from './CartLineIssue';

const MAX_LINE_QUANTITY = NewCartLineSchema.properties.quantity.maximum;

export function CartLineItem({ line }: { line: CartLine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const { joinFacts, listOptionValues, formatPrice } = useFormatters();
  const { mutate: setQuantity } = useSetQuantityMutation(line.id);
  const getProductNames = useProductNames();
  const { fullName } = getProductNames(line);
  const optionValues = listOptionValues(line.options);
  const isOrderable = isLineForSale(line);

  function confirmRemoval(): void {
    showDialog({
      title: t('cart.removeTitle'),
      message: fullName,
      actions: [{ label: t('common.remove'), isDestructive: true, onPress: () => setQuantity(0) }],
    });
  }

  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Touchable
          label={fullName}
          disabled={!isOrderable}
          onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
        >
          <Thumbnail url={line.imageUrl} size={68} />
        </Touchable>
        <Column gap="none" isFlexible>
          <ProductTitle product={line} variant="label" numberOfLines={3} />
          {optionValues.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {joinFacts(optionValues)}
            </AppText>
          )}
          {isOrderable && (
            <Row gap="xs" isWrapping style={styles.priceRow}>
              <AppText variant="priceSmall">{formatPrice(line.unitPriceUsd * line.quantity)}</AppText>
              <QuantityStepper
                quantity={line.quantity}
                maxQuantity={Math.min(MAX_LINE_QUANTITY, line.stock)}
                onChange={(quantity) => (quantity === 0 ? confirmRemoval() : setQuantity(quantity))}
              />
            </Row>
          )}
        </Column>
      </Row>
      <CartLineIssue line={line} onRemove={() => setQuantity(0)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  priceRow: { justifyContent: 'space-between', paddingTop: spacing.xs },
});
