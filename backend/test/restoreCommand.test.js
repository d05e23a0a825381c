import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { listTables } from '../database/schema.js';
import { POSTGRES_ONLY, SQLITE_ONLY, temporaryFolder, withDatabase } from './support/databases.js';
import { documented, runInShell } from './support/manual.js';
import { entries, entry, family, idsOf, ok, refused, soloOwner } from './support/parents.js';
import {
  copyCheckout,
  runCommand,
  settingsFor,
  startProcess,
  stopsWith,
} from './support/processes.js';
import { testDatabase, testServer } from './support/setup.js';

const [BACK_UP, RESTORE] = [documented('Making a backup'), documented('Restoring')];

/** A running server with a backup that holds `saved`, and that lacks the entry `lost`. */
async function backedUp(t) {
  const database = await testDatabase(t);
  const [server, folder] = [await database.start(), temporaryFolder()];
  const [owner, saved, lost] = [await soloOwner(server), entries(300), entry()];
  await ok(owner.push({ entries: saved }));
  await runInShell(BACK_UP, database.settings, folder);
  const seen = (await ok(owner.push({ entries: [lost] }))).changed_at;
  const file = path.join(folder, 'baby-log.backup');

  async function assertServes(expected, settings) {
    const again = await database.start(settings);
    assert.deepEqual(idsOf(await owner.through(again).pullEntries()), idsOf(expected));
    return again;
  }
  return { ...database, server, folder, file, owner, saved, lost, seen, assertServes };
}

const overwrite = (file, at, bytes) =>
  fs.writeFileSync(file, fs.readFileSync(file).fill(0xaa, at, at + bytes));

test('the documented restore works on a new machine, and phones notice it', async (t) => {
  const { folder, owner, saved, seen, assertServes } = await backedUp(t);
  const { settings } = await testDatabase(t);
  settings.DATA_DIR = path.join(settings.DATA_DIR, 'not/there');
  assert.doesNotMatch(await runInShell(RESTORE, settings, folder), /kept/);
  const server = await assertServes(saved, settings);
  await refused(owner.through(server).pull({ seen }), '409 reset');
});

test('it waits for the server to stop, copes with a trailing slash and a leftover WAL, and can be undone', async (t) => {
  const { server, folder, file, saved, lost, assertServes, ...database } = await backedUp(t);
  const settings = { ...database.settings, DATA_DIR: `${database.settings.DATA_DIR}/` };
  await stopsWith(/a server is using/, ['restore', file], settings);
  await server.stop('SIGKILL');
  if (database.dataDir) assert.ok(fs.statSync(`${database.dataDir}/baby-log.sqlite-wal`).size > 0);

  const [, kept] = /is kept in (.*)\n/.exec(await runInShell(RESTORE, settings, folder));
  await (await assertServes(saved, settings)).stop('SIGKILL');
  assert.equal((await runCommand(['restore', kept], settings)).code, 0);
  await assertServes([...saved, lost], settings);
});

test('a backup that is no good is refused, and the database stays as it is', async (t) => {
  const { server, file, folder, saved, lost, settings, assertServes } = await backedUp(t);
  await server.stop('SIGTERM');
  const whole = fs.readFileSync(file);
  const bad = path.join(folder, 'bad');
  const isRefused = (why) => stopsWith(why, ['restore', bad], settings);

  await isRefused(/cannot restore .*bad: there is no such file/);
  fs.writeFileSync(bad, '');
  await isRefused(/not a database/);
  fs.writeFileSync(bad, whole.subarray(0, -20));
  await isRefused(/malformed|cut short|end of file/);
  fs.writeFileSync(bad, whole);
  overwrite(bad, whole.length - 8192, 4096);
  await isRefused(/cannot restore/);

  for (const [change, why] of [
    [sql`insert into kysely_migration values ('999-future', '2099')`, /newer version/],
    [sql`drop table tries`, /no table tries/],
    [sql`drop table kysely_migration`, /not a backup of Baby Log/],
  ]) {
    const other = await testServer({}, t);
    await change.execute(other.app.context.db);
    fs.rmSync(bad);
    await runCommand(['backup', bad], settingsFor(other));
    await isRefused(why);
  }
  await assertServes([...saved, lost]);
});

test('the server will not start without one of its tables, until it is restored', async (t) => {
  const { server, folder, saved, settings, assertServes, ...database } = await backedUp(t);
  await server.stop('SIGTERM');
  await withDatabase(database, (db) => sql`drop table records`.execute(db));
  await stopsWith(/no table records.*damaged.*baby-log restore/, [], settings);
  await runInShell(RESTORE, settings, folder);
  await assertServes(saved);
});

