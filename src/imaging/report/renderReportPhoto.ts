'worklet';

import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { assembleJpeg, parseJpeg } from '@/export/jpeg';

import { runWithDisposal } from '../disposal';
import { encodeJpeg, getImageSize, resizeImage } from '../images';
import { decodeStill } from '../still';

export interface ReportPhoto {
  bytes: Uint8Array;
  size: Size;
}

/** With its caption, an entry stays below 250 KB, so 60 of them fit in 15 MB. */
export const MAX_PHOTO_BYTE_COUNT = 200_000;

/** Tried in order until the photo fits. 1,280 pixels print at 280 dpi. */
const ENCODINGS = [
  { maximumSide: 1280, quality: 80 },
  { maximumSide: 1280, quality: 62 },
  { maximumSide: 1100, quality: 55 },
  { maximumSide: 900, quality: 50 },
  { maximumSide: 640, quality: 45 },
];

/** The image job that reduces a stored still to an upright JPEG with only its colour profile. */
export function renderReportPhoto(context: ImagingContext, jpegBytes: Uint8Array): ReportPhoto {
  const source = { type: 'jpeg', bytes: jpegBytes, needsMirroring: false } as const;
  const { image, colorProfile } = decodeStill(context, source);
  const fullSize = getImageSize(image);
  const reduced = runWithDisposal((track) =>
    resizeImage(context, track(image), limitSize(fullSize, ENCODINGS[0].maximumSide)),
  );
  const encodePhoto = ({ maximumSide, quality }: (typeof ENCODINGS)[number]) =>
    runWithDisposal((track) => {
      const size = limitSize(fullSize, maximumSide);
      const resized = track(resizeImage(context, reduced, size));
      const { imageSegments } = parseJpeg(encodeJpeg(resized, quality));
      return { bytes: assembleJpeg(colorProfile, imageSegments), size };
    });

  return runWithDisposal((track) => {
    track(reduced);
    let photo = encodePhoto(ENCODINGS[0]);
    for (const encoding of ENCODINGS.slice(1)) {
      if (photo.bytes.length > MAX_PHOTO_BYTE_COUNT) photo = encodePhoto(encoding);
    }
    return photo;
  });
}
