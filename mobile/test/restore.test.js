import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MEMBER_COLOURS } from '@baby-log/core';
import { currentMembers } from '../src/domain/members.js';
import { assertInStep, invite, MUM, openWorld, settle } from './support/family.js';
import { offline, only } from './support/network.js';
import { never, until } from './support/until.js';

const seatsIn = async (phone) =>
  currentMembers((await phone.log()).members).map((member) => member.display_name);

test('phones send back the entries, edits and deletions that a restore lost', async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const [kept, gone] = [await mum.add(), await mum.add()];
  await settle(mum, dad);
  const backup = await server.snapshot();
  const dads = await dad.add();
  await dad.edit(kept.id, { note: 'since' });
  await dad.edit(gone.id, { deleted: true });
  await settle(dad, mum);
  const before = await mum.rows();

  await server.restore(backup);
  // Mum's phone alone is enough, also for what Dad wrote.
  await settle(mum);
  assert.ok((await mum.notices()).includes('server_restored'));
  await settle(dad);
  await assertInStep(mum, dad);
  assert.equal((await dad.find(dads.id)).recorded_by, dads.recorded_by);
  const values = (rows) => rows.map(({ id, note, deleted }) => [id, note, deleted]);
  assert.deepEqual(values(await dad.rows()), values(before));
});

test('a restore is noticed by a phone that only pushed, after the log has moved on', async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const backup = await server.snapshot();
  const lost = await mum.add();
  mum.network.tamper = only('/sync/pull', offline);
  await mum.sync.syncNow();
  mum.network.tamper = null;

  await server.restore(backup);
  server.advanceClock(60_000);
  await dad.add();
  await settle(dad, mum);
  assert.ok(await dad.find(lost.id));
  await assertInStep(mum, dad);
});

test("a long poll's late answer from before a restore does not skip records", async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const backup = await server.snapshot();
  let release;
  mum.network.tamper = only('/sync/wait', async (request, deliver) => {
    mum.network.tamper = only('/sync/wait', never);
    await dad.add();
    await dad.sync.syncNow();
    const reply = await deliver();
    return new Promise((resolve) => (release = () => resolve(reply)));
  });
  mum.sync.start();
  await until(() => release);

  await server.restore(backup);
  server.advanceClock(60_000);
  await mum.add();
  await until(async () => (await mum.waiting()) === 0);
  mum.network.requests.length = 0;
  release();
  // No timer runs, so only a refusal of that answer can lead to a pull.
  await until(() => mum.network.requests.includes('GET /sync/pull'));
});

test('a tap sent between pages does not hide a restore that lost the page in hand', async (t) => {
  const { server, linked, phone } = await openWorld(t);
  const mum = await linked('Mum', MUM, 1500);
  const newPhone = await phone();
  await newPhone.signIn(MUM);
  const backup = await server.snapshot();
  await mum.addMany(600);
  await mum.sync.syncNow();

  let pulls = 0;
  newPhone.network.tamper = only('/sync/pull', async (request, deliver) => {
    const reply = await deliver();
    pulls += 1;
    if (pulls === 2) {
      await server.restore(backup);
      await newPhone.add();
    }
    return reply;
  });
  await newPhone.sync.syncNow();
  assert.ok((await newPhone.notices()).includes('server_restored'));
});

/** Takes a backup at `moment`, lets a couple share two entries, and restores it. */
async function restoreTo(t, moment) {
  const { server, solo } = await openWorld(t);
  const backups = { 'an empty server': await server.snapshot() };
  const [mum, dad] = [await solo('Mum', 1), await solo('Dad', 1)];
  mum.network.tamper = only('/auth/email/verify', async (request, deliver) => {
    backups['before the email was linked'] ??= await server.snapshot();
    return deliver();
  });
  await mum.signIn(MUM);
  backups['before the log was uploaded'] = await server.snapshot();
  await mum.sync.syncNow();
  backups['before the partner joined'] = await server.snapshot();
  await invite(mum, dad);
  await settle(dad, mum);
  await server.restore(backups[moment]);
  return { mum, dad };
}

