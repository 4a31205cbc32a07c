import { settingsSchema, type Settings } from '@/domain/settings';

import type { Reader, Transaction } from './database';
import { defineTable } from './table';

const SETTINGS_ROW_ID = 1;

const settingsTable = defineTable({
  name: 'settings',
  schema: settingsSchema,
  booleanColumns: [
    'saveLocation',
    'previewBeforeSave',
    'motionDefault',
    'shutterSound',
    'gridOn',
    'levelOn',
    'watermarkOn',
    'documentAutoCapture',
  ],
  jsonColumns: ['recentNotes'],
});

export async function readSettings(reader: Reader): Promise<Settings> {
  return (await settingsTable.select(reader))[0];
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  await settingsTable.update(transaction, SETTINGS_ROW_ID, changes);
}
