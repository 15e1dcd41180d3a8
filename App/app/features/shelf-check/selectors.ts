import type { ShelfCheckState } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import type { RootState } from '@app/redux/store';

export function selectShelfCheckState(state: RootState): ShelfCheckState {
  return state.shelfCheck;
}
