import { descriptionOf, ENTRY_TYPES, STATED_FIELDS } from '@baby-log/core';
import { allowing } from '../../../src/api/errors.js';
import { chipsOf } from '../../../src/db/chips.js';
import { findEntries, findEntry } from '../../../src/db/entries.js';
import { readHabits } from '../../../src/db/habits.js';
import { answerTimer, stepTimer, topUp } from '../../../src/db/nursing.js';
import { pressChipForAll } from '../../../src/db/siblings.js';
import { logEntry, tapSleep, undoTap } from '../../../src/db/taps.js';
import {
  FORGOTTEN_STEPS,
  forgottenNursingOf,
  TIMER_STEPS,
  timedNursingOf,
} from '../../../src/domain/nursing.js';
import { runningSleeps } from '../../../src/domain/sleep.js';
import { idsOf, kindOf, secondsOf } from './ledger.js';

// A move gets the `parent` who makes it, the `ledger`, and `pick(list)`, which takes one by the seed.

const habitsOf = (parent, type) => parent.read((sql) => readHabits(sql, type, parent.now()));

const tapsIn = (made) => [made, ...Object.values(made.also ?? {})];

/** The entries that a tap has written for any child, and those that they are combined with now. */
export async function idsInTap(parent, made) {
  const ids = tapsIn(made).flatMap(({ entries }) => entries.flatMap(idsOf));
  return (await parent.read((sql) => findEntries(sql, ids))).flatMap(idsOf);
}

function stateTime(ledger, { entries }) {
  for (const entry of entries) ledger.state(entry, 'timed', secondsOf(entry));
}

async function tap({ parent, ledger, pick }) {
  const type = pick([...ENTRY_TYPES, 'feed', 'feed', 'other']);
  const [seen] = runningSleeps(await ledger.shownOn(parent), parent.now());
  const job = (sql, now) =>
    type === 'sleep' ? tapSleep(sql, seen?.id, parent.userId, now) : logEntry(sql, type, now);
  const made = await ledger.act(parent, () =>
    parent.write(job).catch(allowing('sleep_already_open')),
  );
  for (const entry of made?.entries ?? []) {
    const field = entry.ended_at ? 'ended_at' : 'started_at';
    ledger.state(entry, field, entry[field], { isBare: field === 'started_at' });
  }
  parent.toast = made?.entries.length > 0 ? { tap: made } : null;
}

/** A chip takes away only what a chip of the same toast gave. */
async function chip({ parent, ledger, pick }) {
  const { tap: before } = parent.toast ?? {};
  if (!before?.bare) return;
  const chips = chipsOf(before, { ...(await habitsOf(parent, before.bare.type)), isTimed: true });
  if (chips.length === 0) return;
  const pressed = pick(chips);
  ledger.used.add(`chip ${pressed.kind}`);
  const isOfToast = ({ id, field, value }) =>
    tapsIn(before).some(
      ({ picks, entries }) =>
        picks?.some(
          (held) => held.id === id && (field === 'kind' || held.chip.values[field] === value),
        ) ||
        (field === 'started_at' && entries.some((entry) => entry.id === id)),
    );
  const job = (sql, now) => pressChipForAll(sql, before, pressed, now);
  const after = await ledger.act(parent, () => parent.write(job), isOfToast);
  parent.toast = after.entries.length > 0 ? { tap: after } : null;
  if (after.isCarriedOn) return stateTime(ledger, after);

  const given = after.picks.find((held) => !before.picks?.includes(held));
  if (!given) return;
  const entry = await parent.read((sql) => findEntry(sql, given.id));
  ledger.state(
    entry,
    'kind',
    kindOf({ type: entry.type, [descriptionOf(entry).kindField]: pressed.kind }),
  );
  for (const field of STATED_FIELDS.entries.filter((name) => name in pressed.values)) {
    ledger.state(entry, field, pressed.values[field]);
  }
}

/** The app asks first if the partner has added anything, so the parent has seen what goes. */
async function undo({ parent, ledger }) {
  const { tap: made } = parent.toast ?? {};
  if (!made) return;
  parent.toast = null;
  const ids = await idsInTap(parent, made);
  const job = (sql, now) => undoTap(sql, made, now);
  const isOfTap = ({ id }) => ids.includes(id);
  await ledger.act(parent, () => parent.write(job).catch(allowing('sleep_already_open')), isOfTap);
}

export async function timer({ parent, ledger, pick }) {
  const entries = await ledger.shownOn(parent);
  const timed = timedNursingOf(entries, parent.now());
  const forgotten = forgottenNursingOf(entries, parent.now());
  if (!timed && !forgotten) return;
  const usual = (await habitsOf(parent, 'feed')).topUp;
  const step = pick(timed ? [...Object.keys(TIMER_STEPS), 'topUp'] : Object.keys(FORGOTTEN_STEPS));
  function job(sql, now) {
    if (!timed) return answerTimer(sql, forgotten.id, step, now);
    return step === 'topUp'
      ? topUp(sql, timed.id, usual, now)
      : stepTimer(sql, timed.id, step, now);
  }
  const made = await ledger.act(parent, () => parent.write(job));
  stateTime(ledger, made);
  ledger.used.add(`timer ${step}`);
  if (step === 'topUp' && !made.asksFor)
    ledger.state(made.entries[0], 'amount_ml', usual.amount_ml);
  parent.toast = step === 'done' ? { tap: made } : null;
}

export async function tapAndChips(move) {
  await tap(move);
  for (let left = move.pick([0, 1, 1, 1, 2, 3]); left > 0; left -= 1) await chip(move);
}

/** Each with how often it is made. */
export const HOME_MOVES = [
  [7, tapAndChips],
  [3, chip],
  [1, undo],
  [7, timer],
];
