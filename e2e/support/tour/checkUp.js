import { ok } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { checkCode } from '../sharing.js';
import { ownerOfFullLog } from './family.js';
import { dialog, dropToast, visit } from './moves.js';

/** Before a check-up: Pattern, a due date, a height that both parents correct at once, and a sibling. */
export async function* checkUp({ page, server, typed }) {
  const owner = await ownerOfFullLog(server, typed);
  await tap(page, 'have-code');
  await checkCode(page, owner.code);
  for (const testID of ['join-confirm', 'dismiss-joined', 'tab-reports']) await tap(page, testID);
  yield* visit(page, 'reports-pattern', 'report-pattern', 'pattern-average');

  for (const testID of ['tab-settings', 'settings-profile']) await tap(page, testID);
  await byId(page, 'due-date').fill('2026-11-19');
  await tap(page, 'save-profile');
  yield* visit(page, 'growth-born-early', 'tab-growth', 'corrected-percentile-weight');

  const { measurements } = await ok(owner.pull());
  const { field_at, ...latest } = measurements.find(({ weight_kg }) => weight_kg === 5.8);
  await tap(page, `measurement-${latest.id}`);
  await byId(page, 'height').fill('60');
  const updated_at = new Date(server.now()).toISOString();
  await ok(owner.push({ measurements: [{ ...latest, height_cm: 61, updated_at }] }));
  yield* visit(page, 'measurement-versions', 'earlier-versions', 'version-0');
  yield* dialog(page, 'changed-meanwhile', 'save-measurement', 'keep-other');

  await tap(page, 'tab-settings');
  yield* visit(page, 'child-new', 'add-child', 'save-profile');
  for (const testID of ['back', 'settings-profile']) await tap(page, testID);
  await byId(page, 'baby-name').fill(typed.baby);
  await byId(page, 'birth-date').fill('2026-10-09');
  yield* dialog(page, 'another-child', 'save-profile', 'add-child');
  await byId(page, 'partner-behind').waitFor();
  await dropToast(page);
  yield 'settings-children';
  yield* visit(page, 'profile-sibling', 'settings-child-1', 'delete-child');
  yield* dialog(page, 'put-away', 'put-away-child');
  yield* dialog(page, 'delete-child', 'delete-child');
}
