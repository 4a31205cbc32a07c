import { disk, resetDisk } from '@tests/support/nativeMocks/expoFileSystem';
import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';
import { PLATFORMS, selectPlatform } from '@tests/support/nativeMocks/platform';

import { fileStorage } from './fileStorage';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const MEGABYTE = 2 ** 20;

beforeEach(() => resetDisk());

describe.each(PLATFORMS)('fileStorage on %s', (platform) => {
  selectPlatform(platform);
  beforeEach(() => fileStorage.writeBytes('a/b.jpg', BYTES));
  afterEach(() => expect(disk.openHandles).toBe(0));

  test('replaces a longer file completely', async () => {
    await fileStorage.writeBytes('a/b.jpg', BYTES.subarray(3));
    expect(await fileStorage.readBytes('a/b.jpg')).toEqual(Uint8Array.of(4, 5));
  });

  test('reads a short range at the end of a file', async () => {
    expect(await fileStorage.readRange('a/b.jpg', 3, 10)).toEqual(Uint8Array.of(4, 5));
  });

  test('appends the chunks of a writer in order', async () => {
    const writer = await fileStorage.openWriter('exports/report.zip');
    await writer.write(BYTES.subarray(0, 2));
    await writer.write(BYTES.subarray(2));
    await writer.close();
    expect(await fileStorage.readBytes('exports/report.zip')).toEqual(BYTES);
  });

  test('creates the parent directories of a copy and a move', async () => {
    await fileStorage.copy('a/b.jpg', 'c/d/Site A.jpg');
    await fileStorage.move('a/b.jpg', 'e/f.jpg');
    expect(await fileStorage.listDirectory('a')).toEqual([]);
    expect(await fileStorage.listDirectory('c/d')).toEqual(['Site A.jpg']);
    expect(await fileStorage.readBytes('e/f.jpg')).toEqual(BYTES);
  });

  test('moves a file by its URI', async () => {
    await fileStorage.moveFromUri(fileStorage.getUri('a/b.jpg'), 'c.jpg');
    expect(await fileStorage.readBytes('c.jpg')).toEqual(BYTES);
  });

  test('refuses to move onto an existing file', async () => {
    await fileStorage.writeBytes('c.jpg', Uint8Array.of(9));
    await expect(fileStorage.move('c.jpg', 'a/b.jpg')).rejects.toThrow('already exists');
    expect(await fileStorage.readBytes('a/b.jpg')).toEqual(BYTES);
  });

  test('counts the bytes of a file and of a directory', async () => {
    await fileStorage.copy('a/b.jpg', 'a/c/d.jpg');
    expect(await fileStorage.getByteCount('a/b.jpg')).toBe(5);
    expect(await fileStorage.getByteCount('a')).toBe(10);
  });

  test('treats a removed directory as missing', async () => {
    await fileStorage.remove('a');
    await fileStorage.remove('a');
    expect(await fileStorage.getByteCount('a/b.jpg')).toBeNull();
    expect(await fileStorage.listDirectory('a')).toEqual([]);
  });

  test.each([
    ['readBytes', () => fileStorage.readBytes('x')],
    ['readRange', () => fileStorage.readRange('x', 0, 1)],
    ['move', () => fileStorage.move('x', 'y')],
    ['copy', () => fileStorage.copy('x', 'y')],
  ])('%s rejects with missing_file', async (_name, operation) => {
    await expect(operation()).rejects.toThrow('[missing_file]');
  });

  test('rejects a write that exceeds the free space with storage_full', async () => {
    disk.capacity = 2 * MEGABYTE;
    const write = fileStorage.writeBytes('c.jpg', new Uint8Array(3 * MEGABYTE));
    await expect(write).rejects.toThrow('[storage_full]');
  });

  test('rejects a new directory on a full disk with storage_full', async () => {
    disk.capacity = BYTES.length;
    await expect(fileStorage.createDirectory('c')).rejects.toThrow('[storage_full]');
  });
});

describe('fileStorage backup', () => {
  selectPlatform('ios');

  test('excludes the root directory on iOS', async () => {
    NativeMedia.excludeFromBackup.mockClear();
    await fileStorage.createDirectory('a');
    expect(NativeMedia.excludeFromBackup).toHaveBeenCalledWith('file:///app/documents/storage/');
  });
});
