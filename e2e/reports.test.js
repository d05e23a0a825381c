import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entry, ok } from '../backend/test/support/parents.js';
import { byId, newParent, sees, tap } from './support/app.js';
import { joinFilledLog } from './support/seeded.js';

const inSeoul = (time) => `2027-01-${time}:00+09:00`;
const feed = (time, amount_ml) => entry({ started_at: inSeoul(time), amount_ml });
const shows = (page, figure, text) =>
  sees(byId(page, `report-${figure}`), new RegExp(`^${text.replaceAll(' ', '\\s')}$`));
const hasBar = (page, figure, name) =>
  byId(page, `report-${figure}`).getByRole('img', { name, exact: true }).waitFor();

/** Starts a sleep with a tap, and then gives it its times in the editor. */
async function logSleep(page, start, end) {
  await page.clock.fastForward('01:00');
  await tap(page, 'log-sleep');
  await tap(page, 'toast-edit');
  await byId(page, 'start-date').fill(`2027-01-${start.slice(0, 2)}`);
  await byId(page, 'start-time').fill(start.slice(3));
  await byId(page, 'end-time').fill(end);
  await tap(page, 'back');
  await sees(byId(page, 'log-sleep'), 'Awake');
}

test('acceptance 9: a night’s sleep is split between its days, and is whole as the longest', async (t) => {
  const page = await newParent(t, { time: inSeoul('06T09:00') });
  await logSleep(page, '05T21:00', '03:00');
  await logSleep(page, '06T04:00', '06:00');

  await tap(page, 'tab-reports');
  await shows(page, 'sleepMs', '5 h 0 m');
  await shows(page, 'longestSleepMs', '6 h 0 m');
  await shows(page, 'longestSleepMs', 'With 3 h 0 m before midnight');
  assert.equal(await byId(page, 'report-later').isDisabled(), true);

  await tap(page, 'report-earlier');
  await sees(byId(page, 'report-period'), 'Yesterday');
  await shows(page, 'sleepMs', '3 h 0 m');
  await shows(page, 'longestSleepMs', '–');
  await shows(page, 'longestSleepMs', 'No sleep ended on this day');
  assert.equal(await byId(page, 'report-earlier').isDisabled(), true);

  await tap(page, 'report-later');
  await tap(page, 'report-week');
  await shows(page, 'sleepMs', '4 h 0 m');
  await sees(byId(page, 'report-averages'), 'Averages over 2 days, with today so far');
  await shows(page, 'sleepMs', '5.0');
  await hasBar(page, 'longestSleepMs', '5 Jan: no sleep ended');
  await hasBar(page, 'sleepMs', '4 Jan: before the first entry');
  await hasBar(page, 'sleepMs', '5 Jan: 3 h 0 m');
  await hasBar(page, 'sleepMs', '6 Jan: 5 h 0 m so far');
});

test('an open report follows a running sleep, and turns to the new day at midnight', async (t) => {
  const page = await newParent(t, { time: inSeoul('05T23:00') });
  await tap(page, 'tab-reports');
  await sees(page, 'Nothing to report yet');
  await tap(page, 'tab-home');
  await tap(page, 'log-sleep');
  await tap(page, 'tab-reports');
  await shows(page, 'sleepMs', '\\d m');

  await page.clock.setSystemTime(new Date(inSeoul('06T02:10')));
  await shows(page, 'sleepMs', '2 h 10 m');
  await shows(page, 'longestSleepMs', 'So far: still asleep');
  await sees(byId(page, 'report-period'), 'Today');
});

