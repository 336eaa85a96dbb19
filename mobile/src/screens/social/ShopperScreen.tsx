import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopperProfile } from 'wislet-client/types';
import { FollowButton } from '../../components/FollowButton';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card, Column, Row } from '../../components/ui/layout';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSession } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { usePostListQuery } from '../../queries/posts';
import { useFollowShopperMutation, useShopperQuery } from '../../queries/shoppers';
import { ContentMenu } from './ContentMenu';
import { PostList } from './PostList';

const COUNT_NAMES = ['postCount', 'followerCount', 'followingCount'] as const;

function ShopperCard({ shopper }: { shopper: ShopperProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormatters().formatShopperName(shopper);
  const { mutate: setFollowed } = useFollowShopperMutation(shopper.id);
  const isSelf = useSession().userId === shopper.id;

  return (
    <Card>
      <Row>
        <Avatar name={name} size={56} />
        <AppText variant="heading" role="heading" isFlexible>
          {name}
        </AppText>
        {!isSelf && (
          <ContentMenu
            kind="profile"
            contentId={shopper.id}
            author={shopper}
            onBlocked={() => navigation.goBack()}
          />
        )}
      </Row>
      <Row>
        {COUNT_NAMES.map((countName) => (
          <Column key={countName} gap="none" align="center" isFlexible accessible>
            <AppText variant="price">{shopper[countName]}</AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {t(`social.counts.${countName}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {!isSelf && <FollowButton isFollowed={shopper.isFollowed} onChange={setFollowed} />}
    </Card>
  );
}

export function ShopperScreen({ navigation, route }: ScreenProps<'Shopper'>): ReactElement {
  const { t } = useTranslation();
  const { shopperId } = route.params;
  const shopperQuery = useShopperQuery(shopperId);
  const postsQuery = usePostListQuery({ authorId: shopperId });
  const isSelf = useSession().userId === shopperId;
  const emptyAction = isSelf
    ? { label: t('social.writeFirstPost'), onPress: (): void => navigation.navigate('ChooseProduct') }
    : {
        label: t('social.explorePosts'),
        onPress: (): void => navigation.popTo('Tabs', { screen: 'Social' }),
      };

  return (
    <Screen header={<ScreenHeader title={t(isSelf ? 'social.myPosts' : 'social.shopper')} />}>
      <QueryBoundary query={shopperQuery}>
        {(shopper) => (
          <PostList
            query={postsQuery}
            onRefresh={shopperQuery.refetch}
            header={<ShopperCard shopper={shopper} />}
            emptyState={
              <EmptyState
                icon="image-multiple-outline"
                title={t('social.emptyTitle')}
                message={t(isSelf ? 'social.emptyMessages.own' : 'social.emptyMessages.shopper')}
                action={emptyAction}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
