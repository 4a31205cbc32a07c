import { launchImageLibraryAsync } from 'expo-image-picker';

import { disk, resetDisk } from '@tests/support/nativeMocks/expoFileSystem';
import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';
import { isIos, PLATFORMS, selectPlatform } from '@tests/support/nativeMocks/platform';

import { imagePicker } from './imagePicker';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);

const SIZE = { width: 16_320, height: 12_240 };
const OUTPUT_URI = 'file:///app/documents/storage/reduced.jpg';

const listCachedUris = () =>
  [...disk.entries.keys()].filter((uri) => uri.startsWith('file:///cache/'));

/** Picks three HEIC originals, and transcodes them under the conditions that the library does. */
async function pickHeicOriginals({ quality = 1, preferredAssetRepresentationMode }) {
  const isTranscoded = quality < 1 || (isIos() && preferredAssetRepresentationMode !== 'current');
  const assets = [0, 1, 2].map((index) => ({
    ...SIZE,
    uri: `file:///cache/${index}.${isTranscoded ? 'jpg' : 'heic'}`,
    type: 'image',
  }));
  for (const { uri } of assets) disk.entries.set(uri, Uint8Array.of(0));
  return { canceled: false, assets };
}

beforeEach(() => resetDisk());

describe.each(PLATFORMS)('imagePicker on %s', (platform) => {
  selectPlatform(platform);

  test('returns unmodified copies with their size, up to the limit', async () => {
    launchImageLibraryAsync.mockImplementationOnce(pickHeicOriginals);
    expect(await imagePicker.pickImages(2)).toEqual([
      { ...SIZE, uri: 'file:///cache/0.heic' },
      { ...SIZE, uri: 'file:///cache/1.heic' },
    ]);
  });

  test('deletes the copies that exceed the limit', async () => {
    launchImageLibraryAsync.mockImplementationOnce(pickHeicOriginals);
    await imagePicker.pickImages(1);
    expect(listCachedUris()).toEqual(['file:///cache/0.heic']);
  });

  test('removeCopies ignores a copy that was moved', async () => {
    launchImageLibraryAsync.mockImplementationOnce(pickHeicOriginals);
    const images = await imagePicker.pickImages(2);
    disk.entries.delete(images[0].uri);
    imagePicker.removeCopies(images);
    expect(listCachedUris()).toEqual([]);
  });

  test('writeReducedJpeg passes maxSide and keeps the output', async () => {
    await imagePicker.writeReducedJpeg('file:///0', OUTPUT_URI, 5120);
    expect(NativeMedia.writeReducedJpeg).toHaveBeenLastCalledWith(
      'file:///0',
      OUTPUT_URI,
      5120,
      95,
    );
    expect(disk.entries.has(OUTPUT_URI)).toBe(true);
  });

  test('writeReducedJpeg rejects an undecodable file with unsupported_image', async () => {
    NativeMedia.writeReducedJpeg.mockResolvedValueOnce(false);
    const reduction = imagePicker.writeReducedJpeg('file:///0', OUTPUT_URI, 5120);
    await expect(reduction).rejects.toThrow('[unsupported_image]');
  });
});

test('omits the URI of an original that Android did not copy', async () => {
  const assets = [{ type: null, uri: 'content://documents/1', width: 0, height: 0 }];
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  expect(await imagePicker.pickImages(1)).toEqual([{ uri: null, width: 0, height: 0 }]);
});

test('resolves empty when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await imagePicker.pickImages(1)).toEqual([]);
});
