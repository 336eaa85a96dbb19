import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './layout';
import { useAnnouncement } from './useAnnouncement';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export type TextFieldProps = InputBoxProps & FieldFrameProps;

/** Puts the label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const note = errorMessage ?? hint;
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <Column gap="xs">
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
