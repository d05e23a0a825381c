import { normalise, RANGES } from '@baby-log/core';

/**
 * `metric` is one of the unit in stored units, and `zero` what it reads when they read nought.
 * `spellings` are how people type it.
 */
export const UNITS = {
  ml: { metric: 1, decimals: 0, step: 10, spellings: ['ml', 'cc', '미리', '밀리'] },
  floz: { metric: 29.5735, decimals: 1, step: 0.5, spellings: ['floz', 'oz', '온스'] },
  kg: { metric: 1, decimals: 3, spellings: ['kg', '킬로'] },
  lb: { metric: 0.453592, decimals: 2, spellings: ['lb', 'lbs'] },
  cm: { metric: 1, decimals: 1, spellings: ['cm', '센티'] },
  in: { metric: 2.54, decimals: 1, spellings: ['in', 'inch', 'inches', '"'] },
  g: { metric: 1, decimals: 0, step: 10, spellings: ['g', 'gram', 'grams', '그램', '그람'] },
  c: { metric: 1, decimals: 1, step: 0.1, spellings: ['c', 'celsius', '도'] },
  f: { metric: 5 / 9, zero: 32, decimals: 1, step: 0.1, spellings: ['f', 'fahrenheit'] },
};

/** Each unit setting's choices, metric first. */
export const UNIT_CHOICES = {
  volume_unit: ['ml', 'floz'],
  weight_unit: ['kg', 'lb'],
  length_unit: ['cm', 'in'],
  temperature_unit: ['c', 'f'],
};

export const OUNCES_A_POUND = 16;

const SETTING_OF_FIELD = {
  amount_ml: 'volume_unit',
  left_ml: 'volume_unit',
  right_ml: 'volume_unit',
  weight_kg: 'weight_unit',
  height_cm: 'length_unit',
  head_cm: 'length_unit',
  temperature_c: 'temperature_unit',
};
const ONLY_UNIT_OF_FIELD = { amount_g: 'g' };

export const settingOf = (field) => SETTING_OF_FIELD[field];

export const unitOf = (field, settings) =>
  ONLY_UNIT_OF_FIELD[field] ?? settings[SETTING_OF_FIELD[field]];

const unitsOf = (field) => UNIT_CHOICES[SETTING_OF_FIELD[field]] ?? [ONLY_UNIT_OF_FIELD[field]];

const fromStored = (value, { metric, zero = 0 }) => value / metric + zero;
const toStored = (value, { metric, zero = 0 }) => (value - zero) * metric;

const toDecimals = (value, decimals, round = Math.round) =>
  round(value * 10 ** decimals) / 10 ** decimals;

/** A stored value as the parent sees it. */
export const inUnit = (metric, unit) =>
  toDecimals(fromStored(metric, UNITS[unit]), UNITS[unit].decimals);

/** A stored value as it is written, by unit: pounds come with their ounces, `{ lb: 7, oz: 11 }`. */
export function partsInUnit(metric, unit) {
  if (unit !== 'lb') return { [unit]: inUnit(metric, unit) };
  const ounces = toDecimals((metric / UNITS.lb.metric) * OUNCES_A_POUND, 1);
  return { lb: Math.floor(ounces / OUNCES_A_POUND), oz: toDecimals(ounces % OUNCES_A_POUND, 1) };
}

/** A field's limits in a unit, rounded inwards so that both can be typed. */
export function rangeInUnit(field, unit) {
  const { decimals } = UNITS[unit];
  return {
    min: toDecimals(fromStored(RANGES[field].min, UNITS[unit]), decimals, Math.ceil),
    max: toDecimals(fromStored(RANGES[field].max, UNITS[unit]), decimals, Math.floor),
  };
}

const plain = (typed) =>
  normalise(typed, 'NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();

/**
 * Reads a number as people type it: with a decimal comma, spaces, full-width digits or a word after
 * it. Returns `{ value, suffix }`, with `null` for an empty field, or `{ error }`.
 */
export function readNumber(typed) {
  const text = plain(typed);
  if (text === '') return { value: null, suffix: '' };
  // "1,000" is a thousand in Seoul and one in Berlin.
  if (/^[1-9]\d{0,2},\d{3}(?!\d)/.test(text)) return { error: 'number_ambiguous' };
  const [, whole, fraction, suffix] = /^(-?\d*) ?(?:[.,] ?(\d*))?(\D*)$/.exec(text) ?? [];
  if (!/\d/.test(`${whole}${fraction}`)) return { error: 'not_a_number' };
  return { value: Number(`${whole}.${fraction ?? ''}0`), suffix: suffix.replace(/[\s.°]/g, '') };
}

/** Rewrites a weight as hospitals give it, "3330 g" or "7 lb 4 oz", in a unit that can be chosen. */
function inWeightUnit(typed, unit) {
  const text = plain(typed);
  // As kilograms with a decimal comma, or as grams, "3,402" is the same weight.
  const [, kilograms, named] = /^(\d\d?,\d{3})\s*(kg)?$/.exec(text) ?? [];
  if (kilograms && (named || unit === 'kg')) return `${kilograms.replace(',', '.')} kg`;
  const [, grams] = /^(\d+|\d\d?,\d{3})\s*(?:g|grams?|그램)$/.exec(text) ?? [];
  if (grams) return `${grams.replace(',', '') / 1000} kg`;
  const [, pounds, ounces] = /^(\d+)\s*lbs?\.?[\s,]*(\d{0,2}\.\d+|\d+)\s*oz\.?$/.exec(text) ?? [];
  // More than a pound of ounces is a slip, such as 45 for 4.5.
  return ounces < OUNCES_A_POUND ? `${Number(pounds) + ounces / OUNCES_A_POUND} lb` : text;
}

/** Reads a typed quantity into stored units. A unit typed after the number wins over the setting. */
export function readQuantity(field, typed, settings) {
  const { value, suffix, error } = readNumber(
    field === 'weight_kg' ? inWeightUnit(typed, settings.weight_unit) : typed,
  );
  if (error) return { error };
  if (value === null) return { value };
  const unit = suffix
    ? Object.keys(UNITS).find((name) => UNITS[name].spellings.includes(suffix))
    : unitOf(field, settings);
  if (!unit) return { error: 'not_a_number' };
  if (!unitsOf(field).includes(unit)) return { error: 'wrong_unit' };
  const metric = toDecimals(toStored(value, UNITS[unit]), 6);
  const { min, max } = RANGES[field];
  return metric >= min && metric <= max ? { value: metric } : { error: 'out_of_range' };
}
