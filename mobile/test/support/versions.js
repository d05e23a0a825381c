import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

// A version of the app and the server is `{ openDevice, startServer }`, for `openWorld`.

const ROOT = path.resolve(import.meta.dirname, '../../..');
const SOURCES = ['package.json', 'core', 'backend', 'mobile/package.json', 'mobile/src'];
const SUPPORT = 'mobile/test/support';

async function load(folder) {
  const from = (file) => import(pathToFileURL(path.join(folder, file)));
  const { openDevice, KILLED } = await from(`${SUPPORT}/device.js`);
  const { startServer } = await from('backend/test/support/server.js');
  const { LIMITS, RECORD_KINDS } = await from('core/index.js');
  const children = await from('mobile/src/db/children.js');
  return { openDevice, startServer, KILLED, LIMITS, children, fields: RECORD_KINDS.entries.fields };
}

export const loadCurrent = () => load(ROOT);

/**
 * Today's code with the field `mood`, the kind `walk` and the type `vaccine`, added as
 * docs/architecture.md says to add them. It is a copy under node_modules, to find today's packages.
 */
export function loadNext() {
  const cache = path.join(ROOT, 'node_modules/.cache');
  fs.mkdirSync(cache, { recursive: true });
  const folder = fs.mkdtempSync(path.join(cache, 'baby-log-'));
  process.once('exit', () => fs.rmSync(folder, { recursive: true }));
  for (const source of [...SOURCES, SUPPORT])
    fs.cpSync(path.join(ROOT, source), path.join(folder, source), { recursive: true });
  fs.mkdirSync(path.join(folder, 'node_modules/@baby-log'), { recursive: true });
  fs.symlinkSync('../../core', path.join(folder, 'node_modules/@baby-log/core'));

  function insertBefore(name, anchor, line) {
    const file = path.join(folder, name);
    const text = fs.readFileSync(file, 'utf8');
    if (!text.includes(anchor)) throw new Error(`${name} no longer has "${anchor}"`);
    fs.writeFileSync(file, text.replace(anchor, `${line}\n${anchor}`));
  }
  insertBefore('core/records.js', 'kept_both: flag', 'mood: optional(z.string().max(40)),');
  insertBefore('core/entryTypes.js', 'bath: {', "walk: { details: ['ended_at'] },");
  insertBefore('core/entryTypes.js', 'sleep: {', 'vaccine: {},');
  const migration = "MIGRATIONS.push('ALTER TABLE entries ADD COLUMN mood TEXT');";
  insertBefore('mobile/src/db/migrate.js', 'export class', migration);
  return load(folder);
}
