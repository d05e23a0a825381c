import { pairChildren } from '../../domain/pairing.js';
import { readChildren } from '../children.js';

/** Keeps a parent's answer until the merge, which may have to wait for the log to come down. */
export const savePairing = (sql, logId, pairing = {}) =>
  sql.run('UPDATE logs SET pairing = ? WHERE id = ?', [JSON.stringify(pairing), logId]);

/**
 * Which child of the current log each child of a set-aside one is.
 *
 * @returns {Promise<import('../../domain/pairing.js').Pairing>}
 */
export async function readPairing(sql, logId) {
  const { pairing } = await sql.first('SELECT pairing FROM logs WHERE id = ?', [logId]);
  const [own, theirs] = [await readChildren(sql, logId), await readChildren(sql)];
  return pairChildren(own, theirs, JSON.parse(pairing)).pairing;
}
