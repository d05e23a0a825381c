// Playwright drives only its own build of Firefox, so Puppeteer drives the one that people have.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import puppeteer from 'puppeteer-core';
import { entry, ok, soloOwner } from '../backend/test/support/parents.js';
import { until } from '../backend/test/support/processes.js';
import { startServer } from '../backend/test/support/server.js';
import { findBrowser, PHONE } from './support/browser.js';

const executablePath = findBrowser('FIREFOX', ['firefox', 'firefox-esr']);
const skip = !executablePath && 'No Firefox on PATH, or in FIREFOX';

test(
  'in Firefox a partner joins, logs, and finds it all again with the server gone',
  { skip },
  async (t) => {
    const server = await startServer({ web: true });
    t.after(() => server.close());
    const owner = await soloOwner(server);
    const feed = entry({ started_at: new Date().toISOString() });
    await ok(owner.push({ entries: [feed] }));

    const browser = await puppeteer.launch({
      browser: 'firefox',
      executablePath,
      defaultViewport: PHONE.viewport,
    });
    t.after(() => browser.close());
    const page = await browser.newPage();
    const byId = (testID) => page.locator(`[data-testid="${testID}"]`);
    // A button takes no touch in the moment after it appears.
    const tap = (testID) =>
      byId(testID)
        .filter((button) => getComputedStyle(button).pointerEvents !== 'none')
        .click();

    await page.goto(server.url);
    await tap('have-code');
    await byId('invite-code').fill((await ok(owner.invite())).code);
    await tap('join-check');
    await tap('join-confirm');
    await byId(`entry-${feed.id}`).wait();

    await tap('log-diaper');
    const diaper = await until(async () =>
      (await ok(owner.pull())).entries.find(({ id }) => id !== feed.id),
    );
    assert.equal(diaper.type, 'diaper');

    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, {
      timeout: 60_000,
    });
    await server.close();
    await page.reload();
    for (const { id } of [feed, diaper]) await byId(`entry-${id}`).wait();
  },
);
