import { dayOf, isFuture } from './calendar.js';
import { currentMedicines } from './medicine.js';
import { isTiming, lastNursingOf } from './nursing.js';
import { awakeFor, interrupts, isStaleSleep, runningSleeps } from './sleep.js';
import { buildTimeline, homeBegins } from './timeline.js';

/**
 * What Home shows at `now`, from what `readHome` gave. Until the log `isWhole`, an entry from before
 * the last two days may not be the latest: a server of 1.0 sends the oldest first.
 */
export function buildHome({ entries, openSleeps, earlier }, { now, members, isWhole = true }) {
  const happened = entries.filter((entry) => !isFuture(entry.started_at, now));
  const latest = (type) =>
    happened.find((entry) => entry.type === type) ?? (isWhole ? earlier[type] : undefined);
  const items = buildTimeline(entries, { from: homeBegins(now), now, members, isOnce: true });
  const [runningSleep] = runningSleeps(entries, now);
  const lastNursing = lastNursingOf(entries, now);

  return {
    isWhole,
    entries,
    items,
    newestId: happened[0]?.id,
    lastFeed: latest('feed'),
    lastDiaper: latest('diaper'),
    feedsToday: items.find((item) => item.day === dayOf(now))?.totals.feeds ?? 0,
    lastNursing,
    timedNursing: lastNursing && isTiming(lastNursing, now) ? lastNursing : undefined,
    runningSleep,
    interruptions: runningSleep
      ? entries.filter((entry) => interrupts(entry, runningSleep, now))
      : [],
    staleSleep: openSleeps.find((sleep) => isStaleSleep(sleep, entries, now)),
    awakeMs: awakeFor(entries, now),
    medicines: currentMedicines(entries, now),
  };
}
