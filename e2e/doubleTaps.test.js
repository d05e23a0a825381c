import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOUNCE_MS } from '../mobile/src/domain/bounce.js';
import { byId, newParent, sees, tap } from './support/app.js';
import { homeRows, openEntry } from './support/timeline.js';

const START = Date.parse('2027-01-06T14:00:00+09:00');

/** Two touches on one spot. The clock stands still, so a busy machine cannot part them. */
async function doubleTap(page, testID) {
  await page.clock.runFor(BOUNCE_MS);
  const { x, y, width, height } = await byId(page, testID).boundingBox();
  for (let touch = 0; touch < 2; touch += 1) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(300);
    await page.clock.runFor(100);
  }
}

test('the second touch of a double tap does not press what the first put in its place', async (t) => {
  const page = await newParent(t, { time: START });
  await tap(page, 'log-sleep');
  await openEntry(page, 'Asleep');
  await byId(page, 'start-time').fill('13:00');
  await page.clock.pauseAt(START + 10 * 60_000);
  await doubleTap(page, 'end-now');
  await doubleTap(page, 'done');
  await page.clock.resume();
  await sees(homeRows(page), '1 h 10 m');
});

test('a double tap chooses a kind once, and steps an amount twice', async (t) => {
  const page = await newParent(t, { time: START });
  await tap(page, 'log-feed');
  await openEntry(page, 'Feed');
  await page.clock.pauseAt(START + 10 * 60_000);
  await doubleTap(page, 'kind-bottle');
  await doubleTap(page, 'amount-more');
  assert.equal(await byId(page, 'kind-bottle').getAttribute('aria-checked'), 'true');
  assert.equal(await byId(page, 'amount').inputValue(), '20');
});
