import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measurement, ok } from '../backend/test/support/parents.js';
import { byId, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { download } from './support/download.js';
import { holdPullsAfter, pushOldFeeds } from './support/longLog.js';
import { ownerOverHttp, signInAs } from './support/sharing.js';

test('until a long log is whole, Home is right and no screen passes a part off as all of it', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  await pushOldFeeds(owner, server.now());
  await ok(owner.push({ measurements: [measurement()] }));
  const page = await openApp(t, server);
  const { release } = await holdPullsAfter(page, 2);
  await signInAs(page, server, owner.email);

  await sees(byId(page, 'status-strip'), /Last feed \d m ago/);
  await sees(page, 'Getting the log… 39%');
  await page.reload();
  await sees(page, /Getting the log… 39%|offline/);

  await tap(page, 'tab-history');
  await sees(page, 'Getting the log… 39%. Some records are not here yet');
  await byId(page, /^history-entry-/)
    .first()
    .waitFor();
  assert.equal(await byId(page, 'day-totals').count(), 0);
  await tap(page, 'tab-growth');
  await sees(page, '5.8');
  await sees(page, 'Some records are not here yet');
  await tap(page, 'tab-reports');
  await sees(page, 'The figures will show once all of the log is on this phone');

  await tap(page, 'tab-settings');
  await tap(page, 'import-open');
  await byId(page, 'import-pick').waitFor();
  await sees(page, 'Some records are not here yet');
  await tap(page, 'back');
  await tap(page, 'export-entries');
  await sees(page, 'This phone has only part of the log');
  assert.match((await download(page, 'dialog-confirm')).name, /^baby-log-entries-partial-/);

  await release();
  await sees(page, 'Everything is saved');
  const { name, text } = await download(page, 'export-entries');
  assert.deepEqual([name.includes('partial'), text.trim().split('\n').length], [false, 2502]);
  await tap(page, 'tab-reports');
  await byId(page, 'report-sleepMs').waitFor();
  await tap(page, 'tab-history');
  await byId(page, 'day-totals').first().waitFor();
  await seesNo(page, 'Getting the log');
});

test('before the first page, Home and Growth do not say that nothing was logged', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const page = await openApp(t, server);
  await holdPullsAfter(page, 0);
  await signInAs(page, server, owner.email);
  await sees(byId(page, 'status-strip'), 'Getting the latest entries…');
  await tap(page, 'tab-growth');
  await sees(page, 'Any measurements will show as they arrive');
  await seesNo(page, 'No measurements yet');
});
