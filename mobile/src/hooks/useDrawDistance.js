import { useEffect, useState } from 'react';

// FlashList's own distance on a phone. Its web default is twice that, and each row slows a tap.
const FULL = 250;
// A list draws this far past each end, so a step is about one row.
const STEP = 32;
const STEP_MS = 100;

/**
 * How far past its edges a list should draw. It opens with only the rows in view, and takes on the
 * others one at a time, so that a tap never waits behind them.
 */
export default function useDrawDistance() {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (distance >= FULL) return undefined;
    const timer = setTimeout(setDistance, STEP_MS, distance + STEP);
    return () => clearTimeout(timer);
  }, [distance]);
  return distance;
}
