import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressFields } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';

export function AddressLines({ address }: { address: AddressFields }): ReactElement {
  const { t } = useTranslation();
  const { joinFacts, formatPhone } = useFormatters();
  const { recipientName, governorate, city, street, building, floor, landmark, phone } = address;
  const lines = [
    [building, floor && t('address.floorNumber', { floor }), street],
    [landmark, city, t(`governorates.${governorate}`)],
    [recipientName],
    [formatPhone(phone)],
  ];

  return (
    <Column gap="none">
      {lines.map((facts, index) => (
        <AppText key={index} color="textMuted">
          {joinFacts(facts)}
        </AppText>
      ))}
    </Column>
  );
}
