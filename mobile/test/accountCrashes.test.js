// Each step is broken at every point in turn. The parent repeats it only if the phone still offers it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentMembers } from '../src/domain/members.js';
import { BREAKS, forEveryStep } from './support/accountFaults.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { loseReply } from './support/network.js';

const isShared = async (phone) => currentMembers((await phone.log()).members).length > 1;

/** A couple in which Dad has one entry that has yet to be sent. */
async function coupleWithUnsent(world, { isLinked = true } = {}) {
  const { mum, dad } = await world.couple();
  if (isLinked) await dad.signIn(DAD);
  return { mum, dad, feed: await dad.add(), dadId: (await dad.log()).userId };
}

async function assertCleared(phone) {
  assert.deepEqual([await phone.log(), (await phone.standing()).email], [null, null]);
  assert.deepEqual([phone.secrets.values.size, phone.status().signedOut], [0, false]);
}

const deletion = (isLinked) => async (world, breakOn) => {
  const { mum, dad, feed, dadId } = await coupleWithUnsent(world, { isLinked });
  await breakOn(dad, () => dad.account.deleteAccount());
  await dad.sync.syncNow();
  if (await dad.log()) {
    // Nothing has happened yet, on either side.
    await settle(mum);
    assert.deepEqual([await isShared(mum), dad.status().signedOut], [true, false]);
    await dad.account.deleteAccount();
  }
  await assertCleared(dad);
  await settle(mum);
  assert.deepEqual([await isShared(mum), await mum.ids()], [false, [feed.id]]);
  assert.ok(!(await world.server.snapshot()).users.some(({ id }) => id === dadId));
};

const STORIES = {
  "a linked parent's deletion ends on both sides or on neither": deletion(true),
  "an anonymous parent's deletion ends on both sides or on neither": deletion(false),

  async 'a sign-out loses nothing and leaves no token on the phone'(world, breakOn) {
    const { mum, dad, feed } = await coupleWithUnsent(world);
    await breakOn(dad, async () => {
      if ((await dad.account.prepareSignOut()).total === 0) await dad.account.signOut();
    });
    await dad.sync.syncNow();
    if (await dad.log()) await dad.account.signOut({ discard: true });
    await assertCleared(dad);
    await settle(mum);
    assert.deepEqual(await mum.ids(), [feed.id]);
  },

  async 'leaving ends on both phones, and each keeps the entries'(world, breakOn) {
    const { mum, dad, feed } = await coupleWithUnsent(world);
    await breakOn(dad, () => dad.account.leave());
    await dad.sync.syncNow();
    if (await isShared(dad)) await dad.account.leave();
    await settle(dad, mum);
    for (const phone of [mum, dad]) {
      assert.deepEqual([await isShared(phone), await phone.ids()], [false, [feed.id]]);
    }
  },

  async 'a removal ends on both phones'(world, breakOn) {
    const { mum, dad, feed, dadId } = await coupleWithUnsent(world);
    await breakOn(mum, () => mum.account.removeMember(dadId));
    await mum.sync.syncNow();
    if (await isShared(mum)) await mum.account.removeMember(dadId);
    await settle(dad, mum);
    assert.deepEqual([await isShared(mum), await isShared(dad)], [false, false]);
    assert.deepEqual([await dad.notices(), await dad.ids()], [['removed'], [feed.id]]);
  },

  async 'linking an email keeps the id and uploads the log'(world, breakOn) {
    const mum = await world.solo('Mum', 2);
    const { userId } = await mum.log();
    await breakOn(mum, () => mum.signIn(MUM));
    if (!(await mum.standing()).email) assert.equal(await mum.signIn(MUM), 'linked');
    const dad = await world.phone();
    await invite(mum, dad);
    await settle(mum, dad);
    assert.deepEqual([(await mum.log()).userId, (await dad.ids()).length], [userId, 2]);
  },

  async 'an account takes over the seat and brings its solo log'(world, breakOn) {
    const solo = await (await world.linked('Dad', DAD, 1)).ids();
    const { mum, dad, feed } = await coupleWithUnsent(world, { isLinked: false });
    await breakOn(dad, () => dad.signIn(DAD));
    await settle(dad);
    if (!(await dad.standing()).email) await dad.signIn(DAD);
    await settle(dad);
    await dad.account.answerQuestion({ merge: true });
    await settle(dad, mum);
    await assertInStep(mum, dad);
    assert.deepEqual(await mum.ids(), [feed.id, ...solo].sort());
  },
};

for (const [outcome, story] of Object.entries(STORIES)) {
  for (const [fault, breakAt] of Object.entries(BREAKS)) {
    test(`${outcome}, ${fault}`, async (t) => {
      const world = await openWorld(t);
      await forEveryStep(world, async (step) => {
        let wasBroken;
        await story(world, async (phone, action) => {
          wasBroken = await breakAt(phone, step, action);
        });
        return wasBroken;
      });
    });
  }
}

test('signing in calls off a waiting deletion, which would take that account instead', async (t) => {
  const world = await openWorld(t);
  await (await world.phone()).signIn(DAD);
  const { dad } = await world.couple();
  dad.network.tamper = (request, deliver) =>
    request.method === 'DELETE' ? loseReply(request, deliver) : deliver();
  await assert.rejects(dad.account.deleteAccount(), { code: 'deletion_waiting' });
  dad.network.tamper = null;
  await dad.signIn(DAD);
  await settle(dad);
  assert.ok((await world.server.snapshot()).users.some(({ email }) => email === DAD));
});
