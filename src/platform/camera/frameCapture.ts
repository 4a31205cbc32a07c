import type { FrameStill } from '@/domain/still';
import type { InterfaceRotation } from '@/services/Camera';

import { createFrameImage } from './frameImage';
import type { FrameReader } from './frameStream';

export async function captureFrameStill(
  reader: FrameReader,
  interfaceRotation: InterfaceRotation,
): Promise<FrameStill> {
  const image = await reader.readFrame(
    (frame) => {
      'worklet';
      return createFrameImage(frame, interfaceRotation);
    },
    (lateImage) => lateImage.dispose(),
  );
  return { type: 'frame', image };
}
