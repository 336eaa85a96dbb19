import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import isURL from 'validator/lib/isURL';
import { SellerApplicationInputSchema } from 'wislet-client/schemas';
import type { Category } from 'wislet-client/types';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormPickerField } from '../../components/forms/FormPickerField';
import { FormTextField } from '../../components/forms/FormTextField';
import { GovernorateField } from '../../components/forms/GovernorateField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { usePhoneConfirmation } from '../../components/forms/usePhoneConfirmation';
import { HeroCard } from '../../components/ui/HeroCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFormatters } from '../../i18n/useFormatters';
import { useSubmitApplicationMutation, type ApplicationDraft } from '../../queries/sellerApplications';

const FIELD_SCHEMAS = SellerApplicationInputSchema.properties;

interface ApplicationFormProps {
  categories: Category[];
  logoUri: string | undefined;
}

export function ApplicationForm({ categories, logoUri }: ApplicationFormProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const categoryOptions = categories
    .filter(({ parentId }) => parentId === null)
    .map(({ id, name }) => ({ value: id, label: localizeText(name) }));
  const form = useForm<ApplicationDraft>({
    defaultValues: {
      businessName: '',
      phone: '',
      socialLink: '',
      description: '',
      photoUris: logoUri ? [logoUri] : [],
    },
  });
  const { control, handleSubmit, formState } = form;
  useDiscardGuard(formState.isDirty || logoUri !== undefined);
  const mutation = useFieldErrors(form, useSubmitApplicationMutation());
  const confirmPhone = usePhoneConfirmation();
  const submitForm = handleSubmit((draft) => confirmPhone(draft.phone, () => mutation.mutate(draft)));

  return (
    <Screen
      header={<ScreenHeader title={t('sell.title')} />}
      footer={<SubmitFooter label={t('sell.submit')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <HeroCard icon="storefront-outline" title={t('sell.pitchTitle')} subtitle={t('sell.pitchMessage')} />
        <FormTextField
          control={control}
          name="businessName"
          label={t('sell.businessName')}
          autoComplete="organization"
          maxLength={FIELD_SCHEMAS.businessName.maxLength}
        />
        <FormPickerField
          control={control}
          name="category"
          label={t('search.category')}
          options={categoryOptions}
        />
        <GovernorateField control={control} name="governorate" />
        <PhoneField control={control} name="phone" label={t('sell.phone')} />
        <FormTextField
          control={control}
          name="socialLink"
          label={t('sell.socialLink')}
          placeholder="instagram.com/yourshop"
          validateText={(link) =>
            isURL(link, { protocols: ['http', 'https'] }) ? undefined : t('validation.link')
          }
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={FIELD_SCHEMAS.socialLink.maxLength}
          isLeftToRight
          isOptional
        />
        <FormTextField
          control={control}
          name="description"
          label={t('sell.description')}
          maxLength={FIELD_SCHEMAS.description.maxLength}
          multiline
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('sell.logo')}
          maxCount={1}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'SellWithUs' }}
        />
      </ScrollContent>
    </Screen>
  );
}
