// Builds the app for the web into mobile/dist, when what it is made of has changed.
import './setup.js';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { compressCode } from './compress.js';
import { expo, MOBILE } from './shell.js';
import { whenStale } from './whenStale.js';

const DIST = join(MOBILE, 'dist');
const inApp = [
  'App.js',
  'index.js',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'assets',
  'patches',
  'public',
  'src',
];
const inputs = [
  'package-lock.json',
  'scripts/build.js',
  'scripts/compress.js',
  'scripts/serviceWorker.js',
  'scripts/webFonts.js',
  'core',
  ...inApp.map((name) => `mobile/${name}`),
];

await whenStale({ inputs, stamp: 'mobile/dist/.built' }, async () => {
  console.log('Building the app for the web.');
  expo('export --platform web --output-dir dist');
  // The page and its manifest need these under fixed names.
  for (const image of ['icon.png', 'splash.svg']) {
    copyFileSync(join(MOBILE, 'assets', image), join(DIST, image));
  }
  // Imported only now, since the packages may have been installed a moment ago.
  const { writeWebFonts } = await import('./webFonts.js');
  const { writeServiceWorker } = await import('./serviceWorker.js');
  for (const step of [writeWebFonts, compressCode, writeServiceWorker]) await step(DIST);
});
