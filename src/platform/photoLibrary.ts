import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/services/PhotoLibrary';

import { createExpoPermission } from './createExpoPermission';
import { runWrite } from './storageErrors';

const ADD_ONLY = true;

/** `PHPhotosError.userCancelled` on iOS; a declined prompt or missing permission on Android. */
const REFUSAL_PATTERN = /PHPhotosErrorDomain\D+3072|didn't grant|Missing WRITE_EXTERNAL_STORAGE/;

/**
 * iOS needs full access: with limited access it skips the assets that are hidden from the app, and
 * reports success. Android asks for each deletion itself.
 */
async function requestDeleteAccess(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  return (await requestPermissionsAsync(!ADD_ONLY)).accessPrivileges === 'all';
}

export const photoLibrary: PhotoLibrary = {
  permission: createExpoPermission(
    () => getPermissionsAsync(ADD_ONLY, []),
    () => requestPermissionsAsync(ADD_ONLY, []),
  ),

  supportsMotionPhoto: Platform.OS === 'android',

  addAsset: (fileUri) => runWrite(async () => (await Asset.create(fileUri)).id),

  async deleteAssets(assetIds) {
    if (assetIds.length === 0) return 'deleted';
    if (!(await requestDeleteAccess())) return 'refused';
    try {
      await Asset.delete(assetIds.map((id) => new Asset(id)));
      return 'deleted';
    } catch (error) {
      if (REFUSAL_PATTERN.test(String(error))) return 'refused';
      throw error;
    }
  },
};
