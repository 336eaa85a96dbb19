import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber, parseDecimal, roundToDecimals } from 'wislet-client/numbers';
import { AppText } from '../ui/AppText';
import { FormTextField, type FormFieldProps } from './FormTextField';

const CURRENCY_SYMBOL = '$';

interface FormNumberFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  hint?: string;
  limits: { minimum: number; maximum: number };
  /** Accepts cents. Any other number is whole. */
  isPrice?: boolean;
  isOptional?: boolean;
}

/** The field holds the text as typed, which parseDecimal reads. */
export function FormNumberField<Values extends FieldValues>(
  props: FormNumberFieldProps<Values>,
): ReactElement {
  const { limits, isPrice, ...fieldProps } = props;
  const { t } = useTranslation();

  function validateNumber(text: string): string | undefined {
    const value = parseDecimal(text);
    if (value === undefined || value !== roundToDecimals(value, isPrice ? 2 : 0)) {
      return t(isPrice ? 'validation.price' : 'validation.wholeNumber');
    }
    return value < limits.minimum || value > limits.maximum
      ? t('validation.range', { min: formatNumber(limits.minimum), max: formatNumber(limits.maximum) })
      : undefined;
  }

  return (
    <FormTextField
      {...fieldProps}
      validateText={validateNumber}
      start={isPrice && <AppText variant="bodyStrong">{CURRENCY_SYMBOL}</AppText>}
      keyboardType={isPrice ? 'decimal-pad' : 'number-pad'}
      maxLength={12}
      selectTextOnFocus
      isLeftToRight
    />
  );
}
