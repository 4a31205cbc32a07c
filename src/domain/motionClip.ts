import type { Size } from './geometry';

/** The clip covers this much on each side of the shutter. */
export const MOTION_MARGIN_MS = 1500;
/** Each restart of the recorder leaves a short gap, so segments are much longer than a clip. */
export const SEGMENT_DURATION_MS = 8000;
/** A range shorter than this may hold no whole frame. */
const MIN_RANGE_MS = 100;
const MIN_CLIP_MS = 500;

export interface MotionSegment extends Size {
  path: string;
  /** When its first frame was recorded, in milliseconds since the Unix epoch. */
  startEpochMs: number;
  durationMs: number;
}

/** Relative to the start of the file at `path`. */
export interface ClipRange {
  path: string;
  startMs: number;
  endMs: number;
}

export function getClipDurationMs(ranges: Omit<ClipRange, 'path'>[]): number {
  return ranges.reduce((total, range) => total + range.endMs - range.startMs, 0);
}

/**
 * Returns the parts of `segments`, which are in recording order, that lie within the margin of
 * the shutter. None if they are too short to play.
 */
export function selectClipRanges(segments: MotionSegment[], shutterEpochMs: number): ClipRange[] {
  const startedSegments = segments.filter((segment) => segment.startEpochMs <= shutterEpochMs);
  const shutterSegment = startedSegments.at(-1) ?? segments[0];
  const ranges = segments
    // A segment keeps the orientation that it started with, and one clip cannot mix two.
    .filter(
      ({ width, height }) => width === shutterSegment.width && height === shutterSegment.height,
    )
    .map(({ path, startEpochMs, durationMs }) => ({
      path,
      startMs: Math.max(0, shutterEpochMs - MOTION_MARGIN_MS - startEpochMs),
      endMs: Math.min(durationMs, shutterEpochMs + MOTION_MARGIN_MS - startEpochMs),
    }))
    .filter((range) => range.endMs - range.startMs >= MIN_RANGE_MS);
  return getClipDurationMs(ranges) >= MIN_CLIP_MS ? ranges : [];
}
