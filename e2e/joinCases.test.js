import assert from 'node:assert/strict';
import test from 'node:test';
import { toInstant } from '@baby-log/core';
import { anonymous, baby, entry, ok } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import { byId, sees, seesNo, serve, tap } from './support/app.js';
import { download } from './support/download.js';
import {
  checkCode,
  createInvite,
  homeEntries,
  linkEmail,
  ownerOverHttp,
  parentWith,
  previewFromSharing,
  serverEntries,
} from './support/sharing.js';

test('each reason that a code is refused has its own words, and loses no typing or entry', async (t) => {
  const server = await serve(t, { realLimits: true, env: { INVITE_GUESSES_PER_HOUR: '10' } });
  const [other, raced] = [await ownerOverHttp(server), await ownerOverHttp(server)];
  const mum = await parentWith(t, server, ['diaper']);
  await linkEmail(mum, server, 'mum@example.com');
  const ownCode = await createInvite(mum);
  async function isRefused(typed, words) {
    await checkCode(mum, typed);
    await sees(mum, words);
    assert.equal(await byId(mum, 'invite-code').inputValue(), typed);
  }

  await previewFromSharing(mum, ownCode);
  await sees(mum, 'This is your own code');
  await isRefused('k7m', 'Enter all 6 letters and digits');
  await isRefused('k7m4q0', 'A code never has 0, 1, I, L or O');
  await isRefused('ㅏ7ㅡ4ㅂㅌ', 'Code not valid');
  await sees(mum, 'A code works once');

  await mum.context().setOffline(true);
  await isRefused(other.code.toLowerCase(), 'No connection to the server');
  await mum.context().setOffline(false);

  // Someone else takes a code between its preview and the join.
  await checkCode(mum, raced.code);
  await byId(mum, 'join-confirm').waitFor();
  await ok((await anonymous(server)).redeem(raced.code));
  await tap(mum, 'join-confirm');
  await sees(mum, 'Code not valid');

  const partner = await anonymous(server);
  await ok(partner.redeem(ownCode));
  await isRefused(other.code, 'You already share a log');

  // Other people's guesses count too, on a server that allows so few.
  for (let guess = 0; guess < 10; guess++) await partner.redeem('222222');
  await isRefused(other.code, /Too many tries\. Try again in \d+ [hm]/);
  await sees(mum, 'link or QR code');
  // A link gets past the limit, and so to the reason that was there before.
  await mum.goto(`/join/${other.code}?key=${other.key}`);
  await tap(mum, 'join-check');
  await sees(mum, 'You already share a log');
  await mum.goto('/');
  await homeEntries(mum, 1);
});

test('a declined merge sets the log aside, to export and to merge later', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const dad = await parentWith(t, server, ['diaper'], { baby: { name: 'Peanut', who: 'dad' } });

  await previewFromSharing(dad, owner.code);
  await sees(dad, /The names differ[^]*Peanut[^]*Jiwoo/);
  await tap(dad, 'join-without');
  await homeEntries(dad, 1);
  await tap(dad, 'follow-set_aside');

  await sees(byId(dad, 'set-aside-log'), /Peanut’s log of \d+ \w+/);
  await tap(dad, 'set-aside-log');
  const { text: csv } = await download(dad, 'dialog-export');
  assert.match(csv, /,diaper,/);
  assert.doesNotMatch(csv, /,feed,/);

  await tap(dad, 'set-aside-log');
  await tap(dad, 'dialog-merge');
  await homeEntries(dad, 2);
  await seesNo(dad, 'set aside');
  await serverEntries(owner, 2);
});

test('with another birth date, “without” comes first, and that log can be deleted', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const dad = await parentWith(t, server, ['diaper'], { baby: { born: '2024-03-01' } });

  await previewFromSharing(dad, owner.code);
  await sees(dad, /The birth dates differ[^]*1 Mar 2024[^]*8 Oct 2026/);
  await byId(dad, /^join-(confirm|without)$/)
    .first()
    .click();
  await tap(dad, 'follow-set_aside');

  await tap(dad, 'set-aside-log');
  await tap(dad, 'dialog-delete');
  await sees(dad, 'This erases 1 record from this phone for good');
  await tap(dad, 'dialog-confirm');
  await byId(dad, 'set-aside-log').waitFor({ state: 'detached' });
  await tap(dad, 'tab-home');
  await homeEntries(dad, 1);
  await serverEntries(owner, 1);
});

