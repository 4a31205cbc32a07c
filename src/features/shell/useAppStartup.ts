import { useEffect, useState } from 'react';

import { createAppContext, type AppContext } from '@/application/appContext';
import { recoverAfterLaunch } from '@/application/recoverAfterLaunch';
import type { Services } from '@/services/Services';
import { useServices } from '@/services/ServicesProvider';

/** A remount, for example after an error, must not start a second launch on the same files. */
const launches = new WeakMap<Services, Promise<AppContext>>();

async function launchApp(services: Services): Promise<AppContext> {
  const context = await createAppContext(services);
  void recoverAfterLaunch(context);
  return context;
}

/** Opens the database and starts recovery, without waiting for the recovery. */
export function useAppStartup(): { context?: AppContext; hasFailed: boolean; retry(): void } {
  const services = useServices();
  const [context, setContext] = useState<AppContext>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const launch = launches.get(services) ?? launchApp(services);
    launches.set(services, launch);
    launch.then(setContext, () => {
      launches.delete(services);
      setHasFailed(true);
    });
  }, [services, hasFailed]);

  return { context, hasFailed, retry: () => setHasFailed(false) };
}
