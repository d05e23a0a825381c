import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, sees, seesNo, tap } from './support/app.js';
import { shareLog } from './support/sharing.js';
import { homeRows, openEntry, waitForCount } from './support/timeline.js';

async function edit(page, row, fields) {
  await openEntry(page, row);
  for (const [testID, text] of Object.entries(fields)) await byId(page, testID).fill(text);
  await tap(page, 'done');
  await byId(page, 'log-other').waitFor();
}

test('a fever night on two phones, with wrong taps and no signal, loses nothing', async (t) => {
  const { mum, dad } = await shareLog(t);
  const rowsOn = (page, text) => homeRows(page).filter({ hasText: text });
  async function whileApart(job) {
    for (const page of [mum, dad]) await page.context().setOffline(true);
    await job();
    await Promise.all([mum.waitForResponse('**/sync/push'), mum.context().setOffline(false)]);
    await dad.context().setOffline(false);
  }

  await tap(mum, 'log-other');
  await tap(mum, 'toast-edit');
  await tap(mum, 'kind-medicine');
  await byId(mum, 'medicine-name').fill('Tylenol');
  await byId(mum, 'dose').fill('4 ml');
  await tap(mum, 'done');
  await sees(homeRows(dad), 'Tylenol 4 ml');

  await whileApart(async () => {
    await edit(mum, 'Tylenol', { dose: '5 ml', note: 'Spat some out' });
    await edit(dad, 'Tylenol', { dose: '2.5 ml', note: 'New bottle' });
  });
  for (const page of [dad, mum]) {
    await sees(byId(page, 'notice-clash'), /Kept: Tylenol 2.5 ml\sThe other: Tylenol 5 ml/);
    await sees(homeRows(page), /Spat some out.+New bottle/);
  }
  await tap(dad, 'restore-clash');
  await sees(homeRows(mum), 'Tylenol 5 ml');
  await seesNo(mum, 'was changed on two phones');

  await tap(dad, 'log-other');
  await tap(dad, 'toast-medicine-0');
  await byId(dad, 'toast-caution').waitFor();
  await tap(dad, 'toast-undo');
  await waitForCount(homeRows(dad), 1);

  await tap(mum, 'log-other');
  await waitForCount(homeRows(dad), 2);
  await whileApart(async () => {
    await openEntry(mum, 'Other');
    await tap(mum, 'kind-bath');
    await tap(mum, 'done');
    await sees(homeRows(mum), 'Bath');
    await openEntry(dad, 'Other');
    await tap(dad, 'kind-temperature');
    await byId(dad, 'temperature-c').fill('38,9');
    await tap(dad, 'done');
    await sees(homeRows(dad), '38.9');
  });
  await sees(byId(dad, 'notice-clash'), 'The other: Bath');
  await tap(dad, 'keepBoth-clash');
  await waitForCount(homeRows(mum), 3);

  await edit(mum, 'Tylenol', { dose: '50 ml', note: '' });
  await openEntry(dad, 'Tylenol 50 ml');
  await tap(dad, 'earlier-versions');
  await tap(dad, 'version-0');
  await tap(dad, 'done');
  await sees(rowsOn(mum, /Tylenol\s5\sml/), 'Spat some out');
  assert.equal(await homeRows(mum).count(), 3);
});
