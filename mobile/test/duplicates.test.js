import assert from 'node:assert/strict';
import { test } from 'node:test';
import { combine, keepBoth, likelyDuplicates } from '../src/db/duplicates.js';
import { assertInStep, openWorld, settle } from './support/family.js';

const at = (time) => `2027-01-06T${time}.000Z`;
const pairsOn = async (device) =>
  (await device.db.read(likelyDuplicates)).map((pair) => pair.map((entry) => entry.id));
const answer = async (device, write) => {
  const [ids] = await pairsOn(device);
  await device.db.write((sql) => write(sql, ids, device.now()));
};

async function bothLogged(t) {
  const { mum, dad } = await (await openWorld(t)).couple();
  const hers = await mum.add({ started_at: at('03:00:00'), feed_kind: 'bottle', note: 'hungry' });
  const his = await dad.add({ started_at: at('03:02:00'), amount_ml: 120, note: 'burped' });
  await settle(mum, dad);
  return { mum, dad, hers, his };
}

test("only two parents' entries of one type within five minutes are offered", async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const older = await mum.add({ started_at: at('01:00:00') });
  const newer = await dad.add({ started_at: at('01:05:00') });
  await mum.add({ started_at: at('02:00:00') });
  await dad.add({ started_at: at('02:05:01') });
  await mum.add({ started_at: at('03:00:00') });
  await mum.add({ started_at: at('03:01:00') });
  await dad.add({ started_at: at('03:01:00'), type: 'diaper' });
  await settle(mum, dad);
  assert.deepEqual(await pairsOn(mum), [[newer.id, older.id]]);
});

test('"keep both" is remembered on both phones', async (t) => {
  const { mum, dad } = await bothLogged(t);
  await answer(mum, keepBoth);
  await settle(mum, dad);
  assert.deepEqual(await pairsOn(dad), []);
  assert.equal((await dad.rows()).filter((entry) => !entry.deleted).length, 2);
});

test('two offline answers of "combine" leave one entry, with all that both held', async (t) => {
  const { mum, dad, hers, his } = await bothLogged(t);
  await answer(mum, combine);
  await answer(dad, combine);
  await settle(mum, dad);
  await assertInStep(mum, dad);
  const [kept, ...others] = (await mum.rows()).filter((entry) => !entry.deleted);
  assert.deepEqual(others, []);
  assert.equal(kept.id, [hers.id, his.id].sort()[0]);
  assert.deepEqual(
    [kept.started_at, kept.feed_kind, kept.amount_ml],
    [at('03:00:00'), 'bottle', 120],
  );
  assert.deepEqual(kept.note.split('\n').sort(), ['burped', 'hungry']);
});
