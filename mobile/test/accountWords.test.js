// What a dialog or a notice says will happen, on this phone and on the others, does happen.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readQuestion } from '../src/db/account/question.js';
import { findMember, personOf } from '../src/domain/members.js';
import { STATE } from '../src/domain/standing.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { loseReply, offline } from './support/network.js';

const effectsFor = async (phone) => (await phone.account.prepareDeletion()).effects;
const authorOf = async (phone, { id }) =>
  findMember((await phone.log()).members, (await phone.find(id)).recorded_by)?.display_name;
const emailsOn = async (server) => (await server.snapshot()).users.map(({ email }) => email);

async function coupleWithFeeds(t, { isLinked = true } = {}) {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  if (isLinked) await dad.signIn(DAD);
  const feeds = { mums: await mum.add(), dads: await dad.add() };
  await settle(mum, dad);
  return { world, mum, dad, ...feeds };
}

async function secondPhone(world, email) {
  const phone = await world.phone();
  await phone.signIn(email);
  await settle(phone);
  return phone;
}

test('the manual has a row for every state', () => {
  const manual = readFileSync(new URL('../../docs/accounts.md', import.meta.url), 'utf8');
  for (const state of Object.values(STATE)) assert.ok(manual.includes(`\n| \`${state}\``), state);
});

test('an owner is warned that a signed-out partner has no copy, and he is told later', async (t) => {
  const { mum, dad } = await coupleWithFeeds(t);
  assert.deepEqual(await effectsFor(mum), ['emailAndPhone', 'log', 'partnerKeepsCopy', 'final']);
  await dad.account.signOut();
  assert.deepEqual(await effectsFor(mum), ['emailAndPhone', 'log', 'partnerLoses', 'final']);
  await mum.account.deleteAccount();
  assert.equal(await dad.signIn(DAD), 'log_was_deleted');
});

test('a partner who was removed while signed out is told, with a log of his own or none', async (t) => {
  const { world, mum, dad } = await coupleWithFeeds(t);
  const { userId } = await dad.log();
  await dad.account.signOut();
  await mum.account.removeMember(userId);
  assert.equal(await dad.signIn(DAD), 'was_removed');
  const other = await world.solo('Dad', 1);
  assert.deepEqual([await other.signIn(DAD), await other.notices()], ['linked', ['was_removed']]);
});

for (const [isLinked, erased] of [
  [true, 'emailAndPhone'],
  [false, 'phone'],
]) {
  test(`an ex-partner's deletion says that the shared log stays (${erased})`, async (t) => {
    const { mum, dad, dads } = await coupleWithFeeds(t, { isLinked });
    assert.deepEqual(await effectsFor(dad), [erased, 'ownerKeeps', 'final']);
    await dad.account.leave();
    assert.deepEqual(await effectsFor(dad), [erased, 'earlierShared', 'final']);
    await dad.account.deleteAccount();
    await settle(mum);
    assert.equal(await authorOf(mum, dads), '');
  });
}

test('a parent who once typed a wrong code can delete offline', async (t) => {
  const mum = await (await openWorld(t)).solo('Mum', 2);
  await assert.rejects(mum.account.previewInvite('222222'), { code: 'code_not_valid' });
  mum.network.tamper = offline;
  assert.deepEqual(await effectsFor(mum), ['phoneOnly']);
  await mum.account.deleteAccount();
  assert.equal(await mum.log(), null);
});

for (const entries of [2, 0]) {
  test(`with ${entries} entries, Dad is asked who he is before Mum's email takes his phone`, async (t) => {
    const world = await openWorld(t);
    const mum = await world.linked('Mum', MUM);
    const dad = await world.solo('Dad', entries);
    const feed = entries && (await dad.rows())[0];
    assert.equal(await dad.signIn(MUM), 'question');
    assert.equal((await dad.db.read(readQuestion)).holder.display_name, 'Mum');
    await dad.account.cancelQuestion();
    assert.equal(await mum.account.countPhones(), 1);

    await invite(mum, dad);
    await settle(dad, mum);
    if (feed) assert.equal(await authorOf(mum, feed), 'Dad');
  });
}

for (const [mishap, befall] of Object.entries({
  'has yet to hear of his removal': async (mum, dad) =>
    mum.account.removeMember((await dad.log()).userId),
  'has lost his keychain': (_mum, dad) => dad.secrets.values.clear(),
})) {
  test(`a partner who ${mishap} is asked too, and what he has not sent stays his`, async (t) => {
    const { mum, dad } = await coupleWithFeeds(t, { isLinked: false });
    await befall(mum, dad);
    await dad.reopen();
    const unsent = await dad.add();
    assert.equal(await dad.signIn(MUM), 'question');
    assert.equal((await dad.db.read(readQuestion)).holder.display_name, 'Mum');
    await dad.account.cancelQuestion();
    assert.deepEqual([await authorOf(dad, unsent), (await dad.standing()).email], ['Dad', null]);
  });
}

test('a parent whose two phones have the same name is not asked who she is', async (t) => {
  const world = await openWorld(t);
  await world.linked('Mum', MUM);
  const tablet = await world.solo('Mum', 1);
  await tablet.signIn(MUM);
  assert.equal((await tablet.db.read(readQuestion)).holder, undefined);
});

