import type { AppContext } from '@/application/appContext';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';

import { PENDING_FIELDS, saveSampleCapture } from '../saveSampleCapture';

const SHARPNESS_VALUES = [4, 6, 9, 7, 5, 3];

/** A burst that awaits Review. */
export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  for (const [index, sharpness] of SHARPNESS_VALUES.entries()) {
    await saveSampleCapture(context, environment, {
      scene: 'oakland-zoo-otters',
      ageMinutes: 1 - index / 10,
      fields: { ...PENDING_FIELDS, kind: 'burst_frame', burstGroupId: 'pending-burst', sharpness },
    });
  }
}
