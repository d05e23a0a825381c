import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, toInstant } from '@baby-log/core';
import { entry, measurement } from '../backend/test/support/parents.js';
import { authorIdOf } from '../mobile/src/domain/authors.js';
import { huckleberry } from '../mobile/test/support/steps.js';
import { byId, sees, tap } from './support/app.js';
import { dose, joinDay } from './support/day.js';
import { pickFiles } from './support/importing.js';
import { joinFilledLog } from './support/seeded.js';
import { historyRows, homeRows, waitForCount } from './support/timeline.js';

const ago = (minutes) => toInstant(Date.now() - minutes * MINUTE_MS);

/** History, with an entry of Mum's and one that her mother logged two minutes later. */
async function loggedTwice(t, hers, theirs) {
  const entries = [
    entry({ started_at: ago(32), ...hers }),
    entry({ started_at: ago(30), recorded_by: authorIdOf('Gran'), ...theirs }),
  ];
  const { page } = await joinFilledLog(t, { entries });
  await tap(page, 'tab-history');
  await tap(page, 'review-mark');
  return page;
}

test('Combine asks which amount stays, shows the result first, and can be undone', async (t) => {
  const page = await loggedTwice(t, { feed_kind: 'bottle', amount_ml: 120 }, { amount_ml: 90 });
  await tap(page, 'combine');
  await sees(page, 'Choose one to combine them.');

  async function combine() {
    await page.getByRole('radio', { name: '90 ml' }).click();
    await sees(byId(page, 'review-result'), 'Bottle 90 ml');
    await tap(page, 'combine');
    await waitForCount(historyRows(page), 1);
  }
  await combine();
  await byId(page, 'toast-undo').dispatchEvent('click');
  await waitForCount(historyRows(page), 2);

  await tap(page, 'review-mark');
  await combine();
  await sees(byId(page, 'day-totals'), '90 ml');
  await historyRows(page).click();
  assert.equal(await byId(page, 'amount').inputValue(), '90');
  await tap(page, 'separate');
  await sees(historyRows(page), '120 ml');
});

test('of two doses Review asks whether they were given twice, and leans neither way', async (t) => {
  const tylenol = { type: 'other', other_kind: 'medicine', medicine_name: 'Tylenol' };
  const page = await loggedTwice(t, tylenol, tylenol);
  await sees(page, 'may have been given twice');
  const lookOf = (testID) =>
    byId(page, testID).evaluate((button) => {
      const { backgroundColor, borderColor, boxShadow } = getComputedStyle(button);
      return [backgroundColor, borderColor, boxShadow];
    });
  assert.deepEqual(await lookOf('combine'), await lookOf('keep-both'));
  await page.getByRole('button', { name: 'Given twice', exact: true }).click();
  await waitForCount(historyRows(page), 2);
  await byId(page, 'review-mark').waitFor({ state: 'detached' });
});

test('combining a dose on Home is not taken for a new one, and Undo only undoes Combine', async (t) => {
  const { page, owner } = await joinDay(t, [dose(6, 'Tylenol', '2.5 ml')]);
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine');
  // With the last id, so that the combined dose is this parent's.
  const id = 'ffffffff-ffff-4fff-8fff-ffffffffffff';
  await owner.pushEntries([{ ...dose(0.02, 'Tylenol', '2.5 ml'), id }]);
  await tap(page, 'review-mark');
  await tap(page, 'combine');
  await waitForCount(homeRows(page), 2);
  await tap(page, 'toast-undo');
  await waitForCount(homeRows(page), 3);
});

test("Recently deleted brings back the partner's entry and measurement", async (t) => {
  const gone = { deleted: true, updated_at: ago(5) };
  const feed = entry({ started_at: ago(60), amount_ml: 120, ...gone });
  const weight = measurement(gone);
  const undoneTap = entry({ undone: true, ...gone });
  const { page } = await joinFilledLog(t, { entries: [feed, undoneTap], measurements: [weight] });
  await tap(page, 'tab-history');
  await tap(page, 'open-deleted');
  await waitForCount(byId(page, /^restore-/), 2);
  for (const { id } of [feed, weight]) await tap(page, `restore-${id}`);
  await sees(page, 'Nothing to restore');
  await tap(page, 'back');
  await sees(historyRows(page), '120 ml');
  await tap(page, 'tab-growth');
  await byId(page, `measurement-${weight.id}`).waitFor();
});

test('a row that a later export has moved is reviewed, and Settings undoes either import', async (t) => {
  const { page } = await joinFilledLog(t, { entries: [] });
  async function importBottles(...bottles) {
    const rows = bottles.map(([minutes, ml]) => `Feed,${ago(minutes)},,,Formula,Bottle,${ml}ml`);
    await tap(page, 'tab-settings');
    await tap(page, 'import-open');
    await pickFiles(page, ...Object.entries(huckleberry(...rows)));
    await tap(page, 'import-confirm');
    await byId(page, 'notice-imported').waitFor();
  }
  await importBottles([60, 100], [600, 70]);
  await importBottles([40, 100], [200, 80]);
  await tap(page, 'follow-imported');
  await tap(page, 'keep-later');
  await tap(page, 'review-done');

  await tap(page, 'tab-settings');
  await waitForCount(byId(page, 'undo-import'), 2);
  await byId(page, 'undo-import').first().click();
  await sees(byId(page, 'dialog'), '1 record leaves this log');
  await sees(byId(page, 'dialog'), '1 record stays');
  await tap(page, 'dialog-confirm');
  await waitForCount(byId(page, 'undo-import'), 1);
  await tap(page, 'tab-history');
  await waitForCount(historyRows(page), 2);
});
