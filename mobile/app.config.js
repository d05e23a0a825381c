import i18n from './src/i18n/index.js';
import { PALETTES } from './src/theme/palettes.js';

// Expo reads these from mobile/.env, also in a build that Xcode or Android Studio starts.
const setting = (name) => process.env[name]?.trim() || undefined;

// Apple signs an id for one team only, so a build for your own phone sets its own.
const appId = setting('APP_ID') ?? 'app.babylog';

const version = '1.2.0';

// A store takes each number once, and none lower than the last. 1.2.3 is 1020300, and BUILD counts any
// further uploads of it.
const build = setting('BUILD') ?? '0';
if (!/^\d\d?$/.test(build)) throw new Error('BUILD must be a number from 0 to 99');
const buildNumber = [...version.split('.'), build].reduce(
  (sum, part) => sum * 100 + Number(part),
  0,
);

// What is only reached by reflection, and which R8's optimiser is known to break: the options of Expo's
// modules (expo/expo 49081), and WorkManager's database.
const KEEP_RULES = `-keep class expo.modules.** { *; }
-keep class * extends androidx.room.RoomDatabase { <init>(); }`;

const serverUrl = setting('SERVER_URL')?.replace(/\/+$/, '');
if (serverUrl && !(/^https?:\/\//i.test(serverUrl) && URL.canParse(serverUrl)))
  throw new Error('SERVER_URL must look like https://log.example.org');

// Both systems hand a link to the app only over HTTPS, once its host has vouched for the app.
const linkHosts = /^https:/i.test(serverUrl) ? [new URL(serverUrl).hostname] : [];

/** What the system itself shows: the app's name, and Android's list of widgets. */
const systemStrings = (t) => ({
  ios: { CFBundleDisplayName: t('appName') },
  android: {
    app_name: t('appName'),
    last_feed_name: t('widget.lastFeed'),
    last_feed_hint: t('widget.lastFeedHint'),
    quick_log_name: t('widget.quickLog'),
    quick_log_hint: t('widget.quickLogHint'),
  },
});
const locales = {
  en: systemStrings(i18n.getFixedT('en')),
  ko: systemStrings(i18n.getFixedT('ko')),
};

const androidWidget = (name, strings, cells) => ({
  name,
  label: `@string/${strings}_name`,
  description: `@string/${strings}_hint`,
  targetCellWidth: cells,
  targetCellHeight: 2,
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '110dp',
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
});

export default {
  name: i18n.t('appName'),
  slug: 'baby-log',
  scheme: 'babylog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    appleTeamId: setting('APPLE_TEAM_ID'),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // The folder and the keychain group that the app shares with its widget, which derives the name.
    entitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    })),
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, extraProguardRules: KEEP_RULES },
        // Built with Xcode 27 or later, an app that has no scenes closes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page[0],
        dark: { backgroundColor: PALETTES.dark.page[0] },
      },
    ],
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        widgets: [
          androidWidget('LastFeed', 'last_feed', 2),
          androidWidget('QuickLog', 'quick_log', 4),
        ],
      },
    ],
    './plugins/withBackupRules.cjs',
    './plugins/withOptimisedRelease.cjs',
    './plugins/withoutBackgroundFetch.cjs',
    ['./plugins/withDefaultStrings.cjs', locales.en.android],
  ],
  // The web build talks to the server that served it; a phone build needs the address.
  extra: { serverUrl },
};
