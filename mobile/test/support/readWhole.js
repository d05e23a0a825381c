import { KINDS } from '@baby-log/core';
import { listSetAside } from '../../src/db/setAside.js';

/** All that the app can read from a phone's database, as the fixtures record it. */
export async function readWhole(phone) {
  const { lastSyncedAt, clockSkewMs } = phone.status();
  const whole = {
    log: await phone.log(),
    account: await phone.state(),
    setAside: await phone.db.read(listSetAside),
    status: { lastSyncedAt, clockSkewMs },
  };
  for (const kind of KINDS) whole[kind] = await phone.rows(kind);
  return whole;
}
