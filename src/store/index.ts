import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/storage';

import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { syncStatusSlice } from './syncStatus';

const reducer = combineSlices(sessionSlice, settingsSlice, syncStatusSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

async function loadSlice<State>(
  storage: KeyValueStorage,
  slice: { name: string; getInitialState(): State },
): Promise<State> {
  const storedState = JSON.parse((await storage.getItem(slice.name)) ?? '{}') as Partial<State>;
  return { ...slice.getInitialState(), ...storedState };
}

/** Restores the session and the settings, and saves them again whenever they change. */
export async function createStore({
  secureStorage,
  settingsStorage,
  crashReporter,
}: Services): Promise<AppStore> {
  const store = configureStore({
    reducer,
    preloadedState: {
      session: await loadSlice(secureStorage, sessionSlice),
      settings: await loadSlice(settingsStorage, settingsSlice),
    },
  });

  function persistSlice(storage: KeyValueStorage, name: keyof AppState): void {
    let savedState = store.getState()[name];
    store.subscribe(() => {
      if (store.getState()[name] === savedState) return;
      savedState = store.getState()[name];
      storage.setItem(name, JSON.stringify(savedState)).catch(crashReporter.reportError);
    });
  }
  persistSlice(secureStorage, sessionSlice.name);
  persistSlice(settingsStorage, settingsSlice.name);
  return store;
}
