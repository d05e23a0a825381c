import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentMembers } from '../src/domain/members.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { answer, loseReply, offline, only } from './support/network.js';

async function coupleWithEntries(t) {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  const entries = { mums: await mum.add(), dads: await dad.add() };
  await settle(mum, dad);
  return { world, mum, dad, ...entries, shared: await dad.log() };
}

async function assertKeptAsOwn(phone, shared, entries) {
  const { householdId, onServer, members, userId } = await phone.log();
  assert.notEqual(householdId, shared.householdId);
  assert.deepEqual([onServer, (await phone.rows()).length], [false, entries]);
  const seats = currentMembers(members).map((member) => [member.user_id, member.role]);
  assert.deepEqual([seats, members.length], [[[userId, 'owner']], 2]);
}

async function assertCleared(phone, before) {
  const tables = ['entries', 'measurements', 'babies', 'members', 'logs', 'notices'];
  for (const table of tables) {
    assert.deepEqual(await phone.db.read((sql) => sql.all(`SELECT * FROM ${table}`)), []);
  }
  assert.deepEqual([(await phone.standing()).email, phone.secrets.values.size], [null, 0]);
  assert.equal(phone.status().lastSyncedAt, null);
  await phone.onboard();
  assert.notEqual((await phone.log()).userId, before.userId);
}

for (const [notice, end] of Object.entries({
  removed: ({ mum, shared }) => mum.account.removeMember(shared.userId),
  household_deleted: ({ mum }) => mum.account.deleteAccount(),
  async left({ world, dad }) {
    await dad.signIn(DAD);
    const tablet = await world.phone();
    await tablet.signIn(DAD);
    await tablet.account.leave();
  },
})) {
  test(`${notice}: the phone says so, and keeps all that it has as its own log`, async (t) => {
    const story = await coupleWithEntries(t);
    const { dad, shared } = story;
    await end(story);
    await dad.add();
    await dad.sync.syncNow();
    await dad.reopen();
    assert.deepEqual(await dad.notices(), [notice]);
    await assertKeptAsOwn(dad, shared, 3);
    dad.network.requests.length = 0;
    await dad.sync.syncNow();
    // A linked phone still looks whether its account has gone into a log.
    assert.deepEqual(dad.network.requests, notice === 'left' ? ['GET /account'] : []);
  });
}

test('leaving needs the network, pushes first, and keeps the name on the entries', async (t) => {
  const { mum, dad, shared } = await coupleWithEntries(t);
  await assert.rejects(mum.account.leave(), { code: 'owner_cannot_leave' });
  await dad.add();
  dad.network.tamper = offline;
  await assert.rejects(dad.account.leave(), { code: 'offline' });
  dad.network.tamper = null;
  await dad.account.leave();
  await assertKeptAsOwn(dad, shared, 3);

  await mum.sync.syncNow();
  const former = (await mum.log()).members.find((member) => member.left_at);
  assert.deepEqual([former.display_name, (await mum.rows()).length], ['Dad', 3]);
});

test('a leave whose reply was lost can be repeated', async (t) => {
  const { dad, shared } = await coupleWithEntries(t);
  dad.network.tamper = (request, deliver) =>
    request.method === 'DELETE' ? loseReply(request, deliver) : deliver();
  await assert.rejects(dad.account.leave(), { code: 'offline' });
  await dad.account.leave();
  await assertKeptAsOwn(dad, shared, 2);
  assert.deepEqual(await dad.notices(), []);
});

test('a partner can leave a log that is too full to take their last entry', async (t) => {
  const { mum, dad, shared } = await coupleWithEntries(t);
  await dad.add();
  dad.network.tamper = only('/sync/push', answer(413, { error: 'log_full' }));
  await dad.account.leave();
  await assertKeptAsOwn(dad, shared, 3);
  await settle(mum);
  assert.equal(currentMembers((await mum.log()).members).length, 1);
});

test('an anonymous partner whose keychain is gone can still leave', async (t) => {
  const { dad, shared } = await coupleWithEntries(t);
  dad.secrets.values.clear();
  await dad.reopen();
  await dad.account.leave();
  await assertKeptAsOwn(dad, shared, 2);
});

