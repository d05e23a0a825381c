import en from './assets/locales/en.json' with { type: 'json' };
import ko from './assets/locales/ko.json' with { type: 'json' };

// Apple signs an id for one team only, so a build for your own phone sets its own.
const appId = process.env.APP_ID ?? 'app.babylog';
const locales = { en, ko };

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
  name: en.android.app_name,
  slug: 'baby-log',
  scheme: 'babylog',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The folder that the app shares with its widget, which finds it by this name.
    entitlements: { 'com.apple.security.application-groups': [`group.${appId}`] },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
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
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0F172A' },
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
    ['./plugins/withDefaultStrings.cjs', en.android],
  ],
  // The web build talks to the server that served it; a phone build needs the address.
  extra: { serverUrl: process.env.SERVER_URL },
};
