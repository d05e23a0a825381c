import { byId, onboard, tap } from '../app.js';
import { databaseFile, exposeDatabase, runSql } from '../storage.js';

/** A forgotten sleep, an entry that is gone, and each reason that the app stops. */
export async function* troubles({ page, typed, shows }) {
  await onboard(page, { name: typed.baby });
  await tap(page, 'log-sleep');
  await byId(page, 'toast').waitFor();
  await page.clock.fastForward('25:00:00');
  await byId(page, 'fix-sleep').waitFor();
  yield 'home-forgotten-sleep';

  await exposeDatabase(page);
  await page.goto('/entry/gone');
  await shows('entry.notFound');
  yield 'entry-gone';
  await runSql(page, "UPDATE logs SET phase = 'live', synced_at = 1e18");
  await page.route('**/{sync,auth}/**', (route) => route.abort());
  await page.goto('/status');
  await shows('stopped.crashed.title');
  yield 'stopped-crashed';

  for (const [reason, spoilt] of [
    ['newer', { offset: 60, bytes: [0, 0, 1, 0] }],
    ['unreadable', { offset: 0, bytes: [0, 0, 0, 0] }],
  ]) {
    await databaseFile(page, spoilt);
    await page.goto('/');
    await shows(`stopped.${reason}.title`);
    yield `stopped-${reason}`;
  }
  // storage.test.js brings these two about for real.
  for (const [reason, pretend] of [
    ['otherTab', () => (navigator.locks.request = () => new Promise(() => {}))],
    ['insecure', () => Object.defineProperty(window, 'isSecureContext', { value: false })],
  ]) {
    await page.addInitScript(pretend);
    await page.reload();
    await shows(`stopped.${reason}.title`);
    yield `stopped-${reason}`;
  }
}
