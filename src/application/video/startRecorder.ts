import { rejectAfterTimeout } from '@/domain/async';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { VIDEO_CALL_TIMEOUT_MS } from './exportClip';

export interface Recorder {
  stop(): Promise<void>;
  /** Resolves when the recording has ended for any reason, whether or not its file is playable. */
  stopped: Promise<void>;
}

/** Starts a recording to `path`, with a timeout on starting and on stopping. */
export async function startRecorder(
  context: AppContext,
  session: CameraSession,
  path: string,
): Promise<Recorder> {
  const start = session.startRecording(context.services.fileStorage.getUri(path));
  const recording = await rejectAfterTimeout(start, VIDEO_CALL_TIMEOUT_MS).catch((error) => {
    // A recording that starts after its timeout must not run on.
    start.then((lateRecording) => lateRecording.stop()).catch(() => undefined);
    throw error;
  });

  let resolveStopped = () => {};
  let stopping: Promise<void> | undefined;
  const stopped = new Promise<void>((resolve) => (resolveStopped = resolve));
  recording.finished.then(resolveStopped, resolveStopped);

  async function stopRecording(): Promise<void> {
    const closing = Promise.allSettled([recording.stop(), recording.finished]);
    await rejectAfterTimeout(closing, VIDEO_CALL_TIMEOUT_MS).then(resolveStopped, resolveStopped);
  }

  return { stopped, stop: () => (stopping ??= stopRecording()) };
}
