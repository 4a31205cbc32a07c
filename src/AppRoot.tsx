import { ExpoRoot } from 'expo-router';

import type { Services } from './services/Services';
import { ServicesProvider } from './services/ServicesProvider';

const routes = require.context('../app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
