import type { Capture } from '@/domain/capture';

import type { Reader } from './database';
import { IN_JSON_ARRAY } from './table';

const FILTER_CONDITIONS = {
  all: 'TRUE',
  stills: "kind <> 'video'",
  stamped: 'watermarkPresetId IS NOT NULL',
  videos: "kind = 'video'",
  bursts: "kind = 'burst_frame'",
  edits: 'isEdit = 1',
  motion: "kind = 'motion'",
  night: "mode = 'night'",
  portrait: "mode = 'portrait'",
};
export type GalleryFilter = keyof typeof FILTER_CONDITIONS;

export const GALLERY_PAGE_SIZE = 60;

const ITEM_COLUMNS = [
  'id',
  'kind',
  'mode',
  'thumbnailUri',
  'createdAt',
  'utcOffsetMinutes',
  'durationMs',
  'watermarkPresetId',
  'isEdit',
] as const;

/** The columns that a grid tile shows. `dayKey` is the wall-clock date at the shutter. */
export type GalleryItem = Pick<Capture, (typeof ITEM_COLUMNS)[number]> & { dayKey: string };

/** Sorting by day first keeps each day contiguous when the UTC offset changes during travel. */
const NEWEST_FIRST = 'ORDER BY dayKey DESC, createdAt DESC, id DESC';

function createSourceClause(filter: GalleryFilter): string {
  return `FROM captures WHERE status = 'kept' AND ${FILTER_CONDITIONS[filter]}`;
}

/** Returns `all` for a `value` that is not a filter name. */
export function parseGalleryFilter(value: string | undefined): GalleryFilter {
  const filters = Object.keys(FILTER_CONDITIONS) as GalleryFilter[];
  return filters.find((filter) => filter === value) ?? 'all';
}

export async function listGalleryItems(
  reader: Reader,
  filter: GalleryFilter,
  limit: number,
): Promise<GalleryItem[]> {
  const rows = await reader.select<Omit<GalleryItem, 'isEdit'> & { isEdit: number }>(
    `SELECT ${ITEM_COLUMNS}, dayKey ${createSourceClause(filter)} ${NEWEST_FIRST} LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({ ...row, isEdit: row.isEdit === 1 }));
}

/** Returns ids in the Gallery's order: all of them, or those of `dayKey`. */
export async function listGalleryIds(
  reader: Reader,
  filter: GalleryFilter,
  dayKey?: string,
): Promise<string[]> {
  const rows = await reader.select<{ id: string }>(
    `SELECT id ${createSourceClause(filter)} ${dayKey ? 'AND dayKey = ?' : ''} ${NEWEST_FIRST}`,
    dayKey ? [dayKey] : [],
  );
  return rows.map((row) => row.id);
}

export async function countGalleryItems(
  reader: Reader,
): Promise<{ keptCount: number; pendingCount: number }> {
  // SQLite counts a whole table page by page, so subtracting is faster than visiting kept rows.
  const [counts] = await reader.select<{ keptCount: number; pendingCount: number }>(
    `SELECT (SELECT count(*) FROM captures) - count(*) AS keptCount,
       count(*) FILTER (WHERE status = 'pending') AS pendingCount
     FROM captures WHERE status IN ('saving', 'pending')`,
  );
  return counts;
}

/** What the share and delete sheets say about a selection. */
export interface SelectionSummary {
  itemCount: number;
  videoCount: number;
  byteCount: number;
  /** Captures with saved coordinates. */
  locatedCount: number;
  /** Captures with a known copy in the photo library. */
  libraryCount: number;
}

export async function summarizeSelection(reader: Reader, ids: string[]): Promise<SelectionSummary> {
  const [summary] = await reader.select<SelectionSummary>(
    `SELECT count(*) AS itemCount, count(*) FILTER (WHERE kind = 'video') AS videoCount,
       total(byteCount) AS byteCount, count(latitude) AS locatedCount,
       count(libraryAssetId) AS libraryCount
     FROM captures WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return summary;
}
