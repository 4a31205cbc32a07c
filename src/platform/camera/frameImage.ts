'worklet';

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Frame } from 'react-native-vision-camera';

import { createAppError } from '@/domain/errors';
import { limitSize } from '@/domain/geometry';
import { runWithDisposal } from '@/imaging/disposal';
import type { InterfaceRotation } from '@/services/Camera';

import { getFirstPlane, getFrameRotation, rotateSize } from './frameLayout';

/** Bounds a burst's memory where the camera has no format near the requested 3 MP. */
const MAXIMUM_SIDE = 2048;

function copyFramePixels(frame: Frame): SkImage {
  const { width, height } = frame;
  const { bytes, bytesPerRow } = getFirstPlane(frame);
  const colorType =
    frame.pixelFormat === 'rgb-bgra-8-bit' ? ColorType.BGRA_8888 : ColorType.RGBA_8888;
  return runWithDisposal((track) => {
    const image = Skia.Image.MakeImage(
      { width, height, colorType, alphaType: AlphaType.Opaque },
      track(Skia.Data.fromBytes(bytes)),
      bytesPerRow,
    );
    if (!image) throw createAppError('out_of_memory', `Cannot copy a ${width} × ${height} frame.`);
    return image;
  });
}

/**
 * Copies the RGB `frame` to a raster image that is upright for a user who holds the phone at
 * `interfaceRotation`, and mirrored like the preview. The caller disposes it.
 */
export function createFrameImage(frame: Frame, interfaceRotation: InterfaceRotation): SkImage {
  const { width, height, isMirrored } = frame;
  const frameRotation = getFrameRotation(frame);
  const scaledSize = limitSize({ width, height }, MAXIMUM_SIDE);
  const isScaled = scaledSize.width !== width;
  if (frameRotation === interfaceRotation && !isMirrored && !isScaled) {
    return copyFramePixels(frame);
  }

  return runWithDisposal((track) => {
    const source = track(copyFramePixels(frame));
    const size = rotateSize(scaledSize, frameRotation + interfaceRotation);
    // A CPU surface, because a GPU image is valid only on the thread that drew it.
    const surface = Skia.Surface.Make(size.width, size.height);
    if (!surface) {
      throw createAppError('out_of_memory', `No ${size.width} × ${size.height} surface.`);
    }
    const canvas = track(surface).getCanvas();
    canvas.translate(size.width / 2, size.height / 2);
    canvas.rotate(-interfaceRotation, 0, 0);
    canvas.scale(isMirrored ? -1 : 1, 1);
    canvas.rotate(frameRotation, 0, 0);
    canvas.scale(scaledSize.width / width, scaledSize.height / height);
    const filterMode = isScaled ? FilterMode.Linear : FilterMode.Nearest;
    canvas.drawImageOptions(source, -width / 2, -height / 2, filterMode, MipmapMode.None);
    return surface.makeImageSnapshot();
  });
}
