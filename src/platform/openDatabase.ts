import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/SqliteConnection';

import { createPrivateDirectory } from './privateDirectory';
import { runWrite } from './storageErrors';

export function openDatabase(): Promise<SqliteConnection> {
  return runWrite(() =>
    openDatabaseAsync('jotlens.db', {}, createPrivateDirectory('database').uri),
  );
}
