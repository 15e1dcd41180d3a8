import { Stack } from '@app/navigation/stack';

import { AboutScreen } from './screens/AboutScreen';
import { ErrorLogScreen } from './screens/ErrorLogScreen';
import { LabelPatternsScreen } from './screens/LabelPatternsScreen';
import { MoreRulesScreen } from './screens/MoreRulesScreen';

export type SettingsRoutes = {
  About: undefined;
  ErrorLog: undefined;
  LabelPatterns: undefined;
  MoreRules: undefined;
};

export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
    <Stack.Screen name="LabelPatterns" component={LabelPatternsScreen} />
    <Stack.Screen name="MoreRules" component={MoreRulesScreen} />
  </>
);
