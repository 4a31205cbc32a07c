import type { Coordinates, LocationFix } from '@/domain/location';

import type { Permission } from './Permission';

export interface LocationProvider {
  permission: Permission;
  /** Resolves with the function that stops the updates. A fix can be old. */
  watchPosition(onFix: (fix: LocationFix) => void): Promise<() => void>;
  /** Asks the system geocoder. Can reject, or never settle. */
  getPlaceName(coordinates: Coordinates): Promise<string | null>;
}
