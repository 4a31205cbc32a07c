import type { NightOutcome } from '@/domain/night';

import type { PortraitOutcome } from '../portrait/savePortrait';

/** An outcome to report to the user. The screen supplies the message. */
export type CameraNotice =
  | { type: 'captureFailed' | 'saveFailed' | 'videoSaveFailed'; error: unknown }
  | { type: 'nightSaved'; outcome: NightOutcome }
  | { type: 'portraitSaved'; outcome: PortraitOutcome }
  | { type: 'microphoneDenied' | 'lockFailed' };
