import type { MotionSample, MotionSensor } from '@/services/MotionSensor';

import type { FakeEnvironment } from './fakeEnvironment';
import type { Scenario } from './scenario';

const GRAVITY = 9.81;
const TILT_DEGREES: Partial<Record<Scenario['motion'], number>> = {
  tilted: 5,
  flatTilted: 5,
  landscape: -90,
};

function createSample(motion: Scenario['motion']): MotionSample {
  const tiltRadians = ((TILT_DEGREES[motion] ?? 0) * Math.PI) / 180;
  const x = GRAVITY * Math.sin(tiltRadians);
  const downward = -GRAVITY * Math.cos(tiltRadians);
  const isFlat = motion === 'flat' || motion === 'flatTilted';
  return {
    gravity: isFlat ? { x, y: 0, z: downward } : { x, y: downward, z: 0 },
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
