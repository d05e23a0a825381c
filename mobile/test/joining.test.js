import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@baby-log/core';
import { currentMembers } from '../src/domain/members.js';
import { readQuestion } from '../src/db/account/question.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { BABY } from './support/log.js';
import { offline, only } from './support/network.js';

const namesIn = async (phone) =>
  currentMembers((await phone.log()).members).map((member) => member.display_name);

async function twoHistories(t, serverOptions) {
  const world = await openWorld(t, serverOptions);
  const mum = await world.linked('Mum', MUM, 2);
  const dad = await world.solo('Dad', 3);
  const { code } = await mum.account.createInvite();
  return { world, mum, dad, code };
}

test('a merge keeps ids, stamps, authors and measurements, and what was recently deleted stays so', async (t) => {
  const { mum, dad, code } = await twoHistories(t);
  const first = await dad.add({ started_at: '2026-10-09T03:00:00.000Z' });
  await dad.add({ measured_on: '2026-11-08', weight_kg: 4.2 }, 'measurements');
  await dad.edit((await dad.add()).id, { deleted: true });
  const before = (await dad.rows()).filter((row) => !row.deleted);

  const { own, baby, members, suggestMerge, isRejoin } = await dad.account.previewInvite(code);
  assert.deepEqual([own.entries, own.measurements, own.from], [4, 1, first.started_at]);
  assert.deepEqual([members[0].display_name, suggestMerge, isRejoin], ['Mum', true, false]);
  await settle(mum);
  assert.deepEqual(await namesIn(mum), ['Mum']);

  await dad.account.join(code, { merge: true });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  for (const row of before) {
    const merged = await mum.find(row.id);
    assert.deepEqual(merged, {
      ...row,
      baby_id: baby.id,
      sync_state: 'synced',
      steps: merged.steps,
    });
  }
  assert.deepEqual((await mum.rows()).map((row) => row.deleted).sort(), [
    ...Array(6).fill(false),
    true,
  ]);
  assert.equal((await mum.rows('measurements')).length, 1);
  assert.deepEqual(await dad.db.read(listSetAside), []);
});

test('the owner is told who joined, until the notice is dismissed', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.reopen();
  const [{ topic, member }] = (await mum.standing()).notices;
  assert.deepEqual([topic, member.display_name], ['partner_joined', 'Dad']);
  await mum.account.dismissNotice(topic);
  await dad.editProfile({ displayName: 'Jun' });
  await settle(mum, dad);
  assert.deepEqual([await mum.notices(), await dad.notices()], [[], ['joined']]);
});

test('a notice goes once it is no longer true, and does not come back', async (t) => {
  const { mum, dad, code } = await twoHistories(t);
  await dad.account.join(code, { merge: false });
  await settle(dad, mum);
  await mum.account.removeMember((await dad.log()).userId);
  await settle(dad);
  assert.deepEqual([await mum.notices(), await dad.notices()], [[], ['removed', 'set_aside']]);

  await dad.account.deleteSetAside((await dad.db.read(listSetAside))[0].id);
  await dad.signIn(DAD);
  assert.deepEqual(await dad.notices(), []);
  await invite(mum, dad);
  await dad.account.leave();
  assert.deepEqual(await dad.notices(), []);
});

test('a phone with no log joins from onboarding, with nothing to ask', async (t) => {
  const { world, mum, code } = await twoHistories(t);
  const fresh = await world.phone();
  assert.equal((await fresh.account.previewInvite(code)).own, null);
  await fresh.account.join(code, { displayName: ' 아빠 ' });
  assert.equal((await fresh.log()).baby.name, BABY.name);
  await settle(fresh, mum);
  await assertInStep(mum, fresh);
  assert.deepEqual(await namesIn(fresh), ['Mum', '아빠']);
});

for (const [name, spoil] of Object.entries({
  unknown: ({ code }) => (code === 'ABCDEF' ? 'ABCDEG' : 'ABCDEF'),
  expired: ({ world }) => void world.server.advanceClock(25 * HOUR_MS),
  replaced: async ({ mum }) => void (await mum.account.createInvite()),
  'taken first by another': async ({ world, code }) => (await world.phone()).account.join(code),
})) {
  test(`a code that is ${name} is not valid, and changes nothing`, async (t) => {
    const story = await twoHistories(t);
    const { mum, dad } = story;
    const before = [await dad.log(), await dad.rows(), await dad.standing()];
    await dad.account.previewInvite(story.code);
    const code = (await spoil(story)) ?? story.code;
    await assert.rejects(dad.account.join(code), { code: 'code_not_valid' });
    await assert.rejects(dad.account.previewInvite(code), { code: 'code_not_valid' });
    assert.deepEqual([await dad.log(), await dad.rows(), await dad.standing()], before);
    await settle(mum);
    assert.ok(!(await namesIn(mum)).includes('Dad'));
  });
}

test('own code, a partner, no network and too many tries each have a code; the invite stays good', async (t) => {
  const { world, mum, dad, code } = await twoHistories(t, { realLimits: true });
  await assert.rejects(mum.account.previewInvite(code), { code: 'own_code' });

  const others = await world.couple({ email: 'other@example.com' });
  for (const parent of [others.mum, others.dad]) {
    await assert.rejects(parent.account.previewInvite(code), { code: 'has_partner' });
  }

  dad.network.tamper = offline;
  await assert.rejects(dad.account.previewInvite(code), { code: 'offline' });
  dad.network.tamper = null;

  for (let tries = 0; tries < 10; tries += 1) {
    await assert.rejects(dad.account.previewInvite('222222'), { code: 'code_not_valid' });
  }
  await assert.rejects(dad.account.previewInvite(code), { code: 'too_many_tries' });
  await assert.rejects(dad.account.join(code), { code: 'too_many_tries' });
  assert.notEqual(await dad.state(), 'joining');

  world.server.advanceClock(HOUR_MS + 1000);
  await dad.account.join(code);
  assert.deepEqual(await namesIn(dad), ['Mum', 'Dad']);
});

