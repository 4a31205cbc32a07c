import type { VideoPlayer } from '@/services/VideoPlayer';

/** Fake videos have no frames, so the poster behind the player stays visible. */
export const FakeVideoPlayer: VideoPlayer = () => null;
