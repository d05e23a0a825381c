import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeEntries } from '../bench/records.js';
import { byId, tap } from './support/app.js';
import { joinFilledLog } from './support/seeded.js';
import { historyRows } from './support/timeline.js';

test('History keeps its place behind the editor, and draws no more rows there', async (t) => {
  const { page } = await joinFilledLog(t, { entries: makeEntries(300) });
  await tap(page, 'tab-history');
  await historyRows(page).first().hover();
  await page.mouse.wheel(0, 2000);
  const drawn = page.getByTestId(/^history-entry-/);
  await page.waitForTimeout(1000);
  const id = await drawn.evaluateAll(
    (rows) =>
      rows.find((row) => Math.abs(row.getBoundingClientRect().top - 400) < 100).dataset.testid,
  );
  const [place, count] = [await byId(page, id).boundingBox(), await drawn.count()];

  await tap(page, id);
  await byId(page, 'note').click();
  assert.equal(await drawn.count(), count);
  await tap(page, 'back');
  assert.deepEqual(await byId(page, id).boundingBox(), place);
});

test('the keyboard reaches nothing on a tab that is out of view', async (t) => {
  const { page } = await joinFilledLog(t, { entries: makeEntries(1) });
  await tap(page, 'tab-history');
  await byId(page, 'filter-all').focus();
  await page.getByTestId('log-feed').focus();
  assert.equal(await page.evaluate(() => document.activeElement.dataset.testid), 'filter-all');
});
