import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { byId, newParent, openApp, sees, serve, tap } from './support/app.js';
import { download } from './support/download.js';
import { pickFiles } from './support/importing.js';
import { historyRows, homeRows } from './support/timeline.js';

const time = '2027-01-06T12:00:00+09:00';

async function openImport(page) {
  await tap(page, 'tab-settings');
  await tap(page, 'import-open');
}

test('a file is previewed, added with no network, known again, and taken back', async (t) => {
  const page = await newParent(t, { time });
  await page.context().setOffline(true);
  await openImport(page);
  await pickFiles(page, 'baby-connect.csv');

  await sees(page, 'From Baby Connect');
  await sees(page, /March 2026 – .*March 2026|Mar 2026 – .*Mar 2026/);
  assert.match(await byId(page, 'import-count-nursing').innerText(), /3\s+Nursing/);
  assert.match(
    await byId(page, 'import-no_end').innerText(),
    /never ended[^]*baby-connect.csv, row 16/,
  );
  await sees(byId(page, 'import-other-baby'), 'The files say Kid');
  await tap(page, 'import-confirm');

  await sees(page, 'Imported 14 records.');
  await tap(page, 'tab-history');
  await sees(historyRows(page).first(), 'Doctor Visit');
  assert.match(await historyRows(page).first().getAttribute('aria-label'), /, Y$/);

  await openImport(page);
  await pickFiles(page, 'baby-connect.csv');
  await byId(page, 'import-nothing').waitFor();
  await sees(byId(page, 'import-already_here'), '14');
  await tap(page, 'back');

  await tap(page, 'tab-home');
  await tap(page, 'undo-imported');
  await tap(page, 'dialog-confirm');
  await sees(page, 'Import undone');
  await tap(page, 'tab-settings');
  assert.equal((await download(page, 'export-entries')).text.split('\n').length, 1);
});

test('a refusal names its cause, and what a file cannot tell is asked', async (t) => {
  const page = await newParent(t, { time });
  await openImport(page);
  await pickFiles(page, ['<b>shopping.csv', 'Item,Price\nMilk,2']);
  await sees(byId(page, 'import-refusal'), '<b>shopping.csv is not an export');

  await pickFiles(page, [
    'formula.csv',
    'Baby;Time;Amount;Note\nAnn;2/12/26 10:00;3,5\nBo;3/12/26 10:00;4',
  ]);
  await tap(page, 'import-child-0-0');
  await tap(page, 'import-child-1-nobody');
  await tap(page, 'import-day_first');
  assert.ok(await byId(page, 'import-confirm').isDisabled());
  await tap(page, 'import-floz');
  await sees(byId(page, 'import-other_child'), '1');
  await tap(page, 'import-confirm');
  await tap(page, 'tab-history');
  await sees(page, '2 Dec');
  await sees(historyRows(page), '104 ml');

  // The browser's own decoders read this, and the code for a zip is only now loaded.
  await openImport(page);
  const inCp949 = Buffer.from('Baby,Time,Status,Note\n,2026-01-05 10:00,Wet,\x8c\x63', 'latin1');
  await pickFiles(page, ['a.zip', zipSync({ 'diaper.csv': inCp949 })]);
  await sees(byId(page, 'import-windows-1252'), 'Wet,Œc');
  await tap(page, 'import-euc-kr');
  await byId(page, 'import-before-birth').waitFor();
  await tap(page, 'import-confirm');
  await tap(page, 'tab-history');
  await sees(historyRows(page), '똠');
});

test('on the first screen, the file starts the log', async (t) => {
  const page = await openApp(t, await serve(t), { time });
  await tap(page, 'import-start');
  await pickFiles(page, 'baby-tracker-diaper.csv');
  await byId(page, 'import-count-diaper').waitFor();
  assert.equal(await byId(page, 'baby-name').inputValue(), 'Kid');
  await tap(page, 'import-confirm');
  await byId(page, 'start-problem').waitFor();

  await byId(page, 'birth-date').fill('2026-01-01');
  await tap(page, 'sex-male');
  await tap(page, 'import-confirm');
  await sees(page, 'Imported 4 records.');
  await sees(page, 'Kid');
});

test('an event that was also logged here is offered for review', async (t) => {
  const page = await newParent(t, { time });
  await tap(page, 'log-feed');
  await openImport(page);
  await pickFiles(page, [
    'a.csv',
    'Time of feeding,Milk type,Amount(ml)\n2027-01-06 11:59,Formula,90',
  ]);
  await tap(page, 'import-confirm');
  await tap(page, 'follow-imported');
  await sees(byId(page, 'review-pair'), '90 ml');
});

test("on the first screen, twins' files start a log with both", async (t) => {
  const page = await openApp(t, await serve(t), { time });
  await tap(page, 'import-start');
  const rows = ['Ann,2027-01-06 10:00,Wet', 'Bo,2027-01-06 10:00,Dirty'];
  await pickFiles(page, ['diaper.csv', ['Baby,Time,Status', ...rows].join('\n')]);
  await tap(page, 'import-child-1-new');
  for (const [name, button] of [
    ['Bo', 'import-child-done'],
    ['Ann', 'import-confirm'],
  ]) {
    await byId(page, 'baby-name')
      .and(page.locator(`[value=${name}]`))
      .waitFor();
    await byId(page, 'birth-date').fill('2026-12-01');
    await tap(page, 'sex-female');
    await tap(page, button);
  }
  await sees(page, 'Imported 2 records.');
  await sees(homeRows(page), 'Wet');
  await tap(page, 'child-1');
  await sees(homeRows(page), 'Dirty');
});
