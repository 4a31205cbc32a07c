import { createAppContext, type AppContext } from '@/application/appContext';
import { createCaptureContext } from '@/application/capture/captureContext';
import { savePhoto } from '@/application/capture/saveStill';
import { recoverAfterLaunch } from '@/application/recoverAfterLaunch';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { Scenario } from '@dev/fakes/scenario';
import { createNodeServices } from '@dev/node/createNodeServices';

import { createSolidJpeg } from './testImages';

export type TestContext = AppContext & { services: FakeServices };

/** A fresh install with real SQLite and Skia. Change `getScenario(context)` at any time. */
export async function createTestContext(outcomes: Partial<Scenario> = {}) {
  return (await createAppContext(createNodeServices(outcomes))) as TestContext;
}

export function getScenario(context: TestContext): Scenario {
  return context.services.environment.scenario;
}

/** Starts a new launch on the same files and database, and waits for its recovery. */
export async function relaunchApp(context: TestContext) {
  const relaunched = (await createAppContext(context.services)) as TestContext;
  await recoverAfterLaunch(relaunched);
  return relaunched;
}

export function listFilePaths(context: TestContext): string[] {
  return [...context.services.fileStorage.files.keys()].sort();
}

export function waitForLibrarySync(context: AppContext): Promise<void> {
  return context.libraryQueue.enqueue(async () => undefined);
}

/** Saves `bytes` through the real pipeline. `overrides` changes the capture context. */
export function takePhoto(
  context: AppContext,
  { bytes = createSolidJpeg('gray'), ...overrides } = {},
) {
  return savePhoto(
    context,
    { type: 'jpeg', bytes, needsMirroring: false },
    { ...createCaptureContext(context, 'photo'), ...overrides },
  );
}
