import { captureTable, releaseForLibrary } from '@/data/captureRepository';
import { addUnreferencedFiles, clearUnreferencedFiles } from '@/data/unreferencedFileRepository';
import type { Capture } from '@/domain/capture';
import { getClipDurationMs, selectClipRanges, type MotionSegment } from '@/domain/motionClip';
import type { JpegStill } from '@/domain/still';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { createStamp, type CaptureContext } from '../capture/captureContext';
import { savePhoto } from '../capture/saveStill';
import { syncPhotoLibrary } from '../library/syncPhotoLibrary';
import { exportClip, readVideoInfo } from './exportClip';
import { startSegmentRecorder, type RecordedSegment } from './segmentRecorder';

export interface MotionBuffer {
  /** Resolves once the clip is attached or has failed. Without a clip, the kind is `photo`. */
  saveMotionPhoto(still: JpegStill, captureContext: CaptureContext): Promise<Capture>;
  stop(): Promise<void>;
}

async function readPlayableSegments(
  context: AppContext,
  segments: RecordedSegment[],
): Promise<MotionSegment[]> {
  const results = await Promise.allSettled(
    segments.map(async (segment) => ({
      ...segment,
      ...(await readVideoInfo(context, segment.path)),
    })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

/** Moves the clip to its final path and updates the row, unless the capture was deleted. */
async function attachClip(
  context: AppContext,
  capture: Capture,
  clip: { path: string; durationMs: number },
): Promise<Capture> {
  const { database, mediaStore, services } = context;
  const clipUri = `clips/${capture.id}.mp4`;
  const changes = {
    kind: 'motion',
    clipUri,
    durationMs: Math.round(clip.durationMs),
    byteCount: capture.byteCount + ((await services.fileStorage.getByteCount(clip.path)) ?? 0),
  } as const;

  await database.write([], (transaction) => addUnreferencedFiles(transaction, [clipUri]));
  try {
    await services.fileStorage.move(clip.path, clipUri);
    await database.write(['captures'], async (transaction) => {
      const exists = await captureTable.update(transaction, capture.id, changes);
      if (!exists)
        throw new Error(`Capture "${capture.id}" was deleted before its clip was ready.`);
      await clearUnreferencedFiles(transaction, [clipUri]);
    });
  } catch (error) {
    await mediaStore.removeUnreferencedFiles([clipUri]);
    throw error;
  }
  return { ...capture, ...changes };
}

async function addClip(
  context: AppContext,
  capture: Capture,
  captureContext: CaptureContext,
  recordedSegments: RecordedSegment[],
): Promise<Capture> {
  const segments = await readPlayableSegments(context, recordedSegments);
  const ranges = selectClipRanges(segments, captureContext.time.epochMs);
  const size = segments.find((segment) => segment.path === ranges[0]?.path);
  if (!size) return capture;

  const stamp = createStamp(captureContext, await captureContext.location);
  return context.videoQueue.enqueue(() =>
    context.mediaStore.runInTemporaryDirectory(async (outputDirectory) => {
      const path = await exportClip(context, { ranges, size, stamp, outputDirectory });
      return attachClip(context, capture, { path, durationMs: getClipDurationMs(ranges) });
    }),
  );
}

/** If this write fails, the next launch queues the capture. */
async function queueForLibrary(context: AppContext, id: string): Promise<void> {
  await Promise.allSettled([
    context.database.write(['captures'], (transaction) => releaseForLibrary(transaction, id)),
  ]);
  void syncPhotoLibrary(context, { mayPrompt: true });
}

/** Buffers the latest seconds of video. The still is saved before its clip exists. */
export function startMotionBuffer(context: AppContext, session: CameraSession): MotionBuffer {
  const recorder = startSegmentRecorder(context, session);
  return {
    stop: recorder.stop,
    async saveMotionPhoto(still, captureContext) {
      const stillSave = savePhoto(context, still, captureContext, {
        libraryStatus: 'awaiting_clip',
      });
      const motionSave = recorder
        .runWithSegments(captureContext.time.epochMs, async (segments) =>
          addClip(context, await stillSave, captureContext, segments),
        )
        .catch(() => null);
      const stillCapture = await stillSave;
      const capture = (await motionSave) ?? stillCapture;
      await queueForLibrary(context, capture.id);
      return { ...capture, libraryStatus: 'queued' };
    },
  };
}
