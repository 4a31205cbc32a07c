'worklet';

import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from '../disposal';
import { encodeBareJpeg, getImageSize, resizeImage } from '../images';
import { decodeStill } from '../still';

export interface ReportPhoto {
  bytes: Uint8Array;
  size: Size;
}

/** Tried in order until the photo fits. 1,280 pixels print at about 300 dpi. */
const ENCODINGS = [
  { maximumSide: 1280, quality: 80 },
  { maximumSide: 1280, quality: 62 },
  { maximumSide: 1100, quality: 55 },
  { maximumSide: 900, quality: 50 },
  { maximumSide: 640, quality: 45 },
];

/** The image job that reduces a stored still to an upright JPEG with only its colour profile. */
export function renderReportPhoto(
  context: ImagingContext,
  input: { jpegBytes: Uint8Array; maximumByteCount: number },
): ReportPhoto {
  const source = { type: 'jpeg', bytes: input.jpegBytes, needsMirroring: false } as const;
  const { image, colorProfile } = decodeStill(context, source);
  const fullSize = getImageSize(image);
  const reduced = runWithDisposal((track) =>
    resizeImage(context, track(image), limitSize(fullSize, ENCODINGS[0].maximumSide)),
  );
  const encodePhoto = ({ maximumSide, quality }: (typeof ENCODINGS)[number]) =>
    runWithDisposal((track) => {
      const size = limitSize(fullSize, maximumSide);
      const resized =
        size.width === reduced.width() ? reduced : track(resizeImage(context, reduced, size));
      return { bytes: encodeBareJpeg(resized, quality, colorProfile), size };
    });

  return runWithDisposal((track) => {
    track(reduced);
    let photo = encodePhoto(ENCODINGS[0]);
    for (const encoding of ENCODINGS.slice(1)) {
      if (photo.bytes.length > input.maximumByteCount) photo = encodePhoto(encoding);
    }
    return photo;
  });
}
