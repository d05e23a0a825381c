import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openDatabase } from '../src/db/database.js';
import { listSetAside } from '../src/db/account/setAside.js';
import { authorNameOf } from '../src/domain/authors.js';
import { liveRecords } from './support/importing.js';
import { openConnection } from './support/sqlite.js';
import { bottle, bring, huckleberry, stepsOn, undo } from './support/steps.js';

process.env.TZ = 'UTC';

// Version 1.1 wrote this file, which cannot be made again. A merge added a note to Mum's 1 ml, and
// brought 2 ml and 3 ml, which she made 4. One import brought Gran's 90 ml, and the last one 100 ml,
// which Dad made 5, and 110 and 120.
const STORED = readFileSync(new URL('fixtures/steps-by-1.1.db', import.meta.url));

const openOldPhone = async () => ({
  db: await openDatabase(openConnection(Buffer.from(STORED))),
  now: () => Date.parse('2027-01-12T00:00:00Z'),
});

test("version 1.1's last merge and last import can still be undone", async () => {
  const phone = await openOldPhone();
  const undoOf = async (how) =>
    undo(
      phone,
      (await stepsOn(phone)).findIndex((step) => step.how === how),
    );
  assert.deepEqual(await undoOf('imported'), { going: 2, staying: 1, reverted: 0 });
  assert.deepEqual(await undoOf('merged'), { going: 1, staying: 1, reverted: 1 });
  assert.deepEqual(
    (await liveRecords(phone.db)).map((entry) => [
      entry.amount_ml,
      entry.note,
      authorNameOf(entry),
    ]),
    [
      [90, null, 'Gran'],
      [5, null, 'Huckleberry'],
      [1, null, undefined],
      [4, null, undefined],
    ],
  );
  assert.equal((await phone.db.read(listSetAside))[0].entries, 2);
});

test('a row that version 1.1 imported is known again, and one that has moved is marked', async () => {
  const phone = await openOldPhone();
  const rows = [bottle('09', 90, 'Gran'), bottle(10, 100), bottle('11:20', 110), bottle(12, 125)];
  const { records, corrected, moved } = await bring(phone, huckleberry(...rows));
  assert.deepEqual([records, corrected, moved], [1, 1, 1]);
});

test('the rows of one minute get the ids that version 1.1 gave them', async () => {
  const phone = await openOldPhone();
  const rows = [
    [90, 'Zed'],
    [50, '할머니'],
    [500, 'Al'],
    [51, 'Al'],
    [7, ''],
  ];
  await bring(phone, huckleberry(...rows.map((row) => bottle(20, ...row))));
  const added = (await liveRecords(phone.db)).filter(({ started_at }) =>
    started_at.includes('03-02T20'),
  );
  assert.deepEqual(Object.fromEntries(added.map((row) => [row.amount_ml, row.id.slice(-8)])), {
    7: 'baf7f3e4',
    50: '6d977e67',
    51: 'e274f335',
    90: '0d232ff3',
    500: 'dbd04276',
  });
});
