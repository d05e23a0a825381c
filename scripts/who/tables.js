// WHO's tables may not be committed, so each checkout makes the JSON that the app bundles.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { MOBILE, ROOT } from '../shell.js';

export const WHO_FOLDER = resolve(process.env.WHO_TABLES_DIR ?? join(ROOT, '../shared/who'));
export const WHO_JSON = join(MOBILE, 'assets/who/tables.json');
export const WHO_URL =
  'https://raw.githubusercontent.com/WorldHealthOrganization/anthro/96dac5f6b3799d9f206182c5c57c86396cadde50/data-raw/growthstandards';

const SOURCES = {
  length: ['lenanthro.txt', '7cf462b2a4f8c53946fab7ad280906a6097d6ed94ebc7a68081770d4dbcbf893'],
  weight: ['weianthro.txt', '2e2e5c5c1d447f50f6ef92904a581c4b429579a34f831518ae28364bc2d668c1'],
  head: ['hcanthro.txt', '16ee70120c9c77de330616f7a3f61c8b672e12f89386d09818363ebf532aae8a'],
};
const SEXES = { 1: 'male', 2: 'female' };
const DOWNLOAD_TIMEOUT_MS = 20_000;
// Stands in for tables that could not be had, so that the app still bundles.
const NONE = 'null';

async function download(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

function parseTable(text) {
  const table = { male: [], female: [] };
  for (const line of text.trim().split('\n').slice(1)) {
    const [sex, ageDays, l, m, s] = line.split('\t').map(Number);
    table[SEXES[sex]][ageDays] = [l, m, s];
  }
  return table;
}

async function readTables(read) {
  const tables = Object.entries(SOURCES).map(async ([standard, [name, sha256]]) => {
    const bytes = await read(name);
    if (createHash('sha256').update(bytes).digest('hex') !== sha256)
      throw new Error(`${name} has the wrong SHA-256`);
    return [standard, parseTable(bytes.toString())];
  });
  return Object.fromEntries(await Promise.all(tables));
}

async function writeWhole(file, text) {
  await mkdir(dirname(file), { recursive: true });
  const draft = `${file}.${process.pid}`;
  await writeFile(draft, text);
  await rename(draft, file);
}

/**
 * Writes `{ standard: { sex: [[L, M, S] for each day of age] } }` to `target`, unless it is there
 * already. If the tables can't be had, resolves with one line that says why.
 */
export async function makeWhoTables({ folder, url, target }) {
  if (existsSync(target) && (await readFile(target, 'utf8')) !== NONE) return undefined;
  const isLocal = existsSync(folder);
  const read = (name) => (isLocal ? readFile(join(folder, name)) : download(`${url}/${name}`));
  try {
    await writeWhole(target, JSON.stringify(await readTables(read)));
    return undefined;
  } catch (error) {
    await writeWhole(target, NONE);
    const source = isLocal ? folder : new URL(url).host;
    return `No WHO growth tables from ${source} (${error.cause?.code ?? error.message}), so Growth has no curves: set WHO_TABLES_DIR to a folder with WHO's files (see docs/figures.md).`;
  }
}
