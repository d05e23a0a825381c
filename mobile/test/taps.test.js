import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { editRecord } from '../src/db/edits.js';
import { findRecord } from '../src/db/rows.js';
import {
  editEntry,
  endSleep,
  isChangedSince,
  logEntry,
  startSleep,
  undoTap,
} from '../src/db/taps.js';
import { addEntry, openLog } from './support/log.js';

const now = Date.parse('2027-01-06T03:00:00Z');
const sleepFrom = (db, start, end) =>
  addEntry(db, {
    type: 'sleep',
    started_at: toInstant(start),
    ended_at: end ? toInstant(end) : null,
  });
const find = (db, { id }) => db.read((sql) => findRecord(sql, 'entries', id));
const start = (db) => db.write((sql) => startSleep(sql, now));
const end = (db) => db.write((sql) => endSleep(sql, 'mum', now));

test('a bare tap invents no kind or amount', async () => {
  const db = await openLog();
  const [entry] = (await db.write((sql) => logEntry(sql, 'feed', now))).entries;
  assert.deepEqual(
    [entry.started_at, entry.feed_kind, entry.amount_ml],
    [toInstant(now), null, null],
  );
});

test('a second open sleep is refused, by a tap or by an edit, and closes nothing', async () => {
  const db = await openLog();
  const ended = await sleepFrom(db, now - 3 * HOUR_MS, now - 2 * HOUR_MS);
  const open = await sleepFrom(db, now - HOUR_MS);
  const refusal = { code: 'sleep_already_open' };
  await assert.rejects(start(db), refusal);
  await assert.rejects(
    db.write((sql) => editEntry(sql, ended.id, { ended_at: null }, now)),
    refusal,
  );
  assert.equal((await find(db, open)).ended_at, null);
});

test('a forgotten sleep cannot be moved into running beside another', async () => {
  const db = await openLog();
  const forgotten = await sleepFrom(db, now - 25 * HOUR_MS);
  await start(db);
  const moved = { started_at: toInstant(now - HOUR_MS) };
  await assert.rejects(
    db.write((sql) => editEntry(sql, forgotten.id, moved, now)),
    { code: 'sleep_already_open' },
  );
});

test('a sleep opened 25 hours ago blocks nothing, and is never given an end', async () => {
  const db = await openLog();
  const forgotten = await sleepFrom(db, now - 25 * HOUR_MS);
  assert.deepEqual((await end(db)).entries, []);
  await start(db);
  assert.equal((await end(db)).entries.length, 1);
  assert.equal((await find(db, forgotten)).ended_at, null);
});

test('an end set in the editor also ends the sleep that was shown with it', async () => {
  const db = await openLog();
  const sleeps = [];
  for (const ago of [60, 58, 5]) sleeps.push(await sleepFrom(db, now - ago * MINUTE_MS));
  const ended_at = toInstant(now - 15 * MINUTE_MS);
  await db.write((sql) => editEntry(sql, sleeps[0].id, { ended_at, ended_by: 'mum' }, now));
  const stored = await Promise.all(sleeps.map((sleep) => find(db, sleep)));
  assert.deepEqual(
    stored.map((sleep) => sleep.ended_at),
    [ended_at, ended_at, null],
  );
});

test('a later start set in the editor holds for the sleep that was shown with it', async () => {
  const db = await openLog();
  const sleeps = [];
  for (const ago of [60, 58, 5]) sleeps.push(await sleepFrom(db, now - ago * MINUTE_MS));
  const started_at = toInstant(now - 40 * MINUTE_MS);
  await db.write((sql) => editEntry(sql, sleeps[0].id, { started_at }, now));
  const stored = await Promise.all(sleeps.map((sleep) => find(db, sleep)));
  assert.deepEqual(
    stored.map((sleep) => sleep.started_at),
    [started_at, started_at, sleeps[2].started_at],
  );
});

test('one tap ends the sleeps that two offline phones started, and Undo reopens both', async () => {
  const db = await openLog();
  const sleeps = [await sleepFrom(db, now - HOUR_MS), await sleepFrom(db, now - 50 * MINUTE_MS)];
  const tap = await end(db);
  for (const sleep of sleeps) assert.equal((await find(db, sleep)).ended_at, toInstant(now));
  await db.write((sql) => undoTap(sql, tap, now));
  for (const sleep of sleeps) assert.equal((await find(db, sleep)).ended_at, null);
});

test("a partner's clock that is a little ahead neither spoils a new sleep nor blocks its end", async () => {
  const db = await openLog();
  await sleepFrom(db, now - HOUR_MS, now + MINUTE_MS);
  await start(db);
  const [ended] = (await end(db)).entries;
  assert.ok(ended.ended_at > ended.started_at);
});

test('a sleep begun just after one that a fast clock ended is running, not stale', async () => {
  const db = await openLog();
  const { id } = await sleepFrom(db, now - HOUR_MS);
  const tenMinutesFast = { ended_at: toInstant(now + 9 * MINUTE_MS) };
  await db.write((sql) => editRecord(sql, 'entries', id, tenMinutesFast, now - MINUTE_MS));
  const [begun] = (await start(db)).entries;
  assert.equal(begun.started_at, toInstant(now));
  const ending = await db.write((sql) => endSleep(sql, 'mum', now + HOUR_MS));
  assert.deepEqual(
    ending.entries.map((entry) => entry.id),
    [begun.id],
  );
});

test('Undo notices a later edit, and takes back only what the tap did', async () => {
  const db = await openLog();
  const sleep = await sleepFrom(db, now - HOUR_MS);
  const tap = await end(db);
  assert.equal(await db.read((sql) => isChangedSince(sql, tap)), false);
  await db.write((sql) => editRecord(sql, 'entries', sleep.id, { note: 'restless' }, now));
  assert.equal(await db.read((sql) => isChangedSince(sql, tap)), true);
  await db.write((sql) => undoTap(sql, tap, now));
  const { ended_at, note, deleted } = await find(db, sleep);
  assert.deepEqual([ended_at, note, deleted], [null, 'restless', false]);
});
