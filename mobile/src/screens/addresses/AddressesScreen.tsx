import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '../../components/order/AddressCard';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextLink } from '../../components/ui/TextLink';
import type { ScreenProps } from '../../navigation/types';
import { useAddressesQuery } from '../../queries/addresses';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactElement {
  const { t } = useTranslation();
  const addressesQuery = useAddressesQuery();
  const addAction = { label: t('address.add'), onPress: (): void => navigation.navigate('AddressForm', {}) };

  return (
    <Screen
      header={<ScreenHeader title={t('address.title')} />}
      footer={Boolean(addressesQuery.data?.length) && <Button icon="plus" {...addAction} />}
    >
      <QueryBoundary query={addressesQuery}>
        {(addresses) => (
          <ScrollContent onRefresh={addressesQuery.refetch}>
            {addresses.length === 0 && (
              <EmptyState
                icon="map-marker-outline"
                title={t('address.emptyTitle')}
                message={t('address.emptyMessage')}
                action={addAction}
              />
            )}
            {addresses.map((address) => (
              <AddressCard
                key={address.id}
                title={address.city}
                address={address}
                badge={address.isDefault && <Badge label={t('address.default')} />}
              >
                <TextLink
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('AddressForm', { address })}
                />
              </AddressCard>
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
