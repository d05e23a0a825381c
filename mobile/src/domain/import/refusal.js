/**
 * What one import may hold: its files together, as picked and as unpacked, and their rows. A
 * spreadsheet can save a million empty rows, which are therefore counted apart.
 */
export const IMPORT_LIMITS = {
  megabytes: 50,
  files: 500,
  childNames: 30,
  rows: 200_000,
  emptyRows: 1_100_000,
  rowCharacters: 50_000,
  cellCharacters: 20_000,
};

/** Why a file is not read. `code` is a key under `import.refusals`, and `details` fill its blanks. */
export class ImportRefusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

const PAST = {
  megabytes: 'too_many_megabytes',
  files: 'too_many_files',
  childNames: 'too_many_names',
  rows: 'too_many_rows',
  emptyRows: 'too_many_empty_rows',
  rowCharacters: 'long_row',
  cellCharacters: 'long_cell',
};

/** `place` is the `{ name, row }` of a row that is too long. */
export function refusePast(what, amount, place) {
  const limit = IMPORT_LIMITS[what];
  if (amount > limit) throw new ImportRefusal(PAST[what], { ...place, limit });
}
