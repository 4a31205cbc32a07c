import type { Coordinates } from './location';
import { formatTime, formatUtcOffset, type ZonedTime } from './time';

/** Everything that the app writes to a photo's EXIF, in EXIF's own notation. */
export interface PhotoMetadata {
  dateTime: string;
  subsecondTime: string;
  utcOffset: string;
  coordinates: Coordinates | null;
}

export function createPhotoMetadata(
  time: ZonedTime,
  coordinates: Coordinates | null,
): PhotoMetadata {
  return {
    dateTime: formatTime(time, 'yyyy:MM:dd HH:mm:ss'),
    subsecondTime: formatTime(time, 'SSS'),
    utcOffset: formatUtcOffset(time.utcOffsetMinutes),
    coordinates,
  };
}
