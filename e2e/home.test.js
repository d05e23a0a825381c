import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant } from '@baby-log/core';
import { until } from '../mobile/test/support/until.js';
import { byId, newParent, sees, seesNo, tap } from './support/app.js';
import { dose, joinDay, logged, NOON } from './support/day.js';
import { shareLog } from './support/sharing.js';
import { exposeDatabase, runSql } from './support/storage.js';
import { homeRows, waitForCount } from './support/timeline.js';

const bottomOf = ({ y, height }) => y + height;
const boxesOf = (page, ...testIDs) =>
  Promise.all(testIDs.map((id) => byId(page, id).boundingBox()));
const gone = (page, testID) => byId(page, testID).waitFor({ state: 'detached' });

test('the partner sees a nursing timer live, after a restart too, and can end it', async (t) => {
  const { mum, dad } = await shareLog(t);
  await tap(mum, 'log-feed');
  await tap(mum, 'toast-breast_left');
  await sees(byId(dad, 'nursing-timer'), /^Left$/);
  await tap(mum, 'nursing-switch');
  await sees(byId(dad, 'nursing-timer'), /^Right$/);
  await dad.reload();
  await tap(dad, 'nursing-done');
  await gone(mum, 'nursing-timer');
  await sees(byId(mum, 'log-feed'), /^Next: /);
});

test('an ignored timer asks "Still nursing?", and Settings turns the timer off', async (t) => {
  const page = await newParent(t, { time: NOON });
  await tap(page, 'log-feed');
  await tap(page, 'toast-breast_left');
  await byId(page, 'nursing-timer').waitFor();
  await page.clock.fastForward('01:02:00');
  await sees(homeRows(page), /^Left breast$/);
  await tap(page, 'nursing-still');
  await sees(byId(page, 'nursing-timer'), /^1 h [23] m$/);
  await tap(page, 'toast-undo');
  await tap(page, 'nursing-length');
  await byId(page, 'left-seconds').fill('18');
  await tap(page, 'done');
  await sees(homeRows(page), 'Nursing 18 m');
  assert.equal(await byId(page, 'still-nursing').count(), 0);

  await tap(page, 'tab-settings');
  await tap(page, 'nursing-timer-setting');
  await tap(page, 'tab-home');
  await tap(page, 'log-feed');
  await tap(page, 'toast-breast_right');
  await sees(byId(page, 'log-feed'), 'Next: left');
  assert.equal(await byId(page, 'nursing-timer').count(), 0);
});

test('a dose in the rhythm of its course names the last one quietly, and chips that do not fit say so', async (t) => {
  const course = [6, 16, 22, 28].map((hours) => dose(hours, 'Amoxicillin', '4 ml'));
  const { page } = await joinDay(t, course);
  await sees(byId(page, 'last-dose'), '1 today');
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine-0');
  await sees(byId(page, 'toast'), /^Last dose: Amoxicillin 4 ml · 6 h [01] m ago · Mum$/);
  assert.equal(await byId(page, 'toast-caution').count(), 0);
  const [first] = await boxesOf(page, 'toast-medicine-0');
  await tap(page, 'toast-more');
  await until(async () => (await boxesOf(page, 'toast-medicine-0'))[0].x < first.x - 100);
});

test('on a fever night offline, Home says that doses may be missing, and then points out the two that met', async (t) => {
  const fever = logged(1, { type: 'other', other_kind: 'temperature', temperature_c: 39 });
  const { page, owner } = await joinDay(t, [fever]);
  await sees(byId(page, 'log-other'), '39 °C');
  await page.context().setOffline(true);
  await sees(byId(page, 'summary-card'), 'Mum’s latest doses may be missing');
  await owner.pushEntries([dose(0.5, '타이레놀 시럽', '2.5 ml')]);
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine');
  await tap(page, 'toast-edit');
  await byId(page, 'medicine-name').fill('타이레놀');
  await tap(page, 'done');
  await page.context().setOffline(false);
  await sees(byId(page, 'repeated-dose'), /^타이레놀 given twice, 3[01] m apart$/);
  await tap(page, 'repeated-dose');
  await sees(page, 'Doses in the last 24 h');
  await tap(page, 'back');
  await byId(page, 'last-dose').first().waitFor();
  await gone(page, 'repeated-dose');
});

test('a second dose is pointed out at once, with Undo, from a chip and from the editor', async (t) => {
  const { page } = await joinDay(t, [dose(2, 'Tylenol', '2.5 ml')]);
  const warning = /Already given: Tylenol 2\.5 ml · 2 h [01] m ago · Mum/;
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine-0');
  await sees(byId(page, 'toast'), 'Tylenol logged');
  await sees(byId(page, 'toast'), warning);
  await sees(byId(page, 'last-dose'), '2 today');
  await tap(page, 'toast-undo');
  await waitForCount(homeRows(page), 1);

  await page.context().setOffline(true);
  await sees(byId(page, 'summary-card'), 'Mum’s latest doses may be missing');
  await byId(page, 'log-other').click({ delay: 700 });
  await tap(page, 'kind-medicine');
  await byId(page, 'medicine-name').waitFor();
  assert.equal(await byId(page, 'dose-caution').count(), 0);
  await byId(page, 'medicine-name').fill('tylenol');
  await sees(byId(page, 'dose-caution'), warning);
  await tap(page, 'done');
  await sees(byId(page, 'toast'), warning);
  await sees(byId(page, 'toast'), 'Mum’s latest doses may be missing');
  await tap(page, 'toast-undo');
  await waitForCount(homeRows(page), 1);
});

