import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

// Other versions of the app and the server, to mix with today's. Each is `{ openDevice, startServer }`
// for `openWorld`, from a copy of its sources under node_modules, where it finds today's packages.

const ROOT = path.resolve(import.meta.dirname, '../../..');
const FIRST_RELEASE = '3ed7e7d';
const SOURCES = ['package.json', 'core', 'backend', 'mobile/package.json', 'mobile/src'];
const SUPPORT = 'mobile/test/support';

async function load(folder) {
  const from = (file) => import(pathToFileURL(path.join(folder, file)));
  const { openDevice, KILLED } = await from(`${SUPPORT}/device.js`);
  const { startServer } = await from('backend/test/support/server.js');
  const { LIMITS, RECORD_KINDS } = await from('core/index.js');
  return { openDevice, startServer, KILLED, LIMITS, fields: RECORD_KINDS.entries.fields };
}

function loadCopy(fill) {
  const cache = path.join(ROOT, 'node_modules/.cache');
  fs.mkdirSync(cache, { recursive: true });
  const folder = fs.mkdtempSync(path.join(cache, 'baby-log-'));
  process.once('exit', () => fs.rmSync(folder, { recursive: true }));
  fill(folder);
  fs.mkdirSync(path.join(folder, 'node_modules/@baby-log'), { recursive: true });
  fs.symlinkSync('../../core', path.join(folder, 'node_modules/@baby-log/core'));
  return load(folder);
}

export const loadCurrent = () => load(ROOT);

/** Version 1.0.0 itself, out of this repository's history. */
export const loadReleased = () =>
  loadCopy((folder) => {
    const options = { cwd: ROOT, maxBuffer: 2 ** 26 };
    const input = execFileSync('git', ['archive', FIRST_RELEASE, ...SOURCES, SUPPORT], options);
    execFileSync('tar', ['-x', '-C', folder], { input });
  });

/**
 * Today's code with the field `mood`, the kind `walk` and the type `vaccine`, added as
 * docs/architecture.md says to add them.
 */
export const loadNext = () =>
  loadCopy((folder) => {
    for (const source of [...SOURCES, SUPPORT])
      fs.cpSync(path.join(ROOT, source), path.join(folder, source), { recursive: true });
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
  });
