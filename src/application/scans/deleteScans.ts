import {
  markScanDeleted,
  unlinkAllScans,
  unlinkMarkedScans,
  unlinkScan,
} from '@/data/scanRepository';

import type { AppContext } from '../appContext';
import { writeScans } from './writeScans';

export function deleteScan(context: AppContext, id: string): Promise<void> {
  return writeScans(context, (transaction) => unlinkScan(transaction, id));
}

export function deleteAllScans(context: AppContext): Promise<void> {
  return writeScans(context, unlinkAllScans);
}

/** Removes the scans that an earlier launch marked as deleted but did not remove. */
export function purgeDeletedScans(context: AppContext): Promise<void> {
  return writeScans(context, (transaction) => unlinkMarkedScans(transaction));
}

export interface PendingDeletion {
  /** Resolves to false if the scan was permanently removed in the meantime. */
  undo(): Promise<boolean>;
  /** Removes the scan permanently, unless it was restored. */
  commit(): Promise<void>;
}

/** Hides the scan at once. If the process ends before `undo`, the next launch removes it. */
export async function beginScanDeletion(context: AppContext, id: string): Promise<PendingDeletion> {
  const setDeleted = (isDeleted: boolean) =>
    context.database.write(['scans'], (transaction) => markScanDeleted(transaction, id, isDeleted));
  await setDeleted(true);
  return {
    undo: () => setDeleted(false),
    commit: () => writeScans(context, (transaction) => unlinkMarkedScans(transaction, id)),
  };
}
