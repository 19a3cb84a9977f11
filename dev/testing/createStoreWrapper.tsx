import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from '../../src/store';

/** The `wrapper` with which `render` and `renderHook` test a data hook without the app's screens. */
export function createStoreWrapper(store: AppStore) {
  return function StoreWrapper({ children }: { children: ReactNode }) {
    return <Provider store={store}>{children}</Provider>;
  };
}
