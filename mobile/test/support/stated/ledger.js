import assert from 'node:assert/strict';
import { asEdited, descriptionOf, DETAIL_FIELDS, lengthOf } from '@baby-log/core';
import { readChildren } from '../../../src/db/children.js';
import { readClash } from '../../../src/db/clashes.js';
import { readDeleted } from '../../../src/db/deleted.js';
import { END_OF_TIME, entriesBetween } from '../../../src/db/entries.js';
import { findRecords, forChild } from '../../../src/db/rows.js';
import { readVersions } from '../../../src/db/earlierVersions.js';

// A statement is `{ id, field, value }`: what a parent typed, chose or timed for an entry. Its field
// may also be 'kind', or 'timed' for the seconds on a nursing timer.

export const idsOf = (entry) => [entry.id, entry.otherHalf?.id].filter(Boolean);

/** A timer moves between the breasts, so both are one kind here. */
export function kindOf(entry) {
  const { isNursing, kind } = descriptionOf(entry);
  return isNursing ? 'nursing' : kind;
}

export const secondsOf = (entry) =>
  Math.max(lengthOf(entry) / 1000, entry.left_seconds + entry.right_seconds);

// Screens show whole minutes, so two times that are closer than one are the same to a parent.
const TESTS = {
  kind: (entry, kind) => kindOf(entry) === kind || (entry.otherHalf && kindOf(entry) === 'both'),
  timed: (entry, seconds) => secondsOf(entry) > seconds - 60,
  note: (entry, note) => entry.note?.split('\n').includes(note),
  ended_at: (entry, end) => entry.ended_at && isNear(asEdited(entry).ended_at, end),
  started_at: (entry, start) => isNear(entry.started_at, start),
  left_seconds: (entry, seconds) => Math.abs(entry.left_seconds - seconds) < 60,
  right_seconds: (entry, seconds) => Math.abs(entry.right_seconds - seconds) < 60,
};
const isNear = (a, b) => Math.abs(new Date(a) - new Date(b)) < 60_000;

function isHybrid(entry) {
  const { details } = descriptionOf(entry);
  return DETAIL_FIELDS.some(
    (field) => field !== 'ended_at' && entry[field] !== null && !details.includes(field),
  );
}

export const says = (entry, { field, value }) =>
  TESTS[field]?.(entry, value) ?? entry[field] === value;
const holds = (entry, statement) =>
  idsOf(entry).some((id) => statement.ids.includes(id)) && says(entry, statement);

/**
 * All that two parents state in one story, which begins at `from`, and what becomes of it. Moves add
 * the controls that they have `used` to that set.
 */
export function createLedger(from, used) {
  const statements = [];
  const shownOn = (phone) => phone.db.read((sql) => entriesBetween(sql, from, END_OF_TIME));
  // For each entry, the child that it was logged for, or else those that parents have moved it to.
  const childrenOf = new Map();
  async function ofAllChildren(sql) {
    const entries = [];
    for (const { id } of await readChildren(sql))
      entries.push(...(await entriesBetween(forChild(sql, id), from, END_OF_TIME)));
    return entries;
  }
  const allOn = (phone) => phone.db.read(ofAllChildren);
  const heldIn = (entries) =>
    statements.filter((statement) => entries.some((entry) => holds(entry, statement)));

  /** All that a parent can open and bring back: deleted entries, earlier versions and combined ones. */
  const withinReach = (phone) =>
    phone.db.read(async (sql) => {
      const deleted = (await readDeleted(sql, 200, phone.now())).map(({ record }) => record);
      const entries = [...(await ofAllChildren(sql)), ...deleted].filter(
        ({ started_at }) => Date.parse(started_at) >= from,
      );
      const found = [...deleted, ...(await findRecords(sql, 'entries', entries.flatMap(idsOf)))];
      for (const { id } of entries) {
        const versions = await readVersions(sql, 'entries', id, phone.now());
        found.push(...versions.map(({ restored }) => restored));
      }
      return found;
    });

  return {
    shownOn,
    allOn,
    used,

    /** The statements that a phone has on screen. */
    seenOn: async (phone) => heldIn(await shownOn(phone)),

    /** The time of a tap `isBare`: its Undo is meant to leave nothing behind. */
    state(entry, field, value = asEdited(entry)[field], { isBare } = {}) {
      if (!value) return;
      statements.push({ id: entry.id, ids: idsOf(entry), field, value, isBare });
      assert.ok(says(entry, statements.at(-1)), `${field} ${value} was not stored`);
    },

    /** Runs a parent's `action`, which may take away only the statements that it `mayReplace`. */
    async act(phone, action, mayReplace = () => false) {
      const before = heldIn(await allOn(phone));
      const result = await action();
      const entries = await allOn(phone);
      const after = heldIn(entries);
      for (const { id, baby_id } of entries.filter((entry) => !childrenOf.has(entry.id)))
        childrenOf.set(id, { loggedFor: baby_id, movedTo: [] });
      for (const statement of before.filter((each) => !after.includes(each))) {
        assert.ok(
          statement.isAnswered || mayReplace(statement),
          `it took away ${JSON.stringify(statement)}`,
        );
        statement.isAnswered = true;
      }
      return result;
    },

    moved(entry, babyId) {
      for (const id of idsOf(entry)) childrenOf.get(id).movedTo.push(babyId);
    },

    /** The next clash on a phone's Home. Whichever of its two values goes, the parent has seen both. */
    async nextClash(phone) {
      const clash = await phone.db.read((sql) => readClash(sql, phone.now()));
      if (clash) for (const statement of heldIn([clash.restored])) statement.isAnswered = true;
      return clash;
    },

    /** With the phones in step, and their clashes read. */
    async check(phones) {
      const entries = await allOn(phones[0]);
      for (const { id, baby_id } of entries.filter((entry) => childrenOf.has(entry.id))) {
        const { loggedFor, movedTo } = childrenOf.get(id);
        assert.ok(
          movedTo.length > 0 ? movedTo.includes(baby_id) : baby_id === loggedFor,
          'it changed child',
        );
      }
      assert.deepEqual(entries.filter(isHybrid), [], 'half one kind and half another');
      const inLog = heldIn(entries);
      const gone = statements.filter((statement) => !inLog.includes(statement));
      assert.deepEqual(
        gone.filter(({ isAnswered }) => !isAnswered),
        [],
        'lost without a word',
      );
      const reachable = heldIn((await Promise.all(phones.map(withinReach))).flat());
      assert.deepEqual(
        gone.filter((statement) => !reachable.includes(statement) && !statement.isBare),
        [],
        'lost for good',
      );
    },
  };
}
