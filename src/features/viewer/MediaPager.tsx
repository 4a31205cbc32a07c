import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@/components/useLayoutSize';
import { clamp } from '@/domain/geometry';
import { ANIMATION_MS, spacing } from '@/theme';

import type { ViewerItems } from './useViewerItems';
import { ZoomableMedia } from './ZoomableMedia';

const SWIPE_THRESHOLD = 12;
/** A release counts as the drag plus this many seconds at its velocity. */
const PROJECTION_SECONDS = 0.25;
const OVERSCROLL_PAGES = 0.12;
const VIDEO_CONTROLS_HEIGHT = 96;

interface PageProps {
  index: number;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  stride: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, position, stride, isCurrent, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

/** Shows the current capture between its two neighbours, so its cost is constant. */
export function MediaPager({ items }: { items: ViewerItems }) {
  const { index, count, pages, showIndex } = items;
  const isFocused = useIsFocused();
  const [size, handleLayout] = useLayoutSize();
  const current = pages.find((page) => page.index === index)?.capture;
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  if (zoomedId && zoomedId !== current?.id) setZoomedId(null);

  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, { duration: ANIMATION_MS })), [index, position]);

  const stride = (size?.width ?? 0) + spacing.lg;
  const swipe = Gesture.Pan()
    .enabled(zoomedId === null)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .hitSlop({ bottom: current?.kind === 'video' ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onUpdate(({ translationX }) => {
      const draggedPosition = index - translationX / stride;
      position.set(clamp(draggedPosition, -OVERSCROLL_PAGES, count - 1 + OVERSCROLL_PAGES));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0;
      const targetIndex = clamp(index - clamp(Math.round(distance / stride), -1, 1), 0, count - 1);
      position.set(withTiming(targetIndex, { duration: ANIMATION_MS }));
      scheduleOnRN(showIndex, targetIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View onLayout={handleLayout} style={styles.pager}>
        {size &&
          pages.map(({ index: pageIndex, capture }) => (
            <Page
              key={capture.id}
              index={pageIndex}
              position={position}
              stride={stride}
              isCurrent={pageIndex === index}
            >
              <ZoomableMedia
                capture={capture}
                containerSize={size}
                isActive={isFocused && pageIndex === index}
                isZoomed={capture.id === zoomedId}
                onZoomChange={(isZoomed) => setZoomedId(isZoomed ? capture.id : null)}
              />
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
