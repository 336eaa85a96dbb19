import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Governorate } from 'wislet-client/types';
import { FormPickerField } from './FormPickerField';
import type { FormFieldProps } from './FormTextField';

const GOVERNORATES: Governorate[] = [
  'beirut',
  'mount_lebanon',
  'north',
  'akkar',
  'beqaa',
  'baalbek_hermel',
  'south',
  'nabatieh',
];

export function GovernorateField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const options = GOVERNORATES.map((governorate) => ({
    value: governorate,
    label: t(`governorates.${governorate}`),
  }));

  return <FormPickerField {...props} label={t('address.governorate')} options={options} />;
}
