import type { Capture } from '@/domain/capture';
import { formatCoordinates, type Coordinates } from '@/domain/location';
import { collapseWhitespace, formatCount } from '@/domain/text';
import {
  DATE_PATTERN,
  formatDuration,
  formatTime,
  formatTimeZone,
  getCreationTime,
} from '@/domain/time';
import type { PanelParagraph } from '@/imaging/report/renderTextPanel';

import { formatCaptureType } from './captureExport';

export const REPORT_TITLE = 'Check-in report';

const COLORS = { text: '#0D1B2A', secondary: '#5B6B80', accent: '#CF3023' };
const STYLES = {
  title: { fontSize: 24, fontWeight: 800, color: COLORS.text, marginTop: 2 },
  kicker: { fontSize: 9, fontWeight: 600, color: COLORS.accent, marginTop: 0 },
  time: { fontSize: 20, fontWeight: 800, color: COLORS.text, marginTop: 3 },
  detail: { fontSize: 10, fontWeight: 500, color: COLORS.secondary, marginTop: 2 },
  label: { fontSize: 8.5, fontWeight: 600, color: COLORS.secondary, marginTop: 12 },
  value: { fontSize: 11, fontWeight: 500, color: COLORS.text, marginTop: 2 },
  footer: { fontSize: 8, fontWeight: 500, color: COLORS.secondary, marginTop: 0 },
} satisfies Record<string, Omit<PanelParagraph, 'text'>>;

function createPanelParagraph(style: keyof typeof STYLES, text: string): PanelParagraph {
  return { ...STYLES[style], text: collapseWhitespace(text) };
}

function createField(label: string, value: string | null | undefined): PanelParagraph[] {
  return value ? [createPanelParagraph('label', label), createPanelParagraph('value', value)] : [];
}

/** Returns `Mon 11 Jan 2027, 08:02 to 16:40` for `captures`, which are oldest first. */
export function formatReportPeriod(captures: Capture[]): string {
  const [first, last] = [captures[0], captures[captures.length - 1]].map(getCreationTime);
  const [firstDate, lastDate] = [first, last].map((time) => formatTime(time, DATE_PATTERN));
  if (firstDate !== lastDate) return `${firstDate} to ${lastDate}`;
  const clockTimes = new Set([first, last].map((time) => formatTime(time, 'HH:mm')));
  return `${firstDate}, ${[...clockTimes].join(' to ')}`;
}

export function createHeadingText(captures: Capture[]): PanelParagraph[] {
  const summary = `${formatCount(captures.length, 'check-in')} · ${formatReportPeriod(captures)}`;
  return [createPanelParagraph('title', REPORT_TITLE), createPanelParagraph('detail', summary)];
}

export function createCaptionText(
  capture: Capture,
  position: { index: number; count: number },
  coordinates: Coordinates | null,
): PanelParagraph[] {
  const time = getCreationTime(capture);
  const duration = capture.kind === 'video' ? ` (${formatDuration(capture.durationMs ?? 0)})` : '';
  const heading = `${position.index + 1} of ${position.count} · ${formatCaptureType(capture)}`;
  return [
    createPanelParagraph('kicker', heading + duration),
    createPanelParagraph('time', formatTime(time, 'HH:mm:ss')),
    createPanelParagraph('detail', `${formatTime(time, DATE_PATTERN)} · ${formatTimeZone(time)}`),
    ...createField('Stamped time', capture.isEdit ? capture.watermarkText?.time : null),
    ...createField('Place', capture.watermarkText?.place),
    ...createField('Note', capture.watermarkText?.note),
    ...createField('Saved location', coordinates && formatCoordinates(coordinates)),
  ];
}

export function createFooterText(period: string, pageNumber: number): PanelParagraph[] {
  return [createPanelParagraph('footer', `Page ${pageNumber} · ${REPORT_TITLE} · ${period}`)];
}
