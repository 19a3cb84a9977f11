import type { Unsubscribe } from '../../platform/subscription';
import type { AppStore, RootState } from '../../store';

/**
 * Runs `effect` now and whenever the selected value changes, as `useEffect` does. The function that
 * it returns, if any, is called before the next run and on unsubscribing.
 */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let value = select(store.getState());
  let cleanUp = effect(value);

  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      cleanUp?.();
      cleanUp = effect(value);
    }
  });

  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
