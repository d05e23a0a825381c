import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOUNCE_MS } from '@baby-log/core';
import { byId, sees, seesNo, stopClock, tap } from './support/app.js';
import { shareLog } from './support/sharing.js';
import { homeRows, openEntry, waitForCount } from './support/timeline.js';

test('a tap just after the partner ended the sleep starts none, and a further tap does', async (t) => {
  const { mum, dad } = await shareLog(t, { mum: { time: Date.now() }, dad: { time: Date.now() } });
  await tap(mum, 'log-sleep');
  await sees(dad, 'Asleep for');
  // So that a slow machine cannot outlast the 5 s of a stale button.
  await stopClock(dad);
  await tap(mum, 'log-sleep');
  await seesNo(dad, 'Asleep for');
  await byId(dad, 'log-sleep').dispatchEvent('click');
  await dad.clock.resume();
  await sees(dad, 'Mum just ended this sleep');
  assert.equal(await homeRows(dad).count(), 1);
  // Any sooner, and it would be a bounce of the tap that started none.
  await dad.clock.runFor(BOUNCE_MS);
  await tap(dad, 'log-sleep');
  await sees(mum, 'Asleep for');
});

test('when both tap Sleep to start it, the second tap does not end it, and a further tap does', async (t) => {
  const { mum, dad } = await shareLog(t, { mum: { time: Date.now() }, dad: { time: Date.now() } });
  await stopClock(dad);
  await tap(mum, 'log-sleep');
  await sees(dad, 'Asleep for');
  await byId(dad, 'log-sleep').dispatchEvent('click');
  await dad.clock.resume();
  await sees(dad, 'Mum just started this sleep');
  await sees(dad, 'Asleep for');
  await dad.clock.runFor(BOUNCE_MS);
  await tap(dad, 'log-sleep');
  await seesNo(mum, 'Asleep for');
});

test("Feed and a side carry on the partner's running feed, and say so", async (t) => {
  const { mum, dad } = await shareLog(t);
  await tap(mum, 'log-feed');
  await tap(mum, 'toast-breast_left');
  await byId(dad, 'nursing-timer').waitFor();
  await tap(dad, 'log-feed');
  await tap(dad, 'toast-breast_right');
  await sees(byId(dad, 'toast'), 'feed carries on');
  await sees(byId(mum, 'nursing-timer'), /^Right$/);
  await waitForCount(homeRows(mum), 1);
});

test("a partner's edit that lands in the middle of a Hangul syllable disturbs nothing", async (t) => {
  const { mum, dad } = await shareLog(t, { mum: { locale: 'ko-KR' } });
  await tap(mum, 'log-feed');
  await openEntry(mum, '수유');
  const note = byId(mum, 'note');
  await note.fill('잘 요');
  await note.press('ArrowLeft');
  const keyboard = await mum.context().newCDPSession(mum);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await compose('ㅁ');
  await compose('머');

  await openEntry(dad, 'Feed');
  await byId(dad, 'amount').fill('90');
  await byId(dad, 'note').fill('from Dad');
  await tap(dad, 'back');
  await mum.waitForFunction(() => document.querySelector('[data-testid=amount]').value === '90');

  await compose('먹');
  await keyboard.send('Input.insertText', { text: '먹' });
  await compose('ㅇ');
  await keyboard.send('Input.insertText', { text: '어' });
  assert.deepEqual(await note.evaluate((input) => [input.value, input.selectionStart]), [
    '잘 먹어요',
    4,
  ]);
  await tap(mum, 'back');
  await sees(homeRows(dad).filter({ hasText: '90 ml' }), '잘 먹어요');
});

test('a Korean and an English phone read one log, each in its own words', async (t) => {
  const { mum, dad } = await shareLog(t, { mum: { locale: 'ko-KR' } });
  await tap(dad, 'log-other');
  await openEntry(dad, 'Other');
  await tap(dad, 'kind-bath');
  await byId(dad, 'note').fill('Loved it');
  await tap(dad, 'back');
  await sees(homeRows(mum), '목욕');
  assert.match(
    await homeRows(mum).getAttribute('aria-label'),
    /^목욕, Loved it, 오[전후] \d+:\d\d, 아빠/,
  );
  await sees(homeRows(dad), 'Bath');
});

test("a parent's new name and colour reach the partner, whose own colour is not offered", async (t) => {
  const { mum, dad } = await shareLog(t);
  await tap(dad, 'log-feed');
  await tap(dad, 'open-profile');
  await byId(dad, 'who-name').fill('Tom');
  assert.equal(await byId(dad, 'colour-rose').count(), 0);
  await tap(dad, 'colour-forest');
  await tap(dad, 'save-profile');
  const badge = homeRows(mum).getByLabel('Tom', { exact: true });
  await badge.waitFor();
  assert.equal(
    await badge.evaluate((view) => getComputedStyle(view).backgroundColor),
    'rgb(4, 120, 87)',
  );
});
