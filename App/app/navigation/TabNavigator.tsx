import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { AppText, Icon, type IconName } from '@app/components';
import { SyncStatusLine } from '@app/features/crew/components/SyncStatusLine';
import { ImportExportScreen } from '@app/features/import-export/screens/ImportExportScreen';
import { InventoryScreen } from '@app/features/inventory/screens/InventoryScreen';
import { ItemMasterScreen } from '@app/features/item-master/screens/ItemMasterScreen';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useStartImport } from '@app/features/master-import/hooks/useStartImport';
import { dismissNotice } from '@app/features/notices/slice';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { TotalsScreen } from '@app/features/totals/screens/TotalsScreen';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import type { ColorName } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  return (
    <Tab.Navigator
      // `tabPress` precedes the blur, so a notice that the blur causes is not dismissed.
      screenListeners={{ tabPress: () => dispatch(dismissNotice()) }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarItemStyle: styles.tab,
      }}
    >
      <Tab.Screen
        name="Inventory"
        component={InventoryTab}
        options={createTabOptions(t('navigation.inventory'), 'barcode-scan')}
      />
      <Tab.Screen
        name="Totals"
        component={TotalsScreen}
        options={createTabOptions(t('navigation.totals'), 'sigma')}
      />
      <Tab.Screen
        name="ItemMaster"
        component={ItemMasterTab}
        options={createTabOptions(t('navigation.itemMaster'), 'tag-multiple')}
      />
      <Tab.Screen
        name="ImportExport"
        component={ImportExportScreen}
        options={createTabOptions(
          t('navigation.importExport'),
          'swap-vertical-bold',
        )}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsTab}
        options={createTabOptions(t('navigation.settings'), 'cog')}
      />
    </Tab.Navigator>
  );
}

function InventoryTab(): ReactElement {
  return <InventoryScreen statusLine={<SyncStatusLine />} />;
}

function ItemMasterTab(): ReactElement {
  return <ItemMasterScreen onImport={useStartImport()} />;
}

function SettingsTab(): ReactElement {
  const hasMaster = useAppSelector(
    state => selectItemMaster(state).metadata !== null,
  );
  return <SettingsScreen hasMaster={hasMaster} onImport={useStartImport()} />;
}

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <AppText
        isCompact
        adjustsFontSizeToFit
        allowFontScaling={false}
        variant="tabLabel"
        color={getTabColor(focused)}
      >
        {title}
      </AppText>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={getTabColor(focused)} />
    ),
  };
}

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'tint' : 'secondaryText';
}

const styles = StyleSheet.create({
  // Equal widths are too narrow for the longest label on a 320-point screen.
  tab: {
    flex: 0,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: MIN_TOUCH_SIZE,
  },
});
