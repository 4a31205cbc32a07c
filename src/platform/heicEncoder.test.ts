import { disk, File, resetDisk } from '@tests/support/nativeMocks/expoFileSystem';
import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';

import { heicEncoder } from './heicEncoder';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);

const OUTPUT_URI = 'file:///app/documents/storage/exports/a.heic';

beforeEach(() => resetDisk());

test('writes the output into a new directory', async () => {
  await heicEncoder.encode('file:///a.jpg', OUTPUT_URI);
  expect(disk.entries.has(OUTPUT_URI)).toBe(true);
});

test('leaves no file when the encoder fails', async () => {
  NativeMedia.encodeHeic.mockImplementationOnce(async () => {
    new File(OUTPUT_URI).create();
    throw new Error('timed out waiting for result');
  });
  await expect(heicEncoder.encode('file:///a.jpg', OUTPUT_URI)).rejects.toThrow('timed out');
  expect(disk.entries.has(OUTPUT_URI)).toBe(false);
});
