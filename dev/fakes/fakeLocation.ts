import type { LocationProvider } from '@/services/LocationProvider';

import type { FakeEnvironment } from './fakeEnvironment';
import { createFakePermission } from './fakePermission';
import { simulateOutcome } from './scenario';

export function createFakeLocation({ scenario }: FakeEnvironment): LocationProvider {
  return {
    permission: createFakePermission(() => scenario.location),
    async watchPosition(onFix) {
      await simulateOutcome(scenario.location, 'location');
      const emitFix = () =>
        onFix({
          latitude: 41.89021,
          longitude: 12.492231,
          accuracyMeters: 6,
          timestampMs: Date.now() - (scenario.location === 'stale' ? 600_000 : 0),
          isMocked: scenario.location === 'mocked',
        });
      emitFix();
      const timer = setInterval(emitFix, 2000);
      return () => clearInterval(timer);
    },
    async getPlaceName() {
      await simulateOutcome(scenario.geocoder, 'geocoder');
      return 'Piazza del Colosseo, Rome';
    },
  };
}
