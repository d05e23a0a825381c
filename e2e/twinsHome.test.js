import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, sees, tap } from './support/app.js';
import { addSibling, dose, joinDay, logged } from './support/day.js';
import { tapsOf } from './support/taps.js';
import { homeRows, waitForCount } from './support/timeline.js';

test('the same diaper for twins takes 2 taps, and each child has a Home of their own', async (t) => {
  const { page, owner } = await joinDay(t, [logged(2)]);
  const logForSibling = await addSibling(owner, 'Seo-u');
  await logForSibling(logged(1, { type: 'sleep' }));
  await sees(byId(page, 'child-0'), 'Fed 2 h ago');
  await sees(byId(page, 'child-1'), /^Asleep 1 h/);
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-diaper');
    await tap(page, 'toast-also');
    await sees(byId(page, 'toast'), '지우, Seo-u: Diaper logged');
  });
  assert.equal(taps, 2);
  await tap(page, 'child-1');
  await sees(byId(page, 'status-strip'), 'Asleep for 1 h');
  await sees(homeRows(page), 'Diaper');
  await waitForCount(homeRows(page).filter({ hasText: 'Feed' }), 0);

  await page.context().setOffline(true);
  await tap(page, 'log-feed');
  await tap(page, 'toast-breast_left');
  await byId(page, 'nursing-timer').waitFor();
  await sees(page, 'offline — saved on this phone');
});

test("a dose moves to the other twin in one tap, and is held against that child's doses", async (t) => {
  const { page, owner, passHours } = await joinDay(t, [dose(48, 'Tylenol', '2.5 ml')]);
  const logForSibling = await addSibling(owner, 'Seo-u');
  await passHours(4);
  await logForSibling(dose(-3, 'Tylenol', '3 ml'), logged(-2, { type: 'diaper' }));
  await owner.pushEntries([logged(-1)]);
  await sees(byId(page, 'handover'), '지우: 1 feed · Seo-u: 1 diaper');
  await tap(page, 'log-other');
  await tap(page, 'toast-medicine-0');
  await sees(byId(page, 'toast'), '지우: Tylenol logged');
  assert.equal(await page.getByTestId(/^toast-(caution|also)$/).count(), 0);
  await tap(page, 'toast-move');
  await sees(byId(page, 'toast-caution'), 'Already given: Tylenol 3 ml');
  assert.equal(await byId(page, 'repeated-dose').count(), 0);
  await logForSibling(dose(-3.5, 'Tylenol', '3 ml'));
  await sees(byId(page, 'repeated-dose'), 'Seo-u Tylenol given twice');
  assert.equal(await byId(page, 'child-0').getAttribute('aria-checked'), 'true');
});

test('a child who was added twice is made one, after a question', async (t) => {
  const { page, owner } = await joinDay(t, [logged(2)]);
  const logForSibling = await addSibling(owner, '지우');
  await logForSibling(logged(1, { type: 'diaper' }));
  await tap(page, 'make-one-child');
  await tap(page, 'dialog-confirm');
  await waitForCount(homeRows(page), 2);
  await byId(page, 'open-profile').waitFor();
});
