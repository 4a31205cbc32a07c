import { formatByteCount, formatCount } from '@/domain/text';

export interface ExportSize {
  itemCount: number;
  /** The total of the captures' own files. */
  byteCount: number;
}

const EXPORT_LIMITS = {
  // Android passes every URI in one Binder transaction, whose buffer is small.
  files: { itemCount: 200, byteCount: Infinity },
  report: { itemCount: 1000, byteCount: Infinity },
  // A ZIP without the ZIP64 extension ends at 4 GiB. The remainder is for headers and the CSV.
  archive: { itemCount: 5000, byteCount: 4e9 },
} satisfies Record<string, ExportSize>;

export type ExportFormat = keyof typeof EXPORT_LIMITS;

/** Returns the limit that `size` exceeds, as `200 items` or `4.0 GB`, or null. */
export function findExceededLimit(format: ExportFormat, size: ExportSize): string | null {
  const limit = EXPORT_LIMITS[format];
  if (size.itemCount > limit.itemCount) return formatCount(limit.itemCount, 'item');
  return size.byteCount > limit.byteCount ? formatByteCount(limit.byteCount) : null;
}

export function requireWithinLimit(format: ExportFormat, size: ExportSize): void {
  const limit = findExceededLimit(format, size);
  if (limit) {
    throw new RangeError(`${JSON.stringify(size)} exceeds the ${format} limit of ${limit}.`);
  }
}