for (const when of ['at once', 'later']) {
  test(`leaving, rejoining and merging ${when} doubles nothing and keeps both sides' edits`, async (t) => {
    const { mum, dad, mums, dads } = await coupleWithEntries(t);
    await dad.account.leave();
    await dad.add();
    await dad.edit(mums.id, { note: 'apart' });
    await mum.edit(mums.id, { amount_ml: 80 });
    await mum.edit(dads.id, { deleted: true });

    const { code } = await mum.account.createInvite();
    assert.equal((await dad.account.previewInvite(code)).isRejoin, true);
    await dad.account.join(code, { merge: when === 'at once' });
    await settle(dad, mum);
    for (const { id } of await dad.db.read(listSetAside)) await dad.account.mergeSetAside(id);
    await settle(dad, mum);

    await assertInStep(mum, dad);
    const { note, amount_ml, recorded_by } = await mum.find(mums.id);
    assert.deepEqual([note, amount_ml, recorded_by], ['apart', 80, mums.recorded_by]);
    assert.deepEqual([(await mum.rows()).length, (await dad.find(dads.id)).deleted], [3, true]);
    assert.equal(currentMembers((await mum.log()).members).length, 2);
  });
}

test('a linked parent who has left can put their copy on the server', async (t) => {
  const { world, dad } = await coupleWithEntries(t);
  await dad.signIn(DAD);
  await dad.account.leave();
  await dad.account.uploadLog();
  const tablet = await world.phone();
  await tablet.signIn(DAD);
  await settle(tablet);
  await assertInStep(dad, tablet);
  assert.equal((await tablet.rows()).length, 2);
});

test('a name and a colour set on a device-only log go up with it, and changes follow', async (t) => {
  const world = await openWorld(t);
  const mum = await world.solo('');
  await mum.editProfile({ displayName: 'Mina', colour: 'amber' });
  await mum.signIn(MUM);
  const dad = await world.solo('Dad');
  await invite(mum, dad);
  await assert.rejects(dad.editProfile({ colour: 'amber' }), { code: 'colour_taken' });
  const tooLong = { displayName: '가'.repeat(21) };
  await assert.rejects(dad.editProfile(tooLong), { code: 'name_too_long' });
  await dad.editProfile({ colour: 'slate' });
  await settle(dad, mum);
  const badges = (await mum.log()).members.map((member) => member.display_name + member.colour);
  assert.deepEqual(badges, ['Minaamber', 'Dadslate']);
});

test('sign-out pushes first, kills the token and clears the phone', async (t) => {
  const { world, mum, dad } = await coupleWithEntries(t);
  await assert.rejects(dad.account.signOut(), { code: 'email_required' });
  const before = await mum.log();
  const [token] = Object.values(JSON.parse(await mum.secrets.get('tokens')));
  await mum.add();
  assert.equal((await mum.account.prepareSignOut()).total, 0);
  await mum.account.signOut();
  await assertCleared(mum, before);

  const headers = { authorization: `Bearer ${token}` };
  assert.equal((await fetch(`${world.server.url}/account`, { headers })).status, 401);
  await settle(dad);
  assert.equal((await dad.rows()).length, 3);
});

test('sign-out counts what exists only on this phone, and discards it only if told', async (t) => {
  const world = await openWorld(t);
  const dad = await world.solo('Dad', 4);
  await invite(await world.linked('Mum', MUM), dad, { merge: false });
  await dad.signIn(DAD);
  await dad.addInvalid();
  await settle(dad);
  await dad.addMany(2);
  dad.network.tamper = offline;
  const { records, setAside, total } = await dad.account.prepareSignOut();
  assert.deepEqual([records, setAside[0].records, total], [3, 4, 7]);
  await assert.rejects(dad.account.signOut(), { code: 'unsent_records' });
  assert.equal((await dad.rows()).length, 3);

  const before = await dad.log();
  await dad.account.signOut({ discard: true });
  dad.network.tamper = null;
  await settle(dad);
  await assertCleared(dad, before);
});

test('sign-out does not trust a server that has lost the account to hold the log', async (t) => {
  const world = await openWorld(t);
  const emptyServer = await world.server.snapshot();
  const mum = await world.linked('Mum', MUM, 3);
  await world.server.restore(emptyServer);
  assert.equal((await mum.account.prepareSignOut()).isUnchecked, true);
  await assert.rejects(mum.account.signOut(), { code: 'unsent_records' });
});

test("deleting a member's account clears their phone, and leaves their entries unnamed", async (t) => {
  const { mum, dad, dads, shared } = await coupleWithEntries(t);
  dad.network.tamper = offline;
  await assert.rejects(dad.account.deleteAccount(), { code: 'offline' });
  assert.equal((await dad.rows()).length, 2);
  dad.network.tamper = null;
  await dad.account.deleteAccount();
  await assertCleared(dad, shared);

  await settle(mum);
  const former = (await mum.log()).members.find((member) => member.left_at);
  assert.deepEqual([former.display_name, Boolean(await mum.find(dads.id))], ['', true]);
});

test('a parent whom the server never knew deletes everything with no request', async (t) => {
  const mum = await (await openWorld(t)).solo('Mum', 2);
  const before = await mum.log();
  await mum.account.deleteAccount();
  await assertCleared(mum, before);
  assert.deepEqual(mum.network.requests, []);
});
