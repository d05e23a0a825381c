import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { LIMITS } from '#core';
import { temporaryFolder } from './support/databases.js';
import { largestPush } from './support/heavy.js';
import {
  baby,
  entries,
  entry,
  measurement,
  ok,
  phone,
  refused,
  soloOwner,
} from './support/parents.js';
import { testServer } from './support/setup.js';

const BUNDLE = '/_expo/entry-0123456789abcdef0123456789abcdef.js';
const web = temporaryFolder();
mkdirSync(path.join(web, '_expo'));
for (const file of ['/index.html', '/sw.js', BUNDLE]) writeFileSync(web + file, `this is ${file}`);

const server = await testServer({ web });
const owner = await soloOwner(server);
const get = (url, headers) => fetch(server.url + url, { headers });

test('a request past a limit is refused with the limit, and stores nothing', async () => {
  const tooMany = owner.push({ entries: entries(1000), measurements: [measurement()] });
  assert.equal((await refused(tooMany, '413 too_many_records')).body.limit, 1000);

  for (const [url, limit] of [
    ['/sync/push', LIMITS.pushBytes],
    ['/invites/redeem', LIMITS.bodyBytes],
  ]) {
    const large = owner.call('POST', url, { entries: [entry()], padding: 'x'.repeat(limit) });
    assert.equal((await refused(large, '413 body_too_large')).body.limit, limit);
  }
  assert.deepEqual(await owner.pullEntries(), []);
});

test('the largest push of a released phone fits, and comes back compressed', async () => {
  const [parent, largest] = [await soloOwner(server), largestPush()];
  const [{ note }] = largest;
  assert.deepEqual((await ok(parent.push({ entries: largest }))).rejected, []);
  const { headers, body } = await parent.pull();
  assert.deepEqual([headers.get('content-encoding'), body.entries[0].note], ['gzip', note]);

  const idle = await parent.pull({ since: await parent.cursor() });
  assert.equal(idle.headers.get('content-encoding'), null);
});

test('a bad request gets a 400 that names the field', async () => {
  const log = `/households/${owner.household_id}`;
  for (const [field, ...request] of [
    ['since', 'GET', '/sync/pull?since=yesterday'],
    ['household_id', 'GET', '/sync/wait?household_id=%00'],
    ['url', 'POST', '/households/%zz/invites'],
    ['url', 'POST', `/households/${'a'.repeat(200)}/invites`],
    ['id', 'POST', '/households/1/invites'],
    ['body', 'POST', '/sync/push', '{"entries": ['],
    ['body', 'POST', '/sync/push', '[]'],
    ['body', 'POST', '/sync/push', '{"__proto__": {}}'],
    ['entries', 'POST', '/sync/push', { entries: entry() }],
    ['code', 'POST', '/invites/redeem'],
    ['secret', 'POST', '/auth/anonymous', { secret: 'short' }],
    ['baby.name', 'PUT', log, { baby: baby({ name: '가'.repeat(41) }) }],
    ['colour', 'PATCH', `${log}/members/${owner.user_id}`, { colour: '#f00' }],
  ]) {
    const { body } = await refused(owner.call(...request), '400 invalid_request');
    assert.equal(body.field, field);
  }
});

test('an empty body is fine under any content type', async () => {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  await ok(phone(server).call('POST', '/auth/anonymous', undefined, headers));
});

test('app paths get the page, and the rest a refusal', async () => {
  const page = { accept: 'text/html' };
  for (const request of [['/'], ['/join/ABC234'], ['/settings?from=a.b', page]])
    assert.equal(await (await get(...request)).text(), 'this is /index.html');
  for (const request of [
    ['/sync/nothing'],
    ['/_expo/gone.js', page],
    ['/..%2f..%2fpackage.json'],
  ]) {
    const reply = await get(...request);
    assert.deepEqual([reply.status, await reply.json()], [404, { error: 'not_found' }]);
  }
  await refused(owner.call('POST', '/join/ABC234'), '404 not_found');
});

test('only hashed files are cached for good, and every reply has security headers', async () => {
  for (const [url, caching] of [
    [BUNDLE, 'public, max-age=31536000, immutable'],
    ['/', 'no-cache'],
    ['/join/ABC234', 'no-cache'],
    ['/sw.js', 'no-cache'],
    ['/health', 'no-store'],
    ['/account', 'no-store'],
  ]) {
    const { headers } = await get(url);
    assert.equal(headers.get('cache-control'), caching);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('content-security-policy'), /frame-ancestors 'none'/);
  }
});

test('OpenAPI describes the routes, their records and who may call them', async () => {
  const { paths, security } = await ok(phone(server).call('GET', '/openapi.json'));
  const { requestBody, responses } = paths['/sync/push'].post;
  const { items } = requestBody.content['application/json'].schema.properties.entries;
  assert.deepEqual(items.required, ['id', 'type', 'started_at', 'updated_at']);
  assert.deepEqual(Object.keys(responses), ['200', '4XX']);
  assert.deepEqual(
    paths['/sync/wait'].get.parameters.map(({ name, required }) => [name, required]).slice(0, 3),
    [
      ['household_id', false],
      ['seen', false],
      ['seen_mark', false],
    ],
  );
  assert.deepEqual([security, paths['/health'].get.security], [[{ bearer: [] }], []]);
});

test('a failed write stores nothing and tells nothing, and the log holds no token or note', async (t) => {
  let log = '';
  const failing = await testServer({ logStream: { write: (line) => (log += line) } }, t);
  const parent = await soloOwner(failing);
  // PostgreSQL quotes the whole row when it breaks a check.
  const check = sql`alter table records add column trap integer check (kind != 'measurements')`;
  await check.execute(failing.app.context.db);

  const push = { entries: [entry({ note: 'private note' })], measurements: [measurement()] };
  const { body } = await refused(parent.push(push), '500 server_error');
  assert.deepEqual([body, await parent.pullEntries()], [{ error: 'server_error' }, []]);
  await parent.call('POST', '/sync/push', '{"note": private note}');
  await parent.call('GET', '/join/ABC234');

  assert.match(log, /"route":"\/sync\/push"/);
  for (const secret of [parent.token, parent.email, 'private note', 'measured_on', 'ABC234'])
    assert.equal(log.includes(secret), false, secret);
});
