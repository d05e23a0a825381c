import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, checkField, displayNameRule, emailRule, normalise } from '../index.js';

const pileOf = (count) => `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`;

/** The longest run of accents that `work` gave to the normaliser, whose cost is its square. */
function longestRunSorted(t, work) {
  const { mock } = t.mock.method(String.prototype, 'normalize');
  work();
  mock.restore();
  const runs = mock.calls.flatMap((call) => call.this.match(/\p{M}+/gu) ?? []);
  return Math.max(0, ...runs.map((run) => run.length));
}

test('a pile of accents is refused as too long, and never sorted', (t) => {
  for (const count of [1000, 7999, 40_000]) {
    const sorted = longestRunSorted(t, () => {
      assert.equal(checkField('entries', 'note', pileOf(count)).error, 'note_too_long');
      assert.equal(checkField('babies', 'name', pileOf(count)).error, 'name_too_long');
      assert.equal(displayNameRule.safeParse(pileOf(count)).success, false);
      assert.equal(emailRule.safeParse(pileOf(count)).success, false);
    });
    assert.equal(sorted, 0);
  }
});

test('a full note fits however its letters are spelled, and one more does not', () => {
  for (const letter of ['각', 'ệ', 'ᾂ', '👶']) {
    const note = letter.normalize('NFD').repeat(LIMITS.noteCharacters);
    assert.deepEqual(checkField('entries', 'note', note), { value: note });
    assert.equal(checkField('entries', 'note', note + letter).error, 'note_too_long');
  }
});

test('text around a pile of accents is still normalised', () => {
  const pile = pileOf(20);
  assert.equal(normalise(`${'한'.normalize('NFD')} ${pile} １`, 'NFKC'), `한 ${pile} 1`);
});
