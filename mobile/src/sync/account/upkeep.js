import { routes } from '../../api/routes.js';
import { readBaby, updateLog } from '../../db/logs.js';
import { markRemoved, storeMembers } from '../../db/members.js';
import { PHASE } from '../../domain/standing.js';
import { finishDeletion } from './clearing.js';
import { fetchEarlierLog } from './earlierLog.js';
import { resumeJoin } from './joining.js';

/** What a sync does for the account, with no one waiting. `chooseUpkeep` says which is due. */
export const UPKEEP = {
  resumeJoin,
  fetchEarlierLog,
  finishDeletion,

  async createHousehold({ db, call }, standing) {
    const baby = await db.read((sql) => readBaby(sql, standing.log_id));
    const { members } = await call(standing, routes.createHousehold(standing, baby));
    await db.write(async (sql) => {
      await storeMembers(sql, members);
      await updateLog(sql, { phase: PHASE.catchingUp });
    }, 'sync');
  },

  async repeatRemoval({ db, call }, standing) {
    await call(standing, routes.removeMember(standing, standing.to_remove));
    await db.write((sql) => markRemoved(sql, standing.to_remove), null);
  },
};
