import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopperSummary } from 'wislet-client/types';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useBlockedShoppersQuery, useBlockShopperMutation } from '../../queries/shoppers';

function BlockedShopperCard({ shopper }: { shopper: ShopperSummary }): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatShopperName(shopper);
  const blockMutation = useBlockShopperMutation(shopper.id);

  return (
    <Card>
      <ListRow
        start={<Avatar name={name} />}
        title={name}
        end={
          <Button
            variant="secondary"
            isCompact
            label={t('social.unblock')}
            isLoading={blockMutation.isPending}
            requiresConnection
            onPress={() => blockMutation.mutate(false)}
          />
        }
      />
    </Card>
  );
}

function renderShopper(shopper: ShopperSummary): ReactElement {
  return <BlockedShopperCard shopper={shopper} />;
}

export function BlockedShoppersScreen({ navigation }: ScreenProps<'BlockedShoppers'>): ReactElement {
  const { t } = useTranslation();
  const blockedQuery = useBlockedShoppersQuery();

  return (
    <Screen header={<ScreenHeader title={t('social.blockedTitle')} />}>
      <PagedList
        query={blockedQuery}
        renderItem={renderShopper}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('social.noBlockedTitle')}
            message={t('social.noBlockedMessage')}
            action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
