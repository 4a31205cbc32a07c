import { createAppContext, type AppContext } from '@/application/appContext';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment';

type Seed = (context: AppContext, environment: FakeEnvironment) => Promise<void>;

const seedModules = require.context('./seeds', false, /\.ts$/);
const SAMPLE_SEEDS = ['captures', 'codes', 'documents'];

/**
 * Runs `seedData` of the files in `seeds/` that `seedList` names, separated by commas.
 * `sample` stands for the usual set, and `none` for a fresh install.
 */
export async function seedSampleData(services: FakeServices, seedList: string): Promise<void> {
  const names = seedList.split(',').flatMap((name) => (name === 'sample' ? SAMPLE_SEEDS : [name]));
  const context = await createAppContext(services);
  for (const key of seedModules.keys()) {
    if (!names.some((name) => key === `./${name}.ts`)) continue;
    await seedModules<{ seedData: Seed }>(key).seedData(context, services.environment);
  }
}
