import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme/tokens';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isFocused: boolean;
  isRightAligned: boolean;
}

/** The app's only TextInput. It fills the remaining width of a row. */
export function AppTextInput({
  ref,
  isFocused,
  isRightAligned,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  // On Android a right-aligned input reports that it can scroll, so it withholds drags from the form's
  // scroll view. Until it has focus, a cover takes its touches.
  const isCovered = Platform.OS === 'android' && isRightAligned && !isFocused;

  return (
    <View style={styles.frame}>
      <TextInput
        {...inputProps}
        ref={inputRef}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Unlike Text, TextInput does not mirror textAlign.
        style={[styles.input, { textAlign: isRightAligned ? 'right' : 'left' }, style]}
      />
      {isCovered && (
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          testID="input-cover"
          disabled={inputProps.editable === false}
          onPress={() => inputRef.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  input: { flexGrow: 1, fontFamily: fonts.regular, fontSize: 15, color: colors.text },
});
