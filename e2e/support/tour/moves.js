import { byId, tap } from '../app.js';
import { enterEmail } from '../sharing.js';

const TOAST_MS = 5000;

/** Taps `from`, and stops once `to` is in view. */
export async function* visit(page, name, from, to) {
  await tap(page, from);
  await byId(page, to).first().waitFor();
  yield name;
}

/** Stops at the dialog that `from` opens, and then answers it. */
export async function* dialog(page, name, from, answer = 'cancel') {
  yield* visit(page, `dialog-${name}`, from, 'dialog');
  await tap(page, `dialog-${answer}`);
}

export async function dropToast(page) {
  await page.clock.fastForward(TOAST_MS);
  await byId(page, 'toast').waitFor({ state: 'detached' });
}

/** Stops at the email screen's answer to `email`, which has `to` in it. */
export async function* signIn(page, name, server, email, to) {
  await enterEmail(page, server, email);
  await byId(page, to).waitFor();
  yield name;
}
