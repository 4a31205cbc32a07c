import type { ProSettings } from '../capture';
import { clamp } from '../geometry';

export type ProControl = keyof ProSettings;

/** Null is Auto. */
export type ProValue = number | null;

interface ValueRange {
  minimum: number;
  maximum: number;
}

export interface ProCapabilities {
  exposureRange: ValueRange | null;
  isoRange: ValueRange | null;
  canSetWhiteBalance: boolean;
}

export const AUTOMATIC_PRO_SETTINGS: ProSettings = { ev: 0, iso: null, wbKelvin: null };

const EV_STOPS = Array.from({ length: 13 }, (_, index) => (index - 6) / 3);
const KELVIN_STOPS = Array.from({ length: 56 }, (_, index) => 2500 + index * 100);

/** The standard series, in thirds of a stop. */
const ISO_STOPS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000,
  2500, 3200, 4000, 5000, 6400, 8000, 10_000, 12_800,
];

/** Android derives its range from a rounded step, such as 12 × 0.166 for 2 EV. */
const EV_TOLERANCE = 0.02;

function listEvStops({ minimum, maximum }: ValueRange): number[] {
  return EV_STOPS.filter((ev) => ev >= minimum - EV_TOLERANCE && ev <= maximum + EV_TOLERANCE);
}

function listIsoStops({ minimum, maximum }: ValueRange): number[] {
  const innerStops = ISO_STOPS.filter((iso) => iso > minimum && iso < maximum);
  return [...new Set([minimum, ...innerStops, maximum])];
}

/** Returns the selectable values in order, or none when the camera lacks the control. */
export function listProStops(control: ProControl, capabilities: ProCapabilities): ProValue[] {
  const { exposureRange, isoRange, canSetWhiteBalance } = capabilities;
  switch (control) {
    case 'ev': {
      const stops = exposureRange ? listEvStops(exposureRange) : [];
      return stops.length > 1 ? stops : [];
    }
    case 'iso':
      return isoRange ? [null, ...listIsoStops(isoRange)] : [];
    case 'wbKelvin':
      return canSetWhiteBalance ? [null, ...KELVIN_STOPS] : [];
  }
}

function findNearestStop(stops: ProValue[], value: ProValue): ProValue {
  const numbers = stops.filter((stop) => stop !== null);
  if (value === null || numbers.length === 0) return null;
  return numbers.reduce((nearest, stop) =>
    Math.abs(stop - value) < Math.abs(nearest - value) ? stop : nearest,
  );
}

/** Returns what this camera can apply of `settings`, so that a capture records no other value. */
export function limitProSettings(
  settings: ProSettings,
  capabilities: ProCapabilities,
): ProSettings {
  const limitValue = (control: ProControl) =>
    findNearestStop(listProStops(control, capabilities), settings[control]);
  return { ev: limitValue('ev') ?? 0, iso: limitValue('iso'), wbKelvin: limitValue('wbKelvin') };
}

/** `fraction` is a position on the ruler, from 0 to 1. */
export function getStopIndex(fraction: number, stopCount: number): number {
  return Math.round(clamp(fraction, 0, 1) * (stopCount - 1));
}

export function formatProValue(control: ProControl, value: ProValue): string {
  if (value === null) return 'Auto';
  if (control === 'iso') return String(value);
  if (control === 'wbKelvin') return `${value} K`;
  return value === 0 ? '0.0' : `${value > 0 ? '+' : '−'}${Math.abs(value).toFixed(1)}`;
}
