import { isSameChild } from './children.js';

/**
 * For each child whose records are to be merged, by id: the id of the log's child that it is, or
 * `null` to add it as another.
 *
 * @typedef {Object<string, ?string>} Pairing
 */

/** The children in a server's word of a log. One of version 1.1 holds only `baby`. */
export const childrenIn = ({ baby, babies = baby ? [baby] : [] }) =>
  babies.filter((child) => !child.deleted);

/**
 * Pairs a parent's `own` children with `theirs`, those of the log being entered, one to one. A child
 * with the same id, or the same name and birth date, is the same child. The parent is asked about
 * any other, who is `unsure` and may be any of the `free`. Unless they have `chosen`, such a child is
 * added as another, but for an only child on each side, whom the question shows side by side. One
 * who shares a birth date with a child that is left may well be that child, and is `undecided`.
 *
 * @returns {{ pairing: Pairing, unsure: object[], undecided: object[], free: object[], isOneToOne: boolean }}
 */
export function pairChildren(own, theirs, chosen = {}) {
  const pairing = {};
  const unpaired = () => own.filter(({ id }) => !(id in pairing));
  const untaken = () => theirs.filter(({ id }) => !Object.values(pairing).includes(id));
  function pairBy(matches) {
    for (const child of unpaired()) {
      const match = untaken().find((other) => matches(child, other));
      if (match) pairing[child.id] = match.id;
    }
  }

  pairBy((child, other) => child.id === other.id);
  pairBy(isSameChild);
  const [unsure, free] = [unpaired(), untaken()];
  const isOneToOne = own.length === 1 && theirs.length === 1;
  pairBy((child, other) => chosen[child.id] === other.id);
  pairBy((child) => isOneToOne && chosen[child.id] !== null);
  const undecided = unpaired().filter(
    ({ id, birth_date }) =>
      chosen[id] !== null && untaken().some((other) => other.birth_date === birth_date),
  );
  for (const { id } of unpaired()) pairing[id] = null;
  return { pairing, unsure, undecided, free, isOneToOne };
}

/** Whether a pairing takes a child for one who was born on another day. */
export const mixesBirthDates = (own, theirs, pairing) =>
  own.some((child) =>
    theirs.some(
      ({ id, birth_date }) => pairing[child.id] === id && birth_date !== child.birth_date,
    ),
  );
