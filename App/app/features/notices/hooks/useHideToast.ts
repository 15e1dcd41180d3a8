import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useAppDispatch } from '@app/redux/hooks';

import { setToastHidden } from '../slice';

/** Hides the toast while the screen has the focus. The toast's timeout keeps running. */
export function useHideToast(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(setToastHidden(true));
      return () => dispatch(setToastHidden(false));
    }, [dispatch]),
  );
}
