import { assembleJpeg, parseJpeg } from '@/export/jpeg';

const DISPLAY_P3_PRIMARIES = {
  rXYZ: [0.51512, 0.2412, -0.00105],
  gXYZ: [0.29198, 0.69225, 0.04189],
  bXYZ: [0.1571, 0.06657, 0.78407],
};

/** A JPEG segment with an ICC profile that holds only the primaries of Display P3. */
export function createDisplayP3Segment() {
  const profile = Buffer.alloc(132 + 3 * (12 + 20));
  profile.writeUInt32BE(profile.length, 0);
  profile.writeUInt32BE(3, 128);
  Object.entries(DISPLAY_P3_PRIMARIES).forEach(([name, values], index) => {
    const offset = 132 + 3 * 12 + index * 20;
    profile.write(name, 132 + index * 12);
    profile.writeUInt32BE(offset, 136 + index * 12);
    profile.writeUInt32BE(20, 140 + index * 12);
    profile.write('XYZ ', offset);
    values.forEach((value, axis) =>
      profile.writeInt32BE(Math.round(value * 0x10000), offset + 8 + 4 * axis),
    );
  });
  const header = [0xff, 0xe2, 0, profile.length + 16, ...Buffer.from('ICC_PROFILE\0'), 1, 1];
  return Uint8Array.from([...header, ...profile]);
}

export function tagAsDisplayP3(jpegBytes) {
  return assembleJpeg([createDisplayP3Segment()], parseJpeg(jpegBytes).imageSegments);
}
