import { Picker } from '@react-native-picker/picker';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { FieldFrame } from './TextField';
import { Touchable } from './Touchable';
import { useSheet } from './useSheet';

interface PickerFieldProps<Value> {
  /** focus opens the picker, so that a form can show a missing choice that is scrolled out of view. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  errorMessage?: string;
  onChange: (value: Value) => void;
}

/** Android's picker is a dropdown that fits in the field; iOS's is a wheel, so it opens in a sheet. */
export function PickerField<Value extends string>({
  ref,
  label,
  options,
  value,
  errorMessage,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const pickerRef = useRef<Picker<Value>>(null);
  useImperativeHandle(ref, () => ({
    focus: Platform.OS === 'ios' ? sheet.openSheet : () => pickerRef.current?.focus(),
  }));

  const boxStyle = [styles.box, errorMessage !== undefined && styles.invalid];
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      dropdownIconColor={colors.textMuted}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame label={label} errorMessage={errorMessage}>
        <View style={boxStyle}>{picker}</View>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable
        label={label}
        aria-valuetext={selectedLabel}
        onPress={sheet.openSheet}
        style={[boxStyle, styles.trigger]}
      >
        <AppText isFlexible>{selectedLabel}</AppText>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <Sheet controller={sheet} title={label}>
        {picker}
        <Button label={t('common.done')} onPress={() => sheet.closeSheet()} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.accent },
  trigger: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  picker: {
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    backgroundColor: colors.transparent,
  },
  wheelItem: { fontFamily: fonts.regular, color: colors.text },
});
