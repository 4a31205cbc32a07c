import type { WatermarkText } from './capture';
import { formatCoordinates, type ResolvedLocation } from './location';
import { collapseWhitespace } from './text';
import { DATE_PATTERN, formatIsoTime, formatTime, formatTimeZone, type ZonedTime } from './time';
import type { TimeFormat, WatermarkPreset } from './watermarkPreset';

export interface WatermarkContent {
  /** The large first line. */
  headline: string | null;
  /** Small lines beside the headline. */
  headlineDetails: string[];
  lines: string[];
}

export type WatermarkStyle = Pick<
  WatermarkPreset,
  'layout' | 'position' | 'size' | 'colorHex' | 'opacity'
>;

export interface Watermark {
  content: WatermarkContent;
  style: WatermarkStyle;
}

/** `searching` appears only in the viewfinder, before the first fix. */
export type WatermarkLocation = ResolvedLocation | 'searching' | null;

const CLOCK_PATTERNS: Record<TimeFormat, string> = {
  '24h': 'HH:mm',
  '24h_seconds': 'HH:mm:ss',
  '12h': 'h:mm a',
  '12h_seconds': 'h:mm:ss a',
  iso8601: 'HH:mm:ss',
};

export function formatStampTime(time: ZonedTime, timeFormat: TimeFormat): string {
  if (timeFormat === 'iso8601') return formatIsoTime(time);
  return formatTime(time, `${DATE_PATTERN}, ${CLOCK_PATTERNS[timeFormat]}`);
}

function formatPlace(preset: WatermarkPreset, location: WatermarkLocation): string {
  if (location === 'searching') return 'Finding location…';
  if (location === null) return 'Location unavailable';
  const { fix, placeName } = location;
  const parts = [(preset.placeStyle === 'name' && placeName) || formatCoordinates(fix)];
  if (preset.layout === 'check_in' && fix.accuracyMeters !== null) {
    parts.push(`±${Math.ceil(fix.accuracyMeters)} m`);
  }
  if (fix.isMocked) parts.push('Mock location');
  return parts.join(' · ');
}

function createTimeContent(preset: WatermarkPreset, time: ZonedTime): WatermarkContent {
  const { layout, timeFormat } = preset;
  const clock = formatTime(time, CLOCK_PATTERNS[timeFormat]);
  if (layout === 'simple' || timeFormat === 'iso8601') {
    const headline = layout === 'check_in' ? clock : null;
    return { headline, headlineDetails: [], lines: [formatStampTime(time, timeFormat)] };
  }
  if (layout === 'memory') {
    return { headline: `’${formatTime(time, 'yy M d')}  ${clock}`, headlineDetails: [], lines: [] };
  }
  return {
    headline: clock,
    headlineDetails: [formatTime(time, DATE_PATTERN), formatTimeZone(time)],
    lines: [],
  };
}

export function createWatermarkText(
  preset: WatermarkPreset,
  time: ZonedTime,
  location: WatermarkLocation,
): WatermarkText {
  return {
    presetName: preset.name,
    time: preset.showTime ? formatStampTime(time, preset.timeFormat) : null,
    place: preset.showPlace ? formatPlace(preset, location) : null,
    note: collapseWhitespace(preset.customText) || null,
  };
}

/** Returns null when `preset` has nothing to show. */
export function createWatermark(
  preset: WatermarkPreset,
  time: ZonedTime,
  location: WatermarkLocation,
): Watermark | null {
  const { place, note } = createWatermarkText(preset, time, location);
  const otherLines = [place, note].filter((line) => line !== null);
  if (!preset.showTime && otherLines.length === 0) return null;

  const timeContent = preset.showTime
    ? createTimeContent(preset, time)
    : { headline: null, headlineDetails: [], lines: [] };
  const { layout, position, size, colorHex, opacity } = preset;
  return {
    content: { ...timeContent, lines: [...timeContent.lines, ...otherLines] },
    style: { layout, position, size, colorHex, opacity },
  };
}

export function getWatermarkLines({ content }: Watermark): string[] {
  const { headline, headlineDetails, lines } = content;
  return [...(headline ? [headline] : []), ...headlineDetails, ...lines];
}
