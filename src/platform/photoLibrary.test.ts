import { Asset, library, resetLibrary } from '@tests/support/nativeMocks/expoMediaLibrary';
import { PLATFORMS, selectPlatform } from '@tests/support/nativeMocks/platform';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('expo-media-library', () =>
  jest.requireActual('@tests/support/nativeMocks/expoMediaLibrary'),
);

async function addAsset() {
  await photoLibrary.permission.request();
  return photoLibrary.addAsset('file:///a.jpg');
}

beforeEach(() => resetLibrary());

describe.each(PLATFORMS)('photoLibrary on %s', (platform) => {
  selectPlatform(platform);

  test('reads the status without a prompt', async () => {
    expect(await photoLibrary.permission.getStatus()).toBe('undetermined');
  });

  test('adds an asset without read access', async () => {
    const assetId = await addAsset();
    expect(library).toMatchObject({ assetIds: [assetId], readAccess: 'undetermined' });
  });

  test('reports whether a denied permission can be requested again', async () => {
    library.acceptsPermission = false;
    expect(await photoLibrary.permission.request()).toBe(platform === 'ios' ? 'blocked' : 'denied');
  });

  test('deletes assets, requesting read access on iOS only', async () => {
    expect(await photoLibrary.deleteAssets([await addAsset()])).toBe('deleted');
    expect(library.assetIds).toEqual([]);
    expect(library.readAccess).toBe(platform === 'ios' ? 'granted' : 'undetermined');
  });

  test('reports a declined deletion as refused', async () => {
    library.acceptsDeletion = false;
    expect(await photoLibrary.deleteAssets([await addAsset()])).toBe('refused');
  });

  test('rethrows any other deletion failure', async () => {
    jest.spyOn(Asset, 'delete').mockRejectedValueOnce(new Error('Library unavailable'));
    await expect(photoLibrary.deleteAssets([await addAsset()])).rejects.toThrow('unavailable');
  });
});

test('reports denied read access on iOS as a refused deletion', async () => {
  const assetId = await addAsset();
  library.acceptsPermission = false;
  expect(await photoLibrary.deleteAssets([assetId])).toBe('refused');
});

test('reports limited read access on iOS as a refused deletion', async () => {
  const assetId = await addAsset();
  library.accessPrivileges = 'limited';
  expect(await photoLibrary.deleteAssets([assetId])).toBe('refused');
});
