import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DETAIL_FIELDS, HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { invite, MUM, openWorld, settle } from './support/family.js';
import { loadReleased } from './support/versions.js';

const released = await loadReleased();

const A_REAL_DAY = [
  { type: 'feed', feed_kind: 'breast_right', left_seconds: 840, right_seconds: 720, amount_ml: 40 },
  { type: 'feed', feed_kind: 'bottle', milk: 'formula', amount_ml: 120 },
  { type: 'feed', feed_kind: 'solids', amount_g: 80 },
  { type: 'other', other_kind: 'medicine', medicine_name: '챔프', dose: '2.5 ml' },
  { type: 'other', other_kind: 'temperature', temperature_c: 38.2 },
  { type: 'other', other_kind: 'pump', amount_ml: 90 },
  { type: 'other', other_kind: 'tummy_time' },
];

test('a phone of 1.0 notes, moves, deletes and restores a real day, and erases no detail', async (t) => {
  const stated = new Set(A_REAL_DAY.flatMap(Object.keys)).add('ended_at');
  assert.ok(DETAIL_FIELDS.every((field) => stated.has(field)));

  const world = await openWorld(t, { listen: false });
  const mum = await world.linked('Mum', MUM, 0);
  const dad = await world.solo('Dad', 0, { version: released });
  await invite(mum, dad);
  const from = (start) => ({
    started_at: toInstant(start),
    ended_at: toInstant(start + 26 * MINUTE_MS),
  });
  const ids = [];
  for (const values of A_REAL_DAY) ids.push((await mum.add({ ...values, ...from(mum.now()) })).id);
  await settle(mum, dad);
  assert.deepEqual((await dad.ids()).toSorted(), ids.toSorted());

  const edit = { note: 'by Dad', ...from(mum.now() - HOUR_MS) };
  const refused = new Set();
  for (const changes of [edit, { deleted: true }, { deleted: false }]) {
    for (const id of ids)
      await dad.edit(id, changes).catch(({ field }) => refused.add(`${id} ${field}`));
    await settle(dad, mum);
  }

  // 1.0 shows a kind that it does not know, but its own rules let it change nothing of that entry.
  const locked = ids.slice(4);
  assert.deepEqual(
    [...refused],
    locked.map((id) => `${id} other_kind`),
  );
  const updated = await world.updateApp(dad);
  await settle(updated, mum);
  for (const phone of [mum, updated]) {
    for (const [index, id] of ids.entries()) {
      const entry = await phone.find(id);
      const expected = { ...A_REAL_DAY[index], ...(!locked.includes(id) && edit), deleted: false };
      assert.deepEqual(entry, { ...entry, ...expected });
    }
  }
});
