import { readFileSync } from 'node:fs';

import { readPlist, readProjectFile, readTarget } from './xcodeProject';
import { DEFAULT_PREFERENCES, ICON_IDS, LANGUAGES } from '../../src/domain/preferences';
import { darkColors, lightColors } from '../../src/styles/colors';
import { FONT_FAMILIES } from '../../src/styles/typography';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const app = readTarget('Glint');
const widget = readTarget('GlintWidgets');

function readAsset(assetName) {
  return JSON.parse(readProjectFile(`Glint/Images.xcassets/${assetName}/Contents.json`));
}

describe('the app target', () => {
  test('has TARGETED_DEVICE_FAMILY 1 (iPhone)', () => {
    expect(app.buildSettings.TARGETED_DEVICE_FAMILY).toBe(1);
  });

  test('has UIUserInterfaceStyle Automatic', () => {
    expect(app.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('registers the URL scheme glint', () => {
    expect(app.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('glint');
  });

  test('has audio as its only background mode', () => {
    expect(app.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('has no NSMicrophoneUsageDescription', () => {
    expect(app.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('has the HealthKit entitlement without background delivery', () => {
    const healthEntitlements = Object.entries(app.entitlements).filter(([key]) =>
      key.includes('healthkit'),
    );

    expect(healthEntitlements).toEqual([['com.apple.developer.healthkit', true]]);
  });

  test('has a UIApplicationSceneManifest', () => {
    expect(app.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('does not exclude AsyncStorage from device backups', () => {
    expect(app.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test.each(Object.values(FONT_FAMILIES))('embeds the font %s', (fontName) => {
    expect(app.infoPlist.UIAppFonts).toContain(`${fontName}.ttf`);
    expect(app.filePaths).toContain(`../assets/fonts/${fontName}.ttf`);
  });

  test('uses backgroundTop of each theme as the splash screen color', () => {
    const formatByte = (fraction) =>
      Math.round(fraction * 255)
        .toString(16)
        .padStart(2, '0');

    const splashColors = readAsset('SplashScreenBackground.colorset').colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${[red, green, blue].map(formatByte).join('')}`.toUpperCase();
    });

    expect(splashColors).toEqual([lightColors.backgroundTop, darkColors.backgroundTop]);
  });
});

describe('the alternate icons', () => {
  const iconNames = app.buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;

  test('are ICON_IDS without the default iconId', () => {
    const alternateIconIds = iconNames.map((iconName) => iconName.toLowerCase());

    expect([DEFAULT_PREFERENCES.iconId, ...alternateIconIds]).toEqual(ICON_IDS);
  });

  test.each(iconNames)('include a 1024x1024 image for %s', (iconName) => {
    expect(readAsset(`${iconName}.appiconset`).images).toMatchObject([{ size: '1024x1024' }]);
  });

  test.each(iconNames)('have no alpha channel in the image for %s', (iconName) => {
    const [{ filename }] = readAsset(`${iconName}.appiconset`).images;

    const png = readFileSync(`ios/Glint/Images.xcassets/${iconName}.appiconset/${filename}`);

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('the localizations', () => {
  const locales = app.infoPlist.CFBundleLocalizations;

  test('equal LANGUAGES', () => {
    expect(locales.map((locale) => new Intl.Locale(locale).language)).toEqual(LANGUAGES);
  });

  describe.each([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    // Save Image in the share sheet requires it.
    'NSPhotoLibraryAddUsageDescription',
  ])('of %s', (key) => {
    test('have a default in Info.plist', () => {
      expect(app.infoPlist[key]).toMatch(/^Glint /);
    });

    test.each(locales)('include %s', (locale) => {
      const filePath = `${locale}.lproj/InfoPlist.strings`;

      expect(app.filePaths).toContain(filePath);
      expect(readProjectFile(`Glint/Supporting/${filePath}`)).toMatch(
        new RegExp(`^${key} = "[^"]+";$`, 'm'),
      );
    });
  });
});

describe('the widget target', () => {
  test('is a WidgetKit extension', () => {
    expect(widget.infoPlist.NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  test('is built from targets/widget', () => {
    expect(widget.directoryPaths).toEqual(['widget']);
  });

  test('is embedded in the app', () => {
    expect(app.filePaths).toContain('GlintWidgets.appex');
  });

  test('has a bundle identifier prefixed with that of the app', () => {
    expect(app.buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.glint.brushing');
    expect(widget.buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.glint.brushing.widgets');
  });

  test('has the version and build number of the app', () => {
    expect(widget.buildSettings.MARKETING_VERSION).toBe(app.infoPlist.CFBundleShortVersionString);
    expect(String(widget.buildSettings.CURRENT_PROJECT_VERSION)).toBe(
      app.infoPlist.CFBundleVersion,
    );
  });
});

describe.each([
  ['the app target', app, 'Glint'],
  ['the widget target', widget, '../targets/widget'],
])('%s', (_, target, directoryPath) => {
  test('is entitled to the App Group that Snapshot.swift reads', () => {
    const [, appGroup] = readProjectFile('../targets/widget/Snapshot.swift').match(
      /suiteName: "(.+)"/,
    );

    expect(target.entitlements['com.apple.security.application-groups']).toEqual([appGroup]);
  });

  test('declares its use of the App Group in a privacy manifest', () => {
    const manifest = readPlist(`${directoryPath}/PrivacyInfo.xcprivacy`);

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});
