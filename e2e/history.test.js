import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BOUNCE_MS, DAY_MS, HOUR_MS, toInstant } from '@baby-log/core';
import { baby, entry, ok } from '../backend/test/support/parents.js';
import { makeEntries } from '../bench/records.js';
import { authorIdOf } from '../mobile/src/domain/authors.js';
import { until } from '../mobile/test/support/until.js';
import { byId, newParent, sees, setTextSize, tap } from './support/app.js';
import { joinFilledLog } from './support/seeded.js';
import { tapsOf } from './support/taps.js';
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
  await until(async () => (await byId(page, first).boundingBox()).y < 0);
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
  await until(
    async () => (await byId(page, `history-entry-${entries[0].id}`).boundingBox())?.y > 0,
  );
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

const NOON = Date.parse('2027-01-06T12:00+09:00');
const hoursBack = (hours) => toInstant(NOON - hours * HOUR_MS);

/** Twenty days of feeds and diapers, an hour and a half apart, and two baths. */
async function openLongHistory(t, options) {
  const entries = Array.from({ length: 320 }, (_, at) =>
    entry({ type: at % 2 ? 'feed' : 'diaper', started_at: hoursBack(1.5 * at) }),
  );
  const baths = [65, 161].map((hours) =>
    entry({ type: 'other', other_kind: 'bath', started_at: hoursBack(hours) }),
  );
  const log = { entries: [...entries, ...baths], time: NOON, now: () => NOON, ...options };
  return (await joinFilledLog(t, log)).page;
}

/** Waits until the heading of a day is the first thing in the list. */
async function startsWith(page, heading) {
  const links = await byId(page, 'history-latest').boundingBox();
  await until(async () => {
    const box = await page.getByRole('heading', { name: heading }).boundingBox();
    return Math.abs(box?.y - 16 - links.y - links.height) < 2;
  });
}

const dateIs = (page, date) =>
  until(async () => (await byId(page, 'history-date').inputValue()) === date);

test('"When was her last bath?" takes 3 taps, on the smallest phone too', async (t) => {
  const page = await openLongHistory(t, { viewport: { width: 360, height: 640 } });
  const taps = await tapsOf(page, async () => {
    for (const id of ['tab-history', 'filter-other']) await tap(page, id);
    const { x, width } = await byId(page, 'filter-bath').boundingBox();
    assert.ok(x + width <= 360, 'the chip is in view without a scroll');
    await tap(page, 'filter-bath');
  });
  assert.equal(taps, 3);
  await waitForCount(historyRows(page), 2);
  assert.match(await historyRows(page).first().getAttribute('aria-label'), /^Bath, 7:00 PM/);
  await sees(page, 'Sun 3 Jan');
  assert.ok((await byId(page, 'history-date').boundingBox()).y >= 12);
});

test('after a jump the later days are above, a filter keeps the day, and "+" adds to it', async (t) => {
  const page = await openLongHistory(t);
  await tap(page, 'tab-history');
  await byId(page, 'history-date').fill('2026-12-21');
  await page.getByRole('heading', { name: 'Mon 21 Dec' }).waitFor();
  // The end of the next day is drawn, out of sight.
  await until(async () => (await historyRows(page).first().boundingBox())?.y < 100);
  await startsWith(page, 'Mon 21 Dec');
  await dateIs(page, '2026-12-21');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -300);
  await dateIs(page, '2026-12-22');
  await tap(page, 'filter-feed');
  await historyRows(page).filter({ hasText: 'Diaper' }).first().waitFor({ state: 'detached' });
  await startsWith(page, 'Tue 22 Dec');

  await tap(page, 'add-entry');
  await tap(page, 'add-feed');
  assert.equal(await byId(page, 'start-date').inputValue(), '2026-12-22');
});

test('a day with no entries stays in the date box, so that "+" adds to it', async (t) => {
  const page = await openLongHistory(t);
  for (const id of ['tab-history', 'filter-other']) await tap(page, id);
  await byId(page, 'history-date').fill('2027-01-01');
  await waitForCount(historyRows(page), 2);
  await startsWith(page, 'Wed 30 Dec');
  await tap(page, 'add-entry');
  await tap(page, 'add-other');
  assert.equal(await byId(page, 'start-date').inputValue(), '2027-01-01');
});

test('a filter keeps the day that was scrolled to, and a link opens History on a day', async (t) => {
  const page = await openLongHistory(t);
  await tap(page, 'tab-history');
  await historyRows(page).first().hover();
  await page.mouse.wheel(0, 900);
  await dateIs(page, '2027-01-05');
  await tap(page, 'filter-diaper');
  await startsWith(page, 'Yesterday');
  await tap(page, 'tab-history');
  await byId(page, 'history-latest').waitFor({ state: 'detached' });
  await dateIs(page, '2027-01-06');

  await page.goto(`/history?day=${Date.parse(hoursBack(19 * 24))}`);
  await startsWith(page, 'Fri 18 Dec');
  await page.mouse.move(200, 400);
  await until(async () => {
    await page.mouse.wheel(0, -1500);
    return (await byId(page, 'history-date').inputValue()) === '2027-01-06';
  });
});

