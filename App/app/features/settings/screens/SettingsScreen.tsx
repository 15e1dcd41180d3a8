import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, ScreenLayout, ValueRow } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import {
  CodeSettings,
  type CodeSettingsProps,
} from '../components/CodeSettings';
import { QuantitySettings } from '../components/QuantitySettings';
import { RegionSettings } from '../components/RegionSettings';
import { SettingSwitchRow } from '../components/SettingSwitchRow';
import { ToolLinks } from '../components/ToolLinks';
import { WifiSettings } from '../components/WifiSettings';

export function SettingsScreen(props: CodeSettingsProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <ScreenLayout title={t('navigation.settings')}>
      <NotSavedBanner />
      <QuantitySettings />
      <CodeSettings {...props} />
      <RowGroup footer={t('settings.moreRules.summary')}>
        <ValueRow
          label={t('settings.moreRules.title')}
          onPress={() => navigation.navigate('MoreRules')}
        />
      </RowGroup>
      <RowGroup footer={t('settings.savedToneFooter')}>
        <SettingSwitchRow name="playSavedTone" />
      </RowGroup>
      <WifiSettings />
      <RegionSettings />
      <RowGroup header={t('settings.help.header')}>
        <ValueRow
          label={t('scannerTest.title')}
          onPress={() => navigation.navigate('ScannerTest')}
        />
        <ValueRow
          label={t('settings.help.keypadHelp')}
          onPress={() => navigation.navigate('KeypadHelp')}
        />
        <ValueRow
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <ToolLinks />
    </ScreenLayout>
  );
}
