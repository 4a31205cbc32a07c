import { launchImageLibraryAsync } from 'expo-image-picker';

import { disk, resetDisk } from '@tests/support/nativeMocks/expoFileSystem';
import { isIos, PLATFORMS, selectPlatform } from '@tests/support/nativeMocks/platform';

import { imagePicker } from './imagePicker';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

/** Picks three HEIC originals, and converts them under the conditions that the library does. */
async function pickHeicOriginals({ quality = 1, preferredAssetRepresentationMode }) {
  const isConverted = isIos() ? preferredAssetRepresentationMode === 'compatible' : quality < 1;
  const assets = [0, 1, 2].map((index) => ({
    uri: `file:///cache/${index}.${isConverted ? 'jpg' : 'heic'}`,
    width: 3000,
    height: 4000,
    type: 'image',
  }));
  for (const { uri } of assets) disk.entries.set(uri, Uint8Array.of(0));
  return { canceled: false, assets };
}

beforeEach(() => resetDisk());

describe.each(PLATFORMS)('imagePicker on %s', (platform) => {
  selectPlatform(platform);

  test('returns JPEG copies of HEIC originals, up to the limit', async () => {
    launchImageLibraryAsync.mockImplementationOnce(pickHeicOriginals);
    expect(await imagePicker.pickImages(2)).toEqual([
      { uri: 'file:///cache/0.jpg', width: 3000, height: 4000 },
      { uri: 'file:///cache/1.jpg', width: 3000, height: 4000 },
    ]);
  });

  test('deletes the copies that exceed the limit', async () => {
    launchImageLibraryAsync.mockImplementationOnce(pickHeicOriginals);
    await imagePicker.pickImages(1);
    const cachedUris = [...disk.entries.keys()].filter((uri) => uri.startsWith('file:///cache/'));
    expect(cachedUris).toEqual(['file:///cache/0.jpg']);
  });
});

test('resolves empty when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await imagePicker.pickImages(1)).toEqual([]);
});
