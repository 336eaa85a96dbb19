import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropRegion, Size } from '../../domain/cropRegion';
import { sizes, spacing } from '../../theme/tokens';
import { CropFrame } from './CropFrame';

// Leaves room for the handles, and keeps them out of Android's back gesture at the screen's edges.
const HORIZONTAL_MARGIN = spacing.xxl;
const VERTICAL_MARGIN = sizes.touchTarget / 2;

interface PhotoCropperProps {
  uri: string;
  region: CropRegion;
  onChange: (region: CropRegion) => void;
}

function calculateDisplayedSize({ width, height }: Size, container: Size): Size {
  const scale = Math.min(
    (container.width - 2 * HORIZONTAL_MARGIN) / width,
    (container.height - 2 * VERTICAL_MARGIN) / height,
  );
  return { width: width * scale, height: height * scale };
}

export function PhotoCropper({ uri, region, onChange }: PhotoCropperProps): ReactElement {
  const { t } = useTranslation();
  const [containerSize, setContainerSize] = useState<Size>();
  const [imageSize, setImageSize] = useState<Size>();

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      <Image
        accessible
        accessibilityLabel={t('crop.photo')}
        source={{ uri }}
        contentFit="contain"
        onLoad={({ source }) => setImageSize(source)}
        style={styles.photo}
      />
      {containerSize && imageSize && (
        <CropFrame
          uri={uri}
          photoSize={calculateDisplayedSize(imageSize, containerSize)}
          region={region}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  photo: { flex: 1, marginHorizontal: HORIZONTAL_MARGIN, marginVertical: VERTICAL_MARGIN },
});
