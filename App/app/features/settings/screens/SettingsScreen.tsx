import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, ScreenLayout, ValueRow } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';

import { CodeSettings } from '../components/CodeSettings';
import { QuantitySettings } from '../components/QuantitySettings';
import { ToolLinks } from '../components/ToolLinks';
import { WifiSettings } from '../components/WifiSettings';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout title="Settings">
      <NotSavedBanner />
      <QuantitySettings />
      <CodeSettings />
      <WifiSettings />
      <RowGroup header="Help">
        <ValueRow
          label="Scanner test"
          onPress={() => navigation.navigate('ScannerTest')}
        />
        <ValueRow
          label="Keypad help"
          onPress={() => navigation.navigate('KeypadHelp')}
        />
        <ValueRow label="About" onPress={() => navigation.navigate('About')} />
      </RowGroup>
      <ToolLinks />
    </ScreenLayout>
  );
}
