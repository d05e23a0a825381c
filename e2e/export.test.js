import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { byId, newParent, tap } from './support/app.js';
import { download } from './support/download.js';

const NOTE = '많이 먹음, "트림"\n두 번';

test('acceptance 11: five entries export as a header and five rows, with no network', async (t) => {
  const page = await newParent(t, { time: '2027-01-06T12:00:00+09:00' });
  await page.context().setOffline(true);
  const types = ['feed', 'diaper', 'sleep', 'diaper', 'diaper'];
  const onHome = page.getByTestId(/^entry-/);
  for (const [index, type] of types.entries()) {
    await page.clock.fastForward('01:00');
    await tap(page, `log-${type}`);
    await onHome.nth(index).waitFor();
  }
  await page.clock.fastForward('01:00');
  await onHome.filter({ hasText: 'Feed' }).click();
  await byId(page, 'amount').fill('120');
  await byId(page, 'note').fill(NOTE);
  await tap(page, 'back');

  await tap(page, 'tab-settings');
  await tap(page, 'unit-floz');
  const { name, text } = await download(page, 'export-entries');
  const { data: rows } = Papa.parse(text, { header: true });
  const [{ amount_ml, amount, amount_unit, note, recorded_by, started_at }] = rows;

  assert.equal(name, 'baby-log-entries-2027-01-06.csv');
  assert.match(text, /^\uFEFFid,/);
  assert.deepEqual(
    rows.map(({ type }) => type),
    types,
  );
  assert.deepEqual(
    [amount_ml, amount, amount_unit, note, recorded_by],
    ['120', '4.1', 'floz', NOTE, 'Mum'],
  );
  assert.match(started_at, /^2027-01-06T12:\d\d:\d\d\+09:00$/);
});
