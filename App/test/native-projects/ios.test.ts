import { existsSync, readdirSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';

import { LANGUAGES } from '@shelftally/data/i18n/languages';

import { displayName, name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  APPLICATION_ID,
  PAGE_COLORS,
  parsePngHeader,
  parseXml,
  readSourceCode,
  readText,
  resolvePath,
  TONE_FILE_NAMES,
} from './projectFiles';

const TARGET_DIRECTORY = 'ios/Shelftally';
const CATALOG_DIRECTORY = `${TARGET_DIRECTORY}/Images.xcassets`;

function getStringsPath(language) {
  return `${TARGET_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
}

function parseStrings(language) {
  return Object.fromEntries(
    readText(getStringsPath(language))
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );
}

function parseAsset(assetName) {
  return JSON.parse(
    readText(`${CATALOG_DIRECTORY}/${assetName}/Contents.json`),
  );
}

describe('PrivacyInfo.xcprivacy', () => {
  it('declares what an unlock sends, as linked to the user and not for tracking', () => {
    const manifest = plist.parse(
      readText(`${TARGET_DIRECTORY}/PrivacyInfo.xcprivacy`),
    );
    expect(manifest.NSPrivacyCollectedDataTypes).toMatchObject(
      ['EmailAddress', 'DeviceID'].map(name => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });
});

describe('Info.plist', () => {
  const info = plist.parse(readText(`${TARGET_DIRECTORY}/Info.plist`));
  const transportSecurity = info.NSAppTransportSecurity;

  it('labels the app with its display name', () => {
    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  it('has usage descriptions for the local network and photo library only', () => {
    const descriptions = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining(displayName),
      NSPhotoLibraryUsageDescription: expect.stringContaining(displayName),
    });
  });

  it.each(Object.keys(LANGUAGES))(
    'has every usage description in %s',
    language => {
      expect(Object.keys(parseStrings(language))).toEqual(
        Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      );
    },
  );

  it('agrees with the English strings, which override it', () => {
    expect(info).toMatchObject(parseStrings('en'));
  });

  it('allows plain HTTP to local hosts only', () => {
    expect(transportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it.each([
    '10.0.0.0/8',
    '169.254.0.0/16',
    '172.16.0.0/12',
    '192.168.0.0/16',
    'fc00::/7',
    'fe80::/10',
  ])('allows plain HTTP to the address range %s', range => {
    expect(transportSecurity.NSExceptionDomains[range]).toEqual({
      NSExceptionAllowsInsecureHTTPLoads: true,
    });
  });

  it.each([
    'corp',
    'fritz.box',
    'home',
    'home.arpa',
    'internal',
    'lan',
    'localdomain',
  ])('allows plain HTTP to host names under %s', domain => {
    expect(transportSecurity.NSExceptionDomains[domain]).toEqual({
      NSExceptionAllowsInsecureHTTPLoads: true,
      NSIncludesSubdomains: true,
    });
  });

  it('registers the fonts that the icon library ships', () => {
    const fontDirectory =
      '../node_modules/@react-native-vector-icons/material-design-icons/fonts';
    expect(info.UIAppFonts).toEqual(readdirSync(resolvePath(fontDirectory)));
  });
});

describe('project.pbxproj', () => {
  const project = xcode
    .project(resolvePath('ios/Shelftally.xcodeproj/project.pbxproj'))
    .parseSync();
  const { objects } = project.hash.project;
  const resourcePaths = project
    .pbxResourcesBuildPhaseObj()
    .files.flatMap(({ value }) => {
      const { fileRef } = objects.PBXBuildFile[value];
      // A localized resource is a group with one file for each language.
      return objects.PBXVariantGroup[fileRef]?.children ?? { value: fileRef };
    })
    .map(({ value }) =>
      resolvePath('ios', objects.PBXFileReference[value].path),
    );

  it.each(['Debug', 'Release'])('sets the bundle ID in %s', configuration => {
    expect(
      project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration),
    ).toBe(`"${APPLICATION_ID}"`);
  });

  it.each(['Debug', 'Release'])('sets the version in %s', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(
      version,
    );
  });

  it.each([
    ...TONE_FILE_NAMES.map(fileName => `assets/tones/${fileName}`),
    `${TARGET_DIRECTORY}/PrivacyInfo.xcprivacy`,
  ])('copies %s into the app', filePath => {
    expect(resourcePaths).toContain(resolvePath(filePath));
  });

  it.each(Object.keys(LANGUAGES))('is localized in %s', language => {
    expect(project.getFirstProject().firstProject.knownRegions).toContain(
      language,
    );
    expect(resourcePaths).toContain(resolvePath(getStringsPath(language)));
  });

  it('lists no missing resource', () => {
    expect(resourcePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it('runs the bundle script from the path that CocoaPods resolves', () => {
    const { shellScript } = project.buildPhaseObject(
      'PBXShellScriptBuildPhase',
      'Bundle React Native code and images',
    );
    expect(shellScript).toContain(
      '$REACT_NATIVE_PATH/scripts/react-native-xcode.sh',
    );
  });
});

describe('Podfile', () => {
  it('assumes no location of node_modules', () => {
    expect(readText('ios/Podfile')).not.toContain('node_modules');
  });
});

describe('AppDelegate.swift', () => {
  const source = readSourceCode(`${TARGET_DIRECTORY}/AppDelegate.swift`);

  it('plays tones with the mute switch on, mixed with other audio', () => {
    expect(source).toMatch(
      /^ +configureAudioSession\(\)$.*setCategory\(\.playback, options: \.mixWithOthers\)/ms,
    );
  });

  it('excludes the database directory from backup', () => {
    expect(source).toMatch(
      /^ +excludeDatabaseFromBackup\(\)$.*\.applicationSupportDirectory.*isExcludedFromBackup = true/ms,
    );
  });

  it('removes the UserDefaults key that holds a copy of the device ID', () => {
    const librarySource = readText(
      '../node_modules/react-native-device-info/ios/RNDeviceInfo/DeviceUID.m',
    );
    const [, key] = librarySource.match(/UIDKey = @"(\w+)"/);
    expect(source).toMatch(/^ +removeRestorableDeviceId\(\)$/m);
    expect(source).toContain(`removeObject(forKey: "${key}")`);
  });
});

describe('SceneDelegate.swift', () => {
  const source = readSourceCode(`${TARGET_DIRECTORY}/SceneDelegate.swift`);

  it('starts the registered component', () => {
    expect(source).toContain(`withModuleName: "${appName}"`);
  });

  it.each(['window?', 'rootView'])('gives %s the page color', view => {
    expect(source).toContain(
      'pageBackgroundColor = UIColor(named: "PageBackground")',
    );
    expect(source).toContain(`${view}.backgroundColor = pageBackgroundColor`);
  });
});

describe('assets', () => {
  it('has a 1024 px app icon without alpha', () => {
    const [{ filename }] = parseAsset('AppIcon.appiconset').images;
    expect(
      parsePngHeader(`${CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`),
    ).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('has a 96 pt launch icon at 2x and 3x', () => {
    const widths = parseAsset('LaunchIcon.imageset').images.map(
      ({ filename }) =>
        parsePngHeader(`${CATALOG_DIRECTORY}/LaunchIcon.imageset/${filename}`)
          .width,
    );
    expect(widths).toEqual([192, 288]);
  });

  it('defines the page color for light and dark', () => {
    const colors = parseAsset('PageBackground.colorset').colors.map(
      ({ appearances, color }) => {
        const { red, green, blue } = color.components;
        return [
          appearances?.[0].value ?? 'light',
          `#${red}${green}${blue}`.replaceAll('0x', ''),
        ];
      },
    );
    expect(Object.fromEntries(colors)).toEqual(PAGE_COLORS);
  });

  it('shows the icon on the page color at launch', () => {
    const { scenes } = parseXml(
      `${TARGET_DIRECTORY}/LaunchScreen.storyboard`,
    ).document;
    const { color, subviews } = scenes.scene.objects.viewController.view;
    expect(color.name).toBe('PageBackground');
    expect(subviews).toEqual({
      imageView: expect.objectContaining({ image: 'LaunchIcon' }),
    });
  });
});
