import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChild, showChild } from '../src/db/children.js';
import { readQuestion } from '../src/db/account/question.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { pairChildren } from '../src/domain/pairing.js';
import { assertInStep, DAD, invite, MUM, openWorld, settle } from './support/family.js';
import { loseReply, only } from './support/network.js';

const childOf = (name, birth_date = '2026-10-08') => ({ name, birth_date, sex: 'female' });

for (const [what, own, theirs, chosen, pairing, unsure] of [
  ['twins in the other order', 'A B', 'b a', {}, { A: 'a', B: 'b' }, []],
  ['one of twins', 'B', 'a b', {}, { B: 'b' }, []],
  ['a nickname among twins', 'A X', 'a b', {}, { A: 'a', X: null }, ['X']],
  ['the same, once answered', 'A X', 'a b', { X: 'b' }, { A: 'a', X: 'b' }, ['X']],
  [
    'an answer that would fold two',
    'X Y',
    'a',
    { X: 'a', Y: 'a' },
    { X: 'a', Y: null },
    ['X', 'Y'],
  ],
  ['an answer about another log', 'A X', 'a b', { X: 'z' }, { A: 'a', X: null }, ['X']],
  ['only children', 'X', 'a', {}, { X: 'a' }, ['X']],
  ['only children who are two', 'X', 'a', { X: null }, { X: null }, ['X']],
]) {
  test(`pairing: ${what}`, () => {
    const children = (names) => names.split(' ').map((id) => ({ id, ...childOf(id) }));
    const paired = pairChildren(children(own), children(theirs), chosen);
    assert.deepEqual([paired.pairing, paired.unsure.map(({ id }) => id)], [pairing, unsure]);
  });
}

test('a child who shares a birth date with one that is left has to be answered for', () => {
  const children = (...names) => names.map((id) => ({ id, ...childOf(id) }));
  const own = [...children('지우', '서우'), { id: 'Hana', ...childOf('Hana', '2024-03-01') }];
  const undecidedAfter = (chosen) =>
    pairChildren(own, children('Jiwoo', 'Seo-u'), chosen).undecided.map(({ id }) => id);
  assert.deepEqual(undecidedAfter({}), ['지우', '서우']);
  assert.deepEqual(undecidedAfter({ 지우: 'Jiwoo' }), ['서우']);
  assert.deepEqual(undecidedAfter({ 지우: 'Jiwoo', 서우: null }), []);
});

/** A parent with these children, the last on screen, and for each an entry whose note is its name. */
async function parentOf(world, name, names, email) {
  const phone = await world.phone();
  await phone.onboard(name, childOf(names[0]));
  for (const further of names.slice(1))
    await phone.db.write((sql) => addChild(sql, childOf(further), phone.now()));
  for (const child of (await phone.log()).children) {
    await phone.db.write((sql) => showChild(sql, child.id));
    await phone.add({ note: child.name });
  }
  if (email) await phone.signIn(email);
  await settle(phone);
  return phone;
}

/** By child, in their order: the notes of their entries. */
async function notesOn(phone) {
  const rows = await phone.rows();
  const notesOf = (child) => rows.filter((row) => row.baby_id === child.id).map((row) => row.note);
  return (await phone.log()).children.map((child) => `${child.name}: ${notesOf(child).sort()}`);
}

const idOf = (children, name) => children.find((child) => child.name === name).id;

test('an upload, a restore that lost the log and a new phone each keep every child', async (t) => {
  const world = await openWorld(t);
  const empty = await world.server.snapshot();
  const mum = await parentOf(world, 'Mum', ['Jiwoo', 'Seo-u'], MUM);
  await world.server.restore(empty);
  await settle(mum);
  await mum.signIn(MUM);
  await settle(mum);
  const phone = await world.phone();
  await phone.signIn(MUM);
  await settle(phone);
  assert.deepEqual(await notesOn(phone), ['Jiwoo: Jiwoo', 'Seo-u: Seo-u']);
});

test('a join pairs twins by name, and keeps the answer about a nickname through a lost reply', async (t) => {
  const world = await openWorld(t);
  const mum = await parentOf(world, 'Mum', ['Jiwoo', 'Seo-u'], MUM);
  const dad = await parentOf(world, 'Dad', ['Bean', 'Jiwoo', 'Hana']);
  const { code } = await mum.account.createInvite();
  const { children, ownChildren } = await dad.account.previewInvite(code);
  const pairing = { [idOf(ownChildren, 'Bean')]: idOf(children, 'Seo-u') };
  dad.network.tamper = only('/invites/redeem', loseReply);
  await assert.rejects(dad.account.join(code, { pairing }), { code: 'join_waiting' });
  dad.network.tamper = null;
  await dad.reopen();
  await settle(dad, mum);
  await assertInStep(mum, dad);
  assert.deepEqual(await notesOn(mum), ['Jiwoo: Jiwoo,Jiwoo', 'Seo-u: Bean,Seo-u', 'Hana: Hana']);
});

test('at a sign-in, an only child can be added as another', async (t) => {
  const world = await openWorld(t);
  const mum = await parentOf(world, 'Mum', ['Jiwoo'], MUM);
  const tablet = await parentOf(world, 'Mum', ['Seo-u'], MUM);
  const { ownChildren } = await tablet.db.read(readQuestion);
  await tablet.account.answerQuestion({ merge: true, pairing: { [ownChildren[0].id]: null } });
  await settle(tablet, mum);
  assert.deepEqual(await notesOn(mum), ['Jiwoo: Jiwoo', 'Seo-u: Seo-u']);
});

test('an earlier log comes to a new phone with every child, and none is folded unasked', async (t) => {
  const world = await openWorld(t);
  const mum = await parentOf(world, 'Mum', ['Jiwoo'], MUM);
  await invite(mum, await parentOf(world, 'Dad', ['Bean', 'Pea'], DAD), { merge: false });
  const phone = await world.phone();
  await phone.signIn(DAD);
  await settle(phone);
  const [{ id, baby }] = await phone.db.read(listSetAside);
  assert.equal(baby.name, 'Bean');
  await phone.account.mergeSetAside(id);
  await settle(phone, mum);
  assert.deepEqual((await notesOn(mum)).sort(), ['Bean: Bean', 'Jiwoo: Jiwoo', 'Pea: Pea']);
});
