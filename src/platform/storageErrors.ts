import { Paths } from 'expo-file-system';

import { createAppError, getErrorCode } from '@/domain/errors';

/** POSIX, Cocoa (640) and AVFoundation (-11807) errors reach JavaScript as text only. */
const OUT_OF_SPACE_PATTERN =
  /ENOSPC|No space left|enough space|out of space|disk full|Code=(640|-11807)\b/i;

/** Directory creation and ImageIO fail without a cause. Below this, the cause is the disk. */
const EXHAUSTED_BYTE_COUNT = 1024 * 1024;

/** Runs `write`, and rethrows a failure that a full disk caused as `storage_full`. */
export async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isOutOfSpace =
      OUT_OF_SPACE_PATTERN.test(String(error)) || Paths.availableDiskSpace < EXHAUSTED_BYTE_COUNT;
    throw isOutOfSpace && !getErrorCode(error)
      ? createAppError('storage_full', String(error))
      : error;
  }
}
