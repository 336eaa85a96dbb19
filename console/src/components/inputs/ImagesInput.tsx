import { AddPhotoAlternateOutlined, DeleteOutline, StarOutline } from '@mui/icons-material';
import { Avatar, Button, CircularProgress, IconButton, Stack, Tooltip } from '@mui/material';
import { useRef, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ConflictField } from '../forms/ConflictField';
import { Notice } from '../Notice';
import { useImageUploads } from './useImageUploads';

const TILE_SIZE = { width: 120, height: 120 };

interface ImagesValues {
  images: string[];
  logoUrl: string | null;
}

function listUrls(value: ImagesValues[keyof ImagesValues]): string[] {
  return [value ?? []].flat();
}

function renderThumbnails(value: string | string[]): ReactElement {
  return (
    <Stack component="span" direction="row" spacing={0.75} sx={{ flexWrap: 'wrap', paddingBlock: 0.5 }}>
      {listUrls(value).map((url) => (
        <Avatar
          key={url}
          component="span"
          variant="rounded"
          src={`${url}?size=small`}
          alt=""
          sx={{ width: 56, height: 56 }}
        />
      ))}
    </Stack>
  );
}

/** Edits the form's `images`, or for a logo its `logoUrl`. A file is uploaded when it is picked. */
export function ImagesInput({ purpose }: { purpose: 'product' | 'logo' }): ReactElement {
  const isLogo = purpose === 'logo';
  const fileInputRef = useRef<HTMLInputElement>(null);
  const { getValues } = useFormContext<ImagesValues>();
  const { field, fieldState } = useController<ImagesValues, keyof ImagesValues>({
    name: isLogo ? 'logoUrl' : 'images',
  });
  const { name, value, onChange } = field;
  const urls = listUrls(value);
  const { uploadFiles, remainingCount, failures } = useImageUploads(purpose, (url) =>
    onChange(isLogo ? url : [...getValues('images'), url]),
  );

  return (
    <ConflictField source={name} renderValue={renderThumbnails}>
      <Stack spacing={1.5}>
        {failures.map(({ fileName, message }, index) => (
          <Notice key={index} tone="error">
            <strong>
              <bdi>{fileName}</bdi> was not added.
            </strong>{' '}
            {message}
          </Notice>
        ))}
        {fieldState.error && (
          <Notice tone="error">{fieldState.error.message ?? 'An image has expired. Add it again.'}</Notice>
        )}
        <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap' }}>
          {urls.map((url, index) => (
            <Stack key={url} sx={{ alignItems: 'center' }}>
              <Avatar
                variant="rounded"
                src={`${url}?size=medium`}
                alt={`Image ${index + 1}`}
                sx={TILE_SIZE}
              />
              <div>
                {index > 0 && (
                  <Tooltip title="Use as the cover">
                    <IconButton onClick={() => onChange([url, ...urls.toSpliced(index, 1)])}>
                      <StarOutline />
                    </IconButton>
                  </Tooltip>
                )}
                <Tooltip title="Remove the image">
                  <IconButton onClick={() => onChange(isLogo ? null : urls.toSpliced(index, 1))}>
                    <DeleteOutline />
                  </IconButton>
                </Tooltip>
              </div>
            </Stack>
          ))}
          <Button
            variant="outlined"
            disabled={remainingCount > 0}
            onClick={() => fileInputRef.current?.click()}
            sx={{
              ...TILE_SIZE,
              flexDirection: 'column',
              borderStyle: 'dashed',
              '&:disabled': { color: 'text.secondary' },
            }}
          >
            {remainingCount > 0 ? (
              <>
                <CircularProgress size={24} aria-label="Uploading" />
                {remainingCount} left
              </>
            ) : (
              <>
                <AddPhotoAlternateOutlined />
                {isLogo ? 'Choose logo' : 'Add images'}
              </>
            )}
          </Button>
        </Stack>
      </Stack>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp,image/gif,image/avif"
        multiple={!isLogo}
        onChange={({ target }) => {
          uploadFiles([...(target.files ?? [])]);
          // Lets the operator pick the same file again after a failure.
          target.value = '';
        }}
      />
    </ConflictField>
  );
}
