import { byId, onboard, sees, tap } from '../app.js';
import { historyRows, homeRows } from '../timeline.js';
import { dialog, dropToast, visit } from './moves.js';

/** A parent alone: onboarding, the empty tabs, an entry of each type, and Settings. */
export async function* firstDay({ page, typed, t, shows }) {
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
