import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '../../i18n/useLocale';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';
import { Row } from './layout';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
  start?: ReactNode;
  end?: ReactNode;
  hasError?: boolean;
  /** For phones, emails, passwords and codes, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
}

/** A bordered text input. label is its accessible name; TextField also shows it. */
export function InputBox({
  label,
  start,
  end,
  hasError,
  isLeftToRight,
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
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // Unlike Text, TextInput does not mirror textAlign.
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { textAlign: isRtl && !isLeftToRight ? 'right' : 'left' },
        ]}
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
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
