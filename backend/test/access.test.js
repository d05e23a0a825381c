import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import {
  AT,
  anonymous,
  entry,
  family,
  later,
  newEmail,
  ok,
  phone,
  refused,
  soloOwner,
  summarise,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`)),
);
const server = await testServer();

// One log with a note in it, and everyone who might knock at it.
const { owner, partner: removed } = await family(server);
await ok(owner.remove(removed));
const member = await anonymous(server);
const usedCode = await member.join(owner);
const stranger = await soloOwner(server);
const { household_id } = owner;
await ok(owner.push({ entries: [entry({ note: 'private note' })] }));
const email = newEmail();
await ok(phone(server).askForCode(email));
const code = server.codeFor(email);
const start = await server.snapshot();

const CALLERS = { 'no token': phone(server), stranger, removed, member, owner };
const ANYONE = (status) => Array(5).fill(status);
const ANY_ACCOUNT = (status) => ['401 unauthorized', ...Array(4).fill(status)];
const OUTSIDERS = ['401 unauthorized', '404 unknown_household', '403 removed'];
const query = `?household_id=${household_id}`;

// What each of CALLERS gets, in that order. `:id` is the log, and `:userId` its member.
const ACCESS = {
  'GET /health': { gets: ANYONE('200') },
  'GET /openapi.json': { gets: ANYONE('200') },
  'GET /.well-known/apple-app-site-association': { gets: ANYONE('404 not_found') },
  'GET /.well-known/assetlinks.json': { gets: ANYONE('404 not_found') },
  'POST /auth/anonymous': {
    body: { user_id: member.user_id, secret: 'not the secret of that phone' },
    gets: ANYONE('401 unauthorized'),
  },
  'POST /auth/email/start': { body: { email: owner.email }, gets: ANYONE('204') },
  'POST /auth/email/verify': { body: { email, code }, gets: ANYONE('200') },
  'POST /auth/sign-out': { gets: ANY_ACCOUNT('204') },
  'POST /auth/sign-out-others': { body: {}, gets: ANY_ACCOUNT('200') },
  'POST /auth/shut-outs': { body: { shut_outs: [] }, gets: ANY_ACCOUNT('204') },
  'POST /account/earlier-ids': {
    body: { user_id: removed.user_id, secret: 'not the secret of that phone' },
    gets: ANY_ACCOUNT('403 self_only'),
  },
  'GET /account': { gets: ANY_ACCOUNT('200') },
  'DELETE /account': { gets: ANY_ACCOUNT('204') },
  'PUT /households/:id': {
    body: { baby: owner.baby },
    gets: ['401 unauthorized', '403 not_member', '403 email_required', '403 email_required', '200'],
  },
  'DELETE /households/:id': {
    gets: [
      '401 unauthorized',
      '404 unknown_household',
      '403 owner_only',
      '403 owner_only',
      '403 owner_cannot_leave',
    ],
  },
  'PATCH /households/:id/members/:userId': {
    body: { display_name: 'changed' },
    gets: [...OUTSIDERS, '200', '403 self_only'],
  },
  'DELETE /households/:id/members/:userId': { gets: [...OUTSIDERS, '204', '204'] },
  'GET /households/:id/invites': { gets: [...OUTSIDERS, '403 owner_only', '200'] },
  'POST /households/:id/invites': { gets: [...OUTSIDERS, '403 owner_only', '409 household_full'] },
  'POST /invites/redeem': {
    body: { code: usedCode },
    gets: ['401 unauthorized', '404 code_not_valid', '404 code_not_valid', '200', '409 own_code'],
  },
  'POST /invites/compare': {
    body: { code: usedCode },
    gets: ['401 unauthorized', '404 code_not_valid', '404 code_not_valid', '200', '409 own_code'],
  },
  'POST /sync/push': {
    body: { household_id, entries: [entry()] },
    gets: [...OUTSIDERS, '200', '200'],
  },
  'POST /widget/token': { gets: ANY_ACCOUNT('200') },
  // No phone's own token opens it. widgets.test.js has the widget's.
  'POST /widget/sync': { body: { household_id, now: 0 }, gets: ANYONE('401 unauthorized') },
  'GET /sync/pull': { query: `${query}&previous=true`, gets: [...OUTSIDERS, '200', '200'] },
  'GET /sync/wait': { query, gets: [...OUTSIDERS, '200', '200'] },
};

// These read nothing from the database. pages.test.js has them.
const OPEN_PAGES = ['GET /privacy', 'GET /delete-account'];

const rowsOfLog = (tables) =>
  new Set(
    Object.values(tables)
      .flat()
      .filter((row) => row.household_id === household_id),
  );

test('the access table has every route', () => {
  // A HEAD route is its GET route, with the same hooks.
  const served = routes.filter((route) => !route.startsWith('HEAD'));
  assert.deepEqual(served.sort(), [...Object.keys(ACCESS), ...OPEN_PAGES].sort());
});

for (const [route, { body, query = '', gets }] of Object.entries(ACCESS)) {
  test(`access to ${route}`, async () => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(':id', household_id).replace(':userId', member.user_id) + query;
    for (const [at, [name, caller]] of Object.entries(CALLERS).entries()) {
      await server.restore(start);
      const reply = await caller.call(method, path, body);
      assert.equal(`${name}: ${summarise(reply)}`, `${name}: ${gets[at]}`);
      if (caller === member || caller === owner) continue;

      assert.doesNotMatch(
        JSON.stringify(reply.body ?? ''),
        RegExp(`private note|${owner.baby.id}`),
      );
      // A removed member's own account and name are still theirs to change.
      if (caller !== removed || reply.status >= 400)
        assert.deepEqual(rowsOfLog(await server.snapshot()), rowsOfLog(start));
    }
  });
}

test('HEAD is as closed as GET', async () => {
  await refused(phone(server).call('HEAD', `/sync/pull${query}`), '401');
});

test("another household's ids inside a push touch only the pusher's own log", async () => {
  await server.restore(start);
  const before = await ok(owner.pull());
  const forged = { ...before.entries[0], household_id, note: 'forged', updated_at: later(AT, 1) };
  const older = { ...forged, updated_at: later(AT, -1) };

  assert.deepEqual((await ok(stranger.push({ entries: [older] }))).entries, []);
  const reply = await ok(
    stranger.push({
      entries: [forged],
      babies: [{ ...owner.baby, name: 'forged', updated_at: forged.updated_at }],
    }),
  );
  assert.equal(reply.rejected[0].error, 'unknown_baby');
  assert.equal((await stranger.pullEntries())[0].baby_id, stranger.baby.id);
  assert.deepEqual({ ...(await ok(owner.pull())), server_time: before.server_time }, before);
});

test('with no household_id, a removed member is still told why', async () => {
  await server.restore(start);
  await refused(removed.call('GET', '/sync/pull'), '403 removed');
  await refused(removed.call('POST', '/sync/push', {}), '403 removed');
  const nowhere = await anonymous(server);
  for (const send of [nowhere.pull, nowhere.wait, nowhere.push])
    await refused(send(), '404 unknown_household');
});
