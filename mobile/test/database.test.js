import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRecord, editRecord } from '../src/db/edits.js';
import { entriesBetween } from '../src/db/entries.js';
import { readLog } from '../src/db/logs.js';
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
