import type { ImageContentFit } from 'expo-image';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { RemoteImage } from '../ui/RemoteImage';
import { Touchable } from '../ui/Touchable';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

interface PhotoPagerProps {
  imageUrls: string[];
  height: number;
  contentFit: ImageContentFit;
  initialIndex?: number;
  /** Whether the medium size is cached, and so can show while the large one loads. */
  hasPreview?: boolean;
  /** The accessible name of what a tap does. */
  pressLabel: string;
  onPress: (index: number) => void;
}

export function PhotoPager({
  imageUrls,
  height,
  contentFit,
  initialIndex = 0,
  hasPreview = true,
  pressLabel,
  onPress,
}: PhotoPagerProps): ReactElement {
  const { isolateText } = useFormatters();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);

  // Scroll offsets run in opposite directions on iOS and Android under RTL; viewability does not.
  const trackVisiblePage = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setPageIndex((currentIndex) => viewableItems[0]?.index ?? currentIndex);
  }, []);

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        data={imageUrls}
        renderItem={({ item, index }) => (
          <Touchable label={pressLabel} onPress={() => onPress(index)}>
            <RemoteImage
              url={item}
              size="large"
              previewSize={hasPreview ? 'medium' : undefined}
              contentFit={contentFit}
              style={{ width, height }}
            />
          </Touchable>
        )}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisiblePage}
      />
      {imageUrls.length > 1 && (
        <Badge
          tone="surface"
          label={isolateText(`${pageIndex + 1} / ${imageUrls.length}`)}
          style={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', bottom: spacing.md, end: spacing.screen },
});
