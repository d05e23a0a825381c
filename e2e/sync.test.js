import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { temporaryFolder } from '../backend/test/support/databases.js';
import {
  byId,
  inView,
  newParent,
  onboard,
  openApp,
  sees,
  seesNo,
  serve,
  tap,
} from './support/app.js';
import { enterEmail, linkEmail, shareLog } from './support/sharing.js';

const OFFLINE = 'offline — saved on this phone';
const TEN_SECONDS = { timeout: 10_000 };
// Long enough for the backoff that a busy machine runs up.
const AFTER_BACKOFF = { timeout: 45_000 };

const row = (page, text) => inView(page.getByTestId(/^entry-/)).filter({ hasText: text });

const countEntries = async (server) =>
  (await server.snapshot()).records.filter(({ kind }) => kind === 'entries').length;

async function openSync(page) {
  await tap(page, 'tab-settings');
  await tap(page, 'sync-row');
}

/** One phone on Home, whose log is on the server. */
async function linkedParent(t, options) {
  const server = await serve(t);
  const page = await openApp(t, server, options);
  await onboard(page);
  await linkEmail(page, server, 'mum@example.com');
  await openSync(page);
  await sees(page, 'Everything is saved');
  await tap(page, 'back');
  await tap(page, 'tab-home');
  return { server, page };
}

test('acceptance 3: a diaper logged in airplane mode reaches the partner within 10 s of reconnecting', async (t) => {
  const { mum, dad } = await shareLog(t);
  await mum.context().setOffline(true);
  await tap(mum, 'log-diaper');
  await row(mum, 'Diaper').waitFor();
  await sees(mum, OFFLINE);
  assert.equal(await row(dad, 'Diaper').count(), 0);

  await mum.context().setOffline(false);
  await row(dad, 'Diaper').waitFor(TEN_SECONDS);
  await seesNo(mum, OFFLINE);
});

test('with the long poll broken, the poll alone meets the 10 s check', async (t) => {
  const { mum, dad } = await shareLog(t);
  // It never answers, so not even its failure can set off a sync.
  await dad.route('**/sync/wait*', () => {});
  await Promise.all([dad.waitForRequest('**/sync/wait*'), dad.reload()]);
  await tap(mum, 'log-feed');
  await row(dad, 'Feed').waitFor(TEN_SECONDS);
});

test('entries survive a reload and a server restart', async (t) => {
  const dataDir = temporaryFolder();
  const { server, mum, dad } = await shareLog(t, { dataDir });
  await tap(mum, 'log-feed');
  await row(dad, 'Feed').waitFor();

  await server.close();
  await tap(dad, 'log-diaper');
  await sees(dad, OFFLINE);
  const restarted = await serve(t, { dataDir, port: Number(new URL(server.url).port) });
  await Promise.all([mum.reload(), dad.reload()]);

  const newPhone = await openApp(t, restarted);
  await tap(newPhone, 'have-log');
  await enterEmail(newPhone, restarted, 'mum@example.com');
  for (const page of [mum, dad, newPhone]) {
    await row(page, 'Feed').waitFor();
    await row(page, 'Diaper').waitFor();
  }
});

test('a captive portal’s 200 is no acknowledgement, and Sync now sends what waits', async (t) => {
  const { server, page } = await linkedParent(t);
  server.faults.portal();
  await tap(page, 'log-feed');
  await sees(page, OFFLINE);
  await openSync(page);
  await sees(byId(page, 'sync-waiting'), '1 record');
  await tap(page, 'sync-now');
  await sees(page, 'Could not sync');

  server.faults.clear();
  await tap(page, 'sync-now');
  await sees(page, /^Synced$/);
  await sees(byId(page, 'sync-waiting'), 'None');
  await sees(byId(page, 'sync-last'), 'Today');
  assert.equal(await countEntries(server), 1);
});

for (const [locale, label] of [
  ['en-US', OFFLINE],
  ['ko-KR', '오프라인 — 이 휴대폰에 저장했어요'],
]) {
  test(`a device-only log shows the offline label on one line at 320 px (${locale})`, async (t) => {
    const page = await newParent(t, { locale, viewport: { width: 320, height: 568 } });
    await page.context().setOffline(true);
    await sees(page, label);
    assert.ok((await byId(page, 'sync-line').boundingBox()).height < 28);
    await page.context().setOffline(false);
    await seesNo(page, label);
  });
}

test('a record that the server rejects is offered for fixing, and goes once edited', async (t) => {
  const { server, page } = await linkedParent(t);
  // The phone shares the server's rules, so only a record spoilt on the way is rejected.
  await page.route('**/sync/push', (route) => {
    const body = route.request().postDataJSON();
    body.entries[0].amount_ml = 9000;
    return route.continue({ postData: body });
  });
  await tap(page, 'log-feed');
  await sees(page, '1 record could not be shared');
  await page.unroute('**/sync/push');

  await tap(page, 'sync-fix');
  await tap(page, /^parked-/);
  await byId(page, 'amount').fill('90');
  await tap(page, 'back');
  await sees(page, 'Everything is saved');
  assert.equal(await countEntries(server), 1);
});

test('a refusal that holds sync up is shown, and clears by itself', async (t) => {
  const { server, page } = await linkedParent(t);
  server.faults.refuse(400, 'a_code_from_a_newer_server');
  await tap(page, 'log-feed');
  await tap(page, 'sync-details');
  await sees(page, 'The app keeps trying');
  server.faults.clear();
  await sees(page, 'Everything is saved', AFTER_BACKOFF);
});

test('a clock over 5 minutes off gets a notice, which the parent can put away', async (t) => {
  const { server, page } = await linkedParent(t);
  await seesNo(page, 'clock is');
  server.advanceClock(-10 * 60_000);
  await sees(page, 'clock is 10 m fast');
  server.advanceClock(80 * 60_000);
  await sees(page, 'clock is 1 h 10 m slow');
  await tap(page, 'clock-known');
  await seesNo(page, 'clock is');
});

test('a first sync shows its progress, takes taps, and resumes after a reload', async (t) => {
  const { server, page: oldPhone } = await linkedParent(t);
  const { headers } = await oldPhone.waitForRequest('**/sync/pull*').then((request) => ({
    headers: { authorization: request.headers().authorization },
  }));
  await oldPhone.close();
  const at = new Date(Date.now() - 30 * 86_400_000).toISOString();
  const feed = () => ({ id: randomUUID(), type: 'feed', started_at: at, updated_at: at });
  for (let batch = 0; batch < 3; batch += 1) {
    const payload = { entries: Array.from({ length: 1000 }, feed) };
    await server.app.inject({ method: 'POST', url: '/sync/push', headers, payload });
  }

  const page = await openApp(t, server);
  const cursors = [];
  const STALLED_PAGE = 3;
  await page.route('**/sync/pull*', (route) => {
    cursors.push(new URL(route.request().url()).searchParams.get('since'));
    return cursors.length === STALLED_PAGE ? undefined : route.continue();
  });
  await tap(page, 'have-log');
  await enterEmail(page, server, 'mum@example.com');
  await sees(page, /Getting the log… [1-9]\d%/);
  await tap(page, 'log-diaper');
  await row(page, 'Diaper').waitFor();
  await openSync(page);
  await sees(byId(page, 'sync-state'), /,000 of 3,00\d/);

  await page.reload();
  await sees(page, 'Everything is saved');
  assert.equal(cursors[STALLED_PAGE], cursors[STALLED_PAGE - 1]);
  assert.equal(await countEntries(server), 3001);
});
