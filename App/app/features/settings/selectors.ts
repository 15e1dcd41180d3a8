import type { Settings } from '@shelftally/data/schema';

import type { RootState } from '@app/redux/store';

export function selectSettings(state: RootState): Settings {
  return state.settings.values;
}

export function selectCurrency(state: RootState): Settings['currency'] {
  return selectSettings(state).currency;
}
