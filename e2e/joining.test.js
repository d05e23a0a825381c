import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY_MS, HOUR_MS } from '@baby-log/core';
import { ok } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import { byId, openApp, sees, seesNo, serve, tap } from './support/app.js';
import {
  checkCode,
  createInvite,
  enterEmail,
  homeEntries,
  linkEmail,
  openSharing,
  ownerOverHttp,
  parentWith,
  previewFromSharing,
  shareLog,
} from './support/sharing.js';

const DAD = { baby: { who: 'dad' } };
const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Each entry on Home, with its recorder's name and colour. */
async function timelineOf(page, count) {
  const describe = (row) =>
    row.evaluate((node) => {
      const badge = node.querySelector('[role=img]');
      const colour = node.ownerDocument.defaultView.getComputedStyle(badge).backgroundColor;
      return { id: node.dataset.testid, name: badge.ariaLabel, colour };
    });
  const rows = await Promise.all((await homeEntries(page, count)).map(describe));
  return rows.sort((a, b) => a.id.localeCompare(b.id));
}

test('acceptance 4: one code gives both phones one timeline, in each parent’s colour', async (t) => {
  const server = await serve(t);
  const [mum, dad] = await Promise.all([
    parentWith(t, server, ['feed'], { permissions: ['clipboard-read', 'clipboard-write'] }),
    parentWith(t, server, ['diaper', 'feed'], DAD),
  ]);

  // An owner with no email is led through linking one, and straight back to the code.
  await tap(mum, 'home-sharing');
  await tap(mum, 'create-invite');
  await enterEmail(mum, server, ' Mum@Example.com ');
  await sees(mum, 'Waiting for your partner');
  await tap(mum, 'invite-send');
  await sees(mum, 'Invite copied');

  await previewFromSharing(dad, await clipboardOf(mum));
  await sees(dad, 'Born 8 Oct 2026 · shared by Mum');
  assert.match(await byId(dad, 'own-records').innerText(), /^2\s+entries\s+1 day/);
  await tap(dad, 'join-confirm');
  await sees(mum, 'Shared with Dad');
  await seesNo(mum, 'Your partner enters this code');
  await tap(mum, 'back');
  await sees(mum, 'Dad joined');
  await sees(mum, 'Dad added earlier records to this log. 2 new records.');

  await sees(dad, 'You joined the shared log. Link an email');
  await sees(dad, 'Your records were added. 2 new records. 1 event may be logged twice.');
  const timeline = await timelineOf(mum, 3);
  assert.deepEqual(await timelineOf(dad, 3), timeline);
  assert.deepEqual(timeline.map(({ name }) => name).sort(), ['Dad', 'Dad', 'Mum']);
  assert.equal(new Set(timeline.map(({ colour }) => colour)).size, 2);

  for (const page of [mum, dad]) await byId(page, 'review-mark').waitFor();
  await tap(dad, 'follow-merged');
  await tap(dad, 'combine');
  await tap(dad, 'review-done');
  for (const page of [mum, dad]) {
    await homeEntries(page, 2);
    await byId(page, 'review-mark').waitFor({ state: 'detached' });
  }
  await sees(dad, /^Your records were added\. 2 new records\.$/);
});

test('acceptance 5: a code that is 25 hours old is not valid, and makes no member', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  server.advanceClock(25 * HOUR_MS);
  const dad = await openApp(t, server);

  await tap(dad, 'have-code');
  await checkCode(dad, owner.code);

  await sees(dad, 'Code not valid');
  assert.equal((await ok(owner.pull())).members.length, 1);
});