test('a swiped row stays open through a further drag, and a tap or another swipe closes it', async (t) => {
  const { page } = await joinFilledLog(t, { entries: makeEntries(5) });
  await tap(page, 'tab-history');
  const input = await page.context().newCDPSession(page);
  const [first, second] = [0, 1].map((at) => historyRows(page).nth(at));
  const restsAt = (row, x) => until(async () => Math.round((await row.boundingBox()).x) === x);
  async function drag(row, distance) {
    const y = (await row.boundingBox()).y + 20;
    const touch = (type, x) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y }] : [] });
    await touch('touchStart', 200);
    for (let step = 1; step <= 10; step += 1)
      await touch('touchMove', 200 + (step * distance) / 10);
    await touch('touchEnd');
  }

  await drag(first, -150);
  await restsAt(first, -128);
  await drag(first, -30);
  await restsAt(first, -128);
  await drag(second, -150);
  await restsAt(second, -128);
  await restsAt(first, 16);
  assert.equal(await byId(page, 'swipe-delete').count(), 1);

  await second.click({ position: { x: 250, y: 20 } });
  await byId(page, 'swipe-delete').waitFor({ state: 'detached' });
  await first.click();
  await byId(page, 'note').waitFor();
});

test('History follows the child on screen and names them, and Recently deleted names each', async (t) => {
  const seou = baby({ id: randomUUID(), name: 'Seo-u' });
  const gone = { deleted: true, updated_at: hoursBack(1), started_at: hoursBack(2) };
  const { page, owner } = await joinFilledLog(t, {
    entries: [entry({ type: 'diaper', diaper_kind: 'wet', started_at: hoursBack(1) }), entry(gone)],
    time: NOON,
    now: () => NOON,
  });
  await ok(
    owner.push({
      children: true,
      babies: [seou],
      entries: [
        entry({ baby_id: seou.id, type: 'diaper', diaper_kind: 'dirty', started_at: hoursBack(1) }),
        entry({ baby_id: seou.id, ...gone }),
      ],
    }),
  );

  for (const [chip, name, title] of [
    ['child-0', owner.baby.name, 'Wet'],
    ['child-1', 'Seo-u', 'Dirty'],
  ]) {
    for (const id of ['tab-home', chip, 'tab-history']) await tap(page, id);
    await sees(byId(page, 'subtitle'), name);
    await sees(historyRows(page), title);
    await waitForCount(historyRows(page), 1);
  }
  await tap(page, 'open-deleted');
  for (const name of [owner.baby.name, 'Seo-u']) await sees(byId(page, /^deleted-/), name);
});

/** Runs in the page. Gives each line of an element as it is seen: a dot that is cut off is not. */
function linesOf(element) {
  const lines = new Map();
  const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    for (let at = 0; at < node.length; at += 1) {
      const range = new Range();
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      const { top, right } = range.getBoundingClientRect();
      const line = Math.round(top);
      if (right > element.getBoundingClientRect().left)
        lines.set(line, (lines.get(line) ?? '') + node.data[at]);
    }
  }
  return [...lines.values()].map((line) => line.replace(/\s+/g, ' ').trim());
}

test('on a narrow phone no line begins or ends with a dot or parts a quantity, and times line up', async (t) => {
  const sides = { feed_kind: 'breast_right', left_seconds: 4440, right_seconds: 4320 };
  const entries = [
    entry({ ...sides, amount_ml: 120, started_at: hoursBack(3) }),
    entry({ type: 'diaper', diaper_kind: 'both', started_at: hoursBack(4) }),
    entry({ type: 'sleep', started_at: hoursBack(6), ended_at: hoursBack(5) }),
  ];
  const viewport = { width: 320, height: 700 };
  const { page } = await joinFilledLog(t, { entries, time: NOON, now: () => NOON, viewport });
  await tap(page, 'tab-history');
  await waitForCount(historyRows(page), 3);
  await page.evaluate(() => document.fonts.ready);

  const wrapped = [byId(page, 'day-totals'), historyRows(page).getByText('Left 1 h 14 m')];
  for (const text of wrapped) {
    const lines = await text.evaluate(linesOf);
    assert.ok(lines.length > 1);
    for (const line of lines) assert.doesNotMatch(line, /^·|·$|\d$/);
  }
  for (const row of await historyRows(page).all()) {
    const [time, badge] = [row.getByText(/^\d+:00\sAM$/), row.getByRole('img')];
    const [a, b] = [await time.boundingBox(), await badge.boundingBox()];
    assert.ok(Math.abs(a.y + a.height / 2 - (b.y + b.height / 2)) < 1);
  }
});
