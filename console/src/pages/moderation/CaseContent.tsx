import { Avatar, Link, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { collapseLineBreaks } from 'wislet-client/text';
import type { ContentKind, ModerationCase } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { UserText } from '../../components/UserText';
import { formatAge } from '../../domain/dates';
import { formatShopperName, getPreferredText } from '../../domain/formats';

const KIND_NAMES: Record<ContentKind, string> = {
  post: 'Post',
  comment: 'Comment',
  review: 'Review',
  profile: 'Profile name',
  answer: 'AI answer to this shopper',
};
const CONTEXT_LABELS: Partial<Record<ContentKind, string>> = {
  comment: 'Under the post',
  review: 'Rating',
  answer: 'To the question',
};

export function CaseContent({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { kind, author, text, contextText, photoUrl, product, openedAt } = moderationCase;
  const photoUrls = photoUrl === null ? moderationCase.reviewPhotoUrls : [photoUrl];

  return (
    <Stack direction="row" spacing={2} sx={{ justifyContent: 'space-between' }}>
      <Stack spacing={1.5} sx={{ alignItems: 'start', minWidth: 0 }}>
        <ItemLabel
          title={formatShopperName(author)}
          to={`/shoppers/${author.id}`}
          details={[KIND_NAMES[kind], `Waiting for ${formatAge(openedAt)}`]}
        />
        <UserText text={collapseLineBreaks(text)} />
        {product && (
          <Stack spacing={1} sx={{ paddingInlineStart: 1.5, borderInlineStart: 2, borderColor: 'divider' }}>
            {contextText !== '' && (
              <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
                {CONTEXT_LABELS[kind]}: <bdi>{contextText}</bdi>
              </Typography>
            )}
            <ItemLabel
              imageUrl={product.imageUrl}
              title={getPreferredText(product.title)}
              to={`/products/${product.id}`}
              details={[product.store.name]}
            />
          </Stack>
        )}
      </Stack>
      <Stack spacing={1}>
        {photoUrls.map((url) => (
          <Link key={url} href={url} target="_blank">
            <Avatar
              variant="rounded"
              src={`${url}?size=medium`}
              alt="The shopper's photo"
              sx={{ width: 160, height: 160 }}
            />
          </Link>
        ))}
      </Stack>
    </Stack>
  );
}
