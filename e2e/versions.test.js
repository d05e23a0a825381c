import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { entry } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import { loadNext } from '../mobile/test/support/versions.js';
import { byId, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { ownerOverHttp, signInAs } from './support/sharing.js';

const next = await loadNext();
const web = path.join(import.meta.dirname, '../mobile/dist');

test('a server of 1.0 is said to need an update, and a tap waits for that', async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const page = await openApp(t, server);
  await page.route('**/sync/wait*', (route) => route.abort());
  await signInAs(page, server, owner.email);
  const countDiapers = async () =>
    (await owner.pullEntries()).filter(({ type }) => type === 'diaper').length;
  await page.route('**/sync/pull*', async (route) => {
    const { head, ...json } = await (await route.fetch()).json();
    await route.fulfill({ json });
  });
  await sees(byId(page, 'notice-held_up'), 'The server needs an update');
  await tap(page, 'log-diaper');
  await tap(page, 'sync-details');
  await sees(byId(page, 'sync-waiting'), '1 record');
  assert.equal(await countDiapers(), 0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await sees(page, 'Everything is saved');
  assert.equal(await countDiapers(), 1);
});

test("a newer version's entry is listed, says that an update shows more, and is edited and deleted", async (t) => {
  const server = await next.startServer({ web });
  t.after(() => server.close());
  const owner = await ownerOverHttp(server);
  const at = new Date().toISOString();
  const vaccine = entry({ type: 'vaccine', mood: 'brave', started_at: at, updated_at: at });
  await owner.pushEntries([vaccine]);
  const page = await openApp(t, server);
  await signInAs(page, server, owner.email);
  await sees(byId(page, `entry-${vaccine.id}`), /update/i);
  await tap(page, `entry-${vaccine.id}`);
  await byId(page, 'note').fill('left thigh');
  await tap(page, 'back');
  await tap(page, `entry-${vaccine.id}`);
  await tap(page, 'delete-entry');
  await tap(page, 'dialog-confirm');
  await seesNo(page, 'left thigh');

  const find = async () => (await owner.pullEntries()).find(({ id }) => id === vaccine.id);
  await until(async () => (await find()).deleted);
  const { type, mood, note } = await find();
  assert.deepEqual([type, mood, note], ['vaccine', 'brave', 'left thigh']);
});
