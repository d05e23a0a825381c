import { SEXES, toInstant } from '@baby-log/core';
import { orderOf, readTime } from './times.js';
import { keyword, remembering } from './words.js';

// The children that the files name. Each is `{ name, birth_date?, sex? }`.

/** The answer that the files' names are all one child's, as when the baby was named later. */
export const ONE_CHILD = true;

export const childKey = (name) => keyword(name) || name;

const isSameName = (a, b) => childKey(a) === childKey(b);

/** The test of a row's name for the answer `child`. A row with no name is any child's. */
export function isOfChild(child) {
  if (!child || child === ONE_CHILD) return () => true;
  return remembering((name) => !name || isSameName(name, child));
}

/** The answers that need no asking: of several children, the one with the name of this log's baby. */
export function answersKnown({ children }, babyName) {
  const child = babyName && children.find(({ name }) => isSameName(name, babyName));
  return child ? { child: child.name } : {};
}

/** What the files say of the chosen `child`, as values of the form that starts a log. */
export function babyIn({ children }, child) {
  const { name, birth_date, sex } =
    (children.length === 1 ? children[0] : children.find(({ name }) => name === child)) ?? {};
  const born = birth_date && !orderOf(birth_date) && readTime(birth_date);
  return {
    // Baby Buddy may know a child by its number alone.
    ...(name && !name.startsWith('#') && { name }),
    ...(born && { birth_date: toInstant(born.wall).slice(0, 10) }),
    ...(SEXES.includes(sex) && { sex }),
  };
}

/** The files' name for the chosen `child`, if it is not `babyName`. */
export function otherNameIn(source, child, babyName) {
  const { name } = babyIn(source, child);
  return name && !isSameName(name, babyName) ? name : undefined;
}
