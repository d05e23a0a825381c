import { allowing } from '../../../src/api/errors.js';
import { showChild } from '../../../src/db/children.js';
import { moveEntry } from '../../../src/db/moveEntry.js';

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

export const CHILD_MOVES = [
  [2, switchChild],
  [2, moveToSibling],
];
