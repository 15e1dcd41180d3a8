import type { Entry } from '@shelftally/data/schema';

import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { EditEntryScreen } from './screens/EditEntryScreen';

export type EntryEditingRoutes = {
  EditEntry: { entry: Entry };
};

export const ENTRY_EDITING_SCREENS = (
  <>
    <Stack.Screen
      name="EditEntry"
      component={EditEntryScreen}
      options={MODAL_OPTIONS}
    />
  </>
);
