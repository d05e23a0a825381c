import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '#core';
import {
  AT,
  baby,
  entries,
  entry,
  family,
  idsOf,
  later,
  measurement,
  ok,
  soloOwner,
} from './support/parents.js';
import { testServer } from './support/setup.js';

// The clock stands still, so change times must keep their order without its help.
const server = await testServer({ now: () => Date.parse(AT) });

test('rule 1: a late upload of an old entry reaches a phone whose cursor is past its time', async () => {
  const { owner, partner } = await family(server);
  server.advanceClock(HOUR_MS);
  await ok(partner.push({ entries: [entry({ updated_at: later(AT, HOUR_MS) })] }));
  const since = (await ok(partner.pull())).next_since;

  const late = entry({ updated_at: later(AT, -HOUR_MS) });
  await ok(owner.push({ entries: [late] }));
  assert.deepEqual(idsOf(await partner.pullEntries({ since })), [late.id]);
});

test('rule 1: change times follow the clock, and keep rising when it is set back', async () => {
  const owner = await soloOwner(server);
  server.advanceClock(HOUR_MS);
  const first = await ok(owner.push({ entries: [entry()] }));
  assert.equal(first.changed_at, first.server_time);

  server.advanceClock(-HOUR_MS);
  const second = await ok(owner.push({ entries: entries(2) }));
  assert.ok(second.changed_at >= later(first.changed_at, 2));
});

test('rule 2: pages hold every kind in order, 1,000 at a time, each record once', async () => {
  const owner = await soloOwner(server);
  const [first, second, weight] = [entries(998), entries(1000), measurement()];
  await ok(owner.push({ entries: first, measurements: [weight] }));
  await ok(owner.push({ entries: second }));

  const page = await ok(owner.pull({ count: 1 }));
  assert.deepEqual(idsOf(page.babies), [owner.baby.id]);
  assert.deepEqual(idsOf(page.measurements), [weight.id]);
  assert.deepEqual(idsOf(page.entries), idsOf(first));
  assert.deepEqual([page.has_more, page.remaining], [true, 1000]);

  const last = await ok(owner.pull({ since: page.next_since }));
  assert.deepEqual(idsOf(last.entries), idsOf(second));
  assert.equal(last.has_more, false);

  const idle = await ok(owner.pull({ since: last.next_since, seen: last.next_since }));
  assert.deepEqual([idle.entries, idle.members, idle.next_since], [[], [], last.next_since]);
});

test('rule 2: a tombstone stays, and an older version does not bring the entry back', async () => {
  const { owner, partner } = await family(server);
  const feed = entry();
  await ok(owner.push({ entries: [{ ...feed, deleted: true, updated_at: later(AT, 1) }] }));
  await ok(partner.push({ entries: [feed] }));
  const [stored] = await partner.pullEntries();
  assert.equal(stored.deleted, true);
});

test('rule 3: the later write wins, and a loser or a tie gets the stored row back', async () => {
  const { owner, partner } = await family(server);
  const feed = entry({ amount_ml: 90 });
  await ok(owner.push({ entries: [feed] }));
  const edit = { ...feed, amount_ml: 120, updated_at: later(AT, 5) };
  const won = await ok(partner.push({ entries: [edit] }));
  assert.deepEqual([won.entries, won.rejected], [[], []]);

  for (const loser of [feed, { ...edit, amount_ml: 1 }]) {
    const lost = await ok(owner.push({ entries: [loser] }));
    assert.equal(lost.entries[0].amount_ml, 120);
    assert.deepEqual(lost.entries, await owner.pullEntries());
    assert.equal(lost.changed_at, won.changed_at);
  }
});

test('rule 3: of edits that arrive at the same moment, the latest wins', async () => {
  const { owner, partner } = await family(server);
  for (const feed of entries(10)) {
    const edits = [6, 5, 4, 3, 2, 1].map((ms) => ({
      ...feed,
      amount_ml: ms,
      updated_at: later(AT, ms),
    }));
    await Promise.all(
      edits.map((edit, at) => ok((at % 2 ? owner : partner).push({ entries: [edit] }))),
    );
  }
  assert.deepEqual(
    (await owner.pullEntries()).map((row) => row.amount_ml),
    Array(10).fill(6),
  );
});

test('rule 3: times compare as instants, also for two versions in one push', async () => {
  const owner = await soloOwner(server);
  const newer = entry({ note: 'newer', updated_at: '2027-01-01T03:00:01Z' });
  const older = { ...newer, note: 'older', updated_at: '2027-01-01T12:00:00+09:00' };
  await ok(owner.push({ entries: [older, newer, older] }));
  const stored = await owner.pullEntries();
  assert.deepEqual(
    stored.map((row) => [row.note, row.updated_at]),
    [['newer', '2027-01-01T03:00:01.000Z']],
  );
});

