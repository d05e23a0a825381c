import { DAY_MS } from '@baby-log/core';
import { dayOf, isFuture } from './calendar.js';
import { childrenOnHome } from './children.js';
import { currentMedicines, feverOf, isDose, repeatsOfDay } from './medicine.js';
import { forgottenNursingOf, lastNursingOf, timedNursingOf } from './nursing.js';
import { awakeFor, interrupts, isStaleSleep, runningSleeps } from './sleep.js';
import { buildTimeline, homeBegins } from './timeline.js';

export const isSolids = (entry) => entry.feed_kind === 'solids';

/** How one child is at `now`. */
function stateOf({ id: childId, name }, read, now, isWhole) {
  const [entries, earlier] = [read.entries, read.earlier].map((ofAll) =>
    ofAll.filter((entry) => entry.baby_id === childId),
  );
  const all = [...entries, ...earlier];
  const happened = (isWhole ? all : entries).filter((entry) => !isFuture(entry.started_at, now));
  const feeds = happened.filter((entry) => entry.type === 'feed');
  const feedsToday = feeds.filter((feed) => dayOf(feed.started_at) === dayOf(now));
  const isOfLastDay = (entry) => now - Date.parse(entry.started_at) < DAY_MS;
  const [runningSleep] = runningSleeps(entries, now);
  const treatment = all.filter((entry) => isDose(entry) || entry.temperature_c);

  return {
    childId,
    name,
    now,
    isWhole,
    entries,
    newestId: happened[0]?.id,
    lastFeed: feeds[0],
    lastMilk: feeds.find((feed) => !isSolids(feed) && entries.includes(feed)),
    lastDiaper: happened.find((entry) => entry.type === 'diaper'),
    lastPumping: happened.find((entry) => entry.other_kind === 'pump' && isOfLastDay(entry)),
    milkToday: feedsToday.filter((feed) => !isSolids(feed)).length,
    solidsToday: feedsToday.filter(isSolids).length,
    lastNursing: lastNursingOf(entries, now),
    timedNursing: timedNursingOf(entries, now),
    forgottenNursing: forgottenNursingOf(entries, now),
    runningSleep,
    interruptions: runningSleep
      ? entries.filter((entry) => interrupts(entry, runningSleep, now))
      : [],
    staleSleep: all.find((entry) => isStaleSleep(entry, entries, now)),
    awakeMs: awakeFor(entries, now),
    // The week's doses and temperatures.
    treatment,
    medicines: currentMedicines(treatment, now),
    repeats: repeatsOfDay(treatment, now),
    fever: feverOf(treatment, now),
  };
}

/**
 * What Home shows at `now`, from what `readHome` gave: how the child on screen is, with the list's
 * `items`, and how all its `children` are. Until the `log` `isWhole`, an entry from before the last
 * two days may not be the latest.
 */
export function buildHome(read, { now, log, isWhole = true }) {
  const children = childrenOnHome(log).map((child) => stateOf(child, read, now, isWhole));
  const shown = children.find(({ childId }) => childId === log.baby.id);
  const listing = { from: homeBegins(now), now, members: log.members, isOnce: true };
  return { ...shown, children, items: buildTimeline(shown.entries, listing) };
}
