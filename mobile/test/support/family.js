import assert from 'node:assert/strict';
import { KINDS } from '@baby-log/core';
import { createDatabase } from '../../../backend/test/support/databases.js';
import { startServer } from '../../../backend/test/support/server.js';
import { openDevice } from './device.js';

export const MUM = 'mum@example.com';
export const DAD = 'dad@example.com';

const TODAY = { openDevice, startServer };

/**
 * A backend for one test, with ways to make the phones that most stories begin with. The options of
 * the server and of each phone can name another `version`, from versions.js.
 */
export async function openWorld(t, { version = TODAY, ...serverOptions } = {}) {
  const server = await version.startServer(serverOptions);
  const devices = [];

  /** Switches off every phone made so far. */
  async function closePhones() {
    for (const device of devices.splice(0)) await device.close();
  }
  t.after(() => closePhones().then(() => server.close()));

  async function phone({ version = TODAY, ...options } = {}) {
    devices.push(await version.openDevice(server, options));
    return Object.assign(devices.at(-1), { version });
  }

  /** Kills the app, and gives the same phone with another version installed. */
  async function updateApp(device, version = TODAY) {
    const { connection, secrets, clockErrorMs } = device;
    await device.reopen();
    devices.splice(devices.indexOf(device), 1);
    return Object.assign(await phone({ version, connection, secrets }), { clockErrorMs });
  }

  /** Starts another version of the server on the same `dataDir`. */
  async function updateServer(version = TODAY) {
    await server.close();
    Object.assign(server, await version.startServer(serverOptions));
  }

  /** A parent who has logged alone, on a device-only log. */
  async function solo(name, entries = 0, options = {}) {
    const device = await phone(options);
    await device.onboard(name);
    await device.addMany(entries);
    return device;
  }

  /** A parent whose log is on the server. */
  async function linked(name, email, entries, options) {
    const device = await solo(name, entries, options);
    await device.signIn(email);
    await device.sync.syncNow();
    return device;
  }

  /** A linked owner and an anonymous partner, in step with each other. */
  async function couple({ email = MUM, ...options } = {}) {
    const mum = await linked('Mum', email, 0, options);
    const dad = await solo('Dad', 0, options);
    await invite(mum, dad);
    await settle(dad, mum);
    return { mum, dad };
  }

  return { server, phone, solo, linked, couple, closePhones, updateApp, updateServer };
}

/** As `openWorld`, on PostgreSQL when TEST_DATABASE_URL is set. */
export async function openWorldOnEitherDatabase(t) {
  const { databaseUrl, drop } = await createDatabase();
  const world = await openWorld(t, { databaseUrl });
  t.after(drop);
  return world;
}

export async function invite(owner, joiner, options) {
  const { code } = await owner.account.createInvite();
  await joiner.account.previewInvite(code);
  await joiner.account.join(code, options);
  return code;
}

/** Syncs the phones in turn, often enough for a change, and a merge of it, to reach them all. */
export async function settle(...devices) {
  for (let round = 0; round < 3; round += 1) {
    for (const device of devices) await device.sync.syncNow();
  }
}

export async function assertInStep(first, ...others) {
  assert.equal(await first.waiting(), 0);
  for (const other of others) {
    for (const kind of KINDS) assert.deepEqual(await other.rows(kind), await first.rows(kind));
  }
}
