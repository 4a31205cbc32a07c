import type { GalleryItem, SelectionSummary } from '@/data/galleryRepository';
import { formatCount } from '@/domain/text';
import { formatDayLabel, formatDuration, formatTime, getCreationTime } from '@/domain/time';

import type { IconName } from '../Icon';

export interface Badge {
  icon: IconName;
  label: string;
}

type BadgeFields = Pick<GalleryItem, 'kind' | 'mode' | 'isEdit' | 'watermarkPresetId'>;

const BADGES: (Badge & { appliesTo: (item: BadgeFields) => boolean })[] = [
  { icon: 'pricetag', label: 'Stamped', appliesTo: (item) => item.watermarkPresetId !== null },
  { icon: 'radio-button-on', label: 'Motion', appliesTo: (item) => item.kind === 'motion' },
  { icon: 'copy', label: 'Burst', appliesTo: (item) => item.kind === 'burst_frame' },
  { icon: 'moon', label: 'Night', appliesTo: (item) => item.mode === 'night' },
  { icon: 'person', label: 'Portrait', appliesTo: (item) => item.mode === 'portrait' },
  { icon: 'color-wand', label: 'Edited', appliesTo: (item) => item.isEdit },
  { icon: 'play', label: 'Video', appliesTo: (item) => item.kind === 'video' },
];

export function listBadges(item: BadgeFields): Badge[] {
  return BADGES.filter((badge) => badge.appliesTo(item));
}

/** Returns `Today, 09:41`. */
export function formatCaptureTitle(item: Pick<GalleryItem, 'createdAt' | 'utcOffsetMinutes'>) {
  const time = getCreationTime(item);
  return `${formatDayLabel(time)}, ${formatTime(time, 'HH:mm')}`;
}

/** Returns the accessibility label of a tile, as `Photo, Today, 09:41, Stamped`. */
export function formatTileLabel(item: GalleryItem): string {
  const noun = item.kind === 'video' ? 'Video' : 'Photo';
  const details = listBadges(item).map(({ label }) =>
    label === noun ? formatDuration(item.durationMs ?? 0) : label,
  );
  return [noun, formatCaptureTitle(item), ...details].join(', ');
}

/** Returns `5 photos`, `1 video` or, for a mixture, `6 items`. */
export function formatSelection({ itemCount, videoCount }: SelectionSummary): string {
  if (videoCount === 0) return formatCount(itemCount, 'photo');
  return formatCount(itemCount, videoCount === itemCount ? 'video' : 'item');
}
