export const FILTER_IDS = [
  'vivid',
  'warm',
  'cool',
  'mono',
  'fade',
  'cinema',
  'blush',
  'sepia',
] as const;
export type FilterId = (typeof FILTER_IDS)[number];

export type Rgb = [number, number, number];

/** Scales saturation, then maps black and white to new colours. Values outside 0–1 add contrast. */
export interface ColorGrade {
  saturation: number;
  black: Rgb;
  white: Rgb;
}

export const FILTERS: Record<FilterId, ColorGrade & { name: string }> = {
  vivid: {
    name: 'Vivid',
    saturation: 1.35,
    black: [-0.04, -0.04, -0.04],
    white: [1.04, 1.05, 1.05],
  },
  warm: { name: 'Warm', saturation: 1.05, black: [0.04, 0.01, -0.01], white: [1.08, 0.99, 0.89] },
  cool: { name: 'Cool', saturation: 0.95, black: [-0.03, 0, 0.05], white: [0.94, 1.01, 1.08] },
  mono: { name: 'Mono', saturation: 0, black: [-0.06, -0.06, -0.06], white: [1.07, 1.07, 1.07] },
  fade: { name: 'Fade', saturation: 0.75, black: [0.14, 0.14, 0.15], white: [0.98, 0.97, 0.94] },
  cinema: { name: 'Cinema', saturation: 0.75, black: [-0.12, 0.01, 0.05], white: [1.1, 1, 0.88] },
  blush: { name: 'Blush', saturation: 0.9, black: [0.11, 0.04, 0.09], white: [1.07, 0.99, 1.01] },
  sepia: { name: 'Sepia', saturation: 0.08, black: [0.1, 0.04, 0], white: [1.06, 0.97, 0.8] },
};
