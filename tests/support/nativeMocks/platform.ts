import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

/** Sets `Platform.OS` for each test of the enclosing `describe`. The mocks read it too. */
export function selectPlatform(platform) {
  let replacedProperty;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacedProperty.restore());
}

export const isIos = () => Platform.OS === 'ios';

/** Returns an Expo `PermissionResponse`. */
export function createPermissionResponse(status, canAskAgain = true) {
  return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
}
