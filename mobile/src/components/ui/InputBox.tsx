import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '../../i18n/useLocale';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Row } from './layout';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  start?: ReactNode;
  end?: ReactNode;
  hasError?: boolean;
  /** For phones, emails, passwords and codes, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
  /** A compact multiline input starts one line high and grows to about five, after which it scrolls. */
  isCompact?: boolean;
}

/** A bordered text input. label is its accessible name; TextField also shows it. */
export function InputBox({
  label,
  start,
  end,
  hasError,
  isLeftToRight,
  isCompact,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isRtl = useDirection() === 'rtl';

  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        isRtl && isLeftToRight && styles.reversed,
        isFocused && styles.focused,
        hasError && styles.invalid,
        inputProps.editable === false && styles.disabled,
      ]}
    >
      {start}
      <AppTextInput
        {...inputProps}
        aria-label={label}
        isFocused={isFocused}
        isRightAligned={isRtl && !isLeftToRight}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && (isCompact ? styles.compact : styles.multiline)]}
      />
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  reversed: { flexDirection: 'row-reverse' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.accent },
  disabled: { backgroundColor: colors.placeholder },
  input: { paddingHorizontal: 0, paddingVertical: spacing.md },
  compact: { maxHeight: 132 },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