test('a joiner is asked which twin their baby is, and the entries go to that one', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const seou = baby({ name: 'Seo-u', birth_date: '2026-10-08' });
  await ok(owner.push({ children: true, babies: [seou] }));
  const dad = await parentWith(t, server, ['diaper'], { baby: { name: 'Peanut' } });

  await previewFromSharing(dad, owner.code);
  await sees(dad, 'Join Jiwoo and Seo-u’s log');
  await sees(dad, 'Choose one to add these records');
  assert.ok(await byId(dad, 'join-confirm').isDisabled());
  await tap(dad, 'pair-0-another');
  await sees(dad, 'Peanut is added to the log as another child');
  await tap(dad, 'pair-0-1');
  await sees(dad, /The names differ[^]*Peanut[^]*Seo-u/);
  await tap(dad, 'join-confirm');
  const diaperOf = async () =>
    (await owner.pullEntries({ children: 1 })).find(({ type }) => type === 'diaper');
  await until(diaperOf);
  assert.equal((await diaperOf()).baby_id, seou.id);
});

test('a merge brings measurements, and a bounced tap in its review answers for one pair', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  await ok(
    owner.push({ entries: [entry({ type: 'diaper', started_at: toInstant(server.now()) })] }),
  );
  const dad = await parentWith(t, server, ['feed', 'diaper']);
  await tap(dad, 'tab-growth');
  await tap(dad, 'add-measurement');
  await byId(dad, 'weight').fill('12');
  await tap(dad, 'save-measurement');

  await previewFromSharing(dad, owner.code);
  await sees(byId(dad, 'own-records'), 'measurement');
  await tap(dad, 'join-confirm');
  await tap(dad, 'follow-merged');
  // With time at a standstill the second tap is a bounce, however slow the machine.
  await dad.evaluate(() => Object.defineProperty(Event.prototype, 'timeStamp', { value: 1 }));
  await byId(dad, 'combine').first().click();
  await byId(dad, 'review-pair').nth(1).waitFor({ state: 'detached' });
  await tap(dad, 'combine');
  await tap(dad, 'back');
  await sees(dad, '1 event may be logged twice');
  await homeEntries(dad, 3);
  await until(async () => (await ok(owner.pull())).measurements.length === 1);
});

test('a partner whose sign-in, or seat, is gone is told so on Home, and can come back', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const dad = await parentWith(t, server, ['diaper']);
  await previewFromSharing(dad, owner.code);
  await tap(dad, 'join-confirm');
  await serverEntries(owner, 2);
  await homeEntries(dad, 2);

  await dad.evaluate(() => localStorage.clear());
  await dad.goto('/');
  await byId(dad, 'notice-secret_lost').waitFor();
  await seesNo(dad, 'You joined');
  await tap(dad, 'home-sharing');
  await seesNo(dad, 'the other sees at once');

  await ok(owner.remove((await ok(owner.pull())).members[1]));
  const backup = await server.snapshot();
  await byId(dad, 'follow-secret_lost').last().click();
  await checkCode(dad, (await ok(owner.invite())).code);
  await tap(dad, 'join-confirm');
  await tap(dad, 'log-sleep');
  await serverEntries(owner, 3);

  await server.restore(backup);
  await dad.reload();
  await tap(dad, 'follow-needs_invite');
  await checkCode(dad, (await ok(owner.invite())).code);
  await byId(dad, 'join-confirm').waitFor();
  server.faults.dropReply({ path: '/invites/redeem' });
  await tap(dad, 'join-confirm');
  await byId(dad, 'join-retry').waitFor();
  await dad.goto('/');
  await sees(dad, 'Your join will finish once the server answers');
  server.faults.clear();
  await serverEntries(owner, 3);
  await seesNo(dad, 'Ask your partner for a new invite code');
});
