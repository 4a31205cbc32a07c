import { collapseWhitespace, truncateText } from '@/domain/text';
import { formatTime, type ZonedTime } from '@/domain/time';

/** At four UTF-8 bytes for each code point, a name stays below the usual limit of 255 bytes. */
const MAX_STEM_LENGTH = 56;
const FALLBACK_STEM = 'Jotlens';

/** Reserved by a file system or in a URI, or able to disguise the extension by reordering text. */
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|%#^`[\]{}\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *\.|$)/i;

/** Returns `title` as a file name that is valid on iOS, Android, macOS and Windows. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = collapseWhitespace(title.replace(UNSAFE_CHARACTERS, ' ')).replace(/^[. ]+/, '');
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).replace(/[. ]+$/, '');
  return `${stem.replace(WINDOWS_DEVICE_NAME, '$1_') || FALLBACK_STEM}.${extension}`;
}

/** Returns a name such as `Jotlens_20270111_094105`, the form that photo libraries use. */
export function createLibraryFileStem(time: ZonedTime): string {
  return `Jotlens_${formatTime(time, 'yyyyMMdd_HHmmss')}`;
}
