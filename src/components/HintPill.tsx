import type { ComponentProps } from 'react';

import { Pill } from './Pill';
import { useAnnouncement } from './useAnnouncement';

/** A pill whose text the screen reader announces when it appears or changes. */
export function HintPill(props: ComponentProps<typeof Pill>) {
  useAnnouncement(props.text);
  return <Pill {...props} />;
}
