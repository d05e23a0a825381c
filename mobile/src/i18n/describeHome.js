import { HOUR_MS } from '@baby-log/core';
import { isSolids } from '../domain/home.js';
import { timeBetween } from '../domain/lengths.js';
import { otherSide } from '../domain/nursing.js';
import { describeEntry } from './describeEntry.js';

// The words for what `buildHome` gives.

const since = (entry, { now }) => timeBetween(entry.started_at, now);

/** The strip's `headline`, and its `details` with the most needed first. */
export function describeStrip(home, t, format) {
  const { lastFeed, lastMilk, lastNursing, runningSleep, isUnread, isWhole } = home;
  const ago = (entry) => format.ago(since(entry, home));
  const hadSolids = lastFeed && isSolids(lastFeed);
  const unknown = isUnread ? 'home.unread' : 'sync.gettingLatest';
  const milk =
    hadSolids && lastMilk
      ? t('home.lastMilk', { ago: ago(lastMilk) })
      : lastNursing?.feed_kind && t(`home.lastBreast.${lastNursing.feed_kind}`);
  return {
    headline: lastFeed
      ? t(hadSolids ? 'home.lastSolids' : 'home.lastFeed', { ago: ago(lastFeed) })
      : t(isWhole && !isUnread ? 'home.noFeed' : unknown),
    details: [runningSleep && format.asleepFor(since(runningSleep, home)), milk].filter(Boolean),
  };
}

const HINTS = {
  feed({ timedNursing, lastNursing, milkToday, solidsToday }, t) {
    if (timedNursing) return t(`row.timer.${timedNursing.timer}`);
    if (lastNursing?.feed_kind) return t(`home.nextBreast.${otherSide(lastNursing)}`);
    if (solidsToday) return t('home.milkAndSolids', { milk: milkToday, solids: solidsToday });
    return milkToday ? t('home.feedsToday', { n: milkToday }) : t('home.tapToLog');
  },

  diaper: (home, t, format) =>
    home.lastDiaper ? format.ago(since(home.lastDiaper, home)) : t('home.tapToLog'),

  sleep(home, t, format) {
    const { runningSleep, awakeMs } = home;
    if (runningSleep) {
      const slept = since(runningSleep, home);
      return slept > 0
        ? t('home.asleep', { duration: format.duration(slept) })
        : t('home.tapToEnd');
    }
    if (awakeMs === null) return t('home.tapToStart');
    return awakeMs > 0
      ? t('home.awake', { duration: format.duration(awakeMs) })
      : t('home.justAwake');
  },

  other(home, t, format) {
    const [reading] = home.fever;
    const current = reading ?? home.lastPumping;
    if (!current) return t('home.otherHint');
    const ago = roughlyAgo(since(current, home), t, format);
    return reading
      ? t('home.feverHint', {
          amount: format.quantity('temperature_c', reading.temperature_c),
          ago,
        })
      : t('home.pumpedHint', { ago });
  },
};

/** In whole hours once it is one, since a button has little room. */
function roughlyAgo(ms, t, format) {
  const h = Math.floor(ms / HOUR_MS);
  return h > 0 && h < 48 ? t('time.ago', { duration: t('row.hours', { h }) }) : format.ago(ms);
}

/** The line under the title of the button for `type`. */
export const describeButton = (type, home, t, format) => HINTS[type](home, t, format);

/** The line under a child's name: nursing, asleep, or when they were last fed. */
export function describeChild(child, t, format) {
  const { timedNursing, runningSleep, lastFeed } = child;
  if (timedNursing) return t(`row.timer.${timedNursing.timer}`);
  if (runningSleep) {
    const slept = since(runningSleep, child);
    return slept > 0 ? t('home.asleep', { duration: format.duration(slept) }) : format.asleepFor(0);
  }
  if (!lastFeed) return child.isWhole ? t('home.children.noFeed') : '…';
  const ago = roughlyAgo(since(lastFeed, child), t, format);
  return t(isSolids(lastFeed) ? 'home.children.hadSolids' : 'home.children.fed', { ago });
}

/** "Bath", "Pumping × 2", from a list that names some things more than once. */
const tally = (names) =>
  [...new Set(names)].map((name) => {
    const { length } = names.filter((each) => each === name);
    return length > 1 ? `${name} × ${length}` : name;
  });

/** A handover in parts. Notes come first, since a line may have to be cut short. */
export function describeHandover(handover, t, format) {
  const { feeds, areBottles, volumeMl, solids, diapers, sleepMs, others, notes } = handover;
  const fed = [
    feeds && format.count(areBottles ? 'bottles' : 'feeds', feeds),
    volumeMl && format.quantity('amount_ml', volumeMl),
  ];
  return [
    ...notes.map((note) => note.replace(/\s+/g, ' ').trim()),
    fed.filter(Boolean).join(', '),
    solids && format.count('solids', solids),
    diapers && format.count('diapers', diapers),
    sleepMs && t('home.handover.asleep', { duration: format.duration(sleepMs) }),
    ...tally(others.map((entry) => describeEntry({ entry }, t, format).title)),
  ].filter(Boolean);
}

export const nameOfMedicine = (dose, t) => dose.medicine_name ?? t('kinds.medicine');

/** What is said of a dose that repeats an `earlier` one. */
export const describeRepeat = ([dose, earlier], t, format) =>
  t('home.medicine.twice', {
    name: dose.medicine_name ?? nameOfMedicine(earlier, t),
    duration: format.duration(timeBetween(earlier.started_at, dose.started_at)),
  });
