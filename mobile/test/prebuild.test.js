import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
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
const expo = (...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      APP_ID,
      SERVER_URL: 'https://log.example.org',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
let manifest;

before(async () => {
  for (const part of ['package.json', 'app.config.js', 'assets', 'plugins', 'targets', 'src']) {
    cpSync(join(mobile, part), join(copy, part), { recursive: true });
  }
  symlinkSync(join(mobile, '../node_modules'), join(copy, 'node_modules'));
  expo('prebuild', '--no-install');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  ));
});
after(() => rmSync(copy, { recursive: true }));

test("a phone build carries the server's address", () => {
  const { extra } = JSON.parse(expo('config', '--json', '--type', 'public'));
  assert.equal(extra.serverUrl, 'https://log.example.org');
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

test('iOS plays in the background, has the URL scheme, and asks for no microphone or Face ID', () => {
  const info = readPlist('BabyLog/Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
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
  const entitlements = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };
  assert.deepEqual({ ...readPlist('BabyLog/BabyLog.entitlements') }, entitlements);
  assert.deepEqual({ ...readPlist('.targets/BabyLogWidget/generated.entitlements') }, entitlements);

  const project = read('ios/BabyLog.xcodeproj/project.pbxproj');
  assert.ok(project.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`));
  assert.ok(project.includes('IPHONEOS_DEPLOYMENT_TARGET = 17.0;'));
});
