import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWaiters } from '../services/waiters.js';
import { anonymous, entry, family, idsOf, ok, refused, soloOwner } from './support/parents.js';
import { openWait, testServer } from './support/setup.js';

const server = await testServer();

test("rule 9: a long poll answers with the partner's write, and with no other log's", async () => {
  const { owner, partner } = await family(server);
  const { reply } = await openWait(server, partner);
  await ok((await soloOwner(server)).push({ entries: [entry()] }));
  server.app.context.waiters.wakeAll();

  const feed = entry();
  const { changed_at } = await ok(owner.push({ entries: [feed] }));
  const page = await ok(reply);
  assert.deepEqual([idsOf(page.entries), page.next_since], [[feed.id], changed_at]);
});

test('rule 9: a write that races the start of a long poll is never missed', async () => {
  const { owner, partner } = await family(server);
  for (let round = 0; round < 50; round++) {
    const [since, feed] = [await partner.cursor(), entry()];
    const steps = [() => partner.wait({ since }), () => owner.push({ entries: [feed] })];
    const replies = await Promise.all(
      (round % 2 ? steps : steps.toReversed()).map((go) => ok(go())),
    );
    assert.deepEqual(idsOf(replies.find((body) => body.next_since).entries), [feed.id]);
  }
});

test('rule 9: a change between reading the clock and waiting is kept', async () => {
  const waiters = createWaiters();
  const waiter = waiters.watch('household', 1000);
  waiters.wake('household');
  assert.equal(await waiter.next(), true);
  waiter.end();
  assert.equal(await waiter.next(), false);
});

test('rule 9: with no change, a long poll ends with an empty page', async (t) => {
  const owner = await soloOwner(await testServer({ waitMs: 50 }, t));
  const since = await owner.cursor();
  const page = await ok(owner.wait({ since }));
  assert.deepEqual([page.entries, page.members, page.next_since], [[], [], since]);
});

test('the owner hears at once who joined, and of a new name', async () => {
  const [owner, partner] = [await soloOwner(server), await anonymous(server)];
  const names = async ({ reply }) => (await ok(reply)).members.map((row) => row.display_name);

  const joining = await openWait(server, owner);
  await partner.join(owner, { display_name: ':dad' });
  assert.deepEqual(await names(joining), [':mum', ':dad']);

  const renaming = await openWait(server, owner);
  await ok(partner.edit({ display_name: '민수' }));
  assert.deepEqual(await names(renaming), [':mum', '민수']);
});

test("a removed member's open long poll learns of the removal, and nothing more", async () => {
  const { owner, partner } = await family(server);
  const { reply } = await openWait(server, partner);
  await ok(owner.remove(partner));
  await ok(owner.push({ entries: [entry()] }));
  assert.deepEqual((await refused(reply, '403 removed')).body, { error: 'removed' });
});

test('an open long poll gets nothing that is written after its sign-out', async () => {
  const { owner, partner } = await family(server);
  const { reply } = await openWait(server, owner);
  await ok(owner.call('POST', '/auth/sign-out'));
  await ok(partner.push({ entries: [entry()] }));
  await refused(reply, '401 unauthorized');
});

test('an open long poll hears that the owner deleted the log', async () => {
  const { owner, partner } = await family(server);
  const { reply } = await openWait(server, partner);
  await ok(owner.call('DELETE', '/account'));
  await refused(reply, '403 household_deleted');
});

test('shutting down answers the open long polls', async (t) => {
  const closing = await testServer({}, t);
  const { reply, since } = await openWait(closing, await soloOwner(closing));
  await closing.app.close();
  assert.equal((await ok(reply)).next_since, since);
});
