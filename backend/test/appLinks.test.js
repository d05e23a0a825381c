import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { phone } from './support/parents.js';
import { testServer } from './support/setup.js';

const [upload, store] = ['1A', 'B2'].map((byte) => Array(32).fill(byte).join(':'));

test('the server vouches for the phone app, to Apple and to Google', async (t) => {
  const env = {
    APP_ID: 'org.example.babylog',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: `${upload.toLowerCase()}, ${store}`,
  };
  const { call } = phone(await testServer({ env }, t));

  const apple = await call('GET', '/.well-known/apple-app-site-association');
  assert.match(apple.headers.get('content-type'), /^application\/json/);
  assert.deepEqual(apple.body.applinks.details, [
    { appIDs: ['ABCDE12345.org.example.babylog'], components: [{ '/': '/join/*' }] },
  ]);

  const [{ relation, target }] = (await call('GET', '/.well-known/assetlinks.json')).body;
  assert.deepEqual(relation, ['delegate_permission/common.handle_all_urls']);
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'org.example.babylog',
    sha256_cert_fingerprints: [upload, store],
  });
});

test('a SHA-1 fingerprint, which keytool prints first, is refused by name', () => {
  assert.throws(
    () => readConfig({ ANDROID_CERT_SHA256: upload.slice(0, 59) }),
    /^Error: ANDROID_CERT_SHA256 must list/,
  );
});
