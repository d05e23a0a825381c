import { huckleberry } from '../../../mobile/test/support/steps.js';
import { byId, onboard, tap } from '../app.js';
import { pickFiles } from '../importing.js';
import { ownerOverHttp, previewFromSharing } from '../sharing.js';
import { dialog, dropToast, signIn, visit } from './moves.js';

/** A parent with records of their own: each merge question, and a log that is set aside. */
export async function* merging({ page, server, typed, shows }) {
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

  for (const time of ['10:00', '10:20']) {
    await tap(page, 'tab-settings');
    await tap(page, 'import-open');
    const row = `Feed,2026-12-02 ${time},,,Formula,Bottle,90ml,,"${typed.longParent}"`;
    await pickFiles(page, [typed.baby, huckleberry(row)['huckleberry.csv']]);
    await tap(page, 'import-confirm');
    await byId(page, 'notice-imported').waitFor();
  }
  yield* visit(page, 'review-moved', 'follow-imported', 'review-moved');
  await tap(page, 'keep-later');
  await tap(page, 'review-done');
  await dropToast(page);
  yield* visit(page, 'settings-steps', 'tab-settings', 'undo-import');
}
