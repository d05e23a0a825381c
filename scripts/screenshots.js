// Takes the README's pictures of the running app, on a made-up log, into docs/images.
import './build.js';
import { join } from 'node:path';
import { MINUTE_MS, toInstant } from '@baby-log/core';
import { measurement, ok, soloOwner, baby } from '../backend/test/support/parents.js';
import { startServer } from '../backend/test/support/server.js';
import { makeEntries } from '../bench/records.js';
import { launchBrowser, PHONE } from '../e2e/support/browser.js';
import { checkCode } from '../e2e/support/entering.js';
import { byId, tap } from '../e2e/support/page.js';
import { ROOT } from './shell.js';

const NOW = Date.parse('2027-01-06T22:40:00+09:00');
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
const SCREENS = [['log-feed'], ['tab-history'], ['tab-reports', 'report-week'], ['tab-growth']];

/** The benchmark's sleeps are short naps, and its notes are in both languages. */
function withLongSleep({ started_at, ended_at, ...entry }) {
  const start = Date.parse(started_at);
  const end = ended_at && toInstant(start + 7 * (Date.parse(ended_at) - start));
  return { ...entry, started_at, ended_at: end, note: null };
}

/** Dad's phone on Home, in a log that he and Mum have kept for ten days. */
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
  const entries = makeEntries(250, { now: NOW + 30 * MINUTE_MS, authors }).map(withLongSleep);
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
