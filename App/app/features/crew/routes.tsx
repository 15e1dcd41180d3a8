import type { PairingCode } from '@shelftally/data/pairing/pairingCode';

import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { CrewScreen } from './screens/CrewScreen';
import { PairDeviceScreen } from './screens/PairDeviceScreen';
import { SendInventoryScreen } from './screens/SendInventoryScreen';

export type CrewRoutes = {
  Crew: undefined;
  PairDevice: { pairingCode: PairingCode } | undefined;
  SendInventory: undefined;
};

export const CREW_SCREENS = (
  <>
    <Stack.Screen name="Crew" component={CrewScreen} />
    <Stack.Screen
      name="PairDevice"
      component={PairDeviceScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen
      name="SendInventory"
      component={SendInventoryScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
