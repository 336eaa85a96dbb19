import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { Avatar } from '../ui/Avatar';
import { LinkRow } from '../ui/ListRow';

export function StoreRow({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinFacts, formatCountry } = useFormatters();

  return (
    <LinkRow
      title={store.name}
      subtitle={joinFacts([
        formatCountry(store.country),
        t('common.followerCount', { count: store.followerCount }),
      ])}
      start={<Avatar name={store.name} imageUrl={store.logoUrl} />}
      onPress={() => navigation.navigate('Store', { storeId: store.id })}
    />
  );
}
