import { isStated } from './quantities.js';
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
 * right counts as the last. With no side at all none is made up, and the note keeps `label`.
 */
export function nursing(label, { left = '', right = '', first, last, topUp }, ...words) {
  const used = [isStated(left) && 'left', isStated(right) && 'right'].filter(Boolean);
  const ofBoth = last ?? (first === 'right' ? 'left' : 'right');
  const side = used.length === 2 ? ofBoth : (used[0] ?? last ?? first);
  const fields = { feed_kind: side && `breast_${side}` };
  const quantities = { left_seconds: left, right_seconds: right, amount_ml: topUp };
  return {
    ...feed('nursing', fields, quantities, side ? words : [label, ...words]),
    isBySide: true,
  };
}

/** Solids are kept by weight. An amount in spoons or millilitres stays as words. */
export function solids(food, amount = '', ...words) {
  const grams = /\d ?(g|grams?)$/.test(plainText(amount)) ? amount : undefined;
  const kept = [food, grams ? '' : amount, ...words];
  return {
    ...feed('solids', { feed_kind: 'solids' }, { amount_g: grams }, kept),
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
export function diaper(contents, ...words) {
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
  ...other('medicine', { medicine_name: name || null, dose: dose || null }, {}, words),
  name: keyword(name),
});

// No body is this warm in Celsius, or this cold in Fahrenheit.
const SCALES_PART = 60;

export function temperature(reading, ...words) {
  const scale = parseFloat(plainText(reading)) > SCALES_PART ? '°F' : '°C';
  const temperature_c = reading.replace(/\d$/, `$& ${scale}`);
  return other('temperature', {}, { temperature_c }, words);
}

/** Takes the total, or else adds up the `sides`, left and right. With both, the note keeps them. */
export function pump({ total = '', sides = [] }, ...words) {
  const split = sides.every(isStated) ? sides.join(' + ') : '';
  return other('pump', {}, { amount_ml: isStated(total) ? total : sides }, [split, ...words]);
}

export const growth = (quantities, ...words) => ({
  group: 'growth',
  fields: {},
  quantities,
  words,
  name: Object.keys(quantities)
    .filter((field) => quantities[field])
    .join(),
});

const PLAIN_KINDS = [
  ['bath', /^(bath|bathtime|목욕)$/],
  ['tummy_time', /^(tummytime|터미타임)$/],
];

/** Any other row: a bath, tummy time, or a kind that we lack, which keeps its `label`. */
export function activity(label, ...words) {
  const name = keyword(label);
  const [kind] = PLAIN_KINDS.find(([, word]) => word.test(name)) ?? [];
  if (kind) return other(kind, {}, {}, words);
  return {
    group: 'other',
    fields: { type: 'other' },
    words: [label, ...words],
    name,
    isLacked: true,
  };
}
