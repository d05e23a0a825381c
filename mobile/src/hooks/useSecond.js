import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The time in milliseconds, anew each second while the screen is in view. */
export default function useSecond() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      const timer = setInterval(tick, 1000);
      tick();
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
