export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
  /** When the fix was measured, in milliseconds since the Unix epoch. */
  timestampMs: number;
  isMocked: boolean;
}

export interface ResolvedLocation {
  fix: LocationFix;
  placeName: string | null;
}

/** The longest that a capture waits for a fix and its place name together. */
export const LOCATION_TIMEOUT_MS = 5000;
const MAX_FIX_AGE_MS = 30_000;

export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

function formatDegrees(degrees: number): string {
  // The round trip through Number turns "-0.00000" into "0.00000".
  return Number(degrees.toFixed(5)).toFixed(5);
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${formatDegrees(latitude)}, ${formatDegrees(longitude)}`;
}

/** An equirectangular approximation, accurate over the few kilometres between two fixes. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const metersPerDegree = 111_195;
  const longitudeDelta = ((to.longitude - from.longitude + 540) % 360) - 180;
  const eastDegrees = longitudeDelta * Math.cos((from.latitude * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.latitude - from.latitude) * metersPerDegree;
}
