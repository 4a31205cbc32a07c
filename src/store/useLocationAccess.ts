import { requestLocationAccess } from '@/application/location/locationAccess';

import { useAppContext } from './AppContextProvider';
import { showToast } from './toastStore';

/**
 * Returns the function to call before a location option is switched on. It resolves whether
 * access is granted, and otherwise tells the user why `optionName` stays off.
 */
export function useLocationAccess(optionName: string): () => Promise<boolean> {
  const context = useAppContext();
  return async () => {
    const isGranted = await requestLocationAccess(context).catch(() => false);
    if (!isGranted) {
      showToast({
        message: `${optionName} stays off because location access wasn’t allowed.`,
        action: { label: 'Settings', onPress: context.services.system.openSettings },
      });
    }
    return isGranted;
  };
}
