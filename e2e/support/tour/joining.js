import { ok } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { checkCode } from '../sharing.js';
import { homeRows } from '../timeline.js';
import { ownerOfFullLog } from './family.js';
import { dialog, signIn, visit } from './moves.js';

/** The page that an invite link opens, in a browser with no storage. */
export async function* invitedByLink({ page, shows }) {
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await page.goto('/join/K7M4QX');
  await shows('inviteLink.title');
  yield 'invite-link';
  await tap(page, 'join-check');
  await shows('inviteLink.noStorage');
  yield 'invite-link-no-storage';
}

/** The partner's side of sharing: the join, every tab with a full log, and being removed. */
export async function* joiningFullLog({ page, server, typed, shows }) {
  const owner = await ownerOfFullLog(server, typed);
  yield* visit(page, 'email-new-phone', 'have-log', 'email-send');
  yield* signIn(page, 'dialog-no-log', server, 'typo@example.com', 'dialog');
  await tap(page, 'dialog-confirm');

  yield* visit(page, 'join', 'have-code', 'join-check');
  await checkCode(page, '222222');
  await shows('join.whyNotValid');
  yield 'join-refused';
  await byId(page, 'invite-code').fill(owner.code);
  yield* visit(page, 'join-preview', 'join-check', 'join-confirm');
  await tap(page, 'who-dad');
  server.faults.fail({ path: '/invites/redeem' });
  yield* visit(page, 'join-waiting', 'join-confirm', 'join-retry');
  server.faults.clear();
  // Past the wait before the next try.
  await page.clock.fastForward('00:10');
  await tap(page, 'dismiss-joined');
  await homeRows(page).first().waitFor({ state: 'attached' });
  yield 'home';
  yield* visit(page, 'history', 'tab-history', 'day-totals');
  yield* visit(page, 'reports-day', 'tab-reports', 'report-sleepMs');
  await tap(page, 'report-week');
  await byId(page, 'report-sleepMs').getByRole('img').first().waitFor();
  yield 'reports-week';
  yield* visit(page, 'growth', 'tab-growth', 'chart-weight');
  await byId(page, /^measurement-/)
    .first()
    .click();
  await byId(page, 'delete-measurement').waitFor();
  yield 'measurement';
  yield* dialog(page, 'delete-measurement', 'delete-measurement');
  await tap(page, 'back');

  yield* visit(page, 'settings-shared', 'tab-settings', 'sign-out');
  yield* dialog(page, 'delete-account-shared', 'delete-account');
  yield* visit(page, 'sharing-partner', 'open-sharing', 'leave-log');
  yield* dialog(page, 'leave', 'leave-log');
  await tap(page, 'back');

  await ok(owner.remove((await ok(owner.pull())).members[1]));
  yield* visit(page, 'home-removed', 'tab-home', 'dismiss-removed');
}
