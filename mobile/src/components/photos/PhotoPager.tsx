import type { ImageContentFit } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useDirection } from '../../i18n/useLocale';
import { spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { RemoteImage } from '../ui/RemoteImage';
import { Touchable } from '../ui/Touchable';

const PRELOADED_PAGE_COUNT = 1;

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

/**
 * The scroll view is always left-to-right, and Arabic reverses its pages, so an offset means the same on every
 * platform. A FlatList would interpret offsets by I18nManager.isRTL, which can disagree with the layout.
 */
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
  const scrollViewRef = useRef<ScrollView>(null);
  const isRtl = useDirection() === 'rtl';
  const lastIndex = imageUrls.length - 1;

  function getPageOffset(index: number): { x: number; y: number } {
    return { x: width * (isRtl ? lastIndex - index : index), y: 0 };
  }

  function trackVisiblePage(offsetX: number): void {
    const indexFromLeft = Math.max(0, Math.min(Math.round(offsetX / width), lastIndex));
    setPageIndex(isRtl ? lastIndex - indexFromLeft : indexFromLeft);
  }

  return (
    <View style={{ height }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentOffset={getPageOffset(initialIndex)}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ ...getPageOffset(pageIndex), animated: false })
        }
        onScroll={({ nativeEvent }) => trackVisiblePage(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        style={{ direction: 'ltr' }}
        contentContainerStyle={isRtl && styles.reversed}
      >
        {imageUrls.map((url, index) => (
          <Touchable key={index} label={pressLabel} onPress={() => onPress(index)} style={{ width, height }}>
            {Math.abs(index - pageIndex) <= PRELOADED_PAGE_COUNT && (
              <RemoteImage
                url={url}
                size="large"
                previewSize={hasPreview ? 'medium' : undefined}
                contentFit={contentFit}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Touchable>
        ))}
      </ScrollView>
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
  reversed: { flexDirection: 'row-reverse' },
  counter: { position: 'absolute', bottom: spacing.md, end: spacing.screen },
});
