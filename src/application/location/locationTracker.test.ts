import exifr from 'exifr';

import { createTestContext, takePhoto } from '@tests/support/testContext';
import { createFix, createPreset } from '@tests/support/watermarkFixtures';

import { updateSettings } from '../preferences';
import { saveActivePreset } from '../watermarkPresets';

const TEN_MINUTES_MS = 600_000;

/** Starts the tracker with a place watermark on. `emitFix` stands for the provider's updates. */
async function startTracking({ placeStyle = 'coords', geocoder = 'success' } = {}) {
  const context = await createTestContext({ location: 'granted', geocoder });
  await saveActivePreset(context, createPreset({ showPlace: true, placeStyle }));
  jest.useFakeTimers();
  const stopProvider = jest.fn();
  const watch = jest
    .spyOn(context.services.location, 'watchPosition')
    .mockResolvedValue(stopProvider);
  const stopWatching = context.locationTracker.startWatching({
    needsPlaceName: placeStyle === 'name',
  });
  const emitFix = (overrides = {}) => watch.mock.lastCall[0](createFix(overrides));
  return { context, emitFix, stopWatching, stopProvider };
}

async function getPlaceAfter(savePromise, durationMs) {
  const onSaved = jest.fn();
  void savePromise.then(onSaved);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onSaved.mock.calls[0]?.[0].watermarkText.place;
}

const readExif = async (context, capture) =>
  exifr.parse(Buffer.from(await context.services.fileStorage.readBytes(capture.localUri)));

afterEach(() => jest.useRealTimers());

test('a fresh fix wins over an older, more accurate one', async () => {
  const { context, emitFix } = await startTracking();
  emitFix({ accuracyMeters: 20, timestampMs: Date.now() - 2000 });
  emitFix({ accuracyMeters: 5, timestampMs: Date.now() - TEN_MINUTES_MS });

  expect(await getPlaceAfter(takePhoto(context), 0)).toBe('41.89021, 12.49223 · ±20 m');
});

test('an old fix alone counts as no fix', async () => {
  const { context, emitFix } = await startTracking();
  emitFix();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(await getPlaceAfter(takePhoto(context), 5000)).toBe('Location unavailable');
});

test('a fix that arrives after the shutter is used', async () => {
  const { context, emitFix } = await startTracking();
  setTimeout(emitFix, 3000);

  expect(await getPlaceAfter(takePhoto(context), 3000)).toMatch('41.89021');
});

test('without a fix, the photo is saved after 5 s', async () => {
  const { context } = await startTracking();

  expect(await getPlaceAfter(takePhoto(context), 5000)).toBe('Location unavailable');
});

test('a geocoder that never settles falls back to coordinates after 5 s', async () => {
  const { context, emitFix } = await startTracking({ placeStyle: 'name', geocoder: 'timeout' });
  setTimeout(emitFix, 2000);

  expect(await getPlaceAfter(takePhoto(context), 5000)).toMatch('41.89021, 12.49223');
});

test('a place name is not reused after moving away from it', async () => {
  const { context, emitFix } = await startTracking({ placeStyle: 'name' });
  emitFix();
  await jest.advanceTimersByTimeAsync(0);
  context.services.environment.scenario.geocoder = 'error';
  emitFix({ latitude: 41.9 });

  expect(await getPlaceAfter(takePhoto(context), 0)).toMatch('41.90000');
});

test('the geocoder is asked once while the phone stays in one spot', async () => {
  const { context, emitFix } = await startTracking({ placeStyle: 'name' });
  const getPlaceName = jest.spyOn(context.services.location, 'getPlaceName');

  emitFix();
  emitFix({ latitude: 41.8903 });

  expect(getPlaceName).toHaveBeenCalledTimes(1);
});

test.each([
  [41.89021, 1],
  [41.9, 2],
])('a new watch at latitude %d brings the geocoder calls to %i', async (latitude, callCount) => {
  const { context, emitFix, stopWatching } = await startTracking({ placeStyle: 'name' });
  const getPlaceName = jest.spyOn(context.services.location, 'getPlaceName');
  emitFix();
  await jest.advanceTimersByTimeAsync(0);
  stopWatching();

  context.locationTracker.startWatching({ needsPlaceName: true });
  emitFix({ latitude });

  expect(await getPlaceAfter(takePhoto(context), 0)).toMatch('Piazza del Colosseo');
  expect(getPlaceName).toHaveBeenCalledTimes(callCount);
});

test('the geocoder is never asked for a stamp with coordinates', async () => {
  const { context, emitFix } = await startTracking();
  const getPlaceName = jest.spyOn(context.services.location, 'getPlaceName');

  emitFix();

  expect(getPlaceName).not.toHaveBeenCalled();
});

test('going to the background saves a waiting photo at once', async () => {
  const { context, stopWatching } = await startTracking();
  const savePromise = takePhoto(context);

  stopWatching();

  expect(await getPlaceAfter(savePromise, 0)).toBe('Location unavailable');
});

test('stopping before the provider has started still ends its updates', async () => {
  const { stopWatching, stopProvider } = await startTracking();

  stopWatching();
  await jest.advanceTimersByTimeAsync(0);

  expect(stopProvider).toHaveBeenCalledTimes(1);
});

test('with Save location off, the coordinates are in the stamp only', async () => {
  const { context, emitFix } = await startTracking();
  emitFix();

  const capture = await takePhoto(context);

  expect(capture).toMatchObject({ latitude: null, longitude: null });
  expect(await readExif(context, capture)).not.toHaveProperty('latitude');
});

test('with Save location on, the row and the EXIF hold the coordinates', async () => {
  const { context, emitFix } = await startTracking();
  await updateSettings(context, { saveLocation: true });
  emitFix({ latitude: -0.5, longitude: -90.25 });

  const capture = await takePhoto(context);

  expect(capture).toMatchObject({ latitude: -0.5, longitude: -90.25 });
  expect(await readExif(context, capture)).toMatchObject({ latitude: -0.5, longitude: -90.25 });
});
