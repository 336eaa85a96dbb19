import type { ReactElement } from 'react';
import { required, TextInput, type TextInputProps } from 'react-admin';

export function EmailInput(): ReactElement {
  return (
    <TextInput
      source="email"
      label="Email"
      type="email"
      autoComplete="username"
      autoFocus
      validate={required()}
      helperText={false}
    />
  );
}

export function CodeInput(props: Pick<TextInputProps, 'source' | 'label' | 'autoFocus'>): ReactElement {
  return (
    <TextInput
      label="Code from your authenticator app"
      autoComplete="one-time-code"
      validate={required()}
      helperText={false}
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      {...props}
    />
  );
}