test("an ex-partner who backs out of Mum's email has handed her nothing", async (t) => {
  const { mum, dad, dads } = await coupleWithFeeds(t, { isLinked: false });
  await dad.account.leave();
  assert.equal(await dad.signIn(MUM), 'question');
  await dad.account.cancelQuestion();
  await mum.editProfile({ colour: 'amber' });
  await settle(mum, dad);
  assert.equal(await authorOf(mum, dads), 'Dad');
});

test('an ex-partner who does sign in takes his name along, so deleting the account erases it', async (t) => {
  const { world, mum, dad, dads } = await coupleWithFeeds(t, { isLinked: false });
  await dad.account.leave();
  await world.linked('Dad', DAD, 1);
  await dad.signIn(DAD);
  await dad.account.answerQuestion({ merge: false });
  await settle(dad);
  await dad.account.deleteAccount();
  await settle(mum);
  assert.equal(await authorOf(mum, dads), '');
});

test('the server says which code is live: on another phone, after a lost reply and a restore', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const tablet = await secondPhone(world, MUM);
  const backup = await world.server.snapshot();
  const first = await mum.account.createInvite();
  assert.deepEqual(await tablet.account.readInvite(), first);

  tablet.network.tamper = (request, deliver) =>
    request.path.endsWith('/invites') ? loseReply(request, deliver) : deliver();
  await assert.rejects(tablet.account.createInvite(), { code: 'offline' });
  assert.notEqual((await mum.account.readInvite()).key, first.key);

  await world.server.restore(backup);
  assert.equal(await mum.account.readInvite(), null);
});

test("a deleted account's other phone says so, keeps its copy, and makes no account", async (t) => {
  const { world, mum } = await coupleWithFeeds(t);
  const tablet = await secondPhone(world, MUM);
  assert.ok((await effectsFor(mum)).includes('otherPhones'));
  await mum.account.deleteAccount();
  await settle(tablet);
  const { state, email } = await tablet.standing();
  assert.deepEqual(
    [state, email, await tablet.notices()],
    ['device_only', null, ['account_deleted']],
  );
  assert.deepEqual([(await tablet.rows()).length, tablet.status().signedOut], [2, false]);
  assert.deepEqual(await emailsOn(world.server), [DAD]);
});

test('a phone that was signed out before the deletion is told when it tries to sign in', async (t) => {
  const { world, mum } = await coupleWithFeeds(t);
  const tablet = await secondPhone(world, MUM);
  await mum.account.signOutOthers();
  await mum.account.deleteAccount();
  await assert.rejects(tablet.signIn(MUM), { code: 'account_deleted' });
  assert.deepEqual(
    [await tablet.notices(), await emailsOn(world.server)],
    [['account_deleted'], [DAD]],
  );
  assert.equal(await tablet.signIn(MUM), 'linked');
});

test("the partner's second phone follows him out of the log, and back in", async (t) => {
  const { world, mum, dad } = await coupleWithFeeds(t);
  const tablet = await secondPhone(world, DAD);
  await dad.account.leave();
  await settle(tablet);
  assert.deepEqual(await tablet.notices(), ['left']);
  await invite(mum, dad);
  await settle(dad, tablet, mum);
  assert.deepEqual([await tablet.state(), await tablet.notices()], ['live', []]);
  await assertInStep(mum, dad, tablet);
});

test('a restore does not draw a partner back into a log that he left', async (t) => {
  const { world, dad } = await coupleWithFeeds(t);
  const backup = await world.server.snapshot();
  await dad.account.leave();
  await world.server.restore(backup);
  await settle(dad);
  assert.equal(await dad.state(), 'device_only');
});

test("an ex-partner's uploaded copy names Mum on a new phone, until she deletes her account", async (t) => {
  const { world, mum, dad, mums } = await coupleWithFeeds(t);
  await dad.account.leave();
  await dad.account.uploadLog();
  const newPhone = await secondPhone(world, DAD);
  assert.equal(await authorOf(newPhone, mums), 'Mum');

  assert.ok((await effectsFor(mum)).includes('earlierShared'));
  await mum.account.deleteAccount();
  await settle(newPhone);
  assert.equal(await authorOf(newPhone, mums), '');
  assert.doesNotMatch(JSON.stringify(await world.server.snapshot()), /Mum/);
});

test("a parent's entries from before and after linking are one person's, on both phones", async (t) => {
  const { world, mum, dad, dads, mums } = await coupleWithFeeds(t, { isLinked: false });
  await world.linked('Dad', DAD, 1);
  assert.equal(await dad.signIn(DAD), 'question');
  await dad.account.answerQuestion({ merge: true });
  const later = await dad.add();
  await settle(dad, mum);
  for (const phone of [mum, dad]) {
    const { members } = await phone.log();
    const [before, after, other] = [dads, later, mums].map((e) => personOf(members, e.recorded_by));
    assert.deepEqual([before === after, before === other], [true, false]);
  }
  assert.notEqual(dads.recorded_by, later.recorded_by);
});
