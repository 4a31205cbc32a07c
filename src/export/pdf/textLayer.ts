import type { Rect } from '@/domain/geometry';
import { collapseWhitespace, countCharacters } from '@/domain/text';

import { ASCENT, createGlyphlessFont, DESCENT, GLYPH_ADVANCE, UNITS_PER_EM } from './glyphlessFont';
import type { ObjectWriter } from './objectWriter';
import { formatHexWord, formatNumbers, formatUtf16Hex } from './syntax';
import { splitIntoVisualSegments } from './visualOrder';

/** One line of invisible text, in logical order, stretched over `rect`. */
export interface PdfTextLine {
  text: string;
  rect: Rect;
}

export interface TextLayerWriter {
  /** The entry for a page's resource dictionary. */
  fontResource: string;
  createOperators(line: PdfTextLine, pageHeight: number): string;
  /** Call it after the last page, when every character is known. */
  writeFont(): Promise<void>;
}

const FONT_NAME = '/JotlensGlyphless';
const MAX_CHARACTER_ID = 0xffff;
/** The CMap format allows 100 mappings in a block. */
const MAPPING_BLOCK_SIZE = 100;

/** In line heights. Readers take a much wider gap for a column break, and reorder the words. */
const MAX_SPACE_WIDTH = 0.3;

/** Returns the horizontal scale at which `line` fills `rect`, and the `TJ` operand for a space. */
function fitLine(line: string, rect: Rect): { stretch: number; spaceAdjustment: number } {
  const characterCount = countCharacters(line);
  const spaceCount = line.split(' ').length - 1;
  const spaceWidth = Math.min(MAX_SPACE_WIDTH * rect.height, rect.width / characterCount);
  const glyphWidth = (rect.width - spaceCount * spaceWidth) / (characterCount - spaceCount);
  return {
    stretch: glyphWidth / ((rect.height * GLYPH_ADVANCE) / UNITS_PER_EM),
    spaceAdjustment: GLYPH_ADVANCE * (1 - spaceWidth / glyphWidth),
  };
}

function createUnicodeMap(characterIds: Map<string, number>): string {
  const mappings = [...characterIds].map(
    ([character, id]) => `<${formatHexWord(id)}> <${formatUtf16Hex(character)}>`,
  );
  const blocks: string[] = [];
  for (let start = 0; start < mappings.length; start += MAPPING_BLOCK_SIZE) {
    const block = mappings.slice(start, start + MAPPING_BLOCK_SIZE);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

async function writeCidFont(objects: ObjectWriter, characterCount: number): Promise<string> {
  const font = createGlyphlessFont();
  const fontFile = await objects.writeStream(`/Length1 ${font.length}`, font);
  const descriptor = await objects.writeDictionary(
    `/Type /FontDescriptor /FontName ${FONT_NAME} /Flags 5 /ItalicAngle 0 /StemV 80 ` +
      `/FontBBox [0 ${DESCENT} ${GLYPH_ADVANCE} ${ASCENT}] /Ascent ${ASCENT} ` +
      `/Descent ${DESCENT} /CapHeight ${ASCENT} /FontFile2 ${fontFile}`,
  );
  const glyphMap = await objects.writeStream('', `\0\0${'\0\x01'.repeat(characterCount)}`);
  return objects.writeDictionary(
    `/Type /Font /Subtype /CIDFontType2 /BaseFont ${FONT_NAME} /DW ${GLYPH_ADVANCE} ` +
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
      `/FontDescriptor ${descriptor} /CIDToGIDMap ${glyphMap}`,
  );
}

/** Numbers characters as they first appear, so those beyond 16 bits need no special case. */
export function createTextLayerWriter(objects: ObjectWriter): TextLayerWriter {
  const fontReference = objects.reserveReference();
  const characterIds = new Map<string, number>();

  function encodeCharacter(character: string): string {
    const id = characterIds.get(character) ?? characterIds.size + 1;
    if (id > MAX_CHARACTER_ID) {
      throw new RangeError(`The text has more than ${MAX_CHARACTER_ID} distinct characters.`);
    }
    characterIds.set(character, id);
    return formatHexWord(id);
  }

  return {
    fontResource: `/Font << /Text ${fontReference} >>`,
    createOperators({ text, rect }, pageHeight) {
      const line = collapseWhitespace(text);
      if (line === '' || rect.width <= 0 || rect.height <= 0) return '';
      const { stretch, spaceAdjustment } = fitLine(line, rect);
      const encodeSegment = (segment: string) =>
        Array.from(segment, (character) =>
          character === ' '
            ? `${encodeCharacter(' ')}> ${formatNumbers(spaceAdjustment)} <`
            : encodeCharacter(character),
        ).join('');
      const baseline = pageHeight - rect.y - (rect.height * ASCENT) / UNITS_PER_EM;
      return [
        `BT 3 Tr /Text ${formatNumbers(rect.height)} Tf`,
        `${formatNumbers(100 * stretch)} Tz`,
        `${formatNumbers(rect.x, baseline)} Td`,
        // A span for each direction keeps pdf.js from guessing one direction for a mixed line.
        ...splitIntoVisualSegments(line).map(
          (segment) => `/Span BMC [<${encodeSegment(segment)}>] TJ EMC`,
        ),
        'ET',
      ].join(' ');
    },
    async writeFont() {
      const cidFont = await writeCidFont(objects, characterIds.size);
      const unicodeMap = await objects.writeStream('', createUnicodeMap(characterIds));
      await objects.writeDictionary(
        `/Type /Font /Subtype /Type0 /BaseFont ${FONT_NAME} /Encoding /Identity-H ` +
          `/DescendantFonts [${cidFont}] /ToUnicode ${unicodeMap}`,
        fontReference,
      );
    },
  };
}
