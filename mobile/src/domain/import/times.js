import { DAY_MS, HOUR_MS, MINUTE_MS } from '@baby-log/core';
import { plainText } from './words.js';

export const DATE_ORDERS = ['day_first', 'month_first'];

const LONGEST = 60;
const FIRST_YEAR = 2000;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(MONTHS.join('|'));
// A spreadsheet counts days from 1900, and this is its number for 1 January 1970.
const SERIAL_OF_1970 = 25_569;

const CLOCK = new RegExp(
  String.raw`(?:[ ,t]|(오전|오후|am|pm) ?)(\d\d?)(?:[:.]|시 ?)(\d\d?)분?(?:[:.](\d\d)([.,]\d+)?)?` +
    String.raw` ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$`,
);

/** `{ clock, offset }`, in milliseconds, from a match of `CLOCK`. An impossible clock is `NaN`. */
function readClock([, before, hour, minute, second = 0, fraction = '', after, utc, ...zone]) {
  const half = before ?? after;
  const isAfternoon = half === '오후' || half?.startsWith('p');
  const hours = half && hour <= 12 ? (hour % 12) + (isAfternoon ? 12 : 0) : Number(hour);
  const ms = Math.round(`${second}${fraction.replace(',', '.')}` * 1000);
  const isPossible = hours < 24 && minute < 60 && second < 60;
  const [sign, zoneHours, zoneMinutes = 0] = zone;
  return {
    clock: isPossible ? hours * HOUR_MS + minute * MINUTE_MS + ms : NaN,
    offset: sign ? `${sign}1` * (zoneHours * HOUR_MS + zoneMinutes * MINUTE_MS) : utc && 0,
  };
}

/** `[year, month, day]`, and whether the last two may be the other way round. */
function readDate(text) {
  const numbers = /^\d{8}$/.test(text) ? text.match(/^\d{4}|\d\d/g) : (text.match(/\d+/g) ?? []);
  const [first, second, third] = numbers.map(Number);
  const isYearFirst = numbers[0]?.length === 4;
  const month = MONTHS.indexOf(MONTH_NAME.exec(text)?.[0]) + 1;
  if (numbers.length !== (month ? 2 : 3)) return {};
  if (month) return { date: isYearFirst ? [first, month, second] : [second, month, first] };
  if (isYearFirst) return { date: [first, second, third] };
  // 26-03-02 could begin with its year as well as end with it.
  if (/^\d\d(-|\. )\d+\1\d\d?(?!\d)/.test(text)) return {};
  return { date: [third, first, second], isLoose: true };
}

function split(written) {
  const text = plainText(written.slice(0, LONGEST));
  const match = CLOCK.exec(text);
  return { ...readDate(match ? text.slice(0, match.index) : text), ...(match && readClock(match)) };
}

/** One of `DATE_ORDERS` if a date can only be that, 'either' if it matters and is not told. */
export function orderOf(written) {
  if (/^\d{4}/.test(written)) return undefined;
  const { date: [, first, second] = [], isLoose } = split(written);
  if (!isLoose || first === second || (first > 12 && second > 12)) return undefined;
  if (first > 12) return 'day_first';
  return second > 12 ? 'month_first' : 'either';
}

function parse(written, order) {
  if (/^\d{10}$|^\d{13}$/.test(written)) {
    return { wall: Number(written.padEnd(13, '0')), offset: 0, hasClock: true };
  }
  if (/^\d{5}([.,]\d+)?$/.test(written)) {
    const seconds = ((written.replace(',', '.') - SERIAL_OF_1970) * DAY_MS) / 1000;
    return { wall: Math.round(seconds) * 1000, hasClock: true };
  }
  const { date = [], isLoose, clock, offset } = split(written);
  const [year, ...rest] = date;
  const [month, day] = isLoose && order === 'day_first' ? rest.reverse() : rest;
  const midnight = new Date(Date.UTC(year < 100 ? FIRST_YEAR + year : year, month - 1, day));
  const isReal = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === day;
  const wall = isReal ? midnight.getTime() + (clock ?? 0) : NaN;
  return { wall, offset, hasClock: clock !== undefined };
}

/** The instant at which this phone's clock showed `wall`. */
function onThisPhone(wall) {
  const date = new Date(wall);
  const day = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return new Date(...day, 0, 0, 0, wall % DAY_MS).getTime();
}

const zoneClocks = new Map();

/** The same for the clocks of an IANA zone. It is `NaN` if there is no such zone. */
function inZone(wall, timeZone) {
  try {
    if (!zoneClocks.has(timeZone)) {
      const [year, month, day, hour, minute, second] = Array(6).fill('numeric');
      const options = { timeZone, year, month, day, hour, minute, second };
      zoneClocks.set(timeZone, new Intl.DateTimeFormat('en-US', options));
    }
  } catch {
    return NaN;
  }
  const offsetAt = (instant) =>
    parse(zoneClocks.get(timeZone).format(instant), 'month_first').wall - instant;
  const second = wall - (wall % 1000);
  return wall - offsetAt(second - offsetAt(second));
}

/**
 * Reads a date, with or without a time, as apps and spreadsheets write it. Gives `null`, or
 * `{ instant, wall, hasClock }`. `wall` is what the clock showed, as if in UTC: unlike `instant`, it
 * is the same on every phone. The zone is the text's own, else `timeZone`, else the phone's.
 */
export function readTime(written, order, timeZone) {
  const { wall, offset, hasClock } = parse(written, order);
  if (!(wall >= Date.UTC(FIRST_YEAR, 0))) return null;
  const byZone = () => (timeZone ? inZone(wall, timeZone) : onThisPhone(wall));
  const instant = offset === undefined ? byZone() : wall - offset;
  return Number.isNaN(instant) ? null : { instant, wall, hasClock };
}
