const { ios: permissionStrings } = require('./assets/locales/en.json');
const { version } = require('./package.json');

const LOCALES = ['en', 'de', 'fr', 'es', 'zh-Hans', 'hi'];
const FONT_NAMES = ['Nunito-SemiBold', 'Nunito-ExtraBold', 'Nunito-Black'];
const ALTERNATE_ICONS = ['Mint', 'Midnight', 'Berry', 'Charcoal'].map((name) => ({
  name,
  ios: `./assets/icons/${name.toLowerCase()}.png`,
}));

// 1C8F.1 covers the App Group. The other reasons are those that the linked libraries declare.
const API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

// The contents of Sentry's crash reports.
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeCrashData',
  'NSPrivacyCollectedDataTypePerformanceData',
  'NSPrivacyCollectedDataTypeOtherDiagnosticData',
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([apiType, reasons]) => ({
    NSPrivacyAccessedAPIType: apiType,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

// The plugin only uploads source maps and symbols, and an upload without a token fails the build.
const sentryOptions = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN
  ? [['@sentry/react-native/expo', sentryOptions]]
  : [];

module.exports = {
  name: 'Glint',
  slug: 'glint',
  version,
  scheme: 'glint',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/honey.png',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: 'app.glint.brushing',
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The widget target takes its build number from here, and it must equal the app's.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': ['group.app.glint.brushing'] },
    infoPlist: {
      ...permissionStrings,
      // By default AsyncStorage is left out of device backups, so a new phone loses the history.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests,
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false }],
    // An app built with the iOS 27 SDK must use the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFE3C3',
        dark: { image: './assets/splash.png', backgroundColor: '#3D2412' },
      },
    ],
    ['expo-alternate-app-icons', ALTERNATE_ICONS],
    ['./plugins/withOpaqueAlternateIcons', ALTERNATE_ICONS],
    ['@kingstinct/react-native-healthkit', { ...permissionStrings, background: false }],
    ...sentryPlugins,
    '@bacons/apple-targets',
  ],
};
