import type { AssetReference, LibraryAsset } from '../domain/assets';
import type { TimeRange, Timestamp } from '../domain/time';
import type { Unsubscribe } from './subscription';

export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'full';

export interface PhotoPermission {
  access: PhotoAccess;
  /** Android can grant the photos and withhold their locations. */
  canReadLocation: boolean;
}

export function canListPhotos({ access }: PhotoPermission): boolean {
  return access === 'full' || access === 'limited';
}

export function isScanBlocked(permission: PhotoPermission): boolean {
  return !canListPhotos(permission) || !permission.canReadLocation;
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Opens the system picker that extends limited access. `subscribe` reports the result. */
  selectMorePhotos(): Promise<void>;
  openSettings(): Promise<void>;
  /** Null for an empty library. */
  getLatestCaptureTime(): Promise<Timestamp | null>;
  /** Every asset in `range`, oldest first. It opens no file, and rejects rather than omit one. */
  listAssets(range: TimeRange): Promise<AssetReference[]>;
  /** Like `listAssets`, with location and size. Android opens each file, so keep `range` short. */
  readAssets(range: TimeRange): Promise<LibraryAsset[]>;
  copyVideo(uri: string, destinationPath: string): Promise<void>;
  saveImage(path: string): Promise<void>;
  /** Calls `listener` when the assets or the permission may have changed. */
  subscribe(listener: () => void): Unsubscribe;
}
