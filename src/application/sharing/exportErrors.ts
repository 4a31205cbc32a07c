import type { Capture } from '@/domain/capture';
import { getErrorCode } from '@/domain/errors';

/** An export failed because the file of `capture` is missing or corrupt. */
export class UnreadableCaptureError extends Error {
  readonly capture: Capture;

  constructor(capture: Capture, cause: unknown) {
    super(`Cannot read capture ${capture.id}: ${cause}`);
    this.capture = capture;
  }
}

/** Returns `error`, naming `capture` if its file is the cause. */
export function attributeError(error: unknown, capture: Capture): unknown {
  const code = getErrorCode(error);
  const isUnreadable = code === 'missing_file' || code === 'corrupt_image';
  return isUnreadable ? new UnreadableCaptureError(capture, error) : error;
}
