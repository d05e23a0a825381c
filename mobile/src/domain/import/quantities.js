import { HOUR_MS, MINUTE_MS } from '@baby-log/core';
import { plainText } from './words.js';

// Until it is read into a record, a quantity is text such as "5.5 oz", which a note can keep.

const EXPONENT = /^\d+(\.\d+)?e[+-]?\d+$/i;
const BARE_NUMBER = /^[-+\d.,\s'’]+$/;

export const lacksUnit = (quantity) => BARE_NUMBER.test(plainText(quantity));

/** Adds `unit` to a number that has none. */
export function withUnit(text, unit) {
  const number = EXPONENT.test(text) ? String(Number(text)) : text;
  return unit && lacksUnit(number) ? `${number} ${unit}` : number;
}

/** Whether there is a quantity, and it is not zero. It need not be one that can be read. */
export const isStated = (quantity) =>
  quantity !== '' && !/^[0:.,]+(?![\d:.,])/.test(plainText(quantity));

// Huckleberry's "2.05ft.in" and "9.75lbs.oz" are decimal feet and pounds, with no inches or ounces.
const OTHER_UNITS = [
  { spelling: /^(ft|feet|ft\.in)$/, unit: 'in', factor: 12 },
  { spelling: /^lbs\.oz$/, unit: 'lb', factor: 1 },
  { spelling: /^oz$/, unit: 'lb', factor: 1 / 16 },
];

/** Rewrites a body's measure, if a parent could not choose its unit here. */
export function inKnownUnit(measure) {
  const [, number, written] = /^(\d+(?:[.,]\d+)?) ?(\D+?)\.?$/.exec(plainText(measure)) ?? [];
  const { unit, factor } = OTHER_UNITS.find(({ spelling }) => spelling.test(written)) ?? {};
  return unit ? `${Number((number.replace(',', '.') * factor).toFixed(4))} ${unit}` : measure;
}

const LENGTH_PART = /(\d+(?:[.,]\d+)?) ?(h|시간|m|분|s|초)(?:(?:our|r|inute|in|econd|ec)s?)?\.? ?/g;
// A spreadsheet takes 00:15 for a time of day, and may save it as 12:15:00 AM.
const CLOCK_LENGTH = /^(\d+):(\d\d)(?::(\d\d))? ?([ap]m)?$/;
const LONGEST_LENGTH = 40;
const PART_MS = { h: HOUR_MS, 시간: HOUR_MS, m: MINUTE_MS, 분: MINUTE_MS, s: 1000, 초: 1000 };

/** "10:29", "630 min" or "1h5m" in milliseconds: `null` if it is empty, `NaN` if it is no length. */
export function readLength(quantity) {
  if (!quantity) return null;
  if (quantity.length > LONGEST_LENGTH) return NaN;
  // No app gives a length to three decimals, so those are thousands.
  const text = plainText(quantity).replace(/\b([1-9]\d?)[,.'’ ](\d{3})\b/, '$1$2');
  const [, hour, minutes, seconds = 0, half] = CLOCK_LENGTH.exec(text) ?? [];
  const hours = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  if (hour) return hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000;
  let length = 0;
  const unread = text.replace(LENGTH_PART, (_, number, unit) => {
    length += number.replace(',', '.') * PART_MS[unit];
    return '';
  });
  return unread === '' ? Math.round(length) : NaN;
}
