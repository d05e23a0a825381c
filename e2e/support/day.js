import { randomUUID } from 'node:crypto';
import { HOUR_MS, timeOrderedId, toInstant } from '@baby-log/core';
import { baby, entry, ok } from '../../backend/test/support/parents.js';
import { joinFilledLog } from './seeded.js';

/** By day, so that Home has its ad. */
export const NOON = Date.parse('2027-01-06T12:00:00+09:00');

/** An entry from that many `hours` before noon, and of that many hours' `length`. */
export const logged = (hours, fields, length) =>
  entry({
    started_at: toInstant(NOON - hours * HOUR_MS),
    ended_at: length ? toInstant(NOON - (hours - length) * HOUR_MS) : null,
    ...fields,
  });

export const dose = (hours, medicine_name, amount) =>
  logged(hours, { type: 'other', other_kind: 'medicine', medicine_name, dose: amount });

/** A phone that has joined Mum's log of `entries` at noon. `passHours` moves its clock and the server's. */
export async function joinDay(t, entries, options) {
  const offset = NOON - Date.now();
  const now = () => Date.now() + offset;
  const joined = await joinFilledLog(t, { entries, time: NOON, now, ...options });

  async function passHours(hours) {
    joined.server.advanceClock(hours * HOUR_MS);
    await joined.page.clock.fastForward(hours * HOUR_MS);
  }
  return { ...joined, passHours };
}

/** Adds a child to the `owner`'s log, and gives a function that logs entries for that child. */
export async function addSibling(owner, name) {
  const child = baby({ name, id: timeOrderedId(randomUUID(), Date.now()) });
  const push = (records) => ok(owner.push({ ...records, children: true }));
  await push({ babies: [child] });
  return (...entries) => push({ entries: entries.map((each) => ({ ...each, baby_id: child.id })) });
}
