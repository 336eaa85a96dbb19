import { useImperativeHandle, useRef, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './layout';
import { useScrollToView } from './ScrollContent';
import { useAnnouncement } from './useAnnouncement';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export type TextFieldProps = InputBoxProps & FieldFrameProps;

interface FocusableFrameProps extends PropsWithChildren<FieldFrameProps> {
  /** For a control that takes no focus. A form focuses its first invalid field, which then scrolls into view. */
  ref?: Ref<{ focus: () => void }>;
}

/** Puts the label above a control, and its error or hint below. */
export function FieldFrame({ ref, label, hint, errorMessage, children }: FocusableFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  const note = errorMessage ?? hint;
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  useImperativeHandle(ref, () => ({ focus: () => frameRef.current && scrollToView(frameRef.current) }));

  return (
    <Column ref={frameRef} collapsable={false} gap="xs">
      <AppText variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText variant="caption" color={errorMessage === undefined ? 'textMuted' : 'accent'}>
          {note}
        </AppText>
      )}
    </Column>
  );
}

export function TextField({ hint, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={inputProps.label} hint={hint} errorMessage={errorMessage}>
      <InputBox
        {...inputProps}
        accessibilityHint={errorMessage ?? hint}
        hasError={errorMessage !== undefined}
      />
    </FieldFrame>
  );
}
