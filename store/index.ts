import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services';
import { accountReducers } from '@/store/account/reducers';
import { clockReducer } from '@/store/clock';
import { overlaysReducer } from '@/store/overlays';
import { loadStoredState } from '@/store/persistence/load';
import { storageStatusReducer } from '@/store/persistence/status';
import { startStorageWriter } from '@/store/persistence/writer';
import { playReducers } from '@/store/play/reducers';
import { preferencesReducer } from '@/store/preferences';
import { recordsReducer } from '@/store/records/slice';
import { spellFiltersReducer } from '@/store/spell-filters';

const rootReducer = combineReducers({
  records: recordsReducer,
  preferences: preferencesReducer,
  clock: clockReducer,
  storageStatus: storageStatusReducer,
  overlays: overlaysReducer,
  spellFilters: spellFiltersReducer,
  ...accountReducers,
  ...playReducers,
});

export interface ThunkServices extends Services {
  /** Resolves to whether every change so far has reached device storage. */
  flushWrites: () => Promise<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Creates the store from what is on the device, and keeps the device up to date from then on. */
export async function openStore(services: Services): Promise<AppStore> {
  const extraArgument: ThunkServices = { ...services, flushWrites: () => flushWrites() };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await loadStoredState(services),
    // Both development checks walk the whole state on each action, which takes many frames with a large library.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  const flushWrites = startStorageWriter(store, services);
  return store;
}
