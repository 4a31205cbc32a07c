import { useEffect } from 'react';

import { needsLocation, needsPlaceName } from '@/application/location/locationAccess';

import { useAppContext } from './AppContextProvider';
import { usePreferences } from './usePreferences';

/** Watches the position while the camera is visible and a location option is on. */
export function useCaptureLocation(isCameraVisible: boolean): void {
  const { locationTracker } = useAppContext();
  const isNeeded = usePreferences(needsLocation) && isCameraVisible;
  const isPlaceNameNeeded = usePreferences(needsPlaceName);
  useEffect(() => {
    if (isNeeded) return locationTracker.startWatching({ needsPlaceName: isPlaceNameNeeded });
  }, [locationTracker, isNeeded, isPlaceNameNeeded]);
}
