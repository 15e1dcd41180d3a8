import { Stack } from '@app/navigation/stack';

import { ScannerTestScreen } from './screens/ScannerTestScreen';

export type ScannerTestRoutes = {
  ScannerTest: undefined;
};

export const SCANNER_TEST_SCREENS = (
  <>
    <Stack.Screen name="ScannerTest" component={ScannerTestScreen} />
  </>
);
