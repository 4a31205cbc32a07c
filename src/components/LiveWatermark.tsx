import { useState } from 'react';
import { useStore } from 'zustand';

import { getFreshLocation } from '@/application/location/locationTracker';
import { getAppliedPreset } from '@/application/preferences';
import { createWatermark } from '@/domain/watermark';
import type { InterfaceRotation } from '@/services/Camera';
import { useAppContext } from '@/store/AppContextProvider';
import { useCurrentTime } from '@/store/useCurrentTime';
import { usePreferences } from '@/store/usePreferences';

import { WatermarkOverlay } from './WatermarkOverlay';

/** The watermark that a capture would get now. Renders nothing while the watermark is off. */
export function LiveWatermark(props: { isRunning: boolean; rotation: InterfaceRotation }) {
  const preset = usePreferences(getAppliedPreset);
  const time = useCurrentTime(props.isRunning && preset !== null);
  const liveState = useStore(useAppContext().locationTracker.state);
  const [locationState, setLocationState] = useState(liveState);
  // A video keeps the location of its start, once that is resolved.
  const isLocationFrozen =
    !props.isRunning &&
    getFreshLocation(locationState, time.epochMs) !== null &&
    !locationState.geocoding?.isPending;
  if (!isLocationFrozen && locationState !== liveState) setLocationState(liveState);
  const location =
    getFreshLocation(locationState, time.epochMs) ??
    (locationState.isWatching ? 'searching' : null);
  const watermark = preset && createWatermark(preset, time, location);
  return watermark && <WatermarkOverlay watermark={watermark} rotation={props.rotation} />;
}
