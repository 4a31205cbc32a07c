import type { AppContext } from '@/application/appContext';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';

import { saveSampleCapture, type SampleCapture } from '../saveSampleCapture';

const DAY_MINUTES = 24 * 60;

const SAMPLES: SampleCapture[] = [
  { scene: 'roman-colosseum', ageMinutes: 2, note: 'Site A · north facade' },
  { scene: 'beacon-street-sunset', ageMinutes: 9, note: 'Site A · roof' },
  {
    scene: 'oakland-zoo-otters',
    ageMinutes: 15,
    fields: { kind: 'burst_frame', burstGroupId: 'sample-burst' },
  },
  { scene: 'lake-sherburne', ageMinutes: 21 },
  { scene: 'blue-periwinkle', ageMinutes: 30 },
  { scene: 'tourist-and-building', ageMinutes: 41, fields: { mode: 'portrait' } },
  { scene: 'singaporean-cityscape', ageMinutes: DAY_MINUTES, fields: { mode: 'night' } },
  { scene: 'tea-gardens', ageMinutes: DAY_MINUTES + 10, note: 'Terrace 4' },
  { scene: 'extreme-desert-hike', ageMinutes: DAY_MINUTES + 20 },
  { scene: 'casa-mila', ageMinutes: DAY_MINUTES + 30 },
  { scene: 'dandelion', ageMinutes: DAY_MINUTES + 40 },
  { scene: 'coffee', ageMinutes: DAY_MINUTES + 50 },
];

export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  for (const sample of SAMPLES) await saveSampleCapture(context, environment, sample);
}
