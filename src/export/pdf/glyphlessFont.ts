// A TrueType font whose two glyphs have no outline. Readers substitute a font that is not
// embedded, or reject it, so an invisible text layer still needs a font program.

export const UNITS_PER_EM = 1000;
export const GLYPH_ADVANCE = 500;
export const ASCENT = 800;
export const DESCENT = -200;

const GLYPH_COUNT = 2;

const createZeros = (wordCount: number) => new Array<number>(wordCount).fill(0);
const splitIntoWords = (value: number) => [value >>> 16, value & 0xffff];

/** Each table as 16-bit words, in the order of their tags. See the OpenType specification. */
// prettier-ignore
const TABLES: Record<string, number[]> = {
  // One Windows Unicode subtable of format 6, without entries.
  cmap: [0, 1, 3, 1, 0, 12, 6, 10, 0, 0, 0],
  // One glyph description with no contours.
  glyf: createZeros(6),
  head: [
    1, 0, 1, 0, // version, revision
    0, 0, 0x5f0f, 0x3cf5, // checksum adjustment, magic number
    3, UNITS_PER_EM, ...createZeros(8), // flags, scale, dates
    0, DESCENT, GLYPH_ADVANCE, ASCENT, // bounding box
    0, 8, 2, 0, 0, // style, smallest size, direction, loca format, glyph format
  ],
  hhea: [
    1, 0, ASCENT, DESCENT, 0, // version, vertical metrics
    GLYPH_ADVANCE, 0, 0, GLYPH_ADVANCE, // horizontal extremes
    1, ...createZeros(7), GLYPH_COUNT, // caret, reserved words, metric count
  ],
  hmtx: [GLYPH_ADVANCE, 0, GLYPH_ADVANCE, 0],
  loca: [0, 0, 6],
  maxp: [1, 0, GLYPH_COUNT, 0, 0, 0, 0, 1, ...createZeros(8)],
  name: [0, 0, 6],
  post: [3, ...createZeros(15)],
};

function computeChecksum(words: number[]): number {
  return words.reduce(
    (sum, word, index) => (sum + (word & 0xffff) * (index % 2 === 0 ? 0x10000 : 1)) >>> 0,
    0,
  );
}

export function createGlyphlessFont(): Uint8Array {
  const tables = Object.entries(TABLES);
  // The version, the table count and the binary search hints for 8 to 15 tables.
  const directory = [1, 0, tables.length, 128, 3, tables.length * 16 - 128];
  const directoryByteCount = 12 + tables.length * 16;
  const body: number[] = [];
  for (const [tag, words] of tables) {
    directory.push(
      ...[0, 2].map((index) => (tag.charCodeAt(index) << 8) | tag.charCodeAt(index + 1)),
      ...splitIntoWords(computeChecksum(words)),
      ...splitIntoWords(directoryByteCount + body.length * 2),
      ...splitIntoWords(words.length * 2),
    );
    body.push(...words, ...createZeros(words.length % 2));
  }
  return Uint8Array.from([...directory, ...body].flatMap((word) => [word >> 8, word]));
}
