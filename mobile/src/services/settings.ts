import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { KeyValueStorage } from '../platform/keyValueStorage';

const STORAGE_KEY = 'settings';

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = (await storage.getItem(STORAGE_KEY)) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<Settings>) };
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
