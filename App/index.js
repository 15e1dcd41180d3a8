// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeServices } from '@app/services/native/createNativeServices';

import { name as appName } from './app.json';

const services = createNativeServices();

function NativeApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => NativeApp);
