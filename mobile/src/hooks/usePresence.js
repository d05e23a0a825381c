import { useEffect } from 'react';
import { notePresence } from '../stores/home';
import { isOutOfView } from '../stores/syncing';
import useNow from './useNow';

/** Notes each minute that the parent has the app in view, so that the handover knows an absence. */
export default function usePresence() {
  const now = useNow();
  useEffect(() => {
    // A sound keeps the clock ticking behind a locked screen.
    if (!isOutOfView()) notePresence(now);
  }, [now]);
}
