import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#core';
import {
  AT,
  baby,
  entry,
  family,
  later,
  ok,
  phone,
  refused,
  soloOwner,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const NOW = Date.parse(AT);
const server = await testServer({ now: () => NOW });
const tap = (type, tappedAt = NOW) => ({ id: randomUUID().toUpperCase(), type, tappedAt });

async function widgetOf(parent) {
  const { token } = await ok(parent.call('POST', '/widget/token'));
  const { call } = phone(server, { token });
  const { household_id } = parent;
  const sync = (taps, rest) =>
    call('POST', '/widget/sync', { household_id, now: NOW, taps, ...rest });
  return { token, call, sync };
}

test("taps become the parent's entries once, without bounces, and a bad one holds up no other", async () => {
  const { owner, partner } = await family(server);
  const widget = await widgetOf(partner);
  const feed = tap('feed', NOW - 1000);
  const taps = [tap('feed', NOW - 800), feed, tap('sleep'), tap('diaper', 1e15), null];

  assert.deepEqual(await ok(widget.sync(taps)), { latest: { feed: feed.tappedAt } });
  const cursor = await owner.cursor();
  await ok(widget.sync(taps));
  assert.equal(await owner.cursor(), cursor);
  assert.deepEqual(
    (await owner.pullEntries()).map(({ id, started_at, recorded_by }) => [
      id,
      started_at,
      recorded_by,
    ]),
    [[feed.id.toLowerCase(), later(AT, -1000), partner.user_id]],
  );
});

test('the latest times leave out what is deleted or in the future, and count a combined pair as one', async () => {
  const owner = await soloOwner(server);
  const widget = await widgetOf(owner);
  const at = (minutes, fields) => entry({ started_at: later(AT, minutes * MINUTE_MS), ...fields });
  const [first, second] = [at(-60), at(-57)];
  const link = (a, b) => ({ ...a, combined_with: b.id });
  await ok(
    owner.push({
      entries: [
        link(first, second),
        link(second, first),
        at(-10, { deleted: true }),
        at(-5, { type: 'other' }),
        at(6),
        at(4, { type: 'diaper' }),
      ],
    }),
  );
  assert.deepEqual((await ok(widget.sync([]))).latest, {
    feed: NOW - 60 * MINUTE_MS,
    diaper: NOW + 4 * MINUTE_MS,
  });

  await ok(
    owner.push({ entries: [{ ...link(first, second), deleted: true, updated_at: later(AT, 1) }] }),
  );
  assert.equal((await ok(widget.sync([]))).latest.feed, NOW - 57 * MINUTE_MS);
});

test('a time in the past reads nothing but the latest', async () => {
  const owner = await soloOwner(server);
  const feeds = [1, 2, 3].map((hours) => entry({ started_at: later(AT, -hours * HOUR_MS) }));
  await ok(owner.push({ entries: feeds }));
  const { sync } = await widgetOf(owner);
  for (const now of [NOW, NOW - 1.5 * HOUR_MS, NOW - 2.5 * HOUR_MS, 0])
    assert.deepEqual((await ok(sync([], { now }))).latest, { feed: NOW - HOUR_MS });
});

test('a damaged row is passed over for the one before it', async () => {
  const owner = await soloOwner(server);
  const [earlier, damaged] = [entry({ started_at: later(AT, -HOUR_MS) }), entry()];
  await ok(owner.push({ entries: [earlier, damaged] }));
  const { db } = server.app.context;
  await db.updateTable('records').set({ body: '{"id' }).where('id', '=', damaged.id).execute();
  assert.deepEqual((await ok((await widgetOf(owner)).sync([]))).latest, { feed: NOW - HOUR_MS });
});

test('a tap with a stored id changes no entry, and brings back none', async () => {
  const owner = await soloOwner(server);
  const medicine = entry({ type: 'other', other_kind: 'medicine' });
  const stored = [medicine, entry({ deleted: true }), entry({ id: randomUUID().toUpperCase() })];
  await ok(owner.push({ entries: stored }));
  const before = await owner.pullEntries();
  const taps = stored.map(({ id }, at) => ({
    id,
    type: 'diaper',
    tappedAt: NOW + (at + 1) * 1000,
  }));
  await ok((await widgetOf(owner)).sync(taps));
  assert.deepEqual(await owner.pullEntries(), before);
});

test("a widget's token opens one route, for its own log, and asking again gives the same", async () => {
  const [owner, stranger] = [await soloOwner(server), await soloOwner(server)];
  const widget = await widgetOf(owner);
  for (const route of [
    'GET /sync/pull',
    'POST /sync/push',
    'GET /account',
    'DELETE /account',
    'POST /widget/token',
  ])
    await refused(widget.call(...route.split(' ')), '401 unauthorized');
  await refused(widget.sync([], { household_id: stranger.household_id }), '404 unknown_household');
  assert.equal((await widgetOf(owner)).token, widget.token);
  await ok(widget.sync([]));
});

const ENDINGS = {
  'sign-out': ({ partner }) => partner.call('POST', '/auth/sign-out'),
  'deleting the account': ({ partner }) => partner.call('DELETE', '/account'),
  leaving: ({ partner }) => partner.remove(partner),
  removal: ({ owner, partner }) => owner.remove(partner),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`a widget's token dies with ${name}`, async () => {
    const parents = await family(server);
    const widget = await widgetOf(parents.partner);
    await ok(end(parents));
    await refused(widget.sync([tap('feed')]), '401 unauthorized');
    assert.deepEqual(await parents.owner.pullEntries(), []);
  });
}

test('a widget is no phone, and its token dies when its phone is signed out from another', async () => {
  const owner = await soloOwner(server);
  const widget = await widgetOf(owner);
  assert.equal((await ok(owner.call('GET', '/account'))).phones, 1);

  const otherPhone = phone(server);
  await otherPhone.signIn(owner.email);
  await ok(otherPhone.call('POST', '/auth/sign-out-others', {}));
  await refused(widget.sync([]), '401 unauthorized');
});

test('a widget hears nothing of a log that its owner has deleted', async () => {
  const { owner, partner } = await family(server);
  const widget = await widgetOf(partner);
  await ok(owner.call('DELETE', '/account'));
  await refused(widget.sync([tap('feed')]), '403 household_deleted');
});

test("a further child's taps and times are that child's, and wait while the server lacks the child", async () => {
  const owner = await soloOwner(server);
  const widget = await widgetOf(owner);
  const second = baby({ name: 'Seo-u' });
  const [hers, his] = [tap('feed', NOW - 100), { ...tap('feed'), babyId: second.id }];
  const asSecond = () => ok(widget.sync([], { child: { id: second.id, taps: [his] } }));
  assert.deepEqual(await asSecond(), { latest: {} });

  await ok(owner.push({ babies: [second], children: true }));
  assert.deepEqual(await asSecond(), { latest: { feed: NOW }, baby_id: second.id });
  assert.deepEqual(await ok(widget.sync([hers])), { latest: { feed: hers.tappedAt } });
});
