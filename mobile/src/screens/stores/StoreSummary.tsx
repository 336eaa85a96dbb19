import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseLineBreaks } from 'wislet-client/text';
import type { Store } from 'wislet-client/types';
import { FollowButton } from '../../components/FollowButton';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card, Column, Row } from '../../components/ui/layout';
import { Paragraph } from '../../components/ui/Paragraph';
import { useFormatters } from '../../i18n/useFormatters';
import { useFollowedStoresQuery, useFollowStoreMutation } from '../../queries/stores';

export function StoreSummary({ store, isSelling }: { store: Store; isSelling: boolean }): ReactElement {
  const { t } = useTranslation();
  const { joinFacts, formatCountry } = useFormatters();
  const isFollowed = useFollowedStoresQuery().data?.some(({ id }) => id === store.id) ?? false;
  const { mutate: setFollowed } = useFollowStoreMutation(store);

  return (
    <Card>
      <Row>
        <Avatar name={store.name} imageUrl={store.logoUrl} size={64} />
        <Column gap="none" isFlexible>
          <AppText variant="title" role="heading">
            {store.name}
          </AppText>
          <AppText color="textMuted">
            {joinFacts([
              formatCountry(store.country),
              t('common.followerCount', { count: store.followerCount }),
            ])}
          </AppText>
        </Column>
      </Row>
      {store.description !== '' && <Paragraph text={collapseLineBreaks(store.description)} />}
      {isSelling && (store.isLocal || store.maxLeadTimeDays !== null) && (
        <Row gap="sm" isWrapping>
          {store.isLocal && <Badge icon="map-marker-outline" label={t('stores.local')} />}
          {store.maxLeadTimeDays !== null && (
            <Badge icon="truck-outline" label={t('stores.arrivesWithin', { count: store.maxLeadTimeDays })} />
          )}
        </Row>
      )}
      <FollowButton isFollowed={isFollowed} onChange={setFollowed} />
    </Card>
  );
}
