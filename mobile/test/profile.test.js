import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MUM, openWorld, settle } from './support/family.js';
import { loseReply, offline } from './support/network.js';

const badgesOn = async (phone) =>
  (await phone.log()).members.map(({ display_name, colour }) => `${display_name} ${colour}`);

async function assertBadges(phones, expected) {
  await settle(...phones);
  for (const phone of phones) assert.deepEqual(await badgesOn(phone), expected);
}

test('a name and a colour are saved offline, and reach the partner later', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  dad.network.tamper = offline;
  await dad.editProfile({ displayName: 'Jun', colour: 'slate' });
  await mum.editProfile({ displayName: 'Mina' });
  await settle(mum, dad);
  await dad.reopen();
  assert.deepEqual(await badgesOn(dad), ['Mum rose', 'Jun slate']);
  dad.network.tamper = null;
  await assertBadges([dad, mum], ['Mina rose', 'Jun slate']);
});

test('an edit that is made while the one before is being sent is not lost', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await dad.editProfile({ displayName: 'J' });
  dad.network.tamper = async (request, deliver) => {
    if (request.method !== 'PATCH') return deliver();
    dad.network.tamper = null;
    await dad.editProfile({ displayName: 'Jun' });
    return deliver();
  };
  await assertBadges([dad, mum], ['Mum rose', 'Jun ocean']);
});

test("of one parent's two phones the later edit stands, whichever is sent last", async (t) => {
  const world = await openWorld(t);
  const mum = await world.linked('Mum', MUM);
  const tablet = await world.phone();
  await tablet.signIn(MUM);
  await tablet.editProfile({ displayName: 'Earlier' });
  world.server.advanceClock(1000);
  await mum.editProfile({ displayName: 'Later' });
  mum.network.tamper = (request, deliver) =>
    request.method === 'PATCH' ? loseReply(request, deliver) : deliver();
  await mum.sync.syncNow();
  mum.network.tamper = null;
  await assertBadges([tablet, mum], ['Later rose']);
});

test('when both choose one colour apart, the second keeps the old one and is told', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  await mum.editProfile({ colour: 'amber' });
  await dad.editProfile({ displayName: 'Jun', colour: 'amber' });
  await assertBadges([mum, dad], ['Mum amber', 'Jun ocean']);
  assert.ok((await dad.notices()).includes('colour_taken'));
});

test("a restore does not undo a parent's name or colour", async (t) => {
  const { server, couple } = await openWorld(t);
  const { mum, dad } = await couple();
  const backup = await server.snapshot();
  await mum.editProfile({ displayName: 'Mina', colour: 'amber' });
  await dad.editProfile({ displayName: 'Jun' });
  await settle(mum, dad);
  await server.restore(backup);
  await assertBadges([mum, dad], ['Mina amber', 'Jun ocean']);
});
