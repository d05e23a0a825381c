import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { linkedInvite } from '../platform/invites';
import { startClock } from '../stores/clock';
import { forgetHomeTimes } from '../stores/home';
import { readHomeAhead } from '../stores/homeAhead';
import { startPhone, usePhoneStore } from '../stores/phone';
import { forgetKept } from '../stores/queries';
import { loadSettings } from '../stores/settings';
import { startUpdates } from '../stores/update';
import { FONT_FILES } from '../theme';

const REASONS = { NewerDatabaseError: 'newer', InsecureError: 'insecure' };

// A deletion can finish in the background, so this follows the log and not the step.
function forgetWithTheLog({ log }, before) {
  if (log || !before.log) return;
  forgetKept();
  forgetHomeTimes();
}

/**
 * Opens the log and what the first screen needs, side by side. Gives `null` until there is something
 * to show, and then `{ stopped, invite }`: neither if the log is open, or the props of StoppedPage
 * or of InvitePage. An invite's link opens no log until the parent has chosen the browser.
 */
export default function useStartup() {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    // The log is still usable in the system's font.
    const looks = Promise.all([loadFonts(FONT_FILES).catch(console.error), loadSettings()]);
    const show = (next) => looks.then(() => setOutcome(next));
    const invite = linkedInvite();

    function fail(error) {
      console.error(error);
      const reason = REASONS[error.name];
      return show(
        invite && !reason ? { invite } : { stopped: { reason: reason ?? 'unreadable', error } },
      );
    }

    const open = () =>
      startPhone(() => show({ stopped: { reason: 'otherTab' } }))
        .then(readHomeAhead)
        .then(() => show({}), fail)
        // Last, so that storing the app does not slow the first screen.
        .then(startUpdates);

    function openInBrowser() {
      invite.chooseBrowser();
      open();
    }

    if (invite && !invite.isForBrowser) show({ invite: { ...invite, openInBrowser } });
    else open();
    return startClock();
  }, []);

  useEffect(() => usePhoneStore.subscribe(forgetWithTheLog), []);

  return outcome;
}
