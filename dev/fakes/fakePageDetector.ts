import type { PageDetector } from '@/services/PageDetector';

import type { FakeEnvironment } from './fakeEnvironment';
import { SAMPLE_PAGE_QUAD } from './samplePage';
import { simulateOutcome } from './scenario';

export function createFakePageDetector({ scenario }: FakeEnvironment): PageDetector {
  const getQuad = () => (scenario.page === 'none' ? null : SAMPLE_PAGE_QUAD);
  return {
    detectInFrame: getQuad,
    detectInStill: () => simulateOutcome(scenario.page, 'page detector').then(getQuad),
  };
}
