import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '../../app.js';
import { readConfig } from '../../config.js';
import { listTables } from '../../database/schema.js';
import { repeatFiled } from '../../services/shutOutRepeats.js';
import { temporaryFolder } from './databases.js';
import { createFaults } from './faults.js';

/** Builds the app with the faults ahead of all its own hooks, as a network would be. */
function buildWithFaults(install, ...options) {
  const onCreated = ({ fastify }) => install(fastify);
  subscribe('fastify.initialization', onCreated);
  const building = buildApp(...options);
  unsubscribe('fastify.initialization', onCreated);
  return building;
}

/**
 * The real backend for tests, on loopback and an in-memory database unless told otherwise.
 *
 * - `dataDir` or `databaseUrl`: keep the data there.
 * - `port`: a fixed port. `listen: false`: none, for `app.inject`.
 * - `now`: the clock, to which `advanceClock` adds.
 * - `web`: serve the web build, or the folder given.
 * - `realLimits`: keep the limits on guesses and mails, which are otherwise out of reach.
 * - `waitMs`: how long a long poll lasts. `env`: any other setting.
 * - `config`: values that no setting reaches.
 */
export async function startServer(options = {}) {
  const { dataDir, databaseUrl, port = 0, listen = true, now = Date.now, web, env } = options;
  const config = readConfig({
    DATA_DIR: dataDir ?? temporaryFolder(),
    DATABASE_URL: databaseUrl,
    ...env,
  });
  if (!dataDir) Object.assign(config, { databaseFile: ':memory:', secretKey: 'development' });
  if (web !== true) config.webDir = web;
  config.waitMs = options.waitMs ?? config.waitMs;
  Object.assign(config, options.config);
  if (!options.realLimits) for (const name in config.tries) config.tries[name] = 1e9;

  let offset = 0;
  const clock = () => now() + offset;
  const codes = new Map();
  const mailbox = { sendCode: async ({ email, code }) => codes.set(email, code) };
  const { faults, install } = createFaults();
  const app = await buildWithFaults(install, config, {
    now: clock,
    mailer: config.smtpUrl ? undefined : mailbox,
    logStream: options.logStream,
  });
  const url = listen ? await app.listen({ port, host: '127.0.0.1' }) : undefined;
  const { db } = app.context;
  // The tables that others refer to come first.
  const tables = [...new Set(['households', 'users', 'tokens', ...(await listTables(db))])];

  return {
    url,
    app,
    faults,
    now: clock,
    codeFor: (email) => codes.get(email.trim().toLowerCase()),
    advanceClock(ms) {
      offset += ms;
    },

    /** Resolves to every row of every table. */
    snapshot: () =>
      db.transaction().execute(async (trx) => {
        const rows = {};
        for (const table of tables) rows[table] = await trx.selectFrom(table).selectAll().execute();
        return rows;
      }),

    /** Puts a snapshot back. As a real restore does, it takes until after the last change time. */
    restore: (snapshot) =>
      db.transaction().execute(async (trx) => {
        for (const row of await trx.selectFrom('households').select('clock').execute())
          offset += Math.max(0, row.clock + 1 - clock());
        for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
        for (const table of tables)
          for (const row of snapshot[table]) await trx.insertInto(table).values(row).execute();
      }),

    /** What a start does after a restore, if DATA_DIR was not lost with the database. */
    repeatFiled: () => repeatFiled(app.context),

    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
    },
  };
}
