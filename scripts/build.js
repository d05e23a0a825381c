// Builds the app for the web into mobile/dist, when what it is made of has changed.
import './setup.js';
import { expo } from './shell.js';
import { whenStale } from './whenStale.js';

const inApp = [
  'App.js',
  'index.js',
  'app.config.js',
  'metro.config.cjs',
  'assets',
  'public',
  'src',
];
const inputs = [
  'package-lock.json',
  'scripts/build.js',
  'core',
  ...inApp.map((name) => `mobile/${name}`),
];

await whenStale({ inputs, stamp: 'mobile/dist/.built' }, () => {
  console.log('Building the app for the web.');
  expo('export --platform web --output-dir dist');
});
