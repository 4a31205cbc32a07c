import { loadData, Skia } from '@shopify/react-native-skia';
import { AppState } from 'react-native';

import { readRgbaPixels, renderImage } from '@/imaging/images';
import { selectPlatform } from '@tests/support/nativeMocks/platform';

import { createImageWorker } from './createImageWorker';

jest.mock('react-native-worklets', () =>
  jest.requireActual('@tests/support/nativeMocks/workletRuntime'),
);
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
  loadData: jest.fn(),
}));

const FONT_BYTES = jest
  .requireActual('node:fs')
  .readFileSync('node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
const TRANSPARENT_PIXEL = [0, 0, 0, 0];

function readEmptySurface(context, width) {
  'worklet';
  const image = renderImage(context, { width, height: 1 }, () => {});
  return Array.from(readRgbaPixels(image).subarray(0, 4));
}

/** A GPU texture starts with undefined contents. */
function createUninitializedSurface(width, height) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('magenta'));
  return surface;
}

const changeAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);
const makeOffscreen = jest.spyOn(Skia.Surface, 'MakeOffscreen');

selectPlatform('ios');
beforeEach(() => {
  makeOffscreen.mockReset().mockImplementation(createUninitializedSurface);
  loadData
    .mockReset()
    .mockImplementation(async (_asset, decode) => decode(Skia.Data.fromBytes(FONT_BYTES)));
});

test('gives a job a transparent GPU surface', async () => {
  expect(await createImageWorker().run(readEmptySurface, 1)).toEqual(TRANSPARENT_PIXEL);
  expect(makeOffscreen).toHaveBeenCalledTimes(1);
});

test('uses the CPU when the GPU returns no surface', async () => {
  makeOffscreen.mockReturnValue(null);
  expect(await createImageWorker().run(readEmptySurface, 1)).toEqual(TRANSPARENT_PIXEL);
});

test('uses the CPU for a surface that exceeds the texture limit', async () => {
  await createImageWorker().run(readEmptySurface, 16_385);
  expect(makeOffscreen).not.toHaveBeenCalled();
});

test('uses the GPU only while the app is active on iOS', async () => {
  const worker = createImageWorker();
  changeAppState('background');
  await worker.run(readEmptySurface, 1);
  expect(makeOffscreen).not.toHaveBeenCalled();
  changeAppState('active');
  await worker.run(readEmptySurface, 1);
  expect(makeOffscreen).toHaveBeenCalledTimes(1);
});

test('repeats a job on the CPU when iOS revoked the GPU during it', async () => {
  makeOffscreen.mockImplementation((width, height) => {
    changeAppState('background');
    changeAppState('active');
    const surface = createUninitializedSurface(width, height);
    // The discarded commands never reach the surface.
    surface.getCanvas = () => ({ clear() {} });
    return surface;
  });
  expect(await createImageWorker().run(readEmptySurface, 1)).toEqual(TRANSPARENT_PIXEL);
});

test('repeats a job on the CPU when it failed because iOS revoked the GPU', async () => {
  makeOffscreen.mockImplementation((width, height) => {
    changeAppState('background');
    const surface = createUninitializedSurface(width, height);
    surface.makeImageSnapshot = () => ({ width: () => 1, height: () => 1, readPixels: () => null });
    return surface;
  });
  expect(await createImageWorker().run(readEmptySurface, 1)).toEqual(TRANSPARENT_PIXEL);
});

test('rejects with out_of_memory when no surface can be allocated, and runs the next job', async () => {
  const worker = createImageWorker();
  makeOffscreen.mockReturnValue(null);
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await expect(worker.run(readEmptySurface, 1)).rejects.toThrow('[out_of_memory]');
  expect(await worker.run(readEmptySurface, 1)).toEqual(TRANSPARENT_PIXEL);
});

test('loads the fonts once', async () => {
  const worker = createImageWorker();
  const fonts = await worker.loadFonts();
  expect(await worker.loadFonts()).toBe(fonts);
  expect(fonts.provider.countFamilies()).toBe(2);
});

test('loads the fonts again after a failure', async () => {
  const worker = createImageWorker();
  loadData.mockResolvedValueOnce(null);
  await expect(worker.loadFonts()).rejects.toThrow('Cannot decode a bundled font');
  await expect(worker.loadFonts()).resolves.toBeDefined();
});
