// Each leg takes a new phone through part of the app, and yields the name of each stop once it is
// in view. A leg is given the `page`, its `server`, what is `typed`, the language's `t`, and
// `shows(key)`, which waits for that string.
import { toInstant } from '@baby-log/core';
import { anonymous, entry, ok } from '../../../backend/test/support/parents.js';
import { until } from '../../../mobile/test/support/until.js';
import { byId, onboard, sees, tap } from '../app.js';
import { checkCode, ownerOverHttp, previewFromSharing } from '../sharing.js';
import { databaseFile, exposeDatabase, runSql } from '../storage.js';
import { historyRows, homeRows } from '../timeline.js';
import { adding } from './adding.js';
import { busyHome } from './busyHome.js';
import { catchingUp } from './catchingUp.js';
import { comingBack } from './comingBack.js';
import { ownerOfFullLog } from './family.js';
import { puttingRight } from './history.js';
import { importing } from './importing.js';
import { dialog, dropToast, signIn, visit } from './moves.js';

async function* firstDay({ page, typed, t, shows }) {
  await byId(page, 'start-log').waitFor();
  yield 'onboarding';
  await tap(page, 'start-log');
  await shows('errors.sex_required');
  yield 'onboarding-errors';
  await onboard(page, { name: typed.baby });
  await byId(page, 'log-feed').waitFor();
  yield 'home-empty';
  for (const tab of ['history', 'reports', 'growth']) {
    await tap(page, `tab-${tab}`);
    await shows(`${tab}.emptyTitle`);
    yield `${tab}-empty`;
  }
  await tap(page, 'add-measurement');
  await byId(page, 'weight').fill('3330');
  await tap(page, 'save-measurement');
  await sees(page, '0.5');
  yield 'measurement-new';
  yield* dialog(page, 'discard', 'back', 'confirm');

  await tap(page, 'tab-sounds');
  await tap(page, 'timer-90');
  yield* visit(page, 'sounds', 'sound-shower', 'sound-stop');
  await tap(page, 'sound-stop');

  await tap(page, 'tab-home');
  for (const [index, type] of ['diaper', 'other', 'sleep', 'feed'].entries()) {
    await tap(page, `log-${type}`);
    await homeRows(page).nth(index).waitFor({ state: 'attached' });
    yield `toast-${type}`;
    await dropToast(page);
  }
  await tap(page, 'tab-history');
  for (const type of ['diaper', 'other', 'sleep', 'feed']) {
    await tap(page, `filter-${type}`);
    await historyRows(page).nth(1).waitFor({ state: 'detached' });
    await historyRows(page)
      .filter({ hasText: t(`types.${type}`) })
      .click();
    await byId(page, 'note').waitFor();
    yield `entry-${type}`;
    if (type === 'sleep') yield* visit(page, 'entry-sleep-ended', 'end-now', 'sleep-length');
    if (type !== 'feed') await tap(page, 'back');
  }
  yield* dialog(page, 'delete-entry', 'delete-entry');
  await byId(page, 'amount').fill('1,200');
  yield 'entry-error';
  yield* dialog(page, 'rest-is-saved', 'back', 'confirm');

  yield* visit(page, 'settings', 'tab-settings', 'link-email');
  yield* dialog(page, 'delete-account', 'delete-account');
  for (const [name, from, to] of [
    ['profile', 'settings-profile', 'save-profile'],
    ['sync-phone-only', 'sync-row', 'sync-account'],
    ['email-link', 'link-email', 'email-send'],
  ]) {
    yield* visit(page, name, from, to);
    await tap(page, 'back');
  }
}

async function* inviting({ page, server, typed, shows }) {
  await onboard(page, { name: typed.baby });
  yield* visit(page, 'sharing-solo', 'home-sharing', 'create-invite');
  yield* visit(page, 'email-invite', 'create-invite', 'email-send');
  const email = 'jiwoo.mother.of.two@example.com';
  await byId(page, 'email-address').fill(email);
  yield* visit(page, 'email-code', 'email-send', 'email-code');
  // Codes are random, so show the widest in place of the real one.
  let code;
  await page.route('**/households/*/invites', async (route) => {
    const reply = await (await route.fetch()).json();
    const invite = route.request().method() === 'GET' ? reply.invite : reply;
    if (invite) [code, invite.code] = [invite.code, 'WWWWWW'];
    await route.fulfill({ json: reply });
  });
  await byId(page, 'email-code').fill(server.codeFor(email));
  yield* visit(page, 'invite', 'invite-show-qr', 'invite-qr');
  yield* dialog(page, 'replace-code', 'invite-replace');

  const partner = await anonymous(server);
  await ok(partner.redeem(code, { display_name: typed.longParent }));
  await byId(page, 'remove-partner').waitFor();
  yield 'sharing-owner';
  yield* dialog(page, 'remove-partner', 'remove-partner');
  yield* visit(page, 'home-partner-joined', 'back', 'dismiss-partner_joined');
  await tap(page, 'dismiss-partner_joined');

  // With the clock stopped, a slow machine cannot outlast the toast.
  await tap(page, 'log-feed');
  await byId(page, 'toast-undo').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await until(async () => (await partner.pullEntries()).length === 1);
  const [feed] = await partner.pullEntries();
  const updated_at = toInstant(Date.parse(feed.updated_at) + 1);
  const twin = entry({ started_at: feed.started_at });
  await ok(
    partner.push({ entries: [{ ...feed, amount_ml: 90, updated_at, field_at: null }, twin] }),
  );
  await page.getByText('90 ml').waitFor({ state: 'attached' });
  await byId(page, 'toast-undo').dispatchEvent('click');
  await page.clock.resume();
  await shows('home.undoMessage');
  yield 'dialog-undo';
  await tap(page, 'dialog-cancel');
  await dropToast(page);
  await byId(page, `entry-${feed.id}`).waitFor({ state: 'attached' });
  yield 'home-logged-twice';
  yield* visit(page, 'review', 'review-mark', 'combine');
  await tap(page, 'keep-both');

  await tap(page, 'tab-settings');
  yield* dialog(page, 'sign-out', 'sign-out');
  await page.context().setOffline(true);
  await tap(page, 'tab-home');
  await tap(page, 'log-sleep');
  await shows('sync.offline');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
  yield 'home-offline';
  await tap(page, 'tab-settings');
  yield* dialog(page, 'sign-out-unsent', 'sign-out');

  // The phone shares the server's rules, so only a record spoilt on the way is rejected.
  await page.route('**/sync/push', (route) => {
    const body = route.request().postDataJSON();
    for (const sent of body.entries ?? []) sent.amount_ml = 9000;
    return route.continue({ postData: body });
  });
  server.advanceClock(70 * 60_000);
  await page.context().setOffline(false);
  yield* visit(page, 'home-sync-notices', 'tab-home', 'sync-fix');
  yield* visit(page, 'sync-to-fix', 'sync-fix', /^parked-/);

  await server.app.context.db.deleteFrom('tokens').execute();
  await page.goto('/');
  yield* visit(page, 'email-again', 'follow-signed_out', 'email-send');
  yield* signIn(page, 'question-other-account', server, 'other@example.com', 'question-cancel');
}