test('lifting the finger after a long press presses nothing in the editor that it opened', async (t) => {
  const page = await newParent(t);
  const { x, y, height } = await byId(page, 'log-feed').boundingBox();
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 60, y: y + height / 2 }]);
  await byId(page, 'note').waitFor();
  await touch('touchEnd', []);
  await tap(page, 'back');
  await tap(page, 'log-diaper');
  await sees(homeRows(page), 'Diaper');
  assert.equal(await homeRows(page).count(), 1);
});

test('the toast names what was logged, in Korean too', async (t) => {
  const page = await newParent(t, { locale: 'ko-KR' });
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine');
  await sees(byId(page, 'toast'), '투약 기록을 남겼어요');
  await tap(page, 'toast-bath');
  await sees(byId(page, 'toast'), '목욕 기록을 남겼어요');
});

test('a feed during a sleep offers to end it, and after two Home asks', async (t) => {
  const { page } = await joinDay(t, [logged(5, { type: 'sleep' }), logged(3, { type: 'diaper' })]);
  await sees(byId(page, 'log-sleep'), /^Asleep 5 h/);
  assert.equal(await byId(page, 'still-asleep').count(), 0);
  await tap(page, 'log-feed');
  await tap(page, 'toast-end-sleep');
  await sees(byId(page, 'toast'), /Sleep ended, 5 h [01] m/);
  await tap(page, 'toast-undo');

  await sees(byId(page, 'still-asleep'), 'Woke at 9:00 AM');
  await tap(page, 'woke');
  await sees(byId(page, 'toast'), 'Sleep ended, 2 h 0 m');
  await tap(page, 'toast-undo');
  await tap(page, 'slept-through');
  await gone(page, 'still-asleep');
  await sees(page, 'Asleep for');
});

test('a tap on Sleep as an old ending arrives starts a new sleep', async (t) => {
  const sleep = logged(6, { type: 'sleep' });
  const { page, owner } = await joinDay(t, [sleep]);
  await sees(page, 'Asleep for 6 h');
  await page.clock.pauseAt(NOON + 5 * 60_000);
  const ending = { ended_at: logged(4).started_at, ended_by: owner.user_id };
  await owner.pushEntries([{ ...sleep, ...ending, updated_at: toInstant(NOON) }]);
  await seesNo(page, 'Asleep for');
  await byId(page, 'log-sleep').dispatchEvent('click');
  await page.clock.resume();
  await sees(page, 'Asleep for 0 m');
});

test('with everything showing the buttons have not moved, and the newest entry is in view', async (t) => {
  const viewport = { width: 360, height: 640 };
  const { page, owner, passHours } = await joinDay(t, [logged(1)], { viewport });
  const [before] = await boxesOf(page, 'log-other');
  await passHours(4);
  await owner.pushEntries([
    logged(-1, { feed_kind: 'bottle', amount_ml: 80 }),
    logged(-1.1, { type: 'diaper' }),
    logged(-1.2, { type: 'sleep' }, 2),
    dose(-3.5, 'Tylenol', '2.5 ml'),
    dose(-3.6, 'Amoxicillin', '4 ml'),
  ]);
  await byId(page, 'handover').waitFor();
  await page.context().setOffline(true);
  await byId(page, 'doses-doubt').waitFor();
  await tap(page, 'log-feed');
  await tap(page, 'toast-breast_left');
  await byId(page, 'nursing-timer').waitFor();
  const [after, ad] = await boxesOf(page, 'log-other', 'ad-slot');
  assert.deepEqual(after, before);
  await until(async () => bottomOf(await homeRows(page).first().boundingBox()) <= ad.y);

  await page.context().setOffline(false);
  await page.reload();
  await tap(page, 'summary-card');
  await tap(page, 'dismiss-handover');
  await byId(page, 'last-dose').first().waitFor();
  await gone(page, 'handover');
  await page.reload();
  await byId(page, 'last-dose').first().waitFor();
  assert.equal(await byId(page, 'handover').count(), 0);
});

test('if the first read fails the buttons still log, and the log can be read again', async (t) => {
  const page = await newParent(t);
  await exposeDatabase(page);
  await page.reload();
  await byId(page, 'log-feed').waitFor();
  // Home's read names this index, and no write needs it. DROP would wait for the app's open reads.
  await runSql(
    page,
    "PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE name = 'entries_open_sleeps'",
  );
  await page.reload();
  await sees(byId(page, 'status-strip'), 'The log could not be read');
  await tap(page, 'log-feed');
  await sees(byId(page, 'toast'), 'Feed logged');

  await runSql(page, 'CREATE INDEX entries_open_sleeps ON entries (log_id, started_at)');
  await tap(page, 'read-again');
  await waitForCount(homeRows(page), 1);
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} px a tap scrolls back to the top, and its toast is clear of the buttons and the ad`, async (t) => {
    const diapers = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((hours) => logged(hours, { type: 'diaper' }));
    const { page } = await joinDay(t, diapers, { viewport });
    const topOfList = async () => (await homeRows(page).first().boundingBox()).y;
    const unscrolled = await topOfList();
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 60);
    await until(async () => Math.round(unscrolled - (await topOfList())) >= 60);
    await tap(page, 'log-feed');
    await byId(page, 'toast-solids').hover();
    const [strip, button, toast, ad] = await boxesOf(
      page,
      'status-strip',
      'log-other',
      'toast',
      'ad-slot',
    );
    assert.ok(strip.y > 48 && bottomOf(button) <= toast.y && bottomOf(toast) <= ad.y);
    const row = await homeRows(page).filter({ hasText: 'Feed' }).boundingBox();
    assert.ok(row.y >= bottomOf(button));
    // The smallest phone has room for the buttons and the toast, but not for a row between them.
    if (viewport.height >= 640) assert.ok(bottomOf(row) <= toast.y);
  });
}
