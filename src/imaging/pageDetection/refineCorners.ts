'worklet';

import { clamp, getDistance, type Point, type Quad, type Size } from '@/domain/geometry';
import { getPolygonArea, isConvexQuad } from '@/domain/quad';
import type { LumaImage } from '@/domain/still';

import { getMean } from '../statistics';
import { fitLine, intersectLines, type Line } from './lines';

/** A station is one of the evenly spaced sample positions along a side. */
const STATION_COUNT = 32;
/** The stations nearest to a corner, which give the direction of a curved side there. */
const END_STATION_COUNT = 7;
const TAP_COUNT = 3;
/** How far an edge may lie from the detected side, relative to the square root of the area. */
const SEARCH_DISTANCE = 0.065;
const HALF_RESPONSE_CONTRAST = 12;
const DARK_PAGE_WEIGHT = 0.6;
/** A curved path needs this multiple of the straight one's response, so clutter is not traced. */
const CURVE_GAIN = 1.2;
const STRAIGHT_RADIUS = 5;
const MAX_STEP = 4;
const STEP_COST = 0.04;
const OFFSET_COST = 0.12;
const MIN_RESPONSE = 0.2;

/** A side's coordinate system, in pixels of the first plane. */
interface SideFrame {
  start: Point;
  end: Point;
  inward: Point;
  radius: number;
}

function getFramePoint(frame: SideFrame, station: number, offset: number): Point {
  const { start, end, inward } = frame;
  const fraction = (station + 1) / (STATION_COUNT + 1);
  return {
    x: start.x + fraction * (end.x - start.x) + offset * inward.x,
    y: start.y + fraction * (end.y - start.y) + offset * inward.y,
  };
}

/** Returns the values across the side at `station`, from outside to inside, averaged along it. */
function sampleProfile(plane: LumaImage, scale: number, frame: SideFrame, station: number) {
  const { pixels, width, height } = plane;
  const profile = new Float32Array(2 * frame.radius + 5);
  for (let tap = 0; tap < TAP_COUNT; tap++) {
    const origin = getFramePoint(frame, station + (tap - 1) / TAP_COUNT, -frame.radius - 2);
    for (let index = 0; index < profile.length; index++) {
      const x = clamp((origin.x + index * frame.inward.x) * scale, 0, width - 1);
      const y = clamp((origin.y + index * frame.inward.y) * scale, 0, height - 1);
      profile[index] += pixels[(y | 0) * width + (x | 0)] / TAP_COUNT;
    }
  }
  return profile;
}

/** Returns, for each offset across the side at `station`, how much it looks like an edge, 0–1. */
function measureResponses(planes: LumaImage[], frame: SideFrame, station: number): Float32Array {
  const [luma, ...chroma] = planes.map((plane) =>
    sampleProfile(plane, plane.width / planes[0].width, frame, station),
  );
  const paperLevels = luma.slice();
  for (let index = luma.length - 2; index >= 0; index--) {
    paperLevels[index] = Math.max(luma[index], paperLevels[index + 1]);
  }
  return new Float32Array(2 * frame.radius + 1).map((_, index) => {
    const step = (luma[index + 4] + 2 * luma[index + 3] - 2 * luma[index + 1] - luma[index]) / 3;
    let contrast = Math.abs(step);
    for (const profile of chroma) contrast += Math.abs(profile[index + 4] - profile[index]) / 2;
    const weighted = DARK_PAGE_WEIGHT * contrast + (1 - DARK_PAGE_WEIGHT) * Math.max(0, step);
    // An edge with brighter paper further inside belongs to a cover or a shadow.
    const paperLikeness = (luma[index + 4] + 20) / (paperLevels[index + 4] + 20);
    return (weighted / (contrast + HALF_RESPONSE_CONTRAST)) * paperLikeness;
  });
}

