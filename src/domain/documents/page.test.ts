import { deriveTitle, limitPageText } from './page';

test('text of exactly 20,000 characters is complete', () => {
  const text = '𠮷'.repeat(20_000);
  expect(limitPageText(text)).toEqual({ text, isTextTruncated: false });
});

test('longer text is cut without splitting a character', () => {
  const start = 'a'.repeat(19_999);
  expect(limitPageText(`${start}कि`)).toEqual({ text: start, isTextTruncated: true });
});

test.each([
  ['- 1 -\n\n  Tenancy   agreement\nSecond line', 'Tenancy agreement'],
  ['契約書', '契約書'],
  ['12 | 3', 'Scanned document'],
  ['', 'Scanned document'],
])('the title derived from %j is "%s"', (text, expectedTitle) => {
  expect(deriveTitle(text)).toBe(expectedTitle);
});
