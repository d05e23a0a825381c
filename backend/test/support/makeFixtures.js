// Usage: node backend/test/support/withPostgres.js node backend/test/support/makeFixtures.js
// Writes the fixtures of today's format, named after the last migration. Run it before a release
// that has a new one. The set of a format that has been released must never be made again.
import { randomUUID } from 'node:crypto';
import { chmodSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as prettier from 'prettier';
import { readConfig } from '../../config.js';
import { backUp } from '../../database/backup.js';
import { restore } from '../../database/restore.js';
import { MIGRATIONS } from '../../migrations/index.js';
import { createDatabase, temporaryFolder } from './databases.js';
import {
  AT,
  anonymous,
  baby,
  entry,
  family,
  later,
  measurement,
  ok,
  phone,
  soloOwner,
} from './parents.js';
import { settingsFor } from './processes.js';
import { startServer } from './server.js';

const NOW = '2027-01-02T00:00:00.000Z';
const [format] = Object.keys(MIGRATIONS).at(-1).split('-');
const fileFor = (extension) => path.join(import.meta.dirname, `../fixtures/${format}.${extension}`);

const RECORDS = {
  entries: [
    entry({ type: 'diaper', diaper_kind: 'both' }),
    entry({ feed_kind: 'bottle', milk: 'formula', amount_ml: 118.294, note: '잘 먹었어요 👶' }),
    entry({ feed_kind: 'breast_left', left_seconds: 420, timer: 'running', timer_at: AT }),
    entry({ type: 'sleep', ended_at: later(AT, 7_200_000), field_at: { ended_at: AT } }),
    entry({ type: 'other', other_kind: 'medicine', medicine_name: 'Vitamin D', dose: '1 drop' }),
    entry({ type: 'other', other_kind: 'bath', deleted: true }),
    entry({ field_of_a_later_version: 'kept' }),
  ],
  measurements: [measurement({ height_cm: 59.5, head_cm: 39 })],
};

/** Puts a row in every table that keeps any. Resolves to what the test needs to know of them. */
async function fill(server) {
  const { owner, partner } = await family(server);
  const seen = (await ok(partner.push(RECORDS))).changed_at;
  await ok(owner.push({ entries: [entry()] }));
  const [sibling, moved] = [baby({ name: '서우', sex: 'male', due_date: '2026-10-20' }), entry()];
  await ok(owner.push({ entries: [moved] }));
  const [baby_id, updated_at] = [sibling.id, later(AT, 1000)];
  const move = { ...moved, baby_id, updated_at, field_at: { baby_id: updated_at, rest: AT } };
  await ok(owner.push({ children: true, babies: [sibling], entries: [entry({ baby_id }), move] }));
  await ok(partner.pull());
  const brought = { how: 'merged', entries: 7, measurements: 1, changed: 0, at: AT };
  await ok(partner.edit({ display_name: '아빠', colour: 'forest', profile_at: AT, brought }));
  const widget = await ok(partner.call('POST', '/widget/token'));

  const authors = [{ user_id: randomUUID(), display_name: 'Granny', colour: 'amber' }];
  const [inviter, removed] = [await soloOwner(server, { authors }), await anonymous(server)];
  await removed.join(inviter);
  await ok(inviter.remove(removed));
  const { code, key } = await ok(inviter.invite());
  const deleted = await soloOwner(server);
  await ok(deleted.call('DELETE', '/account'));

  const mailed = { email: 'waiting@example.com', secret: randomUUID() };
  await ok(phone(server).askForCode(mailed.email, 'en', { secret: mailed.secret }));
  const widgetSync = { household_id: owner.household_id, now: Date.parse(NOW), taps: [] };
  return {
    owner: { token: owner.token, email: owner.email, user_id: owner.user_id },
    anonymous: { user_id: partner.user_id, secret: partner.secret },
    mailed: { ...mailed, code: server.codeFor(mailed.email) },
    questions: [
      [owner, 'GET', '/sync/pull'],
      [owner, 'GET', '/sync/pull?children=1'],
      [owner, 'GET', '/account'],
      [partner, 'GET', `/sync/pull?since=${seen}&seen=${seen}`],
      [widget, 'POST', '/widget/sync', widgetSync],
      [inviter, 'GET', '/account'],
      [inviter, 'GET', `/households/${inviter.household_id}/invites`],
      [removed, 'GET', '/sync/pull'],
      [removed, 'POST', '/invites/redeem', { code, key, preview: true }],
      [deleted, 'GET', '/account'],
    ],
  };
}

async function save(database, extension) {
  rmSync(fileFor(extension), { force: true });
  await backUp(readConfig(settingsFor(database)), fileFor(extension));
  chmodSync(fileFor(extension), 0o644);
}

const { drop, ...postgres } = await createDatabase();
if (!postgres.databaseUrl) throw new Error('Run this through withPostgres.js');

const dataDir = temporaryFolder();
const config = { secretKey: 'development' };
const server = await startServer({ dataDir, config, now: () => Date.parse(NOW) });
const { questions, ...people } = await fill(server);
await save({ dataDir }, 'sqlite');
await restore(readConfig(settingsFor(postgres)), fileFor('sqlite'));
await save(postgres, 'pgdump');

const exchanges = [];
for (const [{ token }, ...request] of questions)
  exchanges.push({ token, request, reply: (await phone(server, { token }).call(...request)).body });
// A head's `rules` change with every version.
const lasting = (name, value) => (name === 'rules' ? undefined : value);
const json = JSON.stringify({ now: NOW, ...people, exchanges }, lasting, 2);
const style = { ...(await prettier.resolveConfig(fileFor('json'))), parser: 'json' };
writeFileSync(fileFor('json'), await prettier.format(json, style));

await server.close();
await drop();
