import { ImageOutlined } from '@mui/icons-material';
import { Avatar, Box, Stack, Typography } from '@mui/material';
import { Fragment, type MouseEvent, type ReactElement } from 'react';
import { Link } from 'react-admin';

interface ItemLabelProps {
  title: string;
  /** Makes the title a link. */
  to?: string;
  /** Shown under the title, each in its own direction. Empty ones are left out. */
  details?: (string | null)[];
  /** null shows a placeholder; omit it for no image. */
  imageUrl?: string | null;
}

export function ItemLabel({ title, to, details = [], imageUrl }: ItemLabelProps): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      {imageUrl !== undefined && (
        <Avatar
          variant="rounded"
          alt=""
          src={imageUrl === null ? undefined : `${imageUrl}?size=small`}
          sx={{ width: 44, height: 44, color: 'info.main', backgroundColor: 'info.light' }}
        >
          <ImageOutlined fontSize="small" />
        </Avatar>
      )}
      <Box sx={{ minWidth: 0, maxWidth: 480, overflowWrap: 'break-word' }}>
        <Typography variant="subtitle2" component="div">
          <bdi>
            {to === undefined ? (
              title
            ) : (
              // A table row would handle the same click and navigate a second time.
              <Link to={to} color="textPrimary" onClick={(event: MouseEvent) => event.stopPropagation()}>
                {title}
              </Link>
            )}
          </bdi>
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {details.filter(Boolean).map((detail, index) => (
            <Fragment key={index}>
              {index > 0 && ' · '}
              <bdi>{detail}</bdi>
            </Fragment>
          ))}
        </Typography>
      </Box>
    </Stack>
  );
}
