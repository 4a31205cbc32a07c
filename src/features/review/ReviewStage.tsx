import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CaptureMedia } from '@/components/CaptureMedia';
import { Pill } from '@/components/Pill';
import { useLayoutSize } from '@/components/useLayoutSize';
import type { Capture } from '@/domain/capture';
import { fitRect } from '@/domain/geometry';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { spacing } from '@/theme';

import type { ReviewSelection } from './useReviewSelection';

const SWIPE_DISTANCE = 40;

/** The shown capture. A horizontal swipe shows its neighbour. */
export function ReviewStage(props: { captures: Capture[]; selection: ReviewSelection }) {
  const { captures, selection } = props;
  const { shownCapture } = selection;
  const isVisible = useIsScreenVisible();
  const [size, handleLayout] = useLayoutSize();
  const frame = size && fitRect(shownCapture, size);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(captures.length > 1 && shownCapture.kind !== 'video')
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(({ velocityX }) => {
      const neighbour = captures[captures.indexOf(shownCapture) + (velocityX < 0 ? 1 : -1)];
      if (neighbour) selection.showCapture(neighbour);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.stage} collapsable={false} onLayout={handleLayout}>
        {frame && (
          <View style={{ width: frame.width, height: frame.height }}>
            <CaptureMedia
              capture={shownCapture}
              isActive={isVisible}
              style={StyleSheet.absoluteFill}
            />
            {selection.sharpestIds.has(shownCapture.id) && (
              <Pill text="Sharpest" icon="sparkles" style={styles.pill} />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  pill: { left: spacing.md, position: 'absolute', top: spacing.md },
});
