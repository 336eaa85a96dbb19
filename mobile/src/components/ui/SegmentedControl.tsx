import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isPill?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isPill,
}: SegmentedControlProps<Value>): ReactElement {
  const { foreground, background } = isPill ? tones.solidPrimary : tones.primary;

  return (
    <View role="radiogroup" style={[styles.track, isPill && styles.pill]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isPill ? styles.pill : styles.flexible,
              isSelected && { backgroundColor: colors[background] },
            ]}
          >
            <AppText variant="label" color={isSelected ? foreground : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - TRACK_PADDING,
  },
  flexible: { flex: 1, paddingHorizontal: spacing.xs },
  pill: { borderRadius: radii.pill },
});
