import { useState } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Capture } from '@/domain/capture';
import { formatDuration } from '@/domain/time';
import { useServices } from '@/services/ServicesProvider';
import { fixedColors, radius, spacing, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Pill } from './Pill';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

const FAILURE_MESSAGE = 'This file is missing or damaged.';
const HOLD_DELAY_MS = 200;

interface CaptureMediaProps {
  capture: Capture;
  /** Playback stops when this turns false. */
  isActive: boolean;
  isFullResolution?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Still({ capture, isFullResolution }: CaptureMediaProps) {
  return (
    <StoredImage
      path={capture.localUri}
      placeholderPath={capture.thumbnailUri}
      contentFit="contain"
      label="Photo"
      failureMessage={FAILURE_MESSAGE}
      isFullResolution={isFullResolution}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Video({ capture, isActive }: CaptureMediaProps) {
  const { VideoPlayer, fileStorage } = useServices();
  const [status, setStatus] = useState<'poster' | 'playing' | 'failed'>('poster');
  if (status === 'playing' && !isActive) setStatus('poster');
  return (
    <>
      <StoredImage
        path={capture.thumbnailUri}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {isActive && status !== 'failed' && (
        <VideoPlayer
          uri={fileStorage.getUri(capture.localUri)}
          isPlaying={status === 'playing'}
          isLooping={false}
          hasControls={status === 'playing'}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'poster' && (
        <Touchable label="Play video" onPress={() => setStatus('playing')} style={styles.play}>
          <View style={styles.playCircle}>
            <Icon name="play" size={32} color="white" />
          </View>
          <Pill text={formatDuration(capture.durationMs ?? 0)} />
        </Touchable>
      )}
      {status === 'failed' && <Pill icon="alert-circle" text={FAILURE_MESSAGE} />}
    </>
  );
}

function MotionPhoto(props: CaptureMediaProps & { clipPath: string }) {
  const { VideoPlayer, fileStorage } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (isPlaying && !props.isActive) setIsPlaying(false);
  if (hasFailed) return <Still {...props} />;
  return (
    <>
      <Still {...props} />
      {isPlaying && (
        <VideoPlayer
          uri={fileStorage.getUri(props.clipPath)}
          isPlaying
          isLooping
          hasControls={false}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Pressable
        testID="motion-photo"
        accessible={false}
        focusable={false}
        delayLongPress={HOLD_DELAY_MS}
        onLongPress={() => setIsPlaying(true)}
        onPressOut={() => setIsPlaying(false)}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        label={isPlaying ? 'Stop motion' : 'Play motion'}
        onPress={() => setIsPlaying(!isPlaying)}
        style={styles.motionButton}
      >
        <Pill
          icon={isPlaying ? 'pause' : 'radio-button-on'}
          text={isPlaying ? 'Playing' : 'Hold to play'}
        />
      </Touchable>
    </>
  );
}

/** A capture at screen size, with playback, for Review and the viewer. */
export function CaptureMedia(props: CaptureMediaProps) {
  const { id, kind, clipUri } = props.capture;
  return (
    <View key={id} style={[styles.media, props.style]}>
      {kind === 'video' && <Video {...props} />}
      {kind !== 'video' &&
        (clipUri ? <MotionPhoto {...props} clipPath={clipUri} /> : <Still {...props} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  media: { alignItems: 'center', justifyContent: 'center' },
  play: { alignItems: 'center', gap: spacing.sm },
  playCircle: {
    alignItems: 'center',
    backgroundColor: fixedColors.overlay,
    borderRadius: radius.full,
    height: 72,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    width: 72,
  },
  motionButton: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    left: spacing.md,
    position: 'absolute',
    top: spacing.sm,
  },
});
