import { FUTURE_ALLOWANCE_MS } from '@baby-log/core';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Days are local calendar days, named by their first instant. One can last 23 or 25 hours. */
export const dayOf = (instant) => startOfDay(instant).getTime();
export const shiftDay = (day, days) => dayOf(addDays(day, days));

/** A calendar date, as records and pickers spell it: 2027-01-06. */
export const toDateText = (instant) => format(instant, 'yyyy-MM-dd');
export const fromDateText = (text) => parseISO(text).getTime();

export const MORNING_HOUR = 7;

/** 22:00 to 06:59: no ads, and a feed is a night feed. */
export function isNight(instant) {
  const hour = new Date(instant).getHours();
  return hour >= 22 || hour < MORNING_HOUR;
}

/** What a partner's fast clock has put in the future is listed, but has not happened yet. */
export const isFuture = (instant, now) => new Date(instant).getTime() > now + FUTURE_ALLOWANCE_MS;
