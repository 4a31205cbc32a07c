'worklet';

import { createAppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';

import { concatenateBytes, createDataView, hasAsciiAt } from './bytes';

/** A JPEG split into views of its bytes. Each segment includes its marker and length. */
export interface JpegParts {
  exifSegment: Uint8Array | null;
  colorProfileSegments: Uint8Array[];
  /** Tables, the frame header and the scans: what a decoder needs, and no metadata. */
  imageSegments: Uint8Array[];
  /** As stored, before the EXIF orientation is applied. */
  size: Size;
  componentCount: number;
}

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP1 = 0xe1;
const APP2 = 0xe2;
/** Adobe's segment declares the colour transform, so decoders need it. */
const APP14 = 0xee;
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
/** The marker, the length, `ICC_PROFILE\0`, and the segment's index and count. */
const PROFILE_HEADER_BYTE_COUNT = 18;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** Returns the offset of the first marker from `offset` on, or -1. Skips stuffing and restarts. */
function findMarker(bytes: Uint8Array, offset: number): number {
  let index = bytes.indexOf(0xff, offset);
  while (index !== -1 && index + 1 < bytes.length) {
    const marker = bytes[index + 1];
    const isRestart = marker >= 0xd0 && marker <= 0xd7;
    if (marker !== 0 && marker !== 0xff && !isRestart) return index;
    index = bytes.indexOf(0xff, index + 1);
  }
  return -1;
}

function isExifSegment(segment: Uint8Array): boolean {
  return segment[1] === APP1 && hasAsciiAt(segment, 4, 'Exif\0');
}

/** Returns the end of the segment at `offset`, or of its header if it is a scan. */
function getHeaderEnd(bytes: Uint8Array, offset: number): number {
  return offset + 2 + Math.max(2, (bytes[offset + 2] << 8) | bytes[offset + 3]);
}

function addSegment(parts: JpegParts, segment: Uint8Array): void {
  const marker = segment[1];
  if (isExifSegment(segment)) {
    parts.exifSegment = parts.exifSegment ?? segment;
  } else if (marker === APP2 && hasAsciiAt(segment, 4, 'ICC_PROFILE\0')) {
    parts.colorProfileSegments.push(segment);
  } else if (marker < 0xe0 || marker === APP14) {
    parts.imageSegments.push(segment);
  }
  if (START_OF_FRAME_MARKERS.includes(marker) && segment.length >= 10) {
    const view = createDataView(segment);
    parts.size = { width: view.getUint16(7), height: view.getUint16(5) };
    parts.componentCount = segment[9];
  }
}

/**
 * Drops other metadata, and whatever follows the image, such as a gain map or a video.
 * @throws `corrupt_image` when `bytes` is not a complete JPEG.
 */
export function parseJpeg(bytes: Uint8Array): JpegParts {
  const parts: JpegParts = {
    exifSegment: null,
    colorProfileSegments: [],
    imageSegments: [],
    size: { width: 0, height: 0 },
    componentCount: 0,
  };
  let offset = isJpeg(bytes) ? findMarker(bytes, 2) : -1;
  while (offset !== -1 && bytes[offset + 1] !== END_OF_IMAGE) {
    const headerEnd = getHeaderEnd(bytes, offset);
    const nextOffset = findMarker(bytes, headerEnd);
    const isScan = bytes[offset + 1] === START_OF_SCAN;
    addSegment(parts, bytes.subarray(offset, isScan ? nextOffset : headerEnd));
    offset = nextOffset;
  }
  if (offset === -1 || parts.size.width * parts.size.height === 0) {
    throw createAppError('corrupt_image', `The ${bytes.length} bytes are not a complete JPEG.`);
  }
  return parts;
}

export function assembleJpeg(
  metadataSegments: Uint8Array[],
  imageSegments: Uint8Array[],
): Uint8Array {
  return concatenateBytes([
    Uint8Array.of(0xff, 0xd8),
    ...metadataSegments,
    ...imageSegments,
    Uint8Array.of(0xff, END_OF_IMAGE),
  ]);
}

/** Returns a copy whose only EXIF segment is `exifSegment`. Scans are copied without parsing. */
export function replaceExifSegment(bytes: Uint8Array, exifSegment: Uint8Array): Uint8Array {
  const parts = [bytes.subarray(0, 2), exifSegment];
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== START_OF_SCAN) {
    // A marker can be preceded by 0xFF fill bytes.
    const end = bytes[offset + 1] === 0xff ? offset + 1 : getHeaderEnd(bytes, offset);
    const segment = bytes.subarray(offset, end);
    if (!isExifSegment(segment)) parts.push(segment);
    offset = end;
  }
  return concatenateBytes([...parts, bytes.subarray(offset)]);
}

/** Returns the ICC profile that `profileSegments` hold. */
export function joinColorProfile(profileSegments: Uint8Array[]): Uint8Array {
  return concatenateBytes(
    profileSegments.map((segment) => segment.subarray(PROFILE_HEADER_BYTE_COUNT)),
  );
}
