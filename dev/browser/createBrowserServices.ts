import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import { waitForMs } from '@/domain/async';
import type { ImageWorker } from '@/services/ImageWorker';
import { createCpuImagingContext } from '@dev/fakes/createCpuImagingContext';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createFakeCamera } from '@dev/fakes/fakeCamera';
import { createInlineImageWorker } from '@dev/fakes/inlineImageWorker';
import { createMemoryFileStorage } from '@dev/fakes/memoryFileStorage';
import type { Scenario } from '@dev/fakes/scenario';

import { BUNDLED_FONTS, FALLBACK_FONTS } from './fontAssets';

const sceneAssets = require.context('../scenes', false, /\.jpg$/);

const objectUrls = new WeakMap<Uint8Array, string>();

function getObjectUrl(bytes: Uint8Array | undefined): string {
  if (!bytes) return 'data:,';
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  objectUrls.set(bytes, url);
  return url;
}

async function loadAssetBytes(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Fakes with real SQLite and Skia. Everything is in memory, so a reload is a fresh install. */
export async function createBrowserServices(scenario: Scenario): Promise<FakeServices> {
  const [database, fonts] = await Promise.all([
    openDatabaseAsync(':memory:'),
    Promise.all(
      [...BUNDLED_FONTS, ...FALLBACK_FONTS].map(async ([family, asset]) => ({
        family,
        bytes: await loadAssetBytes(asset),
      })),
    ),
  ]);
  const fallbackFamilies = FALLBACK_FONTS.map(([family]) => family);
  const inlineWorker = createInlineImageWorker(createCpuImagingContext(fonts, fallbackFamilies));
  const imageWorker: ImageWorker = {
    ...inlineWorker,
    // Jobs block the page, so each one first yields for a paint.
    run: (job, input) => waitForMs(0).then(() => inlineWorker.run(job, input)),
  };
  const environment = {
    scenario,
    fileStorage: createMemoryFileStorage(scenario, getObjectUrl),
    imageWorker,
    stillSize: { width: 900, height: 1200 },
    createImageUri: getObjectUrl,
    loadScene: (name: string) => loadAssetBytes(sceneAssets(`./${name}.jpg`)),
  };
  return {
    ...createFakeServices(environment, async () => database),
    camera: createFakeCamera(environment),
  };
}
