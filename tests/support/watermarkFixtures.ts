import { createPhotoMetadata } from '@/domain/photoMetadata';
import { createWatermark } from '@/domain/watermark';
import type { WatermarkPreset } from '@/domain/watermarkPreset';

/** Monday 11 January 2027, 09:41:05 at UTC+01:00. */
export const SHUTTER_TIME = { epochMs: Date.UTC(2027, 0, 11, 8, 41, 5), utcOffsetMinutes: 60 };
export const SHUTTER_METADATA = createPhotoMetadata(SHUTTER_TIME, null);

export function createPreset(overrides: Partial<WatermarkPreset> = {}): WatermarkPreset {
  return {
    id: 'test-preset',
    name: 'Test',
    layout: 'check_in',
    showTime: true,
    timeFormat: '24h',
    showPlace: false,
    placeStyle: 'coords',
    customText: '',
    position: 'bottom_left',
    size: 'M',
    colorHex: '#FFFFFF',
    opacity: 100,
    isActive: true,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createTestWatermark(overrides: Partial<WatermarkPreset> = {}) {
  return createWatermark(createPreset(overrides), SHUTTER_TIME, null);
}

export function createFix(overrides = {}) {
  const coordinates = { latitude: 41.89021, longitude: 12.492231 };
  return {
    ...coordinates,
    accuracyMeters: 6,
    timestampMs: Date.now(),
    isMocked: false,
    ...overrides,
  };
}

/** Returns the bounding box of the pixels for which `isIncluded([red, green, blue])` holds. */
export function findBounds({ width, height, pixels }, isIncluded) {
  const bounds = { left: width, top: height, right: -1, bottom: -1 };
  for (let index = 0; index < width * height; index++) {
    if (!isIncluded(pixels.subarray(index * 4, index * 4 + 3))) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
