import { toInstant } from '@baby-log/core';
import { baby, entry, ok } from '../../../backend/test/support/parents.js';
import { byId, tap } from '../app.js';
import { ownerOverHttp, signInAs } from '../sharing.js';
import { historyRows } from '../timeline.js';
import { START } from './family.js';
import { dialog, dropToast, visit } from './moves.js';

/** A nursing on both sides, moved across midnight while another phone changes it. */
async function* editingTogether({ page, server, shows }, owner) {
  const started_at = toInstant('2027-01-04T23:50:00+09:00');
  const sides = { feed_kind: 'breast_right', left_seconds: 840, right_seconds: 720 };
  const feed = entry({ ...sides, started_at, updated_at: started_at });
  const change = (values, ms) =>
    owner.pushEntries([{ ...feed, ...values, updated_at: toInstant(START + ms) }]);
  await owner.pushEntries([feed]);
  await signInAs(page, server, owner.email);
  await byId(page, 'log-feed').waitFor();
  await tap(page, 'tab-history');
  await tap(page, `history-entry-${feed.id}`);
  await byId(page, 'start-time').fill('00:10');
  await byId(page, 'amount').fill('40');
  await change({ amount_ml: 60 }, 1);
  await shows('entry.useTheirs');
  yield 'edit-meanwhile';
  await tap(page, 'use-theirs');
  await byId(page, 'meanwhile').waitFor({ state: 'detached' });
  await byId(page, 'left-seconds').fill('10');
  await change({ feed_kind: 'solids', left_seconds: null, right_seconds: null }, 2);
  await byId(page, 'meanwhile').waitFor();
  yield 'edit-second';
  await tap(page, 'done');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
}

/** Adding what was forgotten: each kind's inputs, and all that the editor can say in place. */
export async function* adding(phone) {
  const { page, server, typed, shows } = phone;
  const owner = await ownerOverHttp(server, { name: typed.baby });
  async function add(type) {
    await tap(page, 'add-entry');
    await tap(page, `add-${type}`);
  }
  async function done() {
    await tap(page, 'done');
    await byId(page, 'add-entry').waitFor();
    await dropToast(page);
  }

  yield* editingTogether(phone, owner);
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

  await ok(owner.push({ children: true, babies: [baby({ name: typed.longBaby })] }));
  await tap(page, 'for-child-1');
  await byId(page, 'sleep-clash').waitFor({ state: 'detached' });
  yield 'add-for-sibling';
}
