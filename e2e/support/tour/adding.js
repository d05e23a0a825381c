import { byId, onboard, tap } from '../app.js';
import { historyRows } from '../timeline.js';
import { dialog, dropToast, visit } from './moves.js';

/** Adding what was forgotten: each kind's inputs, and all that the editor can say in place. */
export async function* adding({ page, typed, shows }) {
  async function add(type) {
    await tap(page, 'add-entry');
    await tap(page, `add-${type}`);
  }
  async function done() {
    await tap(page, 'done');
    await byId(page, 'add-entry').waitFor();
    await dropToast(page);
  }

  await onboard(page, { name: typed.baby });
  await tap(page, 'tab-history');
  yield* dialog(page, 'add-entry', 'add-entry');

  await add('feed');
  yield* visit(page, 'add-nursing', 'kind-breast_left', 'left-seconds');
  yield* visit(page, 'add-bottle', 'kind-bottle', 'milk-formula');
  await byId(page, 'amount').fill('120');
  yield* visit(page, 'add-another', 'another-solids', 'saved');
  await byId(page, 'food').fill(typed.baby);
  yield* dialog(page, 'second-entry', 'kind-bottle');
  yield* dialog(page, 'discard-entry', 'delete-entry');
  await tap(page, 'another-solids');
  await byId(page, 'recent-food-0').waitFor();
  yield 'add-solids-again';
  await tap(page, 'back');
  await byId(page, 'toast').waitFor();
  yield 'toast-added';
  await dropToast(page);

  await add('other');
  yield* visit(page, 'add-temperature', 'kind-temperature', 'temperature-c');
  yield* visit(page, 'add-pumping', 'kind-pump', 'left-ml');
  await tap(page, 'kind-medicine');
  await byId(page, 'medicine-name').fill(typed.baby);
  await byId(page, 'dose').fill('2.5 ml');
  await done();
  await add('other');
  await tap(page, 'kind-medicine');
  yield* visit(page, 'add-medicine-again', 'recent-medicine-0', 'dose-caution');
  await done();

  await historyRows(page).filter({ hasText: '2.5 ml' }).first().click();
  await byId(page, 'dose').fill('5 ml');
  await done();
  await historyRows(page)
    .filter({ hasText: /\s5\sml/ })
    .click();
  yield* visit(page, 'earlier-versions', 'earlier-versions', 'version-0');
  await done();

  await add('sleep');
  await tap(page, 'start-earlier-60');
  await done();
  await add('sleep');
  await tap(page, 'start-earlier-120');
  await shows('errors.needs_end_while_asleep');
  yield* dialog(page, 'not-added', 'done');
  yield* visit(page, 'add-sleep-clash', 'end-now', 'sleep-clash');
}
