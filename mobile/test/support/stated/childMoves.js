import assert from 'node:assert/strict';
import { allowing } from '../../../src/api/errors.js';
import { showChild } from '../../../src/db/children.js';
import { moveEntry } from '../../../src/db/moveEntry.js';
import { moveTap, toggleAlso } from '../../../src/db/siblings.js';
import { isDose } from '../../../src/domain/medicine.js';
import { siblingChoicesFor } from '../../../src/domain/siblings.js';
import { runningSleeps } from '../../../src/domain/sleep.js';
import { idsInTap, tapAndChips } from './homeMoves.js';

// These also get the story's `children`.

/** A toast that is still up stays the child's that it was for. */
const switchChild = ({ parent, children, pick }) =>
  parent.write((sql) => showChild(sql, pick(children).id));

async function moveToSibling({ parent, ledger, children, pick }) {
  const entry = pick((await ledger.shownOn(parent)).slice(0, 3));
  const sibling = entry && pick(children.filter(({ id }) => id !== entry.baby_id));
  if (!sibling) return;
  parent.toast = null;
  const job = (sql, now) => moveEntry(sql, entry.id, sibling.id, now);
  if (!(await ledger.act(parent, () => parent.write(job).catch(allowing('sleep_already_open')))))
    return;
  ledger.moved(entry, sibling.id);
  ledger.used.add('move');
}

/** The toast's "too" and "Move to", as Home offers them. */
async function forSibling(move) {
  const { parent, ledger, children, pick } = move;
  if (children.length === 1) return;
  if (!parent.toast) await tapAndChips(move);
  const { tap } = parent.toast ?? {};
  if (!tap) return;
  const entries = await ledger.allOn(parent);
  const onHome = children.map(({ id }) => ({
    childId: id,
    runningSleep: runningSleeps(
      entries.filter(({ baby_id }) => baby_id === id),
      parent.now(),
    )[0],
  }));
  const { action, childId } = pick(siblingChoicesFor(tap, onHome)) ?? {};
  if (!action) return;

  const taken = tap.also?.[childId] ? await idsInTap(parent, tap.also[childId]) : [];
  const job = (sql, now) => (action === 'move' ? moveTap : toggleAlso)(sql, tap, childId, now);
  const write = () => parent.write(job).catch(allowing('sleep_already_open'));
  const next = await ledger.act(parent, write, ({ id }) => taken.includes(id));
  if (!next) return;
  parent.toast = { tap: next };
  ledger.used.add(`toast ${action}`);
  if (action === 'move') {
    const ids = await idsInTap(parent, next);
    for (const id of ids) ledger.moved({ id }, childId);
  }
  assert.ok(!next.also?.[childId]?.entries.some(isDose), 'a dose was copied');
}

export const CHILD_MOVES = [
  [3, forSibling],
  [2, switchChild],
  [2, moveToSibling],
];
