import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, INVITE_ALPHABET } from '#core';
import {
  anonymous,
  baby,
  entries,
  entry,
  family,
  idsOf,
  linked,
  ok,
  phone,
  refused,
  soloOwner,
  summarise,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer({ env: { PUBLIC_URL: 'https://log.example.com/' } });

const membersOf = async (parent) => (await ok(parent.pull())).members;
const seated = async (parent) =>
  (await membersOf(parent)).filter((row) => !row.left_at).map((row) => row.user_id);

test('a log needs an email, and creating it again changes nothing', async () => {
  const parent = await anonymous(server);
  await refused(
    parent.call('PUT', `/households/${randomUUID()}`, { baby: baby() }),
    '403 email_required',
  );

  const owner = await soloOwner(server, { colour: 'amber' });
  const { household_id } = owner;
  const again = await ok(
    owner.call('PUT', `/households/${household_id}`, { baby: baby(), display_name: 'other' }),
  );
  assert.deepEqual(again.baby, owner.baby);
  assert.deepEqual(
    again.members.map((row) => [row.display_name, row.colour, row.role]),
    [[':mum', 'amber', 'owner']],
  );

  const second = owner.call('PUT', `/households/${randomUUID()}`, { baby: baby() });
  assert.equal((await refused(second, '403 moved')).body.household_id, household_id);
});

test('the owner is shown the live invite until it is used, and nobody else is', async () => {
  const [owner, member] = [await soloOwner(server), await anonymous(server)];
  const show = (parent) => parent.call('GET', `/households/${owner.household_id}/invites`);
  assert.deepEqual(await ok(show(owner)), { invite: null });
  const invite = await ok(owner.invite());
  assert.deepEqual(await ok(show(owner)), { invite });
  await refused(show(member), '404 unknown_household');
  await ok(member.redeem(invite.code));
  assert.deepEqual(await ok(show(owner)), { invite: null });
  await refused(show(member), '403 owner_only');
});

test('a linked member cannot take the log over, before or after removal', async () => {
  const [owner, member] = [await soloOwner(server), await linked(server)];
  await member.join(owner);
  const takeOver = () => member.call('PUT', `/households/${owner.household_id}`, { baby: baby() });
  await refused(takeOver(), '403 owner_only');
  await refused(member.remove(owner), '403 owner_only');
  await refused(owner.remove(owner), '403 owner_cannot_leave');
  await ok(owner.remove(member));
  await refused(takeOver(), '403 removed');
});

test('a preview shows whose log it is and uses nothing, and a code is taken as typed', async () => {
  const [owner, partner] = [await soloOwner(server), await anonymous(server)];
  const { code, key, link } = await ok(owner.invite());
  assert.match(code, RegExp(`^[${INVITE_ALPHABET}]{6}$`));
  assert.equal(link, `https://log.example.com/join/${code}?key=${key}`);

  const fullWidth = code.replace(/./g, (letter) =>
    String.fromCharCode(letter.charCodeAt() + 0xfee0),
  );
  const preview = await ok(partner.redeem(fullWidth, { preview: true }));
  assert.deepEqual([preview.baby, await seated(owner)], [owner.baby, [owner.user_id]]);

  const { members } = await ok(
    partner.redeem(` ${code.slice(0, 3)}-${code.slice(3)}\n`.toLowerCase()),
  );
  assert.deepEqual(await seated(owner), [owner.user_id, partner.user_id]);
  assert.notEqual(members[0].colour, members[1].colour);
  partner.household_id = owner.household_id;
  await refused(partner.edit({ colour: members[0].colour }), '409 colour_taken');
});

test('acceptance 5: a code that is 25 hours old is not valid, and makes no member', async () => {
  const [owner, partner] = [await soloOwner(server), await anonymous(server)];
  const { code } = await ok(owner.invite());
  server.advanceClock(23 * HOUR_MS);
  await ok(partner.redeem(code, { preview: true }));
  server.advanceClock(2 * HOUR_MS);

  await refused(partner.redeem(code), '404 code_not_valid');
  assert.deepEqual(await seated(owner), [owner.user_id]);
  assert.equal((await ok(partner.call('GET', '/account'))).household_id, null);
});

test('an unknown, replaced or used code is not valid', async () => {
  const [owner, partner, third] = [
    await soloOwner(server),
    await anonymous(server),
    await anonymous(server),
  ];
  const replaced = (await ok(owner.invite())).code;
  const { code } = await ok(owner.invite());
  for (const wrong of ['000000', '', 'A\0', '코드', replaced])
    await refused(partner.redeem(wrong), '404 code_not_valid');
  await ok(partner.redeem(code));
  await refused(third.redeem(code), '404 code_not_valid');
});

test('the joiner can repeat the request after expiry, but not after removal', async () => {
  const { owner, partner, code } = await family(server);
  server.advanceClock(25 * HOUR_MS);
  assert.deepEqual((await ok(partner.redeem(code))).members, await membersOf(owner));
  await ok(owner.remove(partner));
  await ok(owner.remove(partner));
  await refused(partner.redeem(code), '404 code_not_valid');
});

test("one's own code, or a log with a partner, is refused and the code stays good", async () => {
  const [owner, other] = [await soloOwner(server), await family(server)];
  const { code } = await ok(owner.invite());
  await refused(owner.redeem(code), '409 own_code');
  await refused(other.owner.redeem(code), '409 has_partner');
  await refused(other.partner.redeem(code, { preview: true }), '409 has_partner');
  await ok(other.partner.remove(other.partner));
  await ok(other.partner.redeem(code));
});

test('leaving and rejoining keeps the name and colour, and makes no duplicates', async () => {
  const { owner, partner } = await family(server);
  const logged = entries(3);
  await ok(partner.push({ entries: logged }));
  await ok(partner.remove(partner));
  await refused(partner.pull(), '403 left');
  const [, former] = await membersOf(owner);
  assert.ok(former.left_at > former.joined_at);
  assert.equal(former.left_reason, 'left');

  await partner.join(owner);
  await ok(partner.push({ entries: logged }));
  const [, back, ...others] = await membersOf(owner);
  const rejoined = { joined_at: back.joined_at, left_at: null, left_reason: null };
  assert.deepEqual([back, others], [{ ...former, ...rejoined }, []]);
  assert.deepEqual(idsOf(await owner.pullEntries()), idsOf(logged));
});

test("a joiner's solo log is kept, and their other phone is told where they moved", async () => {
  const [owner, joiner] = [await soloOwner(server), await soloOwner(server)];
  await ok(joiner.push({ entries: [entry()] }));
  const ownCode = (await ok(joiner.invite())).code;
  const tablet = phone(server, { household_id: joiner.household_id });
  await tablet.signIn(joiner.email);
  await joiner.join(owner);

  const { body } = await refused(tablet.push({ entries: [entry()] }), '403 moved');
  assert.equal(body.household_id, owner.household_id);
  await refused(tablet.pull(), '403 moved');
  await refused((await anonymous(server)).redeem(ownCode), '404 code_not_valid');

  await ok(joiner.push({ entries: await tablet.pullEntries({ previous: true }) }));
  assert.deepEqual(
    (await owner.pullEntries()).map((row) => [row.baby_id, row.recorded_by]),
    [[owner.baby.id, joiner.user_id]],
  );
  await ok(joiner.remove(joiner));
  await refused(tablet.pull(), '403 left');
});

test('100 races for one code admit exactly one person each', async () => {
  const owner = await soloOwner(server);
  const racers = await Promise.all([1, 2, 3].map(() => anonymous(server)));
  for (let race = 0; race < 100; race++) {
    const { code } = await ok(owner.invite());
    const results = (await Promise.all(racers.map((racer) => racer.redeem(code)))).map(summarise);
    assert.deepEqual(results.toSorted(), ['200', '404 code_not_valid', '404 code_not_valid']);
    const winner = racers[results.indexOf('200')];
    assert.deepEqual(await seated(owner), [owner.user_id, winner.user_id]);
    await ok(owner.remove(winner));
  }
});

test("two parents who enter each other's codes at once end up in one log", async () => {
  for (let race = 0; race < 10; race++) {
    const [one, two] = [await soloOwner(server), await soloOwner(server)];
    const [first, second] = [await ok(one.invite()), await ok(two.invite())];
    const results = await Promise.all([one.redeem(second.code), two.redeem(first.code)]);
    assert.deepEqual(results.map(summarise).sort(), ['200', '404 code_not_valid']);
    const [a, b] = await Promise.all(
      [one, two].map((parent) => ok(parent.call('GET', '/account'))),
    );
    assert.equal(a.household_id, b.household_id);
  }
});
