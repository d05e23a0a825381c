import {
  changeOfKind,
  checkField,
  DAY_MS,
  descriptionOf,
  DETAIL_FIELDS,
  spelling,
} from '@baby-log/core';
import { isDose, recentMedicines } from './medicine.js';
import { isNursing, otherSide, startTimer } from './nursing.js';

// A chip is `{ id, kind, values, asksFor? }`: one tap gives an entry that kind and those values.

/** Chips follow what the family has logged in this time. */
export const HABIT_MS = 14 * DAY_MS;
const MOST_NAMED = 4;
// A kind that says nothing without today's figure opens the editor on that field.
const ASKS_FOR = { temperature: 'temperature_c', pump: 'amount_ml' };

const isSince = (from) => (entry) => Date.parse(entry.started_at) > from;
const stated = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));

/** Feed's chips keep their order, for a thumb in the dark. Only those long out of use go last. */
function feedChips(entry, { bottle = {}, feeds = [], isTimed }) {
  const lately = feeds.filter(isSince(Date.parse(entry.started_at) - HABIT_MS));
  const isOutgrown = (kind) => {
    const isAlike = (feed) =>
      feed.feed_kind === kind || (isNursing(feed) && isNursing({ type: 'feed', feed_kind: kind }));
    return lately.length < feeds.length && !lately.some(isAlike);
  };
  return descriptionOf(entry)
    .choices.sort((a, b) => isOutgrown(a) - isOutgrown(b))
    .map((kind) => {
      const timer = isTimed && isNursing({ type: 'feed', feed_kind: kind }) && startTimer(entry);
      return { id: kind, kind, values: kind === 'bottle' ? stated(bottle) : { ...timer } };
    });
}

/** Other's chips come most used first, with recent medicines among them. */
function otherChips(entry, { others = [] }) {
  const now = Date.parse(entry.started_at);
  const medicines = recentMedicines(others, now, now - HABIT_MS)
    .slice(0, MOST_NAMED)
    .map(({ last: { medicine_name, dose }, count }, at) => ({
      id: `medicine-${at}`,
      kind: 'medicine',
      values: stated({ medicine_name, dose }),
      uses: count,
    }));
  const unnamed = others
    .filter(isSince(now - HABIT_MS))
    .filter((other) => !(isDose(other) && other.medicine_name));
  const kinds = descriptionOf(entry).choices.map((kind) => ({
    id: kind,
    kind,
    values: {},
    asksFor: ASKS_FOR[kind],
    uses: unnamed.filter((other) => other.other_kind === kind).length,
  }));
  return [...medicines, ...kinds].sort((a, b) => b.uses - a.uses);
}

const foodsIn = (text) => (text ?? '').split(',').flatMap((food) => food.trim() || []);

/** The foods that `feeds` name, the latest first. A meal of "pear, rice" is two. */
export function foodsOf(feeds) {
  const foods = feeds.flatMap((feed) => foodsIn(feed.food));
  const spellings = foods.map(spelling);
  return foods.filter((_, at) => spellings.indexOf(spellings[at]) === at).slice(0, 2 * MOST_NAMED);
}

/** Each adds its `food` to the `meal` that has been chosen so far, or takes it out again. */
const foodChips = (foods, meal) =>
  foods
    .map((food, at) => {
      const isChosen = meal.includes(food);
      const next = isChosen ? meal.filter((each) => each !== food) : [...meal, food];
      const values = stated({ food: next.join(', ') || null });
      return { id: `food-${at}`, kind: 'solids', values, food, isChosen };
    })
    .filter(({ values }) => !checkField('entries', 'food', values.food).error);

/** Whether several of an entry's chips can hold at once, each as an entry of its own. */
export const takesSeveral = (entry) => entry.type === 'other';

/** Told by what it says, since a tap that is moved to another child meets that child's medicines. */
export const isSameChip = (a, b) =>
  a.kind === b.kind && ['medicine_name', 'dose'].every((name) => a.values[name] === b.values[name]);

/**
 * Whether a chip can hold for this many `siblings` too. A dose or a reading is one child's alone, and
 * there is a side for only one more.
 */
export const canShare = (chip, siblings) =>
  chip.kind !== 'medicine' &&
  !chip.asksFor &&
  !(siblings > 1 && otherSide({ feed_kind: chip.kind }));

/** A chip as it holds for a second child. Twins who nurse together have a side each. */
export function chipForSibling(chip) {
  const kind = otherSide({ feed_kind: chip.kind });
  return kind ? { ...chip, id: kind, kind } : chip;
}

/**
 * The chips for a tap's new `entry`, each saying whether it `isChosen`. `habits` are those of
 * `readHabits`, and `isTimed`. `chosen` are the chips that have been pressed.
 */
export function chipsFor(entry, habits, chosen = []) {
  const plain = () => descriptionOf(entry).choices.map((kind) => ({ id: kind, kind, values: {} }));
  const offer = { feed: feedChips, other: otherChips }[entry.type] ?? plain;
  const isChosen = (chip) => chosen.some((each) => isSameChip(each, chip));
  const chips = offer(entry, habits).map((chip) => ({ ...chip, isChosen: isChosen(chip) }));

  const solids = chips.find((chip) => chip.isChosen && chip.kind === 'solids');
  const foods = solids ? foodChips(foodsOf(habits.feeds), foodsIn(chosen[0].values.food)) : [];
  return foods.length > 0 ? [solids, ...foods, ...chips.filter((chip) => chip !== solids)] : chips;
}

/** The changes that a `chip` makes to an entry, or `null` if it would replace something stated there. */
export function changesOfChip(entry, chip) {
  const changes = { ...changeOfKind(entry, chip.kind), ...chip.values };
  const replaces = ([field, value]) => entry[field] !== null && entry[field] !== value;
  if (Object.entries(changes).some(replaces)) return null;
  // A feed that has its length already needs no timer.
  const { timer, timer_at, ...untimed } = changes;
  return entry.ended_at ? untimed : changes;
}

/** Whether two versions of an entry are of one kind, with the same details. */
export const hasSameDetails = (a, b) =>
  [descriptionOf(a).kindField, 'timer', 'timer_at', 'deleted', 'baby_id', ...DETAIL_FIELDS].every(
    (field) => a[field] === b[field],
  );
