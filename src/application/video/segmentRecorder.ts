import { MOTION_MARGIN_MS, SEGMENT_DURATION_MS } from '@/domain/motionClip';
import type { CameraSession } from '@/services/Camera';

import type { AppContext } from '../appContext';
import { startRecorder, type Recorder } from './startRecorder';

/** How long a shutter time can lie in the past when its still arrives from the camera. */
const MAX_SHUTTER_LAG_MS = 3000;
/** A segment that ends in under half of this duration means that the session has closed. */
const MIN_SEGMENT_MS = 500;

export interface RecordedSegment {
  path: string;
  startEpochMs: number;
  endEpochMs: number;
}

export interface SegmentRecorder {
  /** Calls `body` with the segments around the shutter, once they are closed, and retains them. */
  runWithSegments<Result>(
    shutterEpochMs: number,
    body: (segments: RecordedSegment[]) => Promise<Result>,
  ): Promise<Result>;
  stop(): Promise<void>;
}

interface Reservation {
  startEpochMs: number;
  endEpochMs: number;
  /** Null once its segments are closed. */
  resolveClosed: (() => void) | null;
}

const overlapsReservation = (segment: RecordedSegment, reservation: Reservation) =>
  segment.endEpochMs > reservation.startEpochMs && segment.startEpochMs < reservation.endEpochMs;

/** Records consecutive silent segments to a temporary directory, and deletes the unused ones. */
export function startSegmentRecorder(context: AppContext, session: CameraSession): SegmentRecorder {
  const reservations = new Set<Reservation>();
  let segments: RecordedSegment[] = [];
  let current: { recorder: Recorder; startEpochMs: number } | null = null;
  let rotationTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let hasEnded = false;

  /** A waiting shutter moves the end of the segment to the end of its clip. */
  function scheduleRotation(): void {
    clearTimeout(rotationTimer);
    if (!current) return;
    const waitingEnds = [...reservations].flatMap((item) =>
      item.resolveClosed ? [item.endEpochMs] : [],
    );
    const endEpochMs =
      waitingEnds.length > 0
        ? Math.min(...waitingEnds)
        : current.startEpochMs + SEGMENT_DURATION_MS;
    const earliestEndEpochMs = current.startEpochMs + MIN_SEGMENT_MS;
    const delayMs = isStopped ? 0 : Math.max(endEpochMs, earliestEndEpochMs) - Date.now();
    rotationTimer = setTimeout(current.recorder.stop, delayMs);
  }

  function closeReservations(untilEpochMs: number): void {
    for (const reservation of reservations) {
      if (reservation.endEpochMs > untilEpochMs) continue;
      reservation.resolveClosed?.();
      reservation.resolveClosed = null;
    }
  }

  async function removeUnusedSegments(): Promise<void> {
    const oldestUsefulEpochMs = Date.now() - MOTION_MARGIN_MS - MAX_SHUTTER_LAG_MS;
    const isNeeded = (segment: RecordedSegment) =>
      (!hasEnded && segment.endEpochMs > oldestUsefulEpochMs) ||
      [...reservations].some((reservation) => overlapsReservation(segment, reservation));
    const unusedSegments = segments.filter((segment) => !isNeeded(segment));
    segments = segments.filter(isNeeded);
    await Promise.allSettled(
      unusedSegments.map(({ path }) => context.services.fileStorage.remove(path)),
    );
  }

  async function recordSegment(path: string): Promise<void> {
    const recorder = await startRecorder(context, session, path);
    const startEpochMs = Date.now();
    current = { recorder, startEpochMs };
    scheduleRotation();
    await recorder.stopped;
    current = null;
    clearTimeout(rotationTimer);

    const endEpochMs = Date.now();
    segments.push({ path, startEpochMs, endEpochMs });
    if (endEpochMs - startEpochMs < MIN_SEGMENT_MS / 2) isStopped = true;
    closeReservations(endEpochMs);
    void removeUnusedSegments();
  }

  async function recordSegments(): Promise<void> {
    const directory = await context.mediaStore.createTemporaryDirectory();
    for (let index = 0; !isStopped; index++) {
      await context.mediaStore.requireFreeSpace();
      await recordSegment(`${directory}/${index}.mp4`);
    }
  }

  // After a failure, motion photos become plain photos, so the error itself is not needed.
  const ended = Promise.allSettled([recordSegments()]).then(() => {
    hasEnded = true;
    closeReservations(Infinity);
    return removeUnusedSegments();
  });

  return {
    async runWithSegments(shutterEpochMs, body) {
      const reservation: Reservation = {
        startEpochMs: shutterEpochMs - MOTION_MARGIN_MS,
        endEpochMs: shutterEpochMs + MOTION_MARGIN_MS,
        resolveClosed: null,
      };
      reservations.add(reservation);
      try {
        if (!hasEnded) {
          await new Promise<void>((resolve) => {
            reservation.resolveClosed = resolve;
            scheduleRotation();
          });
        }
        return await body(segments.filter((segment) => overlapsReservation(segment, reservation)));
      } finally {
        reservations.delete(reservation);
        await removeUnusedSegments();
      }
    },
    async stop() {
      isStopped = true;
      await current?.recorder.stop();
      await ended;
    },
  };
}
