import fc from 'fast-check';

import { createFileName } from './fileName';

test.each([
  ['../a/b', 'a b.pdf'],
  ['Rent: 50% "due"?', 'Rent 50 due.pdf'],
  ['invoice\u202Efdp.exe', 'invoice fdp.exe.pdf'],
  ['工地 👷', '工地 👷.pdf'],
  ['CON', 'CON_.pdf'],
  ['Contract', 'Contract.pdf'],
  [' . ', 'Jotlens.pdf'],
])('%j becomes %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const name = createFileName(title, 'pdf');
      expect(name).toMatch(/^[^./\\][^/\\\p{Cc}]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
