import type { TimeFormat, WatermarkPosition } from '@/domain/watermarkPreset';

export const LAYOUT_OPTIONS = [
  {
    value: 'check_in',
    label: 'Check-in',
    description: 'Large time with date, offset and accuracy',
  },
  { value: 'memory', label: 'Memory', description: 'A film-camera date' },
  { value: 'simple', label: 'Simple', description: 'Small, plain lines' },
] as const;

export const TIME_FORMAT_LABELS: Record<TimeFormat, string> = {
  '24h': '24-hour',
  '24h_seconds': '24-hour with seconds',
  '12h': '12-hour',
  '12h_seconds': '12-hour with seconds',
  iso8601: 'ISO 8601',
};

export const PLACE_STYLE_OPTIONS = [
  { value: 'coords', label: 'Coordinates', description: 'Works offline and stays on this phone' },
  {
    value: 'name',
    label: 'Place name',
    description: 'Your phone sends coordinates to its map service',
  },
] as const;

export const POSITION_LABELS: Record<WatermarkPosition, string> = {
  top_left: 'Top left',
  top_right: 'Top right',
  bottom_left: 'Bottom left',
  bottom_center: 'Bottom centre',
  bottom_right: 'Bottom right',
};

export const SIZE_OPTIONS = (['S', 'M', 'L'] as const).map((size) => ({
  value: size,
  label: size,
}));

export const COLOR_OPTIONS = [
  { value: '#FFFFFF', label: 'White' },
  { value: '#0D1B2A', label: 'Navy' },
  { value: '#FFD43B', label: 'Yellow' },
  { value: '#FF9A3D', label: 'Amber' },
  { value: '#FF6B5E', label: 'Coral' },
  { value: '#5AC8FA', label: 'Sky blue' },
];
