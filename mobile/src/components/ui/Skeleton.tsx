import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme/tokens';
import { Card, Column, Row } from './layout';

const PULSE_DURATION_MS = 800;

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

export function Skeleton(size: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, size, pulseStyle]} />;
}

/** Cards with a thumbnail and two lines, the shape of most lists. */
export function CardListSkeleton({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  return (
    <Column>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={56} height={56} />
            <Column gap="sm" isFlexible>
              <Skeleton width="70%" height={16} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

export function ScreenSkeleton({
  children = <CardListSkeleton cardCount={3} />,
}: PropsWithChildren): ReactElement {
  return (
    <Column style={styles.screen}>
      <Skeleton height={88} borderRadius={radii.card} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  block: { borderRadius: radii.image, backgroundColor: colors.border },
});
