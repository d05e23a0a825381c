import { useLayoutEffect, useRef } from 'react';

// For this long after the partner has ended a sleep, a tap on Sleep was meant to end it too.
const STALE_BUTTON_MS = 5000;

/** Gives a function that returns, once, the sleep on screen if the partner has only just ended it. */
export default function usePartnerEnding({ runningSleep, endedSleeps }, userId) {
  const shownId = useRef(null);
  const ending = useRef(null);

  useLayoutEffect(() => {
    const sleep = endedSleeps.find(({ id }) => id === shownId.current);
    if (sleep && sleep.ended_by !== userId) ending.current = { sleep, at: performance.now() };
    if (runningSleep) ending.current = null;
    shownId.current = runningSleep?.id;
  }, [runningSleep, endedSleeps, userId]);

  return function takeEnding() {
    const { sleep, at } = ending.current ?? {};
    ending.current = null;
    return performance.now() - at < STALE_BUTTON_MS ? sleep : undefined;
  };
}
