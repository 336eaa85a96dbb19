import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import type { IconName } from '../../components/ui/Icon';
import { Card } from '../../components/ui/layout';
import { RadioRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { spacing } from '../../theme/tokens';

interface FilterChipProps<Value> extends PropsWithChildren {
  title: string;
  /** The chip's label while value is undefined. Defaults to title. */
  defaultLabel?: string;
  icon?: IconName;
  options: { value: Value | undefined; label: string; isNested?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of options. children are shown under the options. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>): ReactElement {
  const { title, defaultLabel = title, icon, options, value, onChange, children } = props;
  const sheet = useSheet();
  const selectedLabel = value && options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? defaultLabel}
        icon={icon}
        endIcon={icon ? undefined : 'chevron-down'}
        isSelected={value !== undefined}
        onPress={sheet.openSheet}
      />
      <Sheet controller={sheet} title={title}>
        <Card gap="none">
          {options.map((option) => (
            <RadioRow
              key={option.value ?? ''}
              title={option.label}
              titleColor={option.isNested ? 'textMuted' : 'text'}
              start={option.isNested && <View style={styles.indent} />}
              isSelected={option.value === value}
              onPress={() => {
                onChange(option.value);
                sheet.closeSheet();
              }}
            />
          ))}
        </Card>
        {children}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  indent: { width: spacing.xs },
});
