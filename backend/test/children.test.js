import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, toInstant } from '#core';
import { AT, baby, entries, entry, family, idsOf, later, ok } from './support/parents.js';
import { testServer } from './support/setup.js';

const server = await testServer();

/** A log with twins. The owner's phone asks for every child, and the partner's knows of one. */
async function twins() {
  const { owner, partner } = await family(server);
  const [first, second] = [owner.baby.id, baby({ name: '서우' })];
  const push = (body) => ok(owner.push({ children: true, ...body }));
  const pull = (query) => ok(owner.pull({ children: 1, ...query }));
  await push({ babies: [second] });
  const find = async ({ id }) => (await pull()).entries.find((stored) => stored.id === id);

  async function move(record, baby_id, ms) {
    const updated_at = later(AT, ms);
    const field_at = { rest: AT, baby_id: updated_at, deleted: updated_at };
    await push({ entries: [{ ...record, baby_id, updated_at, field_at }] });
  }
  return { owner, partner, first, second: second.id, push, pull, find, move };
}

const errorsOf = ({ rejected }) => rejected.map(({ field, error }) => `${field} ${error}`);

test('a client gets the first child and its records, unless it asks for every child', async () => {
  const { partner, first, second, push, pull } = await twins();
  const [hers, his] = [entry(), entry({ baby_id: second })];
  await push({ entries: [hers, his] });

  const all = await pull();
  assert.deepEqual(idsOf(all.babies), [first, second]);
  assert.deepEqual(
    all.entries.map(({ baby_id }) => baby_id),
    [first, second],
  );
  assert.deepEqual([all.head.first_child, all.head.children], [first, 2]);

  const one = await ok(partner.pull());
  assert.deepEqual([idsOf(one.babies), idsOf(one.entries)], [[first], [hers.id]]);
  assert.equal(one.next_since, all.next_since);
});

test('a child may come with its records, and an unknown one is rejected', async () => {
  const { partner, second, push, find } = await twins();
  const third = baby();
  const [known, unknown] = [entry({ baby_id: third.id }), entry({ baby_id: baby().id })];
  const reply = await push({ entries: [known, unknown], babies: [third] });
  assert.deepEqual([errorsOf(reply), reply.head.children], [['baby_id unknown_baby'], 3]);
  assert.equal((await find(known)).baby_id, third.id);

  const stale = await ok(partner.push({ babies: [baby(), baby({ id: second })] }));
  assert.deepEqual([errorsOf(stale), stale.babies], [Array(2).fill('id unknown_baby'), []]);
});

test('there is room for what both parents can add while apart, and for no more', async () => {
  const { push } = await twins();
  const added = Array.from({ length: 2 * LIMITS.children - 1 }, () => baby());
  assert.deepEqual(errorsOf(await push({ babies: added })), ['id too_many_children']);
  const deleted = { ...added[0], deleted: true, updated_at: later(AT, 1) };
  assert.deepEqual(errorsOf(await push({ babies: [deleted, added.at(-1)] })), []);
});

test('a stored record changes child only by a move, and the later move stands', async () => {
  const { partner, first, second, push, find, move } = await twins();
  const feed = entry({ baby_id: second });
  await push({ entries: [feed] });
  const edited = (ms, fields) => ({ entries: [{ ...feed, updated_at: later(AT, ms), ...fields }] });

  await push(edited(1, { baby_id: undefined }));
  await push(edited(2, { baby_id: first }));
  await ok(partner.push(edited(3, { baby_id: first, field_at: { baby_id: later(AT, 3) } })));
  assert.equal((await find(feed)).baby_id, second);

  await move(feed, first, 20);
  await push(edited(30, { note: 'late', field_at: { baby_id: later(AT, 10) } }));
  const { baby_id, note, field_at } = await find(feed);
  assert.deepEqual([baby_id, note, field_at.baby_id], [first, 'late', later(AT, 20)]);
});

test('a record that moves away is gone for a client of one child, and back when it moves back', async () => {
  const { partner, first, second, push, find, move } = await twins();
  const feed = entry();
  await push({ entries: [feed] });
  const seen = async () => (await partner.pullEntries())[0];
  const stateOf = ({ baby_id, deleted, undone, moved_to }) => [baby_id, deleted, undone, moved_to];

  await move(feed, second, 10);
  const tombstone = await seen();
  assert.deepEqual(stateOf(tombstone), [first, true, true, second]);

  // An edit made before the client heard, its deletion, and the tombstone sent back.
  for (const [ms, sent] of [
    [20, { ...feed, note: 'kept' }],
    [30, { ...feed, note: 'kept', deleted: true }],
    [40, { ...tombstone, note: 'kept' }],
  ]) {
    await ok(partner.push({ entries: [{ ...sent, updated_at: later(AT, ms) }] }));
    const [stored, shown] = [await find(feed), await seen()];
    assert.deepEqual(
      [...stateOf(stored), stored.note],
      [second, false, undefined, undefined, 'kept'],
    );
    assert.ok(shown.deleted && shown.field_at.deleted > later(AT, ms));
  }

  await move(feed, first, 50);
  const back = await seen();
  assert.deepEqual(stateOf(back), [first, false, null, null]);
  await ok(partner.push({ entries: [{ ...back, deleted: true, updated_at: later(AT, 60) }] }));
  assert.deepEqual(stateOf(await find(feed)), [first, true, null, undefined]);
});

test('its tombstone deletes nothing on a server that a restore took to before the move', async () => {
  const { partner, first, second, push, find, move } = await twins();
  const [feed, lost] = entries(2);
  await push({ entries: [feed] });
  const backup = await server.snapshot();
  await push({ entries: [lost] });
  for (const record of [feed, lost]) await move(record, second, 10);
  const tombstones = await partner.pullEntries();

  await server.restore(backup);
  assert.deepEqual(errorsOf(await ok(partner.push({ entries: tombstones }))), []);
  const { baby_id, deleted } = await find(feed);
  assert.deepEqual([baby_id, deleted, await find(lost)], [first, false, undefined]);
});

test("a first sync begins with each child's latest, however many a sibling has", async () => {
  const { partner, first, second, push, pull } = await twins();
  const at = (started_at, baby_id) => entries(600, { started_at, baby_id });
  const [hers, his] = [at(later(AT, -1000), first), at(AT, second)];
  for (const list of [hers, his, at(later(AT, -2000), first)]) await push({ entries: list });
  const query = { latest_since: toInstant(0), count: 1 };
  const countOf = ({ latest }, id) => latest.entries.filter((row) => row.baby_id === id).length;

  const all = await pull(query);
  assert.deepEqual([countOf(all, first), countOf(all, second)], [100, 100]);
  assert.deepEqual([all.latest.babies.length, all.remaining], [2, 1801]);
  const one = await ok(partner.pull(query));
  assert.deepEqual([one.latest.entries.length, countOf(one, first)], [100, 100]);
  assert.deepEqual([idsOf(one.latest.babies), one.remaining], [[first], 1200]);
});

test("a phone is told while none of the partner's asks for every child", async () => {
  const { partner, pull } = await twins();
  const isBehind = async () => (await pull()).head.partner_behind;
  assert.equal(await isBehind(), false);
  await ok(partner.pull());
  assert.equal(await isBehind(), true);
  await ok(partner.pull({ children: 1 }));
  await ok(partner.pull());
  assert.equal(await isBehind(), false);
});
