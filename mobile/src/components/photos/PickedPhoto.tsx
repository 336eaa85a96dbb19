import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMediaPath } from '../../domain/media';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { IconCircle } from '../ui/IconCircle';
import { RemoteImage } from '../ui/RemoteImage';
import { Touchable } from '../ui/Touchable';

export const PHOTO_TILE_SIZE = 88;

interface PickedPhotoProps {
  uri: string;
  isRejected: boolean;
  onRemove: () => void;
}

/** A photo in a form: one just picked, or one that the record already has. */
export function PickedPhoto({ uri, isRejected, onRemove }: PickedPhotoProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.tile}>
      {isMediaPath(uri) ? (
        <RemoteImage url={uri} size="small" style={StyleSheet.absoluteFill} />
      ) : (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
      {isRejected && (
        <View
          accessible
          role="img"
          aria-label={t('photos.rejected')}
          style={[StyleSheet.absoluteFill, styles.rejection]}
        >
          <IconCircle icon="alert-circle-outline" tone="solidAccent" size={28} />
        </View>
      )}
      <Touchable label={t('photos.removePhoto')} onPress={onRemove} style={styles.removeButton}>
        <IconCircle icon="close" tone="surface" size={24} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.placeholder,
  },
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  rejection: {
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.accent,
  },
});
