import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRecord, editRecord } from '../src/db/edits.js';
import { entriesBetween } from '../src/db/entries.js';
import { readLog } from '../src/db/logs.js';
import { TRIGGERED, tableWrittenBy } from '../src/db/tables.js';
import { watchQuery } from '../src/db/watch.js';
import { addEntry, openLog } from './support/log.js';
import { openConnection } from './support/sqlite.js';

const started_at = '2027-01-06T03:00:00.000Z';
const now = Date.parse(started_at);
const stored = (db) => db.read((sql) => entriesBetween(sql, 0, now + 1));

test('an entry is stored whole, as pending, under this parent and baby', async () => {
  const db = await openLog();
  const entry = await addEntry(db, { type: 'feed', started_at, amount_ml: 118.294, note: '[1]' });
  const { userId, baby } = await db.read(readLog);
  assert.deepEqual(await stored(db), [{ ...entry, sync_state: 'pending', sync_error: null }]);
  assert.deepEqual([entry.recorded_by, entry.baby_id], [userId, baby.id]);
});

test('an edit that changes nothing writes nothing', async () => {
  const db = await openLog();
  const { id, updated_at } = await addEntry(db, { type: 'feed', started_at, amount_ml: 120 });
  await db.write((sql) => editRecord(sql, 'entries', id, { amount_ml: 120 }, now + 5000));
  assert.equal((await stored(db))[0].updated_at, updated_at);
});

test('a failed write leaves nothing behind, tells no one and holds up no other', async () => {
  const db = await openLog();
  const heard = [];
  db.subscribe((source) => heard.push(source));
  const failing = db.write(async (sql) => {
    await createRecord(sql, 'entries', { type: 'feed', started_at }, now);
    await createRecord(sql, 'entries', { type: 'feed', started_at, amount_ml: 501 }, now);
  });
  const next = addEntry(db, { type: 'diaper', started_at });
  await assert.rejects(failing, { code: 'out_of_range', field: 'amount_ml' });
  await next;
  assert.deepEqual(
    (await stored(db)).map((entry) => entry.type),
    ['diaper'],
  );
  assert.deepEqual(heard, ['parent']);
});

test('a full disk is reported as itself', async () => {
  const connection = openConnection();
  const db = await openLog(connection);
  await connection.execAsync('PRAGMA max_page_count = 1');
  const longNote = { type: 'other', started_at, note: '가'.repeat(2000) };
  const overfill = db.write(async (sql) => {
    for (let added = 0; added < 10; added += 1) await createRecord(sql, 'entries', longNote, now);
  });
  await assert.rejects(overfill, /disk is full/);
  assert.deepEqual(await stored(db), []);
});

/** Watches `query`, and gives `heard()`: its results so far, once the database is at rest. */
function watch(db, query, options) {
  const results = [];
  watchQuery(db, query, (data) => results.push(data), assert.ifError, options);
  return async () => {
    await new Promise(setImmediate);
    return results;
  };
}

test('a watcher reads again only after a write that changed a table that it read', async () => {
  const db = await openLog();
  const [entries, log] = [(sql) => entriesBetween(sql, 0, now + 1), readLog].map((query) =>
    watch(db, query),
  );
  const runs = async () => [(await entries()).length, (await log()).length];
  assert.deepEqual(await runs(), [1, 1]);
  await addEntry(db, { type: 'feed', started_at });
  assert.deepEqual(await runs(), [2, 1]);
  await db.write((sql) => sql.run("UPDATE members SET colour = 'amber'"));
  assert.deepEqual(await runs(), [2, 2]);
  await db.write((sql) => sql.run('DELETE FROM entries WHERE deleted = 1'));
  assert.deepEqual(await runs(), [2, 2]);
});

test('a record that was only sent wakes just the watchers that tell it from one that waits', async () => {
  const db = await openLog();
  await addEntry(db, { type: 'feed', started_at });
  const state = async (sql) => (await entriesBetween(sql, 0, now + 1))[0].sync_state;
  const waiting = async (sql) =>
    (await sql.all("SELECT id FROM entries WHERE sync_state = 'pending'")).length;
  const calm = watch(db, state, { showsWaiting: false });
  const marked = watch(db, state, { showsWaiting: true });
  const counting = watch(db, waiting, { showsWaiting: false });
  await counting();
  await db.write((sql) => sql.run("UPDATE entries SET sync_state = 'synced'"), 'sent');
  assert.deepEqual(await Promise.all([calm(), marked(), counting()]), [
    ['synced'],
    ['pending', 'synced'],
    [1, 0],
  ]);
});

test('watchers know of every table that a trigger writes, and no view hides one', async () => {
  const db = await openLog();
  const hidden = await db.read((sql) =>
    sql.all("SELECT tbl_name, sql FROM sqlite_schema WHERE type IN ('trigger', 'view')"),
  );
  for (const { tbl_name, sql } of hidden) {
    for (const statement of sql.split('BEGIN').at(-1).split(';').slice(0, -1)) {
      assert.ok(TRIGGERED[tbl_name]?.includes(tableWrittenBy(statement)), sql);
    }
    assert.match(sql, /^CREATE TRIGGER/);
  }
});