test('Reports jumps to a date, stops at the first entry, and opens on today', async (t) => {
  const entries = [feed('03T12:00', 210), feed('05T12:00', 90)];
  const { page } = await joinFilledLog(t, { time: inSeoul('09T12:00'), entries });
  const isOn = (text) => sees(byId(page, 'report-period'), text);
  await tap(page, 'tab-reports');
  await byId(page, 'report-date').fill('2027-01-05');
  await shows(page, 'volumeMl', '90 ml');

  // Each tap is drawn, but the database has no turn to answer between them.
  await byId(page, 'report-earlier').evaluate(async (arrow) => {
    for (let taps = 0; taps < 6; taps += 1) await arrow.click();
  });
  await isOn('Sun 3 Jan');
  await shows(page, 'volumeMl', '210 ml');
  await tap(page, 'report-later');
  await isOn('Mon 4 Jan');

  await tap(page, 'tab-home');
  await tap(page, 'tab-reports');
  await isOn('Today so far');
  await tap(page, 'report-earlier');
  await isOn('Yesterday');
  await page.clock.setSystemTime(new Date(inSeoul('12T09:00')));
  await isOn('Today so far');
  await tap(page, 'report-earlier');
  await tap(page, 'report-week');
  await isOn('6 Jan – 12 Jan');
});

test('feed figures take in the partner’s feeds at once, in this phone’s unit and language', async (t) => {
  const entries = [feed('01T12:00', 210), feed('09T03:00', 120), feed('09T09:00', null)];
  const { page, owner } = await joinFilledLog(t, {
    time: inSeoul('09T12:00'),
    locale: 'ko-KR',
    entries,
  });
  await tap(page, 'tab-reports');
  await shows(page, 'volumeMl', '120 ml');
  await shows(page, 'volumeMl', '양을 적지 않은 수유 1회 제외');
  await shows(page, 'nightFeeds', '1회');

  await ok(owner.push({ entries: [feed('09T06:59', 118.294)] }));
  await shows(page, 'volumeMl', '238 ml');
  await shows(page, 'nightFeeds', '2회');

  await tap(page, 'tab-settings');
  await tap(page, 'unit-floz');
  await tap(page, 'tab-reports');
  await shows(page, 'volumeMl', '8.1 fl oz');

  await tap(page, 'report-week');
  await sees(byId(page, 'report-averages'), '하루 평균 (7일 기준, 오늘은 지금까지)');
  await tap(page, 'report-earlier');
  await sees(byId(page, 'report-period'), '12월 27일 ~ 1월 2일');
  await hasBar(page, 'volumeMl', '1월 1일: 7.1 fl oz');
});

test('Pattern gives the full days’ average, opens a day in History, and is shared as text', async (t) => {
  const night = (from, to) =>
    entry({ type: 'sleep', started_at: inSeoul(from), ended_at: inSeoul(to) });
  const entries = [
    ...[
      night('05T20:00', '06T06:00'),
      night('06T20:00', '07T07:00'),
      night('07T20:00', '08T06:00'),
    ],
    ...[feed('06T12:00', 100), feed('07T12:00', 200), feed('08T09:00', 30)],
  ];
  const { page } = await joinFilledLog(t, {
    time: inSeoul('08T12:00'),
    permissions: ['clipboard-read', 'clipboard-write'],
    entries,
  });
  await tap(page, 'tab-reports');
  await tap(page, 'report-week');
  await shows(page, 'sleepMs', '7 h 45 m');
  await shows(page, 'sleepMs', 'Full days only: 10 h 30 m');
  await tap(page, 'report-pattern');
  await sees(byId(page, 'pattern-average'), /^10\sh\s30\sm$/);
  await sees(byId(page, 'pattern-average'), /^150$/);

  await tap(page, 'share-pattern');
  await sees(page, 'Copied.');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  assert.match(text, /^Thu 7 Jan: feeds 1, volume 200 ml, sleep 11 h 0 m$/m);

  await byId(page, 'pattern-chart')
    .getByRole('img', { name: /^Wed 6 Jan: Asleep/ })
    .click();
  assert.equal(await byId(page, 'history-date').inputValue(), '2027-01-06');
  await tap(page, 'tab-reports');
  await tap(page, 'pattern-day-2027-01-07');
  await sees(byId(page, 'day-totals').first(), /200\sml/);
});
