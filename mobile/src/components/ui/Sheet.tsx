import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { useSheetRegistration } from './SheetProvider';
import type { SheetController } from './useSheet';

const TALL_SNAP_POINTS = ['94%'];

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  headerEnd?: ReactNode;
  /** A tall sheet has a fixed height and brings its own scroll view; any other fits its content. */
  isTall?: boolean;
}

function OpenSheet({ controller, title, headerEnd, isTall = false, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { state, closeSheet, handleClosed } = controller;
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isPresented, setIsPresented] = useState(false);

  useSheetRegistration();
  useEffect(() => modalRef.current?.present(), []);

  // Before the opening animation starts, the library drops dismiss() and never calls onDismiss.
  useEffect(() => {
    if (state === 'closing' && isPresented) {
      modalRef.current?.dismiss();
    }
  }, [state, isPresented]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [closeSheet]);

  // A link or a notification can open another screen while the sheet is up.
  useEffect(() => navigation.addListener('blur', () => closeSheet()), [navigation, closeSheet]);

  const content = (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={() => closeSheet()}
      testID="sheet"
      style={[
        styles.content,
        isTall && styles.tall,
        { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.md },
      ]}
    >
      <Row gap="sm">
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {headerEnd}
        <IconButton icon="close" shape="small" label={t('common.close')} onPress={() => closeSheet()} />
      </Row>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default a screen reader sees the whole sheet as one element, named in English.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={insets.top + spacing.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      // The pan gesture would take drags from chip rows and picker wheels.
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={() => setIsPresented(true)}
      onDismiss={handleClosed}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** children are mounted only while the sheet is open, so their queries and state start with it. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.controller.state === 'closed' ? null : <OpenSheet {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  tall: { flex: 1 },
  title: { flexGrow: 1 },
});
