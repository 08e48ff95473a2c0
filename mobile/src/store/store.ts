import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { getSession } from '../services/account/session';
import type { ServiceContext } from '../services/context';
import { loadSettings, saveSettings } from '../services/settings';
import { baseApi } from './baseApi';
import { networkSlice } from './networkSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice, updateSettings } from './settingsSlice';

const rootReducer = combineSlices(baseApi, networkSlice, sessionSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export async function createAppStore(context: ServiceContext): Promise<AppStore> {
  const { network, storage } = context.device;

  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    actionCreator: updateSettings,
    effect: (_action, store) => saveSettings(storage, store.getState().settings),
  });

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      network: await network.getStatus(),
      session: await getSession(context.database),
      settings: await loadSettings(storage),
    },
    middleware: getDefaultMiddleware =>
      // Both development checks walk every cached photo on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
}
