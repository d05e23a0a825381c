import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChild, readChildren } from '../src/db/children.js';
import { buildCsv } from '../src/db/csvExport.js';
import { createRecord, newId } from '../src/db/edits.js';
import { LOGGED_KINDS } from '../src/db/rows.js';
import { FIRST_CHILD, NEW_CHILD, NOBODY, placeChildren } from '../src/domain/import/children.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { importChildren, liveRecords, NOW, sourceOf } from './support/importing.js';
import { addEntry, BABY, openLog } from './support/log.js';

const units = { volume_unit: 'ml', weight_unit: 'kg', length_unit: 'cm', temperature_unit: 'c' };
const format = createFormat({ t: i18n.getFixedT('en'), language: 'en', units });

const diapersOf = (...names) => ({
  'diaper.csv': ['Baby,Time,Status', ...names.map((name) => `${name},2026-12-13 10:00,Wet`)].join(
    '\n',
  ),
});
const PUMPING = { 'pump.csv': 'Time,Left duration,Total amount (ml)\n2026-12-13 11:00,5,80' };
const [ANN, BO] = ['Ann', 'Bo'].map((name) => ({ ...BABY, id: name.toLowerCase(), name }));

async function paired(files, ofLog, answers = {}) {
  const children = new Map(Object.entries(answers));
  const { pairs, isAsked, destinations } = placeChildren(
    await sourceOf(files),
    ofLog,
    { children },
    { now: NOW, newId },
  );
  return {
    choices: pairs.map(({ choice }) => choice),
    isAsked,
    isSettled: Boolean(destinations),
    pairs,
    destinations,
  };
}

const outcomeOf = async (...given) => {
  const { choices, isAsked, isSettled } = await paired(...given);
  return [choices, (isAsked && (isSettled ? 'shown' : 'open')) || 'silent'];
};

test('a child goes to the child of that name, and any doubt is shown or asked', async () => {
  const cases = [
    [diapersOf('ANN ', 'Ann'), [ANN], [['ann'], 'silent']],
    [{ ...diapersOf('Bo'), ...PUMPING }, [ANN, BO], [['bo'], 'silent']],
    [PUMPING, [ANN], [['ann'], 'silent']],
    [diapersOf('Kid'), [], [[NEW_CHILD], 'silent']],
    [diapersOf('Kid'), [ANN], [['ann'], 'shown']],
    [diapersOf('Bo', 'Ann'), [ANN, BO], [['bo', 'ann'], 'shown']],
    [diapersOf('Kid'), [ANN, BO], [[undefined], 'open']],
    [PUMPING, [ANN, BO], [[undefined], 'open']],
    [diapersOf('Ann', 'Baby'), [ANN], [['ann', undefined], 'open']],
    [diapersOf('Ann', 'Baby'), [], [[NEW_CHILD, undefined], 'open']],
    [{ ...diapersOf('Ann', 'Bo'), ...PUMPING }, [ANN, BO], [['ann', 'bo', undefined], 'open']],
  ];
  for (const [files, ofLog, expected] of cases)
    assert.deepEqual(await outcomeOf(files, ofLog), expected);
  assert.ok((await paired(diapersOf('Kid'), [ANN])).pairs[0].isNamedOtherwise);
});

test('on the first screen, the first child who is taken starts the log', async () => {
  const files = diapersOf('Ann', 'Baby', 'Bo');
  const { pairs, destinations } = await paired(files, [], {
    ann: { choice: NOBODY },
    baby: { choice: NEW_CHILD },
    bo: { choice: FIRST_CHILD },
  });
  assert.deepEqual(pairs[1].startsLog, { name: 'Baby' });
  assert.deepEqual([...destinations.values()], [null, { isFirst: true }, { isFirst: true }]);
});

test('a new child needs a profile, and a full log has no room for one', async () => {
  const open = await paired(diapersOf('Bo'), [ANN], { bo: { choice: NEW_CHILD } });
  assert.deepEqual([open.isSettled, open.pairs[0].toComplete], [false, { name: 'Bo' }]);
  const six = [1, 2, 3, 4, 5, 6].map((id) => ({ ...ANN, id }));
  assert.deepEqual((await paired(diapersOf('Bo'), six)).pairs[0].canBe, [1, 2, 3, 4, 5, 6]);
});

test('a file of more names than could be asked about is refused', async () => {
  const names = Array.from({ length: 31 }, (_, at) => `Kid ${at}`);
  await assert.rejects(sourceOf(diapersOf(...names)), { code: 'too_many_names' });
});

/** Each child's profile, with how many entries and measurements it has. */
async function familyIn(db) {
  const records = await Promise.all(LOGGED_KINDS.map((kind) => liveRecords(db, kind)));
  return (await db.read(readChildren)).map(({ id, name, birth_date, sex, due_date }) => [
    [name, birth_date, sex, due_date].filter(Boolean).join(' '),
    ...records.map((ofKind) => ofKind.filter(({ baby_id }) => baby_id === id).length),
  ]);
}

test("twins' rows of one minute come in one go, each to its child, and never twice", async () => {
  const db = await openLog();
  const files = diapersOf('Jiwoo', 'Seo-u', 'Cousin');
  const profile = { ...BABY, name: 'Seo-u' };
  const cousin = { choice: NOBODY };
  const summary = await importChildren(db, files, { seou: { choice: NEW_CHILD, profile }, cousin });
  const family = [
    ['Jiwoo 2026-10-08 female', 1, 0],
    ['Seo-u 2026-10-08 female', 1, 0],
  ];
  assert.deepEqual([await familyIn(db), summary.leftOut.other_child.count], [family, 1]);
  await importChildren(db, files, { cousin });
  assert.deepEqual(await familyIn(db), family);
});

test('our own export brings every child back, with nothing asked', async () => {
  const db = await openLog();
  const sibling = { name: '=하준', birth_date: '2024-03-01', sex: 'male', due_date: '2024-04-02' };
  const { id: baby_id } = await db.write((sql) => addChild(sql, sibling, NOW));
  const started_at = '2026-12-13T10:00:00.000Z';
  await addEntry(db, { type: 'feed', started_at });
  await addEntry(db, { type: 'feed', started_at, baby_id });
  await db.write((sql) =>
    createRecord(sql, 'measurements', { measured_on: '2026-12-13', weight_kg: 14, baby_id }, NOW),
  );
  const files = {};
  for (const kind of LOGGED_KINDS) files[kind] = (await buildCsv(db, kind, { format })).join('');

  const family = [
    ['Jiwoo 2026-10-08 female', 1, 0],
    ['=하준 2024-03-01 male 2024-04-02', 1, 1],
  ];
  for (const log of [await openLog(), db]) {
    await importChildren(log, files);
    assert.deepEqual(await familyIn(log), family);
  }
});
