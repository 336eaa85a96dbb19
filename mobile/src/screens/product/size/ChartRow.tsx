import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/layout';
import { colors, radii, sizes, spacing, type ColorName } from '../../../theme/tokens';

interface ChartRowProps {
  cells: string[];
  color?: ColorName;
  emphasis?: 'filled' | 'outlined';
}

export function ChartRow({ cells, color, emphasis }: ChartRowProps): ReactElement {
  return (
    <Row
      gap="xs"
      style={[styles.row, emphasis === 'filled' && styles.filled, emphasis === 'outlined' && styles.outlined]}
    >
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={index === 0 || emphasis ? 'bodyStrong' : 'body'}
          color={color}
          isCentered={index > 0}
          isFlexible
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.image,
  },
  filled: { backgroundColor: colors.primaryTint },
  outlined: { borderColor: colors.primary },
});
