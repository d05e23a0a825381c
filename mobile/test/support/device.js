import { randomUUID } from 'node:crypto';
import { toInstant } from '@baby-log/core';
import { createRecord, editRecord } from '../../src/db/edits.js';
import { readLog, startLog } from '../../src/db/logs.js';
import { readOverview } from '../../src/db/overview.js';
import { editProfile } from '../../src/db/account/profile.js';
import { CURRENT_LOG, findRecord, selectRecords } from '../../src/db/rows.js';
import { countWaiting } from '../../src/db/waiting.js';
import { openPhone } from '../../src/sync/phone.js';
import { BABY, openMigrated } from './log.js';
import { createNetwork } from './network.js';
import { never } from './until.js';

export const KILLED = Symbol('killed');

function memorySecrets() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** One run of the app. Once killed, every call that it makes to the outside hangs for ever. */
function createLife() {
  let stepsLeft = Infinity;
  let die;
  const death = new Promise((resolve) => (die = () => resolve(KILLED)));
  async function step() {
    stepsLeft -= 1;
    if (stepsLeft >= 0) return;
    die();
    await never();
  }
  const mortal =
    (call) =>
    async (...args) => {
      await step();
      return call(...args);
    };
  return {
    death,
    step,
    mortal,
    mortalObject: (calls) =>
      Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, mortal(call)])),
    killAfter: (steps) => (stepsLeft = steps),
  };
}

/**
 * The real client on real SQLite, with a keychain, a clock and a network that a test can break.
 * `options` go to `openPhone`; pass `adapter: 'http'` for real HTTP in place of `network`.
 */
export async function openDevice(server, options = {}) {
  const { connection = await openMigrated(), secrets = memorySecrets(), ...rest } = options;
  const network = createNetwork(server);
  let life;

  function kill() {
    life.killAfter(0);
    // This only clears the timers: nothing that the app asks for from here on happens.
    device.sync.stop();
  }

  const device = {
    connection,
    secrets,
    network,
    clockErrorMs: 0,
    now: () => server.now() + device.clockErrorMs,

    async close() {
      kill();
      await connection.closeAsync();
    },

    /** Kills the app, if it runs, and opens it again on the same disk and keychain. */
    async reopen() {
      if (life) kill();
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      const { mortal, mortalObject, step } = (life = createLife());
      const phone = await openPhone({
        connection: mortalObject(connection),
        secrets: mortalObject(secrets),
        adapter: mortal((config) => network.adapter(config).finally(step)),
        randomSecret: randomUUID,
        serverUrl: server.url,
        now: device.now,
        ...rest,
      });
      return Object.assign(device, phone);
    },

    /** Runs `action`, but kills the app after that many SQL, keychain and network steps. */
    killDuring(steps, action) {
      life.killAfter(steps);
      return Promise.race([action(), life.death]).finally(device.reopen);
    },

    onboard: (displayName = '', baby = BABY) =>
      device.db.write((sql) => startLog(sql, { baby, displayName }, device.now())),

    add: (values = {}, kind = 'entries') =>
      device.db.write((sql) => createRecord(sql, kind, withDefaults(kind, values), device.now())),

    addMany: (count, values = {}) =>
      device.db.write(async (sql) => {
        for (let made = 0; made < count; made += 1) {
          await createRecord(sql, 'entries', withDefaults('entries', values), device.now());
        }
      }),

    /** An entry that the server rejects, as an app with looser rules would have stored it. */
    addInvalid: (values) =>
      device.db.write(async (sql) => {
        const entry = await createRecord(
          sql,
          'entries',
          withDefaults('entries', values),
          device.now(),
        );
        await sql.run('UPDATE entries SET amount_ml = 9999 WHERE id = ?', [entry.id]);
        return entry;
      }),

    edit: (id, changes, kind = 'entries') =>
      device.db.write((sql) => editRecord(sql, kind, id, changes, device.now())),

    editProfile: (changes) => device.db.write((sql) => editProfile(sql, changes, device.now())),

    find: (id, kind = 'entries') => device.db.read((sql) => findRecord(sql, kind, id)),

    /** The current log's rows, tombstones included, in the order of their ids. */
    rows: (kind = 'entries') =>
      device.db.read((sql) =>
        selectRecords(sql, `SELECT * FROM ${kind} WHERE log_id = ${CURRENT_LOG} ORDER BY id`),
      ),

    ids: async () => (await device.rows()).map((row) => row.id),
    log: () => device.db.read(readLog),
    standing: async () => (await device.db.read(readOverview)).standing,
    state: async () => (await device.standing()).state,
    notices: async () => (await device.standing()).notices.map((notice) => notice.topic),
    waiting: () => device.db.read(countWaiting),
    status: () => device.sync.status.getState(),

    /** A request with this parent's token, as another program would send it. Gives the reply. */
    async callRaw(method, url, payload) {
      const token = JSON.parse(await secrets.get('tokens'))[(await device.log()).userId];
      const headers = { authorization: `Bearer ${token}` };
      const { body } = await server.app.inject({ method, url, headers, payload });
      return body && JSON.parse(body);
    },

    pushRaw: (...entries) => device.callRaw('POST', '/sync/push', { entries }),

    async verify(email) {
      await device.account.startEmail(email, 'en');
      return device.account.verifyEmail(email, await server.codeFor(email));
    },

    /** As `verify`, but on a new phone the parent also says that the email is their own. */
    async signIn(email) {
      const outcome = await device.verify(email);
      if (outcome !== 'question' || (await device.log())) return outcome;
      await device.account.answerQuestion({ merge: true });
      return 'signed_in';
    },
  };

  const withDefaults = (kind, values) =>
    kind === 'entries' ? { type: 'feed', started_at: toInstant(device.now()), ...values } : values;

  return device.reopen();
}
