import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAD, invite, MUM, openWorld, settle } from './support/family.js';

/** A couple, and a second phone of the owner's. */
async function coupleWithTablet(t) {
  const world = await openWorld(t);
  const couple = await world.couple();
  const tablet = await world.phone();
  await tablet.signIn(MUM);
  await settle(tablet);
  return { world, tablet, ...couple };
}

const remove = async (owner, partner) => owner.account.removeMember((await partner.log()).userId);

const newsOn = async (phone) =>
  (await phone.standing()).notices.map(({ topic, member }) => [topic, member?.display_name]);

for (const step of ['leave', 'deleteAccount']) {
  test(`${step}: each of the owner's phones says that the partner has gone`, async (t) => {
    const { mum, tablet, dad } = await coupleWithTablet(t);
    await dad.account[step]();
    for (const phone of [mum, tablet]) {
      await settle(phone);
      await phone.reopen();
      assert.deepEqual(await phone.notices(), ['partner_left']);
    }

    await mum.account.dismissNotice('partner_left');
    await mum.editProfile({ displayName: 'Mina' });
    await settle(mum);
    assert.deepEqual(await mum.notices(), []);
  });
}

test('the owner is not told of a removal, from whichever phone', async (t) => {
  const { mum, tablet, dad } = await coupleWithTablet(t);
  await remove(mum, dad);
  await settle(mum, tablet);
  assert.deepEqual([await mum.notices(), await tablet.notices()], [[], []]);
});

test('word that a partner left ends for good when one joins', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await dad.account.leave();
  await invite(mum, dad);
  await settle(mum);
  assert.deepEqual(await newsOn(mum), [['partner_joined', 'Dad']]);
  await remove(mum, dad);
  assert.deepEqual(await mum.notices(), []);
});

test("a partner whose seat moves to their email's account has neither left nor joined", async (t) => {
  const { world, tablet, dad } = await coupleWithTablet(t);
  await (await world.phone()).signIn(DAD);
  await dad.signIn(DAD);
  await settle(tablet);
  assert.deepEqual([(await tablet.log()).members.length, await tablet.notices()], [3, []]);
});

test('a phone that slept through a change of partner names the new one', async (t) => {
  const { world, mum, tablet, dad } = await coupleWithTablet(t);
  await remove(tablet, dad);
  await invite(tablet, await world.solo('Gran'));
  await settle(mum);
  assert.deepEqual(await newsOn(mum), [['partner_joined', 'Gran']]);
});

test('an owner who signs in again is told who joined meanwhile', async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  await invite(mum, await world.solo('Dad'));
  await mum.signIn(MUM);
  await settle(mum);
  assert.deepEqual(await newsOn(mum), [['partner_joined', 'Dad']]);
});

test("a deleted account's name does not stay in a notice on the owner's phone", async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await dad.account.deleteAccount();
  await settle(mum);
  const stored = await mum.db.read((sql) => sql.all('SELECT * FROM notices'));
  assert.doesNotMatch(JSON.stringify(stored), /Dad/);
});
