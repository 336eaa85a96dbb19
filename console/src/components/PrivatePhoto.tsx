import { BrokenImageOutlined } from '@mui/icons-material';
import { Avatar, Box, ButtonBase, Dialog, Skeleton } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getPrivateImage } from 'wislet-client/api';

const THUMBNAIL_SIZE = { width: 96, height: 96 };

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** A support photo needs the bearer token, which an img element cannot send. */
export function PrivatePhoto({ url }: { url: string }): ReactElement {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const key = url.slice(url.lastIndexOf('/') + 1);
  const { data: dataUrl, isPending } = useQuery({
    queryKey: ['private-photos', key],
    queryFn: async () => readDataUrl((await getPrivateImage({ path: { key } })).data),
    staleTime: 'static',
    gcTime: 0,
  });

  if (isPending) {
    return <Skeleton variant="rounded" {...THUMBNAIL_SIZE} />;
  }
  return (
    <>
      <ButtonBase
        aria-label="Enlarge the photo"
        disabled={dataUrl === undefined}
        onClick={() => setIsEnlarged(true)}
      >
        <Avatar variant="rounded" src={dataUrl} alt="" sx={THUMBNAIL_SIZE}>
          <BrokenImageOutlined />
        </Avatar>
      </ButtonBase>
      <Dialog open={isEnlarged} maxWidth="lg" onClose={() => setIsEnlarged(false)}>
        <Box
          component="img"
          src={dataUrl}
          alt="The shopper's photo"
          sx={{ maxHeight: '85vh', objectFit: 'contain' }}
        />
      </Dialog>
    </>
  );
}
