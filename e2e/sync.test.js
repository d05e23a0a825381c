import assert from 'node:assert/strict';
import { test } from 'node:test';
import { temporaryFolder } from '../backend/test/support/databases.js';
import { entries, entry } from '../backend/test/support/parents.js';
import { byId, newParent, onboard, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { linkEmail, ownerOverHttp, shareLog, signInAs } from './support/sharing.js';
import { homeRows } from './support/timeline.js';

const OFFLINE = 'offline — saved on this phone';
const TEN_SECONDS = { timeout: 10_000 };

const row = (page, text) => homeRows(page).filter({ hasText: text });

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

test('entries survive a reload and a server restart', async (t) => {
  const dataDir = temporaryFolder();
  const { server, mum, dad } = await shareLog(t, { dataDir });
  await tap(mum, 'log-feed');
  await row(dad, 'Feed').waitFor();

  await server.close();
  await tap(dad, 'log-diaper');
  await row(dad, 'Diaper').waitFor();
  await sees(dad, OFFLINE);
  const restarted = await serve(t, { dataDir, port: Number(new URL(server.url).port) });
  await Promise.all([mum.reload(), dad.reload()]);

  const newPhone = await openApp(t, restarted);
  await signInAs(newPhone, restarted, 'mum@example.com');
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
  await byId(page, 'amount').waitFor();
  await sees(page, 'The server refused a value');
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
  await sees(page, 'Everything is saved');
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

test('a hung server: Sync now gives up, and the server is noticed once it is back', async (t) => {
  const { server, page } = await linkedParent(t);
  await page.route('**/sync/**', () => {});
  await tap(page, 'log-feed');
  await openSync(page);
  await tap(page, 'sync-now');
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
  await sees(byId(page, 'toast'), /Could not sync|Not finished yet/);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await sees(page, 'Everything is saved');
  assert.equal(await countEntries(server), 1);
});

test('a first upload that is being retried is not called unshared', async (t) => {
  const server = await serve(t);
  const page = await openApp(t, server);
  await onboard(page);
  server.faults.fail({ path: '/households' });
  await linkEmail(page, server, 'mum@example.com');
  await openSync(page);
  await sees(byId(page, 'sync-state'), 'sent when the server is in reach');
  server.faults.clear();
  await sees(page, 'Everything is saved');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`being signed out shows on a scrolled Home, with the marks and the offline label (${viewport.width} px)`, async (t) => {
    const server = await serve(t);
    const owner = await ownerOverHttp(server);
    const at = new Date().toISOString();
    await owner.pushEntries(entries(20, { started_at: at, updated_at: at }));
    const page = await openApp(t, server, { viewport });
    await signInAs(page, server, owner.email);
    await row(page, 'Feed').first().waitFor();
    const before = await byId(page, 'log-diaper').boundingBox();

    await server.app.context.db.deleteFrom('tokens').execute();
    await tap(page, 'log-diaper');
    await byId(page, 'notice-signed_out').waitFor();
    assert.deepEqual(await byId(page, 'log-diaper').boundingBox(), before);
    await page.getByLabel(/^Diaper.*Waiting to sync/i).waitFor({ state: 'attached' });
    await page.context().setOffline(true);
    await sees(page, OFFLINE);

    const notice = await byId(page, 'notice-signed_out').boundingBox();
    await row(page, 'Feed').last().scrollIntoViewIfNeeded();
    assert.deepEqual(await byId(page, 'notice-signed_out').boundingBox(), notice);
  });
}

test('the parent whose end of a sleep gave way is told, and can have it back', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const now = Date.now();
  const at = (minutes) => new Date(now + minutes * 60_000).toISOString();
  const sleep = entry({ type: 'sleep', started_at: at(-30), updated_at: at(-30) });
  await owner.pushEntries([sleep]);
  const page = await openApp(t, server);
  await signInAs(page, server, owner.email);
  await sees(page, 'Asleep for');

  await page.context().setOffline(true);
  await tap(page, 'log-sleep');
  await seesNo(page, 'Asleep for');
  const field_at = { started_at: at(3), rest: at(-30) };
  await owner.pushEntries([{ ...sleep, started_at: at(3), updated_at: at(3), field_at }]);
  await page.context().setOffline(false);
  await sees(byId(page, 'notice-clash'), /Kept: Sleep.*The other: Sleep 30 m/s);
  await tap(page, 'restore-clash');
  await seesNo(page, 'was changed on two phones');
  await seesNo(page, 'Asleep for');
});
