import type { GalleryItem } from '@/data/galleryRepository';

export const COLUMN_COUNT = 3;

export interface DayRow {
  type: 'day';
  key: string;
  /** The loaded items of the day. Later pages can hold more. */
  items: GalleryItem[];
}

export interface TileRow {
  type: 'tiles';
  key: string;
  items: GalleryItem[];
  isFirstOfDay: boolean;
  /** The number of tiles in the day's next row. */
  nextRowItemCount: number;
}

export type GridRow = DayRow | TileRow;

/** Lays out `items`, whose days are contiguous, as a heading and rows of tiles for each day. */
export function createGridRows(items: GalleryItem[]): GridRow[] {
  const days: DayRow[] = [];
  for (const item of items) {
    const day = days.at(-1);
    if (day?.key === item.dayKey) day.items.push(item);
    else days.push({ type: 'day', key: item.dayKey, items: [item] });
  }
  return days.flatMap((day) => {
    const getRowItems = (rowIndex: number) =>
      day.items.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT);
    const rowCount = Math.ceil(day.items.length / COLUMN_COUNT);
    const tileRows = Array.from({ length: rowCount }, (_, rowIndex): TileRow => ({
      type: 'tiles',
      key: `${day.key}/${rowIndex}`,
      items: getRowItems(rowIndex),
      isFirstOfDay: rowIndex === 0,
      nextRowItemCount: getRowItems(rowIndex + 1).length,
    }));
    return [day, ...tileRows];
  });
}
