import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../queries/core/connectivity';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { Column, Row } from '../ui/layout';

interface MessageComposerProps {
  placeholder: string;
  text: string;
  maxLength: number;
  isSending: boolean;
  disabled?: boolean;
  /** The return key starts a new line instead of sending, and the box grows. */
  isMultiline?: boolean;
  /** A message with attachments needs no text. */
  hasAttachments?: boolean;
  attachButton?: ReactNode;
  onChangeText: (text: string) => void;
  onSend: (trimmedText: string) => void;
}

export function MessageComposer({
  placeholder,
  text,
  isSending,
  disabled,
  isMultiline,
  hasAttachments = false,
  attachButton,
  onSend,
  ...inputProps
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const isEditable = useIsOnline() && !disabled;
  const canSend = isEditable && !isSending && (hasAttachments || text.trim() !== '');

  function sendText(): void {
    if (canSend) {
      onSend(text.trim());
    }
  }

  return (
    <Row gap="sm" align="flex-end">
      {attachButton}
      <Column isFlexible>
        <InputBox
          {...inputProps}
          label={placeholder}
          placeholder={placeholder}
          value={text}
          editable={isEditable}
          multiline={isMultiline}
          isCompact
          returnKeyType={isMultiline ? 'default' : 'send'}
          submitBehavior={isMultiline ? 'newline' : 'submit'}
          onSubmitEditing={sendText}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        tone="solidPrimary"
        shape="square"
        label={t('common.send')}
        disabled={!canSend}
        onPress={sendText}
      />
    </Row>
  );
}
