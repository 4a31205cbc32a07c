import { createTestContext, listFilePaths } from '@tests/support/testContext';

import { reduceImage, REDUCTION_TIMEOUT_MS, runWithPickedImages } from './pickedImages';

const pickAndReduce = (context, overrides = {}) =>
  runWithPickedImages(context, 1, ([image]) => reduceImage(context, { ...image, ...overrides }));

afterEach(() => jest.useRealTimers());

test.each([
  [16_320, 12_240],
  [25_000, 10_000],
])('an image of %i × %i pixels is reduced, and leaves no file', async (width, height) => {
  const context = await createTestContext();
  const reduce = jest.spyOn(context.services.imagePicker, 'writeReducedJpeg');

  const path = await pickAndReduce(context, { width, height });

  const outputUri = context.services.fileStorage.getUri(path);
  expect(reduce).toHaveBeenCalledWith(expect.any(String), outputUri, 5120);
  expect(listFilePaths(context)).toEqual([]);
});

test.each([
  [{ width: 25_001, height: 10_000 }, '[image_too_large]'],
  [{ uri: null }, '[unsupported_image]'],
])('an image with %j is refused with %s before decoding', async (overrides, expectedCode) => {
  const context = await createTestContext();
  const reduce = jest.spyOn(context.services.imagePicker, 'writeReducedJpeg');

  await expect(pickAndReduce(context, overrides)).rejects.toThrow(expectedCode);
  expect(reduce).not.toHaveBeenCalled();
});

test('a copy that cannot be moved is removed from the cache', async () => {
  const context = await createTestContext();
  context.services.fileStorage.moveFromUri = () => Promise.reject(new Error('[storage_full]'));

  await expect(pickAndReduce(context)).rejects.toThrow('[storage_full]');
  expect(listFilePaths(context)).toEqual([]);
});

test('a reduction that never settles times out and leaves no file', async () => {
  const context = await createTestContext();
  const hasStarted = new Promise((resolve) => {
    context.services.imagePicker.writeReducedJpeg = () => {
      jest.useFakeTimers();
      resolve();
      return new Promise(() => undefined);
    };
  });
  const result = pickAndReduce(context).catch(String);
  await hasStarted;

  await jest.advanceTimersByTimeAsync(REDUCTION_TIMEOUT_MS);

  expect(await result).toContain('[timeout]');
  expect(listFilePaths(context)).toEqual([]);
});
