import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent, sees, seesNo, tap } from './support/app.js';
import { tapsOf } from './support/taps.js';
import { historyRows, homeRows, waitForCount } from './support/timeline.js';

const AFTERNOON = { time: '2027-01-06T16:00:00+09:00' };

async function add(page, type) {
  await tap(page, 'add-entry');
  await tap(page, `add-${type}`);
  await byId(page, 'note').waitFor();
}

/** Opens a time picker, which is a tap, and turns it, which is none. */
async function pick(page, testID, time) {
  await byId(page, testID).dispatchEvent('pointerup');
  await byId(page, testID).fill(time);
}

test('a daycare sheet of eight events takes 20 taps, while the baby sleeps', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for');
  const sheet = [
    ['bottle', '08:30'],
    ['wet', '09:00'],
    ['sleep', '09:30', '10:40'],
    ['solids', '11:30'],
    ['dirty', '12:10'],
    ['sleep', '12:45', '14:15'],
    ['bottle', '14:30'],
    ['wet', '15:00'],
  ];
  const taps = await tapsOf(page, async () => {
    await byId(page, 'log-feed').click({ delay: 800 });
    await tap(page, 'kind-bottle');
    await byId(page, 'amount').fill('120');
    for (const [at, [what, start, end]] of sheet.entries()) {
      if (at > 0) {
        await tap(page, `another-${what}`);
        const before = sheet[at - 1][1];
        await sees(
          byId(page, 'saved'),
          new RegExp(`${before.slice(0, 2) % 12 || 12}${before.slice(2)}`),
        );
        assert.equal(await byId(page, 'start-time').inputValue(), before);
      }
      await pick(page, 'start-time', start);
      if (end) await pick(page, 'end-time', end);
    }
    await tap(page, 'done');
  });

  assert.equal(taps, 20);
  await sees(page, 'Asleep for');
  await page.setViewportSize({ width: 390, height: 1400 });
  await tap(page, 'tab-history');
  for (const [title, time] of [
    ['Bottle 120 ml', '8:30 AM'],
    ['Wet', '9:00 AM'],
    ['Sleep 1 h 10 m', '9:30 AM'],
    ['Solids', '11:30 AM'],
    ['Dirty', '12:10 PM'],
    ['Sleep 1 h 30 m', '12:45 PM'],
    ['Bottle 120 ml', '2:30 PM'],
    ['Wet', '3:00 PM'],
  ]) {
    await sees(historyRows(page).filter({ hasText: time }), title);
  }
  await waitForCount(historyRows(page), 9);
});

test('"+" adds to the day in view, as does the next entry, and "Last feed" stays', async (t) => {
  const page = await newParent(t, { time: '2027-01-06T00:30:00+09:00' });
  await tap(page, 'log-feed');
  await tap(page, 'tab-history');
  await byId(page, 'history-date').fill('2026-12-21');
  await add(page, 'feed');
  await tap(page, 'kind-solids');
  await byId(page, 'food').fill('Pear');
  await byId(page, 'start-time').fill('23:40');
  await tap(page, 'another-solids');
  await sees(byId(page, 'saved'), /Dec.*11:40/);
  await byId(page, 'start-time').fill('00:15');
  assert.equal(await byId(page, 'start-date').inputValue(), '2026-12-21');
  await tap(page, 'recent-food-0');
  await tap(page, 'done');
  await waitForCount(historyRows(page).filter({ hasText: 'Pear' }), 2);
  await tap(page, 'tab-home');
  await sees(page, /Last feed (just now|\d m ago)/);
  await waitForCount(homeRows(page), 1);
});

test('a new entry can be discarded after a change, and undone after it is added', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'tab-history');
  await add(page, 'diaper');
  await tap(page, 'kind-wet');
  await tap(page, 'delete-entry');
  await tap(page, 'dialog-confirm');

  await add(page, 'diaper');
  await tap(page, 'kind-both');
  await tap(page, 'another-dirty');
  await tap(page, 'saved-undo');
  await seesNo(page, 'Added');
  await tap(page, 'done');
  await sees(historyRows(page), /^Dirty$/);
  await waitForCount(historyRows(page), 1);
  await tap(page, 'toast-undo');
  await waitForCount(historyRows(page), 0);
});

test('a new entry is stored by Done or by leaving after a change, and not otherwise', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'tab-history');
  await add(page, 'feed');
  await tap(page, 'back');
  await add(page, 'diaper');
  await tap(page, 'done');
  await sees(byId(page, 'toast'), /Added: Diaper · Today/);
  await add(page, 'other');
  await tap(page, 'kind-temperature');
  await byId(page, 'temperature-c').fill('38,2');
  await page.goBack();
  await sees(historyRows(page), '38.2 °C');
  await waitForCount(historyRows(page), 2);

  await add(page, 'feed');
  await byId(page, 'start-time').fill('17:00');
  await tap(page, 'done');
  await sees(byId(page, 'dialog'), 'This entry has not been added.');
  await tap(page, 'dialog-confirm');
  await tap(page, 'tab-settings');
  await tap(page, 'unit-f');
  await tap(page, 'tab-history');
  await sees(historyRows(page), '100.8 °F');
  await waitForCount(historyRows(page), 2);
});

test('a sleep says in place what it lacks, what it overlaps and what it would stop', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'tab-history');
  await add(page, 'sleep');
  await byId(page, 'end-time').fill('14:30');
  await sees(page, 'Set the start too');
  await seesNo(page, /Tomorrow|must be/);
  await byId(page, 'start-time').fill('13:15');
  await sees(page, 'Slept 1 h 15 m');
  await tap(page, 'done');

  await add(page, 'sleep');
  await byId(page, 'start-time').fill('15:00');
  await tap(page, 'done');
  await sees(historyRows(page), 'Asleep');

  await add(page, 'sleep');
  await tap(page, 'done');
  await sees(page, 'Another sleep is running, so this one needs an end time.');
  await byId(page, 'start-time').fill('14:00');
  await byId(page, 'end-time').fill('14:45');
  await sees(byId(page, 'sleep-clash'), /overlaps another sleep \(Today, 1:15 PM to 2:30 PM\)/);
  await byId(page, 'end-time').fill('15:10');
  await sees(byId(page, 'sleep-clash'), /stops the running sleep \(Today, 3:00 PM\)/);
  await tap(page, 'done');
  await sees(historyRows(page), 'Needs an end time');
});

test('a medicine is typed once, and then offered with a word that it was given', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'tab-history');
  await add(page, 'other');
  await tap(page, 'kind-medicine');
  await byId(page, 'medicine-name').fill('Tylenol');
  await byId(page, 'dose').fill('2.5 ml');
  await tap(page, 'start-earlier-120');
  await tap(page, 'done');

  await add(page, 'other');
  await tap(page, 'kind-medicine');
  await tap(page, 'recent-medicine-0');
  assert.equal(await byId(page, 'dose').inputValue(), '2.5 ml');
  await sees(byId(page, 'dose-caution'), /Already given: Tylenol.*2 h \d m ago/);
  await tap(page, 'done');
  await waitForCount(historyRows(page).filter({ hasText: 'Tylenol 2.5 ml' }), 2);
});
