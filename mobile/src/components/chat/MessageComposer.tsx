import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../queries/core/connectivity';
import type { DraftText } from '../forms/useDraftText';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';
import { Column, Row } from '../ui/layout';

interface MessageComposerProps {
  placeholder: string;
  draft: DraftText;
  maxLength: number;
  isSending: boolean;
  disabled?: boolean;
  /** The return key starts a new line instead of sending, and the box grows. */
  isMultiline?: boolean;
  /** A message with attachments needs no text. */
  hasAttachments?: boolean;
  attachButton?: ReactNode;
  onSend: (trimmedText: string) => void;
}

export function MessageComposer({
  placeholder,
  draft,
  isSending,
  disabled,
  isMultiline,
  hasAttachments = false,
  attachButton,
  onSend,
  ...inputProps
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { value: text, onChange } = useController({ control: draft.control, name: 'text' }).field;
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
          onChangeText={onChange}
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