async function* joiningFullLog({ page, server, typed, shows }) {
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

async function* merging({ page, server, typed, shows }) {
  const newOwner = () => ownerOverHttp(server, { name: typed.baby });
  const [owner, earlier] = [await newOwner(), await newOwner()];
  await onboard(page, { name: typed.longBaby, born: '2026-09-28', who: 'dad' });
  await tap(page, 'log-feed');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
  await tap(page, 'tab-settings');
  await tap(page, 'link-email');
  yield* signIn(page, 'question-who', server, owner.email, 'who-holder');
  yield* visit(page, 'question-signed-in', 'who-holder', 'join-confirm');
  await tap(page, 'question-cancel');

  await previewFromSharing(page, owner.code);
  await byId(page, 'join-without').waitFor();
  yield 'join-merge';
  yield* visit(page, 'home-joined', 'join-without', 'follow-set_aside');
  await tap(page, 'follow-set_aside');
  yield* dialog(page, 'set-aside', 'set-aside-log', 'delete');
  await shows('setAside.deleteTitle');
  yield 'dialog-delete-set-aside';
  await tap(page, 'dialog-cancel');
  yield 'settings-set-aside';
  await tap(page, 'set-aside-log');
  await tap(page, 'dialog-merge');
  yield* dialog(page, 'undo-merge', 'undo-merged');
  yield 'home-merged';
  await tap(page, 'follow-merged');
  yield* visit(page, 'review-empty', 'combine', 'review-done');
  await tap(page, 'review-done');

  await tap(page, 'follow-joined');
  yield* signIn(page, 'dialog-owners-email', server, owner.email, 'dialog');
  await tap(page, 'dialog-cancel');
  yield* signIn(page, 'question-earlier-log', server, earlier.email, 'join-confirm');
  await tap(page, 'join-confirm');
  yield* visit(page, 'settings-phones', 'tab-settings', 'signed-in-phones');
  yield* dialog(page, 'sign-others-out', 'signed-in-phones');
}

async function* troubles({ page, typed, shows }) {
  await onboard(page, { name: typed.baby });
  await tap(page, 'log-sleep');
  await byId(page, 'toast').waitFor();
  await page.clock.fastForward('25:00:00');
  await byId(page, 'fix-sleep').waitFor();
  yield 'home-forgotten-sleep';

  await exposeDatabase(page);
  await page.goto('/entry/gone');
  await shows('entry.notFound');
  yield 'entry-gone';
  await runSql(page, "UPDATE logs SET phase = 'live', synced_at = 1e18");
  await page.route('**/{sync,auth}/**', (route) => route.abort());
  await page.goto('/status');
  await shows('stopped.crashed.title');
  yield 'stopped-crashed';

  for (const [reason, spoilt] of [
    ['newer', { offset: 60, bytes: [0, 0, 1, 0] }],
    ['unreadable', { offset: 0, bytes: [0, 0, 0, 0] }],
  ]) {
    await databaseFile(page, spoilt);
    await page.goto('/');
    await shows(`stopped.${reason}.title`);
    yield `stopped-${reason}`;
  }
  // storage.test.js brings these two about for real.
  for (const [reason, pretend] of [
    ['otherTab', () => (navigator.locks.request = () => new Promise(() => {}))],
    ['insecure', () => Object.defineProperty(window, 'isSecureContext', { value: false })],
  ]) {
    await page.addInitScript(pretend);
    await page.reload();
    await shows(`stopped.${reason}.title`);
    yield `stopped-${reason}`;
  }
}

async function* invitedByLink({ page, shows }) {
  await page.addInitScript(() => delete Navigator.prototype.storage);
  await page.goto('/join/K7M4QX');
  await shows('inviteLink.title');
  yield 'invite-link';
  await tap(page, 'join-check');
  await shows('inviteLink.noStorage');
  yield 'invite-link-no-storage';
}

export const LEGS = {
  firstDay,
  adding,
  busyHome,
  inviting,
  invitedByLink,
  joiningFullLog,
  catchingUp,
  merging,
  comingBack,
  puttingRight,
  importing,
  troubles,
};
