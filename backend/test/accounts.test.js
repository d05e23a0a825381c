import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#core';
import {
  anonymous,
  entry,
  family,
  idsOf,
  linked,
  newEmail,
  ok,
  phone,
  refused,
  soloOwner,
  summarise,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer();

const register = (body) => phone(server).call('POST', '/auth/anonymous', body);
const withSecret = ({ user_id, secret }) => register({ user_id, secret });
const accountOf = (parent) => parent.call('GET', '/account');

test('an id that exists needs its secret', async () => {
  const parent = await anonymous(server);
  assert.equal((await ok(withSecret(parent))).user_id, parent.user_id);
  await refused(register({ user_id: parent.user_id }), '401 unauthorized');

  const minted = await ok(register());
  await refused(register({ user_id: minted.user_id }), '401 unauthorized');
  const { email, household_id } = await ok(accountOf(phone(server, minted)));
  assert.deepEqual([email, household_id], [null, null]);
});

test("linking keeps the id and this phone's token, and ends the secret's", async () => {
  const parent = await anonymous(server);
  const { token, user_id } = parent;
  const spare = phone(server, await ok(withSecret(parent)));
  const reply = await parent.signIn(newEmail());
  assert.deepEqual([reply.outcome, reply.user_id, reply.token], ['linked', user_id, token]);
  await refused(withSecret(parent), '401 unauthorized');
  await refused(accountOf(spare), '401 unauthorized');
});

test('a new phone gets the log, whatever the case of the address, and signs out alone', async () => {
  const owner = await soloOwner(server);
  const feed = entry();
  await ok(owner.push({ entries: [feed] }));

  const fresh = await anonymous(server);
  const reply = await fresh.signIn(`  ${owner.email.toUpperCase()} `);
  assert.deepEqual(
    [reply.outcome, reply.user_id, reply.household_id, reply.baby],
    ['signed_in', owner.user_id, owner.household_id, owner.baby],
  );
  assert.deepEqual(idsOf(await fresh.pullEntries()), [feed.id]);

  await ok(fresh.call('POST', '/auth/sign-out'));
  await refused(fresh.pull(), '401 unauthorized');
  await ok(owner.pull());
});

test("a dead bearer, or another email's, links nothing", async () => {
  const owner = await soloOwner(server);
  for (const token of ['dead', owner.token]) {
    const reply = await phone(server, { token }).signIn(newEmail());
    assert.deepEqual([reply.outcome, reply.household_id], ['created', null]);
  }
  assert.equal((await ok(accountOf(owner))).email, owner.email);
});

test('an email code works once, for its own address, for 10 minutes', async () => {
  const [parent, email, other] = [phone(server), newEmail(), newEmail()];
  await ok(parent.askForCode(email));
  const code = server.codeFor(email);
  await refused(parent.verify(other, code), '400 code_expired');
  server.advanceClock(9 * MINUTE_MS);
  const tries = [code, ` ${code.slice(0, 3)} ${code.slice(3)}`].map((typed) =>
    parent.verify(email, typed),
  );
  assert.deepEqual((await Promise.all(tries)).map(summarise).sort(), ['200', '400 code_expired']);

  await ok(parent.askForCode(email));
  server.advanceClock(10 * MINUTE_MS);
  await refused(parent.verify(email, server.codeFor(email)), '400 code_expired');
  await refused(parent.askForCode('mum@example'), '400 email_invalid');
  await refused(parent.askForCode('a@example.com\r\nBcc: b@example.com'), '400 email_invalid');
});

test("an account with no log takes the phone's seat, and the old id stays as a former member", async () => {
  const [{ owner, partner }, account] = [await family(server), await linked(server)];
  const guest = phone(server, {
    token: partner.token,
    user_id: partner.user_id,
    secret: partner.secret,
  });
  const reply = await partner.signIn(account.email);
  assert.deepEqual(
    [reply.outcome, reply.user_id, reply.household_id, reply.previous_household_id],
    ['seat_moved', account.user_id, owner.household_id, null],
  );

  const [, former, current] = (await ok(owner.pull())).members;
  assert.deepEqual([former.user_id, current.user_id], [guest.user_id, account.user_id]);
  assert.deepEqual([current.display_name, current.colour], [':dad', former.colour]);
  assert.deepEqual([Boolean(former.left_at), current.left_at], [true, null]);
  await refused(guest.pull(), '401 unauthorized');
  await refused(withSecret(guest), '401 unauthorized');

  await ok(partner.edit({ display_name: 'Tom' }));
  const names = (await ok(owner.pull())).members.map((row) => row.display_name);
  assert.deepEqual(names, [':mum', 'Tom', 'Tom']);
});

test('an account with a solo log takes the seat, and the phone can read that log to merge it', async () => {
  const [{ owner, partner }, account] = [await family(server), await soloOwner(server)];
  const feed = entry();
  await ok(account.push({ entries: [feed] }));

  const { household_id, previous_household_id } = await partner.signIn(account.email);
  assert.deepEqual(
    [household_id, previous_household_id],
    [owner.household_id, account.household_id],
  );
  const earlier = await partner.pullEntries({
    household_id: previous_household_id,
    previous: true,
  });
  assert.deepEqual(idsOf(earlier), [feed.id]);
  await refused(account.pull(), '403 moved');

  const retry = await phone(server).signIn(account.email);
  assert.deepEqual(
    [retry.outcome, retry.previous_household_id],
    ['signed_in', account.household_id],
  );
});

test('nothing moves between two shared logs, and the code works after leaving', async () => {
  const [{ partner }, { owner: account }] = [await family(server), await family(server)];
  await refused(partner.tryEmail(account.email), '409 different_logs');
  await ok(partner.pull());

  await ok(partner.remove(partner));
  const reply = await ok(partner.verify(account.email, server.codeFor(account.email)));
  assert.deepEqual([reply.outcome, reply.household_id], ['signed_in', account.household_id]);
});

test("with keep_seat, the owner's email costs a partner neither the seat nor the code", async () => {
  const { owner, partner } = await family(server);
  await ok(partner.askForCode(owner.email));
  const code = server.codeFor(owner.email);
  await refused(partner.verify(owner.email, code, { keep_seat: true }), '409 owners_email');
  await ok(partner.pull());
  assert.equal((await ok(partner.verify(owner.email, code))).user_id, owner.user_id);
});

test("a phone that joined its own parent's log frees the seat when it signs in", async () => {
  const { owner, partner } = await family(server);
  const reply = await partner.signIn(owner.email);
  assert.deepEqual([reply.outcome, reply.household_id], ['signed_in', owner.household_id]);
  await ok(owner.invite());
});
