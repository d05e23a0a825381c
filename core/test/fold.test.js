import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEdit, checkRecord, foldRecord, RECORD_KINDS } from '../index.js';

const at = (time) => `2027-01-06T${time}:00.000Z`;
const sleep = checkRecord('entries', {
  id: '0b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
  type: 'sleep',
  started_at: at('01:00'),
  updated_at: at('01:00'),
}).record;
const edit = (record, changes, time) => applyEdit('entries', record, changes, Date.parse(at(time)));
const fold = (local, server) => foldRecord('entries', local, server);

test('an edit on a slow clock still beats the version its author saw', () => {
  assert.equal(edit(sleep, { note: 'a' }, '00:10').updated_at, '2027-01-06T01:00:00.001Z');
});

test('a note on one phone does not reopen the sleep that the other ended', () => {
  const ended = edit(sleep, { ended_at: at('02:00') }, '02:00');
  const noted = edit(sleep, { note: 'restless' }, '02:01');
  const { record, pending } = fold(noted, ended);
  assert.deepEqual([record.ended_at, record.note, pending], [at('02:00'), 'restless', true]);
  assert.ok(record.updated_at > noted.updated_at);
});

test('a row that holds all that the phone knows is taken as it is', () => {
  const edited = edit(sleep, { note: 'a' }, '02:00');
  const { record, pending } = fold(sleep, edited);
  assert.deepEqual([record, pending], [edited, false]);
});

test('edit against delete goes to the last writer', () => {
  const deleted = edit(sleep, { deleted: true }, '02:00');
  assert.equal(fold(edit(sleep, { note: 'a' }, '02:01'), deleted).record.deleted, false);
  assert.equal(fold(edit(sleep, { note: 'a' }, '01:59'), deleted).record.deleted, true);
});

test('an end before the start is settled by taking both from the later side', () => {
  const ended = edit(sleep, { ended_at: at('02:00') }, '02:00');
  const moved = edit(sleep, { started_at: at('03:00') }, '03:00');
  const { record } = fold(ended, moved);
  assert.deepEqual([record.started_at, record.ended_at], [at('03:00'), null]);
});

test('a feed that one parent moves keeps the duration that the other gives it', () => {
  const untimed = { ...sleep, type: 'feed' };
  const timed = edit(untimed, { ended_at: at('01:10') }, '01:10');
  for (const [feed, move] of [
    [untimed, { started_at: at('00:45') }],
    [timed, { started_at: at('00:45'), ended_at: at('00:55') }],
  ]) {
    for (const movedAt of ['02:00', '04:00']) {
      const lengthened = edit(feed, { ended_at: at('01:20') }, '03:00');
      const { record } = fold(edit(feed, move, movedAt), lengthened);
      assert.deepEqual([record.started_at, record.ended_at], [at('00:45'), at('01:05')]);
    }
  }
});

test("a feed's new duration counts as an edit even where its end stays put", () => {
  const feed = edit({ ...sleep, type: 'feed' }, { ended_at: at('01:10') }, '01:10');
  const lengthened = edit(feed, { started_at: at('00:50') }, '02:00');
  const moved = edit(feed, { started_at: at('00:30'), ended_at: at('00:40') }, '03:00');
  const { record } = fold(lengthened, moved);
  assert.deepEqual([record.started_at, record.ended_at], [at('00:30'), at('00:50')]);
});

test('a sleep that one parent moves keeps the end that the other gives it', () => {
  const ended = edit(sleep, { ended_at: at('02:00') }, '02:00');
  const { record } = fold(edit(sleep, { started_at: at('00:45') }, '03:00'), ended);
  assert.deepEqual([record.started_at, record.ended_at], [at('00:45'), at('02:00')]);
});

test('any two edited copies fold to one valid record, whichever phone folds', () => {
  const time = fc.constantFrom('01:00', '02:00', '03:00', '04:00');
  const change = fc.record(
    {
      started_at: time.map(at),
      ended_at: fc.option(time.map(at)),
      note: fc.constantFrom(null, 'a', 'b'),
      deleted: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  const history = fc.array(fc.tuple(change, time), { maxLength: 3 });
  const copyAfter = (edits, type) =>
    edits.reduce(
      (record, [changes, when]) =>
        checkRecord('entries', edit(record, changes, when)).record ?? record,
      { ...sleep, type },
    );
  const fields = RECORD_KINDS.entries.fields.filter((field) => field !== 'replaced');
  const values = (record) => fields.map((field) => record[field]);
  fc.assert(
    fc.property(fc.constantFrom('sleep', 'feed'), history, history, (type, ...histories) => {
      const [a, b] = histories.map((edits) => copyAfter(edits, type));
      const { record } = fold(a, b);
      assert.ok(checkRecord('entries', record).record);
      assert.deepEqual(values(fold(b, a).record), values(record));
      assert.equal(fold(a, record).pending, false);
      assert.equal(fold(b, record).pending, false);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('an edit lists the stamps of what it touched, and one for all the rest', () => {
  const edited = edit(edit(sleep, { ended_at: at('02:00') }, '02:00'), { note: 'a' }, '03:00');
  const stamps = {
    ended_at: at('02:00'),
    note: at('03:00'),
    deleted: at('03:00'),
    replaced: at('03:00'),
    rest: at('01:00'),
  };
  assert.deepEqual(checkRecord('entries', edited).record.field_at, stamps);
});
