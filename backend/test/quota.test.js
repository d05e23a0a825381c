import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core';
import { deleteExpired } from '../models/expiry.js';
import {
  anonymous,
  entries,
  family,
  linked,
  newEmail,
  ok,
  phone,
  refused,
} from './support/parents.js';
import { testServer } from './support/setup.js';

async function serverWith(t, tries) {
  const server = await testServer({}, t);
  Object.assign(server.app.context.config.tries, tries);
  return server;
}

const signInAgain = ({ call, user_id, secret }) =>
  call('POST', '/auth/anonymous', { user_id, secret });

test('one network address makes only so many anonymous accounts an hour', async (t) => {
  const server = await serverWith(t, { anonymousFromNetwork: 2 });
  await Promise.all([anonymous(server), anonymous(server)]);
  await refused(phone(server).call('POST', '/auth/anonymous'), '429 too_many_tries');
  assert.equal((await server.snapshot()).users.length, 2);
  server.advanceClock(HOUR_MS);
  await anonymous(server);
});

test('an anonymous account that signs in over and over keeps few tokens, and its last works', async (t) => {
  const server = await testServer({}, t);
  const parent = await anonymous(server);
  for (let round = 0; round < 25; round++) parent.token = (await ok(signInAgain(parent))).token;
  assert.ok((await server.snapshot()).tokens.length <= 10);
  await ok(parent.call('GET', '/account'));
});

test('an account with no email and no log is swept after a day, and can register again', async (t) => {
  const server = await testServer({}, t);
  const { owner, partner } = await family(server);
  await ok(owner.remove(partner));
  const [withEmail, idle] = [await linked(server), await anonymous(server)];
  server.advanceClock(DAY_MS);
  const recent = await anonymous(server);
  await deleteExpired(server.app.context.db, server.now());

  for (const kept of [owner, partner, withEmail, recent]) await ok(kept.call('GET', '/account'));
  await refused(idle.call('GET', '/account'), '401 unauthorized');
  assert.equal((await ok(signInAgain(idle))).user_id, idle.user_id);
});

test('guesses at ever new emails store nothing', async (t) => {
  const server = await testServer({}, t);
  await refused(phone(server).verify(newEmail(), '000000'), '400 code_expired');
  assert.deepEqual((await server.snapshot()).tries, []);
});

test('a log takes only so much an hour, and a repeated push counts once', async (t) => {
  const server = await serverWith(t, { kilobytesByHand: 10 });
  const { partner } = await family(server);
  const [first, longNote] = [entries(6), entries(1, { note: '가'.repeat(2000) })];
  await ok(partner.push({ entries: first }));
  await ok(partner.push({ entries: first }));
  await refused(partner.push({ entries: longNote }), '429 too_many_tries');
  server.advanceClock(HOUR_MS);
  await ok(partner.push({ entries: longNote }));
});

test("bulk that has used up the hour leaves room for a parent's own", async (t) => {
  const { partner } = await family(await serverWith(t, { kilobytesToLog: 100 }));
  await ok(partner.push({ entries: entries(100) }));
  await refused(partner.push({ entries: entries(21) }), '429 too_many_tries');
  await ok(partner.push({ entries: entries(20) }));
});

test('a full log refuses bulk, then all writes, and can still be read and left', async (t) => {
  const server = await testServer({ env: { LOG_QUOTA_MB: '1' } }, t);
  const { owner, partner } = await family(server);
  await ok(partner.push({ entries: entries(1000) }));
  await refused(partner.push({ entries: entries(21) }), '413 log_full');
  for (let round = 0; round < 5; round++) await ok(partner.push({ entries: entries(20) }));
  await refused(partner.push({ entries: entries(1) }), '413 log_full');
  await refused(partner.edit({ display_name: 'Dad' }), '413 log_full');
  assert.equal((await owner.pullEntries()).length, 1100);
  await ok(partner.remove(partner));
});