for (const [moment, mustSignIn] of Object.entries({
  'an empty server': true,
  'before the email was linked': true,
  'before the log was uploaded': false,
  'before the partner joined': false,
})) {
  test(`restored to ${moment}: the owner puts the log back and invites again`, async (t) => {
    const { mum, dad } = await restoreTo(t, moment);
    const before = await mum.log();
    await dad.add();
    await settle(dad, mum);
    assert.equal(mum.status().signedOut, mustSignIn);
    if (mustSignIn) await mum.signIn(MUM);
    await settle(mum, dad);
    const after = await mum.log();
    assert.deepEqual([after.userId, after.householdId], [before.userId, before.householdId]);
    assert.deepEqual(await seatsIn(mum), ['Mum']);
    assert.ok((await mum.notices()).includes('partner_lost'));

    // Forgotten is not removed: the phone stays with the log.
    await dad.reopen();
    assert.equal(await dad.state(), 'seat_lost');
    assert.deepEqual(await dad.notices(), ['server_restored']);
    assert.equal((await dad.log()).householdId, before.householdId);

    await invite(mum, dad, { merge: false });
    await settle(dad, mum);
    await assertInStep(mum, dad);
    assert.deepEqual([(await mum.rows()).length, await seatsIn(mum)], [3, ['Mum', 'Dad']]);
    assert.notEqual(await dad.state(), 'seat_lost');
    assert.ok(!(await mum.notices()).includes('partner_lost'));
  });
}

test('a partner whose seat was lost can leave instead', async (t) => {
  const { dad } = await restoreTo(t, 'an empty server');
  await dad.account.leave();
  assert.deepEqual([await dad.state(), (await dad.rows()).length], ['device_only', 2]);
});

test("the owner's phone repeats a removal that a restore undid, before it pushes", async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const backup = await server.snapshot();
  const { userId } = await dad.log();
  await mum.account.removeMember(userId);
  await mum.add();
  await settle(mum);

  await server.restore(backup);
  // The first try fails, and the app is restarted: the removal is still owed.
  mum.network.tamper = (request, deliver) => (request.method === 'DELETE' ? offline() : deliver());
  await settle(mum, dad);
  assert.deepEqual([await seatsIn(mum), await dad.ids()], [['Mum'], []]);
  mum.network.tamper = null;
  await mum.reopen();
  await settle(mum, dad);
  assert.ok((await dad.notices()).includes('removed'));
  assert.deepEqual([await dad.ids(), await mum.waiting()], [[], 0]);
});

test('a partner who was removed and invited again is not removed a second time', async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  await mum.account.removeMember((await dad.log()).userId);
  await invite(mum, dad);
  const backup = await server.snapshot();
  await mum.add();
  await settle(mum, dad);
  await server.restore(backup);
  await settle(mum, dad);
  assert.deepEqual(await seatsIn(dad), ['Mum', 'Dad']);
  await assertInStep(mum, dad);
});

test("a restore does not undo a parent's name and colour", async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const backup = await server.snapshot();
  const colour = MEMBER_COLOURS.at(-1);
  await dad.editProfile({ displayName: 'Tom', colour });
  await settle(dad, mum);
  await server.restore(backup);
  await settle(mum, dad);
  for (const phone of [mum, dad]) {
    const [, partner] = (await phone.log()).members;
    assert.deepEqual([partner.display_name, partner.colour], ['Tom', colour]);
  }
});

test('a partner whose lost seat was taken on a clock a day ahead can be invited again', async (t) => {
  const { server, linked, solo } = await openWorld(t);
  const [mum, dad] = [await linked('Mum', MUM, 1), await solo('Dad')];
  const backup = await server.snapshot();
  server.advanceClock(DAY_MS);
  await invite(mum, dad);
  await settle(dad, mum);
  await server.restore(backup);
  server.advanceClock(-DAY_MS);
  await settle(mum, dad);
  await invite(mum, dad);
  await settle(dad, mum);
  assert.deepEqual([await seatsIn(mum), await dad.state()], [['Mum', 'Dad'], 'live']);
});
