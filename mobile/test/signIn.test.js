import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readQuestion } from '../src/db/account/question.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';

const OTHER = 'other@example.com';

/** The phone's token is ended behind its back, and it finds out. */
async function meet401(phone) {
  await phone.callRaw('POST', '/auth/sign-out');
  await phone.sync.syncNow();
}

const authorsIn = async (phone) => [...new Set((await phone.rows()).map((row) => row.recorded_by))];

test('linking uploads the log, a new phone gets all of it, and the old one stays in', async (t) => {
  const world = await openWorld(t);
  const mum = await world.solo('Mum', 3);
  const { userId } = await mum.log();
  await mum.account.startEmail(' Mum@Example.com ', 'en');
  const outcome = await mum.account.verifyEmail('MUM@example.com', await world.server.codeFor(MUM));
  await mum.reopen();
  assert.deepEqual([outcome, (await mum.standing()).email], ['linked', MUM]);
  await mum.sync.syncNow();

  const newPhone = await world.phone();
  assert.equal(await newPhone.signIn(MUM), 'signed_in');
  await mum.add();
  await settle(mum, newPhone);
  await assertInStep(mum, newPhone);
  assert.deepEqual(await newPhone.log(), await mum.log());
  assert.deepEqual([(await newPhone.rows()).length, await authorsIn(newPhone)], [4, [userId]]);
});

test('a bad address and a wrong code each say so, and change nothing', async (t) => {
  const world = await openWorld(t);
  const mum = await world.solo('Mum', 1);
  await assert.rejects(mum.account.startEmail('mum@example'), { code: 'email_invalid' });
  await mum.account.startEmail(MUM, 'ko');
  const code = await world.server.codeFor(MUM);
  const wrong = code === '000000' ? '000001' : '000000';
  await assert.rejects(mum.account.verifyEmail(MUM, wrong), { code: 'code_wrong' });
  assert.deepEqual([(await mum.standing()).email, (await mum.log()).onServer], [null, false]);
  assert.equal(await mum.account.verifyEmail(MUM, code), 'linked');
});

test('an account with no log goes on to onboarding, and its log is then uploaded', async (t) => {
  const world = await openWorld(t);
  const mum = await world.phone();
  assert.deepEqual([await mum.signIn(MUM), await mum.log()], ['no_log', null]);
  await mum.onboard('Mum');
  await mum.add();
  await mum.sync.syncNow();
  assert.deepEqual([(await mum.log()).onServer, await mum.waiting()], [true, 0]);
});

test("an account with no log takes this phone's, under the account's id", async (t) => {
  const world = await openWorld(t);
  const empty = await world.phone();
  await empty.signIn(MUM);
  const mum = await world.solo('Mum', 2);
  const before = await mum.log();
  assert.equal(await mum.signIn(MUM), 'linked');
  await mum.sync.syncNow();
  const { userId, members, onServer } = await mum.log();
  assert.notEqual(userId, before.userId);
  assert.deepEqual([await authorsIn(mum), members.length, onServer], [[userId], 1, true]);

  // The first phone still shows onboarding. A log started there follows the account's.
  await empty.onboard('Mum');
  await settle(empty);
  await assertInStep(mum, empty);
});

test("an account with no log takes this phone's seat; the old id stays a former member", async (t) => {
  const world = await openWorld(t);
  await (await world.phone()).signIn(DAD);
  const { mum, dad } = await world.couple();
  const sent = await dad.add();
  await dad.sync.syncNow();
  const unsent = await dad.add();
  assert.equal(await dad.signIn(DAD), 'linked');
  await settle(dad, mum);

  const { userId, members } = await dad.log();
  const [former, current] = [sent.recorded_by, userId].map((id) =>
    members.find((member) => member.user_id === id),
  );
  assert.deepEqual([former.display_name, former.colour], [current.display_name, current.colour]);
  assert.deepEqual([Boolean(former.left_at), current.left_at], [true, null]);
  assert.equal((await mum.find(sent.id)).recorded_by, sent.recorded_by);
  assert.equal((await mum.find(unsent.id)).recorded_by, userId);
  assert.deepEqual((await mum.log()).members, members);
});

test('an account that takes the seat brings its solo log, and asks about it', async (t) => {
  const world = await openWorld(t);
  await world.linked('Dad', DAD, 3);
  const { mum, dad } = await world.couple();
  await dad.signIn(DAD);
  await settle(dad, mum);
  const question = await dad.db.read(readQuestion);
  assert.deepEqual([question.reason, question.own.entries], ['previous_log', 3]);
  await dad.account.answerQuestion({ merge: true });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.deepEqual([(await mum.rows()).length, await dad.db.read(listSetAside)], [3, []]);
});

test('the question about an earlier log ends when that log is settled from Settings', async (t) => {
  const world = await openWorld(t);
  await world.linked('Dad', DAD, 3);
  const { mum, dad } = await world.couple();
  await dad.signIn(DAD);
  await settle(dad);
  await assert.rejects(dad.account.leave(), { code: 'log_changed' });
  await dad.account.mergeSetAside((await dad.db.read(readQuestion)).own.id);
  await settle(dad, mum);
  assert.deepEqual([await dad.db.read(readQuestion), (await mum.rows()).length], [null, 3]);
});

