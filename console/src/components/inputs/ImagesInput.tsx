import { AddPhotoAlternateOutlined, DeleteOutline, StarOutline } from '@mui/icons-material';
import { Avatar, Button, IconButton, Stack, Tooltip } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useController, useFormContext } from 'react-hook-form';
import { uploadImage } from 'wislet-client/api';

const TILE_SIZE = { width: 120, height: 120 };

interface ImagesValues {
  images: string[];
}

/** Edits the form's `images`. A file is uploaded when it is picked; a new logo replaces the old one. */
export function ImagesInput({ purpose }: { purpose: 'product' | 'logo' }): ReactElement {
  const notify = useNotify();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const { getValues } = useFormContext<ImagesValues>();
  const { value: urls, onChange: setUrls } = useController<ImagesValues, 'images'>({ name: 'images' }).field;
  const isLogo = purpose === 'logo';
  const upload = useMutation({
    async mutationFn(files: File[]) {
      for (const file of files) {
        const { url } = (await uploadImage({ body: { purpose, file } })).data;
        setUrls(isLogo ? [url] : [...getValues('images'), url]);
      }
    },
    onError: (error) => notify(error.message, { type: 'error' }),
  });

  return (
    <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap' }}>
      {urls.map((url, index) => (
        <Stack key={url} sx={{ alignItems: 'center' }}>
          <Avatar variant="rounded" src={`${url}?size=medium`} alt={`Image ${index + 1}`} sx={TILE_SIZE} />
          <div>
            {index > 0 && (
              <Tooltip title="Use as the cover">
                <IconButton onClick={() => setUrls([url, ...urls.toSpliced(index, 1)])}>
                  <StarOutline />
                </IconButton>
              </Tooltip>
            )}
            <Tooltip title="Remove the image">
              <IconButton onClick={() => setUrls(urls.toSpliced(index, 1))}>
                <DeleteOutline />
              </IconButton>
            </Tooltip>
          </div>
        </Stack>
      ))}
      <Button
        variant="outlined"
        loading={upload.isPending}
        onClick={() => fileInputRef.current?.click()}
        sx={{ ...TILE_SIZE, flexDirection: 'column', borderStyle: 'dashed' }}
      >
        <AddPhotoAlternateOutlined />
        {isLogo ? 'Choose logo' : 'Add images'}
      </Button>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp,image/gif,image/avif"
        multiple={!isLogo}
        onChange={({ target }) => {
          upload.mutate([...(target.files ?? [])]);
          // Lets the operator pick the same file again after a failure.
          target.value = '';
        }}
      />
    </Stack>
  );
}
