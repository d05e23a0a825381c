import { randomUUID } from 'node:crypto';
import { LIMITS, RECORD_KINDS } from '#core';
import { entries } from './parents.js';

// Bodies that are cheap to send and, left unchecked, very costly to read.

export const pileOfAccents = (count) => `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`;

const half = LIMITS.pushBytes / 2 - 10;
export const nestedBrackets = () => `{"entries":${'['.repeat(half)}${']'.repeat(half)}}`;

export const emptyObjects = () =>
  `{"entries":[${'{},'.repeat(Math.floor(LIMITS.pushBytes / 3) - 10)}{}]}`;

/** As many notes of accents as fit in a push. */
export function notesOfAccents(count) {
  const note = pileOfAccents(count);
  return entries(Math.floor(LIMITS.pushBytes / (Buffer.byteLength(note) + 1000)), { note });
}

/**
 * The most that a phone of 1.0 or 1.1 sends. It stops at 100,000 characters of notes, but not at the
 * longest names and doses, in entries whose every detail has been edited.
 */
export function largestPush() {
  const [name, at] = ['가'.repeat(LIMITS.medicineCharacters), new Date().toISOString()];
  const texts = { medicine_name: name, dose: name, note: '가'.repeat(102) };
  const times = { started_at: at, ended_at: null };
  const edited = { other_kind: 'medicine', kept_both: true, deleted: false, ...times, ...texts };
  const field_at = Object.fromEntries([...Object.keys(edited), 'rest'].map((field) => [field, at]));
  const owned = { baby_id: randomUUID(), recorded_by: randomUUID() };
  const values = { ...RECORD_KINDS.entries.blanks, type: 'other', ...owned, ...edited, field_at };
  return entries(LIMITS.pushRecords, values);
}
