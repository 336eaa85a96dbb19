import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegistrationSchema } from 'wislet-client/schemas';
import { FormTextField, type FormFieldProps } from './FormTextField';

export function DisplayNameField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { autoFocus?: boolean },
): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      label={t('signIn.name')}
      hint={t('signIn.nameHint')}
      autoComplete="name"
      maxLength={RegistrationSchema.properties.displayName.maxLength}
    />
  );
}
