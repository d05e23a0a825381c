import './build.js';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.js';

// Read first, since .env never overrides a value that is already set.
if (existsSync('.env')) process.loadEnvFile();
process.env.DATA_DIR ||= join(ROOT, 'data');
await import('../backend/cli.js');
