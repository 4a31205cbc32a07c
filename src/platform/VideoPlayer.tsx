import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

import type { VideoPlayerProps } from '@/services/VideoPlayer';

function PlayerView({ uri, isPlaying, isLooping, hasControls, style, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = isLooping;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      style={style}
      contentFit="contain"
      nativeControls={hasControls}
      fullscreenOptions={{ enable: false }}
      // A SurfaceView ignores the clipping and transforms of a pager.
      surfaceType="textureView"
      // The Live Text button would cover the app’s own controls.
      allowsVideoFrameAnalysis={false}
    />
  );
}

/** `loop` is set when the player is created, so a change of `isLooping` creates a new one. */
export function VideoPlayer(props: VideoPlayerProps) {
  return <PlayerView key={String(props.isLooping)} {...props} />;
}
