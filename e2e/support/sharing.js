import { baby as newBaby, entries, ok, soloOwner } from '../../backend/test/support/parents.js';
import { until } from '../../mobile/test/support/until.js';
import { byId, inView, onboard, openApp, serve, tap } from './app.js';
import { checkCode, enterEmail } from './entering.js';
import { waitForCount } from './timeline.js';

export * from './entering.js';

/** From any tab: links `email`, and ends on Home. */
export async function linkEmail(page, server, email) {
  await tap(page, 'tab-settings');
  await tap(page, 'link-email');
  await enterEmail(page, server, email);
  await tap(page, 'tab-home');
}

export async function openSharing(page) {
  await tap(page, 'tab-settings');
  await tap(page, 'open-sharing');
}

/** From any tab of a linked owner: makes a code, gives it, and ends on Home. */
export async function createInvite(page) {
  await openSharing(page);
  await tap(page, 'create-invite');
  const code = await byId(page, 'invite-value').textContent();
  await tap(page, 'back');
  await tap(page, 'tab-home');
  return code;
}

/**
 * Two phones on Home in one log: `mum` owns it as mum@example.com, and `dad` joined from onboarding
 * with no email. `mum` and `dad` are each phone's `openApp` options, and the rest the server's.
 */
export async function shareLog(t, { mum: mumOptions, dad: dadOptions, baby, ...options } = {}) {
  const server = await serve(t, options);
  const [mum, dad] = await Promise.all([
    openApp(t, server, mumOptions),
    openApp(t, server, dadOptions),
  ]);
  await onboard(mum, baby);
  await linkEmail(mum, server, 'mum@example.com');
  const code = await createInvite(mum);

  await tap(dad, 'have-code');
  await checkCode(dad, code);
  await byId(dad, 'join-confirm').waitFor();
  await tap(dad, 'who-dad');
  await tap(dad, 'join-confirm');
  await tap(dad, 'dismiss-joined');
  await tap(mum, 'dismiss-partner_joined');
  return { server, mum, dad };
}

/** From any tab of a parent with no partner: enters `code`, and asks for the preview. */
export async function previewFromSharing(page, code) {
  await openSharing(page);
  await tap(page, 'enter-code');
  await checkCode(page, code);
}

/** A new phone on Home, which has logged one entry of each of `types`. `baby` is `onboard`'s. */
export async function parentWith(t, server, types, { baby, ...options } = {}) {
  const page = await openApp(t, server, options);
  await onboard(page, baby);
  for (const type of types) await tap(page, `log-${type}`);
  await homeEntries(page, types.length);
  return page;
}

/** An owner who needs no browser: Mum, with Jiwoo's log, one feed just now and a live `code`. */
export async function ownerOverHttp(server, fields) {
  const at = new Date(server.now()).toISOString();
  const jiwoo = newBaby({ name: 'Jiwoo', birth_date: '2026-10-08', ...fields });
  const owner = await soloOwner(server, { baby: jiwoo });
  await ok(owner.push({ entries: entries(1, { started_at: at, updated_at: at }) }));
  return Object.assign(owner, await ok(owner.invite()));
}

/** Waits until Home lists exactly `count` entries, and gives their rows. */
export async function homeEntries(page, count) {
  await byId(page, 'log-feed').waitFor();
  const rows = inView(page.getByTestId(/^entry-[\da-f-]{36}$/));
  await waitForCount(rows, count);
  return rows.all();
}

/** Waits until the server holds `count` entries in the log of an `ownerOverHttp`, and gives them. */
export async function serverEntries(owner, count) {
  await until(async () => (await owner.pullEntries()).length === count);
  return owner.pullEntries();
}
