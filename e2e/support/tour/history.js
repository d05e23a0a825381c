import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { baby, entry, measurement, ok, soloOwner } from '../../../backend/test/support/parents.js';
import { authorIdOf } from '../../../mobile/src/domain/authors.js';
import { byId, tap } from '../app.js';
import { checkCode } from '../sharing.js';
import { historyRows } from '../timeline.js';
import { START } from './family.js';
import { dropToast, visit } from './moves.js';

const ago = (ms) => toInstant(START - ms);

/** The same event by the owner and, two minutes later, by someone else. */
const twice = (since, typed, hers, theirs) => [
  entry({ started_at: ago(since), ...hers }),
  entry({
    started_at: ago(since - 2 * MINUTE_MS),
    recorded_by: authorIdOf(typed.longParent),
    ...hers,
    ...theirs,
  }),
];

/** Review's questions, a search and Recently deleted. */
export async function* puttingRight({ page, server, typed, shows }) {
  const owner = await soloOwner(server, { baby: baby({ name: typed.baby }) });
  const gone = { deleted: true, updated_at: ago(MINUTE_MS) };
  const medicine = {
    type: 'other',
    other_kind: 'medicine',
    medicine_name: typed.medicine,
    dose: '2.5 ml',
  };
  const nursing = {
    feed_kind: 'breast_right',
    left_seconds: 840,
    right_seconds: 720,
    amount_ml: 40,
  };
  const entries = [
    ...twice(HOUR_MS, typed, medicine, { dose: '5 ml' }),
    ...twice(2 * HOUR_MS, typed, nursing, { left_seconds: 600, amount_ml: 60, note: typed.note }),
    entry({ started_at: ago(3 * HOUR_MS), ...nursing, note: typed.note, ...gone }),
  ];
  await ok(owner.push({ entries, measurements: [measurement(gone)] }));
  await tap(page, 'have-code');
  await checkCode(page, (await ok(owner.invite())).code);
  await tap(page, 'join-confirm');
  await tap(page, 'dismiss-joined');

  yield* visit(page, 'history-in-doubt', 'tab-history', 'open-deleted');
  yield* visit(page, 'deleted', 'open-deleted', /^restore-/);
  for (const left of [1, 0]) {
    await byId(page, /^restore-/)
      .first()
      .click();
    await byId(page, /^restore-/)
      .nth(left)
      .waitFor({ state: 'detached' });
    await dropToast(page);
  }
  await shows('deleted.emptyTitle');
  yield 'deleted-empty';
  await tap(page, 'back');

  await tap(page, 'filter-other');
  await byId(page, 'review-mark').nth(1).waitFor({ state: 'detached' });
  yield* visit(page, 'review-dose', 'review-mark', 'combine');
  await tap(page, 'back');

  await tap(page, 'filter-feed');
  await shows('review.marks.logged');
  yield* visit(page, 'review-choices', 'review-mark', 'combine');
  for (const field of ['ended_at', 'amount_ml'])
    await tap(page, `choose-${field}-${entries[2].id}`);
  await byId(page, 'review-result').waitFor();
  yield 'review-result';
  await tap(page, 'combine');
  await byId(page, 'toast').waitFor();
  await dropToast(page);
  await historyRows(page).first().click();
  await byId(page, 'separate').waitFor();
  yield 'entry-combined';
  await tap(page, 'back');

  await byId(page, 'history-date').fill('2027-01-01');
  await byId(page, 'history-latest').waitFor();
  await tap(page, 'filter-other');
  yield* visit(page, 'history-one-kind-on-a-day', 'filter-medicine', /^history-entry-/);

  await tap(page, 'open-search');
  await byId(page, 'history-search').fill('12345');
  await shows('history.notFoundTitle');
  yield 'history-not-found';
}
