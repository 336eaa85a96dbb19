import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isLebaneseMobile, isLebanesePhone } from 'wislet-client/phoneNumbers';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { FormTextField, type FormFieldProps } from './FormTextField';

interface PhoneFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  hint?: string;
  isMobileOnly?: boolean;
}

export function PhoneField<Values extends FieldValues>({
  isMobileOnly,
  ...fieldProps
}: PhoneFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();

  function validatePhone(phone: string): string | undefined {
    if (!isLebanesePhone(phone)) {
      return t('validation.phone');
    }
    return isMobileOnly && !isLebaneseMobile(phone) ? t('validation.mobilePhone') : undefined;
  }

  return (
    <FormTextField
      {...fieldProps}
      validateText={validatePhone}
      start={<AppText variant="bodyStrong">{isolateText('+961')}</AppText>}
      placeholder="3 123 456"
      keyboardType="phone-pad"
      autoComplete="tel"
      maxLength={24}
      isLeftToRight
    />
  );
}
