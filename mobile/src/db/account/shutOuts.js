// Sign-outs and removals that a restore of the server must not undo. See "A lost phone" in
// docs/accounts.md.
import { MOST_SHUT_OUTS } from '@baby-log/core';

export const listShutOuts = (sql) => sql.all('SELECT body, seal, at FROM shut_outs ORDER BY at');

export async function keepShutOuts(sql, shutOuts = []) {
  if (shutOuts.length === 0) return;
  await sql.run(
    `INSERT OR REPLACE INTO shut_outs
     SELECT value ->> 'body', value ->> 'seal', value ->> 'at' FROM json_each(?)`,
    [JSON.stringify(shutOuts)],
  );
  await sql.run(
    'DELETE FROM shut_outs WHERE body NOT IN (SELECT body FROM shut_outs ORDER BY at DESC LIMIT ?)',
    [MOST_SHUT_OUTS],
  );
}
