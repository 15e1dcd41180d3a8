import { Stack } from '@app/navigation/stack';

import { ShelfCheckScreen } from './screens/ShelfCheckScreen';

export type ShelfCheckRoutes = {
  ShelfCheck: undefined;
};

export const SHELF_CHECK_SCREENS = (
  <>
    <Stack.Screen name="ShelfCheck" component={ShelfCheckScreen} />
  </>
);
