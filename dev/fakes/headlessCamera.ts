import type { Camera } from '@/services/Camera';

import type { FakeEnvironment } from './fakeEnvironment';
import { createFakePermission } from './fakePermission';

/** A camera without a view, which plain Node can load. `createFakeCamera` adds the view. */
export function createHeadlessCamera({ scenario }: FakeEnvironment): Camera {
  return {
    permission: createFakePermission(() => scenario.camera),
    microphonePermission: createFakePermission(() => scenario.microphone),
    getFeatures: async () => ({
      supports4k: scenario.camera !== 'basic',
      canMuteShutter: scenario.camera !== 'basic',
    }),
    Viewfinder: () => null,
  };
}