/** Returns the index at each station of the smooth path with the highest total response. */
function findCurvedPath(responses: Float32Array[], radius: number): number[] {
  const origins: Uint8Array[] = [];
  let totals = new Float32Array(2 * radius + 1);
  for (const row of responses) {
    const previous = totals;
    const origin = new Uint8Array(row.length);
    totals = row.map((response, index) => {
      let best = -Infinity;
      const last = Math.min(row.length - 1, index + MAX_STEP);
      for (let source = Math.max(0, index - MAX_STEP); source <= last; source++) {
        const total = previous[source] - STEP_COST * (source - index) * (source - index);
        if (total > best) {
          best = total;
          origin[index] = source;
        }
      }
      return best + response - (OFFSET_COST * Math.abs(index - radius)) / radius;
    });
    origins.push(origin);
  }
  const path = [totals.indexOf(Math.max(...totals))];
  for (let station = responses.length - 1; station > 0; station--) {
    path.unshift(origins[station][path[0]]);
  }
  return path;
}

function getPathResponse(responses: Float32Array[], path: number[]): number {
  return getMean(path.map((index, station) => responses[station][index]));
}

/** Returns the straight path near the detected side with the highest total response. */
function findStraightPath(responses: Float32Array[], radius: number): number[] {
  const limit = Math.min(radius, STRAIGHT_RADIUS);
  let best = { path: [radius], response: -1 };
  for (let first = radius - limit; first <= radius + limit; first++) {
    for (let last = radius - limit; last <= radius + limit; last++) {
      const slope = (last - first) / (STATION_COUNT - 1);
      const path = responses.map((_, station) => Math.round(first + slope * station));
      const response = getPathResponse(responses, path);
      if (response > best.response) best = { path, response };
    }
  }
  return best.path;
}

function isOnFrameBorder(start: Point, end: Point, size: Size): boolean {
  const isNear = (axis: keyof Point, border: number) =>
    Math.abs(start[axis] - border) < 1 && Math.abs(end[axis] - border) < 1;
  return isNear('x', 0) || isNear('x', size.width) || isNear('y', 0) || isNear('y', size.height);
}

/** Follows the edge near the side, and returns its tangents at `start` and at `end`. */
function traceSide(planes: LumaImage[], start: Point, end: Point, radius: number): Line[] {
  const length = getDistance(start, end);
  const directionX = (end.x - start.x) / length;
  const directionY = (end.y - start.y) / length;
  const side = { ...start, directionX, directionY };
  // Where the frame cuts the page there is no edge, and print would attract the trace.
  if (isOnFrameBorder(start, end, planes[0])) return [side, side];

  const frame = { start, end, inward: { x: -directionY, y: directionX }, radius };
  const responses = Array.from({ length: STATION_COUNT }, (_, station) =>
    measureResponses(planes, frame, station),
  );
  const curved = findCurvedPath(responses, radius);
  const straight = findStraightPath(responses, radius);
  const isCurved =
    getPathResponse(responses, curved) > CURVE_GAIN * getPathResponse(responses, straight);
  const trace = (isCurved ? curved : straight).map((index, station) => ({
    ...getFramePoint(frame, station, index - radius),
    directionX,
    directionY,
    length: length / STATION_COUNT,
    strength: responses[station][index],
  }));
  return [trace.slice(0, END_STATION_COUNT), trace.slice(-END_STATION_COUNT)].map((points) =>
    getMean(points.map((point) => point.strength)) >= MIN_RESPONSE
      ? fitLine(isCurved ? points : trace)
      : side,
  );
}

/**
 * Moves `corners`, in pixels of the luma plane `planes[0]`, to where the page's edges meet. The
 * edges may be curved or creased.
 */
export function refineCorners(planes: LumaImage[], corners: Quad): Quad {
  const radius = Math.ceil(SEARCH_DISTANCE * Math.sqrt(getPolygonArea(corners)));
  const tangents = corners.map((corner, index) =>
    traceSide(planes, corner, corners[(index + 1) % 4], radius),
  );
  const refined = tangents.map(([atStart], index) =>
    intersectLines(atStart, tangents[(index + 3) % 4][1]),
  ) as Quad;
  return isConvexQuad(refined) ? refined : corners;
}
