import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../ui/PickerField';
import type { FormFieldProps } from './FormTextField';

interface FormPickerFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  options: { value: string; label: string }[];
}

/** A required choice. It has no default, so a wrong one cannot be submitted unnoticed. */
export function FormPickerField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FormPickerFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { required: t('validation.choice') } });
  const { ref, value, onChange } = field;
  const selectedOption = options.find((option) => option.value === value);

  return (
    <PickerField
      ref={ref}
      label={label}
      options={[{ value: '', label: t('common.choose') }, ...options]}
      value={selectedOption?.value ?? ''}
      errorMessage={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
