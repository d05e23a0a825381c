import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '#core';
import {
  AT,
  entries,
  entry,
  family,
  idsOf,
  later,
  ok,
  refused,
  soloOwner,
} from './support/parents.js';
import { testServer } from './support/setup.js';

// The clock stands still, so that after a restore the very same change times are issued again.
const server = await testServer({ now: () => Date.parse(AT) });

async function storedAfter(owner, ...versions) {
  for (const version of versions) await ok(owner.push({ entries: [version] }));
  return owner.pullEntries();
}

test('an unknown field comes back as it was sent, with its stamp', async () => {
  const sent = { mood: '좋음', count: 0, flagged: true, field_at: { mood: later(AT, -1) } };
  const [stored] = await storedAfter(await soloOwner(server), entry({ ...sent, sync_state: 'x' }));
  assert.deepEqual(stored, { ...stored, ...sent });
  assert.equal('sync_state' in stored, false);
});

test('a later field that an edit leaves out stays, and a basic one is cleared', async () => {
  const first = entry({ note: 'a', dose: '2 ml', mood: 'calm' });
  const edit = entry({ id: first.id, updated_at: later(AT, 1) });
  const [{ note, dose, mood, field_at }] = await storedAfter(await soloOwner(server), first, edit);
  assert.deepEqual([note, dose, mood, field_at], [null, '2 ml', 'calm', { dose: AT, mood: AT }]);
});

test('a later field that is sent as null is cleared, with a stamp that says so', async () => {
  const first = entry({ dose: '2 ml' });
  const edit = { ...first, dose: null, updated_at: later(AT, 1) };
  const [{ dose, field_at }] = await storedAfter(await soloOwner(server), first, edit);
  assert.deepEqual([dose, field_at], [null, { dose: edit.updated_at }]);
});

test('unknown fields are bounded in depth, size and number, also over several pushes', async () => {
  const owner = await soloOwner(server);
  const many = (prefix, length) =>
    Object.fromEntries(Array.from({ length }, (_, at) => [`${prefix}${at}`, 1]));
  const full = entry(many('a', LIMITS.unknownFields));
  await ok(owner.push({ entries: [full] }));
  const bad = [
    entry({ mood: { deep: [1] } }),
    entry({ mood: 'x'.repeat(LIMITS.unknownCharacters) }),
    entry(many('a', LIMITS.unknownFields + 1)),
    entry({ id: full.id, updated_at: later(AT, 1), b: 1 }),
  ];
  const { rejected } = await ok(owner.push({ entries: bad }));
  assert.deepEqual(
    rejected.map(({ error }) => error),
    ['invalid_value', 'too_many_fields', 'too_many_fields', 'too_many_fields'],
  );
});

test('an id is the same record in any case, and keeps its first spelling', async () => {
  const lower = `abcdef${randomUUID().slice(6)}`;
  const [upper, mixed] = [lower.toUpperCase(), lower.replace('a', 'A')];
  for (const [first, second, kept] of [
    [lower, upper, lower],
    [upper, lower, upper],
    [mixed, upper, lower],
  ]) {
    const edit = entry({ id: second, note: 'edited', updated_at: later(AT, 1) });
    const stored = await storedAfter(await soloOwner(server), entry({ id: first }), edit);
    assert.deepEqual(
      stored.map(({ id, note }) => [id, note]),
      [[kept, 'edited']],
    );
  }
});

/** Loses a write to a restore, and makes others under the clock that it had. Gives its head. */
async function loseWrite({ owner, partner }) {
  const backup = await server.snapshot();
  const { head } = await ok(owner.push({ entries: [entry()] }));
  const before = server.now();
  await server.restore(backup);
  server.advanceClock(before - server.now());
  await ok(partner.push({ entries: entries(1) }));
  return head;
}

test('a restore is noticed by the mark, though the same change time was issued again', async () => {
  const parents = await family(server);
  const { changed_at: seen, mark: seen_mark } = await loseWrite(parents);
  assert.equal(await parents.owner.cursor(), seen);
  await refused(parents.owner.pull({ seen, seen_mark }), '409 reset');
  await ok(parents.partner.push({ entries: entries(3) }));
  await refused(parents.owner.push({ seen, seen_mark, entries: [entry()] }), '409 reset');
});

test("a client with no mark notices a restore after the server's clock was a day ahead", async () => {
  const parents = await family(server);
  server.advanceClock(DAY_MS);
  await ok(parents.owner.push({ entries: [entry()] }));
  server.advanceClock(-DAY_MS);
  // The change times are random here, and one time in 30,000 the same.
  const replies = [];
  for (let tries = 0; tries < 2; tries += 1)
    replies.push(await parents.owner.pull({ seen: (await loseWrite(parents)).changed_at }));
  assert.ok(replies.some(({ body }) => body.error === 'reset'));
});

test('the latest of each lane come ahead of their turn, and then only as they change', async () => {
  const owner = await soloOwner(server);
  const at = (days) => ({ started_at: later(AT, days * DAY_MS) });
  const [sleep, gone] = [entry({ type: 'sleep', ...at(-9) }), entry({ deleted: true, ...at(2) })];
  const newest = entry(at(1));
  await owner.pushEntries([...entries(1200, at(-5)), sleep, gone, newest, ...entries(900, at(-6))]);

  const first = await ok(
    owner.pull({ latest_since: later(AT, -DAY_MS), since: later(AT, -DAY_MS) }),
  );
  const firsts = idsOf(first.latest.entries.slice(0, 3));
  assert.deepEqual(firsts.sort(), idsOf([newest, sleep, gone]).sort());
  assert.deepEqual([first.latest.entries.length, first.entries.length], [102, 0]);

  await ok(owner.push({ entries: [{ ...sleep, note: 'since', updated_at: later(AT, 1) }] }));
  const second = await ok(
    owner.pull({ since: first.next_since, latest_since: first.head.changed_at }),
  );
  assert.deepEqual([idsOf(second.latest.entries), second.entries.length], [[sleep.id], 1000]);
});
