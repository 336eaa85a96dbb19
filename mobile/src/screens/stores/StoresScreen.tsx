import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from 'wislet-client/types';
import { StoreRow } from '../../components/store/StoreRow';
import { Card, Column } from '../../components/ui/layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFollowedStoresQuery, useStoreListQuery } from '../../queries/stores';
import { EmptyShop } from '../home/EmptyShop';

function renderStore(store: Store): ReactElement {
  return (
    <Card key={store.id}>
      <StoreRow store={store} />
    </Card>
  );
}

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const storesQuery = useStoreListQuery();
  const followedStores = useFollowedStoresQuery().data ?? [];

  const followedSection = (
    <Column>
      <SectionHeader title={t('stores.followed')} />
      {followedStores.map(renderStore)}
      <SectionHeader title={t('stores.all')} />
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title={t('stores.title')} />}>
      <PagedList
        query={storesQuery}
        header={followedStores.length > 0 ? followedSection : undefined}
        renderItem={renderStore}
        emptyState={<EmptyShop />}
      />
    </Screen>
  );
}
