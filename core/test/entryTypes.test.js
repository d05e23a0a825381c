import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeOfKind, descriptionOf, DETAIL_FIELDS, displacedBy, RECORD_KINDS } from '../index.js';

const pick = (entry, ...names) => names.map((name) => descriptionOf(entry)[name]);

test('every detail that a description names is a field with a rule', () => {
  const { fields } = RECORD_KINDS.entries;
  assert.deepEqual(
    DETAIL_FIELDS.filter((field) => !fields.includes(field)),
    [],
  );
});

test('a kind takes from its type what it does not say', () => {
  const titled = (entry) => pick(entry, 'icon', 'titleKey');
  assert.deepEqual(titled({ type: 'feed', feed_kind: 'bottle' }), ['bottle', 'types.feed']);
  assert.deepEqual(titled({ type: 'other', other_kind: 'bath' }), ['bath', 'kinds.bath']);
  assert.deepEqual(titled({ type: 'other', other_kind: null }), ['create-outline', 'types.other']);
});

test('a type or kind from a newer version is described plainly, and said to be unknown', () => {
  const plainly = (entry) => pick(entry, 'isKnown', 'kind', 'titleKey', 'endIsLength');
  assert.deepEqual(plainly({ type: 'vaccine' }), [false, null, 'types.unknown', true]);
  assert.deepEqual(plainly({ type: 'constructor' }), [false, null, 'types.unknown', true]);
  assert.deepEqual(plainly({ type: 'other', other_kind: 'walk' }), [
    false,
    null,
    'types.other',
    true,
  ]);
});

test('a change of kind clears only what the new kind has no place for', () => {
  const ended_at = '2027-01-06T03:10:00.000Z';
  const bottle = { type: 'feed', feed_kind: 'bottle', milk: 'formula', amount_ml: 120, ended_at };
  assert.deepEqual(changeOfKind(bottle, 'solids'), {
    feed_kind: 'solids',
    milk: null,
    amount_ml: null,
  });
  assert.deepEqual(displacedBy(bottle, 'breast_left'), ['milk', 'amount_ml']);
  assert.deepEqual(displacedBy({ ...bottle, feed_kind: 'breast_right' }, 'breast_left'), []);
  assert.deepEqual(displacedBy({ type: 'feed', amount_ml: 40 }, 'breast_left'), []);
});

test('a feed at the breast is a nursing, with or without its side, until it is given another kind', () => {
  const nursing = (entry) => pick({ type: 'feed', ...entry }, 'isNursing', 'kind', 'side');
  assert.deepEqual(nursing({ feed_kind: 'breast_left' }), [true, 'breast_left', 'left_seconds']);
  assert.deepEqual(nursing({ at_breast: true }), [true, null, undefined]);
  assert.deepEqual(nursing({ at_breast: true, feed_kind: 'bottle' }), [false, 'bottle', undefined]);
  assert.deepEqual(nursing({}), [false, null, undefined]);
});
