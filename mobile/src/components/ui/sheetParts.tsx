export const SHEET_HANDLE_HEIGHT = 24;

// The library's own parts have English accessibility labels, and roles that offer no action.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';

/** A press closes the sheet. With onPress, it calls that instead and the sheet stays at its snap point. */
export function SheetBackdrop(props: BottomSheetBackdropProps & { onPress?: () => void }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={props.onPress ? 0 : 'close'}
      />
    </View>
  );
}

export function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { pointerEvents }]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.background },
  handle: { alignItems: 'center', justifyContent: 'center', height: SHEET_HANDLE_HEIGHT },
  indicator: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
});
