import type { ReactElement } from 'react';
import type { Locale, User } from 'wislet-client/types';
import { FactList } from '../../components/FactList';
import { PhoneLink } from '../../components/PhoneLink';

const LANGUAGE_NAMES: Record<Locale, string> = { ar: 'Arabic', en: 'English' };

export function ShopperContact({
  email,
  phone,
  locale,
}: Pick<User, 'email' | 'phone' | 'locale'>): ReactElement {
  return (
    <FactList
      facts={{ Email: email, Phone: phone && <PhoneLink phone={phone} />, Language: LANGUAGE_NAMES[locale] }}
    />
  );
}
