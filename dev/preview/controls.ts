import type { FakeCast } from '../fakes/cast';
import type { FakeClipboard } from '../fakes/clipboard';
import type { PermissionName } from '../fakes/photoLibrary';
import type { FakeWakeLock } from '../fakes/wakeLock';
import type { ScreenSizeName } from './screenSizes';

export const SETTINGS_STORAGE_KEY = 'phoneSettings';

/** A stalled call waits until the fault is cleared. */
export type AdapterFault = 'none' | 'slow' | 'stalled' | 'failing';

/** The state of the simulated phone, outside the app. */
export interface PhoneSettings {
  permission: PermissionName;
  /** The user's answer when the app requests photo access. */
  permissionResponse: PermissionName;
  /** The assets that limited access shows. Null selects the newer half. */
  selectedAssetIds: string[] | null;
  removedAssetIds: string[];
  isOffline: boolean;
  hasWifi: boolean;
  /** The phone's address while `hasWifi` is true. */
  wifiAddress: string;
  hasCastDevice: boolean;
  /** Saving copies the whole database after every write, which distorts timings. */
  isDatabaseSaved: boolean;
  databaseFault: AdapterFault;
  /** Affects listing and reading assets, not the permission or the images. */
  libraryFault: AdapterFault;
  screenSize: ScreenSizeName;
  /** The system's text size, as a multiple of the default. */
  fontScale: number;
  hasScreenKeyboard: boolean;
}

export interface PhoneControls {
  /** Resolves when the adapters have applied the change. */
  updateSettings(change: Partial<PhoneSettings>): Promise<void>;
  reloadLibrary(): Promise<void>;
  cast: FakeCast;
  clipboard: FakeClipboard;
  wakeLock: FakeWakeLock;
}

declare global {
  interface Window {
    /** For Playwright and the browser console. It is set before the app renders. */
    phone: PhoneControls;
  }
}
