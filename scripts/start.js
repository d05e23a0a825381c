import './build.js';
import { existsSync } from 'node:fs';
import { CHECKOUT_DATA_DIR } from '../backend/dataDir.js';

// Read first, since .env never overrides a value that is already set.
if (existsSync('.env')) process.loadEnvFile();
process.env.DATA_DIR ||= CHECKOUT_DATA_DIR;
await import('../backend/cli.js');
