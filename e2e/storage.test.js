import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import {
  byId,
  declineToLeave,
  newParent,
  openApp,
  sees,
  seesNo,
  serve,
  tap,
} from './support/app.js';
import { databaseFile, exposeDatabase, runSql, stallDatabase } from './support/storage.js';
import { homeRows } from './support/timeline.js';

async function seesRows(page, count) {
  await homeRows(page)
    .nth(count - 1)
    .waitFor();
  assert.equal(await homeRows(page).count(), count);
}

/** A phone with one feed logged, whose database `runSql` can reach. */
async function parentWithFeed(t) {
  const page = await newParent(t);
  await exposeDatabase(page);
  await page.reload();
  await tap(page, 'log-feed');
  await seesRows(page, 1);
  return page;
}

const countTo = (last) =>
  `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${last})`;

test('a tap that is on screen survives a reload straight after it', async (t) => {
  const page = await newParent(t);
  for (const [index, type] of ['feed', 'diaper', 'sleep', 'feed'].entries()) {
    await tap(page, `log-${type}`);
    await seesRows(page, index + 1);
    await page.reload();
    await seesRows(page, index + 1);
  }
});

test('the browser asks before a reload that would lose a tap, and not once it is stored', async (t) => {
  const page = await parentWithFeed(t);
  const asked = declineToLeave(page);
  const resume = await stallDatabase(page);
  await tap(page, 'log-diaper');
  await Promise.all([page.waitForEvent('dialog'), page.evaluate(() => location.reload())]);

  await resume();
  await seesRows(page, 2);
  await page.reload();
  await seesRows(page, 2);
  assert.deepEqual(asked, ['beforeunload']);
});

test('a reload waits for the previous page to let go of the files', async (t) => {
  const page = await parentWithFeed(t);
  // A worker that is this busy is ended only seconds after its page.
  await runSql(page, `${countTo(1e12)} SELECT count(*) FROM n`, { waits: false });
  await page.reload();
  await seesRows(page, 1);
});

test('a page that dies in the middle of a transaction leaves the log as it was', async (t) => {
  const page = await parentWithFeed(t);
  // With so small a cache, the changes reach the file before any commit.
  await runSql(
    page,
    `PRAGMA cache_size = 1; BEGIN; DELETE FROM entries;
     CREATE TABLE filler AS ${countTo(200)} SELECT randomblob(4000) FROM n`,
  );
  const torn = await databaseFile(page);

  await page.goto('/');
  await seesRows(page, 1);
  const mended = await databaseFile(page);
  assert.ok(torn.length > mended.length + 500_000);
  assert.equal(new Database(mended).pragma('integrity_check', { simple: true }), 'ok');
});

const SPOILT_FILES = [
  { kind: 'from a newer app', offset: 60, bytes: [0, 0, 1, 0], says: 'Update Baby Log' },
  { kind: 'that will not open', offset: 0, bytes: [0, 0, 0, 0], says: 'The log would not open' },
];

for (const { kind, offset, bytes, says } of SPOILT_FILES) {
  test(`a database ${kind} is explained, and left byte for byte`, async (t) => {
    const page = await parentWithFeed(t);
    const good = await databaseFile(page);
    const spoilt = await databaseFile(page, { offset, bytes });

    await page.goto('/');
    await sees(page, says);
    await Promise.all([page.waitForEvent('load'), tap(page, 'restart')]);
    await sees(page, says);
    assert.ok(spoilt.equals(await databaseFile(page)));

    await databaseFile(page, { offset, bytes: good.subarray(offset, offset + bytes.length) });
    await page.goto('/');
    await seesRows(page, 1);
  });
}

test('a second tab explains itself, and takes over once the first closes', async (t) => {
  const first = await newParent(t);
  const second = await first.context().newPage();
  await second.goto('/');
  await sees(second, 'open in another tab');

  await tap(first, 'log-feed');
  await seesRows(first, 1);
  await first.close();
  await seesRows(second, 1);
  await tap(second, 'log-diaper');
  await seesRows(second, 2);
});

test('a plain-HTTP address that is not localhost explains why it cannot store', async (t) => {
  const server = await serve(t);
  const page = await openApp(t, server);
  // The name is never looked up: the test's own server answers for it.
  await page.route('http://nursery.test/**', async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('http://nursery.test/');
  await sees(page, 'This address can’t store the log');
  // A font may still be on its way.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the app asks the browser to keep its storage', async (t) => {
  const page = await openApp(t, await serve(t));
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await page.reload();
  await byId(page, 'start-log').waitFor();
  assert.equal(await page.evaluate(() => window.wasAsked), true);
});

test('a screen that crashes offers a way back to the log', async (t) => {
  const page = await parentWithFeed(t);
  await runSql(page, "UPDATE logs SET phase = 'live', synced_at = 9e15");
  await page.route('**/{sync,auth}/**', (route) => route.abort());
  await page.goto('/status');
  await sees(page, 'This screen ran into a problem');

  await tap(page, 'restart');
  await seesRows(page, 1);
  await seesNo(page, 'This screen ran into a problem');
});

test('the splash stays until the first screen', async (t) => {
  const page = await openApp(t, await serve(t));
  const splash = () => page.locator('#root').evaluate((root) => getComputedStyle(root).background);
  const request = new Promise((resolve) => page.route('**/*.wasm', resolve));
  await page.reload();

  const database = await request;
  assert.match(await splash(), /splash\.svg/);
  await database.continue();
  await byId(page, 'start-log').waitFor();
  assert.doesNotMatch(await splash(), /splash\.svg/);
});
