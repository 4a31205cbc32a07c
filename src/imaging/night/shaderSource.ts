/** Joins one statement per item. Unrolled code runs twice as fast as a loop on Skia's CPU backend. */
export function unrollLoop<Item>(
  items: Item[],
  createStatement: (item: Item, index: number) => string,
): string {
  'worklet';
  return items.map(createStatement).join('\n');
}

/** Returns the SkSL offsets of a window, row by row. */
export function getWindowOffsets(columns: number[], rows = columns): string[] {
  return rows.flatMap((y) => columns.map((x) => `float2(${x}, ${y})`));
}
