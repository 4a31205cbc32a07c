import { AppState, Platform } from 'react-native';
import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { FontSet, ImageJob } from '@/domain/imagingContext';
import type { ImageWorker } from '@/services/ImageWorker';

import { loadBundledFonts } from './loadBundledFonts';
import { runImageJob, type GpuAccess } from './runImageJob';

/** The subscription lasts as long as the process, as the worker does. */
function trackGpuAccess(): Synchronizable<GpuAccess> {
  const gpuAccess = createSynchronizable<GpuAccess>({ isAvailable: true, revocationCount: 0 });
  if (Platform.OS === 'ios') {
    let revocationCount = 0;
    AppState.addEventListener('change', (state) => {
      if (state === 'background') revocationCount++;
      gpuAccess.setBlocking({ isAvailable: state === 'active', revocationCount });
    });
  }
  return gpuAccess;
}

/**
 * Jobs run in call order on one dedicated thread, which owns its GPU context. Skia objects cross
 * to it by reference. Typed arrays cross as copies of their whole buffer.
 */
export function createImageWorker(): ImageWorker {
  const gpuAccess = trackGpuAccess();
  let runtime: WorkletRuntime | undefined;
  let fontsPromise: Promise<FontSet> | undefined;

  function loadFonts(): Promise<FontSet> {
    fontsPromise ??= loadBundledFonts().catch((error: unknown) => {
      fontsPromise = undefined;
      throw error;
    });
    return fontsPromise;
  }

  async function run<Input, Output>(job: ImageJob<Input, Output>, input: Input): Promise<Output> {
    const fonts = await loadFonts();
    runtime ??= createWorkletRuntime({ name: 'image-worker' });
    return runOnRuntimeAsync(runtime, runImageJob<Input, Output>, job, input, fonts, gpuAccess);
  }

  return { loadFonts, run };
}
