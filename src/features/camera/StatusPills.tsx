import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BURST_FRAME_COUNT } from '@/application/camera/takeBurst';
import { getAppliedPreset } from '@/application/preferences';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import type { CameraState } from '@/domain/camera/cameraState';
import { formatDuration } from '@/domain/time';
import { usePreferences } from '@/store/usePreferences';
import { spacing, TOUCH_TARGET } from '@/theme';

import { selectIsLongCapture, useCameraController, useCameraState } from './useCamera';

const ELAPSED_TIME_INTERVAL_MS = 200;

function ElapsedTime({ startMs }: { startMs: number | null }) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (startMs === null) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.max(0, Math.floor((Date.now() - startMs) / 1000))),
      ELAPSED_TIME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startMs]);
  const text = formatDuration(elapsedSeconds * 1000);
  return (
    <View accessible role="timer" aria-label={`Recording, ${text}`}>
      <Pill text={text} icon="ellipse" backgroundColor="filledButton" style={styles.elapsedTime} />
    </View>
  );
}

function NoteButton({ note }: { note: string }) {
  const { dispatch } = useCameraController();
  return (
    <Touchable
      label={note ? `Edit note: ${note}` : 'Add a note'}
      onPress={() => dispatch({ type: 'noteSheetToggled', isOpen: true })}
      style={styles.note}
    >
      <Pill icon="create-outline" text={note || 'Add a note'} />
    </Touchable>
  );
}

/** Video, motion photos and portraits take seconds. For the rest, the thumbnail's spinner is enough. */
function selectIsProcessing(state: CameraState): boolean {
  const hasSlowSaves = state.mode === 'portrait' || state.setup.configuration.type !== 'photo';
  return hasSlowSaves && state.runningSaveCount > 0 && state.phase.type === 'idle';
}

/** The column of short statuses at the top of the viewfinder. */
export function StatusPills({ briefLabel }: { briefLabel: string | null }) {
  const phase = useCameraState((state) => state.phase);
  const isLongCapture = useCameraState(selectIsLongCapture);
  const isLocked = useCameraState((state) => state.lockPoint !== null);
  const isPaused = useCameraState((state) => state.isSystemInterrupted);
  const isSilent = useCameraState(
    (state) => state.mode === 'video' && state.hasMicrophone === false,
  );
  const isProcessing = useCameraState(selectIsProcessing);
  const preset = usePreferences(getAppliedPreset);

  return (
    <View style={styles.column}>
      {preset && !isLongCapture && <NoteButton note={preset.customText} />}
      <View style={styles.statuses}>
        {phase.type === 'recording' && <ElapsedTime startMs={phase.startMs} />}
        {phase.type === 'burst' && (
          <Pill text={`Burst · ${phase.frameCount} of ${MAX_BURST_FRAME_COUNT}`} icon="layers" />
        )}
        {isLocked && (
          <Pill
            text="Exposure and focus locked"
            icon="lock-closed"
            color="navy"
            backgroundColor="lock"
          />
        )}
        {isPaused && <Pill text="The camera is in use elsewhere" icon="pause" />}
        {isSilent && <Pill text="No sound" icon="mic-off" iconColor="lock" />}
        {isProcessing && <Pill text="Processing…" icon="hourglass-outline" />}
        {briefLabel && <Pill text={briefLabel} color="navy" backgroundColor="white" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
    top: spacing.xs,
  },
  note: { height: TOUCH_TARGET, justifyContent: 'center', maxWidth: '75%' },
  statuses: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: 'none',
  },
  elapsedTime: { minWidth: 80 },
});
