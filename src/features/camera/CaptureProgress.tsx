import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { NIGHT_FRAME_INTERVAL_MS, type NightProgress } from '@/domain/night';
import { spacing } from '@/theme';

import { ProgressRing } from './ProgressRing';
import { RotatingView } from './RotatingView';
import { useCameraController, useCameraState } from './useCamera';

function Seconds({ value }: { value: number }) {
  return (
    <Text variant="pageTitle" isTabular allowFontScaling={false} style={styles.seconds}>
      {value}
    </Text>
  );
}

function Countdown(props: { totalSeconds: number; remainingSeconds: number }) {
  const { totalSeconds, remainingSeconds } = props;
  return (
    <ProgressRing
      label={`Timer: ${remainingSeconds}`}
      fraction={(totalSeconds - remainingSeconds + 1) / totalSeconds}
      stepDurationMs={1000}
    >
      <Seconds value={remainingSeconds} />
    </ProgressRing>
  );
}

function NightStatus({ progress }: { progress: NightProgress }) {
  const { dispatch } = useCameraController();
  const caption = progress.phase === 'holding' ? 'Hold steady' : 'Combining shots';
  return (
    <View style={styles.night}>
      <ProgressRing
        key={progress.phase}
        label={caption}
        fraction={progress.fraction}
        stepDurationMs={NIGHT_FRAME_INTERVAL_MS}
      >
        {progress.phase === 'holding' ? (
          <Seconds value={progress.remainingSeconds} />
        ) : (
          <Text variant="title" isTabular isCompact>
            {Math.round(progress.fraction * 100)}%
          </Text>
        )}
      </ProgressRing>
      <Pill text={caption} />
      <Button
        label="Cancel"
        variant="secondary"
        size="pill"
        onPress={() => dispatch({ type: 'cancelRequested' })}
      />
    </View>
  );
}

/** The timer's countdown, or Night's hold and merge, in the middle of the viewfinder. */
export function CaptureProgress() {
  const phase = useCameraState((state) => state.phase);
  return (
    <View style={styles.layer}>
      <RotatingView>
        {phase.type === 'countdown' && <Countdown {...phase} />}
        {phase.type === 'capturing' && phase.nightProgress && (
          <NightStatus progress={phase.nightProgress} />
        )}
      </RotatingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  night: { alignItems: 'center', gap: spacing.md },
  seconds: { fontSize: 44, lineHeight: 52 },
});
