import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNationalPhone } from 'wislet-client/phoneNumbers';
import type { Address, AddressInput, User } from 'wislet-client/types';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { usePhoneConfirmation } from '../../components/forms/usePhoneConfirmation';
import { SwitchRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUserQuery } from '../../queries/account';
import { useAddressesQuery, useChooseAddress, useSaveAddressMutation } from '../../queries/addresses';
import { AddressFields } from './AddressFields';
import { DeleteAddressButton } from './DeleteAddressButton';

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
  const form = useForm<Required<AddressInput>>({
    defaultValues: getDefaultValues(address, user),
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saveMutation = useFieldErrors(form, useSaveAddressMutation(address?.id));
  const chooseAddress = useChooseAddress();
  const confirmPhone = usePhoneConfirmation();
  const submitForm = handleSubmit((values) =>
    confirmPhone(values.phone, () => saveMutation.mutate(values, { onSuccess: handleSaved })),
  );

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function handleSaved({ id, isDefault }: Address): void {
    // A new default replaces an earlier choice in checkout.
    if (isForCheckout || (isDefault && canBecomeDefault)) {
      chooseAddress(id);
    }
    closeForm();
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
        <AddressFields control={control} />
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
