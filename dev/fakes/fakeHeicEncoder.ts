import type { HeicEncoder } from '@/services/HeicEncoder';

import type { FakeEnvironment } from './fakeEnvironment';
import { simulateOutcome } from './scenario';

/** Copies the JPEG bytes under the new name. */
export function createFakeHeicEncoder({ scenario, fileStorage }: FakeEnvironment): HeicEncoder {
  return {
    isSupported: async () => scenario.heic !== 'unsupported',
    async encode(sourceUri, outputUri) {
      await simulateOutcome(scenario.heic, 'HEIC encoder');
      await fileStorage.copy(fileStorage.getPath(sourceUri), fileStorage.getPath(outputUri));
    },
  };
}