test('an invite needs an email, the owner, and a free seat', async (t) => {
  const world = await openWorld(t);
  const anonymous = await world.solo('Gran');
  await assert.rejects(anonymous.account.createInvite(), { code: 'email_required' });
  const { mum, dad } = await world.couple();
  await assert.rejects(mum.account.createInvite(), { code: 'household_full' });
  await dad.signIn(DAD);
  await assert.rejects(dad.account.createInvite(), { code: 'owner_only' });
});

test('a declined merge sets the log aside, to be merged later', async (t) => {
  const { mum, dad, code } = await twoHistories(t);
  await dad.account.join(code, { merge: false });
  await settle(dad, mum);
  assert.equal((await mum.rows()).length, 2);

  await dad.reopen();
  const [aside] = await dad.db.read(listSetAside);
  assert.deepEqual([aside.entries, aside.baby.name], [3, BABY.name]);
  await dad.account.mergeSetAside(aside.id);
  await assert.rejects(dad.account.mergeSetAside(aside.id), { code: 'record_gone' });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.equal((await mum.rows()).length, 5);
});

test('a set-aside log can be deleted, and the current one cannot', async (t) => {
  const { dad, code } = await twoHistories(t);
  await dad.account.join(code, { merge: false });
  await settle(dad);
  const [{ id }] = await dad.db.read(listSetAside);
  await assert.rejects(dad.account.deleteSetAside(id + 1), { code: 'record_gone' });
  await dad.account.deleteSetAside(id);
  const stored = await dad.db.read((sql) => sql.all('SELECT id FROM entries'));
  assert.deepEqual([await dad.db.read(listSetAside), stored.length], [[], 2]);
});

test('with different babies both are shown, "without" comes first, and the shared one wins', async (t) => {
  const { mum, dad, code } = await twoHistories(t);
  await dad.edit((await dad.log()).baby.id, { name: 'Bean', birth_date: '2026-10-09' }, 'babies');
  const { baby, own, suggestMerge } = await dad.account.previewInvite(code);
  assert.deepEqual([baby.name, own.baby.name, suggestMerge], [BABY.name, 'Bean', false]);
  await dad.account.join(code, { merge: true });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.equal((await dad.log()).baby.birth_date, BABY.birth_date);
});

test('an event that both parents logged is kept twice', async (t) => {
  const { mum, dad, code } = await twoHistories(t);
  const twins = await Promise.all(
    [mum, dad].map((p) => p.add({ started_at: '2026-11-01T03:00:00.000Z' })),
  );
  await dad.account.join(code);
  await settle(dad, mum);
  for (const { id } of twins) assert.equal((await dad.find(id)).deleted, false);
});

test("the joiner's solo log comes whole from the server, and their other phone is asked", async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM, 2);
  const dad = await world.linked('Dad', DAD, 3);
  const tablet = await world.phone();
  await tablet.signIn(DAD);
  const onServerOnly = await tablet.add();
  await settle(tablet);
  const onTabletOnly = await tablet.add();

  await invite(mum, dad);
  await settle(dad, mum, tablet);
  assert.ok(await mum.find(onServerOnly.id));
  await tablet.reopen();
  const question = await tablet.db.read(readQuestion);
  assert.deepEqual([question.reason, question.brings.entries], ['moved', 1]);
  assert.equal(await mum.find(onTabletOnly.id), undefined);

  await tablet.account.answerQuestion({ merge: true });
  await settle(tablet, dad, mum);
  await assertInStep(mum, dad, tablet);
  assert.equal((await mum.rows()).length, 7);
});

test("a join waits for an open merge question, so the account's log is not left behind", async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const dad = await world.solo('Dad', 1);
  await dad.signIn(DAD);
  await world.linked('Dad', DAD, 2);
  await assert.rejects(invite(mum, dad), { code: 'log_changed' });
  await dad.account.answerQuestion({ merge: true });
  await invite(mum, dad);
  await settle(dad, mum);
  assert.equal((await mum.rows()).length, 3);
});

test('a reply from the old log, still on its way at the join, is dropped', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM, 2);
  const dad = await world.linked('Dad', DAD, 0);
  const { code } = await mum.account.createInvite();
  await dad.add();
  let joining;
  dad.network.tamper = only('/sync/push', async (request, deliver) => {
    const reply = await deliver();
    dad.network.tamper = null;
    await (joining = dad.account.join(code, { merge: false }));
    return reply;
  });
  await dad.sync.syncNow();
  await joining;
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.equal((await dad.rows()).length, 2);
});

test('a saved join whose code has run out ends with a notice, and sync goes on', async (t) => {
  const world = await openWorld(t);
  const { code } = await (await world.linked('Mum', MUM)).account.createInvite();
  const dad = await world.linked('Dad', DAD, 1);
  dad.network.tamper = offline;
  await assert.rejects(dad.account.join(code), { code: 'join_waiting' });
  await dad.add();
  assert.equal(await dad.state(), 'joining');

  world.server.advanceClock(25 * HOUR_MS);
  dad.network.tamper = null;
  await dad.sync.syncNow();
  const { state, notices } = await dad.standing();
  assert.deepEqual([state, notices], ['live', [{ topic: 'join_failed', code: 'code_not_valid' }]]);
  assert.deepEqual([await dad.waiting(), (await dad.rows()).length], [0, 2]);
});
