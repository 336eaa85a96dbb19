import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../components/ui/layout';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { useFeedQuery } from '../../queries/products';
import { radii } from '../../theme/tokens';

const MIN_WINDOW_HEIGHT = 700;
const TILE_HEIGHTS = [160, 200, 160];

/** Shows the first images of the feed query, which Home shares. A short screen omits it, as does an empty shop. */
export function ProductCollage(): ReactElement | null {
  const products = useFeedQuery().data;

  const isShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT;
  const hasTooFewProducts = products !== undefined && products.length < TILE_HEIGHTS.length;

  return isShort || hasTooFewProducts ? null : (
    <Row gap="sm" aria-hidden>
      {TILE_HEIGHTS.map((height, index) => (
        <RemoteImage
          key={index}
          url={products?.[index]?.imageUrl ?? null}
          size="medium"
          style={[styles.tile, { height }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.sheet },
});
