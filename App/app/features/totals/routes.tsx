import type { LocationScope } from '@shelftally/data/locations/locationScope';
import type { Location } from '@shelftally/data/schema';

import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { ItemScreen } from './screens/ItemScreen';
import { ReferenceScreen } from './screens/ReferenceScreen';
import { RenameLocationScreen } from './screens/RenameLocationScreen';
import { SectionScreen } from './screens/SectionScreen';
import { UnpricedItemsScreen } from './screens/UnpricedItemsScreen';

export type TotalsRoutes = {
  /** `itemCode` is a master item's own code. */
  Item: { itemCode: string };
  Reference: Location;
  RenameLocation: LocationScope;
  Section: Location;
  UnpricedItems: undefined;
};

export const TOTALS_SCREENS = (
  <>
    <Stack.Screen name="Item" component={ItemScreen} />
    <Stack.Screen name="Reference" component={ReferenceScreen} />
    <Stack.Screen
      name="RenameLocation"
      component={RenameLocationScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Section" component={SectionScreen} />
    <Stack.Screen name="UnpricedItems" component={UnpricedItemsScreen} />
  </>
);
