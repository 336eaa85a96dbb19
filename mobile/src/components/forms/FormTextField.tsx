import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { convertToLatinDigits } from 'wislet-client/numbers';
import { TextField, type TextFieldProps } from '../ui/TextField';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

interface FormTextFieldProps<Values extends FieldValues> extends FormFieldProps<Values>, TextFieldProps {
  isOptional?: boolean;
  /** Returns the error message for a non-empty, trimmed value, or undefined if it is valid. */
  validateText?: (text: string) => string | undefined;
}

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  const { control, name, isOptional, validateText, ...fieldProps } = props;
  const { t } = useTranslation();

  function validateValue(text: string): string | undefined {
    if (text.trim() === '') {
      return isOptional ? undefined : t('validation.required');
    }
    return validateText?.(text.trim());
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateValue } });
  const { ref, value, onChange, onBlur } = field;
  // The bidirectional algorithm lays out space-separated groups of Arabic-Indic digits from right to left.
  const isDigitField = props.keyboardType === 'phone-pad' || props.keyboardType === 'number-pad';

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(isDigitField ? convertToLatinDigits(text) : text)}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
