import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ShutterButton } from '@/components/ShutterButton';
import { Text } from '@/components/Text';
import {
  canStartCapture,
  isIdleOrInterrupted,
  type CameraPhase,
} from '@/domain/camera/cameraState';
import type { CaptureMode } from '@/domain/capture';
import { useSettings } from '@/store/usePreferences';
import { fixedColors, spacing } from '@/theme';

import { RotatingView } from './RotatingView';
import { useCameraController, useCameraState } from './useCamera';

const BURST_DELAY_MS = 350;

const START_LABELS: Record<CaptureMode, string> = {
  photo: 'Take photo',
  video: 'Start recording',
  night: 'Take night photo',
  portrait: 'Take portrait',
  pro: 'Take photo',
};
const STOP_LABELS: Partial<Record<CameraPhase['type'], string>> = {
  countdown: 'Cancel timer',
  burst: 'Stop burst',
  recording: 'Stop recording',
};

function ShutterSymbol({ phase, mode }: { phase: CameraPhase; mode: CaptureMode }) {
  if (phase.type === 'countdown') {
    return <Icon name="close" size={30} color={mode === 'video' ? 'white' : 'navy'} />;
  }
  if (phase.type === 'burst') {
    return (
      <Text variant="title" color="navy" isTabular isCompact>
        {phase.frameCount}
      </Text>
    );
  }
  return mode === 'night' && <Icon name="moon" size={28} color="navy" />;
}

export function Shutter() {
  const { dispatch } = useCameraController();
  const { timerSeconds } = useSettings();
  const phase = useCameraState((state) => state.phase);
  const mode = useCameraState((state) => state.mode);
  const canStart = useCameraState(canStartCapture);
  const isTakingNightPhoto = mode === 'night' && phase.type === 'capturing';
  const holdShutter = () => dispatch({ type: 'shutterHeld' });

  return (
    <ShutterButton
      label={STOP_LABELS[phase.type] ?? START_LABELS[mode]}
      disabled={isIdleOrInterrupted(phase) ? !canStart : isTakingNightPhoto}
      onPress={() => dispatch({ type: 'shutterPressed', timerSeconds })}
      {...(mode === 'photo' && {
        delayLongPress: BURST_DELAY_MS,
        onLongPress: holdShutter,
        onPressOut: () => dispatch({ type: 'shutterReleased' }),
        accessibilityActions: [{ name: 'burst', label: 'Take a burst' }],
        onAccessibilityAction: holdShutter,
      })}
      discStyle={[mode === 'video' && styles.videoDisc, phase.type === 'recording' && styles.stop]}
    >
      <RotatingView>
        <ShutterSymbol phase={phase} mode={mode} />
      </RotatingView>
    </ShutterButton>
  );
}

const styles = StyleSheet.create({
  videoDisc: { backgroundColor: fixedColors.filledButton },
  stop: { borderRadius: spacing.sm, height: spacing.xxl, width: spacing.xxl },
});
