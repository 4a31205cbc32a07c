import type { Permission } from './Permission';

export interface PhotoLibrary {
  /** Add-only access. */
  permission: Permission;
  /** Whether the library plays a Motion Photo 1.0 file. */
  supportsMotionPhoto: boolean;
  /** Copies the file into the library and returns its asset id. */
  addAsset(fileUri: string): Promise<string>;
  /** May prompt. Resolves `refused` when the user or the system declines. */
  deleteAssets(assetIds: string[]): Promise<'deleted' | 'refused'>;
}
