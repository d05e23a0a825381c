import { allowing, ApiError } from '../../api/errors.js';
import { routes } from '../../api/routes.js';
import { isAllOnServer } from '../../db/account/earlierLogs.js';
import { readLog } from '../../db/logs.js';
import { hasBroughtElsewhere } from '../../db/account/members.js';
import { readSureTargets } from '../../db/mergedChildren.js';
import { hasRowsOfUnpaired } from '../../db/rowIds.js';
import { dropCopies, mergeLog, previewMerge } from '../../db/merges.js';
import { setAside } from '../../db/account/moves.js';
import { savePairing } from '../../db/account/pairing.js';
import { purgeErased, saveIntent, updatePhone } from '../../db/account/phone.js';
import { dropLog, findPlanned, findSetAside, PLAN, planLog } from '../../db/account/setAside.js';
import { bringsAnything } from '../../db/steps.js';
import { isOnServer, isWhole, STATE } from '../../domain/standing.js';
import { saveQuestion } from './question.js';

async function carryOut(sql, { id, plan }, { state, user_id, email }, now) {
  if (plan === PLAN.merge) return mergeLog(sql, id, now);
  const targets = await readSureTargets(sql, id);
  await dropCopies(sql, id, targets, now);
  if (plan === PLAN.keep) return setAside(sql, id, null);
  // A phone that is out of the log again has nothing to ask about it.
  if (state !== STATE.live) return setAside(sql, id, PLAN.keep);
  const isWanted =
    bringsAnything(await previewMerge(sql, id, now)) || (await hasRowsOfUnpaired(sql, id, targets));
  if (!isWanted) return dropLog(sql, id);
  if (plan === PLAN.moved && (await isAllOnServer(sql, id))) return setAside(sql, id, PLAN.keep);
  await planLog(sql, id, null);
  const { children: babies, members } = await readLog(sql);
  return saveQuestion(sql, plan, { user_id, email, baby: babies[0], babies, members }, id);
}

/** Does what was planned for a set-aside log, now that it can be compared with the current one. */
export const settlePlan = ({ db, now }, standing) =>
  db.write(async (sql) => carryOut(sql, await findPlanned(sql), standing, now()), 'sync');

/** Takes back a question that another phone of the account may have answered, to compare again. */
export async function checkQuestion({ db, call }, standing) {
  const { members } = await call(standing, routes.account());
  if (!(await db.read((sql) => hasBroughtElsewhere(sql, members)))) return;
  await db.write(async (sql) => {
    await planLog(sql, standing.intent.setAsideId, standing.intent.reason);
    await saveIntent(sql, null);
  }, 'sync');
}

/** The steps for the logs of `listSetAside` (db/account/setAside.js). Each fails with `record_gone`. */
export function setAsideSteps({ db, call, exclusive, now }) {
  const withSetAside = (id, step) =>
    exclusive(async (standing) => {
      const log = await db.read((sql) => findSetAside(sql, id));
      if (!log) throw new ApiError('record_gone');
      await step(log, standing);
    });

  /** Commits what becomes of a log, which also ends any question about it. */
  const settle = (id, { intent }, job) =>
    db.write(async (sql) => {
      await job(sql);
      if (intent?.setAsideId === id) await saveIntent(sql, null);
    }, 'sync');

  return {
    /** Works offline. While the current log is still coming down, the merge waits for it. */
    mergeSetAside: (id, { pairing } = {}) =>
      withSetAside(id, (_log, standing) =>
        settle(id, standing, async (sql) => {
          await savePairing(sql, id, pairing);
          await (isWhole(standing) ? mergeLog(sql, id, now()) : setAside(sql, id, PLAN.merge));
        }),
      ),

    /** Erases the log for good. One that is also on the server needs the network. */
    deleteSetAside: (id) =>
      withSetAside(id, async (log, standing) => {
        if (isOnServer(log.phase)) {
          await call(standing, routes.deleteHousehold(log)).catch(allowing('unknown_household'));
        }
        await settle(id, standing, async (sql) => {
          await dropLog(sql, id);
          await updatePhone(sql, { to_purge: 1 });
        });
        await purgeErased(db);
      }),
  };
}
