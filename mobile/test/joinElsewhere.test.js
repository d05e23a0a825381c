// What an account's other phones, and a new one, make of a join that one of them has made.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLogWhole } from '../src/db/account/download.js';
import { readQuestion } from '../src/db/account/question.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { offline, only } from './support/network.js';

const setAsideOn = async (phone) =>
  (await phone.db.read(listSetAside)).map(({ records, onServer }) => [records, onServer]);

async function signedIn(world, email) {
  const phone = await world.phone();
  await phone.signIn(email);
  await settle(phone);
  return phone;
}

/** Dad has a log of three entries on the server, and has joined Mum's, which has one. */
async function joined(t, options) {
  const world = await openWorld(t);
  const [mum, dad] = [await world.linked('Mum', MUM, 1), await world.linked('Dad', DAD, 3)];
  const tablet = await signedIn(world, DAD);
  await invite(mum, dad, options);
  return { world, mum, dad, tablet };
}

test('a new phone is offered the log that was set aside, and can add it', async (t) => {
  const { world, mum } = await joined(t, { merge: false });
  const phone = await signedIn(world, DAD);
  assert.deepEqual([await phone.state(), await setAsideOn(phone)], ['live', [[3, true]]]);
  assert.ok((await phone.notices()).includes('set_aside'));
  await phone.account.mergeSetAside((await phone.db.read(listSetAside))[0].id);
  await settle(phone, mum);
  assert.equal((await mum.ids()).length, 4);
});

test('signing out loses no log that the server has, until another phone erases it there', async (t) => {
  const { dad, tablet } = await joined(t, { merge: false });
  await settle(dad, tablet);
  assert.equal((await tablet.account.prepareSignOut()).total, 0);
  await dad.account.deleteSetAside((await dad.db.read(listSetAside))[0].id);
  await tablet.account.countPhones();
  assert.deepEqual(await setAsideOn(tablet), [[3, false]]);
  assert.equal((await tablet.account.prepareSignOut()).total, 3);
});

test('a set-aside log is offered too when the account is in no log, once the parent starts one', async (t) => {
  const { world, dad } = await joined(t, { merge: false });
  await dad.account.leave();
  const phone = await world.phone();
  assert.equal(await phone.signIn(DAD), 'no_log');
  await phone.onboard('Dad');
  await settle(phone);
  assert.deepEqual(await setAsideOn(phone), [[3, true]]);
});

test('a new phone is not offered a log that was added, even if an entry was deleted since', async (t) => {
  const { world, dad } = await joined(t);
  const [{ id }] = await (await signedIn(world, MUM)).rows();
  await settle(dad);
  await dad.edit(
    (await dad.ids()).find((other) => other !== id),
    { deleted: true },
  );
  await settle(dad);
  const phone = await signedIn(world, DAD);
  assert.deepEqual([await setAsideOn(phone), await phone.notices()], [[], []]);
});

test("a joiner's second phone syncs on while the first has yet to send its merge", async (t) => {
  const { mum, dad, tablet } = await joined(t);
  await settle(tablet);
  const { id } = await tablet.add();
  await settle(tablet, mum);
  assert.deepEqual([await tablet.state(), Boolean(await mum.find(id))], ['live', true]);

  await settle(dad, tablet);
  assert.deepEqual([(await tablet.ids()).length, await setAsideOn(tablet)], [5, []]);
  assert.ok(!(await tablet.notices()).includes('set_aside'));
});

test('a question about a copy ends by itself when the other phone has added the same', async (t) => {
  const { world, mum, dad, tablet } = await joined(t);
  await settle(dad, tablet, mum);
  await dad.account.leave();
  await settle(tablet);
  await invite(await world.linked('Nana', 'nana@example.com'), dad);
  await settle(tablet);
  assert.equal(await tablet.state(), 'asking');

  await settle(dad, tablet);
  assert.deepEqual([await tablet.state(), await setAsideOn(tablet)], ['live', []]);
  assert.deepEqual(await tablet.ids(), await mum.ids());
});

test('a new phone is asked whose email it is, and a code then makes it the partner', async (t) => {
  const world = await openWorld(t);
  const [mum, dad] = [await world.linked('Mum', MUM, 1), await world.phone()];
  assert.equal(await dad.verify(MUM), 'question');
  assert.equal((await dad.db.read(readQuestion)).holder.display_name, 'Mum');
  await settle(dad);
  assert.equal(await dad.log(), null);

  await invite(mum, dad);
  assert.notEqual((await dad.log()).userId, (await mum.log()).userId);
  assert.equal(await mum.account.countPhones(), 1);
});

/** Syncs until the phone has stored two pages more, and then loses the network. */
async function pullTwoPages(phone) {
  let pulls = 0;
  phone.network.tamper = only('/sync/pull', (_request, deliver) =>
    (pulls += 1) > 2 ? offline() : deliver(),
  );
  await phone.sync.syncNow();
  phone.network.tamper = null;
}

const wholenessOf = async (phone) => {
  const { isWhole, isCutShort } = await phone.standing();
  return { isWhole, isCutShort, exportsAll: await phone.db.read(isLogWhole) };
};

for (const when of ['before any page', 'between pages']) {
  test(`a parent who is removed ${when} is told that the copy is a part, for good`, async (t) => {
    const world = await openWorld(t);
    const [mum, dad] = [await world.linked('Mum', MUM, 1200), await world.phone()];
    await invite(mum, dad);
    if (when === 'between pages') await pullTwoPages(dad);
    await mum.account.removeMember((await dad.log()).userId);
    await settle(dad);
    const part = { isWhole: true, isCutShort: true, exportsAll: false };
    assert.deepEqual(await wholenessOf(dad), part);
    await dad.signIn(DAD);
    await settle(dad);
    assert.deepEqual([await dad.state(), await wholenessOf(dad)], ['live', part]);
  });
}

for (const moment of ['just now', 'an empty log']) {
  test(`a phone that holds every record stays whole through a restore to ${moment}`, async (t) => {
    const { server, linked } = await openWorld(t);
    const mum = await linked('Mum', MUM);
    const backups = { 'an empty log': await server.snapshot() };
    await mum.addMany(2100);
    await settle(mum);
    backups['just now'] = await server.snapshot();
    await mum.add();
    await settle(mum);

    await server.restore(backups[moment]);
    const standings = [];
    mum.network.tamper = only('/sync/pull', async (_request, deliver) => {
      standings.push(await mum.standing());
      return deliver();
    });
    await settle(mum);
    assert.ok(standings.filter(({ state }) => state === 'catching_up').length > 1);
    assert.ok(standings.every(({ isWhole }) => isWhole));
  });
}
