import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { collapseLineBreaks } from 'wislet-client/text';
import type { Post } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Card, Column, Row } from '../../components/ui/layout';
import { Paragraph } from '../../components/ui/Paragraph';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenProduct } from '../../navigation/actions';
import { useLikePostMutation } from '../../queries/posts';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { PostHeader } from './PostHeader';
import { PostPhoto } from './PostPhoto';

interface PostCardProps {
  post: Post;
  /** Called when the shopper deletes the post or blocks its author. */
  onRemoved?: () => void;
}

export const PostCard = memo(function PostCard({ post, onRemoved }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getProductNames = useProductNames();
  const { formatPrice } = useFormatters();
  const openProduct = useOpenProduct();
  const { mutate: setLiked } = useLikePostMutation(post.id);
  const { product } = post;
  const productTitle = getProductNames(product).fullName;

  return (
    <Card gap="none" style={styles.card}>
      <PostHeader post={post} onRemoved={onRemoved} />
      {post.photoUrl === null ? (
        <RemoteImage url={product.imageUrl} size="large" style={styles.productPhoto} />
      ) : (
        <PostPhoto url={post.photoUrl} />
      )}
      <Touchable label={productTitle} onPress={() => openProduct(product)} style={styles.productTag}>
        <Icon name="tag-outline" size={18} color="primary" />
        <AppText variant="label" numberOfLines={1} isFlexible>
          {productTitle}
        </AppText>
        <AppText variant={product.active ? 'priceSmall' : 'caption'}>
          {product.active ? formatPrice(product.priceUsd) : t('product.unavailable')}
        </AppText>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </Touchable>
      <Column gap="none" style={styles.footer}>
        <Row gap="sm">
          <Touchable
            label={t(post.isLiked ? 'social.unlike' : 'social.like')}
            aria-valuetext={String(post.likeCount)}
            requiresConnection
            onPress={() => setLiked(!post.isLiked)}
            style={styles.counter}
          >
            <Icon
              name={post.isLiked ? 'heart' : 'heart-outline'}
              size={24}
              color={post.isLiked ? 'accent' : 'text'}
            />
            <AppText variant="bodyStrong">{post.likeCount}</AppText>
          </Touchable>
          <Touchable
            label={t('social.comments')}
            aria-valuetext={String(post.commentCount)}
            onPress={() => navigation.navigate('Post', { postId: post.id })}
            style={styles.counter}
          >
            <Icon name="comment-outline" />
            <AppText variant="bodyStrong">{post.commentCount}</AppText>
          </Touchable>
        </Row>
        {post.caption !== '' && <Paragraph text={collapseLineBreaks(post.caption)} style={styles.caption} />}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  productPhoto: { aspectRatio: 1.15 },
  productTag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.control,
    minHeight: sizes.touchTarget,
  },
  caption: { paddingBottom: spacing.md },
});