for (const merge of [true, false]) {
  test(`an account with a log gets the merge question, answered ${merge}`, async (t) => {
    const world = await openWorld(t);
    const mum = await world.linked('Mum', MUM, 2);
    const second = await world.solo('Mum', 3);
    assert.equal(await second.signIn(MUM), 'question');
    await second.reopen();
    await settle(second, mum);
    const { reason, email, own, baby } = await second.db.read(readQuestion);
    assert.deepEqual([reason, email, own.entries], ['signed_in', MUM, 3]);
    assert.deepEqual([baby.id, (await mum.rows()).length], [(await mum.log()).baby.id, 2]);

    await second.account.answerQuestion({ merge });
    await settle(second, mum);
    await assertInStep(mum, second);
    assert.equal((await mum.rows()).length, merge ? 5 : 2);
    assert.equal((await second.db.read(listSetAside)).length, merge ? 0 : 1);
    assert.deepEqual(await authorsIn(mum), [(await mum.log()).userId]);
    assert.deepEqual(await second.notices(), [merge ? 'merged' : 'set_aside']);
  });
}

test('backing out of the question leaves the phone as it was', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM, 2);
  const second = await world.solo('Mum', 3);
  const before = [await second.log(), await second.rows(), await second.standing()];
  await second.signIn(MUM);
  await second.account.cancelQuestion();
  await settle(second);
  assert.deepEqual([await second.log(), await second.rows(), await second.standing()], before);
  assert.ok(!(await second.secrets.get('tokens')).includes((await mum.log()).userId));
});

test("the owner's email makes a partner's phone the owner's only once they say so", async (t) => {
  const world = await openWorld(t);
  const { mum, dad } = await world.couple();
  const before = await dad.log();
  await assert.rejects(dad.signIn(MUM), { code: 'owners_email' });
  const feed = await dad.add();
  await settle(dad, mum);
  assert.deepEqual([await dad.log(), await authorsIn(mum)], [before, [feed.recorded_by]]);

  await dad.account.verifyEmail(MUM, await world.server.codeFor(MUM), { asOwner: true });
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.deepEqual([await dad.log(), (await mum.rows()).length], [await mum.log(), 1]);
  assert.ok(!(await dad.notices()).includes('joined'));
});

test('a partner who signs in before hearing of their removal is not told of a restore', async (t) => {
  const world = await openWorld(t);
  await (await world.phone()).signIn(DAD);
  const { mum, dad } = await world.couple();
  await dad.add();
  await mum.account.removeMember((await dad.log()).userId);
  await dad.signIn(DAD);
  await settle(dad);
  assert.deepEqual([await dad.notices(), dad.status().problem], [['moved'], null]);
  assert.equal((await dad.rows()).length, 1);
});

test('nothing moves between two different shared logs', async (t) => {
  const world = await openWorld(t);
  await world.couple({ email: OTHER });
  const { mum, dad } = await world.couple();
  await meet401(mum);
  for (const parent of [dad, mum]) {
    const before = [await parent.log(), await parent.standing()];
    await assert.rejects(parent.signIn(OTHER), { code: 'different_logs' });
    assert.deepEqual([await parent.log(), await parent.standing()], before);
  }
});

test('signed out by the server: logging goes on, and after sign-in each entry arrives once', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.addMany(3);
  await meet401(mum);
  assert.deepEqual([mum.status().signedOut, mum.status().offline], [true, false]);
  await mum.reopen();
  await mum.add();
  await mum.sync.syncNow();
  assert.deepEqual([mum.status().signedOut, await mum.waiting()], [true, 4]);

  assert.equal(await mum.signIn(MUM), 'signed_in');
  assert.equal(mum.status().signedOut, false);
  await settle(mum, dad);
  await assertInStep(mum, dad);
  assert.equal((await dad.rows()).length, 4);
});

test('after a 401 an anonymous partner is signed in again with the secret', async (t) => {
  const { dad } = await (await openWorld(t)).couple();
  await dad.add();
  await meet401(dad);
  assert.deepEqual([dad.status().signedOut, await dad.waiting()], [false, 0]);
});

for (const merge of [true, false]) {
  test(`another email after a 401 asks before any upload, answered ${merge}`, async (t) => {
    const { mum, dad } = await (await openWorld(t)).couple();
    await mum.addMany(2);
    await meet401(mum);
    mum.network.requests.length = 0;
    assert.equal(await mum.signIn(OTHER), 'question');
    await settle(mum);
    assert.deepEqual(mum.network.requests, ['POST /auth/email/start', 'POST /auth/email/verify']);
    assert.equal((await mum.db.read(readQuestion)).reason, 'other_account');

    await mum.account.answerQuestion({ merge });
    await settle(mum, dad);
    assert.deepEqual([(await mum.standing()).email, await dad.ids()], [OTHER, []]);
    if (merge) assert.deepEqual([(await mum.ids()).length, await mum.waiting()], [2, 0]);
    else assert.deepEqual([await mum.log(), (await mum.db.read(listSetAside)).length], [null, 1]);
  });
}

test('an anonymous partner whose keychain is gone keeps the log, and can be invited again', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await dad.add();
  dad.secrets.values.clear();
  await dad.reopen();
  await dad.sync.syncNow();
  assert.equal(dad.status().signedOut, true);
  await mum.account.removeMember((await dad.log()).userId);
  await invite(mum, dad);
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.deepEqual([(await mum.rows()).length, await dad.notices()], [1, ['merged', 'joined']]);
});

test('with the keychain gone, a code that is no good leaves word that sharing has ended', async (t) => {
  const { dad } = await (await openWorld(t)).couple();
  dad.secrets.values.clear();
  await dad.reopen();
  await assert.rejects(dad.account.previewInvite('222222'), { code: 'code_not_valid' });
  assert.deepEqual(await dad.notices(), ['moved']);
});

test('a reinstall does not take over the keychain that it finds', async (t) => {
  const world = await openWorld(t);
  const { secrets } = await world.linked('Mum', MUM);
  assert.notEqual(secrets.values.size, 0);
  await world.phone({ secrets });
  assert.equal(secrets.values.size, 0);
});
