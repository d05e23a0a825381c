import { LIMITS } from '@baby-log/core';
import { routes } from '../../api/routes.js';
import { readLog, updateLog } from '../../db/logs.js';
import { markRemoved, readMembers, readOwnMember } from '../../db/account/members.js';
import { addNotice } from '../../db/account/notices.js';
import { followMembers } from '../../db/account/partner.js';
import { purgeErased, updatePhone } from '../../db/account/phone.js';
import { markProfileSent } from '../../db/account/profile.js';
import { PLAN } from '../../db/account/setAside.js';
import { listShutOuts } from '../../db/account/shutOuts.js';
import { PHASE } from '../../domain/standing.js';
import { followsAccount } from '../../domain/transitions.js';
import { finishDeletion } from './clearing.js';
import { fetchEarlierLog, offerEarlierLog } from './earlierLog.js';
import { ignoreRefusal } from './failures.js';
import { resumeJoin } from './joining.js';
import { finishSignOut } from './phones.js';
import { followAccount } from './question.js';
import { checkQuestion, settlePlan } from './setAside.js';

const authorsAmong = (members) => members.filter(({ left_at }) => left_at).slice(-LIMITS.authors);

/** What a sync does for the account, with no one waiting. `chooseUpkeep` says which is due. */
export const UPKEEP = {
  resumeJoin,
  fetchEarlierLog,
  offerEarlierLog,
  finishDeletion,
  finishSignOut,
  checkQuestion,
  settlePlan,
  purgeErased: ({ db }) => purgeErased(db),

  /** A linked phone that is in no log looks whether another of its account's has gone into one. */
  async checkAccount({ db, call, now }, standing) {
    const account = await call(standing, routes.account());
    if (!followsAccount(standing, account)) return;
    await db.write((sql) => followAccount(sql, account, PLAN.moved, now()), 'sync');
  },

  async createHousehold({ db, call }, standing) {
    const { children, members: before } = await db.read(readLog);
    const authors = authorsAmong(before);
    // The other children follow as records.
    const { members } = await call(
      standing,
      routes.createHousehold(standing, children[0], authors),
    );
    await db.write(async (sql) => {
      await followMembers(sql, standing, members);
      await updateLog(sql, { phase: PHASE.catchingUp });
    }, 'sync');
  },

  async repeatShutOuts({ db, call }, standing) {
    await call(standing, routes.repeatShutOuts(await db.read(listShutOuts)));
  },

  // These two need no seal, so they also hold for a backup that is older than the server's key.
  async repeatRemoval({ db, call }, standing) {
    await call(standing, routes.removeMember(standing, standing.to_remove));
    await db.write((sql) => markRemoved(sql, standing.to_remove), null);
  },

  async endOthersAgain({ db, call }, standing) {
    await call(standing, routes.signOutOthers(standing.others_ended_at));
    await db.write((sql) => updatePhone(sql, { to_end_others: 0 }), null);
  },

  async claimEarlierId({ db, session, call }, standing) {
    const request = routes.claimEarlierId(standing.to_claim, await session.deviceSecret());
    await call(standing, request).catch(ignoreRefusal);
    await db.write((sql) => updatePhone(sql, { to_claim: null }), null);
  },

  /** If the partner took the same colour meanwhile, they keep it, and the name goes alone. */
  async sendProfile({ db, call }, standing) {
    const sent = await db.read(readOwnMember);
    const { display_name, colour, profile_at, brought } = sent;
    // A merge can bring the records of a parent whom the log does not know.
    const authors = brought ? authorsAmong(await db.read(readMembers)) : [];
    const send = (profile) =>
      call(standing, routes.updateMember(standing, { ...profile, profile_at, brought, authors }));
    let isColourTaken = false;
    const member = await send(profile_at && { display_name, colour }).catch((error) => {
      isColourTaken = error.code === 'colour_taken';
      if (!isColourTaken) throw error;
      return send({ display_name });
    });
    await db.write(async (sql) => {
      await markProfileSent(sql, sent, member);
      if (isColourTaken) await addNotice(sql, 'colour_taken');
    }, 'sync');
  },
};
