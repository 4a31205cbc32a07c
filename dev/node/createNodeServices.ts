import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ImagingContext } from '@/domain/imagingContext';
import type { SqliteConnection } from '@/services/SqliteConnection';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createInlineImageWorker } from '@dev/fakes/inlineImageWorker';
import { createMemoryFileStorage } from '@dev/fakes/memoryFileStorage';
import { scenarioSchema, type Scenario } from '@dev/fakes/scenario';

import { createNodeImagingContext } from './createNodeImagingContext';
import { openNodeSqlite } from './nodeSqlite';

let sharedImagingContext: ImagingContext | undefined;

/**
 * Fakes for tests, benchmarks and evaluation, with real SQLite and Skia. The files and the
 * database outlive an `AppContext`, so a second context on the same services is a relaunch.
 */
export function createNodeServices(
  outcomes: Partial<Scenario> = {},
  connection: SqliteConnection = openNodeSqlite(),
): FakeServices {
  const scenario = scenarioSchema.parse(outcomes);
  sharedImagingContext ??= createNodeImagingContext();
  const environment = {
    scenario,
    fileStorage: createMemoryFileStorage(scenario),
    imageWorker: createInlineImageWorker(sharedImagingContext),
    stillSize: { width: 480, height: 640 },
    createImageUri: () => 'file:///scene.jpg',
    loadScene: async (name: string) =>
      new Uint8Array(readFileSync(path.join(__dirname, '../scenes', `${name}.jpg`))),
  };
  return createFakeServices(environment, async () => ({
    ...connection,
    closeAsync: async () => undefined,
  }));
}
