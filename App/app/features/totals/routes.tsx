import type { LocationScope } from '@shelftally/data/locations/locationScope';
import type { Location } from '@shelftally/data/schema';

import { MODAL_OPTIONS, Stack } from '@app/navigation/stack';

import { ItemLocationsScreen } from './screens/ItemLocationsScreen';
import { RenameLocationScreen } from './screens/RenameLocationScreen';
import { SectionScreen } from './screens/SectionScreen';

export type TotalsRoutes = {
  ItemLocations: { itemCode: string };
  RenameLocation: LocationScope;
  Section: Location;
};

export const TOTALS_SCREENS = (
  <>
    <Stack.Screen name="ItemLocations" component={ItemLocationsScreen} />
    <Stack.Screen
      name="RenameLocation"
      component={RenameLocationScreen}
      options={MODAL_OPTIONS}
    />
    <Stack.Screen name="Section" component={SectionScreen} />
  </>
);
