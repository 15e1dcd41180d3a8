import { Stack } from '@app/navigation/stack';

import { UnlockScreen } from './screens/UnlockScreen';

export type LicenceRoutes = {
  Unlock: undefined;
};

export const LICENCE_SCREENS = (
  <>
    <Stack.Screen name="Unlock" component={UnlockScreen} />
  </>
);
