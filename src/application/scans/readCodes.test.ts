import { createTestContext, listFilePaths } from '@tests/support/testContext';

import { IMAGE_DETECTION_TIMEOUT_MS, readCodes, readCodesInPickedImage } from './readCodes';

const createCode = (fields) => ({
  format: 'qr',
  text: null,
  bytes: null,
  center: { x: 0.5, y: 0.5 },
  ...fields,
});
const readPayloads = (...codes) => readCodes(codes.map(createCode)).map((code) => code.payload);

afterEach(() => jest.useRealTimers());

test.each([
  [null, [0x4d, 0xfc, 0x6c, 0x6c], 'Müll'],
  [null, [0x4d, 0xc3, 0xbc, 0x6c, 0x6c], 'Müll'],
  [null, [0xef, 0xbb, 0xbf, 0x41], 'A'],
  [null, [0x35, 0x80, 0x9f], '5€Ÿ'],
  ['M\uFFFDll', [0x4d, 0xfc, 0x6c, 0x6c], 'Müll'],
  ['田', [0x93, 0x63], '田'],
])('the text %j with the bytes %j is read as %j', (text, bytes, expected) => {
  expect(readPayloads({ text, bytes: Uint8Array.from(bytes) })).toEqual([expected]);
});

test('the readable code nearest the centre is first', () => {
  const payloads = readPayloads(
    { text: 'far', center: { x: 0.1, y: 0.5 } },
    { text: null },
    { text: 'near', center: { x: 0.6, y: 0.4 } },
  );

  expect(payloads).toEqual(['near', 'far']);
});

test.each([
  [{ code: 'label' }, [{ format: 'code128', payload: 'PAL-20931-A' }]],
  [{ code: 'none' }, []],
  [{ picker: 'dismissed' }, null],
])('picking an image with %j gives %j and leaves no file', async (outcomes, expected) => {
  const context = await createTestContext(outcomes);

  expect(await readCodesInPickedImage(context)).toEqual(expected);
  expect(listFilePaths(context)).toEqual([]);
});

test.each([
  ['oversized', '[image_too_large]'],
  ['corrupt', '[unsupported_image]'],
])('a file that is %s is refused with %s and leaves no file', async (picker, expectedCode) => {
  const context = await createTestContext({ picker, code: 'link' });

  await expect(readCodesInPickedImage(context)).rejects.toThrow(expectedCode);
  expect(listFilePaths(context)).toEqual([]);
});

test('a detection that never settles times out and leaves no file', async () => {
  const context = await createTestContext();
  const hasStarted = new Promise((resolve) => {
    context.services.codeDetector.detectInImage = () => {
      jest.useFakeTimers();
      resolve();
      return new Promise(() => undefined);
    };
  });
  const result = readCodesInPickedImage(context).catch((error) => error.message);
  await hasStarted;

  await jest.advanceTimersByTimeAsync(IMAGE_DETECTION_TIMEOUT_MS);

  expect(await result).toContain('[timeout]');
  expect(listFilePaths(context)).toEqual([]);
});
