import { LIMITS } from '#core';
import { entries } from './parents.js';

// Bodies that are cheap to send and, left unchecked, very costly to read.

export const pileOfAccents = (count) => `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`;

const half = LIMITS.pushBytes / 2 - 10;
export const nestedBrackets = () => `{"entries":${'['.repeat(half)}${']'.repeat(half)}}`;

export const emptyObjects = () => `{"entries":[${'{},'.repeat(LIMITS.pushBytes / 3 - 10)}{}]}`;

/** The most that a phone ever sends. */
export const longestNotes = () =>
  entries(LIMITS.pushRecords, { note: '가'.repeat(LIMITS.noteCharacters) });
