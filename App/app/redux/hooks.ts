import { useCallback, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Like `useAppSelector`, but subscribed only while its screen is focused, so
 * that a hidden screen does no work during a scan. Use it for whatever derives
 * from the entries. `selector` must return the same reference for one state.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (listener: () => void) =>
      isFocused ? store.subscribe(listener) : () => {},
    [isFocused, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () =>
    selector(store.getState()),
  );
}
