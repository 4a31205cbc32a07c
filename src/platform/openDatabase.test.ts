import { openDatabaseAsync } from 'expo-sqlite';

import { NativeMedia } from '@tests/support/nativeMocks/nativeMedia';

import { openDatabase } from './openDatabase';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/support/nativeMocks/expoFileSystem'),
);
jest.mock('@modules/native-media', () =>
  jest.requireActual('@tests/support/nativeMocks/nativeMedia'),
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the database in a directory that is excluded from backup', async () => {
  await openDatabase();
  const directoryUri = 'file:///app/documents/database/';
  expect(NativeMedia.excludeFromBackup).toHaveBeenCalledWith(directoryUri);
  expect(openDatabaseAsync).toHaveBeenCalledWith('jotlens.db', {}, directoryUri);
});
