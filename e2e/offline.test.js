import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../backend/test/support/databases.js';
import { writeServiceWorker } from '../scripts/serviceWorker.js';
import { MOBILE } from '../scripts/shell.js';
import { byId, onboard, openApp, sees, seesNo, serve, tap } from './support/app.js';

/** A first visit, which ends once the browser has stored the app. */
async function visit(t, server) {
  const page = await openApp(t, server, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  return page;
}

/** Takes away the server too, and the HTTP cache, so that only what the app stored can answer. */
async function cutOff(page, server) {
  await server.close();
  await page.context().setOffline(true);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

test('after the first visit the app opens and logs with no network, at any address', async (t) => {
  const server = await serve(t);
  const page = await visit(t, server);
  await cutOff(page, server);
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));

  await page.reload();
  await onboard(page);
  await tap(page, 'log-feed');
  await sees(page, 'Last feed');
  await page.goto('/status');
  await sees(page, 'Saved on this phone only');
  assert.deepEqual(failed, []);
});

test('a sound that has played once plays with no network', async (t) => {
  const server = await serve(t);
  const page = await visit(t, server);
  await onboard(page);
  await tap(page, 'tab-sounds');
  const request = page.waitForRequest(/rain.*\.wav/);
  await tap(page, 'sound-rain');
  const url = (await request).url();
  await page.evaluate(async (url) => {
    for (let tries = 0; tries < 150 && !(await caches.match(url)); tries += 1) {
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }, url);

  await cutOff(page, server);
  await page.reload();
  await tap(page, 'tab-sounds');
  const answer = page.waitForResponse(url);
  await tap(page, 'sound-rain');
  assert.equal((await answer).status(), 206);
});

test('a new version waits for the parent, and loses no typing', async (t) => {
  const web = temporaryFolder();
  cpSync(join(MOBILE, 'dist'), web, { recursive: true });
  const page = await visit(t, await serve(t, { web }));
  await onboard(page);
  await seesNo(page, 'A new version');
  await page.goto('/profile');
  await byId(page, 'baby-name').fill('Jiwoo Ki');

  const index = join(web, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-version="2"'));
  await writeServiceWorker(web);
  await page.evaluate(async () => {
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
  });
  assert.equal(await byId(page, 'baby-name').inputValue(), 'Jiwoo Ki');
  assert.equal(await page.locator('body').getAttribute('data-version'), null);

  await byId(page, 'baby-name').fill('Jiwoo');
  await tap(page, 'back');
  await tap(page, 'update');
  await page.locator('body[data-version="2"]').waitFor();
  await byId(page, 'log-feed').waitFor();
  await seesNo(page, 'A new version');
});
