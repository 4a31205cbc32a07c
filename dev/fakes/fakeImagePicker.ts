import { createAppError } from '@/domain/errors';
import { isJpeg, parseJpeg } from '@/export/jpeg';
import type { ImagePicker } from '@/services/ImagePicker';

import type { FakeEnvironment } from './fakeEnvironment';
import { renderScene } from './renderScene';

export function createFakeImagePicker(environment: FakeEnvironment): ImagePicker {
  const { scenario, fileStorage } = environment;
  return {
    async pickImages() {
      if (scenario.picker === 'dismissed') return [];
      const bytes = await renderScene(environment, 'page');
      const path = `picker/${crypto.randomUUID()}.jpg`;
      const isCorrupt = scenario.picker === 'corrupt';
      fileStorage.files.set(path, isCorrupt ? new TextEncoder().encode('not an image') : bytes);
      const size =
        scenario.picker === 'oversized' ? { width: 30_000, height: 30_000 } : parseJpeg(bytes).size;
      return [{ ...size, uri: fileStorage.getUri(path) }];
    },
    removeCopies(images) {
      for (const { uri } of images) if (uri) fileStorage.files.delete(fileStorage.getPath(uri));
    },
    /** Copies the bytes, because the fake's images are small, upright JPEGs. */
    async writeReducedJpeg(sourceUri, outputUri) {
      const bytes = await fileStorage.readBytes(fileStorage.getPath(sourceUri));
      if (!isJpeg(bytes)) throw createAppError('unsupported_image', 'sourceUri is not a JPEG.');
      await fileStorage.writeBytes(fileStorage.getPath(outputUri), bytes);
    },
  };
}
