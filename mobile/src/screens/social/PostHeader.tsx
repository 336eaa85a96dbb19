import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from 'wislet-client/types';
import { FollowButton } from '../../components/FollowButton';
import { Avatar } from '../../components/ui/Avatar';
import { Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { useSession } from '../../context/ServicesContext';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useFollowShopperMutation } from '../../queries/shoppers';
import { spacing } from '../../theme/tokens';
import { ContentMenu } from './ContentMenu';
import { DeletePostButton } from './DeletePostButton';

export function PostHeader({ post, onRemoved }: { post: Post; onRemoved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShopperName } = useFormatters();
  const { formatAge } = useDateFormatters();
  const { mutate: setFollowed } = useFollowShopperMutation(post.authorId);
  const isCramped = useIsCramped();
  const isOwn = useSession().userId === post.authorId;
  const name = formatShopperName(post.author);

  return (
    <Row gap="none" style={styles.header}>
      <Touchable
        label={name}
        onPress={() => navigation.navigate('Shopper', { shopperId: post.authorId })}
        style={styles.author}
      >
        <ListRow
          start={!isCramped && <Avatar name={name} />}
          title={name}
          subtitle={post.hidden ? t('social.underReview') : formatAge(post.createdAt)}
        />
      </Touchable>
      {!isOwn && !post.author.isFollowed && (
        <FollowButton isCompact isFollowed={false} onChange={setFollowed} />
      )}
      {isOwn ? (
        <DeletePostButton postId={post.id} onDeleted={onRemoved} />
      ) : (
        <ContentMenu kind="post" contentId={post.id} author={post.author} onBlocked={onRemoved} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: 10 },
  author: { flex: 1 },
});
