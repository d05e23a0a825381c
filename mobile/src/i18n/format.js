import { MINUTE_MS } from '@baby-log/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format as formatDate } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { ageAt, koreanAge, spokenAge } from '../domain/age.js';
import { fromDateText } from '../domain/calendar.js';
import { badgeText, presetOf } from '../domain/members.js';
import { partsInUnit, rangeInUnit, unitOf } from '../domain/units.js';

const LOCALES = { en: enUS, ko };

/**
 * Every date, time, duration and quantity that a parent reads. It uses no `Intl`, because Hermes
 * lacks parts of it. Instants are milliseconds or ISO text; calendar dates are 2027-01-06.
 */
export function createFormat({ t, language, uses24HourClock, units }) {
  const locale = LOCALES[language];
  const patterns = {};
  const by = (name) => (instant) =>
    formatDate(new Date(instant), (patterns[name] ??= t(`patterns.${name}`)), { locale });

  const number = (value) =>
    String(value).replace(/^\d{4,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
  const count = (noun, n) => t(`counts.${noun}.${n === 1 ? 'one' : 'other'}`, { n: number(n) });
  const clockTime = by(uses24HourClock ? 'time24' : 'time12');
  const unit = (field) => t(`units.${unitOf(field, units)}`);

  // Each row of a list has a time, and a day has only so many.
  const times = new Map();
  function time(instant) {
    const date = new Date(instant);
    const minute = date.getHours() * 60 + date.getMinutes();
    if (!times.has(minute)) times.set(minute, clockTime(date));
    return times.get(minute);
  }

  function duration(ms) {
    const minutes = Math.round(Math.max(0, ms) / MINUTE_MS);
    const [h, m] = [Math.floor(minutes / 60), minutes % 60];
    if (h >= 48) return count('days', Math.floor(h / 24));
    if (h === 0) return t('time.minutes', { m });
    return t(m === 0 ? 'time.hours' : 'time.hoursMinutes', { h, m });
  }

  function day(instant, now) {
    const nearby = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };
    const key = nearby[differenceInCalendarDays(instant, now)];
    return key ? t(key) : by(isSameYear(instant, now) ? 'day' : 'dayWithYear')(instant);
  }

  function age(birthDate, now) {
    const reached = ageAt(fromDateText(birthDate), now);
    const counted = language === 'ko' ? koreanAge(reached) : spokenAge(reached);
    const parts = Object.entries(counted)
      .filter(([, n]) => n > 0)
      .map(([noun, n]) => count(noun, n));
    if (parts.length === 0) return t('age.born');
    return parts.length === 1 ? t('age.inOneUnit', { age: parts[0] }) : parts.join(' ');
  }

  function quantity(field, metric) {
    const parts = partsInUnit(metric, unitOf(field, units));
    return Object.entries(parts)
      .map(([name, value]) => t('quantity', { value: number(value), unit: t(`units.${name}`) }))
      .join(' ');
  }

  function percentile(value) {
    if (value === 0) return t('percentile.lowest');
    if (value === 100) return t('percentile.highest');
    return t('percentile.within', {
      rank: language === 'ko' ? value : locale.localize.ordinalNumber(value),
    });
  }

  function memberName(member) {
    if (member?.display_name) {
      const preset = presetOf(member.display_name);
      return preset ? t(`members.${preset}`) : member.display_name;
    }
    return member && !member.left_at ? t(`members.unnamed.${member.role}`) : t('members.former');
  }

  /** Words an error code. With `field`, a refused quantity gives its range in the parent's unit. */
  function error(code, field) {
    if (code === 'wrong_unit') return t('errors.wrong_unit', { unit: unit(field) });
    if (code !== 'out_of_range') return t([`errors.${code}`, 'errors.unexpected']);
    const range = rangeInUnit(field, unitOf(field, units));
    return t('errors.out_of_range', { ...range, unit: unit(field) });
  }

  /** Words why the server refused a record. It names no field, so no range can be given. */
  const rejection = (code) =>
    t([`errors.${code === 'out_of_range' ? 'value_rejected' : code}`, 'errors.value_rejected']);

  /** Words a request that failed. A refusal that will pass says how long to wait. */
  function failure({ code, retryAfterMs }, fallback = 'unexpected') {
    if (code !== 'too_many_tries' || !retryAfterMs)
      return t([`errors.${code}`, `errors.${fallback}`]);
    const wait = duration(Math.ceil(retryAfterMs / MINUTE_MS) * MINUTE_MS);
    return t('account.tryAgainIn', { wait });
  }

  return {
    age,
    count,
    day,
    duration,
    error,
    failure,
    memberName,
    number,
    percentile,
    quantity,
    rejection,
    time,
    unit,
    units,
    ago: (ms) =>
      ms < MINUTE_MS
        ? t('time.justNow')
        : t('time.ago', { duration: duration(ms - (ms % MINUTE_MS)) }),
    asleepFor: (ms) =>
      ms < MINUTE_MS ? t('home.justAsleep') : t('home.asleepFor', { duration: duration(ms) }),
    badge: (member) => (member?.display_name ? badgeText(memberName(member)) : ''),
    date: (dateText) => by('date')(fromDateText(dateText)),
    dayAndTime: (instant, now) =>
      t('time.dayAndTime', { day: day(instant, now), time: time(instant) }),
    fullDay: by('day'),
    shortDay: by('shortDay'),
    hourMark: (hour) => by(uses24HourClock ? 'hour24' : 'hour12')(new Date(2000, 0, 1, hour)),
    locale: t('patterns.locale'),
    monthAndDay: by('monthAndDay'),
    weekday: by('weekday'),
  };
}
