import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, toInstant } from '@baby-log/core';
import { readDeleted } from '../src/db/deleted.js';
import { previewMerge } from '../src/db/merges.js';
import { readQuestion } from '../src/db/account/question.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { listSteps } from '../src/db/steps.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { offline, only } from './support/network.js';
import { stepsOn, undo } from './support/steps.js';

const live = async (phone) => (await phone.rows()).filter((row) => !row.deleted);
const countsOf = ({ entries, measurements, changed }) => [entries, measurements, changed];
const noticeOn = async (phone, wanted) =>
  (await phone.standing()).notices.find(({ topic }) => topic === wanted);

/** A couple who shared 24 entries, until Dad left with his copy. */
async function parted(t) {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  await mum.addMany(24);
  await settle(mum, dad);
  await dad.account.leave();
  return { world, mum, dad, ids: await dad.ids() };
}

const WAYS_BACK = {
  'joining again': ({ mum, dad }) => invite(mum, dad),
  async 'adding the copy later'({ mum, dad }) {
    await invite(mum, dad, { merge: false });
    for (const { id } of await dad.db.read(listSetAside)) await dad.account.mergeSetAside(id);
  },
  async "signing in with the owner's email"({ dad }) {
    await dad.signIn(MUM);
    await dad.account.answerQuestion({ merge: true });
    await settle(dad);
    await dad.account.answerQuestion({ merge: true });
  },
};

for (const [way, comeBack] of Object.entries(WAYS_BACK)) {
  for (const deleted of [3, 24]) {
    test(`${way} deletes none of the ${deleted} entries that were deleted in a copy`, async (t) => {
      const story = await parted(t);
      const { mum, dad, ids } = story;
      for (const id of ids.slice(0, deleted)) await dad.edit(id, { deleted: true });
      await comeBack(story);
      await settle(dad, mum);
      await assertInStep(mum, dad);
      assert.equal((await live(mum)).length, 24);
      assert.deepEqual(await dad.db.read(listSetAside), []);
    });
  }
}

/** In his copy, Dad adds two entries and a weight, changes one entry and deletes another. */
async function livedApart(t) {
  const story = await parted(t);
  const { mum, dad, ids } = story;
  await dad.addMany(2);
  await dad.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  await dad.edit(ids[0], { note: 'apart' });
  await dad.edit(ids[1], { deleted: true });
  // Neither of these is Dad's doing, and a merge leaves them be.
  await mum.edit(ids[0], { amount_ml: 80 });
  await mum.edit(ids[2], { deleted: true });
  await settle(mum);
  return story;
}

