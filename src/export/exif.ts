'worklet';

import type { Coordinates } from '@/domain/location';
import type { PhotoMetadata } from '@/domain/photoMetadata';

import { createDataView, hasAsciiAt } from './bytes';
import { assembleJpeg, parseJpeg, type JpegParts } from './jpeg';

type ExifImage = Pick<JpegParts, 'size' | 'colorProfileSegments'>;

/** One TIFF field. `data` is its big-endian value. */
interface Field {
  tag: number;
  type: number;
  count: number;
  data: number[];
}

const TYPE = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };
const TAG = {
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  dateTime: 0x0132,
  chromaPositioning: 0x0213,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTime: 0x9010,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012,
  componentsConfiguration: 0x9101,
  subsecondTimeOriginal: 0x9291,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
  gpsVersion: 0,
  gpsLatitudeReference: 1,
  gpsLatitude: 2,
  gpsLongitudeReference: 3,
  gpsLongitude: 4,
};
/** The TIFF data follows the marker, the length and `Exif\0\0`. */
const TIFF_OFFSET = 10;
const TIFF_HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
const FIELD_BYTE_COUNT = 12;
const COLOR_SPACE = { srgb: 1, fromProfile: 0xffff };

function encodeUint16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

function encodeAscii(text: string): number[] {
  return text.split('').map((character) => character.charCodeAt(0));
}

function createTextField(tag: number, text: string): Field {
  return { tag, type: TYPE.ascii, count: text.length + 1, data: encodeAscii(`${text}\0`) };
}

function createShortField(tag: number, value: number): Field {
  return { tag, type: TYPE.short, count: 1, data: encodeUint16(value) };
}

function createLongField(tag: number, value: number): Field {
  return { tag, type: TYPE.long, count: 1, data: encodeUint32(value) };
}

function createDegreesField(tag: number, degrees: number): Field {
  const unitsPerSecond = 10_000;
  const unitsPerMinute = 60 * unitsPerSecond;
  const units = Math.round(Math.abs(degrees) * 60 * unitsPerMinute);
  const minutes = Math.floor(units / unitsPerMinute);
  const rationals = [
    [Math.floor(minutes / 60), 1],
    [minutes % 60, 1],
    [units % unitsPerMinute, unitsPerSecond],
  ];
  return { tag, type: TYPE.rational, count: 3, data: rationals.flat().flatMap(encodeUint32) };
}

function createGpsFields({ latitude, longitude }: Coordinates): Field[] {
  return [
    { tag: TAG.gpsVersion, type: TYPE.byte, count: 4, data: [2, 3, 0, 0] },
    createTextField(TAG.gpsLatitudeReference, latitude < 0 ? 'S' : 'N'),
    createDegreesField(TAG.gpsLatitude, latitude),
    createTextField(TAG.gpsLongitudeReference, longitude < 0 ? 'W' : 'E'),
    createDegreesField(TAG.gpsLongitude, longitude),
  ];
}

/** The resolution and chroma fields are mandatory, and hold the standard's defaults. */
function createRootFields(metadata: PhotoMetadata, orientation: number): Field[] {
  const resolution = { type: TYPE.rational, count: 1, data: [72, 1].flatMap(encodeUint32) };
  return [
    createShortField(TAG.orientation, orientation),
    { tag: TAG.xResolution, ...resolution },
    { tag: TAG.yResolution, ...resolution },
    createShortField(TAG.resolutionUnit, 2),
    createTextField(TAG.dateTime, metadata.dateTime),
    createShortField(TAG.chromaPositioning, 1),
  ];
}

function createExifFields(metadata: PhotoMetadata, image: ExifImage): Field[] {
  const hasProfile = image.colorProfileSegments.length > 0;
  return [
    { tag: TAG.exifVersion, type: TYPE.undefined, count: 4, data: encodeAscii('0232') },
    createTextField(TAG.dateTimeOriginal, metadata.dateTime),
    createTextField(TAG.dateTimeDigitized, metadata.dateTime),
    createTextField(TAG.offsetTime, metadata.utcOffset),
    createTextField(TAG.offsetTimeOriginal, metadata.utcOffset),
    createTextField(TAG.offsetTimeDigitized, metadata.utcOffset),
    { tag: TAG.componentsConfiguration, type: TYPE.undefined, count: 4, data: [1, 2, 3, 0] },
    createTextField(TAG.subsecondTimeOriginal, metadata.subsecondTime),
    { tag: TAG.flashpixVersion, type: TYPE.undefined, count: 4, data: encodeAscii('0100') },
    createShortField(TAG.colorSpace, hasProfile ? COLOR_SPACE.fromProfile : COLOR_SPACE.srgb),
    createLongField(TAG.pixelWidth, image.size.width),
    createLongField(TAG.pixelHeight, image.size.height),
  ];
}

