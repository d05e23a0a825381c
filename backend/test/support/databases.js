import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { withOwnConnection } from '../../database/postgres.js';
import { connectSqlite } from '../../database/sqlite.js';
import { DATABASE_NAME } from '../../dataDir.js';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Options for a test that needs one of the two databases. */
export const POSTGRES_ONLY = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };
export const SQLITE_ONLY = { skip: Boolean(POSTGRES_URL) && 'is about SQLite' };

const folders = [];
process.once('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true })));

export function temporaryFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'baby-log-')));
  return folders.at(-1);
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise on SQLite. */
export async function createDatabase() {
  if (!POSTGRES_URL) return { dataDir: temporaryFolder(), drop: async () => {} };
  const name = `baby_log_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { databaseUrl: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Runs `work(db)` beside any server, on a connection of its own. */
export function withDatabase({ dataDir, databaseUrl }, work) {
  if (databaseUrl) return withOwnConnection(databaseUrl, work);
  const { db } = connectSqlite(path.join(dataDir, DATABASE_NAME));
  return work(db).finally(() => db.destroy());
}
