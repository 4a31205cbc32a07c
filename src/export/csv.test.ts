import fc from 'fast-check';

import { readCsv } from '@tests/support/readZip';

import { encodeCsv } from './csv';

const writeAndReadValue = (value) => readCsv(encodeCsv(['Note', 'End'], [[value, 'end']]))[1][0];

test.each([
  '=SUM(A1)',
  '+1',
  '-2+3',
  '@cmd',
  '\t=1',
  ' =1',
  '＝1',
  '=1\n+2',
  '-0.50000, -90.25000',
])('the formula %j stays text', (value) => expect(writeAndReadValue(value)).toBe(`'${value}`));

test('a negative number stays a number', () => {
  expect(writeAndReadValue(-90.25)).toBe('-90.25');
});

test('a semicolon cannot start a new cell', () => {
  expect(Buffer.from(encodeCsv(['Note'], [['a;=1']])).toString()).toContain('"a;=1"');
});

test('any text survives, with quotes and line breaks', () => {
  const unit = fc.oneof(fc.constantFrom('"', ',', '\n', '\r\n'), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => writeAndReadValue(`a${text}`) === `a${text}`),
  );
});
