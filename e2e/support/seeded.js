import { baby, ok, soloOwner } from '../../backend/test/support/parents.js';
import { openApp, serve, tap } from './app.js';
import { checkCode } from './sharing.js';

/**
 * A phone on Home that has joined a log of Mum's, which already holds `entries` and `measurements`
 * (see backend/test/support/parents.js). `now` is the server's clock, and the other options are `openApp`'s.
 */
export async function joinFilledLog(t, { born, entries = [], measurements = [], now, ...options }) {
  const server = await serve(t, { now });
  const owner = await soloOwner(server, { baby: baby(born && { birth_date: born }) });
  await ok(owner.push({ measurements }));
  await owner.pushEntries(entries);

  const page = await openApp(t, server, options);
  await tap(page, 'have-code');
  await checkCode(page, (await ok(owner.invite())).code);
  await tap(page, 'join-confirm');
  await tap(page, 'dismiss-joined');
  return { page, owner, server };
}
