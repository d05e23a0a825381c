/** Runs `query`, and gives each step of SQLite's plans for it that reads the entries table. */
export function readsOfEntries(db, query) {
  return db.read(async (sql) => {
    const steps = [];
    const explained = (run) => async (statement, params) => {
      steps.push(...(await sql.all(`EXPLAIN QUERY PLAN ${statement}`, params)));
      return run(statement, params);
    };
    await query({ all: explained(sql.all), first: explained(sql.first) });
    return steps.map(({ detail }) => detail).filter((detail) => / entries\b/.test(detail));
  });
}
