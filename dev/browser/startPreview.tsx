import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { scenarioSchema } from '@dev/fakes/scenario';
import { seedSampleData } from '@dev/sampleData/seedSampleData';

import { createBrowserServices } from './createBrowserServices';

/** Starts the app on fakes. The query string selects the scenario, as in `?camera=denied`. */
export async function startPreview(): Promise<void> {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const services = await createBrowserServices(scenarioSchema.parse({}));
  const scenario = scenarioSchema.parse(query);
  await seedSampleData(services, scenario.seed);
  Object.assign(services.environment.scenario, scenario);

  // End-to-end tests inspect the fakes and change their outcomes through this.
  Object.assign(window, { jotlensServices: services });
  registerRootComponent(() => <AppRoot services={services} />);
}
