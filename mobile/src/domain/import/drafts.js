import { inKnownUnit, isStated } from './quantities.js';
import { keyword, plainText } from './words.js';

/**
 * What a format's reader makes of a row: the file's own text, sorted into our terms. The functions
 * below give the part that says what happened, and the reader adds when, who and the note.
 *
 * @typedef {object} Draft
 * @property {string} group What the preview counts it as. A child's profile has none, and is a `baby`.
 * @property {object} fields Values of the record that need no more reading.
 * @property {Object<string, string | string[]>} [quantities] By field. Several are added up.
 * @property {string[]} [words] What has no field here, and goes into the note.
 * @property {string} [name] Tells it from other events of its group in the same minute.
 * @property {string} [idGroup] Stands for `group` in its id: see `withIdOf`.
 * @property {boolean} [isLacked] It is of a kind that we do not have.
 * @property {boolean} [isBySide] Its length and its sides stand in for each other.
 * @property {string} start
 * @property {string} [end]
 * @property {string} [length] Wins over `end`, which pauses and clock changes make wrong.
 * @property {string} [timeZone]
 * @property {string} [note]
 * @property {string} [author]
 * @property {string} [ender] Who ended it.
 * @property {string} [child]
 * @property {object} [baby] What the row says of that child's profile.
 * @property {string} [key] The other app's id for the row.
 * @property {string} [id] Our own id for it.
 */

const feed = (group, fields, quantities, words) => ({
  group,
  fields: { type: 'feed', ...fields },
  quantities,
  words,
});

const other = (kind, fields, quantities, words) => ({
  group: kind,
  fields: { type: 'other', other_kind: kind, ...fields },
  quantities,
  words,
});

/**
 * Gives `event` the id that `earlier` would have. A release read such rows as `earlier`, so importing
 * them again corrects that entry, where a new id would add a second.
 */
export const withIdOf = (earlier, event) => ({
  ...event,
  idGroup: earlier.idGroup ?? earlier.group,
  name: earlier.name,
});

const ifStated = (quantity) => (isStated(quantity) ? quantity : '');

export const plainFeed = (...words) => feed('feed', {}, {}, words);

export const sleep = (...words) => ({ group: 'sleep', fields: { type: 'sleep' }, words });

const MILKS = new Map([
  ['formula', 'formula'],
  ['breastmilk', 'breast_milk'],
]);

/** `content` is the file's word for what was in the bottle. */
export function bottle(content, amount, ...words) {
  const milk = MILKS.get(keyword(content));
  const kept = milk ? words : [content, ...words];
  return {
    ...feed('bottle', { feed_kind: 'bottle', milk }, { amount_ml: amount }, kept),
    name: milk,
  };
}

export const sideIn = (text) =>
  [
    ['left', /left|왼/],
    ['right', /right|오른/],
  ].find(([, word]) => word.test(plainText(text)))?.[0];

/**
 * `left` and `right` are lengths, and `first` and `last` sides. With both sides and no order, the
 * right counts as the last. With no side at all none is made up. `topUp` is a `bottle`.
 */
export function nursing({ left = '', right = '', first, last, topUp }, ...words) {
  const used = [isStated(left) && 'left', isStated(right) && 'right'].filter(Boolean);
  const ofBoth = last ?? (first === 'right' ? 'left' : 'right');
  const side = used.length === 2 ? ofBoth : (used[0] ?? last ?? first);
  const fields = side ? { feed_kind: `breast_${side}` } : { at_breast: true };
  const sides = { left_seconds: ifStated(left), right_seconds: ifStated(right) };
  return {
    ...feed(
      'nursing',
      { ...fields, milk: topUp?.fields.milk },
      { ...sides, ...topUp?.quantities },
      [...(topUp?.words ?? []), ...words],
    ),
    isBySide: true,
  };
}

/** Solids are kept by weight. An amount in spoons or millilitres stays as words. */
export function solids(food, amount = '', ...words) {
  const grams = /\d ?(g|grams?)$/.test(plainText(amount)) ? amount : undefined;
  const kept = grams ? words : [amount, ...words];
  return {
    ...feed('solids', { feed_kind: 'solids', food }, { amount_g: grams }, kept),
    name: keyword(food),
  };
}

