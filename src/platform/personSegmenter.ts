/* eslint-disable @typescript-eslint/no-require-imports -- Both modules load on first use. */
import { Asset } from 'expo-asset';
import type { TfliteModel } from 'react-native-fast-tflite';
import { NitroModules } from 'react-native-nitro-modules';

import { createTaskQueue } from '@/domain/async';
import type { PersonSegmenter } from '@/services/PersonSegmenter';

let modelPromise: Promise<TfliteModel> | null = null;
/** The interpreter has one input tensor and no lock, so runs must not overlap. */
const runQueue = createTaskQueue();

function hasNativeRuntime(): boolean {
  return NitroModules.hasHybridObject('TfliteModule');
}

async function loadModel(): Promise<TfliteModel> {
  // The library creates its native objects on import, and Metro treats an error there as fatal.
  if (!hasNativeRuntime()) throw new Error('The TfliteModule hybrid object is not registered.');
  const {
    loadTensorflowModel,
  }: typeof import('react-native-fast-tflite') = require('react-native-fast-tflite');

  // In an Android release build the asset is a raw resource, which the library cannot open.
  // expo-asset copies it to the cache directory without using the network.
  const [{ localUri }] = await Asset.loadAsync(
    require('@assets/models/selfie_segmentation_builtin.tflite'),
  );
  if (!localUri) throw new Error('The segmentation model asset has no localUri.');
  return loadTensorflowModel({ url: localUri }, []);
}

async function runModel(rgb: Float32Array): Promise<Float32Array> {
  modelPromise ??= loadModel();
  const model = await modelPromise;
  // The library reads the whole ArrayBuffer of the input and reuses its output buffer.
  const [output] = await model.run([rgb.slice().buffer]);
  return new Float32Array(output).slice();
}

export const personSegmenter: PersonSegmenter = {
  isAvailable: async () => hasNativeRuntime(),
  segment: (rgb) => runQueue.enqueue(() => runModel(rgb)),
};
