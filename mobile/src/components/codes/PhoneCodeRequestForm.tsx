import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '../../queries/core/useOptimisticMutation';
import { PhoneField } from '../forms/PhoneField';
import { SubmitFooter } from '../forms/SubmitFooter';
import { useFieldErrors } from '../forms/useFieldErrors';
import { useSheetDiscardGuard } from '../ui/useSheetDiscardGuard';
import { CodeRequestNotice, type EarlierCode } from './CodeRequestNotice';

interface PhoneCodeRequestFormProps {
  initialPhone: string;
  requestMutation: Mutation<string>;
  onEnterCode: (phone: string, earlierCode?: EarlierCode) => void;
}

export function PhoneCodeRequestForm({
  initialPhone,
  requestMutation,
  onEnterCode,
}: PhoneCodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: initialPhone } });
  useSheetDiscardGuard(form.formState.isDirty);
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, requestMutation);
  const submitForm = handleSubmit(({ phone }) =>
    mutation.mutate(phone, { onSuccess: () => onEnterCode(phone) }),
  );

  return (
    <>
      <PhoneField control={control} name="phone" label={t('signIn.mobileNumber')} isMobileOnly />
      {mutation.error && (
        <CodeRequestNotice
          error={mutation.error}
          onEnterCode={(earlierCode) => onEnterCode(mutation.variables, earlierCode)}
        />
      )}
      <SubmitFooter
        label={t('signIn.sendCode')}
        mutation={{ ...mutation, error: null }}
        onSubmit={submitForm}
      />
    </>
  );
}