test('a link opens Join with the code, and a new parent says who they are', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server, { name: '지우' });
  const dad = await openApp(t, server, { path: `/join/${owner.code}`, locale: 'ko-KR' });

  assert.equal(await byId(dad, 'invite-code').inputValue(), owner.code);
  await byId(dad, 'open-phone-app').waitFor();
  await tap(dad, 'join-check');
  await sees(dad, '지우의 기록에 참여');
  await tap(dad, 'back');
  assert.equal(await byId(dad, 'invite-code').inputValue(), owner.code);

  await tap(dad, 'join-check');
  await byId(dad, 'who-name').fill('가'.repeat(21));
  await tap(dad, 'join-confirm');
  await sees(dad, '20자까지 입력할 수 있어요.');
  await byId(dad, 'who-name').fill('민수');
  await tap(dad, 'join-confirm');
  await homeEntries(dad, 1);
  assert.equal((await ok(owner.pull())).members[1].display_name, '민수');

  await dad.goto(`/join/${owner.code}`);
  await tap(dad, 'join-check');
  await sees(dad, '이미 참여 중인 기록이에요.');
});

test('a code can be sent while the server says that it is live, and until it runs out', async (t) => {
  const server = await serve(t);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const mum = await parentWith(t, server, [], { time: Date.now(), permissions });
  await linkEmail(mum, server, 'mum@example.com');
  const code = await createInvite(mum);

  await mum.goto('/sharing');
  await tap(mum, 'invite-copy');
  await until(async () => (await clipboardOf(mum)) === code);
  await tap(mum, 'invite-show-qr');
  await byId(mum, 'invite-qr').locator('svg').waitFor();

  // The code is replaced, but this phone does not hear of it.
  server.faults.dropReply({ path: '/households' });
  await tap(mum, 'invite-replace');
  await tap(mum, 'dialog-confirm');
  await sees(mum, 'No connection to the server');
  await mum.reload();
  await sees(mum, 'we can’t check whether this code still works');
  await sees(mum, code);
  assert.equal(await byId(mum, 'invite-send').count(), 0);

  server.faults.clear();
  await byId(mum, 'invite-value').filter({ hasNotText: code }).waitFor();
  await byId(mum, 'invite-send').waitFor();

  await mum.clock.fastForward(DAY_MS + HOUR_MS);
  await sees(mum, 'Your last code ran out');
});

test('a waiting join goes on to Home, or says that the code was replaced meanwhile', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const dad = await parentWith(t, server, ['diaper'], DAD);
  async function joinIntoOutage() {
    await byId(dad, 'join-confirm').waitFor();
    server.faults.fail({ path: '/invites/redeem' });
    await tap(dad, 'join-confirm');
    await byId(dad, 'join-retry').waitFor();
  }

  await previewFromSharing(dad, owner.code);
  await joinIntoOutage();
  const { code } = await ok(owner.invite());
  server.faults.clear();
  await sees(dad, 'Code not valid');

  await checkCode(dad, code);
  await joinIntoOutage();
  await sees(dad, 'Finishing your join');
  server.faults.clear();
  await homeEntries(dad, 2);
  await seesNo(dad, 'did not go through');
});

test('leaving keeps both copies, and rejoining adds only what is new, which can be undone', async (t) => {
  const { mum, dad } = await shareLog(t);
  await tap(mum, 'log-feed');
  await homeEntries(dad, 1);

  await openSharing(dad);
  await sees(dad, 'A log holds two parents');
  await tap(dad, 'leave-log');
  await sees(dad, 'Mum keeps the whole log, with your entries. This phone keeps a copy');
  await tap(dad, 'dialog-confirm');
  await byId(dad, 'create-invite').waitFor();
  await dad.goto('/');
  await tap(dad, 'log-diaper');
  await homeEntries(dad, 2);

  await previewFromSharing(dad, await createInvite(mum));
  await sees(dad, 'This phone has a copy of this log');
  assert.match(await byId(dad, 'own-records').innerText(), /^1\s+new entry$/);
  await tap(dad, 'join-confirm');
  // Until the merge, two rows on Home may still be those of his own copy.
  await byId(dad, 'undo-merged').waitFor();
  assert.deepEqual(await timelineOf(dad, 2), await timelineOf(mum, 2));

  await tap(dad, 'undo-merged');
  await sees(dad, '1 record leaves this log, for everyone in it');
  await tap(dad, 'dialog-confirm');
  await sees(mum, 'Dad took back records');
  await homeEntries(mum, 1);
  await tap(dad, 'follow-set_aside');
  await sees(dad, '1 record · on this phone only');
});
