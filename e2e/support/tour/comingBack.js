import { linked, ok } from '../../../backend/test/support/parents.js';
import { byId, onboard, tap } from '../app.js';
import { ownerOverHttp } from '../sharing.js';
import { dropToast, signIn, visit } from './moves.js';

/** Partners who sign in after their log has gone, and a phone whose account joins one elsewhere. */
export async function* comingBack({ page, server, typed, shows }) {
  const [removed, bereft] = [await linked(server), await linked(server)];
  const owner = await ownerOverHttp(server);
  await bereft.join(owner);
  await ok(owner.call('DELETE', '/account'));
  const other = await ownerOverHttp(server, { name: typed.baby });
  await removed.join(other);
  await ok(other.remove(removed));

  await tap(page, 'have-log');
  yield* signIn(page, 'dialog-log-was-deleted', server, bereft.email, 'dialog');
  await tap(page, 'dialog-cancel');
  yield* signIn(page, 'dialog-was-removed', server, removed.email, 'dialog');
  await tap(page, 'dialog-confirm');

  await onboard(page, { name: typed.baby, who: 'dad' });
  await tap(page, 'log-diaper');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
  await removed.join(other);
  yield* visit(page, 'question-moved', 'follow-question', 'join-confirm');
  await shows('merge.newFigures.entries.one');
}
