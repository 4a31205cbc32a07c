import { rejectAfterTimeout } from '@/domain/async';
import type { Size } from '@/domain/geometry';
import { getClipDurationMs, type ClipRange } from '@/domain/motionClip';
import type { Stamp } from '@/domain/stamp';
import { renderVideoOverlay } from '@/imaging/video';
import type { VideoExportRequest, VideoInfo } from '@/services/VideoExporter';

import type { AppContext } from '../appContext';

export const VIDEO_CALL_TIMEOUT_MS = 15_000;
/** An export that runs this many times slower than playback times out. */
const MAX_EXPORT_SLOWDOWN = 10;

export function readVideoInfo({ services }: AppContext, path: string): Promise<VideoInfo> {
  const info = services.videoExporter.getVideoInfo(services.fileStorage.getUri(path));
  return rejectAfterTimeout(info, VIDEO_CALL_TIMEOUT_MS);
}

/** @throws `timeout` when the native export exceeds `MAX_EXPORT_SLOWDOWN`. */
export function exportVideoWithTimeout(
  context: AppContext,
  request: VideoExportRequest,
): Promise<void> {
  return rejectAfterTimeout(
    context.services.videoExporter.exportVideo(request),
    VIDEO_CALL_TIMEOUT_MS + MAX_EXPORT_SLOWDOWN * getClipDurationMs(request.ranges),
  );
}

/** Joins `ranges`, burns in the stamp, and returns the path of the result in `outputDirectory`. */
export async function exportClip(
  context: AppContext,
  request: { ranges: ClipRange[]; size: Size; stamp: Stamp; outputDirectory: string },
): Promise<string> {
  const { fileStorage, imageWorker } = context.services;
  const { ranges, stamp, outputDirectory } = request;
  const overlayPath = `${outputDirectory}/overlay.png`;
  const outputPath = `${outputDirectory}/clip.mp4`;

  if (stamp.watermark) {
    const size = { width: request.size.width, height: request.size.height };
    const overlay = await imageWorker.run(renderVideoOverlay, { size, watermark: stamp.watermark });
    await fileStorage.writeBytes(overlayPath, overlay);
  }
  await exportVideoWithTimeout(context, {
    ranges: ranges.map(({ path, ...range }) => ({ ...range, uri: fileStorage.getUri(path) })),
    overlayUri: stamp.watermark ? fileStorage.getUri(overlayPath) : null,
    location: stamp.coordinates,
    outputUri: fileStorage.getUri(outputPath),
  });
  return outputPath;
}
