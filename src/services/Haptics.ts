export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  /** Does nothing on a phone without a haptic engine. */
  play(feedback: HapticFeedback): void;
}
