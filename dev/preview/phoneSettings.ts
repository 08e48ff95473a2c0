import { useSyncExternalStore } from 'react';

import { createListeners } from '../fakes/listeners';
import { LOOPBACK_ADDRESS } from '../fakes/network';
import type { PermissionName } from '../fakes/photoLibrary';
import { type PhoneSettings, SETTINGS_STORAGE_KEY } from './controls';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  undetermined: 'Not asked yet',
  full: 'All photos',
  limited: 'Selected photos',
  locationWithheld: 'Photos without location',
  denied: 'No access',
};

const DEFAULT_SETTINGS: PhoneSettings = {
  permission: 'undetermined',
  permissionResponse: 'full',
  selectedAssetIds: null,
  removedAssetIds: [],
  isOffline: false,
  hasWifi: true,
  wifiAddress: LOOPBACK_ADDRESS,
  hasCastDevice: false,
  isDatabaseSaved: true,
  databaseFault: 'none',
  libraryFault: 'none',
  screenSize: 'medium',
  fontScale: 1,
  hasScreenKeyboard: false,
};

const listeners = createListeners();
let settings = readSettings();

// The panel and the app run in two windows, which share the settings through localStorage.
window.addEventListener('storage', event => {
  if (event.key !== SETTINGS_STORAGE_KEY) return;
  settings = readSettings();
  listeners.emit();
});

function readSettings(): PhoneSettings {
  const json = localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<PhoneSettings>) };
}

export const subscribeToSettings = listeners.subscribe;

export function getSettings(): PhoneSettings {
  return settings;
}

export function updateSettings(change: Partial<PhoneSettings>): void {
  settings = { ...settings, ...change };
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  listeners.emit();
}

export function usePhoneSettings(): PhoneSettings {
  return useSyncExternalStore(subscribeToSettings, getSettings);
}
