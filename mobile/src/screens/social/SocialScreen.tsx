import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostFeed } from 'wislet-client/types';
import { SignInRequired } from '../../components/SignInRequired';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { useIsSignedIn } from '../../context/ServicesContext';
import type { TabScreenProps } from '../../navigation/types';
import { usePostListQuery } from '../../queries/posts';
import { PostList } from './PostList';
import { SuggestedShoppers } from './SuggestedShoppers';

const FEEDS: PostFeed[] = ['discover', 'following'];

function SocialFeed({ onCreatePost }: { onCreatePost: () => void }): ReactElement {
  const { t } = useTranslation();
  const [feed, setFeed] = useState<PostFeed>('discover');
  const postsQuery = usePostListQuery({ feed });

  const header = useMemo(
    () => (
      <Column>
        <Row gap="sm">
          {FEEDS.map((name) => (
            <Chip
              key={name}
              label={t(`social.feeds.${name}`)}
              isSelected={name === feed}
              onPress={() => setFeed(name)}
            />
          ))}
        </Row>
        {feed === 'following' && <SuggestedShoppers />}
      </Column>
    ),
    [feed, t],
  );
  const emptyAction =
    feed === 'discover'
      ? { label: t('social.writeFirstPost'), onPress: onCreatePost }
      : { label: t('social.explorePosts'), onPress: (): void => setFeed('discover') };

  return (
    <PostList
      query={postsQuery}
      header={header}
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('social.emptyTitle')}
          message={t(`social.emptyMessages.${feed}`)}
          action={emptyAction}
        />
      }
    />
  );
}

export function SocialScreen({ navigation }: TabScreenProps<'Social'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  function chooseProduct(): void {
    navigation.navigate('ChooseProduct');
  }

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Social')}>
          {isSignedIn && (
            <IconButton
              icon="plus"
              tone="solidPrimary"
              label={t('social.newPost')}
              requiresConnection
              onPress={chooseProduct}
            />
          )}
        </TabHeader>
      }
    >
      {isSignedIn ? (
        <SocialFeed onCreatePost={chooseProduct} />
      ) : (
        <SignInRequired icon="account-group-outline" message={t('social.signInMessage')} />
      )}
    </Screen>
  );
}
