import { byId, tap } from './page.js';

/** From the Email screen: asks for a code and types it. */
export async function enterEmail(page, server, email) {
  await byId(page, 'email-address').fill(email);
  await tap(page, 'email-send');
  await byId(page, 'email-code').waitFor();
  await byId(page, 'email-code').fill(await server.codeFor(email));
}

/** From the Join screen: types `text`, and asks for the preview. */
export async function checkCode(page, text) {
  await byId(page, 'invite-code').fill(text);
  await tap(page, 'join-check');
}

/** From onboarding: signs in to the account's log, as on a new phone. */
export async function signInAs(page, server, email) {
  await tap(page, 'have-log');
  await enterEmail(page, server, email);
  await tap(page, 'who-holder');
}
