/** What one import may hold: its files together, as picked and as unpacked, and their rows. */
export const IMPORT_LIMITS = { megabytes: 50, rows: 200_000, files: 500 };

/** Why a file is not read. `code` is a key under `import.refusals`, and `details` fill its blanks. */
export class ImportRefusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

const PAST = { megabytes: 'too_many_megabytes', rows: 'too_many_rows', files: 'too_many_files' };

export function refusePast(what, amount) {
  const limit = IMPORT_LIMITS[what];
  if (amount > limit) throw new ImportRefusal(PAST[what], { limit });
}
