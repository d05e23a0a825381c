import { HOUR_MS, toInstant } from '@baby-log/core';
import { baby, entry, ok, soloOwner } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { addSibling } from '../day.js';
import { checkCode } from '../sharing.js';
import { START } from './family.js';
import { dialog, dropToast, visit } from './moves.js';

/** Home with twins, and then with six children, of whom one was added twice. */
export async function* siblingsHome({ page, server, typed }) {
  const owner = await soloOwner(server, { baby: baby({ name: typed.baby }) });
  await tap(page, 'have-code');
  await checkCode(page, (await ok(owner.invite())).code);
  await tap(page, 'join-confirm');
  await tap(page, 'dismiss-joined');

  const logForTwin = await addSibling(owner, `${typed.baby} 2`);
  const started_at = toInstant(START - 11.5 * HOUR_MS);
  await owner.pushEntries([entry({ started_at })]);
  await logForTwin(entry({ started_at, type: 'sleep' }));
  await byId(page, 'child-1').waitFor();
  yield* visit(page, 'toast-twins', 'log-diaper', 'toast-also');
  await dropToast(page);

  for (const ending of [3, 4, 5, 5]) await addSibling(owner, `${typed.baby} ${ending}`);
  await byId(page, 'added-twice').waitFor();
  await page.context().setOffline(true);
  yield* visit(page, 'home-six-children', 'child-1', 'sync-line');
  yield* dialog(page, 'make-one-child', 'make-one-child');
}
