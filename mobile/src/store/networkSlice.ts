import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NetworkStatus } from '../platform/network';

const initialState: NetworkStatus = { isOnline: true, wifiAddress: null };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    setNetworkStatus: (_status, action: PayloadAction<NetworkStatus>) => action.payload,
  },
});

export const { setNetworkStatus } = networkSlice.actions;
