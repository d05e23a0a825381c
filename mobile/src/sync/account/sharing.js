import { allowing, ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { isOnServer, PHASE, updateLog } from '../../db/logs.js';
import { detachLog } from '../../db/moves.js';
import { dropNotice } from '../../db/notices.js';
import { readPhone, updateOwnMember } from '../../db/phone.js';
import { ignoreServerFailure } from './failures.js';
import { checkProfile } from './profile.js';

/** The steps behind Sharing and the profile: they change who is in the log, and how they appear. */
export function sharingSteps({ db, ask, exclusive, syncFully }) {
  async function upload({ email, phase }) {
    if (!email) throw new ApiError('email_required');
    if (phase === PHASE.deviceOnly) {
      await db.write((sql) => updateLog(sql, { phase: PHASE.toUpload }), 'sync');
    }
    const phone = await syncFully();
    if (!phone) throw new ApiError('log_changed');
    return phone;
  }

  return {
    /**
     * Puts a device-only log on the server, for a linked parent who has left a shared one. Fails
     * with `email_required`, or `log_changed`: `readAccount` has a question or a notice to show.
     */
    uploadLog: () => exclusive(async (phone) => void (await upload(phone))),

    /**
     * Uploads the log if need be, and makes a code that replaces any earlier one. Fails as
     * `uploadLog` does, or with `household_full` or `owner_only`.
     *
     * @returns {Promise<{ code: string, expires_at: string, link: ?string }>}
     */
    createInvite: () =>
      exclusive(async (before) => {
        const phone = await upload(before);
        return ask(phone, routes.createInvite(phone));
      }),

    /**
     * Changes this parent's `displayName`, `colour` or both. It needs the network only for a log on
     * the server. Fails with `name_too_long` or `colour_taken`.
     */
    updateProfile: (profile) =>
      exclusive(async (phone) => {
        const columns = checkProfile(profile);
        if (isOnServer(phone.phase)) await ask(phone, routes.updateMember(phone, columns));
        await db.write((sql) => updateOwnMember(sql, columns), 'sync');
      }),

    /** The owner removes the partner. Their entries stay, on both phones. */
    removeMember: (userId) =>
      exclusive(async (phone) => {
        await ask(phone, routes.removeMember(phone, userId));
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
        await syncFully().catch(allowing('log_full', ...lost));
        const phone = await db.read(readPhone);
        if (phone.intent) throw new ApiError('log_changed');
        if (isOnServer(phone.phase)) {
          await ask(phone, routes.removeMember(phone, phone.user_id)).catch(allowing(...lost));
        }
        await db.write(async (sql) => {
          if (phone.phase !== PHASE.deviceOnly) await detachLog(sql);
          // An earlier try may have got through, and come back as news.
          await dropNotice(sql, 'left');
        }, 'sync');
      }),
  };
}
