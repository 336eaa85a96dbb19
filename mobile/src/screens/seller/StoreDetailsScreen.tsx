import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from 'wislet-client/numbers';
import { formatNationalPhone } from 'wislet-client/phoneNumbers';
import { SellerStoreEditSchema } from 'wislet-client/schemas';
import type { SellerStore } from 'wislet-client/types';
import { FormNumberField } from '../../components/forms/FormNumberField';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/layout';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFeedback } from '../../context/FeedbackContext';
import { pickChanges } from '../../domain/changes';
import type { ScreenProps } from '../../navigation/types';
import { useSaveStoreMutation, useSellerStoreQuery } from '../../queries/sellerStore';

const FIELD_SCHEMAS = SellerStoreEditSchema.properties;
const LEAD_TIME_FIELDS = ['minLeadTimeDays', 'maxLeadTimeDays'] as const;

function StoreDetailsForm({ store, logoUri }: { store: SellerStore; logoUri?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [initialValues] = useState({
    photoUris: store.logoUrl === null ? [] : [store.logoUrl],
    description: store.description,
    pickupAddress: store.pickupAddress,
    pickupPhone: formatNationalPhone(store.pickupPhone),
    minLeadTimeDays: String(store.minLeadTimeDays ?? ''),
    maxLeadTimeDays: String(store.maxLeadTimeDays ?? ''),
  });
  const form = useForm({ defaultValues: { ...initialValues, ...(logoUri && { photoUris: [logoUri] }) } });
  const { control, handleSubmit, formState, setError } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty || logoUri !== undefined);
  const mutation = useFieldErrors(form, useSaveStoreMutation());

  function closeForm(): void {
    allowLeaving();
    showToast({ message: t('seller.saved') });
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => {
    const [minLeadTimeDays = 0, maxLeadTimeDays = 0] = LEAD_TIME_FIELDS.map((name) =>
      parseDecimal(values[name]),
    );
    if (maxLeadTimeDays < minLeadTimeDays) {
      setError('maxLeadTimeDays', { message: t('seller.details.leadTimeOrder') }, { shouldFocus: true });
      return;
    }
    const changes = pickChanges(initialValues, values);
    mutation.mutate(
      {
        ...changes,
        minLeadTimeDays: changes.minLeadTimeDays === undefined ? undefined : minLeadTimeDays,
        maxLeadTimeDays: changes.maxLeadTimeDays === undefined ? undefined : maxLeadTimeDays,
      },
      { onSuccess: closeForm },
    );
  });

  return (
    <Screen
      header={<ScreenHeader title={t('seller.details.title')} />}
      footer={<SubmitFooter label={t('common.save')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('sell.logo')}
          maxCount={1}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'StoreDetails' }}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('seller.details.description')}
          hint={t('seller.details.descriptionHint')}
          maxLength={FIELD_SCHEMAS.description.maxLength}
          multiline
          isOptional
        />
        <SectionHeader title={t('seller.details.pickup')} />
        <FormTextField
          control={control}
          name="pickupAddress"
          label={t('seller.details.pickupAddress')}
          hint={t('seller.details.pickupHint')}
          maxLength={FIELD_SCHEMAS.pickupAddress.maxLength}
          multiline
        />
        <PhoneField control={control} name="pickupPhone" label={t('sell.phone')} />
        <Column gap="none">
          <SectionHeader title={t('seller.details.leadTime')} />
          <AppText color="textMuted">{t('seller.details.leadTimeHint')}</AppText>
        </Column>
        <Row align="flex-start">
          {LEAD_TIME_FIELDS.map((name) => (
            <Column key={name} isFlexible>
              <FormNumberField
                control={control}
                name={name}
                label={t(`seller.details.${name}`)}
                limits={FIELD_SCHEMAS[name]}
              />
            </Column>
          ))}
        </Row>
      </ScrollContent>
    </Screen>
  );
}

export function StoreDetailsScreen({ route }: ScreenProps<'StoreDetails'>): ReactElement {
  const { t } = useTranslation();
  const storeQuery = useSellerStoreQuery();

  return storeQuery.data ? (
    <StoreDetailsForm store={storeQuery.data} logoUri={route.params?.photoUri} />
  ) : (
    <Screen header={<ScreenHeader title={t('seller.details.title')} />}>
      <QueryFallback query={storeQuery} />
    </Screen>
  );
}
