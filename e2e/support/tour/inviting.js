import { toInstant } from '@baby-log/core';
import { anonymous, entry, ok } from '../../../backend/test/support/parents.js';
import { until } from '../../../mobile/test/support/until.js';
import { byId, onboard, stopClock, tap } from '../app.js';
import { dialog, dropToast, signIn, visit } from './moves.js';

/** The owner's side of sharing: the invite, the partner's arrival, and what can hold up sync. */
export async function* inviting({ page, server, typed, shows }) {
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
  await stopClock(page, 1000);
  await until(async () => (await partner.pullEntries()).length === 1);
  const [feed] = await partner.pullEntries();
  const updated_at = toInstant(Date.parse(feed.updated_at) + 1);
  const copy = entry({ started_at: feed.started_at });
  await ok(
    partner.push({ entries: [{ ...feed, amount_ml: 90, updated_at, field_at: null }, copy] }),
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
  await byId(page, 'notice-signed_out').waitFor();
  await tap(page, 'tab-settings');
  yield* dialog(page, 'sign-out-unchecked', 'sign-out');
  await tap(page, 'tab-home');
  yield* visit(page, 'email-again', 'follow-signed_out', 'email-send');
  yield* signIn(page, 'question-other-account', server, 'other@example.com', 'question-cancel');
}
