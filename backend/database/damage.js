/** A database that no server may start on. Its message says what is wrong with it. */
export class Damage extends Error {}

export const isDamage = (error) =>
  error instanceof Damage || /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);
