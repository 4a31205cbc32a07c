import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  watchPositionAsync,
  type LocationGeocodedAddress,
  type LocationOptions,
} from 'expo-location';

import type { LocationProvider } from '@/services/LocationProvider';

import { createExpoPermission } from './createExpoPermission';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // A phone that stands still must keep reporting, or its last fix expires.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks for network location, and declining it would also stop GPS fixes.
  mayShowUserSettingsDialog: false,
};

const PLUS_CODE_PATTERN = /^[0-9A-Z]{4,8}\+[0-9A-Z]{2,3}$/;

function formatPlaceName(address: LocationGeocodedAddress): string | null {
  const { name, street, streetNumber } = address;
  // Android reports a house number or a plus code as the name of an unnamed place.
  const isNamed = name && name !== streetNumber && !PLUS_CODE_PATTERN.test(name);
  const place = isNamed ? name : street && [streetNumber, street].filter(Boolean).join(' ');
  const locality = address.city ?? address.subregion ?? address.region;
  return [...new Set([place, locality])].filter(Boolean).join(', ') || null;
}

export const location: LocationProvider = {
  permission: createExpoPermission(
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
  ),

  async watchPosition(onFix) {
    const subscription = await watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp, mocked }) => {
        // Core Location marks invalid coordinates with a negative accuracy.
        if (coords.accuracy !== null && coords.accuracy < 0) return;
        onFix({
          latitude: coords.latitude,
          longitude: coords.longitude,
          accuracyMeters: coords.accuracy,
          timestampMs: timestamp,
          isMocked: mocked ?? false,
        });
      },
    );
    return () => subscription.remove();
  },

  async getPlaceName({ latitude, longitude }) {
    const [address] = await reverseGeocodeAsync({ latitude, longitude });
    return address ? formatPlaceName(address) : null;
  },
};
