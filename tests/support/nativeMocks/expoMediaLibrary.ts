import { createPermissionResponse, isIos } from './platform';

/** `addAccess` and `readAccess` are the current statuses. The user accepts or declines prompts. */
export const library = {};

export function resetLibrary() {
  Object.assign(library, {
    assetIds: [],
    addAccess: 'undetermined',
    readAccess: 'undetermined',
    acceptsPermission: true,
    acceptsDeletion: true,
    /** With `limited`, iOS hides the assets that were added before access was granted. */
    accessPrivileges: 'all',
  });
}
resetLibrary();

const getAccessKey = (writeOnly) => (writeOnly ? 'addAccess' : 'readAccess');

export async function getPermissionsAsync(writeOnly = false) {
  const status = library[getAccessKey(writeOnly)];
  // iOS prompts once. Android prompts again after the first denial.
  return {
    ...createPermissionResponse(status, !isIos() || status !== 'denied'),
    accessPrivileges: status === 'granted' ? library.accessPrivileges : 'none',
  };
}

export async function requestPermissionsAsync(writeOnly = false) {
  library[getAccessKey(writeOnly)] = library.acceptsPermission ? 'granted' : 'denied';
  return getPermissionsAsync(writeOnly);
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  static async create() {
    if (library.addAccess !== 'granted') throw new Error('Unable to grant permissions');
    const prefix = isIos() ? 'ph://' : 'content://media/external/images/media/';
    const asset = new Asset(`${prefix}${library.assetIds.length}`);
    library.assetIds.push(asset.id);
    return asset;
  }

  static async delete(assets) {
    if (isIos() && library.readAccess !== 'granted') throw new Error('Unable to grant permissions');
    if (library.accessPrivileges === 'limited') return;
    if (!library.acceptsDeletion) {
      throw new Error(
        isIos()
          ? 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)'
          : "User didn't grant write permission to requested files.",
      );
    }
    library.assetIds = library.assetIds.filter((id) => !assets.some((asset) => asset.id === id));
  }
}
