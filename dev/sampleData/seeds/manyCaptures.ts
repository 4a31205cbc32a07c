import type { AppContext } from '@/application/appContext';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';
import { renderScene } from '@dev/fakes/renderScene';

import { insertCaptureFiles } from '../captureRows';

const CAPTURE_COUNT = 200;
const INTERVAL_MS = 3_600_000;

/** Several pages of the Gallery, from Wed 1 Jan 2020 on. */
export async function seedData(context: AppContext, environment: FakeEnvironment): Promise<void> {
  const size = { width: 240, height: 320 };
  const rows = Array.from({ length: CAPTURE_COUNT }, (_, index) => ({
    ...size,
    createdAt: new Date(Date.UTC(2020, 0, 1) + index * INTERVAL_MS).toISOString(),
    utcOffsetMinutes: 0,
  }));
  await insertCaptureFiles(context, await renderScene(environment, 'tea-gardens', size), rows);
}
