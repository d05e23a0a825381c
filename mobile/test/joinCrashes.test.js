import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@baby-log/core';
import { listSetAside } from '../src/db/account/setAside.js';
import { BREAKS, forEveryStep } from './support/accountFaults.js';
import { assertInStep, DAD, MUM, openWorld, settle } from './support/family.js';
import { loseReply, only } from './support/network.js';

const JOINERS = {
  'an anonymous joiner': (world) => world.solo('Dad', 3),
  'a joiner whose log is on the server': (world) => world.linked('Dad', DAD, 3),
};

/** A parent enters the code again only if the phone shows neither the shared log nor a join under way. */
async function breakJoin(t, makeJoiner, merge, breakAt) {
  const world = await openWorld(t);
  await forEveryStep(world, async (step) => {
    const mum = await world.linked('Mum', MUM, 2);
    const dad = await makeJoiner(world);
    const [mums, dads] = [await mum.ids(), await dad.ids()];
    const { code } = await mum.account.createInvite();
    const join = async () => {
      await dad.account.previewInvite(code);
      await dad.account.join(code, { merge });
      await dad.sync.syncNow();
    };

    const wasBroken = await breakAt(dad, step, join);
    const hasJoined = (await dad.log()).householdId === (await mum.log()).householdId;
    if (!hasJoined && (await dad.state()) !== 'joining') await join();
    await settle(dad, mum);

    await assertInStep(mum, dad);
    assert.deepEqual(await mum.ids(), [...mums, ...(merge ? dads : [])].sort(), `step ${step}`);
    const setAside = (await dad.db.read(listSetAside)).map((log) => log.entries);
    assert.deepEqual(setAside, merge ? [] : [3]);
    assert.equal((await mum.log()).members.length, 2);
    assert.deepEqual(await dad.notices(), merge ? ['merged', 'joined'] : ['joined', 'set_aside']);
    return wasBroken;
  });
}

for (const [fault, breakAt] of Object.entries(BREAKS)) {
  for (const [joiner, makeJoiner] of Object.entries(JOINERS)) {
    test(`${joiner} ends joined, every record once, ${fault}`, (t) =>
      breakJoin(t, makeJoiner, true, breakAt));
  }

  test(`a declined merge keeps the old log whole, ${fault}`, (t) =>
    breakJoin(t, JOINERS['an anonymous joiner'], false, breakAt));
}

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
  assert.deepEqual(await dad.notices(), ['merged', 'joined']);
});

test('a resumed join of a phone with no records does not say that any were added', async (t) => {
  const world = await openWorld(t);
  const { code } = await (await world.linked('Mum', MUM)).account.createInvite();
  const dad = await world.solo('Dad');
  dad.network.tamper = only('/invites/redeem', loseReply);
  await assert.rejects(dad.account.join(code), { code: 'join_waiting' });
  dad.network.tamper = null;
  await dad.sync.syncNow();
  assert.deepEqual(await dad.notices(), ['joined']);
});
