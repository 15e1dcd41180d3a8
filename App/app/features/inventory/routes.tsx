import { Stack } from '@app/navigation/stack';

import { KeypadHelpScreen } from './screens/KeypadHelpScreen';
import { RejectedScansScreen } from './screens/RejectedScansScreen';

export type InventoryRoutes = {
  KeypadHelp: undefined;
  RejectedScans: undefined;
};

export const INVENTORY_SCREENS = (
  <>
    <Stack.Screen name="KeypadHelp" component={KeypadHelpScreen} />
    <Stack.Screen name="RejectedScans" component={RejectedScansScreen} />
  </>
);
