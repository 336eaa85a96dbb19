import type { ReactElement } from 'react';
import type { Post } from 'wislet-client/types';
import { Card, Row } from '../../components/ui/layout';
import { PagedList, type PagedListProps } from '../../components/ui/PagedList';
import { Skeleton } from '../../components/ui/Skeleton';
import { radii } from '../../theme/tokens';
import { PostCard } from './PostCard';

function PostSkeleton(): ReactElement {
  return (
    <Card>
      <Row>
        <Skeleton width={40} height={40} borderRadius={radii.pill} />
        <Skeleton width="45%" height={16} />
      </Row>
      <Skeleton aspectRatio={1.15} />
      <Skeleton width="80%" height={16} />
    </Card>
  );
}

function renderPost(post: Post): ReactElement {
  return <PostCard post={post} />;
}

export function PostList(
  props: Pick<PagedListProps<Post>, 'query' | 'header' | 'emptyState' | 'onRefresh'>,
): ReactElement {
  return <PagedList {...props} initialRowCount={2} skeleton={<PostSkeleton />} renderItem={renderPost} />;
}
