import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CaptureMedia } from '@/components/CaptureMedia';
import { Pill } from '@/components/Pill';
import type { Capture } from '@/domain/capture';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { spacing } from '@/theme';

import type { ReviewSelection } from './useReviewSelection';

const SWIPE_DISTANCE = 40;

/** The shown capture. A horizontal swipe shows its neighbour. */
export function ReviewStage(props: { captures: Capture[]; selection: ReviewSelection }) {
  const { captures, selection } = props;
  const { shownCapture } = selection;
  const isVisible = useIsScreenVisible();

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
      <View style={styles.stage} collapsable={false}>
        <CaptureMedia capture={shownCapture} isActive={isVisible} style={styles.stage} />
        {selection.sharpestIds.has(shownCapture.id) && (
          <Pill text="Sharpest" icon="sparkles" style={styles.pill} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  pill: { left: spacing.md, position: 'absolute', top: spacing.md },
});
