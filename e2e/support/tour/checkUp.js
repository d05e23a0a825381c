import { ok } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { checkCode } from '../sharing.js';
import { ownerOfFullLog } from './family.js';
import { dialog, visit } from './moves.js';

/** Before a check-up: Pattern, a due date, and a weight that both parents correct at once. */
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
  yield* dialog(page, 'changed-meanwhile', 'save-measurement');
}
