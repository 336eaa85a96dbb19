import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductRequestInputSchema } from 'wislet-client/schemas';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { HeroCard } from '../../components/ui/HeroCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFeedback } from '../../context/FeedbackContext';
import type { ScreenProps } from '../../navigation/types';
import { useSendRequestMutation, type RequestDraft } from '../../queries/productRequests';

const FIELD_SCHEMAS = ProductRequestInputSchema.properties;

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { note = '', photoUri } = route.params;
  const form = useForm<RequestDraft>({
    defaultValues: { link: '', note, photoUris: photoUri ? [photoUri] : [] },
  });
  const { control, handleSubmit, formState, setError } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const mutation = useFieldErrors(form, useSendRequestMutation());

  function showRequests(): void {
    allowLeaving();
    showToast({ message: t('requests.sent') });
    navigation.popTo('Requests');
  }

  const submitForm = handleSubmit((draft) => {
    if (draft.link.trim() === '' && draft.photoUris.length === 0) {
      setError('link', { message: t('requests.linkOrPhoto') }, { shouldFocus: true });
    } else {
      mutation.mutate(draft, { onSuccess: showRequests });
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t('requests.title')} />}
      footer={<SubmitFooter label={t('requests.send')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <HeroCard icon="earth" title={t('requests.pitchTitle')} subtitle={t('requests.pitchMessage')} />
        <FormTextField
          control={control}
          name="link"
          label={t('requests.link')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={FIELD_SCHEMAS.link.maxLength}
          isLeftToRight
          isOptional
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('requests.photo')}
          maxCount={1}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'NewRequest', params: { note } }}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('requests.note')}
          hint={t('requests.noteHint')}
          maxLength={FIELD_SCHEMAS.note.maxLength}
          multiline
          isOptional
        />
      </ScrollContent>
    </Screen>
  );
}
