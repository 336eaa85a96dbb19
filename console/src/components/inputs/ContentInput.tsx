import type { ReactElement } from 'react';
import { maxLength as createMaxLengthValidator, required, TextInput } from 'react-admin';

export interface ContentInputProps {
  source: string;
  label: string;
  maxLength: number;
  isRequired?: boolean;
  multiline?: boolean;
  autoFocus?: boolean;
  helperText?: string;
  direction?: 'rtl' | 'auto';
  validate?: (text: string) => string | undefined;
}

/** A text input that follows the direction of what is typed. Its empty value is '', as the API expects. */
export function ContentInput({
  maxLength,
  isRequired,
  helperText,
  validate,
  direction = 'auto',
  ...props
}: ContentInputProps): ReactElement {
  return (
    <TextInput
      {...props}
      {...(props.multiline && { minRows: 3, maxRows: 12 })}
      parse={(text: string) => text}
      validate={[isRequired ? required() : [], createMaxLengthValidator(maxLength), validate ?? []].flat()}
      helperText={helperText ?? false}
      slotProps={{ htmlInput: { dir: direction } }}
    />
  );
}
