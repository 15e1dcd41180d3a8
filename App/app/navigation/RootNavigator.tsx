import { type ReactElement, useMemo } from 'react';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ExportInventoryScreen } from '@app/features/import-export/screens/ExportInventoryScreen';
import { SendInventoryScreen } from '@app/features/import-export/screens/SendInventoryScreen';
import { DeleteInventoryScreen } from '@app/features/inventory/screens/DeleteInventoryScreen';
import { EditEntryScreen } from '@app/features/inventory/screens/EditEntryScreen';
import { RejectedScansScreen } from '@app/features/inventory/screens/RejectedScansScreen';
import { ImportMasterScreen } from '@app/features/item-master/screens/ImportMasterScreen';
import { UnlockScreen } from '@app/features/licence/screens/UnlockScreen';
import { AboutScreen } from '@app/features/settings/screens/AboutScreen';
import { KeypadHelpScreen } from '@app/features/settings/screens/KeypadHelpScreen';
import { LabelPatternsScreen } from '@app/features/settings/screens/LabelPatternsScreen';
import { ScannerTestScreen } from '@app/features/settings/screens/ScannerTestScreen';
import { ShelfCheckScreen } from '@app/features/shelf-check/screens/ShelfCheckScreen';
import { ItemLocationsScreen } from '@app/features/totals/screens/ItemLocationsScreen';
import { RenameLocationScreen } from '@app/features/totals/screens/RenameLocationScreen';
import { SectionScreen } from '@app/features/totals/screens/SectionScreen';
import { useIsDark, useThemeColors } from '@app/theme/colors';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="DeleteInventory"
          component={DeleteInventoryScreen}
        />
        <Stack.Screen name="ItemLocations" component={ItemLocationsScreen} />
        <Stack.Screen name="KeypadHelp" component={KeypadHelpScreen} />
        <Stack.Screen name="LabelPatterns" component={LabelPatternsScreen} />
        <Stack.Screen name="RejectedScans" component={RejectedScansScreen} />
        <Stack.Screen name="ScannerTest" component={ScannerTestScreen} />
        <Stack.Screen name="Section" component={SectionScreen} />
        <Stack.Screen name="ShelfCheck" component={ShelfCheckScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        {/* A swipe would discard what was typed, so a modal closes by its buttons. */}
        <Stack.Group
          screenOptions={{ presentation: 'modal', gestureEnabled: false }}
        >
          <Stack.Screen name="EditEntry" component={EditEntryScreen} />
          <Stack.Screen
            name="ExportInventory"
            component={ExportInventoryScreen}
          />
          <Stack.Screen name="ImportMaster" component={ImportMasterScreen} />
          <Stack.Screen
            name="RenameLocation"
            component={RenameLocationScreen}
          />
          <Stack.Screen name="SendInventory" component={SendInventoryScreen} />
        </Stack.Group>
      </Stack.Navigator>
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
