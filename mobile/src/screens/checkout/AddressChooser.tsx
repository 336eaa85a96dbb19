import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Address } from 'wislet-client/types';
import { AddressCard } from '../../components/order/AddressCard';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow, RadioRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { TextLink } from '../../components/ui/TextLink';
import { useSheet } from '../../components/ui/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useChooseAddress } from '../../queries/addresses';

interface AddressChooserProps {
  addresses: Address[];
  address: Address | undefined;
}

export function AddressChooser({ addresses, address }: AddressChooserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinFacts } = useFormatters();
  const chooseAddress = useChooseAddress();
  const sheet = useSheet();

  function addAddress(): void {
    navigation.navigate('AddressForm', { isForCheckout: true });
  }

  function editAddress(): void {
    navigation.navigate('AddressForm', { address, isForCheckout: true });
  }

  if (address === undefined) {
    return (
      <Card>
        <LinkRow
          start={<IconCircle icon="map-marker-plus-outline" />}
          title={t('checkout.deliverTo')}
          subtitle={t('address.emptyMessage')}
          onPress={addAddress}
        />
      </Card>
    );
  }
  return (
    <>
      <AddressCard title={t('checkout.deliverTo')} address={address}>
        <TextLink label={t('common.change')} onPress={sheet.openSheet} />
      </AddressCard>
      <Sheet controller={sheet} title={t('checkout.deliverTo')}>
        {addresses.map(({ id, city, governorate, street, building, recipientName }) => (
          <Card key={id}>
            <RadioRow
              title={joinFacts([city, t(`governorates.${governorate}`)])}
              subtitle={joinFacts([recipientName, building, street])}
              isSelected={id === address.id}
              onPress={() => {
                chooseAddress(id);
                sheet.closeSheet();
              }}
            />
          </Card>
        ))}
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('address.editSelected')}
          onPress={() => sheet.closeSheet(editAddress)}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t('address.add')}
          onPress={() => sheet.closeSheet(addAddress)}
        />
      </Sheet>
    </>
  );
}
