import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { RemoteImage } from '../../components/ui/RemoteImage';

const MAX_WINDOW_HEIGHT_SHARE = 0.42;
const PLACEHOLDER_HEIGHT = 230;

export function useGalleryHeight(imageUrls: string[]): number {
  const height = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  return imageUrls.length === 0 ? Math.min(height, PLACEHOLDER_HEIGHT) : height;
}

export function ProductGallery({ imageUrls }: { imageUrls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = useGalleryHeight(imageUrls);

  if (imageUrls.length === 0) {
    return <RemoteImage url={null} size="large" style={{ height }} />;
  }
  return (
    <PhotoPager
      imageUrls={imageUrls}
      height={height}
      contentFit="cover"
      pressLabel={t('product.viewPhoto')}
      onPress={(initialIndex) => navigation.navigate('ProductPhotos', { imageUrls, initialIndex })}
    />
  );
}
