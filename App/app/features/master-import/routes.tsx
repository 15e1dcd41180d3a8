import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { ImportMasterScreen } from './screens/ImportMasterScreen';

export type MasterImportRoutes = {
  ImportMaster: undefined;
};

export const MASTER_IMPORT_SCREENS = (
  <>
    <Stack.Screen
      name="ImportMaster"
      component={ImportMasterScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
