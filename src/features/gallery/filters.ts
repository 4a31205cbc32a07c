import type { GalleryFilter } from '@/data/galleryRepository';

export interface FilterOption {
  filter: GalleryFilter;
  label: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const FILTER_OPTIONS: FilterOption[] = [
  {
    filter: 'all',
    label: 'All',
    emptyTitle: 'Nothing captured yet',
    emptyMessage: 'The photos and videos that you keep will appear here.',
  },
  {
    filter: 'stamped',
    label: 'Stamped',
    emptyTitle: 'No stamped photos',
    emptyMessage: 'Turn on the watermark in the camera to stamp the time and a note.',
  },
  {
    filter: 'videos',
    label: 'Videos',
    emptyTitle: 'No videos',
    emptyMessage: 'Choose Video in the camera to record your first clip.',
  },
  {
    filter: 'bursts',
    label: 'Bursts',
    emptyTitle: 'No bursts',
    emptyMessage: 'Hold the shutter in Photo mode to shoot a burst.',
  },
  {
    filter: 'edits',
    label: 'Edits',
    emptyTitle: 'No edits',
    emptyMessage: 'Open a photo and tap Edit. The original always stays.',
  },
  {
    filter: 'motion',
    label: 'Motion',
    emptyTitle: 'No motion photos',
    emptyMessage: 'Turn on motion photos in the camera to keep the moments around a shot.',
  },
  {
    filter: 'night',
    label: 'Night',
    emptyTitle: 'No Night photos',
    emptyMessage: 'Choose Night in the camera when the light is low.',
  },
  {
    filter: 'portrait',
    label: 'Portrait',
    emptyTitle: 'No portraits',
    emptyMessage: 'Choose Portrait in the camera to blur the background.',
  },
];
