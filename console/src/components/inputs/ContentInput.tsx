import type { ReactElement } from 'react';
import { maxLength as createMaxLengthValidator, required, TextInput } from 'react-admin';
import { ConflictField } from '../forms/ConflictField';

export interface ContentInputProps {
  source: string;
  label: string;
  maxLength: number;
  isRequired?: boolean;
  multiline?: boolean;
  maxRows?: number;
  autoFocus?: boolean;
  helperText?: string;
  direction?: 'rtl' | 'auto';
  validate?: (text: string) => string | undefined;
}

/** The server trims text, and react-admin's required() accepts spaces. */
function validateNotBlank(text: string): string | undefined {
  return text.trim() === '' ? 'ra.validation.required' : undefined;
}

/** A text input that follows the direction of what is typed. Its empty value is '', as the API expects. */
export function ContentInput({
  maxLength,
  isRequired,
  helperText,
  validate,
  direction = 'auto',
  maxRows = 12,
  ...props
}: ContentInputProps): ReactElement {
  return (
    <ConflictField source={props.source} renderValue={String}>
      <TextInput
        {...props}
        {...(props.multiline && { minRows: 3, maxRows })}
        parse={(text: string) => text}
        validate={[
          isRequired ? [required(), validateNotBlank] : [],
          createMaxLengthValidator(maxLength),
          validate ?? [],
        ].flat()}
        helperText={helperText ?? false}
        slotProps={{ htmlInput: { dir: direction } }}
      />
    </ConflictField>
  );
}
