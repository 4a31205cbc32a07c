import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { motionSensor } from './motionSensor';

jest.mock('expo-sensors', () => {
  const createSensor = () => {
    const listeners = new Set();
    return {
      listeners,
      Gravity: 9.80665,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emit: (measurement) => listeners.forEach((listener) => listener(measurement)),
    };
  };
  return { Accelerometer: createSensor(), DeviceMotion: createSensor() };
});

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function collectSamples(sensor, measurement) {
  const samples = [];
  const unsubscribe = motionSensor.subscribe((sample) => samples.push(sample));
  await flushPromises();
  sensor.emit(measurement);
  unsubscribe();
  return samples;
}

test('gravity excludes the movement of the hand', async () => {
  const samples = await collectSamples(DeviceMotion, {
    accelerationIncludingGravity: { x: 2, y: -9.8, z: 1 },
    acceleration: { x: 2, y: 0, z: 1 },
    rotationRate: { alpha: 3, beta: -4, gamma: 12 },
  });

  expect(samples).toEqual([{ gravity: { x: 0, y: -9.8, z: 0 }, rotationDegreesPerSecond: 13 }]);
  expect(DeviceMotion.listeners.size).toBe(0);
});

test("Android's first events, which lack readings, are skipped", async () => {
  expect(await collectSamples(DeviceMotion, { interval: 30, orientation: 0 })).toEqual([]);
});

test.each([
  ['android', 1],
  ['ios', -1],
])('without a gyroscope an upright %s phone reads y = −9.8', async (platform, y) => {
  jest.replaceProperty(Platform, 'OS', platform);
  DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);

  const [sample] = await collectSamples(Accelerometer, { x: 0, y, z: 0 });

  expect(sample.gravity.y).toBeCloseTo(-9.81);
  expect(sample.rotationDegreesPerSecond).toBeNull();
});

test('an immediate unsubscribe starts no sensor', async () => {
  motionSensor.subscribe(jest.fn())();
  await flushPromises();

  expect(DeviceMotion.listeners.size).toBe(0);
});
