import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { addListeners } from './features/listeners';
import { createRootReducer } from './features/rootReducer';
import type { Account } from './features/session/account';
import { createSessionClient } from './features/session/createSessionClient';
import { restoreSession } from './features/session/sessionThunks';
import type { Services } from './platform/services';
import { api, type ApiExtra } from './services/api';

interface ThunkExtra extends ApiExtra {
  /** The accounts that have signed in since the launch, by `getAccountKey`. */
  accounts: Map<string, Account>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;

/** Resolves once the saved state is restored. It opens no connection; `startSync` does that. */
export async function createStore(services: Services) {
  const extra: ThunkExtra = {
    services,
    accounts: new Map(),
    getApiClient: () => store.dispatch(createSessionClient()),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks walk the whole state on every action, which a large cart slows.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
  return store;
}

const sharedStores = new WeakMap<Services, Promise<AppStore>>();

/**
 * Android runs the headless task in the same JavaScript runtime as the screens. They must share one
 * store, because two would overwrite each other's saved records.
 */
export function getSharedStore(services: Services): Promise<AppStore> {
  const store =
    sharedStores.get(services) ??
    createStore(services).catch((error: unknown) => {
      sharedStores.delete(services);
      throw error;
    });
  sharedStores.set(services, store);
  return store;
}
