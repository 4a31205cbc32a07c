import { Pill } from './Pill';
import { useAnnouncement } from './useAnnouncement';

/** A pill whose text the screen reader announces when it appears or changes. */
export function HintPill({ text }: { text: string }) {
  useAnnouncement(text);
  return <Pill text={text} />;
}
