import { rejectAfterTimeout, waitForMs } from '@/domain/async';
import { createAppError } from '@/domain/errors';
import { IMAGE_CENTER, type Point } from '@/domain/geometry';
import {
  exceedsShakeThreshold,
  getHoldingProgress,
  MAX_NIGHT_FRAME_COUNT,
  MAX_NIGHT_HOLD_MS,
  MIN_NIGHT_FRAME_COUNT,
  NIGHT_FRAME_INTERVAL_MS,
  type NightProgress,
} from '@/domain/night';
import { disposeStillSource, type StillSource } from '@/domain/still';
import { prepareFrame, type NightFrame } from '@/imaging/night/nightJobs';
import type { CameraSession } from '@/services/Camera';
import type { MotionSample } from '@/services/MotionSensor';
import type { Services } from '@/services/Services';

import { captureFrameWithTimeout } from '../camera/captureFrameWithTimeout';

export interface NightFramesRequest {
  session: CameraSession;
  /** The user's own lock is active, or the camera cannot lock. The lock is left as it is. */
  skipsLock?: boolean;
  /** Where exposure and focus are metered. The default is the centre. */
  focusPoint?: Point;
  /** An interruption, such as the app leaving the foreground: the sharpest frame is saved at once. */
  signal?: AbortSignal;
  /** The user cancelled: nothing is saved. */
  cancelSignal?: AbortSignal;
  onProgress?: (progress: NightProgress) => void;
}

export interface NightBurst {
  /** At least one, in capture order. The receiver disposes their images. */
  frames: NightFrame[];
  wasShaken: boolean;
}

type NightServices = Pick<Services, 'imageWorker' | 'motionSensor'>;

const LOCK_TIMEOUT_MS = 1500;

/** A lock that fails or hangs does not prevent the photo: the merge rejects what differs. */
async function waitForLockChange(change: Promise<void>): Promise<void> {
  await Promise.allSettled([rejectAfterTimeout(change, LOCK_TIMEOUT_MS)]);
}

export function isAborted(request: NightFramesRequest): boolean {
  return Boolean(request.signal?.aborted || request.cancelSignal?.aborted);
}

/** The job leaves `source` intact, because the worker repeats a job that lost the GPU. */
async function decodeFrame(services: NightServices, source: StillSource): Promise<NightFrame> {
  try {
    return await services.imageWorker.run(prepareFrame, source);
  } finally {
    disposeStillSource(source);
  }
}

async function streamFrames(
  request: NightFramesRequest,
  onFrame: (source: StillSource) => void,
): Promise<void> {
  const startMs = performance.now();
  const getElapsedMs = () => performance.now() - startMs;
  for (let frameCount = 0; frameCount < MAX_NIGHT_FRAME_COUNT; frameCount++) {
    if (frameCount >= MIN_NIGHT_FRAME_COUNT && getElapsedMs() >= MAX_NIGHT_HOLD_MS) return;
    await waitForMs(frameCount * NIGHT_FRAME_INTERVAL_MS - getElapsedMs());
    if (isAborted(request)) {
      throw createAppError('cancelled', `The hold was aborted after ${frameCount} frames.`);
    }
    onFrame(await captureFrameWithTimeout(request.session));
    request.onProgress?.(getHoldingProgress(frameCount + 1));
  }
}

/**
 * Takes the frames with exposure and focus locked, and decodes each while the next is taken.
 * @throws the cause when no usable frame was taken.
 */
export async function takeNightFrames(
  services: NightServices,
  request: NightFramesRequest,
): Promise<NightBurst> {
  const { session, skipsLock, focusPoint = IMAGE_CENTER } = request;
  request.onProgress?.(getHoldingProgress(0));
  if (!skipsLock) await waitForLockChange(session.lockExposureAndFocus(focusPoint));

  let firstSample: MotionSample | undefined;
  let wasShaken = false;
  const unsubscribe = services.motionSensor.subscribe((sample) => {
    firstSample ??= sample;
    wasShaken ||= exceedsShakeThreshold(sample, firstSample);
  });

  const errors: unknown[] = [];
  const recordError = (error: unknown) => void errors.push(error);
  const pendingFrames: Promise<NightFrame | undefined>[] = [];
  await streamFrames(request, (source) => {
    pendingFrames.push(decodeFrame(services, source).catch(recordError));
  }).catch(recordError);
  unsubscribe();
  if (!skipsLock) await waitForLockChange(session.unlockExposureAndFocus());

  const frames = (await Promise.all(pendingFrames)).filter((frame) => frame !== undefined);
  if (frames.length === 0) throw errors[0];
  return { frames, wasShaken };
}
