import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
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
} from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer();

test('rule 8: a change time that a restore lost gets a reset, also after the clock has passed it', async () => {
  const { owner, partner } = await family(server);
  const kept = (await ok(owner.push({ entries: [entry()] }))).changed_at;
  const backup = await server.snapshot();
  const seen = (await ok(owner.push({ entries: [entry()] }))).changed_at;
  await server.restore(backup);

  await refused(owner.pull({ since: kept, seen }), '409 reset');
  await ok(partner.push({ seen: kept, entries: entries(3) }));
  await refused(owner.pull({ since: kept, seen }), '409 reset');
  await refused(owner.wait({ since: seen, seen }), '409 reset');
  await refused(owner.push({ seen, entries: [entry()] }), '409 reset');
  assert.equal((await owner.pullEntries()).length, 4);
});

test('rule 8: a cursor in the middle of a push, or at a member change, is no restore', async () => {
  const { owner } = await family(server);
  const joined = await owner.cursor();
  await ok(owner.push({ entries: entries(1000) }));
  const { next_since, has_more } = await ok(owner.pull());
  assert.equal(has_more, true);
  for (const seen of [joined, next_since]) await ok(owner.pull({ since: seen, seen }));
});

test('rule 8: a membership that a restore lost is unknown, not removed', async () => {
  const [owner, partner] = [await soloOwner(server), await anonymous(server)];
  const backup = await server.snapshot();
  await partner.join(owner);
  await server.restore(backup);

  await refused(partner.pull(), '404 unknown_household');
  await partner.join(owner);
  await ok(partner.pull());
});

test('rule 8: the owner creates a lost log again, and its old change times get a reset', async () => {
  const owner = Object.assign(await linked(server), { household_id: randomUUID() });
  const backup = await server.snapshot();
  const [log, feed] = [{ baby: baby() }, entry()];
  const create = () => ok(owner.call('PUT', `/households/${owner.household_id}`, log));
  await create();
  const seen = (await ok(owner.push({ entries: [feed] }))).changed_at;
  await server.restore(backup);

  await refused(owner.pull({ seen }), '404 unknown_household');
  await create();
  await refused(owner.pull({ seen }), '409 reset');
  await ok(owner.push({ entries: [feed] }));
  assert.deepEqual(idsOf(await owner.pullEntries()), [feed.id]);
});

test('a parent whose account a restore lost gets the same id back', async () => {
  const backup = await server.snapshot();
  const { user_id, secret, email, pull } = await soloOwner(server);
  await server.restore(backup);
  await refused(pull(), '401 unauthorized');

  const again = phone(
    server,
    await ok(phone(server).call('POST', '/auth/anonymous', { user_id, secret })),
  );
  assert.equal((await again.signIn(email)).user_id, user_id);
});
