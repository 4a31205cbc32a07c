import { createAppError } from '@/domain/errors';
import type { Coordinates } from '@/domain/location';
import type { VideoExporter, VideoInfo } from '@/services/VideoExporter';

import type { FakeEnvironment } from './fakeEnvironment';
import { renderScene } from './renderScene';
import { simulateOutcome } from './scenario';

/** A fake video file is this description, as JSON. */
export interface FakeVideo extends VideoInfo {
  scene: string;
  hasAudio: boolean;
  hasOverlay: boolean;
  location: Coordinates | null;
}

export function encodeFakeVideo(video: FakeVideo): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(video));
}

export function decodeFakeVideo(bytes: Uint8Array): FakeVideo {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export function createFakeVideoExporter(environment: FakeEnvironment): VideoExporter {
  const { scenario, fileStorage } = environment;
  const readVideo = async (uri: string) =>
    decodeFakeVideo(await fileStorage.readBytes(fileStorage.getPath(uri)));
  return {
    getVideoInfo: readVideo,
    async exportVideo({ ranges, overlayUri, location, outputUri }) {
      await simulateOutcome(scenario.video, 'video export');
      const [first] = await Promise.all(ranges.map((range) => readVideo(range.uri)));
      if (!first) throw createAppError('missing_file', 'ranges is empty.');
      const durationMs = ranges.reduce((total, range) => total + range.endMs - range.startMs, 0);
      const video = { ...first, durationMs, location, hasOverlay: overlayUri !== null };
      await fileStorage.writeBytes(fileStorage.getPath(outputUri), encodeFakeVideo(video));
    },
    async writePoster(fileUri, outputUri) {
      const { scene } = await readVideo(fileUri);
      const poster = await renderScene(environment, scene, { width: 360, height: 640 });
      await fileStorage.writeBytes(fileStorage.getPath(outputUri), poster);
    },
  };
}
