import { reverseGeocodeAsync, watchPositionAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  watchPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const COORDINATES = { latitude: -0.5, longitude: 0 };

async function startWatch() {
  const onFix = jest.fn();
  const remove = jest.fn();
  watchPositionAsync.mockResolvedValueOnce({ remove });
  const stop = await location.watchPosition(onFix);
  return { onFix, remove, stop, emit: watchPositionAsync.mock.lastCall[1] };
}

test.each([
  ['iOS', {}, false],
  ['Android', { mocked: true }, true],
])('converts a position from %s', async (_platform, extraFields, isMocked) => {
  const { onFix, emit } = await startWatch();
  emit({ coords: { ...COORDINATES, accuracy: 5, altitude: 3 }, timestamp: 1000, ...extraFields });
  expect(onFix).toHaveBeenCalledWith({
    ...COORDINATES,
    accuracyMeters: 5,
    timestampMs: 1000,
    isMocked,
  });
});

test('ignores a position with a negative accuracy', async () => {
  const { onFix, emit } = await startWatch();
  emit({ coords: { ...COORDINATES, accuracy: -1 }, timestamp: 1000 });
  expect(onFix).not.toHaveBeenCalled();
});

test('removes the subscription when it is stopped', async () => {
  const { remove, stop } = await startWatch();
  stop();
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [{ name: 'Ferry Building', street: 'Pier 1', city: 'Oakland' }, 'Ferry Building, Oakland'],
  [{ name: '12', streetNumber: '12', street: 'Mill Lane', city: 'York' }, '12 Mill Lane, York'],
  [{ name: '9C5X+2F', street: null, city: null, subregion: 'Powys' }, 'Powys'],
  [{ name: 'Singapore', city: 'Singapore' }, 'Singapore'],
  [{ name: null, street: null, city: null, subregion: null, region: null }, null],
  [undefined, null],
])('formats the address %j as %j', async (address, expectedName) => {
  reverseGeocodeAsync.mockResolvedValueOnce(address ? [address] : []);
  expect(await location.getPlaceName(COORDINATES)).toBe(expectedName);
});
