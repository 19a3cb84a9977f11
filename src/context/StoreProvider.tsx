import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { foregroundChanged } from '../features/connectivity/connectivitySlice';
import { startSync } from '../features/sync/startSync';
import type { Services } from '../platform/services';
import { getSharedStore, type AppStore } from '../store';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

function startSyncWithAppState(store: AppStore): () => void {
  // iOS reports 'inactive' behind a system sheet or a permission prompt; that is not a pause.
  const reportAppState = () =>
    store.dispatch(foregroundChanged(AppState.currentState !== 'background'));
  reportAppState();
  const subscription = AppState.addEventListener('change', reportAppState);
  const stopSync = startSync(store);
  return () => {
    subscription.remove();
    stopSync();
  };
}

/** Renders its children once the saved state is restored, and keeps that state in sync. */
export function StoreProvider({ services, children }: StoreProviderProps) {
  const [{ store, error }, setResult] = useState<{ store?: AppStore; error?: unknown }>({});

  useEffect(() => {
    getSharedStore(services).then(
      restoredStore => setResult({ store: restoredStore }),
      (restoreError: unknown) => setResult({ error: restoreError }),
    );
  }, [services]);

  useEffect(() => store && startSyncWithAppState(store), [store]);

  if (error !== undefined) {
    throw error;
  }
  return store ? <Provider store={store}>{children}</Provider> : null;
}
