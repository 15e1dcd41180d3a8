import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { CurrencyScreen } from './screens/CurrencyScreen';
import { LanguageScreen } from './screens/LanguageScreen';

export type RegionRoutes = {
  Currency: undefined;
  Language: undefined;
};

export const REGION_SCREENS = (
  <>
    <Stack.Screen
      name="Currency"
      component={CurrencyScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Language" component={LanguageScreen} />
  </>
);
