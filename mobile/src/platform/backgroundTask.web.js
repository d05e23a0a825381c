/** A closed page runs nothing. */
export function runInBackground() {}
