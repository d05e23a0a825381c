// The measurement, profile and first forms keep what is typed, and erase nothing that is not seen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, inView, newParent, openApp, sees, serve, tap } from './support/app.js';
import { pickFiles } from './support/importing.js';
import { shareLog } from './support/sharing.js';

const PHONE = { time: '2027-01-06T12:00:00+09:00' };
const row = (page) => inView(page.getByTestId(/^measurement-/));
const holds = (page, testID, text) =>
  page.waitForFunction(
    ([id, value]) => [...document.querySelectorAll(`[data-testid=${id}]`)].at(-1).value === value,
    [testID, text],
  );

async function fill(page, typed) {
  for (const [testID, text] of Object.entries(typed)) await byId(page, testID).fill(text);
}

test('an open form shows what the partner saves, and asks before it replaces that', async (t) => {
  const { mum, dad } = await shareLog(t, { mum: PHONE, dad: PHONE });
  async function mumSaves(form, typed) {
    await (form === 'profile' ? tap(mum, 'settings-profile') : row(mum).click());
    await fill(mum, typed);
    await tap(mum, `save-${form}`);
  }
  for (const page of [mum, dad]) await tap(page, 'tab-growth');
  await tap(mum, 'add-measurement');
  await fill(mum, { weight: '5.8' });
  await tap(mum, 'save-measurement');

  await row(dad).click();
  await fill(dad, { weight: '5.9', head: '39' });
  await mumSaves('measurement', { weight: '6', height: '60' });
  await holds(dad, 'height', '60');
  await holds(dad, 'weight', '5.9');
  await tap(dad, 'save-measurement');
  await sees(byId(dad, 'dialog'), /Weight: 6\skg/);
  await tap(dad, 'dialog-cancel');
  await tap(dad, 'back');
  await sees(dad, 'Leave without saving?');
  await tap(dad, 'dialog-cancel');
  await tap(dad, 'save-measurement');
  await tap(dad, 'dialog-keep-other');
  await sees(row(mum), /^6\skg.*\s60\scm.*\s39\scm$/);

  // What Dad is typing outlasts Mum's Delete.
  await row(dad).click();
  await fill(dad, { head: '40' });
  await row(mum).click();
  await tap(mum, 'delete-measurement');
  await tap(mum, 'dialog-confirm');
  await tap(mum, 'tab-settings');
  await mumSaves('profile', { 'baby-name': 'Jiu' });
  await tap(mum, 'tab-growth');
  await tap(dad, 'save-measurement');
  await sees(row(mum), /\s40\scm$/);

  for (const page of [mum, dad]) await tap(page, 'tab-settings');
  await tap(dad, 'settings-profile');
  await fill(dad, { 'baby-name': 'Jiwu' });
  await mumSaves('profile', { 'baby-name': 'Ji-woo', 'due-date': '2026-11-19' });
  await holds(dad, 'due-date', '2026-11-19');
  await tap(dad, 'save-profile');
  await sees(byId(dad, 'dialog'), 'Baby’s name: Ji-woo');
  await tap(dad, 'dialog-save-mine');
  await sees(byId(mum, 'settings-profile'), 'Jiwu');
  await tap(mum, 'settings-profile');
  await holds(mum, 'due-date', '2026-11-19');
});

test('a restored measurement shows in its form, and what was being typed can be got back', async (t) => {
  const page = await newParent(t, PHONE);
  await tap(page, 'tab-growth');
  await tap(page, 'add-measurement');
  for (const weight of ['5.8', '8.5']) {
    await fill(page, { weight });
    await tap(page, 'save-measurement');
    await row(page).click();
  }
  async function restore(text) {
    await tap(page, 'earlier-versions');
    await byId(page, /^version-/)
      .filter({ hasText: text })
      .click();
  }
  await fill(page, { weight: '6.1' });
  await restore(/5\.8/);
  await holds(page, 'weight', '5.8');
  await restore(/6\.1/);
  await holds(page, 'weight', '6.1');
  await tap(page, 'back');
  await sees(row(page), /^6.1\skg/);
});

test('the first form fits a small phone, and is typed once for Import and back', async (t) => {
  const page = await openApp(t, await serve(t), {
    ...PHONE,
    viewport: { width: 360, height: 640 },
  });
  const [last, start] = await Promise.all(
    ['who-name', 'start-log'].map((testID) => byId(page, testID).boundingBox()),
  );
  assert.ok(last.y + last.height < start.y, 'the last field is above the button');

  await fill(page, { 'baby-name': 'Mina', 'birth-date': '2026-01-08' });
  await tap(page, 'who-dad');
  await tap(page, 'import-start');
  await pickFiles(page, 'baby-connect.csv');
  await sees(page, '8 Jan 2026');
  await holds(page, 'baby-name', 'Mina');
  assert.equal(await byId(page, 'who-dad').getAttribute('aria-checked'), 'true');

  await tap(page, 'sex-male');
  await tap(page, 'back');
  await tap(page, 'start-log');
  await byId(page, 'log-feed').waitFor();
  await sees(page, 'Mina');
});
