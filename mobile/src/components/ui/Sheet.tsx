import { BottomSheetModal, BottomSheetView, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { SheetBody } from './SheetBody';
import { SHEET_HANDLE_HEIGHT, SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { useSheetRegistration } from './SheetProvider';
import { useConfirmDiscard } from './useConfirmDiscard';
import type { SheetController } from './useSheet';
import { SheetInputContext } from './useSheetDiscardGuard';

const TALL_SNAP_POINTS = ['94%'];

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  headerEnd?: ReactNode;
  /** The main action. It stays in view while children scroll. */
  footer?: ReactNode;
  /** children bring their own scroll view, such as a SheetBody whose footer needs a form's state. */
  hasOwnScrollView?: boolean;
  /** A tall sheet has a fixed height; any other fits its content. */
  isTall?: boolean;
}

function OpenSheet(props: SheetProps): ReactElement {
  const { controller, title, headerEnd, footer, hasOwnScrollView, isTall = false, children } = props;
  const { t } = useTranslation();
  const { state, closeSheet, handleClosed } = controller;
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.sm;
  const maxHeight = useSafeAreaFrame().height - topInset - SHEET_HANDLE_HEIGHT;
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isPresented, setIsPresented] = useState(false);
  const [hasEditedInput, setHasEditedInput] = useState(false);
  // A closing sheet's input has been saved or discarded.
  const hasUnsavedInput = hasEditedInput && state === 'open';
  const confirmDiscard = useConfirmDiscard();

  const requestClose = useCallback(
    () => (hasUnsavedInput ? confirmDiscard(() => closeSheet()) : closeSheet()),
    [hasUnsavedInput, confirmDiscard, closeSheet],
  );
  const handleCloseEvent = useEffectEvent(requestClose);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={hasUnsavedInput ? requestClose : undefined} />
    ),
    [hasUnsavedInput, requestClose],
  );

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
      handleCloseEvent();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A link or a notification can cover the sheet's screen. If the user keeps editing, the sheet stays above the new one.
  useEffect(() => navigation.addListener('blur', () => handleCloseEvent()), [navigation]);

  // A link to a tab removes the sheet's screen, and the sheet with it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (hasUnsavedInput) {
          event.preventDefault();
          confirmDiscard(() => closeSheet(() => navigation.dispatch(event.data.action)));
        }
      }),
    [hasUnsavedInput, navigation, confirmDiscard, closeSheet],
  );

  const content = (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={requestClose}
      testID="sheet"
      style={[
        styles.content,
        isTall ? styles.tall : { maxHeight },
        { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.md },
      ]}
    >
      <Row gap="sm">
        <AppText
          variant="title"
          role="heading"
          style={[styles.title, Boolean(headerEnd) && styles.unwrapped]}
        >
          {title}
        </AppText>
        {headerEnd}
        <IconButton icon="close" shape="small" label={t('common.close')} onPress={requestClose} />
      </Row>
      <SheetInputContext value={setHasEditedInput}>
        {hasOwnScrollView ? children : <SheetBody footer={footer}>{children}</SheetBody>}
      </SheetInputContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default a screen reader sees the whole sheet as one element, named in English.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={topInset}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      // The pan gesture would take drags from chip rows and picker wheels.
      enableContentPanningGesture={false}
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={() => setIsPresented(true)}
      onDismiss={handleClosed}
    >
      {isTall ? content : <BottomSheetView>{content}</BottomSheetView>}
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
  unwrapped: { flexShrink: 0 },
});
