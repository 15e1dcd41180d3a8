import { act } from '@testing-library/react-native';

import { createEntry } from '@shelftally/data/test/factories';

import { advanceTime } from '../../../test/screenHelpers';

/** The entry that the routes' parameters name. */
export const ENTRY = createEntry();
export const LOCATION = { area: ENTRY.area, section: ENTRY.section };

/** A route that has parameters needs a row here. */
const ROUTE_PARAMS = {
  EditDepartment: { editedNumber: null },
  EditEntry: { entry: ENTRY },
  Item: { itemCode: ENTRY.code },
  Reference: LOCATION,
  RenameLocation: LOCATION,
  Section: LOCATION,
};

export async function openRoute(
  navigationRef,
  name,
  params = ROUTE_PARAMS[name],
) {
  await act(() => navigationRef.resetRoot({ routes: [{ name, params }] }));
  await advanceTime(0);
}

/** Opens every tab and stack route, and resolves to the results of `inspectScreen` by route name. */
export async function walkRoutes(navigationRef, inspectScreen) {
  const { routeNames, routes } = navigationRef.getRootState();
  const destinations = [
    ...routes[0].state.routeNames.map(name => ['Tabs', { screen: name }]),
    ...routeNames.filter(name => name !== 'Tabs').map(name => [name]),
  ];
  const results = {};
  for (const [index, destination] of destinations.entries()) {
    await openRoute(navigationRef, ...destination);
    results[navigationRef.getCurrentRoute().name] = await inspectScreen(index);
  }
  return results;
}
