import { getRecordingPath, recordingSchema } from '@/domain/recording';

import type { Transaction } from './database';
import { defineTable } from './table';
import { addUnreferencedFiles } from './unreferencedFileRepository';

export const recordingTable = defineTable({
  name: 'recordings',
  schema: recordingSchema,
  jsonColumns: ['stamp'],
});

/** Deletes the row and journals its file, which the caller removes after the commit. */
export async function unlinkRecording(transaction: Transaction, id: string): Promise<void> {
  await addUnreferencedFiles(transaction, [getRecordingPath(id)]);
  await transaction.execute('DELETE FROM recordings WHERE id = ?', [id]);
}
