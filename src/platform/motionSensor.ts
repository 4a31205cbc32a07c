import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample, MotionSensor } from '@/services/MotionSensor';

const UPDATE_INTERVAL_MS = 30;

type SampleListener = (sample: MotionSample) => void;

function watchDeviceMotion(onSample: SampleListener) {
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  // Android omits each field until its sensor has delivered a first reading.
  return DeviceMotion.addListener((measurement: Partial<DeviceMotionMeasurement>) => {
    const { accelerationIncludingGravity: total, acceleration, rotationRate } = measurement;
    if (!total || !acceleration) return;
    onSample({
      gravity: {
        x: total.x - acceleration.x,
        y: total.y - acceleration.y,
        z: total.z - acceleration.z,
      },
      rotationDegreesPerSecond: rotationRate
        ? Math.hypot(rotationRate.alpha, rotationRate.beta, rotationRate.gamma)
        : null,
    });
  });
}

function watchAccelerometer(onSample: SampleListener) {
  // Readings are in g. Android reports the reaction to gravity, which has the opposite sign.
  const scale = Platform.OS === 'android' ? -DeviceMotion.Gravity : DeviceMotion.Gravity;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  return Accelerometer.addListener(({ x, y, z }) =>
    onSample({
      gravity: { x: x * scale, y: y * scale, z: z * scale },
      rotationDegreesPerSecond: null,
    }),
  );
}

/** `DeviceMotion` needs a gyroscope. A phone without one still gets a level. */
export const motionSensor: MotionSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  subscribe(onSample) {
    let isSubscribed = true;
    let subscription: { remove(): void } | undefined;
    DeviceMotion.isAvailableAsync().then((hasDeviceMotion) => {
      if (!isSubscribed) return;
      subscription = hasDeviceMotion ? watchDeviceMotion(onSample) : watchAccelerometer(onSample);
    });
    return () => {
      isSubscribed = false;
      subscription?.remove();
    };
  },
};
