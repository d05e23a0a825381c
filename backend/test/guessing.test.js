import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core';
import { networkOf } from '../services/tries.js';
import {
  anonymous,
  newEmail,
  ok,
  phone,
  refused,
  soloOwner,
  summarise,
} from './support/parents.js';
import { testDatabase, testServer } from './support/setup.js';

const WRONG = '000000';
const from = (parent, address) =>
  Object.assign(parent, { headers: { 'x-forwarded-for': address } });
const behindProxy = (t, env) =>
  testServer({ realLimits: true, env: { TRUST_PROXY: 'loopback', ...env } }, t);

/** Sends them all at once, and counts the replies by kind. */
async function tally(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, at) => send(at)));
  const counts = {};
  for (const kind of replies.map(summarise)) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

test('an account gets 10 wrong invite codes an hour, previews included, and the code stays good', async (t) => {
  const server = await behindProxy(t);
  const [owner, parent] = [await soloOwner(server), await anonymous(server)];
  const { code } = await ok(owner.invite());
  assert.deepEqual(await tally(12, () => parent.redeem(code, { preview: true })), { 200: 12 });

  const guess = (at) => from(parent, `203.0.113.${at}`).redeem(WRONG, { preview: at % 2 === 0 });
  assert.deepEqual(await tally(12, guess), { '404 code_not_valid': 10, '429 too_many_tries': 2 });
  const { headers } = await refused(parent.redeem(code), '429 too_many_tries');
  const seconds = Number(headers.get('retry-after'));
  assert.ok(seconds > 3000 && seconds <= 3600);
  server.advanceClock(seconds * 1000);
  await ok(parent.redeem(code));
});

test('behind a proxy, only the address that the proxy adds counts', async (t) => {
  const server = await behindProxy(t);
  const guess = async (at) =>
    from(await anonymous(server), `198.51.100.${at}, 203.0.113.1`).redeem(WRONG);
  assert.deepEqual(await tally(12, guess), { '404 code_not_valid': 10, '429 too_many_tries': 2 });
  await refused(from(await anonymous(server), '203.0.113.2').redeem(WRONG), '404 code_not_valid');
});

test('the overall ceiling holds, and one blocked address cannot use it up', async (t) => {
  const server = await behindProxy(t, { INVITE_GUESSES_PER_HOUR: '13' });
  const guess = async (at) => from(await anonymous(server), `203.0.113.${at}`).redeem(WRONG);
  await tally(20, () => guess(99));
  assert.deepEqual(await tally(5, guess), { '404 code_not_valid': 3, '429 too_many_tries': 2 });
});

test('the addresses of one IPv6 network count as one', () => {
  assert.equal(networkOf('2001:db8::1'), networkOf('2001:0DB8:0:0:ffff:1:2:3'));
  assert.notEqual(networkOf('2001:db8::1'), networkOf('2001:db8::1:0:0:0:1'));
  assert.notEqual(networkOf('::ffff:203.0.113.1'), networkOf('::ffff:203.0.113.2'));
});

test('an email code has 5 tries, and an address 10 failures a day across resends', async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const [parent, email] = [phone(server), newEmail()];
  const guess = () => parent.verify(email, 'wrong');

  await ok(parent.askForCode(email));
  assert.deepEqual(await tally(5, guess), { '400 code_wrong': 5 });
  await refused(parent.verify(email, server.codeFor(email)), '400 code_expired');
  await ok(parent.askForCode(email));
  assert.deepEqual(await tally(5, guess), { '400 code_wrong': 4, '429 too_many_tries': 1 });
  await refused(parent.tryEmail(email.toUpperCase()), '429 too_many_tries');
  server.advanceClock(DAY_MS);
  await parent.signIn(email);
});

test('mails are limited per email and per network address', async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const [parent, email] = [phone(server), newEmail()];
  assert.deepEqual(await tally(6, () => parent.askForCode(email)), {
    204: 5,
    '429 too_many_tries': 1,
  });
  assert.deepEqual(await tally(96, () => parent.askForCode(newEmail())), {
    204: 95,
    '429 too_many_tries': 1,
  });
  server.advanceClock(HOUR_MS);
  await ok(parent.askForCode(email));
});

test('the limits hold across processes, and a forged X-Forwarded-For does not reset them', async (t) => {
  const { start } = await testDatabase(t);
  const servers = [await start(), await start()];
  const guessInvite = async (at) =>
    from(await anonymous(servers[at % 2]), `203.0.113.${at}`).redeem(WRONG);
  assert.deepEqual(await tally(30, guessInvite), {
    '404 code_not_valid': 10,
    '429 too_many_tries': 20,
  });

  const email = newEmail();
  await ok(phone(servers[0]).askForCode(email));
  const guessEmail = (at) => from(phone(servers[at % 2]), `203.0.113.${at}`).verify(email, 'wrong');
  assert.deepEqual(await tally(30, guessEmail), {
    '400 code_wrong': 5,
    '400 code_expired': 5,
    '429 too_many_tries': 20,
  });
});
