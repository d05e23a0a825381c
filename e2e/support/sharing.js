import { byId, onboard, openApp, serve, tap } from './app.js';

/** From the Email screen: asks for a code and types it. */
export async function enterEmail(page, server, email) {
  await byId(page, 'email-address').fill(email);
  await tap(page, 'email-send');
  await byId(page, 'email-code').waitFor();
  await byId(page, 'email-code').fill(server.codeFor(email));
}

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

/** From the Join screen: types `text`, and asks for the preview. */
export async function checkCode(page, text) {
  await byId(page, 'invite-code').fill(text);
  await tap(page, 'join-check');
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
