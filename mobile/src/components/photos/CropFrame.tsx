import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import {
  CROP_EDGES,
  FULL_REGION,
  moveRegion,
  resizeRegion,
  type CropEdge,
  type CropOffset,
  type CropRegion,
  type Size,
} from '../../domain/cropRegion';
import { colors, radii, sizes } from '../../theme/tokens';

const ACCESSIBILITY_STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const OPPOSITE_EDGES = { minX: 'maxX', maxX: 'minX', minY: 'maxY', maxY: 'minY' } as const;
const CORNERS: CropEdge[][] = [
  ['minX', 'minY'],
  ['maxX', 'minY'],
  ['minX', 'maxY'],
  ['maxX', 'maxY'],
];

interface CropFrameProps {
  uri: string;
  /** The displayed size of the photo, which is centred in the same parent. */
  photoSize: Size;
  region: CropRegion;
  onChange: (region: CropRegion) => void;
}

/** Positions a view by a translation from the centre. Right-to-left layout mirrors insets, but never a transform. */
function getRegionStyle({ minX, minY, maxX, maxY }: CropRegion, { width, height }: Size): ViewStyle {
  return {
    position: 'absolute',
    width: (maxX - minX) * width,
    height: (maxY - minY) * height,
    transform: [
      { translateX: ((minX + maxX - 1) / 2) * width },
      { translateY: ((minY + maxY - 1) / 2) * height },
    ],
  };
}

/** Returns the line of one edge, or the point where two meet. */
function collapseRegion(region: CropRegion, edges: CropEdge[]): CropRegion {
  return edges.reduce((result, edge) => ({ ...result, [OPPOSITE_EDGES[edge]]: region[edge] }), region);
}

/** Positions the whole photo inside the frame, by undoing the frame's translation. */
function getFramedPhotoStyle({ minX, minY, maxX, maxY }: CropRegion, photoSize: Size): ViewStyle {
  const x = (1 - minX - maxX) / 2;
  const y = (1 - minY - maxY) / 2;
  return getRegionStyle({ minX: x, minY: y, maxX: x + 1, maxY: y + 1 }, photoSize);
}

/** A drag moves the frame, an edge or a corner. A screen reader adjusts each edge like a slider. */
export function CropFrame({ uri, photoSize, region, onChange }: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  const [draggedRegion, setDraggedRegion] = useState<CropRegion>();
  const visibleRegion = draggedRegion ?? region;

  function createPanGesture(name: string, applyOffset: (offset: CropOffset) => CropRegion): PanGesture {
    const applyTranslation = (event: { translationX: number; translationY: number }): CropRegion =>
      applyOffset({ x: event.translationX / photoSize.width, y: event.translationY / photoSize.height });
    return Gesture.Pan()
      .withTestId(name)
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedRegion(applyTranslation(event)))
      .onEnd((event) => onChange(applyTranslation(event)))
      .onFinalize(() => setDraggedRegion(undefined));
  }

  function createResizeGesture(edges: CropEdge[]): PanGesture {
    return createPanGesture(edges.join(' '), (offset) => resizeRegion(region, edges, offset));
  }

  function getHandleStyle(edges: CropEdge[]): ViewStyle[] {
    return [styles.handle, getRegionStyle(collapseRegion(visibleRegion, edges), photoSize)];
  }

  function stepEdge(edge: CropEdge, actionName: string): void {
    const step = actionName === 'increment' ? ACCESSIBILITY_STEP_FRACTION : -ACCESSIBILITY_STEP_FRACTION;
    onChange(resizeRegion(region, [edge], { x: step, y: step }));
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.backdrop, getRegionStyle(FULL_REGION, photoSize)]} />
      {CROP_EDGES.map((edge) => (
        <GestureDetector key={edge} gesture={createResizeGesture([edge])}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t(`crop.edges.${edge}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(region[edge] * 100)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => stepEdge(edge, nativeEvent.actionName)}
            style={getHandleStyle([edge])}
          />
        </GestureDetector>
      ))}
      <GestureDetector gesture={createPanGesture('frame', (offset) => moveRegion(region, offset))}>
        <View style={[styles.centered, styles.clip, getRegionStyle(visibleRegion, photoSize)]}>
          <View style={getFramedPhotoStyle(visibleRegion, photoSize)}>
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          </View>
          <View style={[StyleSheet.absoluteFill, styles.frame]} />
        </View>
      </GestureDetector>
      {CORNERS.map((edges) => (
        <GestureDetector key={edges.join()} gesture={createResizeGesture(edges)}>
          <View style={getHandleStyle(edges)}>
            <View style={styles.corner} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  clip: { overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  frame: { borderWidth: 2, borderColor: colors.primary },
  handle: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
