import type { ScanSummary } from '@/domain/scan';
import { getDayKey, getLocalTime, type ZonedTime } from '@/domain/time';

export interface ScanItem {
  kind: 'scan';
  key: string;
  time: ZonedTime;
  scan: ScanSummary;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type HistoryItem = ScanItem | { kind: 'day'; key: string; time: ZonedTime };

/** Puts a heading before each day's scans, which must be sorted by time. */
export function createHistoryItems(scans: ScanSummary[]): HistoryItem[] {
  const times = scans.map((scan) => getLocalTime(Date.parse(scan.createdAt)));
  const dayKeys = times.map(getDayKey);
  return scans.flatMap((scan, index): HistoryItem[] => {
    const time = times[index];
    const isFirstOfDay = dayKeys[index] !== dayKeys[index - 1];
    const isLastOfDay = dayKeys[index] !== dayKeys[index + 1];
    const item: ScanItem = { kind: 'scan', key: scan.id, time, scan, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ kind: 'day', key: dayKeys[index], time }, item] : [item];
  });
}
