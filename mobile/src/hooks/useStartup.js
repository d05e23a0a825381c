import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startClock } from '../stores/clock';
import { startPhone, usePhoneStore } from '../stores/phone';
import { forgetKept } from '../stores/queries';
import { loadSettings } from '../stores/settings';
import { startUpdates } from '../stores/update';
import { FONT_FILES } from '../theme';

const REASONS = { NewerDatabaseError: 'newer', InsecureError: 'insecure' };

/**
 * Opens the log and what the first screen needs, side by side. Gives `null` until there is something
 * to show, and then `{ stopped }`: nothing if the log is open, or StoppedPage's props.
 */
export default function useStartup() {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    // The log is still usable in the system's font.
    const looks = Promise.all([loadFonts(FONT_FILES).catch(console.error), loadSettings()]);
    const show = (stopped) => looks.then(() => setOutcome({ stopped }));

    startPhone(() => show({ reason: 'otherTab' }))
      .then(
        () => show(),
        (error) => {
          console.error(error);
          return show({ reason: REASONS[error.name] ?? 'unreadable', error });
        },
      )
      // Last, so that storing the app does not slow the first screen.
      .then(startUpdates);
    return startClock();
  }, []);

  // A deletion can finish in the background, so this follows the log and not the step.
  useEffect(
    () => usePhoneStore.subscribe(({ log }, before) => before.log && !log && forgetKept()),
    [],
  );

  return outcome;
}
