import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../src/db/database.js';
import { readVersions } from '../src/db/earlierVersions.js';
import { KILLED, openDevice } from './support/device.js';
import { readWhole } from './support/readWhole.js';
import { openConnection } from './support/sqlite.js';

const NO_SERVER = { now: Date.now };

function tempFile(t) {
  const folder = mkdtempSync(join(tmpdir(), 'baby-log-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return join(folder, 'phone.db');
}

const fixture = (name) => new URL(`fixtures/${name}`, import.meta.url);

// A field that was added since a fixture was made is empty in its records.
const withoutEmpty = (whole) => JSON.parse(JSON.stringify(whole, (_, value) => value ?? undefined));

function openFixture(t, name) {
  const file = tempFile(t);
  copyFileSync(fixture(`${name}.db`), file);
  return openConnection(file);
}

/** Opening must fail, and leave the file and the keychain as they were. */
async function assertUntouched(file, error) {
  const before = readFileSync(file);
  const connection = openConnection(file);
  const secrets = { remove: () => assert.fail('The keychain was cleared') };
  await assert.rejects(openDevice(NO_SERVER, { connection, secrets }), error);
  await connection.closeAsync();
  assert.deepEqual(readFileSync(file), before);
}

test('a migration that fails half way leaves nothing, and runs whole the next time', async () => {
  const connection = openConnection();
  await connection.execAsync('CREATE TABLE measurements (in_the_way)');
  await assert.rejects(openDatabase(connection), /measurements already exists/);
  const tables = await connection.getAllAsync('SELECT name FROM sqlite_schema', []);
  assert.deepEqual(tables, [{ name: 'measurements' }]);
  await connection.execAsync('DROP TABLE measurements');
  const db = await openDatabase(connection);
  assert.deepEqual(await db.read((sql) => sql.all('SELECT * FROM entries')), []);
});

test('a database from a newer app is refused and left untouched', async (t) => {
  const file = tempFile(t);
  const newer = openConnection(file);
  await newer.execAsync('CREATE TABLE from_the_future (x); PRAGMA user_version = 999');
  await newer.closeAsync();
  await assertUntouched(file, { name: 'NewerDatabaseError' });
});

test('a file that will not open is left untouched', async (t) => {
  const file = tempFile(t);
  writeFileSync(file, 'This was a database once. '.repeat(500));
  await assertUntouched(file, /not a database/);
});

test('a tap is stored whole or not at all, wherever the app is killed', async (t) => {
  const phone = await openDevice(NO_SERVER, { connection: openConnection(tempFile(t)) });
  await phone.onboard();
  let steps = 0;
  while ((await phone.killDuring(steps, phone.add)) === KILLED) {
    assert.deepEqual(await phone.rows(), []);
    steps += 1;
  }
  assert.equal((await phone.rows()).length, 1);
});

// Never regenerate a fixture. A schema change is a new migration, and a new fixture beside these.
for (const name of ['phone-1', 'phone-5', 'phone-13']) {
  test(`the released database ${name} opens whole, and takes a tap`, async (t) => {
    const phone = await openDevice(NO_SERVER, { connection: openFixture(t, name) });
    const recorded = JSON.parse(readFileSync(fixture(`${name}.json`)));
    assert.deepEqual(withoutEmpty(await readWhole(phone)), withoutEmpty(recorded));
    assert.ok(await phone.find((await phone.add()).id));
  });

  test(`a released migration is never edited: ${name} upgrades to the schema of a new file`, async (t) => {
    async function schemaOf(connection) {
      const db = await openDatabase(connection);
      return db.read((sql) => sql.all('SELECT sql FROM sqlite_schema ORDER BY name'));
    }
    assert.deepEqual(await schemaOf(openFixture(t, name)), await schemaOf(openConnection()));
  });
}

test('the earlier versions in phone-13 are still offered', async (t) => {
  const phone = await openDevice(NO_SERVER, { connection: openFixture(t, 'phone-13') });
  const { id, updated_at } = (await phone.rows()).find((entry) => entry.dose);
  const versions = await phone.db.read((sql) =>
    readVersions(sql, 'entries', id, Date.parse(updated_at)),
  );
  assert.deepEqual(
    versions.map(({ restored }) => restored.dose),
    ['2.5 ml', '4 ml'],
  );
});
