import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  start?: ReactNode;
  end?: ReactNode;
}

interface PressableRowProps extends ListRowProps {
  onPress: () => void;
  requiresConnection?: boolean;
}

export function ListRow({ title, subtitle, titleColor, start, end }: ListRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      {start}
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {end}
    </Row>
  );
}

export function LinkRow({ onPress, requiresConnection, ...rowProps }: PressableRowProps): ReactElement {
  return (
    <Touchable
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={onPress}
      requiresConnection={requiresConnection}
    >
      <ListRow end={<Icon name="chevron-right" color="textMuted" />} {...rowProps} />
    </Touchable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  requiresConnection,
  ...rowProps
}: PressableRowProps & { isSelected: boolean }): ReactElement {
  return (
    <Touchable
      role="radio"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isSelected}
      onPress={onPress}
      requiresConnection={requiresConnection}
    >
      <ListRow
        {...rowProps}
        end={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'borderStrong'}
          />
        }
      />
    </Touchable>
  );
}

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      end={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.borderStrong, true: colors.primarySoft }}
          thumbColor={value ? colors.primary : colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
