import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startServer } from '../../backend/test/support/server.js';
import { launchBrowser, PHONE } from './browser.js';
import { tap } from './page.js';

export * from './page.js';

const WAIT_MS = 15_000;
let browser;

before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/** The real backend, serving the web build until the test ends. */
export async function serve(t, options) {
  const server = await startServer({ web: true, ...options });
  t.after(() => server.close());
  return server;
}

/**
 * Opens the app on a new phone, and fails the test if the app throws. `time` starts a clock that
 * `page.clock` controls, `path` is the link that opened it, and the rest are Playwright's options.
 */
export async function openApp(t, server, { time, path = '/', ...options } = {}) {
  const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
  const crashes = [];
  context.setDefaultTimeout(WAIT_MS);
  context.on('weberror', (crash) => crashes.push(crash.error().stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(crashes, []);
  });
  if (time) await context.clock.install({ time: new Date(time) });
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Fills in onboarding, and ends on Home. `who` is 'mum', 'dad' or `null`. */
export async function onboard(
  page,
  { name = 'Jiwoo', born = '2026-10-08', sex = 'female', who = 'mum' } = {},
) {
  await page.getByTestId('baby-name').fill(name);
  await page.getByTestId('birth-date').fill(born);
  await tap(page, `sex-${sex}`);
  if (who) await tap(page, `who-${who}`);
  await tap(page, 'start-log');
  await page.getByTestId('tab-home').waitFor();
}

/** A phone with its own server, just after onboarding. Options are `openApp`'s, and `baby`. */
export async function newParent(t, { baby, ...options } = {}) {
  const page = await openApp(t, await serve(t), options);
  await onboard(page, baby);
  return page;
}
