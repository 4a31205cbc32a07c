'worklet';

import { Skia, type SkColorFilter } from '@shopify/react-native-skia';

import type { ColorMatrix } from '@/domain/editor/colorMatrix';
import { createDataView, hasAsciiAt } from '@/export/bytes';
import { joinColorProfile } from '@/export/jpeg';

import type { Track } from '../disposal';

const TAG_TABLE_OFFSET = 132;
const TAG_BYTE_COUNT = 12;
const XYZ_BYTE_COUNT = 20;

/** From the D50 connection space of ICC profiles to linear sRGB. */
const XYZ_TO_SRGB = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];

function readPrimary(profile: Uint8Array, tagName: string): number[] | null {
  if (profile.length < TAG_TABLE_OFFSET) return null;
  const view = createDataView(profile);
  const tagCount = view.getUint32(TAG_TABLE_OFFSET - 4);
  const tableEnd = Math.min(profile.length, TAG_TABLE_OFFSET + tagCount * TAG_BYTE_COUNT);
  for (let entry = TAG_TABLE_OFFSET; entry + TAG_BYTE_COUNT <= tableEnd; entry += TAG_BYTE_COUNT) {
    const offset = view.getUint32(entry + 4);
    if (hasAsciiAt(profile, entry, tagName) && offset + XYZ_BYTE_COUNT <= profile.length) {
      return [8, 12, 16].map((fieldOffset) => view.getInt32(offset + fieldOffset) / 0x10000);
    }
  }
  return null;
}

/** Returns the linear-light matrix from the profile's primaries to sRGB, or null without them. */
export function readGamutMatrix(profileSegments: Uint8Array[]): ColorMatrix | null {
  const profile = joinColorProfile(profileSegments);
  const primaries = ['rXYZ', 'gXYZ', 'bXYZ']
    .map((tagName) => readPrimary(profile, tagName))
    .filter((primary) => primary !== null);
  if (primaries.length < 3) return null;
  const rows = XYZ_TO_SRGB.flatMap((row) => [
    ...primaries.map((primary) => row[0] * primary[0] + row[1] * primary[1] + row[2] * primary[2]),
    0,
    0,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

/**
 * Converts pixels to sRGB, which Skia's untagged offscreen surfaces do not do. It assumes the sRGB
 * transfer curve, which Display P3 shares. Returns null when there is nothing to convert.
 */
export function createSrgbFilter(
  profileSegments: Uint8Array[],
  track: Track,
): SkColorFilter | null {
  const matrix = readGamutMatrix(profileSegments);
  if (!matrix) return null;
  const linearize = track(Skia.ColorFilter.MakeSRGBToLinearGamma());
  const convert = track(
    Skia.ColorFilter.MakeCompose(track(Skia.ColorFilter.MakeMatrix(matrix)), linearize),
  );
  return track(
    Skia.ColorFilter.MakeCompose(track(Skia.ColorFilter.MakeLinearToSRGBGamma()), convert),
  );
}
