import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncState } from '../domain/sync/syncState';

const initialState: SyncState = {
  isRunning: false,
  progress: null,
  pendingCount: 0,
  errorMessage: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState: (state, action: PayloadAction<Partial<SyncState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSyncState } = syncSlice.actions;

export const requestSync = createAction('sync/requestSync');
