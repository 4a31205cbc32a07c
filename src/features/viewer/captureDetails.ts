import { listBadges } from '@/components/captures/captureLabels';
import { getSavedCoordinates, type Capture, type ProSettings } from '@/domain/capture';
import { formatCoordinates } from '@/domain/location';
import { formatByteCount } from '@/domain/text';
import { formatDuration, formatTimeZone, getCreationTime } from '@/domain/time';
import { formatStampTime } from '@/domain/watermark';

export interface Detail {
  label: string;
  value: string;
}

const joinParts = (parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ');

function formatProSettings({ ev, iso, wbKelvin }: ProSettings): string {
  return joinParts([
    `${ev > 0 ? '+' : ''}${ev.toFixed(1)} EV`,
    `ISO ${iso === null ? 'auto' : Math.round(iso)}`,
    wbKelvin === null ? 'Auto white balance' : `${Math.round(wbKelvin)} K`,
  ]);
}

export function listDetails(capture: Capture): Detail[] {
  const time = getCreationTime(capture);
  const coordinates = getSavedCoordinates(capture);
  const { watermarkText, proSettings, durationMs } = capture;
  const isVideo = capture.kind === 'video';
  const values: Record<string, string | null | undefined> = {
    [capture.isEdit ? 'Edited' : 'Taken']: joinParts([
      formatStampTime(time, '24h_seconds'),
      formatTimeZone(time),
    ]),
    Type: joinParts([!isVideo && 'Photo', ...listBadges(capture).map((badge) => badge.label)]),
    Size: joinParts([
      `${capture.width} × ${capture.height}`,
      isVideo && formatDuration(durationMs ?? 0),
      formatByteCount(capture.byteCount),
    ]),
    'Pro settings': proSettings && formatProSettings(proSettings),
    'Stamped place': watermarkText?.place,
    Note: watermarkText?.note,
    'Saved location': coordinates ? formatCoordinates(coordinates) : 'None',
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
