import { spelling } from '@baby-log/core';

/** The children who have a chip on Home. The one on screen keeps theirs, whatever the partner does. */
export const childrenOnHome = ({ children, baby }) =>
  children.filter((child) => !child.put_away || child.id === baby.id);

/** The child of a record, where the log has several and a screen must say whose it is. */
export const childToName = ({ children }, record) =>
  children.length > 1 ? children.find(({ id }) => id === record.baby_id) : undefined;

/** Twins share a birth date, so only the name tells that two profiles are of one child. */
export const isSameChild = (a, b) =>
  a.birth_date === b.birth_date && spelling(a.name) === spelling(b.name);

/** Two profiles that are plainly one child, as when both parents added it: `[first, second]`, or nothing. */
export function childAddedTwice(children) {
  for (const [at, first] of children.entries()) {
    const second = children.slice(at + 1).find((other) => isSameChild(first, other));
    if (second) return [first, second];
  }
  return undefined;
}
