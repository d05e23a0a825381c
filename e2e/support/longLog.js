import { entries } from '../../backend/test/support/parents.js';

const DAY_MS = 86_400_000;

/** Gives `owner` 2,500 feeds from 963 days before `now`, which take a phone several pages. */
export function pushOldFeeds(owner, now) {
  const at = new Date(now - 963 * DAY_MS).toISOString();
  return owner.pushEntries(entries(2500, { started_at: at, updated_at: at }));
}

/** Lets a phone have `count` pages, and leaves its later pulls unanswered until `release()`. */
export async function holdPullsAfter(page, count) {
  let left = count;
  await page.route('**/sync/pull*', (route) => ((left -= 1) >= 0 ? route.continue() : undefined));
  return { release: () => page.unrouteAll({ behavior: 'ignoreErrors' }) };
}