const WET = /\bwet\b|\bpee\b|소변/;
const DIRTY = /\bdirty\b|\bpoop?\b|\bbm\b|대변/;
const BOTH = /\bboth\b|\bmixed\b|둘 ?다/;
const CONTENTS = new RegExp(
  [WET, DIRTY, BOTH, /\band\b/].map(({ source }) => source).join('|'),
  'g',
);

/** `contents` stay as words if they say more than wet or dirty, as "Dry" and "Poo:large" do. */
export function diaper(contents = '', ...words) {
  const text = plainText(contents);
  const [isWet, isDirty] = [WET, DIRTY].map((word) => word.test(text) || BOTH.test(text));
  const kind = (isWet && isDirty && 'both') || (isWet && 'wet') || (isDirty && 'dirty') || null;
  const saysMore = keyword(text.replace(CONTENTS, '')) !== '';
  return {
    group: 'diaper',
    fields: { type: 'diaper', diaper_kind: kind },
    words: saysMore ? [contents, ...words] : words,
  };
}

export const medicine = (name, dose, ...words) => ({
  ...other('medicine', { medicine_name: name, dose }, {}, words),
  name: keyword(name),
});

// No body is this warm in Celsius, or this cold in Fahrenheit.
const SCALES_PART = 60;

export function temperature(reading, ...words) {
  const scale = parseFloat(plainText(reading)) > SCALES_PART ? '°F' : '°C';
  const temperature_c = reading.replace(/\d$/, `$& ${scale}`);
  return other('temperature', {}, { temperature_c }, words);
}

/** `total` is an amount or several. With none, the sides are added up. */
export function pump({ total = '', left = '', right = '' }, ...words) {
  const [left_ml, right_ml] = [left, right].map(ifStated);
  const amount_ml = [total].flat().some(isStated) ? total : [left, right];
  return other('pump', {}, { amount_ml, left_ml, right_ml }, words);
}

/** A measure of zero was not taken. */
export const growth = (quantities, ...words) => ({
  group: 'growth',
  fields: {},
  quantities: Object.fromEntries(
    Object.entries(quantities).map(([field, text]) => [field, inKnownUnit(ifStated(text))]),
  ),
  words,
  name: Object.keys(quantities)
    .filter((field) => quantities[field])
    .join(),
});

const PLAIN_KINDS = [
  ['bath', /^(bath|bathtime|목욕)$/],
  ['tummy_time', /^(tummytime|터미타임)$/],
];

// Kinds that we have, in a shape that no reader knows. Their values can only be kept as words.
const NAMED_KINDS = [
  [/^(medicines?|medications?|meds|supplements?|약|투약)$/, (words) => medicine('', '', ...words)],
  [/^(temp|temperature|체온)$/, (words) => temperature('', ...words)],
  [/^(pump|pumping|유축)$/, (words) => pump({}, ...words)],
  [/^(solids?|solidfood|snack|이유식|간식)$/, (words) => solids('', '', ...words)],
  [/^(nursing|breastfeeding)$/, (words) => nursing({}, ...words)],
  [/^(feed|feeding|수유)$/, (words) => plainFeed(...words)],
  [/^(diaper|nappy|기저귀)$/, (words) => diaper(...words)],
];

/** Any other row, known by its `label` alone. One of a kind that we lack keeps the label. */
export function activity(label, ...words) {
  const name = keyword(label);
  const [kind] = PLAIN_KINDS.find(([, word]) => word.test(name)) ?? [];
  if (kind) return other(kind, {}, {}, words);
  const lacked = { group: 'other', fields: { type: 'other' }, words: [label, ...words], name };
  const [, read] = NAMED_KINDS.find(([word]) => word.test(name)) ?? [];
  return read ? withIdOf(lacked, read(words.filter(Boolean))) : { ...lacked, isLacked: true };
}