test('the preview counts what is new and what would change, and sends none of it', async (t) => {
  const { mum, dad } = await livedApart(t);
  const { code } = await mum.account.createInvite();
  const bodies = [];
  dad.network.tamper = (request, deliver) => (bodies.push(request.body), deliver());
  const { brings, own } = await dad.account.previewInvite(code);
  assert.deepEqual([countsOf(brings), own.entries], [[2, 1, 1], 25]);
  assert.doesNotMatch(bodies.join(), /apart|started_at":"[^"]*","ended/);
});

test('edits of one entry that were made apart in the same millisecond both survive', async (t) => {
  const now = Date.now();
  const { mum, dad } = await (await openWorld(t, { now: () => now })).couple();
  const { id } = await mum.add();
  await settle(mum, dad);
  await dad.account.leave();
  const edits = [await dad.edit(id, { note: 'his' }), await mum.edit(id, { amount_ml: 80 })];
  assert.equal(edits[0].updated_at, edits[1].updated_at);
  await invite(mum, dad);
  await settle(dad, mum);
  const { note, amount_ml } = await mum.find(id);
  assert.deepEqual([note, amount_ml], ['his', 80]);
});

test('a long copy is compared whole, a part at a time', async (t) => {
  const { mum, dad } = await parted(t);
  await dad.addMany(1100);
  const { code } = await mum.account.createInvite();
  assert.deepEqual(countsOf((await dad.account.previewInvite(code)).brings), [1100, 0, 0]);
});

test('a copy with an entry that another program has edited can be compared', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const { id, type, started_at } = await mum.add({ type: 'other', other_kind: 'bath' });
  await settle(mum);
  await mum.pushRaw({
    id,
    type,
    started_at,
    note: 'warm',
    updated_at: toInstant(mum.now() + DAY_MS),
  });
  await dad.account.leave();
  assert.deepEqual(Object.keys((await dad.find(id)).field_at), ['other_kind']);
  const { code } = await mum.account.createInvite();
  assert.deepEqual(countsOf((await dad.account.previewInvite(code)).brings), [0, 0, 0]);
});

test('both parents are told what a merge brought', async (t) => {
  const { mum, dad } = await livedApart(t);
  await invite(mum, dad);
  assert.deepEqual(await dad.notices(), ['joined', 'merge_waiting']);
  await settle(dad, mum);
  assert.deepEqual(countsOf(await noticeOn(dad, 'merged')), [2, 1, 1]);
  const told = await noticeOn(mum, 'partner_brought');
  assert.deepEqual([told.how, told.user_id], ['merged', (await dad.log()).userId]);
  assert.deepEqual(countsOf(told), [2, 1, 1]);

  await mum.account.dismissNotice('partner_brought');
  await dad.editProfile({ displayName: 'Jun' });
  await settle(dad, mum);
  assert.equal(await noticeOn(mum, 'partner_brought'), undefined);
});

test('Undo sets aside what the merge brought, and it can be merged again', async (t) => {
  const { mum, dad, ids } = await livedApart(t);
  const valuesOn = async (phone) => [
    (await live(phone)).map(({ id, note, amount_ml }) => [id, note, amount_ml]),
    (await phone.rows('measurements')).filter((row) => !row.deleted).length,
  ];
  const before = await valuesOn(mum);
  await invite(mum, dad);
  await settle(dad, mum);
  const merged = await valuesOn(mum);

  await undo(dad);
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.deepEqual(await valuesOn(mum), before);
  assert.equal((await noticeOn(mum, 'partner_brought')).how, 'undone');
  const deleted = await mum.db.read((sql) => readDeleted(sql, 10, mum.now()));
  assert.deepEqual(
    deleted.map(({ record }) => record.id),
    [ids[2]],
  );
  assert.deepEqual(await stepsOn(dad), []);

  const [{ id }] = await dad.db.read(listSetAside);
  assert.deepEqual(
    countsOf(await dad.db.read((sql) => previewMerge(sql, id, dad.now()))),
    [2, 1, 1],
  );
  await dad.account.mergeSetAside(id);
  await settle(dad, mum);
  assert.deepEqual(await valuesOn(mum), merged);
});

test('Undo leaves a value that the partner has changed since', async (t) => {
  const { mum, dad, ids } = await livedApart(t);
  await invite(mum, dad);
  await settle(dad, mum);
  await mum.edit(ids[0], { note: 'hers' });
  await settle(mum, dad);
  await undo(dad);
  await settle(dad, mum);
  assert.equal((await mum.find(ids[0])).note, 'hers');
});

test('Undo is offered for 30 days, and not once the phone is out of the log', async (t) => {
  const { mum, dad } = await livedApart(t);
  await invite(mum, dad);
  await settle(dad);
  const offeredIn = (days) => dad.db.read((sql) => listSteps(sql, dad.now() + days * DAY_MS));
  assert.deepEqual(
    [countsOf((await offeredIn(29))[0].brought), await offeredIn(31)],
    [[2, 1, 1], []],
  );
  await dad.account.leave();
  assert.deepEqual(await offeredIn(0), []);
});

test('a copy that is kept apart holds only what the shared log lacks', async (t) => {
  const { mum, dad } = await livedApart(t);
  await invite(mum, dad, { merge: false });
  await settle(dad, mum);
  const [aside] = await dad.db.read(listSetAside);
  // The two new entries, the changed one, and the one that Mum has deleted.
  assert.deepEqual([aside.entries, aside.measurements, aside.onServer], [4, 1, false]);
  assert.equal((await live(mum)).length, 23);
});

test('a merge that is cut off from the log it waits for loses nothing', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM, 2);
  const dad = await world.solo('Dad', 3);
  await invite(mum, dad);
  await mum.account.removeMember((await dad.log()).userId);
  await settle(dad, mum);
  assert.deepEqual([await dad.state(), (await live(dad)).length], ['device_only', 3]);
  assert.equal((await live(mum)).length, 2);
});

test("a linked joiner's set-aside log is deleted on the server too, and not offered again", async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const dad = await world.linked('Dad', DAD, 0);
  await dad.add({ note: 'from before' });
  await invite(mum, dad, { merge: false });
  await settle(dad);
  const [{ id, onServer }] = await dad.db.read(listSetAside);
  assert.equal(onServer, true);

  dad.network.tamper = offline;
  await assert.rejects(dad.account.deleteSetAside(id), { code: 'offline' });
  assert.equal((await dad.db.read(listSetAside)).length, 1);
  dad.network.tamper = null;
  await dad.account.deleteSetAside(id);
  assert.doesNotMatch(JSON.stringify(await world.server.snapshot()), /from before/);

  await dad.account.leave();
  const newPhone = await world.solo('Dad');
  await invite(mum, newPhone);
  assert.equal(await newPhone.signIn(DAD), 'linked');
  assert.deepEqual(await newPhone.db.read(listSetAside), []);
});

test('an earlier log that was merged is not offered again', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const dad = await world.linked('Dad', DAD, 2);
  await invite(mum, dad);
  await dad.account.leave();
  const newPhone = await world.solo('Dad');
  await invite(mum, newPhone);
  assert.equal(await newPhone.signIn(DAD), 'linked');
  assert.deepEqual([await newPhone.state(), await newPhone.db.read(listSetAside)], ['live', []]);
});

test('a join waits for no merge, and the merge waits for the whole log', async (t) => {
  const { mum, dad } = await livedApart(t);
  await invite(mum, dad);
  dad.network.tamper = only('/sync/pull', offline);
  await settle(dad, mum);
  assert.deepEqual([await dad.db.read(readQuestion), (await live(mum)).length], [null, 23]);
  dad.network.tamper = null;
  await dad.reopen();
  await settle(dad, mum);
  assert.equal((await live(mum)).length, 25);
});
