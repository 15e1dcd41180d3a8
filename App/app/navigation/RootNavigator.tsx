import { type ReactElement, useMemo } from 'react';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';

import { CrewProvider } from '@app/features/crew/components/CrewProvider';
import { CREW_SCREENS } from '@app/features/crew/routes';
import { DEPARTMENTS_SCREENS } from '@app/features/departments/routes';
import { ENTRY_EDITING_SCREENS } from '@app/features/entry-editing/routes';
import { IMPORT_EXPORT_SCREENS } from '@app/features/import-export/routes';
import { INVENTORY_SCREENS } from '@app/features/inventory/routes';
import { LICENCE_SCREENS } from '@app/features/licence/routes';
import { MASTER_IMPORT_SCREENS } from '@app/features/master-import/routes';
import { REGION_SCREENS } from '@app/features/region/routes';
import { SCANNER_TEST_SCREENS } from '@app/features/scanner-test/routes';
import { SETTINGS_SCREENS } from '@app/features/settings/routes';
import { SHELF_CHECK_SCREENS } from '@app/features/shelf-check/routes';
import { TOTALS_SCREENS } from '@app/features/totals/routes';
import { useIsDark, useThemeColors } from '@app/theme/colors';

import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <CrewProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {CREW_SCREENS}
          {DEPARTMENTS_SCREENS}
          {ENTRY_EDITING_SCREENS}
          {IMPORT_EXPORT_SCREENS}
          {INVENTORY_SCREENS}
          {LICENCE_SCREENS}
          {MASTER_IMPORT_SCREENS}
          {REGION_SCREENS}
          {SCANNER_TEST_SCREENS}
          {SETTINGS_SCREENS}
          {SHELF_CHECK_SCREENS}
          {TOTALS_SCREENS}
        </Stack.Navigator>
      </CrewProvider>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const isDark = useIsDark();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.tint,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.red,
      },
    }),
    [colors, isDark],
  );
}
