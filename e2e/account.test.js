import assert from 'node:assert/strict';
import test from 'node:test';
import { HOUR_MS, MINUTE_MS, toInstant } from '@baby-log/core';
import { anonymous, entry, linked, ok, refused } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import { byId, inView, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { download } from './support/download.js';
import {
  checkCode,
  enterEmail,
  homeEntries,
  linkEmail,
  openSharing,
  ownerOverHttp,
  parentWith,
  serverEntries,
  shareLog,
  signInAs,
} from './support/sharing.js';
import { storedBytes } from './support/storage.js';
import { homeRows } from './support/timeline.js';

const storageOf = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** An `ownerOverHttp`, signed in on a new phone that is on Home. */
async function signedIn(t, options) {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const page = await openApp(t, server, options);
  await signInAs(page, server, owner.email);
  await homeEntries(page, 1);
  return { server, owner, page };
}

async function openInSettings(page, testID) {
  await tap(page, 'tab-settings');
  await tap(page, testID);
}

test('linking an email survives each failure, and a restart between the two steps', async (t) => {
  const server = await serve(t);
  const email = 'mum@example.com';
  const mum = await parentWith(t, server, [], { time: Date.now() });
  await tap(mum, 'tab-settings');
  await sees(mum, 'lost if the app is removed');
  assert.equal(await byId(mum, 'sign-out').count(), 0);
  await tap(mum, 'link-email');

  await byId(mum, 'email-address').fill('mum@example');
  await tap(mum, 'email-send');
  await sees(mum, 'Enter an email such as');
  await byId(mum, 'email-address').fill(email);
  server.faults.refuse(502, 'mail_failed', { path: '/auth/email/start', times: 1 });
  await tap(mum, 'email-send');
  await sees(mum, 'The email could not be sent');
  await tap(mum, 'email-send');
  await sees(mum, `We sent a code to ${email}`);

  await mum.reload();
  const first = server.codeFor(email);
  await byId(mum, 'email-code').fill(first === '000000' ? '111111' : '000000');
  await sees(mum, 'That is not the code we sent');
  server.advanceClock(11 * MINUTE_MS);
  await byId(mum, 'email-code').fill(first);
  await sees(mum, 'This code no longer works');
  await mum.clock.fastForward(MINUTE_MS);
  await tap(mum, 'email-resend');
  await sees(mum, /Send a new code in \d+ s/);

  server.faults.portal({ path: '/auth' });
  await byId(mum, 'email-code').fill(server.codeFor(email));
  await sees(mum, 'No connection to the server');
  assert.doesNotMatch(await storageOf(mum), new RegExp(`"${server.codeFor(email)}\\\\?"`));
  server.faults.clear();
  await tap(mum, 'email-verify');
  await tap(mum, 'tab-settings');
  await sees(mum, 'Email linked');
  await seesNo(mum, 'lost if the app is removed');
});

test('a partner’s phone is not moved by an email in another shared log, nor unasked by the owner’s', async (t) => {
  const server = await serve(t);
  const [mum, other] = [await ownerOverHttp(server), await ownerOverHttp(server)];
  await ok((await anonymous(server)).redeem(other.code));
  const dad = await openApp(t, server, { path: '/join' });
  await checkCode(dad, mum.code);
  await tap(dad, 'join-confirm');

  await tap(dad, 'follow-joined');
  await enterEmail(dad, server, other.email);
  await sees(dad, 'two different shared logs');
  await tap(dad, 'step-way-out');
  await sees(dad, 'Shared with Mum');

  const phonesOfMum = async () => (await ok(mum.call('GET', '/account'))).phones;
  await dad.goto('/');
  await tap(dad, 'follow-joined');
  await tap(dad, 'email-change');
  await enterEmail(dad, server, mum.email);
  await sees(dad, 'This is the owner’s email');
  await tap(dad, 'dialog-cancel');
  await byId(dad, 'email-address').waitFor();
  assert.equal(await phonesOfMum(), 1);
  await enterEmail(dad, server, mum.email);
  await tap(dad, 'dialog-confirm');
  await until(async () => (await phonesOfMum()) === 2);
});

test('a phone that is signed out from another shows no code, counts what is unsent, and signs in again', async (t) => {
  const { server, owner, page } = await signedIn(t);
  await openSharing(page);
  await sees(page, owner.code);
  await ok(owner.call('POST', '/auth/sign-out-others', {}));
  await sees(page, 'Sign in again to keep syncing');
  await seesNo(page, owner.code);
  await seesNo(page, 'out of reach');

  await page.goto('/');
  await tap(page, 'log-diaper');
  await openInSettings(page, 'sign-out');
  await sees(page, 'Signing out would lose 1 record');
  await sees(page, 'it can’t check that the server still has what it sent');
  await tap(page, 'dialog-cancel');

  await tap(page, 'tab-home');
  await tap(page, 'follow-signed_out');
  assert.equal(await byId(page, 'email-address').inputValue(), owner.email);
  await enterEmail(page, server, owner.email);
  await serverEntries(owner, 2);
  await seesNo(page, 'Sign in again to keep syncing');

  await ok(owner.call('DELETE', '/account'));
  await sees(page, 'Your account was deleted on another phone');
  await homeEntries(page, 2);
  await seesNo(page, 'Sign in again');
});

test('signing out sends what waits, and leaves nothing of the account on the phone', async (t) => {
  const { server, owner, page } = await signedIn(t);
  // The code that the owner made on another phone is the live one here too.
  const { code } = owner;
  await openSharing(page);
  await sees(page, code);
  await until(async () => (await storageOf(page)).includes(code));
  await page.goto('/');
  server.faults.refuse(503, 'server_error', { retryAfter: HOUR_MS / 1000, path: '/sync/push' });
  await tap(page, 'log-diaper');
  await sees(page, 'offline — saved on this phone');
  server.faults.clear();

  await openInSettings(page, 'sign-out');
  await sees(page, `Sign in as ${owner.email} to get it back`);
  await tap(page, 'dialog-confirm');

  await byId(page, 'start-log').waitFor();
  await serverEntries(owner, 2);
  await page.waitForFunction(
    (words) => !words.some((word) => JSON.stringify({ ...localStorage }).includes(word)),
    [code, owner.email],
  );
  const home = await page.evaluate(() => JSON.parse(localStorage.home).state);
  assert.deepEqual(home, { isTimed: true, seenAt: null, absence: null, acknowledged: [] });
});

test('Settings signs the other phones out, and this one offline, with an export of what is lost', async (t) => {
  const { server, owner, page } = await signedIn(t);
  await tap(page, 'tab-settings');
  await sees(page, 'Signed in on 2 phones');
  await tap(page, 'signed-in-phones');
  await sees(page, 'An invite code that you made stops working too');
  await tap(page, 'dialog-confirm');
  await sees(page, 'Signed in on this phone only');
  await refused(owner.pull(), '401 unauthorized');

  await tap(page, 'tab-home');
  await page.context().setOffline(true);
  await tap(page, 'log-diaper');

  await openInSettings(page, 'sign-out');
  await sees(page, 'Signing out would lose 1 record');
  await tap(page, 'dialog-cancel');
  await tap(page, 'sign-out');
  assert.match((await download(page, 'dialog-export')).text, /,diaper,/);
  await tap(page, 'dialog-discard');

  await byId(page, 'start-log').waitFor();
  await page.context().setOffline(false);
  await until(async () => (await server.snapshot()).tokens.length === 0);
});

test('a removed partner keeps a copy, the used code does not return, and a deleted one loses their name', async (t) => {
  const { server, mum, dad } = await shareLog(t);
  await linkEmail(dad, server, 'dad@example.com');
  await tap(dad, 'log-feed');
  const [row] = await homeEntries(mum, 1);
  await row.getByRole('img', { name: 'Dad' }).waitFor();

  await openSharing(mum);
  await tap(mum, 'remove-partner');
  await sees(
    mum,
    'Their entries stay in this log. A phone that they are signed in on keeps its copy',
  );
  await tap(mum, 'dialog-confirm');
  await byId(mum, 'create-invite').waitFor();

  await sees(dad, 'You were removed from the shared log');
  await homeEntries(dad, 1);
  await openInSettings(dad, 'upload-log');
  await sees(dad, 'Everything is saved');
  assert.equal((await server.snapshot()).households.length, 2);

  // The next partner deletes their account.
  await tap(mum, 'create-invite');
  const next = await anonymous(server);
  await ok(next.redeem(await byId(mum, 'invite-value').textContent(), { display_name: 'Nana' }));
  await ok(
    next.push({ entries: [entry({ type: 'diaper', started_at: toInstant(server.now()) })] }),
  );
  await tap(mum, 'back');
  await tap(mum, 'tab-home');
  await homeRows(mum).getByRole('img', { name: 'Nana' }).waitFor();
  await ok(next.call('DELETE', '/account'));
  await homeRows(mum).getByRole('img', { name: 'Former member' }).waitFor();
  await sees(mum, 'Your partner left this log. Their entries stay in it.');
  await tap(mum, 'follow-partner_left');
  await byId(mum, 'create-invite').waitFor();
});

test('a parent who left on another phone is told, and can put their copy on the server', async (t) => {
  const server = await serve(t);
  const tablet = await linked(server);
  await tablet.join(await ownerOverHttp(server));
  const page = await openApp(t, server);
  await signInAs(page, server, tablet.email);
  await homeEntries(page, 1);

  await ok(tablet.remove(tablet));
  await sees(page, 'You left the shared log');
  await openInSettings(page, 'sync-row');
  await tap(page, 'sync-upload');
  await sees(page, 'Everything is saved');
  await page.goto('/');
  await homeEntries(page, 1);
  await seesNo(page, 'You left the shared log');
});

test('an owner’s deletion erases the log, and the partner is told and keeps a copy', async (t) => {
  const { server, mum, dad } = await shareLog(t);
  await tap(mum, 'log-feed');
  await homeEntries(dad, 1);

  await openInSettings(dad, 'delete-account');
  await sees(dad, 'Mum keeps the log, where your entries will read “Former member”');
  await tap(dad, 'dialog-cancel');
  await tap(dad, 'tab-home');

  await openInSettings(mum, 'delete-account');
  await sees(mum, 'Dad is told, and keeps a copy only if their phone is still signed in');
  assert.match((await download(mum, 'dialog-export')).text, /,feed,/);
  server.faults.fail({ path: '/account' });
  await tap(mum, 'dialog-confirm');
  await sees(mum, 'The server has a problem');
  server.faults.clear();
  await tap(mum, 'delete-account');
  await tap(mum, 'dialog-confirm');

  await byId(mum, 'start-log').waitFor();
  await sees(dad, 'The owner deleted the shared log');
  await homeEntries(dad, 1);
  assert.doesNotMatch(JSON.stringify(await server.snapshot()), /mum@example|Jiwoo/);
});

test('a deletion whose reply is lost says so, and clears the phone after a reload', async (t) => {
  const { server, owner, page } = await signedIn(t);
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await openInSettings(page, 'delete-account');
  await tap(page, 'dialog-confirm');
  await sees(page, 'The deletion finishes by itself');
  await byId(page, 'sign-out').waitFor({ state: 'detached' });
  await tap(page, 'sync-row');
  await sees(page, 'Sync is paused');
  await byId(page, 'notice-deleting').waitFor();

  await page.unroute('**/account');
  await page.reload();
  await byId(page, 'start-log').waitFor();
  assert.ok(!JSON.stringify(await server.snapshot()).includes(owner.email));
});

test('a parent whom the server never knew deletes everything with no network', async (t) => {
  const page = await parentWith(t, await serve(t), ['feed'], { baby: { name: 'Erasable' } });
  assert.ok((await storedBytes(page)).includes('Erasable'));
  await page.context().setOffline(true);

  await openInSettings(page, 'delete-account');
  await sees(page, 'With no email, nothing can bring them back');
  await tap(page, 'dialog-confirm');

  await byId(page, 'start-log').waitFor();
  await until(async () => !(await storedBytes(page)).includes('Erasable'));
});

test('Dad, who links the email that Mum uses, is asked who he is and led to an invite', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const dad = await parentWith(t, server, ['diaper'], { baby: { who: 'dad' } });
  await openInSettings(dad, 'link-email');
  await enterEmail(dad, server, owner.email);
  await sees(dad, `${owner.email} signs in to Jiwoo’s log as Mum`);
  await tap(dad, 'who-other');

  await checkCode(dad, owner.code);
  await sees(dad, 'This phone has its own records');
  await tap(dad, 'join-confirm');
  await homeEntries(dad, 2);
  await inView(dad.getByRole('img', { name: 'Dad' }))
    .first()
    .waitFor();
});

