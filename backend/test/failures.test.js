import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startMailServer } from './support/mail.js';
import { entries, newEmail, ok, phone, refused, soloOwner } from './support/parents.js';
import { until } from './support/processes.js';
import { testDatabase, testServer } from './support/setup.js';

const run = (db, statement) => sql.raw(statement).execute(db);

/** Leaves room for a small write and no more. Resolves to the function that makes room again. */
async function fillSqlite(db) {
  const { rows } = await run(db, 'pragma page_count');
  await run(db, `pragma max_page_count = ${rows[0].page_count + 100}`);
  return () => run(db, 'pragma max_page_count = 1000000');
}

/** A shared cluster's disk cannot be filled, so this raises the error that a full one does. */
async function fillPostgres(db) {
  await run(
    db,
    `create function no_room() returns trigger language plpgsql as
    $$ begin raise 'the disk is full' using errcode = 'disk_full'; end $$`,
  );
  for (const table of ['records', 'write_probes'])
    await run(db, `create trigger no_room before insert on ${table} execute function no_room()`);
  return () => run(db, 'drop function no_room cascade');
}

async function loggingServer(t) {
  const log = [];
  const server = await testServer(
    { logStream: { write: (line) => log.push(JSON.parse(line)) } },
    t,
  );
  const reasonsFor = (message) =>
    log.filter(({ msg }) => msg === message).map(({ err }) => err.message);
  return { ...server, db: server.app.context.db, reasonsFor };
}

test('on a full disk the log says so, and /health fails until there is room', async (t) => {
  const server = await loggingServer(t);
  const [owner, batch] = [await soloOwner(server), entries(1000)];
  const makeRoom = await (server.dataDir ? fillSqlite : fillPostgres)(server.db);

  await refused(owner.push({ entries: batch }), '500 server_error');
  await refused(owner.call('GET', '/health'), '503 server_error');
  for (const message of ['Request failed', 'Health check failed'])
    assert.match(server.reasonsFor(message).join(), /disk is full$/);
  assert.deepEqual(await owner.pullEntries(), []);

  await makeRoom();
  await until(async () => (await owner.call('GET', '/health')).status === 200);
  await ok(owner.push({ entries: batch }));
  assert.deepEqual((await server.snapshot()).write_probes, []);
});

test('a transaction that the database has already ended fails with its own error', async (t) => {
  const { db, dataDir } = await loggingServer(t);
  const [statement, reason] = dataDir
    ? ['insert or rollback into write_probes values (null)', /NOT NULL/]
    : ['select pg_terminate_backend(pg_backend_pid())', /terminating connection/];
  await assert.rejects(
    db.transaction().execute((trx) => run(trx, statement)),
    reason,
  );
  await db.transaction().execute((trx) => run(trx, 'select 1'));
});

test('a stop has a deadline, whatever still hangs', async (t) => {
  const [{ start }, post] = [await testDatabase(t), await startMailServer(t)];
  post.held = new Promise(() => {});
  const server = await start({ SMTP_URL: post.smtpUrl });
  const asking = assert.rejects(phone(server).askForCode(newEmail()));
  await until(() => post.inbox.length > 0);

  const { code, stderr } = await server.stop('SIGTERM');
  assert.equal(code, 1);
  assert.match(stderr, /Still busy 8 s after the signal to stop/);
  await asking;
});
