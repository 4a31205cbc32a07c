import fc from 'fast-check';

import { countCharacters, formatByteCount, truncateText } from './text';

test.each([
  ['a surrogate pair', '👷👷', 1, '👷'],
  ['a skin tone', 'a👷🏽', 2, 'a'],
  ['a joined emoji', 'a👩‍👩‍👧', 4, 'a'],
  ['a flag', '🇮🇹🇫🇷', 3, '🇮🇹'],
  ['a combining accent', 'ae\u0301', 2, 'a'],
])('a limit inside %s does not split it', (_, text, maximumLength, expected) => {
  expect(truncateText(text, maximumLength)).toBe(expected);
});

test('120 emoji fit a limit of 120', () => {
  expect(truncateText('👷'.repeat(120), 120)).toBe('👷'.repeat(120));
});

test('truncation returns a well-formed prefix within the limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, maximumLength) => {
      const truncated = truncateText(text, maximumLength);
      expect(text.startsWith(truncated) && truncated.isWellFormed()).toBe(true);
      expect(countCharacters(truncated)).toBeLessThanOrEqual(maximumLength);
    }),
  );
});

test.each([
  [0, '0 KB'],
  [999_600, '1.0 MB'],
  [14_200_000, '14 MB'],
  [2_340_000_000, '2.3 GB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
