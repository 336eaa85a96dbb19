import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { GetPublicImageData } from 'wislet-client/types';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../theme/tokens';
import { Icon } from './Icon';
import { useImageRetry } from './useImageRetry';

const PRIVATE_URL_PREFIX = '/media/private/';

type ImageSize = NonNullable<NonNullable<GetPublicImageData['query']>['size']>;

interface RemoteImageProps {
  /** A media path from the API; null shows a placeholder. */
  url: string | null;
  size: ImageSize;
  /** A smaller size, already cached, to show while size loads. */
  previewSize?: ImageSize;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
}

export function RemoteImage({
  url,
  size,
  previewSize,
  contentFit = 'cover',
  style,
}: RemoteImageProps): ReactElement {
  const { apiUrl, sessionStore } = useServices();
  const { retryCount, handleError } = useImageRetry();
  const isPrivate = url?.startsWith(PRIVATE_URL_PREFIX);
  const headers = isPrivate
    ? { Authorization: `Bearer ${sessionStore.getTokens()?.accessToken ?? ''}` }
    : undefined;

  return (
    <View style={[styles.frame, style]}>
      {url === null ? (
        <Icon name="package-variant-closed" size={size === 'small' ? 24 : 48} color="borderStrong" />
      ) : (
        <Image
          key={retryCount}
          source={{ uri: `${apiUrl}${url}?size=${size}`, headers }}
          placeholder={previewSize && { uri: `${apiUrl}${url}?size=${previewSize}` }}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy={isPrivate ? 'none' : 'memory-disk'}
          transition={120}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
});
