import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

/** An instant with the UTC offset that applied where it happened. */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

/** The date-fns pattern of `Mon 11 Jan 2027`. */
export const DATE_PATTERN = 'EEE d MMM yyyy';

export function getLocalTime(epochMs: number = Date.now()): ZonedTime {
  return { epochMs, utcOffsetMinutes: 0 - new Date(epochMs).getTimezoneOffset() };
}

export function getCreationTime(row: { createdAt: string; utcOffsetMinutes: number }): ZonedTime {
  return { epochMs: Date.parse(row.createdAt), utcOffsetMinutes: row.utcOffsetMinutes };
}

/** Formats the wall-clock time with a date-fns `pattern`, whatever the phone's zone is now. */
export function formatTime(time: ZonedTime, pattern: string): string {
  return format(new UTCDate(time.epochMs + time.utcOffsetMinutes * 60_000), pattern);
}

/** Returns the offset as `+01:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = format(new UTCDate(Math.abs(utcOffsetMinutes) * 60_000), 'HH:mm');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${magnitude}`;
}

/** Returns the offset of `time` as `UTC+01:00`. */
export function formatTimeZone(time: ZonedTime): string {
  return `UTC${formatUtcOffset(time.utcOffsetMinutes)}`;
}

export function formatIsoTime(time: ZonedTime): string {
  return formatTime(time, "yyyy-MM-dd'T'HH:mm:ss") + formatUtcOffset(time.utcOffsetMinutes);
}

/** Returns the wall-clock date as `2027-01-11`, the key by which lists group their rows. */
export function getDayKey(time: ZonedTime): string {
  return formatTime(time, 'yyyy-MM-dd');
}

/** Returns `Today`, `Yesterday` or the date, with its year if that is not the current one. */
export function formatDayLabel(time: ZonedTime, now: ZonedTime = getLocalTime()): string {
  const dayCount = (Date.parse(getDayKey(now)) - Date.parse(getDayKey(time))) / 86_400_000;
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const isCurrentYear = formatTime(time, 'yyyy') === formatTime(now, 'yyyy');
  return formatTime(time, isCurrentYear ? 'EEE d MMM' : DATE_PATTERN);
}

/** Returns a duration as `0:24` or `1:02:03`. */
export function formatDuration(durationMs: number): string {
  return format(new UTCDate(durationMs), durationMs < 3_600_000 ? 'm:ss' : 'H:mm:ss');
}
