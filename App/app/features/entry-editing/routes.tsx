import type { Entry } from '@shelftally/data/schema';

import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { EditEntryScreen } from './screens/EditEntryScreen';

export type EntryEditingRoutes = {
  /** `isPricing` starts in the Price field. */
  EditEntry: { entry: Entry; isPricing?: boolean };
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
