import { existsSync, readdirSync } from 'node:fs';

import { LANGUAGES } from '@shelftally/data/i18n/languages';

import { displayName, name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import {
  APPLICATION_ID,
  PAGE_COLORS,
  parsePngHeader,
  parseXml,
  readBytes,
  readSourceCode,
  readText,
  resolvePath,
  TONE_FILE_NAMES,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const { manifest } = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { application } = manifest;

function parseResource(filePath) {
  return parseXml(`${RESOURCE_DIRECTORY}/${filePath}`);
}

function findElement(elements, name) {
  return [elements].flat().find(element => element.name === name);
}

function getStyleItem(styleName, itemName) {
  const { style } = parseResource('values/styles.xml').resources;
  return findElement(findElement(style, styleName).item, itemName)['#text'];
}

/** The permissions that remain after the libraries' manifests are merged in. */
function getMergedPermissions() {
  const libraryManifests = Object.keys(dependencies)
    .map(name =>
      resolvePath(
        '../node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(filePath => existsSync(filePath))
    .map(filePath => parseXml(filePath).manifest);
  const elements = [...libraryManifests, manifest].flatMap(
    element => element['uses-permission'] ?? [],
  );
  const mergeRules = new Map(
    elements.map(element => [element['android:name'], element['tools:node']]),
  );
  return [...mergeRules.keys()].filter(
    name => mergeRules.get(name) !== 'remove',
  );
}

describe('AndroidManifest.xml', () => {
  it('holds only the network and vibration permissions after merging', () => {
    expect(getMergedPermissions().sort()).toEqual([
      'android.permission.ACCESS_LOCAL_NETWORK',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps the activity when a scanner connects or disconnects', () => {
    expect(application.activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it('allows plain HTTP in every build type', () => {
    expect(application['android:usesCleartextTraffic']).toBe('true');
  });

  it('disables backup', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all data from %s',
    mode => {
      const rules = parseResource('xml/data_extraction_rules.xml')[
        'data-extraction-rules'
      ];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
      expect(rules[mode]).toEqual({
        exclude: domains.map(domain => ({ domain, path: '.' })),
      });
    },
  );
});

describe('MainActivity.kt', () => {
  const source = readSourceCode(
    `${MAIN_DIRECTORY}/java/com/shelftally/app/MainActivity.kt`,
  );

  it('starts the registered component', () => {
    expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it("dispatches a ten-key pad's Enter as the main Enter", () => {
    expect(source).toMatch(
      /dispatchKeyEvent.*KEYCODE_NUMPAD_ENTER.*KeyEvent\.KEYCODE_ENTER/s,
    );
  });

  it('sets the fragment factory before restoring state', () => {
    expect(source).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
    );
  });

  it('replaces the launch theme before creating views', () => {
    expect(source).toMatch(/setTheme\(R\.style\.AppTheme\).*super\.onCreate/s);
  });
});

describe('Gradle scripts', () => {
  const settingsScript = readSourceCode('android/settings.gradle');
  const buildScript = readSourceCode('android/app/build.gradle');

  function getString(property) {
    return buildScript.match(new RegExp(`${property}\\b.*?"(.+?)"`))[1];
  }

  it('includes the hoisted Gradle plugin as a plugin and as a build', () => {
    const matches = [...settingsScript.matchAll(/includeBuild\("(.+?)"\)/g)];
    const packageNames = matches.map(
      ([, directory]) =>
        JSON.parse(readText(`android/${directory}/package.json`)).name,
    );
    expect(packageNames).toEqual([
      '@react-native/gradle-plugin',
      '@react-native/gradle-plugin',
    ]);
  });

  it('repeats autolinking when the workspace lock file changes', () => {
    expect(settingsScript).toMatch(
      /lockFiles = .*"\.\.\/\.\.\/package-lock\.json"/,
    );
  });

  it.each([
    ['reactNativeDir', 'ReactAndroid'],
    ['codegenDir', 'lib/cli'],
    ['cliFile', ''],
    ['hermesCommand', 'osx-bin/hermesc'],
  ])('points %s at the hoisted package', (property, childPath) => {
    expect(
      existsSync(resolvePath('android/app', getString(property), childPath)),
    ).toBe(true);
  });

  it.each([
    ['namespace', APPLICATION_ID],
    ['applicationId', APPLICATION_ID],
    ['versionName', version],
  ])('sets %s to %s', (property, expected) => {
    expect(getString(property)).toBe(expected);
  });

  it('bundles again when Data changes', () => {
    expect(resolvePath('android/app', getString('inputs.dir'))).toBe(
      resolvePath('../Data/lib'),
    );
  });

  it('bundles again when UNLOCK_SERVER_URL changes', () => {
    expect(buildScript).toMatch(/inputs\.property\(.*"UNLOCK_SERVER_URL"/);
  });

  it('signs a release with the release configuration', () => {
    expect(buildScript).toMatch(
      /release \{\s*signingConfig signingConfigs\.release\s*\}/,
    );
  });

  it.each([
    'storeFile file(SHELFTALLY_STORE_FILE)',
    'storePassword SHELFTALLY_STORE_PASSWORD',
    'keyAlias SHELFTALLY_KEY_ALIAS',
    'keyPassword SHELFTALLY_KEY_PASSWORD',
  ])('reads a Gradle property in %s', statement => {
    expect(buildScript).toContain(statement);
  });

  it('excludes the install referrer library', () => {
    expect(getString('exclude group')).toBe('com.android.installreferrer');
  });
});

describe('resources', () => {
  it('labels the app with its display name', () => {
    const { string } = parseResource('values/strings.xml').resources;
    expect(findElement(string, 'app_name')['#text']).toBe(displayName);
  });

  it.each([
    ['values', PAGE_COLORS.light],
    ['values-night', PAGE_COLORS.dark],
  ])('sets the window background in %s to %s', (directory, expected) => {
    const colorName = getStyleItem(
      'AppTheme',
      'android:windowBackground',
    ).replace('@color/', '');
    const { color } = parseResource(`${directory}/colors.xml`).resources;
    expect(findElement(color, colorName)['#text']).toBe(expected);
  });

  it('shows the launch screen in the starting window', () => {
    const styleName = application.activity['android:theme'].replace(
      '@style/',
      '',
    );
    expect(getStyleItem(styleName, 'android:windowBackground')).toBe(
      '@drawable/launch_screen',
    );
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(
      parseResource('mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'],
    ).toMatchObject({
      background: { 'android:drawable': '@color/icon_background' },
      foreground: { 'android:drawable': '@mipmap/ic_launcher_foreground' },
      monochrome: { 'android:drawable': '@mipmap/ic_launcher_foreground' },
    });
  });

  it.each([
    ['mdpi', 1],
    ['hdpi', 1.5],
    ['xhdpi', 2],
    ['xxhdpi', 3],
    ['xxxhdpi', 4],
  ])('has the launcher bitmaps at %s size', (density, scale) => {
    const directory = `${RESOURCE_DIRECTORY}/mipmap-${density}`;
    const widths = readdirSync(resolvePath(directory)).map(fileName => [
      fileName,
      parsePngHeader(`${directory}/${fileName}`).width,
    ]);
    expect(Object.fromEntries(widths)).toEqual({
      'ic_launcher.png': 48 * scale,
      'ic_launcher_foreground.png': 108 * scale,
    });
  });

  it.each(TONE_FILE_NAMES)('has a current copy of %s in raw', fileName => {
    const resourceBytes = readBytes(`${RESOURCE_DIRECTORY}/raw/${fileName}`);
    expect(resourceBytes.equals(readBytes(`assets/tones/${fileName}`))).toBe(
      true,
    );
  });
});

describe('locales_config.xml', () => {
  it("offers every language in the system's per-app list", () => {
    const { locale } = parseResource('xml/locales_config.xml')['locale-config'];
    expect(application['android:localeConfig']).toBe('@xml/locales_config');
    expect(locale.map(element => element['android:name'])).toEqual(
      expect.arrayContaining(Object.keys(LANGUAGES)),
    );
  });
});
