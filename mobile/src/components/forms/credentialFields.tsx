import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegistrationSchema } from 'wislet-client/schemas';
import { FormTextField, type FormFieldProps } from './FormTextField';
import { IconButton } from '../ui/IconButton';

const MIN_PASSWORD_LENGTH = RegistrationSchema.properties.password.minLength;
const EMAIL_PATTERN = new RegExp(RegistrationSchema.properties.email.pattern);
const NON_ASCII_PATTERN = /[^ -~]/;

export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateEmail(email: string): string | undefined {
    if (NON_ASCII_PATTERN.test(email)) {
      return t('validation.emailCharacters');
    }
    return EMAIL_PATTERN.test(email) ? undefined : t('validation.email');
  }

  return (
    <FormTextField
      {...props}
      label={t('signIn.emailAddress')}
      validateText={validateEmail}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={RegistrationSchema.properties.email.maxLength}
      isLeftToRight
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  isNew?: boolean;
  onSubmit: () => Promise<void>;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  onSubmit,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthRule = isNew ? t('validation.passwordLength') : undefined;

  return (
    <FormTextField
      {...props}
      hint={lengthRule}
      validateText={(password) => (password.length < MIN_PASSWORD_LENGTH ? lengthRule : undefined)}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={RegistrationSchema.properties.password.maxLength}
      returnKeyType="go"
      onSubmitEditing={() => void onSubmit()}
      isLeftToRight
      end={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          shape="small"
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      label={t('signIn.code')}
      validateText={(code) => (/^\d{6}$/.test(code) ? undefined : t('validation.code'))}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      maxLength={6}
      autoFocus
      isLeftToRight
    />
  );
}