test('nor on a damaged file, which it leaves as it is', SQLITE_ONLY, async (t) => {
  const { server, folder, saved, settings, dataDir, assertServes } = await backedUp(t);
  await server.stop('SIGTERM');
  const file = path.join(dataDir, 'baby-log.sqlite');

  for (const damage of [
    () => overwrite(file, fs.statSync(file).size - 8192, 4096),
    () => overwrite(file, 0, 100),
    () => fs.truncateSync(file, 20_000),
    () => fs.truncateSync(file, 0),
  ]) {
    damage();
    const damaged = fs.readFileSync(file);
    await stopsWith(/damaged.*baby-log restore/, [], settings);
    const [, kept] = /is kept in (.*)\n/.exec(await runInShell(RESTORE, settings, folder));
    assert.ok(fs.readFileSync(kept).equals(damaged));
  }

  await (await assertServes(saved)).stop('SIGKILL');
  fs.rmSync(file);
  fs.writeFileSync(`${file}-wal`, 'the latest writes');
  await stopsWith(/only its -wal file is left/, [], settings);
  await runInShell(RESTORE, settings, folder);
  await assertServes(saved);
});

test('nor after a restore that was cut short', SQLITE_ONLY, async (t) => {
  const { server, folder, saved, settings, dataDir, assertServes } = await backedUp(t);
  await server.stop('SIGTERM');
  const file = path.join(dataDir, 'baby-log.sqlite');
  fs.renameSync(file, `${file}.restoring`);
  await stopsWith(/cut short/, [], settings);
  await runInShell(RESTORE, settings, folder);
  await assertServes(saved);
});

test('backup and restore find the data of `npm start`', SQLITE_ONLY, async (t) => {
  const [checkout, home] = [copyCheckout(), temporaryFolder()];
  const [data, file] = [path.join(checkout, 'data'), path.join(home, 'backup')];
  const unset = { DATA_DIR: '', HOME: home };
  const npmStart = () => startProcess(t, { DATA_DIR: data });
  const server = await npmStart();
  const owner = await soloOwner(server);
  assert.equal((await runCommand(['backup', file], unset, home, checkout)).code, 0);

  await server.stop('SIGKILL');
  fs.rmSync(data, { recursive: true });
  assert.equal((await runCommand(['restore', file], unset, checkout, checkout)).code, 0);
  await ok(owner.through(await npmStart()).pull());

  await runCommand(['restore', file], { DATA_DIR: path.join(home, '.baby-log') });
  await stopsWith(/set DATA_DIR/, ['backup', `${file}2`], unset, checkout, checkout);
});

async function rowsOf(db) {
  const rows = {};
  for (const table of await listTables(db)) {
    const found = await db.selectFrom(table).selectAll().execute();
    rows[table] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}

test(
  'the documented move to PostgreSQL takes every row, and no phone starts again',
  POSTGRES_ONLY,
  async (t) => {
    const [dataDir, target] = [temporaryFolder(), await testDatabase(t)];
    const before = await startProcess(t, { DATA_DIR: dataDir });
    const { owner, partner } = await family(before);
    const log = entries(2500, { note: '잘 먹었어요 👶 "quoted" \\ and\nmore' });
    await partner.pushEntries(log);
    const seen = await partner.cursor();
    await before.stop('SIGTERM');
    // What was there before is replaced.
    const trial = await target.start();
    await soloOwner(trial);
    await trial.stop('SIGTERM');

    const move = documented('Moving from SQLite to PostgreSQL');
    const commands = move.replace(/postgres:\S+/, target.databaseUrl);
    await runInShell(commands, { DATA_DIR: dataDir }, temporaryFolder());
    assert.deepEqual(await withDatabase(target, rowsOf), await withDatabase({ dataDir }, rowsOf));

    const [after, feed] = [await target.start(), entry()];
    await ok(partner.through(after).push({ seen, entries: [feed] }));
    assert.deepEqual(idsOf(await owner.through(after).pullEntries({ since: seen, seen })), [
      feed.id,
    ]);
  },
);

test("a dump is refused by SQLite, and by another program's database", POSTGRES_ONLY, async (t) => {
  const dump = path.join(import.meta.dirname, 'fixtures/001.pgdump');
  await stopsWith(/backup of PostgreSQL/, ['restore', dump]);
  const other = await testDatabase(t);
  await withDatabase(other, (db) => sql`create table orders (id text)`.execute(db));
  await stopsWith(/not Baby Log's/, ['restore', dump], other.settings);
});

test(
  "a restore drops no other program's table, beside ours or made by Kysely too",
  POSTGRES_ONLY,
  async (t) => {
    const backup = path.join(import.meta.dirname, 'fixtures/001.sqlite');
    const [shared, other] = [await testDatabase(t), await testDatabase(t)];
    assert.equal((await runCommand(['restore', backup], shared.settings)).code, 0);
    await withDatabase(shared, (db) => sql`create table orders (id text)`.execute(db));
    await withDatabase(other, async (db) => {
      await sql`create table users (id text)`.execute(db);
      await sql`create table kysely_migration as select 'a-shop' as name`.execute(db);
    });
    for (const { settings } of [shared, other])
      await stopsWith(/not Baby Log's/, ['restore', backup], settings);
  },
);
