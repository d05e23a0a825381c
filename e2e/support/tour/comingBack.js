import { baby, linked, ok } from '../../../backend/test/support/parents.js';
import { byId, onboard, tap } from '../app.js';
import { ownerOverHttp } from '../sharing.js';
import { exposeDatabase, runSql } from '../storage.js';
import { dropToast, signIn, visit } from './moves.js';

/** Partners who sign in after their log has gone, and a phone whose account joins twins elsewhere. */
export async function* comingBack({ page, server, typed, shows }) {
  const [removed, bereft] = [await linked(server), await linked(server)];
  const owner = await ownerOverHttp(server);
  await bereft.join(owner);
  await ok(owner.call('DELETE', '/account'));
  const other = await ownerOverHttp(server, { name: typed.baby });
  await ok(other.push({ children: true, babies: [baby({ name: typed.longParent })] }));
  await removed.join(other);
  await ok(other.remove(removed));

  await tap(page, 'have-log');
  yield* signIn(page, 'dialog-log-was-deleted', server, bereft.email, 'dialog');
  await tap(page, 'dialog-cancel');
  yield* signIn(page, 'dialog-was-removed', server, removed.email, 'dialog');
  await tap(page, 'dialog-confirm');

  await onboard(page, { name: typed.longBaby, who: 'dad' });
  // Only an entry that the server lacks is asked about.
  await page.context().setOffline(true);
  await tap(page, 'log-diaper');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
  await removed.join(other);
  await page.context().setOffline(false);
  yield* visit(page, 'question-moved', 'follow-question', 'join-confirm');
  await shows('merge.newFigures.entries.one');
  yield* visit(page, 'question-which-child', 'pair-0-1', 'baby-differs');
  await tap(page, 'join-without');
  await tap(page, 'follow-set_aside');
  await tap(page, 'set-aside-log');
  yield* visit(page, 'dialog-which-child', 'dialog-merge', 'dialog-another');

  await exposeDatabase(page);
  await page.goto('/');
  await byId(page, 'log-feed').waitFor();
  await runSql(page, 'UPDATE logs SET was_cut_short = 1');
  await page.reload();
  yield* visit(page, 'history-cut-short', 'tab-history', 'partial-log');
}
