'worklet';

import type { Frame } from 'react-native-vision-camera';

import type { Size } from '@/domain/geometry';

/** Returns the clockwise degrees that turn `frame` to portrait. Mirroring applies after them. */
export function getFrameRotation(frame: Pick<Frame, 'orientation'>): number {
  return { up: 0, left: 90, down: 180, right: 270 }[frame.orientation];
}

export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the luminance or the packed colour plane, valid until `frame` is disposed. */
export function getFirstPlane(frame: Frame): { bytes: Uint8Array; bytesPerRow: number } {
  // A packed iOS frame has no planes. Android's whole-frame buffer can have another row stride.
  const plane = frame.getPlanes()[0] ?? frame;
  return { bytes: new Uint8Array(plane.getPixelBuffer()), bytesPerRow: plane.bytesPerRow };
}
