// Builds the app for the web into mobile/dist, when what it is made of has changed.
import './setup.js';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, MOBILE } from './shell.js';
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
  'scripts/serviceWorker.js',
  'core',
  ...inApp.map((name) => `mobile/${name}`),
];

await whenStale({ inputs, stamp: 'mobile/dist/.built' }, async () => {
  console.log('Building the app for the web.');
  expo('export --platform web --output-dir dist');
  // The page and its manifest need these under fixed names.
  for (const image of ['icon.png', 'splash.png']) {
    copyFileSync(join(MOBILE, 'assets', image), join(MOBILE, 'dist', image));
  }
  // Imported only now, since the packages may have been installed a moment ago.
  const { writeServiceWorker } = await import('./serviceWorker.js');
  await writeServiceWorker(join(MOBILE, 'dist'));
});
