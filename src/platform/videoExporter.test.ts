import { disk, File, resetDisk } from '@tests/support/nativeMocks/expoFileSystem';
import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';

import { videoExporter } from './videoExporter';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);

const OUTPUT_URI = 'file:///app/documents/storage/videos/output.mp4';
const RANGE = { uri: 'file:///input.mp4', startMs: 0, endMs: 3000 };
const REQUEST = { ranges: [RANGE], overlayUri: null, location: null, outputUri: OUTPUT_URI };

beforeEach(() => resetDisk());

test.each([
  ['one range from the start', {}, true],
  ['a location tag', { location: { latitude: 0, longitude: 0 } }, true],
  ['an overlay', { overlayUri: 'file:///overlay.png' }, false],
  ['a trimmed start', { ranges: [{ ...RANGE, startMs: 500 }] }, false],
  ['two ranges', { ranges: [RANGE, RANGE] }, false],
])('selects passthrough or encoding for %s', async (_name, overrides, isPassthrough) => {
  const request = { ...REQUEST, ...overrides };
  await videoExporter.exportVideo(request);
  expect(NativeMedia.exportVideo).toHaveBeenLastCalledWith({ ...request, isPassthrough });
});

test('replaces the output of an interrupted export', async () => {
  disk.entries.set(OUTPUT_URI, Uint8Array.of(1));
  await videoExporter.exportVideo(REQUEST);
  expect(disk.entries.get(OUTPUT_URI)).toEqual(new Uint8Array());
});

test.each([
  ['Disk Full', '[storage_full]'],
  ['ERROR_CODE_MUXING_FAILED: write failed: ENOSPC (No space left on device)', '[storage_full]'],
  ['Operation Interrupted', /^Operation Interrupted$/],
])('removes the partial output after "%s"', async (message, expectedError) => {
  NativeMedia.exportVideo.mockImplementationOnce(async () => {
    new File(OUTPUT_URI).create();
    throw new Error(message);
  });
  await expect(videoExporter.exportVideo(REQUEST)).rejects.toThrow(expectedError);
  expect(disk.entries.has(OUTPUT_URI)).toBe(false);
});

test('creates the directory of a poster', async () => {
  const posterUri = 'file:///app/documents/storage/posters/a.jpg';
  await videoExporter.writePoster(RANGE.uri, posterUri);
  expect(disk.entries.has(posterUri)).toBe(true);
});
