import { getDefaultPaperSize, layOutPdfPage } from './pdfPageLayout';

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['ca-ES', 'a4'],
  ['de-DE-u-ca-gregory', 'a4'],
])('the default paper for %s is %s', (languageTag, expectedSize) => {
  expect(getDefaultPaperSize(languageTag)).toBe(expectedSize);
});

test('a wide image is centred on landscape paper', () => {
  expect(layOutPdfPage({ width: 2000, height: 1000 }, 'letter')).toEqual({
    size: { width: 792, height: 612 },
    rect: { x: 0, y: 108, width: 792, height: 396 },
  });
});

test('the original size has the proportions of the image and no margins', () => {
  const { size, rect } = layOutPdfPage({ width: 500, height: 2000 }, 'original');
  expect(size.height / size.width).toBeCloseTo(4);
  expect(rect).toEqual({ x: 0, y: 0, ...size });
});
