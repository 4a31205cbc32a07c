import type { AppContext } from '@/application/appContext';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';

import { PENDING_FIELDS, saveSampleCapture } from '../saveSampleCapture';

const SCENES = ['roman-colosseum', 'casa-mila', 'beacon-street-sunset'];

/** Three captures that await Review. */
export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  for (const [index, scene] of SCENES.entries()) {
    await saveSampleCapture(context, environment, {
      scene,
      ageMinutes: (SCENES.length - index) / 10,
      note: 'Site A · north facade',
      fields: PENDING_FIELDS,
    });
  }
}
