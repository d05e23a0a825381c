export const probeRead = (db) =>
  db.selectFrom('households').select('id').orderBy('id').limit(1).execute();

/** Two commits: a write that is undone in its own transaction need never reach the disk. */
export async function probeWrite(db, filler) {
  await db.insertInto('write_probes').values({ filler }).execute();
  await db.deleteFrom('write_probes').execute();
}
