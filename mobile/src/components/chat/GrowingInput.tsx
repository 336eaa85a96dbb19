import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '../../i18n/useLocale';
import { colors, radii, sizes } from '../../theme/tokens';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';

/** Starts one line high and grows with its text to about five, after which it scrolls. */
export function GrowingInput({ label, ...inputProps }: TextInputProps & { label: string }): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isRtl = useDirection() === 'rtl';

  return (
    <TextInput
      {...inputProps}
      multiline
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isFocused && styles.focused,
        inputProps.editable === false && styles.disabled,
        { textAlign: isRtl ? 'right' : 'left' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    maxHeight: 132,
    paddingVertical: 13,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  focused: { borderColor: colors.primary },
  disabled: { backgroundColor: colors.placeholder },
});
