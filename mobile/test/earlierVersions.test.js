import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, STATED_FIELDS, toInstant } from '@baby-log/core';
import { stepTimer } from '../src/db/nursing.js';
import { clearPhone } from '../src/db/account/phone.js';
import { readVersions, restoreVersion } from '../src/db/earlierVersions.js';
import { startTimer } from '../src/domain/nursing.js';
import { openWorld, settle } from './support/family.js';

const versionsOn = (phone, id, kind = 'entries', now = phone.now()) =>
  phone.db.read((sql) => readVersions(sql, kind, id, now));
const restoreOn = (phone, version) =>
  phone.db.write((sql) => restoreVersion(sql, version, phone.now()));
const countKept = async (phone) =>
  (await phone.db.read((sql) => sql.all('SELECT 1 FROM earlier_versions'))).length;

const alone = async (t) => (await openWorld(t)).solo('Mum');

test('a value that the partner replaced comes back as an edit, and what came since stays', async (t) => {
  const { mum, dad } = await (await openWorld(t)).couple();
  const { id } = await mum.add({ feed_kind: 'bottle', amount_ml: 120 });
  await settle(mum, dad);
  await dad.edit(id, { amount_ml: 12, note: 'burped' });
  await settle(dad, mum);
  const [version, ...others] = await versionsOn(mum, id);
  assert.deepEqual([version.restored.amount_ml, others], [120, []]);

  await restoreOn(mum, version);
  await settle(mum, dad);
  const { amount_ml, note } = await dad.find(id);
  assert.deepEqual([amount_ml, note], [120, 'burped']);
  assert.deepEqual(
    (await versionsOn(dad, id)).map(({ restored }) => restored.amount_ml),
    [12],
  );
});

test('a kind comes back with all its details, and without those of the kind that replaced it', async (t) => {
  const phone = await alone(t);
  const dose = { other_kind: 'medicine', medicine_name: 'Tylenol', dose: '2.5 ml' };
  const { id } = await phone.add({ type: 'other', ...dose });
  await phone.edit(id, { other_kind: 'temperature', medicine_name: null, dose: null });
  await phone.edit(id, { temperature_c: 38.9 });
  await restoreOn(phone, (await versionsOn(phone, id))[0]);
  const entry = await phone.find(id);
  assert.deepEqual({ ...entry, ...dose, temperature_c: null }, entry);
  assert.equal((await versionsOn(phone, id))[0].restored.temperature_c, 38.9);
});

test('a tap, a first value, a longer note, a timer and a deletion keep nothing', async (t) => {
  const { server, solo } = await openWorld(t);
  const phone = await solo('Mum');
  const { id, started_at } = await phone.add();
  await phone.edit(id, { feed_kind: 'breast_left', ...startTimer({ started_at }), note: 'calm' });
  for (const step of ['switch', 'pause', 'resume', 'switch', 'done']) {
    server.advanceClock(3 * MINUTE_MS);
    await phone.db.write((sql) => stepTimer(sql, id, step, phone.now()));
  }
  await phone.edit(id, { note: 'calm\nthen asleep' });
  await phone.edit(id, { deleted: true });
  assert.equal(await countKept(phone), 0);
});

test('a note is kept even where the new one ends with it', async (t) => {
  const phone = await alone(t);
  const { id } = await phone.add({ note: 'fever' });
  await phone.edit(id, { note: 'no fever' });
  assert.equal((await versionsOn(phone, id))[0].restored.note, 'fever');
});

test('a start comes back without the length that the feed had then', async (t) => {
  const phone = await alone(t);
  const at = (minutes) => toInstant(Date.UTC(2027, 0, 6, 3, minutes));
  const { id } = await phone.add({ started_at: at(20), ended_at: at(30) });
  await phone.edit(id, { started_at: at(0), ended_at: at(10) });
  await phone.edit(id, { ended_at: at(15) });
  const times = (await versionsOn(phone, id)).map(({ restored }) => [
    restored.started_at,
    restored.ended_at,
  ]);
  assert.deepEqual(times, [
    [at(0), at(10)],
    [at(20), at(35)],
  ]);
});

test('no statement goes round it, for any stated field', async (t) => {
  const phone = await alone(t);
  const ids = {
    entries: (await phone.add()).id,
    measurements: (await phone.add({ measured_on: '2027-01-05', weight_kg: 5 }, 'measurements')).id,
  };
  for (const [kind, id] of Object.entries(ids)) {
    for (const field of STATED_FIELDS[kind]) {
      const { fields } = await phone.db.write(async (sql) => {
        for (const value of [7, 3])
          await sql.run(`UPDATE ${kind} SET ${field} = ? WHERE id = ?`, [value, id]);
        return sql.first(
          `SELECT fields FROM earlier_versions WHERE was ->> '${field}' + 0 = 7 ORDER BY rowid DESC`,
        );
      });
      assert.equal(fields, field);
    }
  }
});

test('a version is offered for 30 days, dropped by a later edit, and erased with the log', async (t) => {
  const phone = await alone(t);
  const { id } = await phone.add({ measured_on: '2027-01-05', weight_kg: 5 }, 'measurements');
  await phone.edit(id, { weight_kg: 6 }, 'measurements');
  const after = async (days) =>
    (await versionsOn(phone, id, 'measurements', phone.now() + days * DAY_MS)).length;
  assert.deepEqual([await after(29.9), await after(30.1)], [1, 0]);

  const longAgo = toInstant(Date.now() - 31 * DAY_MS);
  await phone.db.write((sql) => sql.run('UPDATE earlier_versions SET replaced_at = ?', [longAgo]));
  await phone.edit(id, { weight_kg: 7 }, 'measurements');
  assert.equal(await countKept(phone), 1);
  await phone.db.write(clearPhone);
  assert.equal(await countKept(phone), 0);
});