test('Settings links to the server’s own pages, which the service worker leaves to it', async (t) => {
  const server = await serve(t, { env: { OPERATOR: 'Kim Mina' } });
  const page = await parentWith(t, server, [], { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await tap(page, 'tab-settings');
  for (const [path, title] of [
    ['privacy', 'Privacy policy'],
    ['delete-account', 'Deleting your account'],
  ]) {
    const [opened] = await Promise.all([
      page.context().waitForEvent('page'),
      tap(page, `link-${path}`),
    ]);
    assert.equal(await opened.getByRole('heading', { level: 1 }).innerText(), title);
    await opened.getByText('Kim Mina runs this server').waitFor();
    assert.equal(await opened.evaluate(() => getComputedStyle(document.body).maxWidth), '680px');
    await opened.close();
  }
});

test('every way in shows on the first screen of a small phone, in both languages', async (t) => {
  const server = await serve(t);
  for (const locale of ['en-GB', 'ko-KR']) {
    const page = await openApp(t, server, { locale, viewport: { width: 360, height: 640 } });
    for (const testID of ['start-log', 'have-code', 'have-log']) {
      const { y, height } = await byId(page, testID).boundingBox();
      assert.ok(y + height <= 640, `${testID} in ${locale}`);
    }
  }
});

test('a profile is saved offline, and a slow reply closes no other screen', async (t) => {
  const { owner, page } = await signedIn(t);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/members/*', (route) => held.then(() => route.continue()));
  await page.context().setOffline(true);
  await openInSettings(page, 'settings-profile');
  await byId(page, 'baby-name').fill('Bean');
  await byId(page, 'who-name').fill('Mina');
  await tap(page, 'save-profile');
  await sees(byId(page, 'settings-profile'), 'Bean');

  await page.context().setOffline(false);
  await tap(page, 'tab-home');
  await (await homeEntries(page, 1))[0].click();
  await byId(page, 'note').fill('half typed');
  release();
  await until(async () => (await ok(owner.pull())).members[0].display_name === 'Mina');
  assert.equal(await byId(page, 'note').inputValue(), 'half typed');
});
