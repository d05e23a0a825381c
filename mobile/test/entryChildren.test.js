import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@baby-log/core';
import { addChild } from '../src/db/children.js';
import { moveEntry } from '../src/db/moveEntry.js';
import { editorOn } from './support/editor.js';
import { openWorld, settle } from './support/family.js';

const SEOU = { name: 'Seo-u', birth_date: '2026-10-08', sex: 'male' };

/** Two phones with the `first` twin on screen. */
async function twins(t) {
  const { mum, dad } = await (await openWorld(t)).couple();
  const second = await mum.db.write((sql) => addChild(sql, SEOU, mum.now()));
  await settle(mum, dad);
  return { mum, dad, first: (await mum.log()).baby.id, second: second.id };
}

test("a new entry is for the child on screen or the one named, and starts as that child's usual", async (t) => {
  const { mum, first, second } = await twins(t);
  await mum.add({ feed_kind: 'bottle', amount_ml: 90 });
  await mum.add({ feed_kind: 'bottle', amount_ml: 150, baby_id: second });
  const ofNoLog = crypto.randomUUID();
  for (const [babyId, expected] of [
    [undefined, [first, 90]],
    [second, [second, 150]],
    [ofNoLog, [first, 90]],
  ]) {
    const editor = await editorOn(mum, { type: 'feed', babyId });
    const { baby_id, amount_ml } = await editor.set('kind', 'bottle').save();
    assert.deepEqual([baby_id, amount_ml], expected);
  }
});

test("a sleep is held only against its own child's, whoever is on screen", async (t) => {
  const { mum, second } = await twins(t);
  const ago = (hours) => toInstant(mum.now() - hours * HOUR_MS);
  const running = await mum.add({ type: 'sleep', started_at: ago(3) });
  const nap = await mum.add({
    type: 'sleep',
    started_at: ago(2),
    ended_at: ago(1),
    baby_id: second,
  });

  const reopened = await (await editorOn(mum, { id: nap.id })).stillAsleep().save();
  assert.deepEqual([reopened.baby_id, reopened.ended_at], [second, null]);
  const another = await editorOn(mum, { type: 'sleep', babyId: second });
  assert.deepEqual(another.result().errors, { ended_at: 'needs_end_while_asleep' });
  await (await editorOn(mum, { id: nap.id })).endNow().save();
  assert.equal((await mum.find(running.id)).ended_at, null);
});

test("a second entry is its own child's, asked for or not", async (t) => {
  const { mum, dad, second } = await twins(t);
  const { id } = await mum.add({
    type: 'other',
    other_kind: 'medicine',
    dose: '5 ml',
    baby_id: second,
  });
  await settle(mum, dad);
  const asked = await (await editorOn(dad, { id })).choose('bath');
  assert.equal((await asked.save()).baby_id, second);

  const editor = (await editorOn(dad, { id })).set('dose', '4 ml');
  await mum.edit(id, { other_kind: 'temperature', dose: null });
  await settle(mum, dad);
  const unasked = await editor.save();
  assert.deepEqual([unasked.id === id, unasked.baby_id, unasked.dose], [false, second, '4 ml']);
});

test('what is being typed follows an entry that the partner moves, and does not move it back', async (t) => {
  const { mum, dad, second } = await twins(t);
  const { id } = await mum.add({});
  await settle(mum, dad);
  const editor = (await editorOn(dad, { id })).set('amount', '140');
  await mum.db.write((sql) => moveEntry(sql, id, second, mum.now()));
  await settle(mum, dad);
  await editor.save();
  await settle(dad, mum);
  const { baby_id, amount_ml } = await mum.find(id);
  assert.deepEqual([baby_id, amount_ml], [second, 140]);
});
