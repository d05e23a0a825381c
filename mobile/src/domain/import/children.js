import { checkField, LIMITS, timeOrderedId, toInstant } from '@baby-log/core';
import { readChild } from '../profile.js';
import { orderOf, readTime } from './times.js';
import { keyword } from './words.js';

/**
 * Whose records a file's rows become. Each child that the files name is answered for with a `choice`:
 * the id of a child of the log, `NEW_CHILD`, `FIRST_CHILD` or `NOBODY`.
 *
 * @typedef {object} NamedChild
 * @property {string} key Empty for the rows that name no child.
 * @property {string} name
 * @property {{ birth_date?, sex?, due_date? }} baby What else the files say, in their own spelling.
 *
 * @typedef {{ id?: string, isFirst: boolean, profile?: object }} Destination With a `profile` it is
 *   a child to add. With no `id` it is the first child of the log that the import starts.
 */

export const NEW_CHILD = 'new';
export const FIRST_CHILD = 'first';
export const NOBODY = 'nobody';

export const childKey = (name = '') => keyword(name) || name;

function dateIn(written, order) {
  const time = written && (order || !orderOf(written)) && readTime(written, order);
  return time ? toInstant(time.wall).slice(0, 10) : undefined;
}

/** What the files say of a child, as values of the profile form. */
function profileIn({ name, baby }, order) {
  const values = {
    // Baby Buddy may know a child by its number alone.
    name: !name.startsWith('#') && name,
    birth_date: dateIn(baby.birth_date, order),
    sex: checkField('babies', 'sex', baby.sex).value,
    due_date: dateIn(baby.due_date, order),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}

/** The same as a profile to store, if the files say all that one needs. */
function wholeProfileIn(child, order, now) {
  const { values, errors } = readChild(profileIn(child, order), now);
  return Object.keys(errors).length === 0 ? values : undefined;
}

const namesakeOf = ({ key }, ofLog) => ofLog.find(({ name }) => childKey(name) === key);

/** The choice that stands until the parent makes another, if one is plain. */
function plainChoice(child, profile, children, ofLog) {
  if (ofLog.length === 0) return profile || child === children[0] ? NEW_CHILD : undefined;
  const namesake = namesakeOf(child, ofLog);
  if (namesake) return namesake.id;
  // A child of the log whom the files do not name may be this one, under another name.
  const mayBe = ofLog
    .filter(({ name }) => !children.some(({ key }) => key === childKey(name)))
    .filter(({ birth_date }) => !profile || birth_date === profile.birth_date);
  if (mayBe.length === 0) return profile && NEW_CHILD;
  return children.length === 1 && ofLog.length === 1 ? mayBe[0].id : undefined;
}

/**
 * Pairs the `children` of a `Source` with those `ofLog`, which are none on the first screen.
 * `answers.children` maps a key to the parent's `{ choice, profile? }`.
 *
 * @typedef {object} Pair
 * @property {NamedChild} child
 * @property {string} [choice]
 * @property {string[]} canBe
 * @property {object} [startsLog] What the files say of the child with whom the log starts.
 * @property {object} [toComplete] The same of a child to add, while it is not enough.
 * @property {boolean} isNamedOtherwise Its records go to a child of another name.
 *
 * @returns {{ pairs: Pair[], isAsked: boolean, destinations?: Map<string, ?Destination> }} There are
 *   `destinations` once nothing is open.
 */
export function placeChildren(source, ofLog, answers, { now, newId }) {
  const { order = source.files[0]?.order } = answers;
  const named = source.children.filter(({ key }) => key);
  const unnamed = source.children.filter(({ key }) => !key);
  // Beside one child's files, rows that name nobody are that child's too.
  const children = named.length === 1 ? named : [...named, ...unnamed];
  const known = new Map(ofLog.map(({ id }, at) => [id, { id, isFirst: at === 0 }]));
  const destinations = new Map();
  let count = ofLog.length;

  function pairOf(child) {
    const { key } = child;
    const answer = answers.children?.get(key) ?? {};
    const [said, whole] = [profileIn(child, order), wholeProfileIn(child, order, now)];
    const canBe = [
      ...known.keys(),
      count < LIMITS.children && NEW_CHILD,
      children.length > 1 && NOBODY,
    ].filter(Boolean);
    const choice = [answer.choice, plainChoice(child, whole, children, ofLog)].find((each) =>
      canBe.includes(each),
    );
    const isOfLog = ofLog.some(({ id }) => id === choice);
    const isNamedOtherwise =
      Boolean(said.name) && isOfLog && namesakeOf(child, ofLog)?.id !== choice;
    const pair = { child, choice, canBe, isNamedOtherwise };
    if (choice !== NEW_CHILD) {
      destinations.set(key, choice === NOBODY ? null : known.get(choice));
      return pair;
    }
    count += 1;
    if (count === 1) {
      known.set(FIRST_CHILD, { isFirst: true });
      destinations.set(key, known.get(FIRST_CHILD));
      return { ...pair, startsLog: said };
    }
    const profile = answer.profile ?? whole;
    // Children are listed by id, which keeps these in the files' order.
    const id = timeOrderedId(newId(), now + count);
    destinations.set(key, profile && { id, isFirst: false, profile });
    return profile ? pair : { ...pair, toComplete: said };
  }

  const pairs = children.map(pairOf);
  if (named.length === 1) destinations.set('', destinations.get(named[0].key));
  const isSettled = ![...destinations.values()].includes(undefined);
  const isPlain = (child) =>
    ofLog.length === 0 || namesakeOf(child, ofLog) || (!child.key && ofLog.length === 1);
  const isAsked = children.length > 1 || !children.every(isPlain);
  return { pairs, isAsked, destinations: isSettled ? destinations : undefined };
}
