import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { SendInventoryScreen } from './screens/SendInventoryScreen';

export type CrewRoutes = {
  SendInventory: undefined;
};

export const CREW_SCREENS = (
  <>
    <Stack.Screen
      name="SendInventory"
      component={SendInventoryScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
