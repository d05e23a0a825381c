import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeEntries } from '../bench/records.js';
import { byId, stopClock } from './support/app.js';
import { installCounts } from './support/counts.js';
import { joinFilledLog } from './support/seeded.js';
import { homeRows } from './support/timeline.js';

const NOW = Date.parse('2027-01-06T15:00:00+09:00');
// What a slow phone pays for. A count that has to grow needs another that shrinks.
const MOST = { inARow: 12, renderedForATap: 80, messagesForATap: 25, messagesForALaunch: 20 };

const atMost = (list, most) => assert.ok(list.length <= most, `${list.length}: ${list.join('\n')}`);

test('a launch, a row and a tap stay within their counts', async (t) => {
  const entries = makeEntries(600, { now: NOW });
  const { page } = await joinFilledLog(t, { entries, time: NOW, now: () => NOW });
  await homeRows(page).first().waitFor();
  for (const id of ['dismiss-joined', 'sync-line'])
    await byId(page, id).waitFor({ state: 'detached' });
  await page.addInitScript(installCounts);
  // A launch's sync is over once the phone listens for the partner.
  await Promise.all([page.waitForRequest('**/sync/wait*'), page.reload()]);
  await homeRows(page).first().waitFor();
  atMost(await page.evaluate(() => window.counts.beforeFirstRow), MOST.messagesForALaunch);

  const rows = await homeRows(page).evaluateAll((all) => all.map(window.counts.ofRow));
  for (const row of rows) atMost(row, MOST.inARow);

  async function countsOf(button) {
    await page.evaluate(() => Object.assign(window.counts, { messages: [], rendered: [] }));
    await byId(page, button).tap();
    // One commit stores the tap, and one the server's answer.
    await page.waitForFunction(() => {
      const { messages, isAtRest } = window.counts;
      return messages.filter((one) => one === 'exec COMMIT').length >= 2 && isAtRest();
    });
    await byId(page, 'toast').waitFor({ state: 'attached' });
    return page.evaluate(() => window.counts);
  }

  // No poll then falls among a tap's messages.
  await stopClock(page);
  // The first of each also prepares its statements.
  for (const button of ['log-diaper', 'log-feed', 'log-other']) await countsOf(button);
  for (const button of ['log-diaper', 'log-feed']) {
    const { messages, rendered } = await countsOf(button);
    t.diagnostic(`${button}: ${messages.length} messages, ${rendered.length} components`);
    atMost(messages, MOST.messagesForATap);
    atMost(rendered, MOST.renderedForATap);
  }
});
