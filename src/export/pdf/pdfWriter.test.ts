import fc from 'fast-check';

import { A4_SIZE } from '@/domain/documents/pdfPageLayout';
import { readPdf } from '@tests/support/readPdf';
import { createSolidJpeg } from '@tests/support/testImages';

import { assembleJpeg, parseJpeg } from '../jpeg';
import { createPdfWriter } from './pdfWriter';
import { splitIntoVisualSegments } from './visualOrder';

const RECT = { x: 50, y: 100, width: 200, height: 10 };
const JPEG = createSolidJpeg('red', { width: 40, height: 30 });

async function createPdf(pages, title = 'Title') {
  const chunks = [];
  const pdf = createPdfWriter({ write: async (bytes) => void chunks.push(bytes) }, { title });
  for (const page of pages)
    await pdf.addPage({ size: A4_SIZE, images: [], textLines: [], ...page });
  await pdf.finish();
  return Buffer.concat(chunks);
}

test('text in any script is extracted in logical order', async () => {
  const lines = [
    'Müller (a) \\ Москва >> endobj',
    '工地 موقع ₪ 👷',
    'שלום עולם',
    'الموقع 12 الشمالي',
    'رقم ١٢٣ هنا',
    'Site موقع العمل الشمالي B',
    'नमस्ते दुनिया',
    '𠮷野家',
    Array.from({ length: 250 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(''),
  ];
  const textLines = lines.map((text, index) => ({ text, rect: { ...RECT, y: 20 * (index + 1) } }));
  const { title, pages } = readPdf(await createPdf([{ textLines }], '工地 (1) \\ 👷'));
  expect(pages[0].text.split('\n')).toEqual(lines);
  expect(title).toBe('工地 (1) \\ 👷');
});

test('each page has its own size, images and text position', async () => {
  const { pages } = readPdf(
    await createPdf([
      { images: [{ bytes: JPEG, rect: RECT }] },
      { size: { width: 400, height: 300 }, textLines: [{ text: 'Rent 900', rect: RECT }] },
    ]),
  );
  expect(pages).toMatchObject([
    { ...A4_SIZE, text: '', imageSizes: [{ width: 40, height: 30 }] },
    { width: 400, height: 300, items: [{ x: 50, baseline: 108, width: expect.closeTo(200) }] },
  ]);
});

test('every cross-reference entry points at its object', async () => {
  const text = (await createPdf([{ images: [{ bytes: JPEG, rect: RECT }] }])).toString('latin1');
  const table = text.slice(Number(text.match(/startxref\n(\d+)/)[1]));
  const offsets = [...table.matchAll(/^(\d{10}) 00000 n $/gm)].map((match) => Number(match[1]));
  expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
  expect(offsets.map((offset) => text.slice(offset).match(/^(\d+) 0 obj/)[1])).toEqual(
    offsets.map((_, index) => String(index + 1)),
  );
});

test('a JPEG is embedded unchanged, with its profile as the colour space', async () => {
  const segment = Buffer.from('\xff\xe2\x00\x17ICC_PROFILE\0\x01\x01profile', 'latin1');
  const bytes = assembleJpeg([segment], parseJpeg(JPEG).imageSegments);
  const pdf = await createPdf([{ images: [{ bytes, rect: RECT }] }]);
  expect(pdf.includes(Buffer.from(bytes))).toBe(true);
  expect(pdf.toString('latin1')).toMatch(
    /(\d+) 0 obj\n<< \/N 3 [^>]*>>\nstream\nprofile\n[^]*\/ColorSpace \[\/ICCBased \1 0 R\]/,
  );
});

test('visual order keeps every character of a line', () => {
  const sortCharacters = (text) => Array.from(text).sort();
  const unit = fc.constantFrom('a', 'ש', 'م', '1', '٢', ' ', ',', '👷');
  fc.assert(
    fc.property(fc.string({ unit }), (line) => {
      expect(sortCharacters(splitIntoVisualSegments(line).join(''))).toEqual(sortCharacters(line));
    }),
  );
});
