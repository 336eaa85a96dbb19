import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';

export const PHOTO_TILE_SIZE = 88;

interface PickedPhotoProps {
  uri: string;
  isRejected: boolean;
  onRemove: () => void;
}

/** A local photo that has not been sent yet. */
export function PickedPhoto({ uri, isRejected, onRemove }: PickedPhotoProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.tile}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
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
      <IconButton
        icon="close"
        tone="surface"
        shape="small"
        label={t('photos.removePhoto')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.placeholder,
  },
  rejection: {
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.accent,
  },
});
