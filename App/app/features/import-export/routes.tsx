import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { DeleteInventoryScreen } from './screens/DeleteInventoryScreen';
import { ExportInventoryScreen } from './screens/ExportInventoryScreen';

export type ImportExportRoutes = {
  DeleteInventory: undefined;
  ExportInventory: undefined;
};

export const IMPORT_EXPORT_SCREENS = (
  <>
    <Stack.Screen name="DeleteInventory" component={DeleteInventoryScreen} />
    <Stack.Screen
      name="ExportInventory"
      component={ExportInventoryScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
