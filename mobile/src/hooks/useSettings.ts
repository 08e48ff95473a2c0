import { useCallback } from 'react';

import type { Settings } from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updateSettings } from '../store/settingsSlice';

export function useSettings(): Settings {
  return useAppSelector(state => state.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  return useCallback(changes => void dispatch(updateSettings(changes)), [dispatch]);
}
