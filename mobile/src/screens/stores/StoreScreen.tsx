import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { GridSkeleton } from '../../components/product/ProductGrid';
import { ShareButton } from '../../components/ShareButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenSkeleton } from '../../components/ui/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { useStoreQuery } from '../../queries/stores';
import { StoreProducts } from './StoreProducts';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useStoreQuery(storeId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('stores.store')}>
          {storeQuery.data && <ShareButton title={storeQuery.data.name} path={`stores/${storeId}`} />}
          <CartButton />
        </ScreenHeader>
      }
    >
      <QueryBoundary
        query={storeQuery}
        skeleton={
          <ScreenSkeleton>
            <GridSkeleton />
          </ScreenSkeleton>
        }
      >
        {(store) => <StoreProducts key={store.id} store={store} onRefresh={storeQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
