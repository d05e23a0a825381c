import './build.js';
import { join } from 'node:path';
import { ROOT } from './shell.js';

process.env.DATA_DIR ??= join(ROOT, 'data');
await import('../backend/cli.js');
