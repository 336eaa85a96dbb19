import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteImage } from '../ui/RemoteImage';
import { Touchable } from '../ui/Touchable';

interface EnlargeablePhotoProps extends ComponentProps<typeof RemoteImage> {
  url: string;
  /** The photos that the enlarged view pages through. It includes url. */
  albumUrls?: string[];
}

export function EnlargeablePhoto({
  url,
  albumUrls = [url],
  ...imageProps
}: EnlargeablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('photos.enlarge')}
      onPress={() =>
        navigation.navigate('ProductPhotos', { imageUrls: albumUrls, initialIndex: albumUrls.indexOf(url) })
      }
    >
      <RemoteImage {...imageProps} url={url} />
    </Touchable>
  );
}
