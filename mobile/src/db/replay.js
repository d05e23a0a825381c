import { ENTRY_TYPES, KINDS, RECORD_KINDS } from '@baby-log/core';
import { makeKeepers } from './keepers.js';

const UNDERSTOOD = JSON.stringify([ENTRY_TYPES, KINDS.map((kind) => RECORD_KINDS[kind].fields)]);

function replayKind(sql, kind) {
  const { fields } = RECORD_KINDS[kind];
  const isKnownType = `extra ->> 'type' IN (${ENTRY_TYPES.map((type) => `'${type}'`)})`;
  // No record has a field `rest`, so a type that is still unknown stays where it is.
  const path = (field) =>
    field === 'type' ? `iif(${isKnownType}, '$.type', '$.rest')` : `'$.${field}'`;
  const moves = fields.map((field) => `${field} = coalesce(extra ->> ${path(field)}, ${field})`);
  return sql.run(
    `UPDATE ${kind} SET ${moves}, extra = nullif(json_remove(extra, ${fields.map(path)}), '{}')
     WHERE extra IS NOT NULL`,
  );
}

/**
 * After an update of the app, moves what it now understands from `extra` into the columns, and has
 * their earlier versions kept.
 */
export async function replayExtras(sql, transact) {
  if ((await sql.first('SELECT names FROM understood')).names === UNDERSTOOD) return;
  await transact(async () => {
    for (const kind of KINDS) await replayKind(sql, kind);
    await makeKeepers(sql);
    await sql.run('UPDATE understood SET names = ?', [UNDERSTOOD]);
  });
}
