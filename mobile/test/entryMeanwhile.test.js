import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthOf, MINUTE_MS, pick, toInstant } from '@baby-log/core';
import { combine } from '../src/db/duplicates.js';
import { END_OF_TIME, entriesBetween } from '../src/db/entries.js';
import { stepTimer } from '../src/db/nursing.js';
import { editorOn } from './support/editor.js';
import { openWorld, settle } from './support/family.js';

const START = Date.now();
const TYLENOL = { other_kind: 'medicine', medicine_name: 'Tylenol', dose: '2.5 ml' };
const TIMER = { feed_kind: 'breast_left', timer: 'running', timer_at: toInstant(START) };

const shownOn = (phone) => phone.db.read((sql) => entriesBetween(sql, 0, END_OF_TIME));
const assertHas = (entry, values) => assert.deepEqual(pick(entry, Object.keys(values)), values);

/** Dad has the editor open on an entry that both phones have. */
async function dadEditing(t, values) {
  const { server, couple } = await openWorld(t, { now: () => START });
  const { mum, dad } = await couple();
  const { id } = await mum.add(values);
  await settle(mum, dad);
  const editor = await editorOn(dad, { id });

  async function mumSets(changes) {
    server.advanceClock(1000);
    await mum.edit(id, changes);
    await settle(mum, dad);
    await editor.refresh();
  }
  /** Dad taps Done. Gives the entry that he opened and then any other, as Mum's phone has them. */
  async function done() {
    await editor.save();
    await settle(dad, mum);
    return (await shownOn(mum)).sort((a, b) => (b.id === id) - (a.id === id));
  }
  return { server, mum, dad, id, editor, mumSets, done };
}

test('140 ml and a note that are being typed outlast a Combine, whichever entry gives its id', async (t) => {
  for (const offset of [-1000, 1000]) {
    const { server, couple } = await openWorld(t, { now: () => START });
    const { mum, dad } = await couple();
    const hers = await mum.add({ feed_kind: 'bottle', milk: 'formula' });
    server.advanceClock(offset);
    const his = await dad.add({});
    await settle(mum, dad);
    const editor = (await editorOn(dad, { id: his.id })).set('amount', '140').set('note', 'burped');

    await mum.db.write((sql) => combine(sql, [hers.id, his.id], {}, mum.now()));
    await settle(mum, dad);
    await editor.save();
    await settle(dad, mum);
    const shown = await shownOn(mum);
    assert.equal(shown.length, 1);
    assertHas(shown[0], { milk: 'formula', amount_ml: 140, note: 'burped' });
  }
});

test('a temperature that is being typed becomes a second entry when a dose arrives', async (t) => {
  const { editor, mumSets, done } = await dadEditing(t, { type: 'other' });
  editor.set('kind', 'temperature').set('temperature_c', '38.2');
  await mumSets(TYLENOL);
  assert.deepEqual([editor.form().isSecond, editor.input('temperature_c').value], [true, '38.2']);
  const [dose, temperature] = await done();
  assertHas(dose, { ...TYLENOL, temperature_c: null });
  assertHas(temperature, { other_kind: 'temperature', temperature_c: 38.2, dose: null });

  // The editor can stay open, and then goes on with its own entry.
  await editor.set('temperature_c', '38.4').save();
  assert.deepEqual(
    (await done()).map((entry) => entry.temperature_c),
    [null, 38.4],
  );
});

test('what is typed stays what it was, whatever kind the partner gives the entry', async (t) => {
  const bottle = { feed_kind: 'bottle' };
  const medicine = { type: 'other', other_kind: 'medicine' };
  for (const [opened, [name, text], hers, his] of [
    [{}, ['amount', '140'], { feed_kind: 'solids' }, { amount_ml: 140, amount_g: null }],
    [bottle, ['amount', '140'], { feed_kind: 'breast_left' }, { ...bottle, amount_ml: 140 }],
    [medicine, ['dose', '5 ml'], { other_kind: 'bath' }, { ...medicine, dose: '5 ml' }],
    [medicine, ['medicine_name', 'Advil'], TYLENOL, { medicine_name: 'Advil', dose: null }],
    [{ type: 'other' }, ['kind', 'pump'], { other_kind: 'bath' }, { other_kind: 'pump' }],
  ]) {
    const { editor, mumSets, done } = await dadEditing(t, opened);
    editor.set(name, text);
    await mumSets(hers);
    const [first, second] = await done();
    assertHas(first, hers);
    assertHas(second, his);
  }
});

test('a Switch, or a kind that fits, shows in the open form and makes no second entry', async (t) => {
  for (const [opened, hers] of [
    [TIMER, { feed_kind: 'breast_right' }],
    [{}, { feed_kind: 'bottle', milk: 'formula' }],
  ]) {
    const { editor, mumSets, done } = await dadEditing(t, opened);
    editor.set('amount', '40');
    await mumSets(hers);
    const shown = await done();
    assert.equal(shown.length, 1);
    assertHas(shown[0], { ...hers, amount_ml: 40 });
  }
});

test("a value that arrives in a field being typed is shown beside the parent's, and two notes are kept", async (t) => {
  const { editor, mumSets, done } = await dadEditing(t, { feed_kind: 'bottle' });
  editor.set('amount', '140').set('note', 'new brand');
  await mumSets({ amount_ml: 90, note: 'Blood in stool', milk: 'formula' });
  // This one he has seen.
  editor.set('milk', 'breast_milk');
  assert.deepEqual(
    editor.form().rivals.map(({ name, value }) => [name, value]),
    [['amount', '90']],
  );
  assert.equal(editor.input('note').value, 'new brand');
  assertHas((await done())[0], { amount_ml: 140, note: 'new brand\nBlood in stool' });
});

test('Right 7, typed while the partner taps Done on the left, is kept beside her side', async (t) => {
  for (const isDadFirst of [true, false]) {
    const { server, mum, dad, id, editor } = await dadEditing(t, TIMER);
    const steps = [
      async () => (await editor.refresh()).set('right_seconds', '7').save(),
      () => mum.db.write((sql) => stepTimer(sql, id, 'done', mum.now())),
    ];
    server.advanceClock(10 * MINUTE_MS);
    for (const step of isDadFirst ? steps : steps.toReversed()) {
      await step();
      server.advanceClock(400);
    }
    await settle(mum, dad);
    const [feed] = await shownOn(mum);
    assertHas(feed, { left_seconds: 600, right_seconds: 420, timer: null });
    assert.equal(lengthOf(feed), 17 * MINUTE_MS);
  }
});