/** Encodes an image file directory that starts at `offset`, followed by its long values. */
function encodeDirectory(fields: Field[], offset: number): number[] {
  const valuesOffset = offset + 2 + fields.length * FIELD_BYTE_COUNT + 4;
  const entries = encodeUint16(fields.length);
  const values: number[] = [];
  for (const { tag, type, count, data } of fields) {
    entries.push(...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count));
    if (data.length <= 4) {
      entries.push(...[...data, 0, 0, 0].slice(0, 4));
    } else {
      entries.push(...encodeUint32(valuesOffset + values.length));
      values.push(...data, ...(data.length % 2 === 1 ? [0] : []));
    }
  }
  return [...entries, ...encodeUint32(0), ...values];
}

function encodeSegment(directories: number[]): Uint8Array {
  const payload = [...encodeAscii('Exif\0\0'), ...TIFF_HEADER, ...directories];
  return Uint8Array.from([0xff, 0xe1, ...encodeUint16(payload.length + 2), ...payload]);
}

export function createOrientationSegment(orientation: number): Uint8Array {
  const field = createShortField(TAG.orientation, orientation);
  return encodeSegment(encodeDirectory([field], TIFF_HEADER.length));
}

export function createExifSegment(
  metadata: PhotoMetadata,
  orientation: number,
  image: ExifImage,
): Uint8Array {
  const encodeRootDirectory = (exifOffset: number, gpsOffset: number) =>
    encodeDirectory(
      [
        ...createRootFields(metadata, orientation),
        createLongField(TAG.exifDirectory, exifOffset),
        ...(metadata.coordinates ? [createLongField(TAG.gpsDirectory, gpsOffset)] : []),
      ],
      TIFF_HEADER.length,
    );
  const exifOffset = TIFF_HEADER.length + encodeRootDirectory(0, 0).length;
  const exifDirectory = encodeDirectory(createExifFields(metadata, image), exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  return encodeSegment([
    ...encodeRootDirectory(exifOffset, gpsOffset),
    ...exifDirectory,
    ...(metadata.coordinates
      ? encodeDirectory(createGpsFields(metadata.coordinates), gpsOffset)
      : []),
  ]);
}

/** Returns the EXIF orientation, 1 to 8. A missing or malformed value means 1, upright. */
export function readOrientation(exifSegment: Uint8Array | null): number {
  if (!exifSegment || exifSegment.length < TIFF_OFFSET + TIFF_HEADER.length) return 1;
  const tiff = createDataView(exifSegment.subarray(TIFF_OFFSET));
  const isLittleEndian = hasAsciiAt(exifSegment, TIFF_OFFSET, 'II');
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.byteLength) return 1;

  const fieldCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < fieldCount; index++) {
    const fieldOffset = directoryOffset + 2 + index * FIELD_BYTE_COUNT;
    if (fieldOffset + FIELD_BYTE_COUNT > tiff.byteLength) break;
    if (tiff.getUint16(fieldOffset, isLittleEndian) === TAG.orientation) {
      const orientation = tiff.getUint16(fieldOffset + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
  }
  return 1;
}

/** Returns the orientation that displays the horizontal mirror image of `orientation`. */
function mirrorOrientation(orientation: number): number {
  return orientation % 2 === 1 ? orientation + 1 : orientation - 1;
}

/** Keeps the compressed data, orientation and colour profile, and replaces all other metadata. */
export function replaceJpegMetadata(
  bytes: Uint8Array,
  metadata: PhotoMetadata,
  needsMirroring = false,
): Uint8Array {
  const parts = parseJpeg(bytes);
  const orientation = readOrientation(parts.exifSegment);
  const exifSegment = createExifSegment(
    metadata,
    needsMirroring ? mirrorOrientation(orientation) : orientation,
    parts,
  );
  return assembleJpeg([exifSegment, ...parts.colorProfileSegments], parts.imageSegments);
}
