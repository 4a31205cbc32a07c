import type { MotionSample, MotionSensor } from '@/services/MotionSensor';

import type { FakeEnvironment } from './fakeEnvironment';
import type { Scenario } from './scenario';

const GRAVITY = 9.81;

function createSample(motion: Scenario['motion']): MotionSample {
  const tiltRadians = motion === 'tilted' ? (5 * Math.PI) / 180 : 0;
  const upright = { x: GRAVITY * Math.sin(tiltRadians), y: -GRAVITY * Math.cos(tiltRadians), z: 0 };
  return {
    gravity: motion === 'flat' ? { x: 0, y: 0, z: -GRAVITY } : upright,
    rotationDegreesPerSecond: motion === 'shaking' ? 90 : 0.5,
  };
}

export function createFakeMotionSensor({ scenario }: FakeEnvironment): MotionSensor {
  return {
    isAvailable: async () => scenario.motion !== 'unsupported',
    subscribe(onSample) {
      const timer = setInterval(() => {
        if (scenario.motion !== 'unsupported') onSample(createSample(scenario.motion));
      }, 33);
      return () => clearInterval(timer);
    },
  };
}
