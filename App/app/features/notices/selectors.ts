import type { RootState } from '@app/redux/store';

import type { Notice } from './slice';

export function selectLatestNotice(state: RootState): Notice | null {
  return state.notices.latestNotice;
}

export function selectIsToastHidden(state: RootState): boolean {
  return state.notices.isToastHidden;
}
