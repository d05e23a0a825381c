import { useClock } from '../stores/clock';

/** The time in milliseconds, on the minute. With `select`, re-renders only when its result changes. */
export default function useNow(select = (now) => now) {
  return useClock(({ now }) => select(now));
}
