import { openDatabase } from '../../src/db/database.js';
import { createRecord } from '../../src/db/edits.js';
import { ensurePhone, startLog } from '../../src/db/logs.js';
import { openConnection } from './sqlite.js';

export const BABY = { name: 'Jiwoo', birth_date: '2026-10-08', sex: 'female' };

let migrated;

/** An empty database in memory, copied from one that has been through the migrations. */
export async function openMigrated() {
  if (!migrated) {
    const connection = openConnection();
    await openDatabase(connection);
    migrated = await connection.serializeAsync();
  }
  return openConnection(migrated);
}

/** A phone's database just after onboarding. */
export async function openLog(connection) {
  const db = await openDatabase(connection ?? (await openMigrated()));
  await db.write(async (sql) => {
    await ensurePhone(sql);
    await startLog(sql, { baby: BABY }, Date.parse('2026-10-08T00:00:00Z'));
  });
  return db;
}

export const addEntry = (db, values) =>
  db.write((sql) => createRecord(sql, 'entries', values, Date.parse(values.started_at)));
