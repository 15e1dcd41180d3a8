import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@app/components';
import { ImportExportScreen } from '@app/features/import-export/screens/ImportExportScreen';
import { InventoryScreen } from '@app/features/inventory/screens/InventoryScreen';
import { ItemMasterScreen } from '@app/features/item-master/screens/ItemMasterScreen';
import { useStartImport } from '@app/features/master-import/hooks/useStartImport';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { TotalsScreen } from '@app/features/totals/screens/TotalsScreen';
import { useThemeColors } from '@app/theme/colors';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const colors = useThemeColors();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
      }}
    >
      <Tab.Screen
        name="Inventory"
        component={InventoryScreen}
        options={createTabOptions('Inventory', 'barcode-scan')}
      />
      <Tab.Screen
        name="Totals"
        component={TotalsScreen}
        options={createTabOptions('Totals', 'sigma')}
      />
      <Tab.Screen
        name="ItemMaster"
        component={ItemMasterTab}
        options={createTabOptions('Item Master', 'tag-multiple')}
      />
      <Tab.Screen
        name="ImportExport"
        component={ImportExportScreen}
        options={createTabOptions('Import/Export', 'swap-vertical-bold')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'cog')}
      />
    </Tab.Navigator>
  );
}

function ItemMasterTab(): ReactElement {
  return <ItemMasterScreen onImport={useStartImport()} />;
}

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'tint' : 'secondaryText'} />
    ),
  };
}

const styles = StyleSheet.create({
  // "Import/Export" needs the tab's padding on a 360-point screen.
  label: { marginHorizontal: -5, maxWidth: 80 },
});
