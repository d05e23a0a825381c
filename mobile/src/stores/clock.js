import { MINUTE_MS } from '@baby-log/core';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { restart } from '../platform/restart';
import { followTimeZone } from '../platform/timeZone';
import { restartAtRest } from './phone';
import { isStopped } from './sound';
import { isOutOfView } from './syncing';

const minuteOf = (instant) => Math.floor(instant / MINUTE_MS);

/** The one clock behind everything that ages on screen. It moves on the minute. */
export const useClock = create(() => ({ now: Date.now() }));

const tick = () => useClock.setState({ now: Date.now() });

export function startClock() {
  // Looking each second, instead of sleeping until the next minute, also catches a changed clock.
  const timer = setInterval(() => {
    if (minuteOf(Date.now()) !== minuteOf(useClock.getState().now)) tick();
  }, 1000);
  const foreground = AppState.addEventListener('change', () => !isOutOfView() && tick());
  const stopFollowing = followTimeZone({
    isBusy: () => !isStopped(),
    restart: () => restartAtRest(restart),
  });
  tick();
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopFollowing();
  };
}
