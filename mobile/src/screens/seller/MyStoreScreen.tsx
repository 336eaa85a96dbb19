import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerStore } from 'wislet-client/types';
import { isInaccessible } from '../../api/problem';
import { ShareButton } from '../../components/ShareButton';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextLink } from '../../components/ui/TextLink';
import type { ScreenProps } from '../../navigation/types';
import { useNotificationPermissionPrompt } from '../../queries/notificationPermission';
import { useSellerStoreQuery } from '../../queries/sellerStore';

function StoreMenu({ store }: { store: SellerStore }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lineToPrepareCount, rejectedProductCount } = store;
  const isIncomplete = store.pickupAddress === '' || store.maxLeadTimeDays === null;
  useNotificationPermissionPrompt();

  return (
    <>
      <Card>
        <LinkRow
          start={<Avatar name={store.name} imageUrl={store.logoUrl} size={56} />}
          title={store.name}
          subtitle={t('seller.viewStore')}
          onPress={() => navigation.navigate('Store', { storeId: store.id })}
        />
      </Card>
      {store.isPaused && (
        <Notice tone="warning" icon="pause-circle-outline" message={t('seller.storePaused')}>
          <TextLink label={t('orders.contactSupport')} onPress={() => navigation.navigate('NewTicket', {})} />
        </Notice>
      )}
      <Card>
        <LinkRow
          start={
            <IconCircle icon="package-variant" tone={lineToPrepareCount > 0 ? 'solidAccent' : 'primary'} />
          }
          title={t('seller.orders.title')}
          subtitle={
            lineToPrepareCount > 0
              ? t('seller.orders.toPrepareCount', { lineCount: lineToPrepareCount })
              : t('seller.orders.emptyTitle')
          }
          onPress={() => navigation.navigate('SellerOrders')}
        />
        <LinkRow
          start={<IconCircle icon="tag-outline" tone={rejectedProductCount > 0 ? 'warning' : 'primary'} />}
          title={t('seller.products.title')}
          subtitle={
            rejectedProductCount > 0
              ? t('seller.products.rejectedCount', { productCount: rejectedProductCount })
              : t('seller.products.hint')
          }
          onPress={() => navigation.navigate('SellerProducts')}
        />
        <LinkRow
          start={<IconCircle icon="cash-multiple" />}
          title={t('seller.earnings.title')}
          subtitle={t('seller.earnings.hint')}
          onPress={() => navigation.navigate('SellerEarnings')}
        />
        <LinkRow
          start={<IconCircle icon="store-cog-outline" tone={isIncomplete ? 'warning' : 'primary'} />}
          title={t('seller.details.title')}
          subtitle={t(isIncomplete ? 'seller.details.incomplete' : 'seller.details.hint')}
          onPress={() => navigation.navigate('StoreDetails')}
        />
      </Card>
    </>
  );
}

export function MyStoreScreen({ navigation }: ScreenProps<'MyStore'>): ReactElement {
  const { t } = useTranslation();
  const storeQuery = useSellerStoreQuery();
  const store = isInaccessible(storeQuery.error) ? undefined : storeQuery.data;

  return (
    <Screen
      header={
        <ScreenHeader title={t('seller.title')}>
          {store && <ShareButton title={store.name} path={`stores/${store.id}`} />}
        </ScreenHeader>
      }
      footer={
        store && (
          <Button
            icon="camera-plus-outline"
            label={t('seller.products.add')}
            onPress={() => navigation.navigate('ProductForm')}
          />
        )
      }
    >
      <QueryBoundary query={storeQuery}>
        {(loadedStore) => (
          <ScrollContent onRefresh={storeQuery.refetch}>
            <StoreMenu store={loadedStore} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
