import { Avatar, Box, Divider, Link, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { removePost, restorePost } from 'wislet-client/api';
import { collapseLineBreaks } from 'wislet-client/text';
import { formatDateTime } from 'wislet-client/time';
import type { ReportedPost } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { UserText } from '../../components/UserText';
import { formatCount, formatShopperName, getPreferredText } from '../../domain/formats';

function PostContent({ post }: { post: ReportedPost }): ReactElement {
  return (
    <Stack direction="row" spacing={2}>
      {post.photoUrl && (
        <Link href={post.photoUrl} target="_blank">
          <Avatar
            variant="rounded"
            src={`${post.photoUrl}?size=medium`}
            alt="The post's photo"
            sx={{ width: 160, height: 160 }}
          />
        </Link>
      )}
      <Stack spacing={1.5} sx={{ alignItems: 'start' }}>
        <ItemLabel
          title={formatShopperName(post.author)}
          to={`/shoppers/${post.authorId}`}
          details={[formatDateTime(post.createdAt)]}
        />
        <UserText text={collapseLineBreaks(post.caption)} />
        <ItemLabel
          imageUrl={post.product.imageUrl}
          title={getPreferredText(post.product.title)}
          to={`/products/${post.productId}`}
          details={[post.product.store.name]}
        />
      </Stack>
    </Stack>
  );
}

function PostReview({ post }: { post: ReportedPost }): ReactElement {
  const path = { id: post.id };

  return (
    <Stack spacing={1.5} sx={{ alignItems: 'start' }}>
      <StatusChip
        label={`${post.hidden ? 'Hidden' : 'Still visible'} · ${formatCount(post.reports.length, 'report')}`}
        tone={post.hidden ? 'error' : 'warning'}
      />
      {post.reports.map(({ id, reason, reporterName, createdAt }) => (
        <ItemLabel key={id} title={reason} details={[reporterName, formatDateTime(createdAt)]} />
      ))}
      <Stack direction="row" spacing={1.5}>
        <DialogButton
          label="Remove post"
          color="error"
          title="Remove this post?"
          message="Its photo, likes and comments are deleted, and its author is told. This cannot be undone."
          initialValues={{}}
          onSubmit={() => removePost({ path }).then(() => 'Post removed.')}
        />
        <ActionButton
          label={post.hidden ? 'Restore post' : 'Dismiss reports'}
          onClick={() =>
            restorePost({ path }).then(() => 'The post is visible and its reports are dismissed.')
          }
        />
      </Stack>
    </Stack>
  );
}

function ReportedPosts(): ReactElement {
  const { data: posts = [] } = useListContext<ReportedPost>();

  return (
    <Stack divider={<Divider />}>
      {posts.map((post) => (
        <Box key={post.id} component="article" sx={{ padding: 2.5 }}>
          <Columns weights={[2, 1]}>
            <PostContent post={post} />
            <PostReview post={post} />
          </Columns>
        </Box>
      ))}
    </Stack>
  );
}

export function ReportedPostsPage(): ReactElement {
  return (
    <Page title="Reported posts" subtitle="Reports from three shoppers hide a post until you review it">
      <ResourceList emptyMessage="No post is waiting for review.">
        <ReportedPosts />
      </ResourceList>
    </Page>
  );
}
