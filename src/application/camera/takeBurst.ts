import { waitForMs } from '@/domain/async';
import type { Capture } from '@/domain/capture';
import { getLocalTime } from '@/domain/time';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { createCaptureContext } from '../capture/captureContext';
import { isSaveQueueFull, requireCaptureCapacity, savePhoto } from '../capture/saveStill';
import { captureFrameWithTimeout } from './captureFrameWithTimeout';

export const MAX_BURST_FRAME_COUNT = 30;
const BURST_FRAME_INTERVAL_MS = 100;

export interface BurstRequest {
  session: CameraSession;
  /** Ends the burst. The first frame is always taken. */
  signal: AbortSignal;
  /** Called for each frame, with its save, which is still running. */
  onFrame: (save: Promise<Capture>) => void;
  frameIntervalMs?: number;
}

/**
 * Takes frames until `signal` or the frame limit, and pauses while the save queue is full.
 * @throws `storage_full` or the camera's error. The earlier frames are still saved.
 */
export async function takeBurst(context: AppContext, request: BurstRequest): Promise<void> {
  const { session, signal, onFrame, frameIntervalMs = BURST_FRAME_INTERVAL_MS } = request;
  await requireCaptureCapacity(context);
  const burstGroupId = context.services.system.createUuid();
  // The frames share one wait for the location, so a missing fix stalls the queue only once.
  const burstContext = createCaptureContext(context, 'photo');

  for (let frameCount = 1; ; frameCount++) {
    const captureContext = { ...burstContext, time: getLocalTime() };
    const interval = waitForMs(frameIntervalMs);
    const source = await captureFrameWithTimeout(session);
    onFrame(savePhoto(context, source, captureContext, { kind: 'burst_frame', burstGroupId }));
    if (frameCount === MAX_BURST_FRAME_COUNT) return;

    await interval;
    while (isSaveQueueFull(context) && !signal.aborted) await waitForMs(frameIntervalMs);
    if (signal.aborted) return;
    await context.mediaStore.requireFreeSpace();
  }
}
