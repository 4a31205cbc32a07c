import type { PersonSegmenter } from '@/services/PersonSegmenter';

import type { FakeEnvironment } from './fakeEnvironment';
import { simulateOutcome } from './scenario';

const MASK_SIDE = 256;

/** Reports a person as an ellipse in the lower middle of the frame. */
export function createFakePersonSegmenter({ scenario }: FakeEnvironment): PersonSegmenter {
  return {
    isAvailable: async () => scenario.person !== 'unsupported',
    async segment() {
      await simulateOutcome(scenario.person, 'person segmenter');
      return new Float32Array(MASK_SIDE * MASK_SIDE).map((_, index) => {
        const x = (index % MASK_SIDE) / MASK_SIDE;
        const y = Math.floor(index / MASK_SIDE) / MASK_SIDE;
        const isInside = Math.hypot((x - 0.5) / 0.32, (y - 0.62) / 0.55) < 1;
        return isInside && scenario.person !== 'none' ? 1 : 0;
      });
    },
  };
}
