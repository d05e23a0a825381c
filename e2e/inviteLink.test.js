import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, soloOwner } from '../backend/test/support/parents.js';
import { byId, openApp, sees, serve, tap } from './support/app.js';

async function openLink(t, options) {
  const server = await serve(t, { env: { PUBLIC_URL: 'https://log.example.com' } });
  const owner = await soloOwner(server);
  const { code, link } = await ok(owner.invite());
  const { pathname, search } = new URL(link);
  const page = await openApp(t, server, { path: pathname + search, ...options });
  return { page, owner, code, search };
}

const buttons = (page) => page.getByRole('button').allInnerTexts();
const words = (texts) => texts.map((text) => text.replace(/[^\w ]/g, '').trim());

test('on a phone the link offers the app first, hands it the whole link, and stores and spends nothing', async (t) => {
  const { page, owner, code, search } = await openLink(t);
  assert.equal(await byId(page, 'invite-code').inputValue(), code);
  assert.deepEqual(words(await buttons(page)), ['Open in the app', 'Join in this browser']);

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  const leaving = new Promise((resolve) => devtools.once('Page.frameRequestedNavigation', resolve));
  await tap(page, 'open-phone-app');
  assert.equal((await leaving).url, `babylog://join/${code}${search}`);

  const hasNoFiles = async () =>
    (await (await navigator.storage.getDirectory()).keys().next()).done;
  assert.ok(await page.evaluate(hasNoFiles));
  assert.equal((await ok(owner.pull())).members.length, 1);
});

test('on a computer the browser comes first, and leads straight to the log that it would join', async (t) => {
  const { page } = await openLink(t, { hasTouch: false });
  await byId(page, 'join-check').waitFor();
  assert.deepEqual(words(await buttons(page)), ['Join in this browser', 'Open in the app']);
  await tap(page, 'join-check');
  await sees(page, 'Join 지우’s log');
});

test('a browser with no storage at all shows the code, and says where else to join', async (t) => {
  const { page, code } = await openLink(t);
  await page.addInitScript(() => {
    for (const name of ['storage', 'locks']) delete Navigator.prototype[name];
    Object.defineProperty(window, 'localStorage', { value: null });
  });
  await page.reload();
  await tap(page, 'join-check');
  await sees(page, 'This browser can’t store a log');
  assert.equal(await byId(page, 'invite-code').inputValue(), code);
  assert.deepEqual(words(await buttons(page)), ['Open in the app']);
});
