import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const APP_ID = 'org.example.babylog';
const mobile = join(import.meta.dirname, '..');
// Prebuild writes beside the app's config, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'baby-log-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const readPlist = (path) => plist.parse(read(`ios/${path}`));
const readResource = (path) => read(`android/app/src/main/res/${path}`);
// As in Xcode's Archive, nothing that a shell has exported is there: the settings come from .env.
const node = (args, { cwd = copy, env } = {}) =>
  execFileSync(process.execPath, args, {
    cwd,
    stdio: 'pipe',
    env: { PATH: process.env.PATH, HOME: copy, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
let manifest;

before(async () => {
  for (const part of ['package.json', 'app.config.js', 'assets', 'plugins', 'targets', 'src']) {
    cpSync(join(mobile, part), join(copy, part), { recursive: true });
  }
  symlinkSync(join(mobile, '../node_modules'), join(copy, 'node_modules'));
  writeFileSync(
    join(copy, '.env'),
    `APP_ID=${APP_ID}\nSERVER_URL=https://log.example.org/\nBUILD=7\n`,
  );
  node([require.resolve('expo/bin/cli'), 'prebuild', '--no-install']);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  ));
});
after(() => rmSync(copy, { recursive: true }));

test("a phone build carries the server's address", () => {
  // What Xcode and Gradle run to put the config into the app.
  node(['node_modules/expo-constants/scripts/getAppConfig.js', copy, copy]);
  assert.equal(JSON.parse(read('app.config')).extra.serverUrl, 'https://log.example.org');
});

test('an address that is not one is refused by name', () => {
  const env = { SERVER_URL: 'log.example.org' };
  assert.throws(() => node(['app.config.js'], { env }), /SERVER_URL must look like/);
});

test('the app and the iOS widget have one build number, which grows with the version', () => {
  const { version } = JSON.parse(read('package.json'));
  const [major, minor, patch] = version.split('.').map(Number);
  const number = String(major * 1_000_000 + minor * 10_000 + patch * 100 + 7);
  const gradle = read('android/app/build.gradle');
  assert.deepEqual(/versionCode (\d+)\s+versionName "(.+)"/.exec(gradle).slice(1), [
    number,
    version,
  ]);
  const info = readPlist('BabyLog/Info.plist');
  assert.deepEqual([info.CFBundleVersion, info.CFBundleShortVersionString], [number, version]);

  // Apple refuses an extension whose numbers are not its app's.
  const ofWidget = read('ios/BabyLog.xcodeproj/project.pbxproj')
    .split('buildSettings = {')
    .filter((settings) => settings.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`));
  assert.equal(ofWidget.length, 2);
  for (const settings of ofWidget) {
    assert.ok(settings.includes(`CURRENT_PROJECT_VERSION = ${number};`));
    assert.ok(settings.includes(`MARKETING_VERSION = ${version};`));
  }
  assert.throws(() => node(['app.config.js'], { env: { BUILD: '100' } }), /BUILD must be/);
});

test("Android's release is shrunk and optimised, but for what is reached by reflection", () => {
  assert.match(read('android/gradle.properties'), /^android.enableMinifyInReleaseBuilds=true$/m);
  assert.deepEqual(read('android/app/build.gradle').match(/proguard-android[\w.-]+/g), [
    'proguard-android-optimize.txt',
  ]);
  const rules = read('android/app/proguard-rules.pro');
  assert.match(rules, /^-keep class expo.modules.\*\* /m);
  assert.match(rules, /^-keep class \* extends androidx.room.RoomDatabase { <init>/m);
});

test('a release for phones refuses to be bundled without an HTTPS address', () => {
  const bundle = (platform, dev, SERVER_URL) => () => {
    const ask = `require('./metro.config.cjs').transformer.getTransformOptions([], ${JSON.stringify({ platform, dev })})`;
    node(['-e', ask], { cwd: mobile, env: { SERVER_URL, WHO_TABLES_TRIED: '1' } });
  };
  assert.throws(bundle('ios', false), /needs an https:\/\/ SERVER_URL/);
  assert.throws(bundle('android', false, 'http://10.0.0.2:3000'), /needs an https:/);
  assert.doesNotThrow(bundle('android', true));
  assert.doesNotThrow(bundle('web', false));
});

test("invite links on the server's host open the app", () => {
  const domains = readPlist('BabyLog/BabyLog.entitlements')[
    'com.apple.developer.associated-domains'
  ];
  assert.deepEqual(domains, ['applinks:log.example.org']);

  const verified = AndroidConfig.Manifest.getMainActivity({ manifest })['intent-filter'].filter(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  // Android verifies a filter only if it has web addresses and nothing else.
  assert.deepEqual(
    verified.flatMap(({ data }) => data.map(({ $ }) => Object.values($))),
    [['https', 'log.example.org', '/join/']],
  );
});

test("Android's backup takes the log, the settings and the widget's queue, and not the keystore", () => {
  const [{ $: application }] = manifest.application;
  const included = (attribute) =>
    [
      ...readResource(`${application[attribute].slice(1)}.xml`).matchAll(/"(\w+)" path="(.+?)"/g),
    ].map(([, domain, path]) => `${domain}:${path}`);
  const wanted = ['file:SQLite', 'file:widget/taps', 'database:.'];
  assert.equal(application['android:allowBackup'], 'true');
  assert.deepEqual(included('android:fullBackupContent'), wanted);
  // Once for the cloud, and once for a cable or Wi-Fi.
  assert.deepEqual(included('android:dataExtractionRules'), [...wanted, ...wanted]);
});

test('expo-audio is compiled from its patched source, and not taken ready-made', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  for (const platform of ['android', 'apple']) {
    const { configuration } = JSON.parse(node([autolinking, 'resolve', '-p', platform, '--json']));
    assert.deepEqual(configuration.buildFromSource, ['expo-audio']);
  }
});

test('expo-modules-core has no ready-made Android binary, which would leave its patch out', () => {
  const { android } = JSON.parse(read('node_modules/expo-modules-core/expo-module.config.json'));
  assert.equal(android.publication, undefined);
});

test('iOS starts the app in a scene, as Xcode 27 demands', () => {
  const { UISceneConfigurations } = readPlist('BabyLog/Info.plist').UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/BabyLog/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('Android asks only for the permissions that the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android has the playback service, both widgets and the URL scheme', () => {
  const [{ service, receiver }] = manifest.application;
  assert.ok(service.some(({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback'));
  assert.deepEqual(
    receiver.map(({ $ }) => $['android:name']),
    ['.widget.LastFeed', '.widget.QuickLog'],
  );
  assert.match(readResource('xml/widgetprovider_lastfeed.xml'), /updatePeriodMillis="1800000"/);
  assert.ok(AndroidConfig.Scheme.hasScheme('babylog', { manifest }));
});

test("Android's own screens name the app and its widgets in both languages", () => {
  const [{ $: application, receiver }] = manifest.application;
  const defaults = readResource('values/strings.xml');
  const korean = readResource('values-b+ko/strings.xml');
  const labels = [application, ...receiver.map(({ $ }) => $)].map(($) => $['android:label']);
  const names = [...labels, ...defaults.match(/@string\/\w+/g)].map((use) => use.split('/')[1]);
  assert.equal(names.length, 5);
  for (const name of names) {
    assert.match(defaults, new RegExp(`name="${name}">[A-Z]`));
    assert.match(korean, new RegExp(`name="${name}">"[가-힣]`));
  }
  assert.match(readResource('xml/locales_config.xml'), /"en".*"ko"/s);
});

test('iOS plays and syncs in the background, has the URL scheme, and asks for no microphone or Face ID', () => {
  const info = readPlist('BabyLog/Info.plist');
  assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('babylog')));
  // This one is expo-dev-client's, for finding the development server.
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
});

test("iOS's own screens name the app and its widget in both languages", () => {
  assert.deepEqual(readPlist('BabyLog/Info.plist').CFBundleLocalizations, ['en', 'ko']);
  assert.match(read('ios/BabyLog/Supporting/ko.lproj/InfoPlist.strings'), /DisplayName.*[가-힣]/);
});

test('the iOS app and its widget share one App Group, under the name that the Swift derives', () => {
  for (const file of ['BabyLog/BabyLog', '.targets/BabyLogWidget/generated']) {
    const entitlements = readPlist(`${file}.entitlements`);
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
    // One named here would become the default group, and take in the app's own token.
    assert.equal(entitlements['keychain-access-groups'], undefined);
  }

  const project = read('ios/BabyLog.xcodeproj/project.pbxproj');
  assert.ok(project.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`));
  assert.ok(project.includes('IPHONEOS_DEPLOYMENT_TARGET = 17.0;'));
});
