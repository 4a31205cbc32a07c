import { createStore, type StoreApi } from 'zustand/vanilla';

import { rejectAfterTimeout } from '@/domain/async';
import {
  getDistanceMeters,
  isFixFresh,
  LOCATION_TIMEOUT_MS,
  type LocationFix,
  type ResolvedLocation,
} from '@/domain/location';
import type { LocationProvider } from '@/services/LocationProvider';

/** A place name describes the fixes within this distance of the geocoded one. */
const PLACE_RADIUS_METERS = 40;
const GEOCODER_RETRY_MS = 30_000;

export interface LocationState {
  isWatching: boolean;
  fix: LocationFix | null;
  geocoding: { fix: LocationFix; placeName: string | null; isPending: boolean } | null;
}

export interface LocationTracker {
  state: StoreApi<LocationState>;
  /** Watches the position until the returned function is called, which also ends every wait. */
  startWatching(options: { needsPlaceName: boolean }): () => void;
  /** Resolves once there is a fresh fix and the geocoder has answered, or after 5 s. */
  waitForLocation(): Promise<ResolvedLocation | null>;
}

const IDLE_STATE: LocationState = { isWatching: false, fix: null, geocoding: null };

export function getFreshLocation(state: LocationState, nowMs: number): ResolvedLocation | null {
  if (!state.fix || !isFixFresh(state.fix, nowMs)) return null;
  return { fix: state.fix, placeName: state.geocoding?.placeName ?? null };
}

function needsGeocoding({ geocoding }: LocationState, fix: LocationFix): boolean {
  if (!geocoding || getDistanceMeters(geocoding.fix, fix) > PLACE_RADIUS_METERS) return true;
  return !geocoding.placeName && fix.timestampMs - geocoding.fix.timestampMs > GEOCODER_RETRY_MS;
}

export function createLocationTracker(provider: LocationProvider): LocationTracker {
  const state = createStore(() => IDLE_STATE);

  async function geocodeFix(fix: LocationFix): Promise<void> {
    state.setState({ fix, geocoding: { fix, placeName: null, isPending: true } });
    const coordinates = { latitude: fix.latitude, longitude: fix.longitude };
    const placeName = await rejectAfterTimeout(
      provider.getPlaceName(coordinates),
      LOCATION_TIMEOUT_MS,
    ).catch(() => null);
    if (state.getState().geocoding?.fix === fix) {
      state.setState({ geocoding: { fix, placeName, isPending: false } });
    }
  }

  function startWatching({ needsPlaceName }: { needsPlaceName: boolean }): () => void {
    let isStopped = false;
    state.setState({ isWatching: true });
    const watch = provider
      .watchPosition((fix) => {
        if (isStopped || !isFixFresh(fix, Date.now())) return;
        if (needsPlaceName && needsGeocoding(state.getState(), fix)) void geocodeFix(fix);
        else state.setState({ fix });
      })
      .catch(() => {
        if (!isStopped) state.setState({ isWatching: false });
      });

    return () => {
      isStopped = true;
      // Waiting captures take the last fix before it is cleared.
      state.setState({ isWatching: false });
      // The place name stays, so that returning from each Review does not ask the geocoder again.
      state.setState({ fix: null });
      void watch.then((stopWatch) => stopWatch?.());
    };
  }

  function waitForLocation(): Promise<ResolvedLocation | null> {
    return new Promise((resolve) => {
      const finishWait = () => {
        clearTimeout(timer);
        unsubscribe();
        resolve(getFreshLocation(state.getState(), Date.now()));
      };
      const checkState = (current: LocationState) => {
        const isComplete = getFreshLocation(current, Date.now()) && !current.geocoding?.isPending;
        if (isComplete || !current.isWatching) finishWait();
      };
      const timer = setTimeout(finishWait, LOCATION_TIMEOUT_MS);
      const unsubscribe = state.subscribe(checkState);
      checkState(state.getState());
    });
  }

  return { state, startWatching, waitForLocation };
}
