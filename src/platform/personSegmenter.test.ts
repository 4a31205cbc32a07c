const MODEL_URI = 'file:///cache/ExponentAsset-0a1b.tflite';

/** Like HybridTfliteModel: one input tensor, filled at the call, and one reused output buffer. */
function createNativeModel() {
  const inputTensor = new Float32Array(2);
  const outputTensor = new Float32Array(2);
  return {
    run: jest.fn(async ([inputBuffer]) => {
      // TfLiteTensorCopyFromBuffer ignores a buffer of another size.
      if (inputBuffer.byteLength === inputTensor.byteLength) {
        inputTensor.set(new Float32Array(inputBuffer));
      }
      await new Promise((resolve) => setTimeout(resolve));
      outputTensor.set(inputTensor.map((value) => value * 2));
      return [outputTensor.buffer];
    }),
  };
}

function setUpAdapter({ isRegistered = true } = {}) {
  const model = createNativeModel();
  const loadTensorflowModel = jest.fn(async () => model);
  const importLibrary = jest.fn(() => ({ loadTensorflowModel }));
  jest.resetModules();
  jest.doMock('react-native-fast-tflite', importLibrary);
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { hasHybridObject: (name) => isRegistered && name === 'TfliteModule' },
  }));
  jest.doMock('../../assets/models/selfie_segmentation_builtin.tflite', () => 1);
  jest.doMock('expo-asset', () => ({
    Asset: { loadAsync: async () => [{ uri: 'assets_models_selfie', localUri: MODEL_URI }] },
  }));
  const { personSegmenter } = jest.requireActual('./personSegmenter');
  return { personSegmenter, model, loadTensorflowModel, importLibrary };
}

test('isAvailable does not import the library', async () => {
  const { personSegmenter, importLibrary } = setUpAdapter();

  expect(await personSegmenter.isAvailable()).toBe(true);
  expect(importLibrary).not.toHaveBeenCalled();
});

test('without the native runtime it is unavailable and never imports the library', async () => {
  const { personSegmenter, importLibrary } = setUpAdapter({ isRegistered: false });

  expect(await personSegmenter.isAvailable()).toBe(false);
  await expect(personSegmenter.segment(Float32Array.of(1, 2))).rejects.toThrow('not registered');
  expect(importLibrary).not.toHaveBeenCalled();
});

test('loads the model once, from its local file, for the CPU', async () => {
  const { personSegmenter, loadTensorflowModel } = setUpAdapter();

  await personSegmenter.segment(Float32Array.of(1, 2));
  await personSegmenter.segment(Float32Array.of(1, 2));

  expect(loadTensorflowModel.mock.calls).toEqual([[{ url: MODEL_URI }, []]]);
});

test('concurrent calls each get their own output', async () => {
  const { personSegmenter } = setUpAdapter();

  const outputs = await Promise.all([
    personSegmenter.segment(Float32Array.of(1, 2)),
    personSegmenter.segment(Float32Array.of(3, 4)),
  ]);

  expect(outputs).toEqual([Float32Array.of(2, 4), Float32Array.of(6, 8)]);
});

test('accepts a view into a larger buffer', async () => {
  const { personSegmenter } = setUpAdapter();

  const output = await personSegmenter.segment(Float32Array.of(9, 1, 2).subarray(1));

  expect(output).toEqual(Float32Array.of(2, 4));
});

test('rejects when the interpreter cannot be created', async () => {
  const { personSegmenter, loadTensorflowModel } = setUpAdapter();
  loadTensorflowModel.mockRejectedValue(new Error('Failed to create TFLite interpreter!'));

  await expect(personSegmenter.segment(Float32Array.of(1, 2))).rejects.toThrow('interpreter');
});

test('a failed run does not block the next one', async () => {
  const { personSegmenter, model } = setUpAdapter();
  model.run.mockRejectedValueOnce(new Error('TFLite: Failed to run TFLite Model!'));

  await expect(personSegmenter.segment(Float32Array.of(1, 2))).rejects.toThrow('Failed to run');
  expect(await personSegmenter.segment(Float32Array.of(1, 2))).toEqual(Float32Array.of(2, 4));
});
