// Takes the README's pictures of the running app, on a made-up log, into docs/images.
import './build.js';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { entry, measurement, ok, soloOwner, baby } from '../backend/test/support/parents.js';
import { startServer } from '../backend/test/support/server.js';
import { launchBrowser, PHONE } from '../e2e/support/browser.js';
import { checkCode } from '../e2e/support/entering.js';
import { byId, tap } from '../e2e/support/page.js';
import { ROOT } from './shell.js';

const MIDNIGHT = Date.parse('2027-01-06T00:00:00+09:00');
const NOW = Date.parse('2027-01-06T19:05:00+09:00');
const SETTLE_MS = 600;
const GROWTH = [
  ['2026-10-08', 3.2, 49.4, 34],
  ['2026-11-07', 4.1, 53.6, 36.4],
  ['2026-12-08', 5.1, 57.2, 38.3],
  ['2027-01-06', 5.8, 59.9, 39.5],
];
const PICTURES = [
  { file: 'english.png', name: 'Jiwoo', locale: 'en-GB', colorScheme: 'dark' },
  { file: 'korean.png', name: '지우', locale: 'ko-KR', colorScheme: 'light' },
];

/** Each screen, as the taps that lead to it from the one before. */
const SCREENS = [['log-feed'], ['tab-history'], ['tab-reports', 'report-pattern'], ['tab-growth']];

const nursing = { feed_kind: 'breast_right', left_seconds: 480, right_seconds: 420 };
const bottle = { feed_kind: 'bottle', milk: 'formula', amount_ml: 150 };
const diaper = (diaper_kind) => ({ type: 'diaper', diaper_kind });

/** An ordinary day, as `[hour, minutes long, fields]`. */
const DAY = [
  ...[
    [3.2, 220],
    [8.8, 70],
    [12, 100],
    [15.8, 45],
    [19.8, 390],
  ].map((span) => [...span, { type: 'sleep' }]),
  ...[2.7, 7.2, 13.9].map((hour) => [hour, 15, nursing]),
  ...[10.5, 16.9, 19.2].map((hour) => [hour, 0, bottle]),
  ...[2.6, 7.1, 13.8, 16.8].map((hour) => [hour, 0, diaper('wet')]),
  ...[10.4, 18.5].map((hour) => [hour, 0, diaper('both')]),
  [18.7, 0, { type: 'other', other_kind: 'bath' }],
];

/** Fifteen such days until now, each a little early or late, logged by the `authors` in turn. */
function madeUpEntries(authors) {
  const entries = [];
  for (let back = 15; back >= 0; back -= 1) {
    for (const [index, [hour, minutes, fields]] of DAY.entries()) {
      const start = MIDNIGHT - back * DAY_MS + (hour * 60 + ((back * 7) % 5) * 8) * MINUTE_MS;
      const length = fields.type === 'sleep' ? minutes - ((back + index) % 4) * 7 : minutes;
      const times = {
        started_at: toInstant(start),
        ended_at: length ? toInstant(start + length * MINUTE_MS) : null,
      };
      if (start < NOW)
        entries.push(entry({ ...fields, ...times, recorded_by: authors[index % 2] }));
    }
  }
  return entries;
}

/** Dad's phone on Home, in a log that he and Mum have kept for two weeks. */
async function openSharedLog(browser, server, { name, ...options }) {
  const owner = await soloOwner(server, { baby: baby({ name, birth_date: GROWTH[0][0] }) });
  const context = await browser.newContext({ ...PHONE, deviceScaleFactor: 2, ...options });
  await context.clock.install({ time: NOW });
  const page = await context.newPage();
  await page.goto(server.url);
  await tap(page, 'have-code');
  await checkCode(page, (await ok(owner.invite())).code);
  await tap(page, 'who-dad');
  await tap(page, 'join-confirm');
  await tap(page, 'dismiss-joined');

  const authors = (await ok(owner.pull())).members.map((member) => member.user_id);
  const entries = madeUpEntries(authors);
  const measurements = GROWTH.map(([measured_on, weight_kg, height_cm, head_cm]) =>
    measurement({ measured_on, weight_kg, height_cm, head_cm }),
  );
  await ok(owner.push({ entries, measurements }));
  await byId(page, `entry-${entries.at(-1).id}`).waitFor();
  return page;
}

async function saveSideBySide(browser, shots, file) {
  const page = await browser.newPage();
  const images = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      div { display: inline-flex; gap: 24px }
      img { width: ${PHONE.viewport.width}px; border-radius: 28px; border: 1px solid #8886 }
    </style>
    <div>${images.join('')}</div>`);
  await page
    .locator('div')
    .screenshot({ path: join(ROOT, 'docs/images', file), omitBackground: true });
}

const startedAt = Date.now();
const server = await startServer({ web: true, now: () => NOW + Date.now() - startedAt });
const browser = await launchBrowser();
for (const { file, ...phone } of PICTURES) {
  const page = await openSharedLog(browser, server, phone);
  const shots = [];
  for (const taps of SCREENS) {
    for (const testID of taps) await tap(page, testID);
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }
  await saveSideBySide(browser, shots, file);
}
await browser.close();
await server.close();
