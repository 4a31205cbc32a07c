'worklet';

import { Skia, type SkSurface } from '@shopify/react-native-skia';
import type { Synchronizable } from 'react-native-worklets';

import { createAppError } from '@/domain/errors';
import type { FontSet, ImageJob } from '@/domain/imagingContext';

/** iOS discards the GPU commands of an app in the background, which leaves a surface blank. */
export interface GpuAccess {
  isAvailable: boolean;
  /** How many times the app has entered the background. */
  revocationCount: number;
}

/** Metal aborts the process when a texture exceeds this side, in pixels. */
const MAX_TEXTURE_SIDE = 16_384;

/** A new Metal texture has undefined contents. */
function clearSurface(surface: SkSurface): SkSurface {
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface;
}

function createCpuSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw createAppError('out_of_memory', `No ${width} × ${height} surface.`);
  return clearSurface(surface);
}

function createGpuSurface(width: number, height: number): SkSurface {
  const fitsTexture = Math.max(width, height) <= MAX_TEXTURE_SIDE;
  const surface = fitsTexture ? Skia.Surface.MakeOffscreen(width, height) : null;
  return surface ? clearSurface(surface) : createCpuSurface(width, height);
}

/** Runs `job` on the GPU, or on the CPU if GPU access is missing at its start or lost during it. */
export function runImageJob<Input, Output>(
  job: ImageJob<Input, Output>,
  input: Input,
  fonts: FontSet,
  gpuAccess: Synchronizable<GpuAccess>,
): Output {
  const { isAvailable, revocationCount } = gpuAccess.getBlocking();
  const wasRevoked = () => gpuAccess.getBlocking().revocationCount !== revocationCount;
  if (isAvailable) {
    try {
      const output = job({ fonts, createSurface: createGpuSurface }, input);
      if (!wasRevoked()) return output;
    } catch (error) {
      // Reading pixels back fails once the GPU is revoked.
      if (!wasRevoked()) throw error;
    }
  }
  return job({ fonts, createSurface: createCpuSurface }, input);
}
