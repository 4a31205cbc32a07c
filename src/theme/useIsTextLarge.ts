import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from './typography';

/** Whether the system's text size needs the space that decorative icons take. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
