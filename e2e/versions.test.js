import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../backend/test/support/databases.js';
import { entry } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import { loadNext, loadReleased } from '../mobile/test/support/versions.js';
import { byId, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { holdPullsAfter, pushOldFeeds } from './support/longLog.js';
import { ownerOverHttp, signInAs } from './support/sharing.js';

const [released, next] = await Promise.all([loadReleased(), loadNext()]);
const web = path.join(import.meta.dirname, '../mobile/dist');

/** Another version's server, which serves today's app. */
async function serveWith(t, version, options) {
  const server = await version.startServer({ web, ...options });
  t.after(() => server.close());
  return server;
}

test('a temperature waits for an old server, which the app says, and goes after its update', async (t) => {
  const dataDir = temporaryFolder();
  const server = await serveWith(t, released, { dataDir });
  const owner = await ownerOverHttp(server);
  const page = await openApp(t, server);
  await signInAs(page, server, owner.email);
  await tap(page, 'log-other');
  await tap(page, 'toast-temperature');
  await byId(page, 'temperature-c').fill('38.2');
  await tap(page, 'back');
  await sees(byId(page, 'server-old'), 'until the server is updated');
  await sees(page, '38.2');
  await tap(page, 'tab-settings');
  await tap(page, 'sync-row');
  await sees(page, 'The server needs an update');
  await tap(page, 'sync-now');
  await sees(page, 'Some records are still on this phone only');

  await server.close();
  await serve(t, { dataDir, port: Number(new URL(server.url).port) });
  await sees(page, 'Everything is saved');
  assert.ok((await owner.pullEntries()).some(({ temperature_c }) => temperature_c === 38.2));
});

test('an old server sends the oldest first, and Home shows none of it as the last feed', async (t) => {
  const server = await serveWith(t, released);
  const owner = await ownerOverHttp(server);
  await pushOldFeeds(owner, server.now());
  const [feed] = await owner.pullEntries();
  await owner.pushEntries([{ ...feed, updated_at: new Date(Date.now() + 1000).toISOString() }]);
  const page = await openApp(t, server);
  const { release } = await holdPullsAfter(page, 1);
  await signInAs(page, server, owner.email);
  await sees(page, 'Getting the log… 39%');
  await sees(byId(page, 'status-strip'), 'Getting the latest entries…');
  await release();
  await sees(byId(page, 'status-strip'), /Last feed \d m ago/);
});

test("a newer version's entry is listed, says that an update shows more, and is edited and deleted", async (t) => {
  const server = await serveWith(t, next);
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
