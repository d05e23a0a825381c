import { MINUTE_MS, toInstant } from '@baby-log/core';
import { entry } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { holdPullsAfter, pushOldFeeds } from '../longLog.js';
import { ownerOverHttp, signInAs } from '../sharing.js';
import { START } from './family.js';
import { dialog, dropToast, visit } from './moves.js';

const at = (minutes) => toInstant(START + minutes * MINUTE_MS);

/** A log that has only partly come down, two edits that clash, and a server that is behind. */
export async function* catchingUp({ page, server, typed, shows }) {
  const owner = await ownerOverHttp(server, { name: typed.baby });
  const sleep = entry({ type: 'sleep', started_at: at(-30), updated_at: at(-30) });
  await pushOldFeeds(owner, START);
  await owner.pushEntries([sleep]);
  const { release } = await holdPullsAfter(page, 2);
  await signInAs(page, server, owner.email);
  await byId(page, `entry-${sleep.id}`).waitFor({ state: 'attached' });
  yield 'home-partial';
  for (const tab of ['history', 'reports', 'growth'])
    yield* visit(page, `${tab}-partial`, `tab-${tab}`, 'partial-log');
  await tap(page, 'tab-settings');
  yield* dialog(page, 'export-partial', 'export-entries');

  await tap(page, 'tab-home');
  await tap(page, 'log-sleep');
  await byId(page, 'toast').waitFor();
  const field_at = { started_at: at(60), rest: at(-30) };
  await owner.pushEntries([{ ...sleep, started_at: at(60), updated_at: at(60), field_at }]);
  await release();
  await page.clock.fastForward(10_000);
  await byId(page, 'notice-clash').waitFor();
  // As a server does that knows none of the kinds.
  await page.route('**/sync/push', (route) => {
    const body = route.request().postDataJSON();
    for (const sent of body.entries ?? []) sent.other_kind = 'unheard_of';
    return route.continue({ postData: body });
  });
  await tap(page, 'log-other');
  await byId(page, 'server-old').waitFor();
  await dropToast(page);
  yield 'home-clash';
  await tap(page, 'tab-settings');
  await tap(page, 'sync-row');
  await shows('sync.titles.serverOld');
  yield 'sync-server-old';

  await server.app.context.db.deleteFrom('tokens').execute();
  await page.goto('/');
  await byId(page, 'notice-signed_out').waitFor();
  yield 'home-signed-out';
}
