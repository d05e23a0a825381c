import { HOUR_MS } from '@baby-log/core';
import { addDays, differenceInCalendarDays, format, parse } from 'date-fns';
import { fromDateText } from './calendar.js';

// A change this small is a correction, even across midnight.
const NEARBY_MS = 3 * HOUR_MS;

export const toTimeText = (instant) => format(instant, 'HH:mm');

/** In the hour that a clock change repeats, the pass of `time` that is nearer to `instant`. */
function nearerPass(time, instant) {
  const secondPass = time + HOUR_MS;
  const isRepeated = toTimeText(secondPass) === toTimeText(time);
  return isRepeated && secondPass - instant < instant - time ? secondPass : time;
}

const occurrence = (timeText, instant, daysLater) =>
  nearerPass(parse(timeText, 'HH:mm', addDays(instant, daysLater)).getTime(), instant);

/**
 * The instant that a parent means by picking a clock time for `instant`. At 00:10, 23:50 is
 * twenty minutes ago, and at 10:00, 21:00 is last night.
 */
export function withTime(instant, timeText, now) {
  if (timeText === toTimeText(instant)) return instant;
  const [before, same, after] = [-1, 0, 1].map((days) => occurrence(timeText, instant, days));
  if (instant - before <= NEARBY_MS || same - now > NEARBY_MS) return before;
  return after - instant <= NEARBY_MS && after <= now ? after : same;
}

/** The instant meant by picking a clock time for a sleep's end: the first one after its start. */
export function endAtTime(start, timeText, endSoFar = start) {
  const same = occurrence(timeText, start, 0);
  const candidates = [same, same + HOUR_MS, occurrence(timeText, start, 1)];
  const first = candidates.find((end) => end > start && toTimeText(end) === timeText) ?? same;
  return nearerPass(first, endSoFar);
}

/** The same clock time on another date. */
export function withDate(instant, dateText) {
  const days = differenceInCalendarDays(fromDateText(dateText), instant);
  return addDays(instant, days).getTime();
}
