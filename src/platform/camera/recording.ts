import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import { createAppError } from '@/domain/errors';
import type { Recording } from '@/services/Camera';

/**
 * Both platforms report an error when a call, the background or low storage ends a recording,
 * although they finalize the file. Only these errors leave no playable file.
 */
const UNPLAYABLE_PATTERNS = [
  /ERROR_(UNKNOWN|NO_VALID_DATA|ENCODING_FAILED|RECORDER_ERROR|INVALID_OUTPUT_OPTIONS)/,
  /SuccessfullyFinishedKey=(false|0)/,
];
/** CameraX's code, and `AVError.diskFull`. */
const STORAGE_FULL_PATTERN = /ERROR_INSUFFICIENT_STORAGE|Code=-11807/;

/** CameraX ends a recording whose recorder is garbage-collected. */
const activeRecorders = new Map<CameraVideoOutput, Recorder>();

function throwRecordingError(error: unknown): never {
  const message = String(error);
  throw STORAGE_FULL_PATTERN.test(message) ? createAppError('storage_full', message) : error;
}

async function stopRecorder(output: CameraVideoOutput, recorder: Recorder) {
  // On iOS a finished recorder would stop the output's next recording.
  if (activeRecorders.get(output) !== recorder) return;
  try {
    await recorder.stopRecording();
  } catch (error) {
    // Android rejects when the recording has just ended. `finished` reports the outcome.
    if (recorder.isRecording) throw error;
  }
}

/** Never passes a location: iOS would keep the tag for every later recording of `output`. */
export async function startRecording(
  output: CameraVideoOutput,
  fileUri: string,
): Promise<Recording> {
  const filePath = decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
  const recorder = await output.createRecorder({ filePath });
  // On Android a second start throws on the recorder's thread, which ends the process.
  if (activeRecorders.has(output)) throw new Error('The previous recording has not finished.');
  activeRecorders.set(output, recorder);

  return new Promise((resolveStart, rejectStart) => {
    const finished = new Promise<void>((resolve, reject) => {
      const onError = (error: Error) =>
        UNPLAYABLE_PATTERNS.some((pattern) => pattern.test(String(error)))
          ? reject(error)
          : resolve();
      recorder
        .startRecording(() => resolve(), onError)
        .then(() => resolveStart({ finished, stop: () => stopRecorder(output, recorder) }), reject);
    })
      .catch(throwRecordingError)
      .finally(() => activeRecorders.delete(output));

    // Android never settles its start when the camera closes first.
    const createEarlyEndError = () => new Error('The recording ended before its first frame.');
    finished.then(() => rejectStart(createEarlyEndError()), rejectStart);
  });
}
