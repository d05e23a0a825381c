import { HOUR_MS, toInstant } from '@baby-log/core';
import { baby, entry, ok, soloOwner } from '../../../backend/test/support/parents.js';
import { byId, sees, tap } from '../app.js';
import { checkCode } from '../sharing.js';
import { START } from './family.js';
import { dropToast, visit } from './moves.js';

const AWAY_MS = 12 * HOUR_MS;
const hoursIn = (hours) => toInstant(START + hours * HOUR_MS);

/** Home with everything showing: after a long absence, during a sleep, with a medicine and a timer. */
export async function* busyHome({ page, server, typed }) {
  const owner = await soloOwner(server, { baby: baby({ name: typed.baby }) });
  await tap(page, 'have-code');
  await checkCode(page, (await ok(owner.invite())).code);
  await tap(page, 'join-confirm');
  await tap(page, 'dismiss-joined');

  server.advanceClock(AWAY_MS);
  await page.clock.fastForward(AWAY_MS);
  const medicine = { other_kind: 'medicine', medicine_name: typed.medicine, dose: '2.5 ml' };
  await owner.pushEntries([
    entry({ started_at: hoursIn(0.5), feed_kind: 'breast_left', amount_ml: 120 }),
    entry({ started_at: hoursIn(1.2), type: 'sleep' }),
    entry({ started_at: hoursIn(9), type: 'other', ...medicine }),
    entry({ started_at: hoursIn(10), type: 'diaper' }),
    entry({ started_at: hoursIn(11), feed_kind: 'bottle', milk: 'breast_milk', amount_ml: 120 }),
  ]);
  await byId(page, 'still-asleep').waitFor();
  yield* visit(page, 'toast-end-sleep', 'log-feed', 'toast-end-sleep');
  await dropToast(page);

  await tap(page, 'log-feed');
  await tap(page, 'toast-breast_right');
  await byId(page, 'nursing-timer').waitFor();
  await page.clock.fastForward('14:00');
  await page.context().setOffline(true);
  await tap(page, 'nursing-switch');
  await sees(byId(page, 'nursing-timer'), /\D 14/);
  await page.clock.fastForward('12:00');
  yield 'home-everything';

  await tap(page, 'log-other');
  await tap(page, 'toast-medicine-0');
  await byId(page, 'toast-caution').waitFor();
  yield 'toast-second-dose';

  await page.clock.fastForward('01:00:00');
  await byId(page, 'still-nursing').waitFor({ state: 'attached' });
  yield 'home-still-nursing';
  yield* visit(page, 'summary', 'summary-card', 'dismiss-handover');
}
