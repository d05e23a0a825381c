import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { checkRecord } from '@baby-log/core';
import { countMergePairs, findMergePairs, listMergePairs } from '../src/db/duplicates.js';
import { authorIdOf } from '../src/domain/authors.js';
import { pairDuplicates } from '../src/domain/duplicates.js';
import { answersOf } from './support/answers.js';
import { invite, MUM, openWorld, settle } from './support/family.js';

const at = (time) => `2027-01-06T${time}.000Z`;

async function apart(t) {
  const world = await openWorld(t);
  return { mum: await world.linked('Mum', MUM), dad: await world.solo('Dad') };
}

async function merge(mum, dad) {
  await invite(mum, dad);
  await settle(dad, mum);
  assert.equal(await dad.db.read(countMergePairs), null);
  await dad.db.write(findMergePairs);
  return dad.db.read(listMergePairs);
}

test("only two parents' entries of one type within five minutes are offered", async (t) => {
  const { mum, dad } = await apart(t);
  const older = await mum.add({ started_at: at('01:00:00') });
  const newer = await dad.add({ started_at: at('01:05:00') });
  await mum.add({ started_at: at('02:00:00') });
  await dad.add({ started_at: at('02:05:01') });
  await mum.add({ started_at: at('03:00:00') });
  await mum.add({ started_at: at('03:01:00') });
  await dad.add({ started_at: at('03:01:00'), type: 'diaper' });
  assert.deepEqual(await merge(mum, dad), [[newer.id, older.id]]);
});

test("a merge's pairs are found once, and shrink with either parent's answers and edits", async (t) => {
  const { mum, dad } = await apart(t);
  for (const hour of ['01', '02', '03', '04', '05']) {
    for (const parent of [mum, dad]) await parent.add({ started_at: at(`${hour}:00:00`) });
  }
  const [kept, renamed, combined, moved, open] = await merge(mum, dad);
  await answersOf(dad).keepBoth(kept);
  await answersOf(mum).combine(combined);
  await mum.edit(moved[0], { started_at: at('02:30:00') });
  await mum.edit(renamed[0], { feed_kind: 'bottle' });
  await dad.edit(renamed[1], { feed_kind: 'solids' });
  await mum.edit(open[0], { note: 'still in doubt' });
  // Only a second search would find these.
  for (const parent of [mum, dad]) await parent.add({ started_at: at('01:30:00') });
  await settle(mum, dad);
  await dad.reopen();
  await dad.db.write(findMergePairs);
  assert.deepEqual(
    [await dad.db.read(countMergePairs), await dad.db.read(listMergePairs)],
    [1, [open]],
  );
});

test('a merge of measurements alone has nothing to review', async (t) => {
  const { mum, dad } = await apart(t);
  await dad.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  assert.deepEqual([await merge(mum, dad), await dad.db.read(countMergePairs)], [[], 0]);
});

function entryBy(recorded_by, values) {
  const times = { started_at: at('03:00:00'), updated_at: at('03:00:00') };
  return checkRecord('entries', {
    id: randomUUID(),
    type: 'feed',
    recorded_by,
    ...times,
    ...values,
  }).record;
}

const other = (other_kind, values) => ({ type: 'other', other_kind, ...values });
const medicine = (medicine_name) => other('medicine', { medicine_name });
const diaper = (diaper_kind) => ({ type: 'diaper', diaper_kind });
const bottle = (values) => ({ feed_kind: 'bottle', ...values });
const sleep = (start, end) => ({ type: 'sleep', started_at: at(start), ended_at: end && at(end) });

for (const [name, isPair, hers, his] of [
  ['a bath and a medicine', false, other('bath'), other('medicine')],
  ['a bath and a bare other', true, other('bath'), other(null)],
  ['two medicines', false, medicine('Tylenol'), medicine('Vitamin D')],
  ['one medicine, typed two ways', true, medicine('vitamin d '), medicine('Vitamin D')],
  ['a medicine with a name and one without', true, medicine('Tylenol'), medicine(null)],
  ['a wet and a dirty diaper', true, diaper('wet'), diaper('dirty')],
  ['a bottle and a nursing', false, bottle(), { feed_kind: 'breast_left' }],
  [
    'the left and the right breast',
    false,
    { feed_kind: 'breast_right' },
    { feed_kind: 'breast_left' },
  ],
  [
    'a nursing on both sides and its first side',
    true,
    { feed_kind: 'breast_right', left_seconds: 600 },
    { feed_kind: 'breast_left' },
  ],
  ['formula and breast milk', false, bottle({ milk: 'formula' }), bottle({ milk: 'breast_milk' })],
  ['120 ml and 90 ml', true, bottle({ amount_ml: 120 }), { amount_ml: 90 }],
  ['solids and 120 ml', false, { feed_kind: 'solids' }, { amount_ml: 120 }],
  ['solids and a bare feed', true, { feed_kind: 'solids', amount_g: 80 }, {}],
  [
    'a sleep that ended before one that runs',
    false,
    sleep('03:00:00', '03:00:20'),
    sleep('03:02:00'),
  ],
  [
    'a sleep of a moment inside one that runs',
    false,
    sleep('03:02:00', '03:02:20'),
    sleep('03:00:00'),
  ],
  [
    'two short sleeps in a row',
    false,
    sleep('03:00:00', '03:01:00'),
    sleep('03:02:00', '04:00:00'),
  ],
  ['a whole sleep and one left open', true, sleep('03:00:00', '04:00:00'), sleep('03:02:00')],
]) {
  test(`${name} ${isPair ? 'could be' : 'are not'} one event`, () => {
    const entries = [entryBy('mum', hers), entryBy('dad', his)];
    for (const inTurn of [entries, entries.toReversed()]) {
      assert.equal(pairDuplicates(inTurn).length, Number(isPair));
    }
  });
}

test("one parent's two ids make no pair, but an import in that parent's name does", () => {
  const members = ['before', 'after'].map((user_id) => ({
    user_id,
    account_id: 'after',
    display_name: 'Sam',
  }));
  const pairsWith = (userId) => pairDuplicates([entryBy('after'), entryBy(userId)], members).length;
  assert.deepEqual([pairsWith('before'), pairsWith(authorIdOf('Sam'))], [0, 1]);
});
