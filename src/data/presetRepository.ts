import { watermarkPresetSchema, type WatermarkPreset } from '@/domain/watermarkPreset';

import type { Reader, Transaction } from './database';
import { defineTable } from './table';

export const presetTable = defineTable({
  name: 'watermarkPresets',
  schema: watermarkPresetSchema,
  booleanColumns: ['showTime', 'showPlace', 'isActive'],
});

/** In creation order. */
export function listPresets(reader: Reader): Promise<WatermarkPreset[]> {
  return presetTable.select(reader, 'ORDER BY rowid');
}

/** Creates or updates `preset`, and makes it the only active one. */
export async function writeActivePreset(
  transaction: Transaction,
  preset: WatermarkPreset,
): Promise<void> {
  const activePreset = { ...preset, isActive: true };
  await transaction.execute('UPDATE watermarkPresets SET isActive = 0');
  const exists = await presetTable.update(transaction, preset.id, activePreset);
  if (!exists) await presetTable.insert(transaction, activePreset);
}

export function deletePresetRow(transaction: Transaction, id: string): Promise<number> {
  return transaction.execute('DELETE FROM watermarkPresets WHERE id = ?', [id]);
}

export function turnOffPlaceInAllPresets(transaction: Transaction): Promise<number> {
  return transaction.execute('UPDATE watermarkPresets SET showPlace = 0');
}
