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

test('five events forgotten during an outing take 20 taps, while the baby sleeps', async (t) => {
  const page = await newParent(t, AFTERNOON);
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for');
  const events = [
    ['feed', () => tap(page, 'kind-bottle'), () => tap(page, 'start-earlier-120')],
    ['diaper', () => tap(page, 'kind-wet'), () => pick(page, 'start-time', '14:10')],
    ['sleep', () => pick(page, 'start-time', '14:15'), () => pick(page, 'end-time', '14:55')],
    ['feed', () => tap(page, 'kind-breast_left'), () => tap(page, 'start-earlier-60')],
    ['diaper', () => tap(page, 'kind-dirty'), () => tap(page, 'start-earlier-30')],
  ];
  const taps = await tapsOf(page, async () => {
    for (const [type, ...steps] of events) {
      await byId(page, `log-${type}`).click({ delay: 800 });
      for (const step of steps) await step();
      await tap(page, 'done');
    }
  });

  assert.equal(taps, 20);
  await waitForCount(homeRows(page), 6);
  const rows = await homeRows(page).allTextContents();
  [/Asleep/, /Dirty/, /Left/, /2:15 PM.*40 m/, /2:10 PM.*Wet/, /Bottle/].forEach((words, at) =>
    assert.match(rows[at], words),
  );
  await sees(page, /Last feed 1 h \d m ago/);
  await sees(page, 'Asleep for');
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
  await waitForCount(historyRows(page).filter({ hasText: /Tylenol.*2\.5 ml/ }), 2);
});
