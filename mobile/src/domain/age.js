import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { fromDateText } from './calendar.js';

const DAYS_IN_A_YEAR = 365;
const FIRST_DAY_IN_WEEKS = 14;
const FIRST_MONTH_IN_MONTHS = 3;
const FIRST_MONTH_IN_YEARS = 24;

/** Days from one calendar date to another. WHO counts the day of birth as day 0. */
export const ageInDays = (birthDate, date) =>
  differenceInCalendarDays(fromDateText(date), fromDateText(birthDate));

/** Whole days and whole months since `born`. A month from 31 January ends on February's last day. */
export function ageAt(born, now) {
  const daysPast = (months) => differenceInCalendarDays(now, addMonths(born, months));
  const begun = differenceInCalendarMonths(now, born);
  const months = Math.max(0, daysPast(begun) < 0 ? begun - 1 : begun);
  return { days: Math.max(0, daysPast(0)), months, daysOverMonths: daysPast(months) };
}

/** An `ageAt` in the units that English-speaking parents count it in, the larger first. */
export function spokenAge({ days, months, daysOverMonths }) {
  if (days < FIRST_DAY_IN_WEEKS) return { days };
  if (months < FIRST_MONTH_IN_MONTHS) return { weeks: Math.floor(days / 7), days: days % 7 };
  if (months < FIRST_MONTH_IN_YEARS) return { months, days: daysOverMonths };
  return { years: Math.floor(months / 12), months: months % 12 };
}

/** The same for Korean, which counts in days for a year, with the day of birth as the first. */
export const koreanAge = ({ days, months }) =>
  days > DAYS_IN_A_YEAR ? { months } : { days: days + 1 };
