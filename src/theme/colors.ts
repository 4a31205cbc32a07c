export const lightColors = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  /** Fields and tracks on a card. */
  inset: '#EEF1F5',
  border: '#E5EAF0',
  track: '#C5CED9',
  text: '#0D1B2A',
  secondaryText: '#5B6B80',
  accent: '#CF3023',
  accentTint: '#FFECEA',
  blue: '#2F5BD8',
  blueTint: '#EBF0FE',
  green: '#0B7A4B',
  greenTint: '#E7F8F0',
  amber: '#8A5300',
  amberTint: '#FFF5E0',
  /** The selected chip, the toast and the hero card. */
  emphasis: '#0D1B2A',
  onEmphasis: '#FFFFFF',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#08111B',
  card: '#1A2838',
  inset: '#0F1B29',
  border: '#2A3A4D',
  track: '#46586E',
  text: '#FFFFFF',
  secondaryText: '#9AA8B8',
  accent: '#FF6B5E',
  accentTint: '#3A2229',
  blue: '#8FAEFF',
  blueTint: '#22345C',
  green: '#4FDBA0',
  greenTint: '#16403A',
  amber: '#FFC45C',
  amberTint: '#40361F',
  emphasis: '#FFFFFF',
  onEmphasis: '#0D1B2A',
};

/** The same in both themes. */
export const fixedColors = {
  filledButton: '#CF3023',
  white: '#FFFFFF',
  navy: '#0D1B2A',
  level: '#2FE39A',
  lock: '#FFB020',
  /** Behind text that lies over a photo. */
  overlay: 'rgba(8, 17, 27, 0.72)',
  scrim: 'rgba(8, 17, 27, 0.55)',
};

export type Tone = 'accent' | 'blue' | 'green' | 'amber';
