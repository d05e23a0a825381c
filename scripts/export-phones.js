// Makes the iOS and Android bundles, which catches an import that only the web accepts.
import './setup.js';
import { expo } from './shell.js';

// Hermes' compiler ships for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
// These bundles go to no phone, so any address will do.
expo(`export --platform ios --platform android --output-dir .expo/bundles ${bytecode}`, {
  SERVER_URL: 'https://log.example.org',
});
