import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, inView, newParent, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { checkCode, ownerOverHttp } from './support/sharing.js';

const PHONE = { time: '2027-01-06T12:00:00+09:00' };
const measurements = (page) => inView(page.getByTestId(/^measurement-/));

async function taps(page, ...testIDs) {
  for (const testID of testIDs) await tap(page, testID);
}

async function fillChild(page, name, born) {
  await byId(page, 'baby-name').fill(name);
  await byId(page, 'birth-date').fill(born);
  await taps(page, 'sex-male', 'save-profile');
}

test('a sibling is added, gets a measurement, is put away and brought back, and only then deleted', async (t) => {
  const page = await newParent(t, PHONE);
  await taps(page, 'log-feed', 'tab-growth', 'add-measurement');
  await byId(page, 'weight').fill('3.2');
  await taps(page, 'save-measurement', 'tab-settings', 'add-child');
  await fillChild(page, 'jiwoo ', '2026-10-08');
  await sees(page, 'The log already has this child.');
  await taps(page, 'back', 'dialog-confirm');

  // Typed over the first child's profile, he is added beside her.
  await tap(page, 'settings-profile');
  await fillChild(page, 'Seo-u', '2027-01-02');
  await tap(page, 'dialog-add-child');
  await sees(byId(page, 'settings-profile'), 'Jiwoo');
  await sees(byId(page, 'settings-child-1'), /born 2\sJan\s2027/);

  await tap(page, 'tab-growth');
  await measurements(page).click();
  await taps(page, 'for-child-1', 'back');
  await sees(page, 'No measurements yet');
  await taps(page, 'tab-settings', 'settings-profile', 'put-away-child', 'dialog-confirm', 'back');
  await sees(byId(page, 'settings-child-0'), 'Put away');
  await tap(page, 'tab-reports');
  await sees(byId(page, 'subtitle'), 'Seo-u');
  await sees(page, 'Nothing to report yet');
  await tap(page, 'tab-growth');
  await sees(byId(page, 'subtitle'), 'Seo-u');
  await sees(measurements(page), /3.2\skg/);

  await taps(
    page,
    'tab-settings',
    'settings-child-0',
    'bring-back-child',
    'back',
    'settings-profile',
  );
  await byId(page, 'put-away-child').waitFor();
  assert.equal(await byId(page, 'delete-child').count(), 0);
  await taps(page, 'back', 'tab-growth');
  await measurements(page).click();
  await taps(
    page,
    'for-child-0',
    'back',
    'tab-settings',
    'settings-profile',
    'delete-child',
    'dialog-confirm',
  );
  await sees(byId(page, 'settings-profile'), 'Jiwoo');
  await seesNo(page, /^Seo-u$/);
});

test('whoever adds a child is told that the partner’s app shows only the first', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  await owner.pull();
  const page = await openApp(t, server);
  await tap(page, 'have-code');
  await checkCode(page, owner.code);
  await taps(page, 'join-confirm', 'dismiss-joined', 'tab-settings', 'add-child');
  await fillChild(page, 'Seo-u', '2026-10-08');
  await sees(byId(page, 'partner-behind'), 'Your partner’s app shows only Jiwoo.');
});

test('a child that the server cannot hold is said to stay on this phone', async (t) => {
  const server = await serve(t);
  const page = await openApp(t, server);
  // A server that knows of one child says nothing of children in its replies.
  await page.route('**/sync/{pull,push}*', async (route) => {
    const json = await (await route.fetch()).json();
    delete json.head.children;
    await route.fulfill({ json });
  });
  await page.route('**/sync/wait*', () => {});
  await tap(page, 'have-code');
  await checkCode(page, (await ownerOverHttp(server)).code);
  await taps(page, 'join-confirm', 'dismiss-joined', 'tab-settings', 'add-child');
  await fillChild(page, 'Seo-u', '2026-10-08');
  await sees(byId(page, 'settings-child-1'), 'Stays on this phone until the server is updated');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
