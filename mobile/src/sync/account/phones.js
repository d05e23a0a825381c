import { routes } from '../../api/routes.js';
import { keepOnlyHere } from '../../db/account/earlierLogs.js';
import { updatePhone } from '../../db/account/phone.js';
import { keepShutOuts } from '../../db/account/shutOuts.js';
import { readStanding } from '../../db/account/standing.js';
import { ignoreServerFailure } from './failures.js';

/** Takes an account's token out of use on this phone. `finishSignOut` ends it on the server. */
export async function retireToken({ db, session }, account) {
  await db.write((sql) => updatePhone(sql, { to_sign_out: 1 }), null);
  await session.retireToken(account);
}

/** Until this gets through, the account counts this among its phones. It holds nothing else up. */
export async function finishSignOut({ db, session }) {
  const forget = () => db.write((sql) => updatePhone(sql, { to_sign_out: 0 }), null);
  await session.endRetired().then(forget, ignoreServerFailure);
}

/** The steps for a parent who has lost a phone, or given one away. */
export function phonesSteps({ db, call, exclusive, syncFully }) {
  return {
    /**
     * How many phones are signed in to the account, this one included. Settings asks, and so also
     * learns of a set-aside log that another of them has erased from the server.
     */
    async countPhones() {
      const standing = await db.read(readStanding);
      const {
        phones,
        household_id,
        earlier_household_ids: earlier,
      } = await call(standing, routes.account());
      // A reply that a join has overtaken has the log that was just set aside as the account's own.
      const held = earlier && [...earlier, household_id].filter(Boolean);
      if (held)
        await db.write(
          (sql) => keepOnlyHere(sql, held),
          (hasChanged) => hasChanged && 'sync',
        );
      return phones;
    },

    /** Signs out every other phone of the account, and ends an unused invite, which they may show. */
    signOutOthers: () =>
      exclusive(async (standing) => {
        const { ended_at, shut_outs } = await call(standing, routes.signOutOthers());
        await db.write(async (sql) => {
          await updatePhone(sql, { others_ended_at: ended_at });
          await keepShutOuts(sql, shut_outs);
        }, null);
        // A restore to before now is noticed only by a phone that has seen the log since.
        await syncFully().catch(ignoreServerFailure);
      }),
  };
}
