import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#core';
import { deleteExpired } from '../models/expiry.js';
import { anonymous, AT, family, later, ok, phone, refused, soloOwner } from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer();
const accountOf = (parent) => ok(parent.call('GET', '/account'));

async function otherPhone({ email, household_id }) {
  const other = phone(server, { household_id });
  await other.signIn(email);
  return other;
}

test('signing the others out ends their long polls, and a repeat spares newer phones', async () => {
  const { owner, partner } = await family(server);
  const lost = await otherPhone(owner);
  assert.deepEqual(
    [(await accountOf(owner)).phones, (await accountOf(partner)).partner_phones],
    [2, 2],
  );

  const waiting = lost.wait({ since: await owner.cursor() });
  const { ended_at } = await ok(owner.call('POST', '/auth/sign-out-others', {}));
  await refused(waiting, '401 unauthorized');

  server.advanceClock(1);
  const newer = await otherPhone(owner);
  await ok(owner.call('POST', '/auth/sign-out-others', { before: ended_at }));
  for (const kept of [owner, newer, partner]) await ok(kept.pull());
});

test("a deleted account's tokens and id say why they are refused, for a year", async () => {
  const { partner } = await family(server);
  const { user_id, secret } = partner;
  const register = () => phone(server).call('POST', '/auth/anonymous', { user_id, secret });
  await ok(partner.call('DELETE', '/account'));
  for (const reply of [partner.pull(), register()]) {
    assert.equal((await refused(reply, '401 unauthorized')).body.reason, 'account_deleted');
  }
  await deleteExpired(server.app.context.db, server.now() + 366 * DAY_MS);
  assert.deepEqual((await partner.pull()).body, { error: 'unauthorized' });
});

test('an author is named in a log, and gets nothing from it', async () => {
  const [other, gone] = [await soloOwner(server), await soloOwner(server)];
  await ok(gone.call('DELETE', '/account'));
  const authors = [other, gone].map(({ user_id }) => ({
    user_id,
    display_name: 'Mina',
    colour: 'amber',
  }));
  const { household_id, pull } = await soloOwner(server, { authors });
  const { members } = await ok(pull());
  const nameOf = ({ user_id }) => members.find((member) => member.user_id === user_id).display_name;
  assert.deepEqual([nameOf(other), nameOf(gone)], ['Mina', '']);
  await refused(other.pull({ household_id }), '404 unknown_household');
  assert.equal((await accountOf(other)).named_elsewhere, true);
});

test('an earlier id is claimed only with its secret, and not while it has a seat', async () => {
  const { owner, partner } = await family(server);
  const account = await soloOwner(server);
  const claim = ({ user_id, secret }) =>
    account.call('POST', '/account/earlier-ids', { user_id, secret });
  await refused(claim(partner), '409 different_logs');
  await ok(partner.remove(partner));
  await refused(claim({ ...partner, secret: randomUUID() }), '403 self_only');
  await refused(claim({ ...owner, secret: randomUUID() }), '403 self_only');
  await ok(claim(partner));
  assert.equal((await ok(owner.pull())).members[1].account_id, account.user_id);
});

test('a stamped profile and word of a merge each give way to a later one', async () => {
  const { partner } = await family(server);
  const brought = (at) => ({ how: 'merged', entries: 2, measurements: 0, changed: 1, at });
  const edit = (display_name, at) =>
    ok(partner.edit({ display_name, profile_at: at, brought: brought(at) }));
  await edit('Later', later(AT, 1));
  const member = await edit('Earlier', AT);
  assert.deepEqual([member.display_name, member.brought], ['Later', brought(later(AT, 1))]);
  assert.equal((await ok(partner.edit({ display_name: 'Unstamped' }))).display_name, 'Unstamped');
});

test('a comparison refuses more than its limit, and stamps that are not instants', async () => {
  const { code } = await ok((await soloOwner(server)).invite());
  const joiner = await anonymous(server);
  const compare = (entries) => joiner.call('POST', '/invites/compare', { code, entries });
  const ids = (count) => Array.from({ length: count }, () => ({ id: randomUUID() }));
  assert.deepEqual(await ok(compare(ids(1000))), { entries: 1000, measurements: 0, changed: 0 });
  await refused(compare(ids(1001)), '400 invalid_request');
  await refused(compare([{ id: randomUUID(), field_at: { rest: 5 } }]), '400 invalid_request');
});
