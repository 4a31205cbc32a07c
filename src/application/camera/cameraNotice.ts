import type { NightOutcome } from '@/domain/night';

import type { PortraitOutcome } from '../portrait/savePortrait';

/** What the user must be told. The screen supplies the words. */
export type CameraNotice =
  | { type: 'captureFailed' | 'saveFailed' | 'videoSaveFailed'; error: unknown }
  | { type: 'nightSaved'; outcome: NightOutcome }
  | { type: 'portraitSaved'; outcome: PortraitOutcome }
  | { type: 'microphoneDenied' | 'lockFailed' };
