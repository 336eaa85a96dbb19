import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddressInputSchema } from 'wislet-client/schemas';
import type { AddressInput } from 'wislet-client/types';
import { FormTextField } from '../../components/forms/FormTextField';
import { GovernorateField } from '../../components/forms/GovernorateField';
import { PhoneField } from '../../components/forms/PhoneField';
import { Column, Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { useDeliveryQuote } from '../../queries/delivery';

const FIELD_SCHEMAS = AddressInputSchema.properties;

export function AddressFields({ control }: { control: Control<Required<AddressInput>> }): ReactElement {
  const { t } = useTranslation();
  const governorate = useWatch({ control, name: 'governorate' });
  const isAreaClosed = useDeliveryQuote(governorate, 0).status === 'unavailable_area';

  return (
    <>
      <FormTextField
        control={control}
        name="recipientName"
        label={t('address.recipientName')}
        autoComplete="name"
        maxLength={FIELD_SCHEMAS.recipientName.maxLength}
      />
      <PhoneField control={control} name="phone" label={t('address.phone')} hint={t('address.phoneHint')} />
      <GovernorateField control={control} name="governorate" />
      {isAreaClosed && <Notice message={t('address.closedArea')} />}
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
    </>
  );
}

const styles = StyleSheet.create({
  floor: { width: '30%' },
});