test('rule 3: the server sets baby_id, and the first author stays', async () => {
  const { owner, partner } = await family(server);
  const own = entry({ baby_id: randomUUID() });
  const merged = entry({ recorded_by: 'someone-before' });
  await ok(owner.push({ entries: [own, merged] }));
  const claim = { recorded_by: partner.user_id, updated_at: later(AT, 1) };
  await ok(partner.push({ entries: [own, merged].map((row) => ({ ...row, ...claim })) }));

  assert.deepEqual(
    (await owner.pullEntries()).map((row) => [row.baby_id, row.recorded_by]),
    [
      [owner.baby.id, owner.user_id],
      [owner.baby.id, 'someone-before'],
    ],
  );
});

test('text, numbers and field stamps come back as they were sent', async () => {
  const owner = await soloOwner(server);
  const sent = {
    note: '지우 👶 "quoted" \\u0000 \\ \'); drop table records; --\n\t<b>$1 ?',
    amount_ml: 118.294,
    field_at: { note: AT },
  };
  await ok(owner.push({ entries: [entry(sent)] }));
  const [{ note, amount_ml, field_at }] = await owner.pullEntries();
  assert.deepEqual({ note, amount_ml, field_at }, sent);
});

test('rule 7: invalid records are named one by one, and hold up nothing', async () => {
  const owner = await soloOwner(server);
  const good = entry({ started_at: '2099-01-01T00:00:00.000Z' });
  const bad = [
    entry({ amount_ml: 501 }),
    entry({ ended_at: AT }),
    entry({ note: '가'.repeat(2001) }),
  ];
  const [empty, otherBaby] = [measurement({ weight_kg: null }), baby()];
  const { rejected } = await ok(
    owner.push({ entries: [...bad, null, good], measurements: [empty], babies: [otherBaby] }),
  );

  assert.deepEqual(rejected.map(Object.values), [
    ['entries', bad[0].id, 'amount_ml', 'out_of_range'],
    ['entries', bad[1].id, 'ended_at', 'end_before_start'],
    ['entries', bad[2].id, 'note', 'note_too_long'],
    ['entries', null, null, 'invalid_value'],
    ['measurements', empty.id, 'weight_kg', 'value_required'],
    ['babies', otherBaby.id, 'id', 'unknown_baby'],
  ]);
  const page = await ok(owner.pull());
  assert.deepEqual(
    [idsOf(page.entries), page.measurements, page.babies],
    [[good.id], [], [owner.baby]],
  );
});

test('either parent can edit the baby, and each can have a sleep open', async () => {
  const { owner, partner } = await family(server);
  const renamed = { ...owner.baby, name: 'Jiwoo', updated_at: later(AT, 1) };
  await ok(owner.push({ entries: [entry({ type: 'sleep' })] }));
  await ok(partner.push({ entries: [entry({ type: 'sleep' })], babies: [renamed] }));
  const page = await ok(owner.pull());
  assert.deepEqual([page.babies, page.entries.length], [[renamed], 2]);
});

test('a client that sends no field stamps gets plain last-writer-wins', async () => {
  const { owner, partner } = await family(server);
  const feed = {
    id: randomUUID(),
    baby_id: owner.baby.id,
    type: 'feed',
    started_at: AT,
    ended_at: null,
    feed_kind: 'bottle',
    amount_ml: 120,
    diaper_kind: null,
    note: null,
    recorded_by: owner.user_id,
    updated_at: AT,
    deleted: false,
  };
  const send = (parent, row) =>
    ok(parent.call('POST', '/sync/push', { entries: [{ ...row, sync_state: 'pending' }] }));
  const read = (since) => ok(partner.call('GET', `/sync/pull?since=${since}`));
  const basicFields = (row) => Object.fromEntries(Object.keys(feed).map((key) => [key, row[key]]));

  await send(owner, feed);
  const page = await read('');
  assert.deepEqual(page.entries.map(basicFields), [feed]);

  // The whole record goes to the last writer: the earlier edit's note does not survive.
  const last = { ...feed, amount_ml: 60, updated_at: later(AT, 2) };
  await send(owner, { ...feed, note: 'sleepy', updated_at: later(AT, 1) });
  await send(partner, last);
  assert.deepEqual((await read(page.next_since)).entries.map(basicFields), [last]);
});
