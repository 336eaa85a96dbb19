import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { EnlargeablePhoto } from '../../components/photos/EnlargeablePhoto';
import { useServices } from '../../context/ServicesContext';

// A phone's portrait photo. A photo outside this range is letterboxed.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

async function measureAspectRatio(uri: string): Promise<number> {
  const image = await Image.loadAsync(uri);
  const aspectRatio = image.width / image.height;
  image.release();
  return aspectRatio;
}

/** Measures the thumbnail, which has the photo's proportions. */
function usePhotoAspectRatio(url: string): number | undefined {
  const thumbnailUri = `${useServices().apiUrl}${url}?size=small`;

  return useQuery({
    queryKey: ['photoAspectRatio', thumbnailUri],
    queryFn: () => measureAspectRatio(thumbnailUri),
    staleTime: 'static',
  }).data;
}

/** A shopper's own photo, never cropped. */
export function PostPhoto({ url }: { url: string }): ReactElement {
  const photoAspectRatio = usePhotoAspectRatio(url) ?? MIN_ASPECT_RATIO;
  const aspectRatio = Math.min(Math.max(photoAspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  return <EnlargeablePhoto url={url} size="large" contentFit="contain" style={{ aspectRatio }} />;
}
