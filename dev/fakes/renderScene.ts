import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { runWithDisposal } from '@/imaging/disposal';
import { decodeImage, encodeJpeg, renderImage } from '@/imaging/images';

import type { FakeEnvironment } from './fakeEnvironment';
import { drawSamplePage } from './samplePage';
import type { SheetName } from './sampleSheets';

function cropScene(
  context: ImagingContext,
  input: { bytes: Uint8Array | null; size: Size; sheet: SheetName },
) {
  const { bytes, size, sheet } = input;
  return runWithDisposal((track) => {
    const frame = renderImage(context, size, (canvas) => {
      if (!bytes) return drawSamplePage(canvas, size, context.fonts, sheet);
      const scene = track(decodeImage(bytes));
      const scale = Math.max(size.width / scene.width(), size.height / scene.height());
      canvas.translate(size.width / 2, size.height / 2);
      canvas.scale(scale, scale);
      const [x, y] = [-scene.width() / 2, -scene.height() / 2];
      canvas.drawImageOptions(scene, x, y, FilterMode.Linear, MipmapMode.None);
    });
    return encodeJpeg(track(frame), 90);
  });
}

/** Returns a JPEG of the scene, cropped to fill `size`. The scene `page` is drawn in code. */
export async function renderScene(
  environment: FakeEnvironment,
  name: string,
  size: Size = environment.stillSize,
): Promise<Uint8Array> {
  const bytes = name === 'page' ? null : await environment.loadScene(name);
  return environment.imageWorker.run(cropScene, { bytes, size, sheet: environment.scenario.sheet });
}
