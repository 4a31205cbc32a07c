import type { PhotoLibrary } from '@/services/PhotoLibrary';

import type { FakeEnvironment } from './fakeEnvironment';
import { createFakePermission } from './fakePermission';
import { simulateOutcome } from './scenario';

export interface FakePhotoLibrary extends PhotoLibrary {
  assets: Map<string, { path: string; bytes: Uint8Array }>;
}

export function createFakePhotoLibrary(environment: FakeEnvironment): FakePhotoLibrary {
  const { scenario, fileStorage } = environment;
  const assets: FakePhotoLibrary['assets'] = new Map();
  let addedCount = 0;
  return {
    assets,
    permission: createFakePermission(() => scenario.library),
    supportsMotionPhoto: true,
    async addAsset(fileUri) {
      await simulateOutcome(scenario.library, 'photo library');
      const path = fileStorage.getPath(fileUri);
      const bytes = await fileStorage.readBytes(path);
      const assetId = `asset-${++addedCount}`;
      assets.set(assetId, { path, bytes });
      return assetId;
    },
    async deleteAssets(assetIds) {
      await simulateOutcome(scenario.library, 'photo library');
      if (scenario.library === 'denied' || scenario.library === 'blocked') return 'refused';
      assetIds.forEach((assetId) => assets.delete(assetId));
      return 'deleted';
    },
  };
}
