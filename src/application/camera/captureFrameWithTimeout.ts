import { rejectAfterTimeout } from '@/domain/async';
import { disposeStillSource, type StillSource } from '@/domain/still';
import type { CameraSession } from '@/services/Camera';

const FRAME_TIMEOUT_MS = 3000;

/** @throws `timeout`, and disposes a frame that arrives later. */
export async function captureFrameWithTimeout(session: CameraSession): Promise<StillSource> {
  const source = session.captureFrame();
  try {
    return await rejectAfterTimeout(source, FRAME_TIMEOUT_MS);
  } catch (error) {
    source.then(disposeStillSource, () => undefined);
    throw error;
  }
}
