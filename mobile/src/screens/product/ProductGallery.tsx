import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/tokens';

const MAX_WINDOW_HEIGHT_SHARE = 0.42;
const PLACEHOLDER_HEIGHT = 230;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

export function ProductGallery({ imageUrls }: { imageUrls: string[] }): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { width, height } = useWindowDimensions();
  const size = { width, height: Math.min(width, height * MAX_WINDOW_HEIGHT_SHARE) };
  const [pageIndex, setPageIndex] = useState(0);

  // Scroll offsets run in opposite directions on iOS and Android under RTL; viewability does not.
  const trackVisiblePage = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setPageIndex((currentIndex) => viewableItems[0]?.index ?? currentIndex);
  }, []);

  if (imageUrls.length === 0) {
    return <RemoteImage url={null} size="large" style={{ height: PLACEHOLDER_HEIGHT }} />;
  }
  return (
    <View style={size}>
      <FlatList
        horizontal
        pagingEnabled
        aria-label={t('product.photos')}
        data={imageUrls}
        renderItem={({ item }) => (
          <RemoteImage url={item} size="large" previewSize="medium" contentFit="contain" style={size} />
        )}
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
