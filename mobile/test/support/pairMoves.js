import assert from 'node:assert/strict';
import { HOUR_MS, toInstant } from '@baby-log/core';
import fc from 'fast-check';
import { findEntries } from '../../src/db/entries.js';
import { answersOf } from './answers.js';

const MIDNIGHT = Date.parse('2027-01-01T00:00:00Z');

// What each parent logged for one feed.
const AMOUNTS = [
  [null, 120],
  [120, 90],
];

/** The details of a `pair` step: which of the feeds that were logged twice, and what is done to it. */
export const PAIR_STEP = {
  pick: fc.nat(AMOUNTS.length - 1),
  side: fc.nat(1),
  move: fc.constantFrom('combine', 'combine', 'keepBoth', 'separate', 'delete', 'restore'),
};

const shownOn = async (phone, { rows }) =>
  (
    await phone.db.read((sql) =>
      findEntries(
        sql,
        rows.map(({ id }) => id),
      ),
    )
  ).filter((entry) => !entry.deleted);

const rowIdsOf = (entry) => [entry.id, entry.otherHalf?.id].filter(Boolean);

/** Each is given only where the phone's screens would offer it, and says whether it was. */
const MOVES = {
  async combine(phone, { rows }, { side }) {
    const ids = rows.map(({ id }) => id);
    return (await answersOf(phone).combine(ids, { amount_ml: ids[side] })).ids.length > 0;
  },

  keepBoth: async (phone, { rows }) =>
    (await answersOf(phone).keepBoth(rows.map(({ id }) => id))).ids.length > 0,

  async separate(phone, pair) {
    const [entry] = await shownOn(phone, pair);
    if (entry?.otherHalf) await answersOf(phone).separate(entry);
    return Boolean(entry?.otherHalf);
  },

  async delete(phone, pair, { side }) {
    const entry = (await shownOn(phone, pair)).at(-side);
    if (!entry) return false;
    await phone.edit(entry.id, { deleted: true });
    pair.deleted.push(...rowIdsOf(entry));
    return true;
  },

  async restore(phone, { rows }) {
    const listed = (await answersOf(phone).deleted(100)).map(({ record }) => record.id);
    const ids = listed.filter((id) => rows.some((row) => row.id === id));
    for (const id of ids) await answersOf(phone).restore(id);
    return ids.length > 0;
  },
};

function assertAsOneAnswer({ rows, moves, deleted }, shown) {
  for (const row of rows) {
    const holders = shown.filter((entry) => rowIdsOf(entry).includes(row.id));
    if (!deleted.includes(row.id)) assert.equal(holders.length, 1, 'an entry is lost');
    for (const { note, amount_ml } of holders) {
      assert.ok(note.includes(row.note) && (amount_ml || !row.amount_ml), 'a detail is lost');
    }
  }
  const amounts = shown.map((entry) => entry.amount_ml).filter(Boolean);
  assert.equal(new Set(amounts).size, amounts.length, 'an amount is doubled');
  if (deleted.length > 0) return;
  if (moves.has('keepBoth') || !moves.has('combine')) assert.equal(shown.length, 2);
  else if (!moves.has('separate')) assert.equal(shown.length, 1);
}

/** Feeds that two parents both logged, and what they then do about it, for a convergence story. */
export function createPairMoves(phones) {
  const pairs = [];

  return {
    /** Logs the pairs, and gets them to every phone. */
    async begin() {
      for (const [hour, amounts] of AMOUNTS.entries()) {
        const started_at = toInstant(MIDNIGHT + hour * HOUR_MS);
        const rows = [];
        for (const [side, amount_ml] of amounts.entries()) {
          rows.push(await phones[side].add({ started_at, amount_ml, note: `side ${side}` }));
        }
        pairs.push({ rows, moves: new Set(), deleted: [] });
      }
      for (const phone of [phones[1], ...phones]) await phone.sync.syncNow();
    },

    async play(phone, step) {
      const pair = pairs[step.pick];
      if (await MOVES[step.move](phone, pair, step)) pair.moves.add(step.move);
    },

    /** On a `phone` that has settled: nothing is doubled or lost, and all that is deleted comes back. */
    async check(phone) {
      for (const pair of pairs) {
        assertAsOneAnswer(pair, await shownOn(phone, pair));
        await MOVES.restore(phone, pair);
        assert.equal((await shownOn(phone, pair)).flatMap(rowIdsOf).length, 2, 'not restored');
      }
    },
  };
}
