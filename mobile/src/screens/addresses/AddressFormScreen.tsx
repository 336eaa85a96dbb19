import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNationalPhone } from 'wislet-client/phoneNumbers';
import { AddressInputSchema } from 'wislet-client/schemas';
import type { Address, AddressInput, User } from 'wislet-client/types';
import { FormTextField } from '../../components/forms/FormTextField';
import { GovernorateField } from '../../components/forms/GovernorateField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Column, Row } from '../../components/ui/layout';
import { SwitchRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUserQuery } from '../../queries/account';
import { useAddressesQuery, useSaveAddressMutation } from '../../queries/addresses';
import { DeleteAddressButton } from './DeleteAddressButton';

const FIELD_SCHEMAS = AddressInputSchema.properties;

function getDefaultValues(address: Address | undefined, user: User | undefined): Partial<AddressInput> {
  return {
    recipientName: user?.displayName ?? '',
    city: '',
    street: '',
    building: '',
    floor: '',
    landmark: '',
    isDefault: false,
    ...address,
    phone: formatNationalPhone(address?.phone ?? user?.phone ?? ''),
  };
}

export function AddressFormScreen({ navigation, route }: ScreenProps<'AddressForm'>): ReactElement {
  const { t } = useTranslation();
  const { address, isForCheckout } = route.params;
  const user = useCurrentUserQuery().data;
  const canBecomeDefault = Boolean(useAddressesQuery().data?.length) && !address?.isDefault;
  const { control, handleSubmit, formState } = useForm<Required<AddressInput>>({
    defaultValues: getDefaultValues(address, user),
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saveMutation = useSaveAddressMutation(address?.id);
  const submitForm = handleSubmit((values) =>
    saveMutation.mutate(values, { onSuccess: ({ id }) => closeForm(id) }),
  );

  function closeForm(addressId?: string): void {
    allowLeaving();
    if (isForCheckout) {
      navigation.popTo('Checkout', { addressId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(address ? 'address.edit' : 'address.new')}>
          {address && <DeleteAddressButton addressId={address.id} onDeleted={closeForm} />}
        </ScreenHeader>
      }
      footer={<SubmitFooter label={t('address.save')} mutation={saveMutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="recipientName"
          label={t('address.recipientName')}
          autoComplete="name"
          maxLength={FIELD_SCHEMAS.recipientName.maxLength}
        />
        <PhoneField control={control} name="phone" label={t('address.phone')} hint={t('address.phoneHint')} />
        <GovernorateField control={control} name="governorate" />
        <FormTextField
          control={control}
          name="city"
          label={t('address.city')}
          autoComplete="postal-address-locality"
          maxLength={FIELD_SCHEMAS.city.maxLength}
        />
        <FormTextField
          control={control}
          name="street"
          label={t('address.street')}
          autoComplete="street-address"
          maxLength={FIELD_SCHEMAS.street.maxLength}
        />
        <Row align="flex-start">
          <Column isFlexible>
            <FormTextField
              control={control}
              name="building"
              label={t('address.building')}
              maxLength={FIELD_SCHEMAS.building.maxLength}
            />
          </Column>
          <Column style={styles.floor}>
            <FormTextField
              control={control}
              name="floor"
              label={t('address.floor')}
              maxLength={FIELD_SCHEMAS.floor.maxLength}
              isOptional
            />
          </Column>
        </Row>
        <FormTextField
          control={control}
          name="landmark"
          label={t('address.landmark')}
          placeholder={t('address.landmarkExample')}
          maxLength={FIELD_SCHEMAS.landmark.maxLength}
          isOptional
        />
        {canBecomeDefault && (
          <Controller
            control={control}
            name="isDefault"
            render={({ field }) => (
              <SwitchRow title={t('address.makeDefault')} value={field.value} onChange={field.onChange} />
            )}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floor: { width: '30%' },
});
