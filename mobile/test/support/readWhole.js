import { KINDS } from '@baby-log/core';
import { listSetAside } from '../../src/db/account/setAside.js';

/** All that the app can read from a phone's database, as the fixtures record it. */
export async function readWhole(phone) {
  const { lastSyncedAt, clockSkewMs } = phone.status();
  const { email, state, isWhole, notices } = await phone.standing();
  const { children, ...log } = await phone.log();
  const whole = {
    log: children.length > 1 ? { ...log, children } : log,
    account: {
      email,
      joining: state === 'joining',
      deleting: state === 'deleting',
      hasQuestion: state === 'asking',
      needsInvite: state === 'seat_lost',
      catchingUp: !isWhole,
      notices: notices.map(({ topic, ...detail }) => ({ kind: topic, ...detail })),
    },
    setAside: (await phone.db.read(listSetAside)).map(({ onServer, ...summary }) => summary),
    status: { lastSyncedAt, clockSkewMs },
  };
  for (const kind of KINDS) whole[kind] = await phone.rows(kind);
  return whole;
}
