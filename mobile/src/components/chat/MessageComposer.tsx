import type { ReactElement } from 'react';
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
  onChangeText: (text: string) => void;
  onSend: (trimmedText: string) => void;
}

export function MessageComposer({
  placeholder,
  text,
  isSending,
  disabled,
  onSend,
  ...inputProps
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const isEditable = useIsOnline() && !disabled;
  const canSend = isEditable && !isSending && text.trim() !== '';

  function sendText(): void {
    if (canSend) {
      onSend(text.trim());
    }
  }

  return (
    <Row gap="sm">
      <Column isFlexible>
        <InputBox
          {...inputProps}
          label={placeholder}
          placeholder={placeholder}
          value={text}
          editable={isEditable}
          returnKeyType="send"
          submitBehavior="submit"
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
