import fc from 'fast-check';

import { joinRows } from './readingOrder';
import { createTextLayer } from './textLayer';

const createRow = (index, ...texts) => ({
  separator: '\n',
  spans: texts.map((text, cellIndex) => ({
    text,
    frame: { x: 0.1 + cellIndex * 0.5, y: 0.1 * (index + 1), width: 0.3, height: 0.02 },
  })),
});
const ROWS = [
  createRow(0, 'Tenancy agreement'),
  createRow(1, 'Account 12345678 at the bank'),
  createRow(2, 'Rent', '900'),
  createRow(3, 'Signed in Febuary by both'),
];
const TEXT = joinRows(ROWS);
const WRAPPED_ROWS = ROWS.map((row) => ({ ...row, separator: ' ' }));

const splitWords = (text) => text.split(/\s+/).filter(Boolean);
const findSpan = (spans, word) => spans.find((span) => span.text.includes(word));

test('unedited text keeps the recognized frames', () => {
  expect(createTextLayer(TEXT, ROWS)).toEqual(ROWS.flatMap((row) => row.spans));
});

test('a removed word is absent, and the rest of its line stays in position', () => {
  const spans = createTextLayer(TEXT.replace('12345678 ', ''), ROWS);
  expect(findSpan(spans, '12345678')).toBeUndefined();
  expect(findSpan(spans, 'Account at the bank').frame).toMatchObject({ x: 0.1, y: 0.2 });
});

test('a corrected line takes its own row when the lines above it were removed', () => {
  const spans = createTextLayer('Tenancy agreement\nSigned in February by both', ROWS);
  expect(spans.map(({ text, frame }) => [text, frame.y])).toEqual([
    ['Tenancy agreement', 0.1],
    ['Signed in February by both', 0.4],
  ]);
});

test('lines that were joined are spread over their rows again', () => {
  const spans = createTextLayer(TEXT.replaceAll('\n', ' '), ROWS);
  expect(spans).toEqual(ROWS.flatMap((row) => row.spans));
});

test('an edit inside a wrapped paragraph leaves its other rows in position', () => {
  const spans = createTextLayer(joinRows(WRAPPED_ROWS).replace('12345678 ', ''), WRAPPED_ROWS);
  expect(spans.map(({ text, frame }) => [text, frame.y])).toEqual(
    ROWS.flatMap((row) => row.spans).map(({ text, frame }) => [
      text.replace('12345678 ', ''),
      frame.y,
    ]),
  );
});

test('an added line shares the row above it', () => {
  const spans = createTextLayer(TEXT.replace('900', '900\nPaid'), ROWS);
  expect(findSpan(spans, 'Paid').frame.y).toBeCloseTo(0.31);
});

test('text typed for a page without recognized text starts at its top', () => {
  const spans = createTextLayer('Sketch of\nthe roof', []);
  expect(spans.map((span) => span.text)).toEqual(['Sketch of', 'the roof']);
  expect(spans[1].frame.y).toBeLessThan(0.1);
});

test('after any edit the layer holds exactly the words of the text, in order, on the page', () => {
  const line = fc.oneof(
    fc.constantFrom(...TEXT.split('\n')),
    fc
      .array(fc.constantFrom(...splitWords(TEXT), '賃料', 'new', ''), { maxLength: 30 })
      .map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(
      fc.array(line),
      fc.oneof(fc.subarray(ROWS), fc.subarray(WRAPPED_ROWS)),
      (lines, rows) => {
        const text = lines.join('\n');
        const spans = createTextLayer(text, rows);
        expect(spans.flatMap((span) => splitWords(span.text))).toEqual(splitWords(text));
        for (const { frame } of spans) {
          expect(Math.min(frame.x, frame.y, frame.width, frame.height)).toBeGreaterThan(0);
          expect(Math.max(frame.x + frame.width, frame.y + frame.height)).toBeLessThanOrEqual(1);
        }
      },
    ),
    { numRuns: 500 },
  );
});
