import { allowing, ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { updateLog } from '../../db/logs.js';
import { detachLog } from '../../db/account/moves.js';
import { dropNotice } from '../../db/account/notices.js';
import { readStanding } from '../../db/account/standing.js';
import { isOnServer, PHASE } from '../../domain/standing.js';
import { ignoreServerFailure, refuseIfBulkWaits } from './failures.js';

/** The steps behind Sharing: they change who is in the log. */
export function sharingSteps({ db, call, exclusive, syncFully }) {
  async function upload({ email, phase }) {
    if (!email) throw new ApiError('email_required');
    if (phase === PHASE.deviceOnly) {
      await db.write((sql) => updateLog(sql, { phase: PHASE.toUpload }), 'sync');
    }
    const standing = await syncFully();
    if (!standing) throw new ApiError('log_changed');
    return standing;
  }

  return {
    /**
     * Puts a device-only log on the server, for a linked parent who has left a shared one. Fails
     * with `email_required`, or `log_changed`: there is a question or a notice to show.
     */
    uploadLog: () => exclusive(async (standing) => void (await upload(standing))),

    /**
     * Uploads the log if need be, and makes a code that replaces any earlier one. Fails as
     * `uploadLog` does, or with `household_full` or `owner_only`.
     *
     * @returns {Promise<{ code: string, expires_at: string, link: ?string }>}
     */
    createInvite: () =>
      exclusive(async (before) => {
        const standing = await upload(before);
        return call(standing, routes.createInvite(standing));
      }),

    /**
     * The log's unused invite, an expired one too, or `null`. A newer code, a join and a restore
     * each end one, so only the server can say.
     */
    async readInvite() {
      const standing = await db.read(readStanding);
      if (!isOnServer(standing.phase)) return null;
      return (await call(standing, routes.invite(standing))).invite;
    },

    /** The owner removes the partner. Their entries stay, on both phones. */
    removeMember: (userId) =>
      exclusive(async (standing) => {
        await call(standing, routes.removeMember(standing, userId));
        // It is done, even if the new member list has to wait for the next sync.
        await syncFully().catch(ignoreServerFailure);
      }),

    /**
     * The partner pushes what waits, and leaves. The phone keeps its copy as a device-only log.
     * Fails with `owner_cannot_leave`, or `log_changed`: a question has to be answered first.
     */
    leave: () =>
      exclusive(async ({ email }) => {
        // With the seat or the secret lost, there is no one to tell.
        const lost = email ? ['unknown_household'] : ['unknown_household', 'signed_out'];
        // What a full log will not take stays in this phone's copy.
        refuseIfBulkWaits(await syncFully().catch(allowing('log_full', ...lost)));
        const standing = await db.read(readStanding);
        if (standing.intent) throw new ApiError('log_changed');
        if (isOnServer(standing.phase)) {
          await call(standing, routes.removeMember(standing, standing.user_id)).catch(
            allowing(...lost),
          );
        }
        await db.write(async (sql) => {
          if (standing.phase !== PHASE.deviceOnly) await detachLog(sql);
          // An earlier try may have got through, and come back as news.
          await dropNotice(sql, 'left');
        }, 'sync');
      }),
  };
}
