import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Governorate } from '../../api/generated/types.gen';
import { PickerField } from '../ui/PickerField';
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
  const { value, onChange } = useController(props).field;
  const options = GOVERNORATES.map((governorate) => ({
    value: governorate,
    label: t(`governorates.${governorate}`),
  }));

  return (
    <PickerField<Governorate>
      label={t('address.governorate')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
