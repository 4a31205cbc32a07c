import type { AppContext } from '@/application/appContext';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';

import { saveSampleCapture } from '../saveSampleCapture';

/** A photo with a saved location and no library copy, one without files, and a video. */
export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  await saveSampleCapture(context, environment, {
    scene: 'high-trestle-trail',
    ageMinutes: 0,
    note: 'Bridge 2 · east pier',
    fields: {
      mode: 'pro',
      proSettings: { ev: 1 / 3, iso: 200, wbKelvin: null },
      latitude: 41.89021,
      longitude: 12.49223,
      libraryStatus: 'unconfirmed',
      libraryAssetId: null,
    },
  });
  const missing = await saveSampleCapture(context, environment, { scene: 'coffee', ageMinutes: 1 });
  await environment.fileStorage.remove(missing.localUri);
  await environment.fileStorage.remove(missing.thumbnailUri);
  await saveSampleCapture(context, environment, {
    scene: 'lake-sherburne',
    ageMinutes: 1.5,
    note: 'Shoreline survey',
    fields: { kind: 'video', mode: 'video', durationMs: 24_000 },
  });
}
