import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@baby-log/core';
import { listSetAside } from '../src/db/setAside.js';
import { KILLED } from './support/device.js';
import { assertInStep, DAD, MUM, openWorld, settle } from './support/family.js';
import { loseReply, offline, only } from './support/network.js';

const JOINERS = {
  'an anonymous joiner': (world) => world.solo('Dad', 3),
  'a joiner whose log is on the server': (world) => world.linked('Dad', DAD, 3),
};

/**
 * Runs a whole join once for each step at which `breakAt` can break it, until one run is unbroken.
 * A parent enters the code again only if the phone shows neither the shared log nor a join under way.
 */
async function breakEveryStep(t, makeJoiner, merge, breakAt) {
  const world = await openWorld(t);
  const emptyServer = await world.server.snapshot();
  for (let step = 0; ; step += 1) {
    await world.server.restore(emptyServer);
    const mum = await world.linked('Mum', MUM, 2);
    const dad = await makeJoiner(world);
    const [mums, dads] = [await mum.ids(), await dad.ids()];
    const { code } = await mum.account.createInvite();
    const join = async () => {
      await dad.account.previewInvite(code);
      await dad.account.join(code, { merge });
      await dad.sync.syncNow();
    };

    if (!(await breakAt(dad, step, join))) return step;
    const hasJoined = (await dad.log()).householdId === (await mum.log()).householdId;
    if (!hasJoined && !(await dad.state()).joining) await join();
    await settle(dad, mum);

    await assertInStep(mum, dad);
    assert.deepEqual(await mum.ids(), [...mums, ...(merge ? dads : [])].sort(), `step ${step}`);
    const setAside = (await dad.db.read(listSetAside)).map((log) => log.entries);
    assert.deepEqual(setAside, merge ? [] : [3]);
    assert.equal((await mum.log()).members.length, 2);
  }
}

const kill = async (phone, step, join) => (await phone.killDuring(step, join)) === KILLED;

const breakRequest = (tamper) => async (phone, step, join) => {
  let sent = 0;
  phone.network.tamper = (request, deliver) =>
    sent++ === step ? tamper(request, deliver) : deliver();
  await join().catch((error) => assert.match(error.code, /^(offline|join_waiting)$/));
  phone.network.tamper = null;
  await phone.reopen();
  return sent > step;
};

for (const [joiner, makeJoiner] of Object.entries(JOINERS)) {
  test(`${joiner} ends joined, every record once, wherever the app is killed`, async (t) => {
    assert.ok((await breakEveryStep(t, makeJoiner, true, kill)) > 40);
  });

  for (const [what, tamper] of Object.entries({ request: offline, reply: loseReply })) {
    test(`${joiner} ends joined, every record once, whichever ${what} is lost`, async (t) => {
      assert.ok((await breakEveryStep(t, makeJoiner, true, breakRequest(tamper))) >= 5);
    });
  }
}

test('a declined merge keeps the old log whole, wherever the app is killed', async (t) => {
  assert.ok((await breakEveryStep(t, JOINERS['an anonymous joiner'], false, kill)) > 40);
});

test('a join whose reply was lost finishes after the code expires, with the taps since', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const dad = await world.solo('Dad', 1);
  const { code } = await mum.account.createInvite();
  dad.network.tamper = only('/invites/redeem', loseReply);
  await assert.rejects(dad.account.join(code), { code: 'join_waiting' });
  await dad.add();

  world.server.advanceClock(25 * HOUR_MS);
  dad.network.tamper = null;
  await dad.reopen();
  await settle(dad, mum);
  assert.equal((await mum.rows()).length, 2);
  assert.deepEqual((await dad.state()).notices, [{ kind: 'joined', merged: true }]);
});

test('a seat move that is killed at any step is finished by signing in again', async (t) => {
  const world = await openWorld(t);
  const solo = await (await world.linked('Dad', DAD, 1)).ids();
  const start = await world.server.snapshot();
  for (let step = 0, wasKilled = true; wasKilled; step += 1) {
    await world.server.restore(start);
    const { mum, dad } = await world.couple();
    const feed = await dad.add();
    wasKilled = (await dad.killDuring(step, () => dad.signIn(DAD))) === KILLED;
    await settle(dad);
    if (!(await dad.state()).email) await dad.signIn(DAD);
    await settle(dad);
    await dad.account.answerQuestion({ merge: true });
    await settle(dad, mum);
    await assertInStep(mum, dad);
    assert.deepEqual(await mum.ids(), [feed.id, ...solo].sort(), `step ${step}`);
  }
});
