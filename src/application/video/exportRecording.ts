import { findCapture } from '@/data/captureRepository';
import { recordingTable, unlinkRecording } from '@/data/recordingRepository';
import { rejectAfterTimeout } from '@/domain/async';
import type { Capture } from '@/domain/capture';
import { getRecordingPath, type UnexportedRecording } from '@/domain/recording';
import { getCreationTime } from '@/domain/time';
import { createLibraryFileStem } from '@/export/fileName';
import { encodePosterThumbnail } from '@/imaging/video';

import type { AppContext } from '../appContext';
import { removeCaptures } from '../capture/removeCaptures';
import { createCapture, storeCapture } from '../capture/storeCapture';
import { exportClip, readVideoInfo, VIDEO_CALL_TIMEOUT_MS } from './exportClip';

async function createThumbnail(context: AppContext, videoPath: string): Promise<Uint8Array> {
  const { fileStorage, imageWorker, videoExporter } = context.services;
  const posterPath = `${videoPath}.jpg`;
  await rejectAfterTimeout(
    videoExporter.writePoster(fileStorage.getUri(videoPath), fileStorage.getUri(posterPath)),
    VIDEO_CALL_TIMEOUT_MS,
  );
  return imageWorker.run(encodePosterThumbnail, await fileStorage.readBytes(posterPath));
}

async function publishRecording(
  context: AppContext,
  { id, captureStatus, stamp }: UnexportedRecording,
  outputDirectory: string,
): Promise<Capture> {
  const { fileStorage, system } = context.services;
  const path = getRecordingPath(id);
  const { width, height, durationMs } = await readVideoInfo(context, path);
  const ranges = [{ path, startMs: 0, endMs: durationMs }];
  const size = { width, height };
  const videoPath = await exportClip(context, { ranges, size, stamp, outputDirectory });
  const thumbnailBytes = await createThumbnail(context, videoPath);

  // A video is too large to copy for a rename, so its own file has the name for the library. The
  // paths of a failed attempt can still be journalled for removal, so each attempt has a suffix.
  const stem = createLibraryFileStem(getCreationTime(stamp.fields));
  const fileName = `${stem}_${system.createUuid().slice(0, 8)}`;
  const capture = createCapture(
    {
      ...stamp.fields,
      ...size,
      id,
      kind: 'video',
      status: captureStatus,
      durationMs: Math.round(durationMs),
      byteCount: (await fileStorage.getByteCount(videoPath)) ?? 0,
    },
    fileName,
  );
  await storeCapture(context, {
    capture,
    async writeFiles() {
      await context.mediaStore.writeAtomically(capture.thumbnailUri, thumbnailBytes);
      await fileStorage.move(videoPath, capture.localUri);
    },
    onPublish: (transaction) => unlinkRecording(transaction, id),
  });
  await context.mediaStore.removeUnreferencedFiles([path]);
  return capture;
}

function setRecordingFailed(context: AppContext, id: string, hasFailed: boolean): void {
  const otherIds = context.failedRecordingIds.getState().filter((otherId) => otherId !== id);
  context.failedRecordingIds.setState(hasFailed ? [...otherIds, id] : otherIds, true);
}

/** Stamps the recording and stores it as a capture. After a failure it waits for a retry. */
export async function exportRecording(
  context: AppContext,
  recording: UnexportedRecording,
): Promise<Capture> {
  try {
    return await context.videoQueue.enqueue(() =>
      context.mediaStore.runInTemporaryDirectory((directory) =>
        publishRecording(context, recording, directory),
      ),
    );
  } catch (error) {
    setRecordingFailed(context, recording.id, true);
    throw error;
  }
}

export async function discardRecording(context: AppContext, id: string): Promise<void> {
  await context.database.write([], (transaction) => unlinkRecording(transaction, id));
  setRecordingFailed(context, id, false);
  await context.mediaStore.removeUnreferencedFiles([getRecordingPath(id)]);
}

/** Exports the recording, unless it holds nothing or an interrupted attempt had stored it. */
async function resumeRecording(context: AppContext, id: string): Promise<void> {
  const [recording] = await recordingTable.select(context.database, 'WHERE id = ?', [id]);
  if (!recording) return;
  const capture = await findCapture(context.database, id);
  const byteCount = await context.services.fileStorage.getByteCount(getRecordingPath(id));
  if (!byteCount || (capture && capture.status !== 'saving')) return discardRecording(context, id);
  if (capture) await removeCaptures(context, [id]);
  await exportRecording(context, recording);
}

async function resumeRecordings(context: AppContext, ids: string[]): Promise<void> {
  for (const id of ids) {
    await resumeRecording(context, id).catch(() => setRecordingFailed(context, id, true));
  }
}

/** Never rejects: what fails again stays in `failedRecordingIds`. */
export async function retryFailedRecordings(context: AppContext): Promise<void> {
  // An export that the background interrupted can report its failure after the app has returned.
  await context.videoQueue.enqueue(async () => undefined);
  const ids = context.failedRecordingIds.getState();
  context.failedRecordingIds.setState([], true);
  return resumeRecordings(context, ids);
}

/** Resumes the recordings of earlier launches, after `captureRecovery` has settled their rows. */
export async function recoverRecordings(
  context: AppContext,
  captureRecovery: Promise<void>,
): Promise<void> {
  const recordings = await recordingTable.select(context.database);
  await captureRecovery;
  await resumeRecordings(
    context,
    recordings.map((recording) => recording.id),
  );
}
