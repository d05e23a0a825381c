import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOUNCE_MS, DAY_MS, HOUR_MS, toInstant } from '@baby-log/core';
import { entry } from '../backend/test/support/parents.js';
import { makeEntries } from '../bench/records.js';
import { authorIdOf } from '../mobile/src/domain/authors.js';
import { until } from '../mobile/test/support/until.js';
import { byId, newParent, sees, setTextSize, tap } from './support/app.js';
import { joinFilledLog } from './support/seeded.js';
import { historyRows, homeRows, waitForCount } from './support/timeline.js';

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

/** Whether rows stand in the page, which is what a screen reader follows, from the top down. */
const isInOrder = (rows) =>
  rows.evaluateAll((all) => {
    const tops = all.map((row) => row.getBoundingClientRect().top);
    return tops.length > 3 && tops.every((top, at) => at === 0 || top > tops[at - 1]);
  });

test('a screen reader meets the rows in the order shown, after taps and after a scroll', async (t) => {
  const { page } = await joinFilledLog(t, { entries: makeEntries(300) });
  for (const type of ['feed', 'diaper', 'other', 'feed']) await tap(page, `log-${type}`);
  await until(() => isInOrder(homeRows(page)));

  await tap(page, 'tab-history');
  const first = await historyRows(page).first().getAttribute('data-testid');
  await historyRows(page).first().hover();
  await page.mouse.wheel(0, 1500);
  await byId(page, first).waitFor({ state: 'detached' });
  await until(() => isInOrder(historyRows(page)));
});

test('the date box names the day in view, and picking today goes back to it', async (t) => {
  const time = Date.parse('2027-01-06T12:00+09:00');
  const entries = Array.from({ length: 24 }, (_, at) =>
    entry({ started_at: toInstant(time - (at + 10) * HOUR_MS) }),
  );
  const { page } = await joinFilledLog(t, { entries, time });
  await tap(page, 'tab-history');
  const dateBox = byId(page, 'history-date');
  assert.equal(await dateBox.inputValue(), '2027-01-06');
  await historyRows(page).first().hover();
  await page.mouse.wheel(0, 600);
  await until(async () => (await dateBox.inputValue()) === '2027-01-05');

  await dateBox.fill('2027-01-06');
  await until(async () => (await byId(page, `history-entry-${entries[0].id}`).boundingBox()).y > 0);
  assert.equal(await dateBox.inputValue(), '2027-01-06');
});

test('at 320 px and 200% text, no date in the box breaks the title', async (t) => {
  const time = Date.parse('2027-12-06T12:00+09:00');
  const page = await newParent(t, { time, viewport: { width: 320, height: 568 } });
  await setTextSize(page, 200);
  await page.reload();
  await tap(page, 'tab-history');
  const title = page.getByRole('heading', { name: 'History' });
  const { height } = await title.boundingBox();
  for (const [date, words] of [
    ['2027-12-05', 'Yesterday'],
    ['2027-03-24', '24 Mar'],
    ['2026-03-25', '25 Mar 2026'],
  ]) {
    await byId(page, 'history-date').fill(date);
    await sees(page, words);
    assert.equal((await title.boundingBox()).height, height, date);
  }
});

test('History has totals, the time awake and who ended a sleep, and finds old words', async (t) => {
  const time = Date.parse('2027-01-06T20:00+09:00');
  const ago = (hours) => toInstant(time - hours * HOUR_MS);
  const entries = [
    entry({ type: 'sleep', started_at: ago(2), ended_at: ago(1), ended_by: authorIdOf('Gran') }),
    entry({ type: 'sleep', started_at: ago(5), ended_at: ago(3.75) }),
    ...['wet', 'dirty', 'both'].map((diaper_kind, at) =>
      entry({ type: 'diaper', diaper_kind, started_at: ago(6 + at) }),
    ),
    entry({
      type: 'other',
      other_kind: 'medicine',
      medicine_name: '타이레놀',
      started_at: toInstant(time - 40 * DAY_MS),
    }),
  ];
  const { page } = await joinFilledLog(t, { entries, time });
  await tap(page, 'tab-history');
  await sees(page, '3 diapers (1 wet, 1 dirty, 1 wet and dirty) · 2 h 15 m asleep');
  await sees(page, 'Awake 1 h 45 m');
  await sees(historyRows(page), 'ended by Gran');

  await tap(page, 'filter-sleep');
  await tap(page, 'open-search');
  await byId(page, 'history-search').fill('타이ㄹ');
  await sees(historyRows(page), '타이레놀');
  await waitForCount(historyRows(page), 1);
  await byId(page, 'history-search').fill('aspirin');
  await sees(page, 'Nothing found');
  // It is the button that opened the search, and so soon it would count as a bounce.
  await page.clock.fastForward(BOUNCE_MS);
  await tap(page, 'end-search');
  await waitForCount(historyRows(page), entries.length);
});
