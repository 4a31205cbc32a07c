import { MIN_FREE_BYTE_COUNT } from '@/data/mediaStore';
import { recordingTable } from '@/data/recordingRepository';
import type { Capture } from '@/domain/capture';
import {
  getRecordingPath,
  RECORDING_DIRECTORY,
  type UnexportedRecording,
} from '@/domain/recording';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { createStamp, type CaptureContext } from '../capture/captureContext';
import { discardRecording, exportRecording } from './exportRecording';
import { startRecorder, type Recorder } from './startRecorder';

const STORAGE_CHECK_INTERVAL_MS = 1000;

export interface VideoRecording extends Recorder {
  /** Rejects when the export fails. The clip is then retained for a retry. */
  saved: Promise<Capture>;
}

/** The export writes a second copy, so the recording stops while that copy still fits. */
function stopWhenStorageIsLow(context: AppContext, recorder: Recorder, path: string): void {
  const { fileStorage } = context.services;
  const checkStorage = async () => {
    const requiredByteCount = MIN_FREE_BYTE_COUNT + ((await fileStorage.getByteCount(path)) ?? 0);
    if ((await fileStorage.getAvailableByteCount()) < requiredByteCount) await recorder.stop();
  };
  const timer = setInterval(() => checkStorage().catch(recorder.stop), STORAGE_CHECK_INTERVAL_MS);
  void recorder.stopped.then(() => clearInterval(timer));
}

/** Journals the location once it is known. The export uses it even if that write fails. */
async function addLocation(
  context: AppContext,
  recording: UnexportedRecording,
  captureContext: CaptureContext,
): Promise<UnexportedRecording> {
  const location = await captureContext.location;
  if (!location) return recording;
  const stamp = createStamp(captureContext, location);
  await Promise.allSettled([
    context.database.write([], (transaction) =>
      recordingTable.update(transaction, recording.id, { stamp }),
    ),
  ]);
  return { ...recording, stamp };
}

/** The row is written first, so that the next launch finds whatever the recorder leaves. */
export async function startVideoRecording(
  context: AppContext,
  session: CameraSession,
  captureContext: CaptureContext,
): Promise<VideoRecording> {
  const id = context.services.system.createUuid();
  const path = getRecordingPath(id);
  const recording = {
    id,
    captureStatus: captureContext.status,
    stamp: createStamp(captureContext, null),
  };
  await context.services.fileStorage.createDirectory(RECORDING_DIRECTORY);
  await context.database.write([], (transaction) => recordingTable.insert(transaction, recording));

  const recorder = await startRecorder(context, session, path).catch(async (error) => {
    await Promise.allSettled([discardRecording(context, id)]);
    throw error;
  });
  stopWhenStorageIsLow(context, recorder, path);
  const saved = Promise.all([
    addLocation(context, recording, captureContext),
    recorder.stopped,
  ]).then(([locatedRecording]) => exportRecording(context, locatedRecording));
  return { ...recorder, saved };
}
