/** Joins one statement per item. Unrolled code runs twice as fast as a loop on Skia's CPU backend. */
export function unroll<Item>(
  items: Item[],
  createStatement: (item: Item, index: number) => string,
): string {
  'worklet';
  return items.map(createStatement).join('\n');
}

/** Returns the SkSL offsets of a square window that has `coordinates` on both axes. */
export function getWindowOffsets(coordinates: number[]): string[] {
  return coordinates.flatMap((y) => coordinates.map((x) => `float2(${x}, ${y})`));
}
