import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOUNCE_MS } from '@baby-log/core';
import { until } from '../mobile/test/support/until.js';
import { byId, newParent, sees, serve, stopClock, tap } from './support/app.js';
import { openSharing, ownerOverHttp, parentWith } from './support/sharing.js';
import { homeRows, openEntry, waitForCount } from './support/timeline.js';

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

/** Presses `opener`, and 300 ms later the `answer` that it opened, wherever that lies. */
async function bounceOnto(page, press, opener, answer) {
  const centreOf = async (testID) => {
    const { x, y, width, height } = await byId(page, testID).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await byId(page, opener).click({ trial: true });
  await stopClock(page);
  await press(...(await centreOf(opener)));
  // A step's reply is handed on by timers, which a stopped clock must be told to run.
  await until(async () => {
    await page.clock.runFor(1);
    return (await byId(page, answer).count()) > 0;
  });
  await page.clock.runFor(300);
  await press(...(await centreOf(answer)));
  await page.clock.resume();
}

const PRESSES = {
  finger: (page) => (x, y) => page.touchscreen.tap(x, y),
  mouse: (page) => (x, y) => page.mouse.click(x, y),
};

for (const [pointer, pressOn] of Object.entries(PRESSES)) {
  test(`a double tap of a ${pointer} answers neither a dialog nor the next step`, async (t) => {
    const server = await serve(t);
    const { code } = await ownerOverHttp(server);
    const page = await parentWith(t, server, ['diaper'], { time: Date.now() });
    await openEntry(page, 'Diaper');
    await bounceOnto(page, pressOn(page), 'delete-entry', 'dialog-confirm');
    await tap(page, 'dialog-cancel');
    await tap(page, 'back');

    await openSharing(page);
    await tap(page, 'enter-code');
    await byId(page, 'invite-code').fill(code);
    await bounceOnto(page, pressOn(page), 'join-check', 'join-confirm');
    await tap(page, 'join-without');
    await waitForCount(homeRows(page).filter({ hasText: 'Feed' }), 1);
    assert.equal(await homeRows(page).count(), 1);
  });
}
