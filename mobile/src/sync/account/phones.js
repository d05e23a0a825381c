import { routes } from '../../api/routes.js';
import { updatePhone } from '../../db/phone.js';
import { readStanding } from '../../db/standing.js';
import { ignoreServerFailure } from './failures.js';

/** The steps for a parent who has lost a phone, or given one away. */
export function phonesSteps({ db, call, exclusive, syncFully }) {
  return {
    /** How many phones are signed in to the account, this one included. */
    countPhones: async () => (await call(await db.read(readStanding), routes.account())).phones,

    /** Signs out every other phone of the account. If a restore undoes that, a sync does it again. */
    signOutOthers: () =>
      exclusive(async (standing) => {
        const { ended_at } = await call(standing, routes.signOutOthers());
        await db.write((sql) => updatePhone(sql, { others_ended_at: ended_at }), null);
        // A restore to before now is noticed only by a phone that has seen the log since.
        await syncFully().catch(ignoreServerFailure);
      }),
  };
}
