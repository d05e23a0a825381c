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
const TEN_A_NETWORK = { INVITE_GUESSES_PER_HOUR: '100' };
const MINE = { secret: 'the secret of my phone' };
const THEIRS = { secret: 'the secret of their phone' };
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

async function useUpShortCodes(guesser, email, proof) {
  for (let round = 0; round < 2; round++) {
    await ok(guesser.askForCode(email, 'en', proof));
    const guess = () => guesser.verify(email, 'wrong', proof);
    assert.deepEqual(await tally(5, guess), { '400 code_wrong': 5 });
    await refused(guess(), '400 code_expired');
  }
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

test('typos behind a shared address do not keep the right code out', async (t) => {
  const server = await behindProxy(t);
  const { code } = await ok((await soloOwner(server)).invite());
  const onWard = async () => from(await anonymous(server), '203.0.113.1');
  const guess = async () => (await onWard()).redeem(WRONG);
  assert.deepEqual(await tally(30, guess), { '404 code_not_valid': 30 });
  await ok((await onWard()).redeem(code));
});

test('behind a proxy, only the address that the proxy adds counts', async (t) => {
  const server = await behindProxy(t, TEN_A_NETWORK);
  const guess = async (at) =>
    from(await anonymous(server), `198.51.100.${at}, 203.0.113.1`).redeem(WRONG);
  assert.deepEqual(await tally(12, guess), { '404 code_not_valid': 10, '429 too_many_tries': 2 });
  await refused(from(await anonymous(server), '203.0.113.2').redeem(WRONG), '404 code_not_valid');
});

test('one IPv6 subscriber cannot use up the overall limit', async (t) => {
  const server = await behindProxy(t, { INVITE_GUESSES_PER_HOUR: '20' });
  const { code } = await ok((await soloOwner(server)).invite());
  const guess = async (at) => from(await anonymous(server), `2001:db8:1:${at}::1`).redeem(WRONG);
  assert.deepEqual(await tally(25, guess), { '404 code_not_valid': 10, '429 too_many_tries': 15 });
  await ok(from(await anonymous(server), '2001:db8:2::1').redeem(code));
});

test('the addresses of one IPv6 network count as one', () => {
  assert.equal(networkOf('2001:db8::1'), networkOf('2001:0DB8:0:ff00:ffff:1:2:3'));
  assert.notEqual(networkOf('2001:db8::1'), networkOf('2001:db8:1::1'));
  assert.notEqual(networkOf('::ffff:203.0.113.1'), networkOf('::ffff:203.0.113.2'));
});

test('with every limit used up a link still joins, and a wrong key tells nothing of the code', async (t) => {
  const server = await behindProxy(t, { INVITE_GUESSES_PER_HOUR: '13' });
  const { code, key } = await ok((await soloOwner(server)).invite());
  const other = await ok((await soloOwner(server)).invite());
  const parent = from(await anonymous(server), '203.0.113.99');
  await tally(20, () => parent.redeem(WRONG));
  const guess = async (at) => from(await anonymous(server), `203.0.113.${at}`).redeem(WRONG);
  assert.deepEqual(await tally(5, guess), { '404 code_not_valid': 3, '429 too_many_tries': 2 });

  for (const wrong of [undefined, key.slice(1), other.key])
    await refused(parent.redeem(code, { key: wrong }), '429 too_many_tries');
  await ok(parent.redeem(code, { key: key.toLowerCase(), preview: true }));
  await ok(parent.redeem(code, { key }));
  await refused((await anonymous(server)).redeem(code, { key }), '404 code_not_valid');
});

test('a link that was cut short counts as its typed code', async (t) => {
  const server = await behindProxy(t);
  const { code, key } = await ok((await soloOwner(server)).invite());
  await ok((await anonymous(server)).redeem(code, { key: key.slice(0, 7) }));
});

test('a refusal gives the longest of the waits that hold', async (t) => {
  const server = await behindProxy(t, { INVITE_GUESSES_PER_HOUR: '20' });
  const [early, late] = [await anonymous(server), await anonymous(server)];
  from(early, '203.0.113.1');
  await early.redeem(WRONG);
  server.advanceClock(HOUR_MS / 2);
  await tally(9, () => early.redeem(WRONG));
  await tally(10, () => from(late, '203.0.113.2').redeem(WRONG));

  const { body } = await refused(from(early, '203.0.113.2').redeem(WRONG), '429 too_many_tries');
  server.advanceClock(body.retry_after * 1000);
  await refused(early.redeem(WRONG), '404 code_not_valid');
});

test('an email code has 5 tries, and an address 10 failures a day across resends', async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const [parent, email] = [phone(server), newEmail()];
  await useUpShortCodes(parent, email);
  const { body } = await refused(parent.tryEmail(email.toUpperCase()), '429 too_many_tries');
  assert.ok(body.retry_after > 23 * 3600);
  server.advanceClock(DAY_MS);
  await parent.signIn(email);
});

test('wrong tries at an address that has no code count against nobody', async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const email = newEmail();
  const guess = () => phone(server).verify(email, WRONG);
  assert.deepEqual(await tally(30, guess), { '400 code_expired': 30 });
  await phone(server).signIn(email);
});

test('a code that a phone asked for with its secret is out of reach of any other', async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const [parent, stranger, email] = [phone(server), phone(server), newEmail()];
  await ok(parent.askForCode(email, 'en', MINE));
  const code = server.codeFor(email);
  for (const proof of [{}, THEIRS]) {
    const guess = () => stranger.verify(email, code, proof);
    assert.deepEqual(await tally(12, guess), { '400 code_expired': 12 });
  }
  for (const proof of [{}, THEIRS]) await tally(6, () => stranger.askForCode(email, 'en', proof));
  await ok(parent.verify(email, code, MINE));
  await ok(parent.askForCode(email, 'en', MINE));
});

test("once strangers have used up an address's short codes, its owner gets a long one", async (t) => {
  const server = await testServer({ realLimits: true }, t);
  const [parent, stranger, email] = [phone(server), phone(server), newEmail()];
  await ok(parent.askForCode(email, 'en', MINE));
  const short = server.codeFor(email);
  await useUpShortCodes(stranger, email, THEIRS);

  await refused(parent.verify(email, short, MINE), '400 code_expired');
  await refused(parent.askForCode(email, 'en', MINE), '409 long_code_needed');
  await ok(parent.askForCode(email, 'en', { ...MINE, long_code: true }));
  const long = server.codeFor(email);
  assert.match(long, /^\d{10}$/);

  await ok(stranger.askForCode(email, 'en', { ...THEIRS, long_code: true }));
  const guess = () => stranger.verify(email, 'x'.repeat(10), THEIRS);
  assert.deepEqual(await tally(7, guess), { '400 code_wrong': 5, '400 code_expired': 2 });
  await ok(parent.verify(email, long, MINE));
});

test('new secrets and new networks bring an address only so many mails', async (t) => {
  const server = await behindProxy(t);
  const email = newEmail();
  const ask = (network) => (at) =>
    from(phone(server), `203.0.113.${network}`).askForCode(email, 'en', {
      secret: `a secret of phone ${network}.${at}`,
    });
  const sent = [];
  for (const network of [1, 2, 3, 4]) sent.push((await tally(16, ask(network)))[204]);
  assert.deepEqual(sent, [15, 15, 15, 5]);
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
  const servers = [await start(TEN_A_NETWORK), await start(TEN_A_NETWORK)];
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
    '400 code_expired': 25,
  });
});
