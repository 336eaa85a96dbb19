import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { InputBox, type InputBoxProps } from './ui/InputBox';

interface SearchFieldProps extends Pick<InputBoxProps, 'ref'> {
  label?: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function SearchField({
  label,
  text,
  onChangeText,
  onSubmit,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      label={label ?? t('search.fieldLabel')}
      placeholder={label ?? t('search.fieldLabel')}
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit(text.trim())}
      returnKeyType="search"
      // Autocorrect would rewrite Arabizi into English words.
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={200}
      start={<Icon name="magnify" color="textMuted" />}
      end={
        text !== '' && (
          <IconButton
            icon="close-circle"
            shape="small"
            label={t('search.clearText')}
            onPress={() => onSubmit('')}
          />
        )
      }
    />
  );
}
