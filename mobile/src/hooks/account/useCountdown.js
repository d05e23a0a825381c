import { useEffect, useState } from 'react';

/** The whole seconds that are left of `seconds` since `start`. */
export default function useCountdown(start, seconds) {
  const [now, setNow] = useState(Date.now);
  const left = Math.max(0, seconds - Math.floor(Math.max(0, now - start) / 1000));
  const isRunning = left > 0;

  useEffect(() => {
    const timer = isRunning && setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return left;
}
