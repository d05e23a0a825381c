import { disagreements, SIDES } from '@baby-log/core';
import { allowing } from '../../../src/api/errors.js';
import { CLASH_ANSWERS } from '../../../src/db/clashes.js';
import { editEntry } from '../../../src/db/taps.js';
import { readVersions, restoreVersion } from '../../../src/db/earlierVersions.js';
import { pairDuplicates } from '../../../src/domain/duplicates.js';
import { answersOf } from '../answers.js';
import { idsOf } from './ledger.js';

const isOf = (entry) => (statement) => idsOf(entry).some((id) => statement.ids.includes(id));
const unlessAsleep = (writing) => writing.catch(allowing('sleep_already_open'));

/** Combine shows both entries, and asks wherever they disagree. */
export async function combine({ parent, ledger, pick }) {
  const pair = pick(pairDuplicates(await ledger.shownOn(parent)));
  if (!pair) return;
  const asked = disagreements(pair);
  const choices = Object.fromEntries(asked.map((question) => [question, pick(pair).id]));
  const fields = [
    'started_at',
    ...asked,
    ...(asked.includes('ended_at') ? ['timed', ...SIDES] : []),
  ];
  const ids = pair.map(({ id }) => id);
  const isAsked = (statement) =>
    pair.some((entry) => isOf(entry)(statement)) && fields.includes(statement.field);
  await ledger.act(parent, () => answersOf(parent).combine(ids, choices), isAsked);
  // Of two taps' times the earlier stands, whichever that turns out to be.
  for (const statement of await ledger.seenOn(parent))
    statement.isAnswered ||= statement.isBare && isAsked(statement);
  ledger.used.add('combine');
}

async function separate({ parent, ledger, pick }) {
  const entry = pick((await ledger.shownOn(parent)).filter(({ otherHalf }) => otherHalf));
  // What was stated of the two together stays with one of them.
  if (entry) await answersOf(parent).separate(entry);
}

async function remove({ parent, ledger, pick }) {
  const entry = pick(await ledger.shownOn(parent));
  const job = (sql, now) => editEntry(sql, entry.id, { deleted: true }, now);
  // Sleeps that run side by side show as one.
  if (entry)
    await ledger.act(
      parent,
      () => parent.write(job),
      entry.type === 'sleep' ? () => true : isOf(entry),
    );
}

async function bringBack({ parent, ledger, pick }) {
  const entry = pick(await ledger.shownOn(parent));
  const version =
    entry && pick(await parent.read((sql) => readVersions(sql, 'entries', entry.id, parent.now())));
  const job = (sql, now) => restoreVersion(sql, version, now);
  if (version) await ledger.act(parent, () => unlessAsleep(parent.write(job)), isOf(entry));
}

/** Gives `false` once Home has no more clashes to tell of. */
export async function answerClash({ parent, ledger, pick }) {
  const clash = await ledger.nextClash(parent);
  if (!clash) return false;
  const name = pick(['dismiss', 'restore', ...(clash.canStandAlone ? ['keepBoth'] : [])]);
  const job = (sql, now) => CLASH_ANSWERS[name](sql, clash, now);
  await ledger.act(
    parent,
    () => unlessAsleep(parent.write(job)),
    name === 'restore' ? isOf(clash.record) : undefined,
  );
  ledger.used.add(`clash ${name}`);
  return true;
}

export const REVIEW_MOVES = [
  [3, combine],
  [1, separate],
  [1, remove],
  [1, bringBack],
  [3, answerClash],
];
