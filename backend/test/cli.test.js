import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { VERSION } from '../version.js';
import { temporaryFolder } from './support/databases.js';
import { entry, idsOf, newEmail, ok, phone, refused, soloOwner } from './support/parents.js';
import {
  copyCheckout,
  runCommand,
  settingsFor,
  startProcess,
  stopsWith,
} from './support/processes.js';
import { testDatabase, testServer } from './support/setup.js';

test('--help and --version answer, whatever the settings', async () => {
  const broken = { PORT: 'none' };
  assert.match((await runCommand(['--help'], broken)).stdout, /baby-log backup <file>/);
  assert.equal((await runCommand(['--version'], broken)).stdout, `${VERSION}\n`);
});

test('a wrong setting is named, and its value is not repeated', () => {
  for (const [name, value] of [
    ['PORT', 'hunter2'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://root:hunter2@localhost/log'],
    ['SMTP_URL', 'user:hunter2@localhost'],
    ['MAIL_FROM', 'Baby Log'],
    ['PUBLIC_URL', 'log.example.com'],
    ['TRUST_PROXY', 'everyone'],
    ['SECRET_KEY', 'hunter2'],
    ['INVITE_GUESSES_PER_HOUR', '0'],
  ]) {
    const namesIt = ({ message }) =>
      message.startsWith(`${name} must`) && !message.includes('hunter2');
    assert.throws(() => readConfig({ [name]: value }), namesIt);
  }
});

test('an empty setting is an unset one, and no proxy is trusted unless it is named', () => {
  const { port, host, trustProxy } = readConfig({ PORT: '', HOST: ' ', TRUST_PROXY: '' });
  assert.deepEqual([port, host, trustProxy], [3000, '127.0.0.1', false]);
  assert.deepEqual(readConfig({ TRUST_PROXY: 'true' }).trustProxy, ['loopback']);
  assert.deepEqual(readConfig({ TRUST_PROXY: '10.0.0.0/8, ::1' }).trustProxy, [
    '10.0.0.0/8',
    '::1',
  ]);
});

test('the command stops with one line that says what is wrong', async (t) => {
  const { url } = await testServer({}, t);
  const { port } = new URL(url);
  await stopsWith(/SMTP_URL must be set in production/, [], { NODE_ENV: 'production' });
  await stopsWith(/already in use.*another PORT/, [], { PORT: port });
  await stopsWith(/cannot open the database at DATABASE_URL/, [], {
    DATABASE_URL: `postgres://log@/log?host=${temporaryFolder()}`,
  });
  await stopsWith(/unknown command "serf"/, ['serf']);
  await stopsWith(/backup takes one file name/, ['backup']);
  await stopsWith(/restore takes one file name/, ['restore', 'one', 'two']);
  await stopsWith(/there is no database/, ['backup', 'copy.sqlite']);
});

test('a file that is not a database is named, and left as it is', async () => {
  const DATA_DIR = temporaryFolder();
  const file = path.join(DATA_DIR, 'baby-log.sqlite');
  writeFileSync(file, 'something else, and long enough to have a header');
  await stopsWith(/baby-log.sqlite in DATA_DIR: file is not a database/, [], { DATA_DIR });
  assert.match(readFileSync(file, 'utf8'), /^something else/);
});

test('a database from a newer version is refused', async (t) => {
  const server = await testServer({}, t);
  const newer = sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`;
  await newer.execute(server.app.context.db);
  await stopsWith(/written by a newer version/, [], settingsFor(server));
});

test('settings come from .env, and the data is in the home folder by default', async (t) => {
  const home = temporaryFolder();
  writeFileSync(path.join(home, '.env'), 'PUBLIC_URL=https://log.example.com\n');
  const owner = await soloOwner(await startProcess(t, { DATA_DIR: '' }, home, copyCheckout()));
  assert.match((await ok(owner.invite())).link, /^https:\/\/log.example.com\/join\//);
  assert.ok(existsSync(path.join(home, '.baby-log/baby-log.sqlite')));
});

test('the default key is random, outlives a restart and stays out of backups', async (t) => {
  const [{ start, settings }, email] = [await testDatabase(t), newEmail()];
  const server = await start();
  await ok(phone(server).askForCode(email));
  const code = await server.codeFor(email);
  const file = path.join(temporaryFolder(), 'backup');
  await runCommand(['backup', file], settings);
  await server.stop('SIGTERM');

  const keyFile = path.join(settings.DATA_DIR, 'secret.key');
  assert.equal(statSync(keyFile).mode & 0o077, 0);
  assert.equal(readFileSync(file).includes(readFileSync(keyFile)), false);
  const thief = await testDatabase(t);
  await runCommand(['restore', file], thief.settings);
  await refused(phone(await thief.start()).verify(email, code), '400 code_expired');
  await ok(phone(await start()).verify(email, code));
});

test('a mail address that holds no secret is never the key', () => {
  const [DATABASE_URL, SMTP_URL] = ['postgres://localhost/log', 'smtp://localhost'];
  assert.equal(readConfig({ SMTP_URL }).secretKey, undefined);
  assert.throws(() => readConfig({ DATABASE_URL, SMTP_URL }), /SECRET_KEY must be set/);
  const SECRET_KEY = 'k'.repeat(32);
  assert.equal(readConfig({ DATABASE_URL, SMTP_URL, SECRET_KEY }).secretKey, SECRET_KEY);
  const withPassword = 'smtps://log:password@localhost';
  assert.equal(readConfig({ DATABASE_URL, SMTP_URL: withPassword }).secretKey, withPassword);
});

test('the server stops cleanly on SIGTERM, and has everything after a restart', async (t) => {
  const { start } = await testDatabase(t);
  const server = await start();
  const [owner, feed] = [await soloOwner(server), entry()];
  await ok(owner.push({ entries: [feed] }));
  const { code, stderr } = await server.stop('SIGTERM');
  assert.deepEqual([code, stderr], [0, '']);
  assert.deepEqual(idsOf(await owner.through(await start()).pullEntries()), [feed.id]);
});
