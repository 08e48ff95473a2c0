import {
  type Action,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { getSession } from '../services/account/session';
import type { ServiceContext } from '../services/context';
import { loadSettings, saveSettings } from '../services/settings';
import { baseApi } from './baseApi';
import { networkSlice } from './networkSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice, updateSettings } from './settingsSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(baseApi, networkSlice, sessionSlice, settingsSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;
export type AppStore = { dispatch: ListenerDispatch & AppDispatch } & Store<RootState>;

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
