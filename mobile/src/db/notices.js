/** Keeps word of something that happened, one of each kind, until the parent dismisses it. */
export const addNotice = (sql, kind, detail = {}) =>
  sql.run('INSERT OR REPLACE INTO notices VALUES (?, ?)', [kind, JSON.stringify(detail)]);

export const dropNotice = (sql, kind) => sql.run('DELETE FROM notices WHERE kind = ?', [kind]);

export async function readNotices(sql) {
  const rows = await sql.all('SELECT kind, detail FROM notices ORDER BY rowid');
  return rows.map(({ kind, detail }) => ({ kind, ...JSON.parse(detail) }));
}
