import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface QuantityStepperProps {
  quantity: number;
  maxQuantity: number;
  /** Called with 0 to remove the item. */
  onChange: (quantity: number) => void;
}

export function QuantityStepper({ quantity, maxQuantity, onChange }: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon={quantity === 1 ? 'trash-can-outline' : 'minus'}
        label={t(quantity === 1 ? 'common.remove' : 'cart.decreaseQuantity')}
        shape="small"
        iconColor="text"
        requiresConnection
        onPress={() => onChange(quantity - 1)}
      />
      <AppText
        variant="priceSmall"
        isCentered
        aria-label={t('cart.quantity', { quantity })}
        style={styles.quantity}
      >
        {quantity}
      </AppText>
      <IconButton
        icon="plus"
        label={t('cart.increaseQuantity')}
        shape="small"
        iconColor="text"
        requiresConnection
        disabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.pill },
  quantity: { minWidth: 22 },
});
