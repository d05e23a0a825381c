import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { POSTGRES_ONLY, SQLITE_ONLY, temporaryFolder, withDatabase } from './support/databases.js';
import { entries, entry, ok, soloOwner } from './support/parents.js';
import { launch, runCommand, stopsWith, THIS_CHECKOUT, until } from './support/processes.js';
import { startServer } from './support/server.js';
import { testDatabase } from './support/setup.js';

const [SAVED, LIVE] = [301, 302];

/** A database with no server on it, and a backup that has one record fewer. */
async function backedUp(t) {
  const database = await testDatabase(t);
  const [{ settings, dataDir, databaseUrl }, folder] = [database, temporaryFolder()];
  const file = path.join(folder, 'backup');
  const server = await startServer({ dataDir, databaseUrl });
  const owner = await soloOwner(server);
  await ok(owner.push({ entries: entries(SAVED - 1, { note: 'a private note' }) }));
  assert.equal((await runCommand(['backup', file], settings)).code, 0);
  await ok(owner.push({ entries: [entry()] }));
  await server.close();

  const query = (statement) =>
    withDatabase(database, async (db) => (await statement.execute(db)).rows);
  const countRecords = async () => (await query(sql`select id from records`)).length;
  const listKept = () =>
    fs.readdirSync(settings.DATA_DIR).filter((name) => /replaced|restoring/.test(name));
  return { ...database, folder, file, query, countRecords, listKept };
}

function withBitFlipped(file, find) {
  const [bytes, copy] = [fs.readFileSync(file), path.join(temporaryFolder(), 'flipped')];
  bytes[find(bytes)] ^= 1;
  fs.writeFileSync(copy, bytes);
  return copy;
}

test('a backup with one flipped bit is refused, and nothing is left of the try', async (t) => {
  const { file, settings, countRecords, listKept } = await backedUp(t);
  for (const share of [0.3, 0.9, 0.9999]) {
    const flipped = withBitFlipped(file, ({ length }) => Math.floor(length * share));
    await stopsWith(/was changed or cut short/, ['restore', flipped], settings);
  }
  assert.deepEqual([await countRecords(), listKept()], [LIVE, []]);
  assert.equal((await runCommand(['restore', file], settings)).code, 0);
  assert.equal(await countRecords(), SAVED);
});

test('so is one of an earlier version, which has no seal, if a record is broken', async (t) => {
  const { settings, databaseUrl, countRecords, listKept } = await backedUp(t);
  const fixture = (name) => path.join(import.meta.dirname, 'fixtures', name);
  for (const offset of [0, 3]) {
    const find = (bytes) => bytes.lastIndexOf('"started_at"') + offset;
    const flipped = withBitFlipped(fixture('005.sqlite'), find);
    await stopsWith(/the record \S+ in it is damaged/, ['restore', flipped], settings);
  }
  if (databaseUrl) {
    const flipped = withBitFlipped(
      fixture('005.pgdump'),
      (bytes) => bytes.lastIndexOf('x\x9c', -200, 'latin1') + 4,
    );
    await stopsWith(/cannot restore/, ['restore', flipped], settings);
  }
  assert.deepEqual([await countRecords(), listKept()], [LIVE, []]);
});

/** Runs the command where no file may grow past a few kilobytes, and resolves to its complaint. */
async function withNoRoom(options, settings) {
  const command = [process.execPath, path.join(THIS_CHECKOUT, 'backend/cli.js'), ...options];
  const env = { PATH: process.env.PATH, ...settings };
  const running = promisify(execFile)(
    'bash',
    ['-c', 'ulimit -f 33; exec "$@"', 'bash', ...command],
    { env, cwd: temporaryFolder() },
  );
  return (await running.catch((error) => error)).stderr;
}

test('a full disk and a missing folder are named as such, and leave nothing behind', async (t) => {
  const { file, folder, settings, countRecords, listKept } = await backedUp(t);
  await stopsWith(/there is no folder .*nowhere\n/, ['backup', `${folder}/nowhere/b`], settings);
  assert.match(await withNoRoom(['backup', `${file}2`], settings), /the disk is full/);
  assert.match(await withNoRoom(['restore', file], settings), /the disk is full/);
  assert.deepEqual([fs.readdirSync(folder), listKept()], [['backup'], []]);
  assert.equal(await countRecords(), LIVE);
});

/** Runs `work` while no one else can take `mode` of lock on the records. */
const whileLocked = (database, mode, work) =>
  withDatabase(database, async (db) => {
    await sql
      .raw(
        database.databaseUrl
          ? `begin; lock records in ${mode} mode`
          : 'pragma locking_mode = exclusive',
      )
      .execute(db);
    if (!database.databaseUrl) await sql`update households set mark = mark`.execute(db);
    return work();
  });

for (const signal of ['SIGINT', 'SIGKILL']) {
  test(`what a backup leaves after ${signal} is deleted, or told of`, async (t) => {
    const { file, folder, settings, ...database } = await backedUp(t);
    const partial = `${file}2.partial`;
    const { ended } = await whileLocked(database, 'access exclusive', async () => {
      const backup = launch(['backup', `${file}2`], settings);
      await until(() => fs.existsSync(partial));
      backup.child.kill(signal);
      return backup;
    });
    const [{ stderr }, next] = [await ended, await runCommand(['backup', `${file}3`], settings)];
    if (signal === 'SIGKILL') return assert.ok(next.stderr.includes(`${partial} looks like part`));
    assert.match(stderr, /interrupted/);
    assert.deepEqual([fs.readdirSync(folder), next.stderr], [['backup', 'backup3'], '']);
  });

  test(`a dump that is being loaded is not committed after ${signal}`, POSTGRES_ONLY, async (t) => {
    const { file, settings, query, countRecords, listKept, ...database } = await backedUp(t);
    const sessions = async (condition) =>
      (
        await query(
          sql`select 1 from pg_stat_activity where datname = current_database() and application_name = 'psql' and ${sql.raw(condition)}`,
        )
      ).length;
    await whileLocked(database, 'access share', async () => {
      const { child } = launch(['restore', file], settings);
      await until(() => sessions("wait_event_type = 'Lock'"));
      child.kill(signal);
      await until(() => child.exitCode ?? child.signalCode);
    });
    await until(async () => (await sessions('true')) === 0);
    assert.equal(await countRecords(), LIVE);
    if (signal === 'SIGINT') return assert.deepEqual(listKept(), []);
    const [left] = listKept();
    assert.ok((await runCommand(['restore', file], settings)).stdout.includes(left));
  });
}

test(
  'a restore that was killed among its renames is finished into the same folder',
  SQLITE_ONLY,
  async (t) => {
    const { file, settings, dataDir, countRecords, listKept } = await backedUp(t);
    const killer = path.join(temporaryFolder(), 'killer.cjs');
    fs.writeFileSync(
      killer,
      `const fs = require('fs/promises'), { rename } = fs;
     fs.rename = (...names) => rename(...names).then(() => process.kill(process.pid, 'SIGKILL'));`,
    );
    await runCommand(['restore', file], { ...settings, NODE_OPTIONS: `--require=${killer}` });
    assert.equal(fs.existsSync(path.join(dataDir, 'baby-log.sqlite')), false);

    const [, kept] = /kept in (.*)\n/.exec((await runCommand(['restore', file], settings)).stdout);
    assert.deepEqual([await countRecords(), listKept().length], [SAVED, 1]);
    await runCommand(['restore', kept], settings);
    assert.equal(await countRecords(), LIVE);
  },
);
